import { Platform } from 'react-native';
import BackgroundGeolocation, {
  AccuracyAuthorization,
} from 'react-native-background-geolocation';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationPermission, LocationProvider } from '../core/services';

type LocationPermissions = Pick<
  LocationProvider,
  'getStatus' | 'requestForegroundPermission' | 'requestBackgroundPermission'
>;

const { ANDROID, IOS } = PERMISSIONS;

async function getIosPermission(): Promise<LocationPermission> {
  const foregroundStatus = await check(IOS.LOCATION_WHEN_IN_USE);
  if (foregroundStatus !== 'granted') {
    // On iOS, 'denied' means that the prompt has not been displayed.
    return foregroundStatus === 'denied' ? 'notAsked' : 'blocked';
  }
  const backgroundStatus = await check(IOS.LOCATION_ALWAYS);
  return backgroundStatus === 'granted' ? 'background' : 'foreground';
}

function createIosPermissions(): LocationPermissions {
  return {
    async getStatus() {
      const provider = await BackgroundGeolocation.getProviderState();
      return {
        permission: await getIosPermission(),
        isPrecise:
          provider.accuracyAuthorization === AccuracyAuthorization.Full,
        isEnabled: provider.enabled,
      };
    },

    async requestForegroundPermission() {
      await request(IOS.LOCATION_WHEN_IN_USE);
    },

    async requestBackgroundPermission() {
      await request(IOS.LOCATION_ALWAYS);
    },
  };
}

function createAndroidPermissions(): LocationPermissions {
  // Only the result of a request distinguishes these states on Android.
  let ungrantedPermission: 'notAsked' | 'denied' | 'blocked' = 'notAsked';

  async function getPermission(): Promise<LocationPermission> {
    if ((await check(ANDROID.ACCESS_COARSE_LOCATION)) !== 'granted') {
      return ungrantedPermission;
    }
    ungrantedPermission = 'notAsked';
    // 'unavailable' below Android 10, where one grant includes the background.
    const backgroundStatus = await check(ANDROID.ACCESS_BACKGROUND_LOCATION);
    return backgroundStatus === 'denied' ? 'foreground' : 'background';
  }

  return {
    async getStatus() {
      const provider = await BackgroundGeolocation.getProviderState();
      return {
        permission: await getPermission(),
        isPrecise: (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
        isEnabled: provider.enabled,
      };
    },

    async requestForegroundPermission() {
      // Android 12 ignores a request for fine location alone.
      const statuses = await requestMultiple([
        ANDROID.ACCESS_FINE_LOCATION,
        ANDROID.ACCESS_COARSE_LOCATION,
      ]);
      const status = statuses[ANDROID.ACCESS_COARSE_LOCATION];
      if (status === 'denied' || status === 'blocked') {
        ungrantedPermission = status;
      }
    },

    async requestBackgroundPermission(rationale) {
      await request(ANDROID.ACCESS_BACKGROUND_LOCATION, {
        title: rationale.title,
        message: rationale.message,
        buttonPositive: rationale.confirmLabel,
        buttonNegative: rationale.cancelLabel,
      });
    },
  };
}

export function createLocationPermissions(): LocationPermissions {
  return Platform.OS === 'ios'
    ? createIosPermissions()
    : createAndroidPermissions();
}
