import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationStatus } from '../../../core/services';
import type { Coordinates } from '../../../shared/geo';
import { hasLocationPermission } from '../utils/location.util';

export interface AcceptedFix extends Coordinates {
  accuracyFt: number;
  receivedAt: number;
}

export interface LocationState {
  /** Null until the provider has been queried. */
  status: LocationStatus | null;
  lastFix: AcceptedFix | null;
  trackingStartedAt: number | null;
  hasTrackingFailed: boolean;
}

const initialState: LocationState = {
  status: null,
  lastFix: null,
  trackingStartedAt: null,
  hasTrackingFailed: false,
};

const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationStatusRead(state, { payload }: PayloadAction<LocationStatus>) {
      state.status = payload;
      if (!hasLocationPermission(payload) || !payload.isEnabled) {
        state.lastFix = null;
      }
    },
    fixAccepted(state, { payload }: PayloadAction<AcceptedFix>) {
      state.lastFix = payload;
    },
    trackingStarted(state, { payload }: PayloadAction<{ now: number }>) {
      state.trackingStartedAt = payload.now;
      state.hasTrackingFailed = false;
    },
    trackingStopped(state) {
      state.trackingStartedAt = null;
      state.hasTrackingFailed = false;
    },
    trackingFailed(state) {
      state.trackingStartedAt = null;
      state.hasTrackingFailed = true;
    },
  },
});

export const {
  locationStatusRead,
  fixAccepted,
  trackingStarted,
  trackingStopped,
  trackingFailed,
} = locationSlice.actions;
export const locationReducer = locationSlice.reducer;
