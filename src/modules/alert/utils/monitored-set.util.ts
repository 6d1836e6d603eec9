import {
  type Coordinates,
  FEET_PER_MILE,
  getDistanceFt,
} from '../../../shared/geo';
import type { SavedAddress } from '../../address/store/address.types';
import type { AcceptedFix } from '../../location/store/location.slice';
import { findNearestStops, type StopIndex } from './stop-index.util';

const MAX_MONITORED_COUNT = 100;
const MAX_REFRESH_DISTANCE_FT = FEET_PER_MILE / 2;

export interface MonitoredSet {
  index: StopIndex;
  center: Coordinates;
  stops: SavedAddress[];
  /** Within this distance of `center`, no stop outside the set is in alert range. */
  refreshDistanceFt: number;
}

export function createMonitoredSet(
  index: StopIndex,
  center: Coordinates,
): MonitoredSet {
  const nearestStops = findNearestStops(index, center, MAX_MONITORED_COUNT + 1);
  const firstExcludedStop = nearestStops[MAX_MONITORED_COUNT];
  const coveredRadiusFt = firstExcludedStop
    ? getDistanceFt(center, firstExcludedStop)
    : Infinity;
  return {
    index,
    center,
    stops: nearestStops.slice(0, MAX_MONITORED_COUNT),
    refreshDistanceFt: Math.min(
      MAX_REFRESH_DISTANCE_FT,
      coveredRadiusFt - index.maxAlertDistanceFt,
    ),
  };
}

export function isMonitoredSetCurrent(
  set: MonitoredSet,
  index: StopIndex,
  fix: AcceptedFix,
): boolean {
  // A refresh on GPS noise would evict, and so reset, the stops around a parked driver.
  const maxDisplacementFt = Math.max(set.refreshDistanceFt, fix.accuracyFt);
  return (
    set.index === index && getDistanceFt(set.center, fix) <= maxDisplacementFt
  );
}
