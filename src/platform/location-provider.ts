import { Platform } from 'react-native';
import BackgroundGeolocation, {
  type HeadlessEvent,
  type Location,
  type Subscription,
} from 'react-native-background-geolocation';
import type {
  AppLifecycle,
  LocationFix,
  LocationProvider,
  TrackingOptions,
  Unsubscribe,
} from '../core/services';
import { METERS_PER_FOOT } from '../shared/geo';
import {
  createBackgroundConfig,
  createNotificationConfig,
  CURRENT_POSITION_REQUEST,
  FOREGROUND_CONFIG,
  WATCH_REQUEST,
} from './geolocation.config';
import { createLocationPermissions } from './location-permissions';

export interface PhoneLocationProvider extends LocationProvider {
  /** Android delivers events here, not to subscriptions, while the app has no activity. */
  handleHeadlessEvent(event: HeadlessEvent): Promise<void>;
}

const MAX_CURRENT_FIX_AGE_MS = 30_000;

function convertToFix({ coords, age }: Location): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyFt: coords.accuracy / METERS_PER_FOOT,
    // `age` is in seconds since version 5 of the library.
    ageMs: age * 1000,
  };
}

async function setServiceNotification({
  serviceNotification,
}: TrackingOptions): Promise<void> {
  const notification = createNotificationConfig(serviceNotification);
  await BackgroundGeolocation.setConfig({ app: { notification } });
}

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createLocationProvider(
  lifecycle: AppLifecycle,
): PhoneLocationProvider {
  const fixListeners = new Set<(fix: LocationFix) => Promise<void>>();
  const endListeners = new Set<() => Promise<void>>();
  const statusListeners = new Set<() => void>();
  let foregroundWatch: Subscription | null = null;
  let didRequestStop = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** A change of mode takes several library calls, which must not interleave. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  function initializeLibrary(): void {
    // `reset: false` keeps the settings of tracking that is in progress, and
    // makes the library ignore every call but the first for each activity.
    enqueueOperation(() =>
      BackgroundGeolocation.ready({ ...FOREGROUND_CONFIG, reset: false }),
    );
  }

  function stopForegroundWatch(): void {
    foregroundWatch?.remove();
    foregroundWatch = null;
  }

  async function stopBackgroundService(): Promise<void> {
    didRequestStop = true;
    const { enabled } = await BackgroundGeolocation.getState();
    if (enabled) {
      await BackgroundGeolocation.stop();
    }
    await BackgroundGeolocation.setConfig(FOREGROUND_CONFIG);
  }

  async function emitFix(location: Location): Promise<void> {
    const fix = convertToFix(location);
    await Promise.all([...fixListeners].map(listener => listener(fix)));
  }

  /** The `location` event repeats the fixes of a watch and includes intermediate samples. */
  async function handleLocation(location: Location): Promise<void> {
    if (!foregroundWatch && !location.sample) {
      await emitFix(location);
    }
  }

  async function handleEnabledChange(): Promise<void> {
    // The event of a requested stop can arrive after the next start.
    const hasEnded = await enqueueOperation(async () => {
      const { enabled } = await BackgroundGeolocation.getState();
      return !enabled && !didRequestStop;
    });
    if (hasEnded) {
      await Promise.all([...endListeners].map(listener => listener()));
    }
  }

  function emitStatusChange(): void {
    statusListeners.forEach(listener => listener());
  }

  // Without the second callback, the first one receives errors as locations.
  // Callers detect those errors as a status change or as missing fixes.
  BackgroundGeolocation.onLocation(handleLocation, () => {});
  BackgroundGeolocation.onEnabledChange(handleEnabledChange);
  BackgroundGeolocation.onProviderChange(emitStatusChange);

  // iOS requires `ready` on every launch, also in the background. Android
  // requires it for every new activity, and after a call from a headless
  // process it withholds events from the next activity.
  if (Platform.OS === 'ios' || lifecycle.isForeground()) {
    initializeLibrary();
  }
  lifecycle.onChange(isForeground => {
    if (isForeground && Platform.OS === 'android') {
      initializeLibrary();
    }
  });

  return {
    ...createLocationPermissions(),

    async getCurrentFix() {
      await lastOperation;
      const location = await BackgroundGeolocation.getCurrentPosition(
        CURRENT_POSITION_REQUEST,
      );
      // At its timeout the library returns the last known location of any age.
      const ageMs = Date.now() - new Date(location.timestamp).getTime();
      if (ageMs > MAX_CURRENT_FIX_AGE_MS) {
        throw new Error(
          `Fix age ${ageMs} ms exceeds ${MAX_CURRENT_FIX_AGE_MS} ms`,
        );
      }
      return convertToFix(location);
    },

    startForegroundTracking: options =>
      enqueueOperation(async () => {
        if (!foregroundWatch) {
          await stopBackgroundService();
          await setServiceNotification(options);
          // The declared return type omits the promise.
          foregroundWatch = await BackgroundGeolocation.watchPosition(
            WATCH_REQUEST,
            emitFix,
          );
        }
      }),

    startBackgroundTracking: options =>
      enqueueOperation(async () => {
        stopForegroundWatch();
        let state = await BackgroundGeolocation.getState();
        if (state.enabled) {
          // The timeout counts from `start`, so only the text can change.
          await setServiceNotification(options);
        } else {
          await BackgroundGeolocation.setConfig(
            createBackgroundConfig(options),
          );
          state = await BackgroundGeolocation.start();
        }
        didRequestStop = false;
        // `start` enters the stationary state, with GPS off.
        if (!state.isMoving) {
          await BackgroundGeolocation.changePace(true);
        }
      }),

    stopTracking: () =>
      enqueueOperation(async () => {
        stopForegroundWatch();
        await stopBackgroundService();
      }),

    onFix: listener => addListener(fixListeners, listener),
    onBackgroundTrackingEnd: listener => addListener(endListeners, listener),
    onStatusChange: listener => addListener(statusListeners, listener),

    async handleHeadlessEvent({ name, params }) {
      if (name === 'location') {
        await handleLocation(params as Location);
      } else if (name === 'enabledchange') {
        await handleEnabledChange();
      } else if (name === 'providerchange') {
        emitStatusChange();
      }
    },
  };
}
