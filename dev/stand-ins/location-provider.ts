import type { LocationFix, LocationProvider } from '../../src/core/services';
import type { Device } from './device';

const FIX_INTERVAL_MS = 1000;

export function createLocationProvider(device: Device): LocationProvider {
  let isTracking = false;

  function readFix(): LocationFix | null {
    const { state } = device;
    const isPermitted =
      state.locationPermission === 'background' ||
      (state.locationPermission === 'foreground' && state.isForeground);
    return isPermitted && state.isLocationEnabled && state.hasGpsSignal
      ? { ...state.position, accuracyFt: state.accuracyFt, ageMs: 0 }
      : null;
  }

  return {
    getStatus: async () => ({
      permission: device.state.locationPermission,
      isPrecise: device.state.isPrecise,
      isEnabled: device.state.isLocationEnabled,
    }),
    async requestForegroundPermission() {
      const { locationPermission, promptAnswer } = device.state;
      if (['notAsked', 'denied'].includes(locationPermission)) {
        device.update({
          locationPermission: promptAnswer === 'deny' ? 'denied' : 'foreground',
        });
      }
    },
    async requestBackgroundPermission() {
      const { locationPermission, promptAnswer } = device.state;
      if (locationPermission === 'foreground' && promptAnswer === 'allow') {
        device.update({ locationPermission: 'background' });
      }
    },
    async getCurrentFix() {
      const fix = readFix();
      if (!fix) {
        throw new Error('No location fix is available');
      }
      return fix;
    },
    async startForegroundTracking() {
      isTracking = true;
    },
    async startBackgroundTracking() {
      isTracking = true;
    },
    async stopTracking() {
      isTracking = false;
    },
    onFix(listener) {
      function deliverFix(): void {
        const fix = readFix();
        if (fix && isTracking) {
          listener(fix);
        }
      }
      const timer = setInterval(deliverFix, FIX_INTERVAL_MS);
      const unsubscribe = device.onUpdate(['position'], deliverFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    // The simulated phone never ends background tracking by itself.
    onBackgroundTrackingEnd: () => () => {},
    onStatusChange: listener =>
      device.onUpdate(
        ['locationPermission', 'isLocationEnabled', 'isPrecise'],
        listener,
      ),
  };
}
