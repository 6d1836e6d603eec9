import { createI18n } from '../../../shared/i18n';
import { ALERT_DISTANCES_FT, formatAlertDistance } from './alert-distance.util';

const { t } = createI18n('en');

it('labels each option with its exact imperial distance', () => {
  const labels = ALERT_DISTANCES_FT.map(distanceFt =>
    formatAlertDistance(distanceFt, 'imperial', t),
  );

  expect(labels.join(', ')).toBe(
    '100 ft, 0.1 mi, 0.25 mi, 0.5 mi, 0.75 mi, 1 mi, 1.5 mi, 2 mi',
  );
});

it('labels each option with a distinct metric distance', () => {
  const labels = ALERT_DISTANCES_FT.map(distanceFt =>
    formatAlertDistance(distanceFt, 'metric', t),
  );

  expect(labels.join(', ')).toBe(
    '30 m, 161 m, 402 m, 805 m, 1.2 km, 1.6 km, 2.4 km, 3.2 km',
  );
});
