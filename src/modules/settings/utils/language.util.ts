import type { DeviceLocale } from '../../../core/services';
import { type Language, LANGUAGES } from '../../../shared/i18n';

/** The phone's most preferred language that the app supports, or English. */
export function getPhoneLanguage(locale: DeviceLocale): Language {
  return locale.getLanguageCodes().find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}
