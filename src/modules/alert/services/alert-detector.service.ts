import { getDistanceFt } from '../../../shared/geo';
import type { AppStore } from '../../../store/store';
import { selectAddresses } from '../../address/store/address.selector';
import type { SavedAddress } from '../../address/store/address.types';
import { selectLastFix } from '../../location/store/location.selector';
import type { AcceptedFix } from '../../location/store/location.slice';
import {
  ARRIVAL_DISTANCE_FT,
  getTransition,
  INITIAL_ALERT_STATE,
} from '../utils/alert-state.util';
import type { Alert, AlertPhase, AlertStates } from '../alert.types';
import {
  createMonitoredSet,
  isMonitoredSetCurrent,
  type MonitoredSet,
} from '../utils/monitored-set.util';
import { getAlertDistanceFt } from '../utils/stop-index.util';
import { selectAlertStates, selectStopIndex } from '../store/alert.selector';
import { alertStatesChanged } from '../store/alert.slice';

export interface AlertDetector {
  /** Advances the state of each monitored stop and returns the alerts to deliver, nearest first. */
  detectAlerts(fix: AcceptedFix): Alert[];
  /** Marks as arrived, without an alert, the stops at the last fix that differ from `previousAddresses`. */
  markStopsSavedOnSite(previousAddresses: readonly SavedAddress[]): void;
  /** Resets each stop that is not at the last fix. */
  resetStopsOffSite(): void;
}

export function createAlertDetector(store: AppStore): AlertDetector {
  let monitoredSet: MonitoredSet | null = null;

  function saveChanges(changes: AlertStates): void {
    if (Object.keys(changes).length > 0) {
      store.dispatch(alertStatesChanged({ changes, now: Date.now() }));
    }
  }

  function setPhase(addressIds: string[], phase: AlertPhase): void {
    const states = selectAlertStates(store.getState());
    const changes: AlertStates = {};
    for (const addressId of addressIds) {
      const state = states[addressId] ?? INITIAL_ALERT_STATE;
      if (state.phase !== phase) {
        changes[addressId] = { ...state, phase };
      }
    }
    saveChanges(changes);
  }

  function resetStopsExcept(retainedStops: SavedAddress[]): void {
    const retainedIds = new Set(retainedStops.map(stop => stop.id));
    const addressIds = Object.keys(selectAlertStates(store.getState()));
    setPhase(
      addressIds.filter(addressId => !retainedIds.has(addressId)),
      'outside',
    );
  }

  function updateMonitoredSet(fix: AcceptedFix): MonitoredSet {
    const index = selectStopIndex(store.getState());
    if (!monitoredSet || !isMonitoredSetCurrent(monitoredSet, index, fix)) {
      monitoredSet = createMonitoredSet(index, fix);
      resetStopsExcept(monitoredSet.stops);
    }
    return monitoredSet;
  }

  function findStopsOnSite(): SavedAddress[] {
    const fix = selectLastFix(store.getState());
    if (!fix) {
      return [];
    }
    return selectAddresses(store.getState()).filter(
      address =>
        address.alertEnabled &&
        getDistanceFt(fix, address) <= ARRIVAL_DISTANCE_FT,
    );
  }

  function detectAlerts(fix: AcceptedFix): Alert[] {
    const { stops, index } = updateMonitoredSet(fix);
    const states = selectAlertStates(store.getState());
    const changes: AlertStates = {};
    const alerts: Alert[] = [];
    for (const stop of stops) {
      const distanceFt = getDistanceFt(fix, stop);
      const transition = getTransition(
        states[stop.id] ?? INITIAL_ALERT_STATE,
        {
          distanceFt,
          accuracyFt: fix.accuracyFt,
          alertDistanceFt: getAlertDistanceFt(stop, index.defaultAlertFt),
        },
        fix.receivedAt,
      );
      if (transition) {
        changes[stop.id] = transition.state;
      }
      if (transition?.alertType) {
        alerts.push({
          type: transition.alertType,
          addressId: stop.id,
          label: stop.label,
          gateCode: stop.gateCode,
          distanceFt,
        });
      }
    }
    saveChanges(changes);
    return alerts.sort((left, right) => left.distanceFt - right.distanceFt);
  }

  function markStopsSavedOnSite(
    previousAddresses: readonly SavedAddress[],
  ): void {
    const savedStops = findStopsOnSite().filter(
      stop =>
        previousAddresses.find(({ id }) => id === stop.id)?.updatedAt !==
        stop.updatedAt,
    );
    setPhase(
      savedStops.map(stop => stop.id),
      'arrived',
    );
  }

  return {
    detectAlerts,
    markStopsSavedOnSite,
    resetStopsOffSite: () => resetStopsExcept(findStopsOnSite()),
  };
}
