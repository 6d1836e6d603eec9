import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinates } from '../../../shared/geo';
import type { SavedAddress } from '../../address/store/address.types';

/** A spatial index of the stops, which are the alert-enabled addresses. */
export interface StopIndex {
  stops: SavedAddress[];
  tree: KDBush;
  defaultAlertFt: number;
  maxAlertDistanceFt: number;
}

export function createStopIndex(
  addresses: readonly SavedAddress[],
  defaultAlertFt: number,
): StopIndex {
  const stops = addresses.filter(address => address.alertEnabled);
  const tree = new KDBush(stops.length);
  let maxAlertDistanceFt = 0;
  for (const stop of stops) {
    tree.add(stop.lng, stop.lat);
    maxAlertDistanceFt = Math.max(
      maxAlertDistanceFt,
      getAlertDistanceFt(stop, defaultAlertFt),
    );
  }
  tree.finish();
  return { stops, tree, defaultAlertFt, maxAlertDistanceFt };
}

export function getAlertDistanceFt(
  stop: SavedAddress,
  defaultAlertFt: number,
): number {
  return stop.alertDistanceFt ?? defaultAlertFt;
}

/** Sorted by distance, nearest first. */
export function findNearestStops(
  { stops, tree }: StopIndex,
  position: Coordinates,
  maxCount: number,
): SavedAddress[] {
  return around(tree, position.lng, position.lat, maxCount).flatMap(
    stopIndex => stops[stopIndex] ?? [],
  );
}
