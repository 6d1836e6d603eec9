import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../core/services';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
