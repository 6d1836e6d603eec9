import { createI18n } from '../../../shared/i18n';
import { getNotificationBody, getSpeechText } from './alert-text.util';
import type { Alert } from '../alert.types';

const translateToEnglish = createI18n('en').t;

const approach: Alert = {
  type: 'approach',
  addressId: 'maple',
  label: 'Maple Court',
  gateCode: '#48',
  distanceFt: 497,
};

it('speaks the label, the distance and then the code of an approach', () => {
  expect(getSpeechText(approach, 'imperial', translateToEnglish)).toBe(
    'Approaching Maple Court, 500 feet. Gate code: pound, 4, 8',
  );
});

it('speaks an arrival without a distance', () => {
  expect(
    getSpeechText(
      { ...approach, type: 'arrival' },
      'imperial',
      translateToEnglish,
    ),
  ).toBe('Arrived at Maple Court. Gate code: pound, 4, 8');
});

it.each([
  [1320, 'imperial', '0.3 miles'],
  [5280, 'imperial', '1 mile'],
  [500, 'metric', '152 meters'],
  [5280, 'metric', '1.6 kilometers'],
] as const)(
  'speaks %p ft in %s units as %p',
  (distanceFt, units, expectedText) => {
    const alert = { ...approach, gateCode: '', distanceFt };

    expect(getSpeechText(alert, units, translateToEnglish)).toBe(
      `Approaching Maple Court, ${expectedText}.`,
    );
  },
);

it('does not interpret translation syntax in a label', () => {
  const label = '$t(common.back) {{distance}} & Sons';

  expect(
    getSpeechText({ ...approach, label }, 'imperial', translateToEnglish),
  ).toContain(`Approaching ${label}, 500 feet.`);
});

it('omits the code from the notification of an address without one', () => {
  expect(
    getNotificationBody(
      { ...approach, gateCode: '' },
      'imperial',
      translateToEnglish,
    ),
  ).toBe('500 ft away');
});
