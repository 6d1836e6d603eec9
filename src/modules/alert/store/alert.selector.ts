import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root-reducer';
import { selectAddresses } from '../../address/store/address.selector';
import type { SavedAddress } from '../../address/store/address.types';
import { selectSessionStatus } from '../../auth/store/session.selector';
import type { TrackingMode } from '../../location/services/location-tracker.service';
import { hasLocationPermission } from '../../location/utils/location.util';
import {
  selectLocationStatus,
  selectPosition,
} from '../../location/store/location.selector';
import { selectSettings } from '../../settings/store/settings.selector';
import type { AlertStates, StopReason } from '../alert.types';
import { createStopIndex, findNearestStops } from '../utils/stop-index.util';
import type { AlertDeliveryState } from './alert-delivery.slice';

const MONITORING_TIMEOUT_MS = 12 * 60 * 60_000;
const DISPLAYED_STOP_COUNT = 2;

export function selectIsMonitoring(state: RootState): boolean {
  return state.alert.monitoring !== null;
}

/** The time at which monitoring turns itself off, or null while it is off. */
export function selectMonitoringDeadline(state: RootState): number | null {
  const { monitoring } = state.alert;
  return monitoring && monitoring.startedAt + MONITORING_TIMEOUT_MS;
}

export function selectStopReason(state: RootState): StopReason | null {
  return state.alert.stopReason;
}

export function selectAlertStates(state: RootState): AlertStates {
  return state.alert.states;
}

export function selectHasRequestedBackgroundPermission(
  state: RootState,
): boolean {
  return state.alert.hasRequestedBackgroundPermission;
}

export function selectAlertDelivery(state: RootState): AlertDeliveryState {
  return state.alertDelivery;
}

export function selectIsSpeechMuted(state: RootState): boolean {
  return (
    state.alertDelivery.isSilenced && !selectSettings(state).speakWhenSilenced
  );
}

export function selectTrackingMode(
  state: RootState,
  isForeground: boolean,
): TrackingMode {
  const status = selectLocationStatus(state);
  if (
    selectSessionStatus(state) !== 'signedIn' ||
    !status ||
    !hasLocationPermission(status)
  ) {
    return 'off';
  }
  // The background mode ignores `isEnabled`, so that it recovers by itself when location is switched on.
  if (
    selectIsMonitoring(state) &&
    selectSettings(state).backgroundAlerts &&
    status.permission === 'background'
  ) {
    return 'background';
  }
  return isForeground && status.isEnabled ? 'foreground' : 'off';
}

export const selectStopIndex = createSelector(
  [selectAddresses, (state: RootState) => selectSettings(state).defaultAlertFt],
  createStopIndex,
);

/** The nearest stop and the one after it. Empty without a position. */
export const selectNearestStops = createSelector(
  [selectStopIndex, selectPosition],
  (index, position): SavedAddress[] =>
    position ? findNearestStops(index, position, DISPLAYED_STOP_COUNT) : [],
);
