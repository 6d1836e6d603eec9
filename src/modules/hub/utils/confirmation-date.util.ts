import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { startOfDay } from 'date-fns/startOfDay';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { i18n } from 'i18next';

/** Buildings commonly rotate their codes each quarter. */
const STALE_AFTER_DAYS = 90;

export function isConfirmationStale(confirmedAt: string, now: Date): boolean {
  return differenceInCalendarDays(now, confirmedAt) > STALE_AFTER_DAYS;
}

/** "today", "yesterday", "3 days ago", "8 months ago". */
export function formatConfirmationAge(
  confirmedAt: string,
  now: Date,
  { t, language }: i18n,
): string {
  const dayCount = differenceInCalendarDays(now, confirmedAt);
  // Negative when the phone's clock is behind the server's.
  if (dayCount <= 0) {
    return t('hub.confirmation.today');
  }
  if (dayCount === 1) {
    return t('hub.confirmation.yesterday');
  }
  return formatDistanceStrict(startOfDay(confirmedAt), startOfDay(now), {
    addSuffix: true,
    locale: getDateLocale(language),
  });
}

export function formatDate(timestamp: string, language: string): string {
  return format(timestamp, 'PP', { locale: getDateLocale(language) });
}

function getDateLocale(language: string): Locale {
  return language === 'es' ? es : enUS;
}
