import {
  type Coordinates,
  FEET_PER_MILE,
  METERS_PER_FOOT,
} from './distance.util';

export type Units = 'imperial' | 'metric';

export interface RoundedDistance {
  value: number;
  unit: 'ft' | 'mi' | 'm' | 'km';
}

const SMALL_UNIT_LIMIT = 1000;

/** The unit is chosen after rounding, so 996 ft becomes 0.2 mi and not 1000 ft. */
export function roundDistance(
  distanceFt: number,
  units: Units,
): RoundedDistance {
  if (units === 'metric') {
    const meters = distanceFt * METERS_PER_FOOT;
    return Math.round(meters) < SMALL_UNIT_LIMIT
      ? { value: Math.round(meters), unit: 'm' }
      : { value: roundToTenth(meters / 1000), unit: 'km' };
  }
  const roundedFeet = Math.round(distanceFt / 10) * 10;
  return roundedFeet < SMALL_UNIT_LIMIT
    ? { value: roundedFeet, unit: 'ft' }
    : { value: roundToTenth(distanceFt / FEET_PER_MILE), unit: 'mi' };
}

export function formatDistance(distanceFt: number, units: Units): string {
  const { value, unit } = roundDistance(distanceFt, units);
  const fractionDigits = unit === 'mi' || unit === 'km' ? 1 : 0;
  return `${value.toFixed(fractionDigits)} ${unit}`;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
