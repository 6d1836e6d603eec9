import type { Dispatch } from '@reduxjs/toolkit';
import type {
  BackgroundTrackingOptions,
  LocationFix,
  LocationProvider,
  TrackingOptions,
} from '../../../core/services';
import { isUsableFix } from '../utils/location.util';
import {
  type AcceptedFix,
  fixAccepted,
  locationStatusRead,
  trackingFailed,
  trackingStarted,
  trackingStopped,
} from '../store/location.slice';

export type TrackingMode = 'off' | 'foreground' | 'background';

/** No method rejects: a failure is recorded in the store. */
export interface LocationTracker {
  refreshStatus(): Promise<void>;
  /** Calls the provider only when `mode` differs from the previous request. */
  setMode(mode: TrackingMode): Promise<void>;
  /** Calls the provider again with the requested mode. */
  retryMode(): Promise<void>;
  /** Stores the fix as the current position. Returns null when it is too old or too inaccurate. */
  acceptFix(fix: LocationFix): AcceptedFix | null;
}

export function createLocationTracker(
  dispatch: Dispatch,
  provider: LocationProvider,
  getForegroundOptions: () => TrackingOptions,
  getBackgroundOptions: () => BackgroundTrackingOptions,
): LocationTracker {
  // Initially unknown, because background tracking outlives the process that started it.
  let requestedMode: TrackingMode | null = null;
  let modeChangeCompletion = Promise.resolve();

  async function applyRequestedMode(): Promise<void> {
    try {
      if (requestedMode === 'off') {
        await provider.stopTracking();
        dispatch(trackingStopped());
        return;
      }
      await (requestedMode === 'background'
        ? provider.startBackgroundTracking(getBackgroundOptions())
        : provider.startForegroundTracking(getForegroundOptions()));
      dispatch(trackingStarted({ now: Date.now() }));
    } catch {
      dispatch(trackingFailed());
    }
  }

  function scheduleModeChange(): Promise<void> {
    // Sequential, so that a slow start cannot complete after a later stop.
    modeChangeCompletion = modeChangeCompletion.then(applyRequestedMode);
    return modeChangeCompletion;
  }

  function setMode(mode: TrackingMode): Promise<void> {
    if (mode === requestedMode) {
      return modeChangeCompletion;
    }
    requestedMode = mode;
    return scheduleModeChange();
  }

  async function refreshStatus(): Promise<void> {
    try {
      dispatch(locationStatusRead(await provider.getStatus()));
    } catch {
      dispatch(trackingFailed());
    }
  }

  function acceptFix(fix: LocationFix): AcceptedFix | null {
    if (!isUsableFix(fix)) {
      return null;
    }
    const { lat, lng, accuracyFt } = fix;
    const acceptedFix = { lat, lng, accuracyFt, receivedAt: Date.now() };
    dispatch(fixAccepted(acceptedFix));
    return acceptedFix;
  }

  return { refreshStatus, setMode, retryMode: scheduleModeChange, acceptFix };
}
