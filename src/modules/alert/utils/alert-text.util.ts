import type { TFunction } from 'i18next';
import { formatDistance, roundDistance, type Units } from '../../../shared/geo';
import type { Alert } from '../alert.types';
import { getSpokenCode } from './code-speech.util';

export function getAlertTitle({ type, label }: Alert, t: TFunction): string {
  return t(`alert.title.${type}`, { label });
}

export function getNotificationBody(
  { distanceFt, gateCode }: Alert,
  units: Units,
  t: TFunction,
): string {
  const distance = formatDistance(distanceFt, units);
  return gateCode
    ? t('alert.notification.bodyWithCode', { distance, code: gateCode })
    : t('alert.notification.body', { distance });
}

export function getSpeechText(
  alert: Alert,
  units: Units,
  t: TFunction,
): string {
  const { value, unit } = roundDistance(alert.distanceFt, units);
  const announcement = t(`alert.speech.${alert.type}`, {
    label: alert.label,
    distance: t(`alert.speech.unit.${unit}`, { count: value }),
  });
  const code = getSpokenCode(alert.gateCode, t);
  return code
    ? `${announcement} ${t('alert.speech.code', { code })}`
    : announcement;
}
