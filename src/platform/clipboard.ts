import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../core/services';

export function createClipboard(): Clipboard {
  return { copyText: text => SystemClipboard.setString(text) };
}
