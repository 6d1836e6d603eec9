import { subDays } from 'date-fns';
import { createI18n } from '../../../shared/i18n';
import {
  formatConfirmationAge,
  formatDate,
  isConfirmationStale,
} from './confirmation-date.util';

const NOW = new Date(2027, 0, 10, 9);

function getTimestampDaysAgo(dayCount: number) {
  return subDays(NOW, dayCount).toISOString();
}

it.each([
  [0, 'en', 'today'],
  [1, 'en', 'yesterday'],
  [3, 'en', '3 days ago'],
  [240, 'en', '8 months ago'],
  [3, 'es', 'hace 3 días'],
] as const)(
  'formats an age of %i days in %s as "%s"',
  (dayCount, language, expected) => {
    expect(
      formatConfirmationAge(
        getTimestampDaysAgo(dayCount),
        NOW,
        createI18n(language),
      ),
    ).toBe(expected);
  },
);

it('formats a confirmation ahead of the phone clock as today', () => {
  expect(
    formatConfirmationAge(getTimestampDaysAgo(-1), NOW, createI18n('en')),
  ).toBe('today');
});

it('formats a date in the selected language', () => {
  expect(formatDate(NOW.toISOString(), 'es')).toBe('10 ene 2027');
});

it.each([
  [90, false],
  [91, true],
])('reports staleness after %i days as %s', (dayCount, expected) => {
  expect(isConfirmationStale(getTimestampDaysAgo(dayCount), NOW)).toBe(
    expected,
  );
});
