import type { i18n as I18n } from 'i18next';
import type {
  BackgroundTrackingOptions,
  CoreServices,
  LocationFix,
  TrackingOptions,
  Unsubscribe,
} from '../../../core/services';
import type { Coordinates } from '../../../shared/geo';
import type { AppStore } from '../../../store/store';
import { observeStore } from '../../../store/observe-store';
import { selectAddresses } from '../../address/store/address.selector';
import type { SavedAddress } from '../../address/store/address.types';
import {
  createLocationTracker,
  type TrackingMode,
} from '../../location/services/location-tracker.service';
import { selectHasTrackingFailed } from '../../location/store/location.selector';
import { createAlertDelivery } from './alert-delivery.service';
import { createAlertDetector } from './alert-detector.service';
import type { Alert, StopReason } from '../alert.types';
import {
  selectIsMonitoring,
  selectMonitoringDeadline,
  selectTrackingMode,
} from '../store/alert.selector';
import { monitoringStarted, monitoringStopped } from '../store/alert.slice';

export interface AlertMonitorDependencies {
  store: AppStore;
  services: CoreServices;
  i18n: I18n;
  /** Resolves when the stored session and its data are in the store. */
  whenReady: Promise<void>;
  flushStorage: () => Promise<void>;
}

/** No method rejects. */
export interface AlertMonitor {
  startMonitoring(): Promise<void>;
  /** With a `reason`, a notification tells the user that monitoring has stopped. */
  stopMonitoring(reason?: StopReason): Promise<void>;
  /** Reads the permissions and the ringer state, and retries tracking after a failure. */
  refreshStatus(): Promise<void>;
  /** Reads only the notification permission and the ringer state. */
  refreshDeliveryStatus(): Promise<void>;
  /** Resolves to null when no usable fix arrives. */
  getCurrentPosition(): Promise<Coordinates | null>;
  repeatAlert(alert: Alert): Promise<void>;
  sendTestAlert(): Promise<void>;
  /** Removes the listeners. Background tracking continues, as after the process ends. */
  dispose(): void;
}

export function createAlertMonitor({
  store,
  services,
  i18n,
  whenReady,
  flushStorage,
}: AlertMonitorDependencies): AlertMonitor {
  const { location, lifecycle } = services;
  const detector = createAlertDetector(store);
  const delivery = createAlertDelivery(store, services, i18n);
  const tracker = createLocationTracker(
    store.dispatch,
    location,
    getForegroundOptions,
    getBackgroundOptions,
  );
  let knownAddresses = selectAddresses(store.getState());
  let isActive = false;

  // Registered before `whenReady` resolves, so that the event that starts a headless task is not lost.
  const subscriptions: Unsubscribe[] = [
    location.onFix(handleFix),
    location.onBackgroundTrackingEnd(handleBackgroundTrackingEnd),
    location.onStatusChange(refreshStatus),
    lifecycle.onChange(handleLifecycleChange),
    store.subscribe(updateTrackingMode),
    observeStore(store, selectAddresses, handleAddressesChange),
  ];
  const whenActive = activateMonitor();

  async function activateMonitor(): Promise<void> {
    await whenReady;
    await readStatus();
    isActive = subscriptions.length > 0;
    await updateTrackingMode();
  }

  function getRemainingMs(): number {
    const deadline = selectMonitoringDeadline(store.getState());
    return deadline === null ? Infinity : deadline - Date.now();
  }

  function getForegroundOptions(): TrackingOptions {
    return {
      serviceNotification: {
        title: i18n.t('location.service.title'),
        message: i18n.t('location.service.message'),
      },
    };
  }

  function getBackgroundOptions(): BackgroundTrackingOptions {
    return {
      serviceNotification: {
        title: i18n.t('alert.service.title'),
        message: i18n.t('alert.service.message'),
      },
      timeoutMinutes: Math.max(1, Math.ceil(getRemainingMs() / 60_000)),
    };
  }

  function getTrackingMode(): TrackingMode {
    return selectTrackingMode(store.getState(), lifecycle.isForeground());
  }

  async function updateTrackingMode(): Promise<void> {
    if (isActive) {
      await tracker.setMode(getTrackingMode());
    }
  }

  async function saveState(): Promise<void> {
    // A failed write must not block an alert; the next state change writes again.
    await flushStorage().catch(() => undefined);
  }

  async function readStatus(): Promise<void> {
    await Promise.all([tracker.refreshStatus(), delivery.refreshStatus()]);
    if (getRemainingMs() <= 0) {
      await stopMonitoring('timeout');
    }
  }

  async function refreshStatus(): Promise<void> {
    await whenActive;
    await readStatus();
    if (selectHasTrackingFailed(store.getState())) {
      await tracker.retryMode();
    }
  }

  async function startMonitoring(): Promise<void> {
    await whenActive;
    if (selectIsMonitoring(store.getState())) {
      return;
    }
    detector.resetStopsOffSite();
    store.dispatch(monitoringStarted({ now: Date.now() }));
    await Promise.all([updateTrackingMode(), saveState()]);
  }

  async function stopMonitoring(reason?: StopReason): Promise<void> {
    if (!selectIsMonitoring(store.getState())) {
      return;
    }
    store.dispatch(monitoringStopped(reason ?? null));
    await Promise.all([
      delivery.cancelSpeech(),
      reason && delivery.notifyMonitoringStopped(reason),
      updateTrackingMode(),
      saveState(),
    ]);
  }

  async function handleFix(fix: LocationFix): Promise<void> {
    await whenActive;
    const acceptedFix = tracker.acceptFix(fix);
    if (getRemainingMs() <= 0) {
      await stopMonitoring('timeout');
    }
    const shouldDetectAlerts =
      selectIsMonitoring(store.getState()) && getTrackingMode() !== 'off';
    if (!acceptedFix || !shouldDetectAlerts) {
      return;
    }
    const alerts = detector.detectAlerts(acceptedFix);
    if (alerts.length > 0) {
      await Promise.all([delivery.deliverAlerts(alerts), saveState()]);
    }
  }

  async function handleBackgroundTrackingEnd(): Promise<void> {
    await whenActive;
    await stopMonitoring(getRemainingMs() <= 0 ? 'timeout' : 'interrupted');
  }

  function handleLifecycleChange(isForeground: boolean): void {
    updateTrackingMode();
    if (isForeground) {
      refreshStatus();
    }
  }

  function handleAddressesChange(addresses: SavedAddress[]): void {
    const previousAddresses = knownAddresses;
    knownAddresses = addresses;
    detector.markStopsSavedOnSite(previousAddresses);
  }

  async function getCurrentPosition(): Promise<Coordinates | null> {
    const fix = await location.getCurrentFix().catch(() => null);
    const acceptedFix = fix && tracker.acceptFix(fix);
    return acceptedFix && { lat: acceptedFix.lat, lng: acceptedFix.lng };
  }

  function dispose(): void {
    isActive = false;
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  return {
    startMonitoring,
    stopMonitoring,
    refreshStatus,
    refreshDeliveryStatus: delivery.refreshStatus,
    getCurrentPosition,
    repeatAlert: delivery.repeatAlert,
    sendTestAlert: delivery.deliverTestAlert,
    dispose,
  };
}
