import type { Config } from 'react-native-background-geolocation';
import type { PhoneProcess } from './phone-process';

interface LocationOptions {
  accuracyMeters?: number;
  ageSeconds?: number;
  sample?: boolean;
}

export function createLocation({
  accuracyMeters = 5,
  ageSeconds = 0,
  sample = false,
}: LocationOptions = {}) {
  return {
    coords: { latitude: 42.37, longitude: -71.1, accuracy: accuracyMeters },
    age: ageSeconds,
    timestamp: new Date(Date.now() - ageSeconds * 1000).toISOString(),
    sample,
  };
}

/** The state that the SDK keeps across processes. */
export function createSdkState() {
  return {
    enabled: false,
    isMoving: false,
    isFirstBoot: true,
    startCount: 0,
    config: {} as Config,
  };
}

/**
 * Follows the open-source bridge (RNBackgroundGeolocationModule.java and
 * RNBackgroundGeolocation.mm) and, for the closed core, its documentation.
 */
export function installGeolocationDouble(
  phone: PhoneProcess,
  sdk = createSdkState(),
) {
  const double = {
    sdk,
    isReady: false,
    isHeadless: false,
    /** Set by `ready` in a headless process; the next activity gets no events. */
    withholdsEvents: false,
    watchCount: 0,
    startError: null as Error | null,
    currentLocation: createLocation(),
    providerState: { enabled: true, accuracyAuthorization: 0 },

    async emit(name: string, params: unknown) {
      if (double.isHeadless) {
        await phone.runHeadlessTask('BackgroundGeolocation', { name, params });
      } else if (double.isReady && !double.withholdsEvents) {
        phone.emitNativeEvent(name, params);
      }
    },

    async recordLocation(location = createLocation()) {
      const { filter } = sdk.config.geolocation ?? {};
      const isTracked =
        sdk.enabled &&
        sdk.isMoving &&
        location.coords.accuracy <= (filter?.trackingAccuracyThreshold ?? 100);
      if (double.watchCount > 0) {
        phone.emitNativeEvent('watchposition', location);
      }
      if (isTracked || double.watchCount > 0) {
        await double.emit('location', location);
      }
    },

    async reachTimeout() {
      Object.assign(sdk, { enabled: false, isMoving: false });
      await double.emit('enabledchange', false);
    },

    destroyActivity() {
      double.isReady = false;
      double.isHeadless = true;
      phone.setAppState('background');
    },

    createActivity() {
      double.isHeadless = false;
      phone.setAppState('active');
    },
  };

  const getState = async () => ({
    enabled: sdk.enabled,
    isMoving: sdk.isMoving,
  });

  function mergeConfig(config: Config) {
    const { geolocation, app } = sdk.config;
    sdk.config = {
      ...sdk.config,
      ...config,
      geolocation: { ...geolocation, ...config.geolocation },
      app: { ...app, ...config.app },
    };
  }

  function setEnabled(enabled: boolean) {
    Object.assign(sdk, { enabled, isMoving: false });
    // Events and promises reach JavaScript in no guaranteed order.
    setImmediate(() => double.emit('enabledchange', enabled));
    return getState();
  }

  phone.registerNativeModule('RNBackgroundGeolocation', {
    getState,
    async ready(config: Config) {
      if (!double.isReady && (sdk.isFirstBoot || config.reset !== false)) {
        sdk.config = config;
      }
      sdk.isFirstBoot = false;
      double.withholdsEvents ||= double.isHeadless;
      double.isReady = true;
      return getState();
    },
    async setConfig(config: Config) {
      mergeConfig(config);
      return getState();
    },
    async start() {
      if (double.startError) {
        throw double.startError;
      }
      sdk.startCount += 1;
      return setEnabled(true);
    },
    stop: async () => setEnabled(false),
    async changePace(isMoving: boolean) {
      sdk.isMoving = isMoving;
      return getState();
    },
    watchPosition: async () => (double.watchCount += 1),
    stopWatchPosition: async () => (double.watchCount -= 1),
    getCurrentPosition: async () => double.currentLocation,
    getProviderState: async () => double.providerState,
    finishHeadlessTask: async () => {},
  });

  return double;
}
