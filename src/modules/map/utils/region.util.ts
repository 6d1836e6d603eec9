import type { MapRegion } from '../../../core/services';
import { type Coordinates, getDistanceFt } from '../../../shared/geo';

export const TILE_SIZE_PX = 256;

/** About a mile from north to south. */
const NEIGHBORHOOD_DELTA = 0.015;
const MIN_FITTED_DELTA = 0.002;
/** Keeps the outermost pins clear of the screen edges and the map controls. */
const FIT_PADDING_FACTOR = 2;

const COUNTRY_REGION: MapRegion = {
  lat: 39,
  lng: -98,
  latDelta: 25,
  lngDelta: 50,
};

/** The driver's surroundings, or else every stop, or else the United States. */
export function getDefaultRegion(
  position: Coordinates | null,
  stops: Coordinates[],
): MapRegion {
  if (position) {
    return createRegionAround(position);
  }
  return stops.length > 0 ? fitRegion(stops) : COUNTRY_REGION;
}

export function createRegionAround({ lat, lng }: Coordinates): MapRegion {
  return {
    lat,
    lng,
    latDelta: NEIGHBORHOOD_DELTA,
    lngDelta: NEIGHBORHOOD_DELTA,
  };
}

/** `points` must not be empty. */
export function fitRegion(points: Coordinates[]): MapRegion {
  const [lat, latDelta] = fitInterval(points.map(point => point.lat));
  const [lng, lngDelta] = fitInterval(points.map(point => point.lng));
  return {
    lat,
    lng,
    latDelta: Math.min(latDelta, 180),
    lngDelta: Math.min(lngDelta, 360),
  };
}

/** The Web Mercator zoom level at which `region` spans `widthPx`. */
export function getZoom(region: MapRegion, widthPx: number): number {
  return Math.log2((360 * widthPx) / (TILE_SIZE_PX * region.lngDelta));
}

/** Distance from the centre of `region` to a corner. */
export function getRegionRadiusFt(region: MapRegion): number {
  return getDistanceFt(region, {
    lat: region.lat + region.latDelta / 2,
    lng: region.lng + region.lngDelta / 2,
  });
}

function fitInterval(values: number[]): [center: number, delta: number] {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  return [
    (minimum + maximum) / 2,
    Math.max((maximum - minimum) * FIT_PADDING_FACTOR, MIN_FITTED_DELTA),
  ];
}
