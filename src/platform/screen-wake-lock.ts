import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { ScreenWakeLock } from '../core/services';

export function createScreenWakeLock(): ScreenWakeLock {
  return { acquire: activateKeepAwake, release: deactivateKeepAwake };
}
