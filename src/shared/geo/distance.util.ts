export interface Coordinates {
  lat: number;
  lng: number;
}

export const FEET_PER_MILE = 5280;
export const METERS_PER_FOOT = 0.3048;

const MEAN_EARTH_RADIUS_FT = 6_371_008.8 / METERS_PER_FOOT;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceFt(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lngDelta / 2) ** 2;
  // Rounding can put antipodal points above 1, outside the domain of asin.
  return (
    2 * MEAN_EARTH_RADIUS_FT * Math.asin(Math.min(1, Math.sqrt(haversine)))
  );
}
