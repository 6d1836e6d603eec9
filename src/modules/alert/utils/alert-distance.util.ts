import type { TFunction } from 'i18next';
import { FEET_PER_MILE, formatDistance, type Units } from '../../../shared/geo';

export const ALERT_DISTANCES_FT = [
  100, 528, 1320, 2640, 3960, 5280, 7920, 10560,
] as const;

export type AlertDistanceFt = (typeof ALERT_DISTANCES_FT)[number];

/** Unlike `formatDistance`, keeps the exact fraction of a mile, as in "0.25 mi". */
export function formatAlertDistance(
  distanceFt: number,
  units: Units,
  t: TFunction,
): string {
  if (units === 'metric' || distanceFt < FEET_PER_MILE / 10) {
    return formatDistance(distanceFt, units);
  }
  return t('alert.distance.miles', { miles: distanceFt / FEET_PER_MILE });
}
