import type { PhoneProcess } from './phone-process';

type Grant = 'none' | 'approximate' | 'foreground' | 'background';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

const GRANTED_PERMISSIONS: Record<Grant, string[]> = {
  none: [],
  approximate: [COARSE, WHEN_IN_USE],
  foreground: [COARSE, FINE, WHEN_IN_USE],
  background: [COARSE, FINE, WHEN_IN_USE, BACKGROUND, ALWAYS],
};

/**
 * Follows RNPermissionsModuleImpl.kt and the iOS location handlers. It replaces
 * the whole package, because Jest resolves only its iOS source files.
 */
export function installPermissionsDouble({ os }: PhoneProcess) {
  const double = {
    grant: 'none' as Grant,
    /** The user's answer to the next prompt. */
    answer: 'none' as Grant,
    refusalCount: 0,
    androidApiLevel: 35,
  };

  const isBlocked = () => double.refusalCount >= (os === 'ios' ? 1 : 2);

  function getStatus(permission: string, canReportBlocked: boolean) {
    if (permission === BACKGROUND && double.androidApiLevel < 29) {
      return 'unavailable';
    }
    if (GRANTED_PERMISSIONS[double.grant].includes(permission)) {
      return 'granted';
    }
    return canReportBlocked && isBlocked() ? 'blocked' : 'denied';
  }

  async function requestMultiple(permissions: string[]) {
    if (!isBlocked()) {
      double.grant = double.answer;
      double.refusalCount += double.answer === 'none' ? 1 : 0;
    }
    return Object.fromEntries(
      permissions.map(permission => [permission, getStatus(permission, true)]),
    );
  }

  jest.doMock('react-native-permissions', () => ({
    PERMISSIONS: {
      ANDROID: {
        ACCESS_FINE_LOCATION: FINE,
        ACCESS_COARSE_LOCATION: COARSE,
        ACCESS_BACKGROUND_LOCATION: BACKGROUND,
      },
      IOS: { LOCATION_WHEN_IN_USE: WHEN_IN_USE, LOCATION_ALWAYS: ALWAYS },
    },
    check: async (permission: string) => getStatus(permission, os === 'ios'),
    request: async (permission: string) =>
      (await requestMultiple([permission]))[permission],
    requestMultiple,
  }));

  return double;
}
