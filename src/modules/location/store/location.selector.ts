import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { LocationStatus } from '../../../core/services';
import type { Coordinates } from '../../../shared/geo';
import { getLocationIssue, type LocationIssue } from '../utils/location.util';
import type { AcceptedFix, LocationState } from './location.slice';

interface StateWithLocation {
  location: LocationState;
}

export function selectLocationStatus(
  state: StateWithLocation,
): LocationStatus | null {
  return state.location.status;
}

export function selectLocationIssue(
  state: StateWithLocation,
): LocationIssue | null {
  const { status } = state.location;
  return status && getLocationIssue(status);
}

export function selectHasLocationAccess(state: StateWithLocation): boolean {
  return state.location.status !== null && selectLocationIssue(state) === null;
}

export function selectLastFix(state: StateWithLocation): AcceptedFix | null {
  return state.location.lastFix;
}

export function selectTrackingStartedAt(
  state: StateWithLocation,
): number | null {
  return state.location.trackingStartedAt;
}

export function selectHasTrackingFailed(state: StateWithLocation): boolean {
  return state.location.hasTrackingFailed;
}

/** Keeps its identity while consecutive fixes have equal coordinates. */
export const selectPosition = createSelector(
  [
    (state: StateWithLocation) => state.location.lastFix?.lat,
    (state: StateWithLocation) => state.location.lastFix?.lng,
  ],
  (lat, lng): Coordinates | null =>
    lat === undefined || lng === undefined ? null : { lat, lng },
  // The default weakMapMemoize would retain one entry per coordinate of a drive.
  { memoize: lruMemoize },
);
