import Supercluster from 'supercluster';
import type { MapRegion } from '../../../core/services';
import { type Coordinates, getDistanceFt } from '../../../shared/geo';
import type { MapStop } from './map-stop.util';
import { fitRegion, getZoom, TILE_SIZE_PX } from './region.util';

/** One marker: a single stop, or a cluster of stops that would overlap. */
export interface MapPin extends Coordinates {
  id: string;
  stopCount: number;
  getStops: () => MapStop[];
}

export type PinIndex = Supercluster<{ pin: MapPin }, { stopCount: number }>;

export interface Viewport {
  region: MapRegion;
  widthPx: number;
}

const CLUSTER_RADIUS_PX = 36;
const MAX_ZOOM = 18;
/** Stops this close to their common centre still overlap at `MAX_ZOOM`. */
const COLOCATED_RADIUS_FT = 25;
/** Markers are also drawn this fraction of the region beyond each edge. */
const OVERSCAN_FRACTION = 0.2;

export function createStopIndex(stops: MapStop[]): PinIndex {
  return createPinIndex(stops.map(createStopPin), 0, MAX_ZOOM);
}

/**
 * `extraStops` change on every pan, so they are clustered with the visible
 * pins of `stopIndex` instead of causing a rebuild of the whole index.
 */
export function getVisiblePins(
  stopIndex: PinIndex,
  extraStops: MapStop[],
  viewport: Viewport,
): MapPin[] {
  const { region } = viewport;
  const zoom = getClusterZoom(viewport);
  const pins = [
    ...queryPinIndex(stopIndex, region, zoom),
    ...extraStops.map(createStopPin),
  ];
  return queryPinIndex(createPinIndex(pins, zoom, zoom), region, zoom);
}

/** The region that zooms in on `stops`, or null when no zoom level separates them. */
export function getExpansionRegion(
  stops: MapStop[],
  viewport: Viewport,
): MapRegion | null {
  const fitted = fitRegion(stops);
  const areColocated = stops.every(
    stop => getDistanceFt(stop, fitted) <= COLOCATED_RADIUS_FT,
  );
  if (areColocated || getClusterZoom(viewport) === MAX_ZOOM) {
    return null;
  }
  // At least one zoom level, so that repeated presses reach MAX_ZOOM.
  return {
    ...fitted,
    latDelta: Math.min(fitted.latDelta, viewport.region.latDelta / 2),
    lngDelta: Math.min(fitted.lngDelta, viewport.region.lngDelta / 2),
  };
}

export function createStopPin(stop: MapStop): MapPin {
  const { id, lat, lng } = stop;
  return { id, lat, lng, stopCount: 1, getStops: () => [stop] };
}

function getClusterZoom({ region, widthPx }: Viewport): number {
  const zoom = Math.floor(getZoom(region, widthPx));
  return Math.max(0, Math.min(zoom, MAX_ZOOM));
}

function createPinIndex(
  pins: MapPin[],
  minZoom: number,
  maxZoom: number,
): PinIndex {
  const index: PinIndex = new Supercluster({
    minZoom,
    maxZoom,
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    map: ({ pin }) => ({ stopCount: pin.stopCount }),
    reduce: (total, { stopCount }) => {
      total.stopCount += stopCount;
    },
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );
}

function queryPinIndex(
  index: PinIndex,
  region: MapRegion,
  zoom: number,
): MapPin[] {
  const latExtent = region.latDelta * (0.5 + OVERSCAN_FRACTION);
  const lngExtent = region.lngDelta * (0.5 + OVERSCAN_FRACTION);
  const features = index.getClusters(
    [
      region.lng - lngExtent,
      region.lat - latExtent,
      region.lng + lngExtent,
      region.lat + latExtent,
    ],
    zoom,
  );
  return features.map(({ geometry, properties }) => {
    if ('pin' in properties) {
      return properties.pin;
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    return {
      id: `cluster:${lat},${lng},${properties.stopCount}`,
      lat,
      lng,
      stopCount: properties.stopCount,
      getStops: () =>
        index
          .getLeaves(properties.cluster_id, Infinity)
          .flatMap(leaf => leaf.properties.pin.getStops()),
    };
  });
}
