import { installGeolocationDouble } from '../../test/doubles/geolocation.double';
import { installPermissionsDouble } from '../../test/doubles/permissions.double';
import {
  startPhoneProcess,
  type OperatingSystem,
} from '../../test/doubles/phone-process';
import type { LocationProvider } from '../core/services';

const RATIONALE = {
  title: 'Alerts in the background',
  message: 'Choose "Allow all the time".',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

function launchApp(os: OperatingSystem) {
  const phone = startPhoneProcess(os);
  const library = installGeolocationDouble(phone);
  const system = installPermissionsDouble(phone);
  const permissions: LocationProvider =
    require('./location-permissions').createLocationPermissions();
  const getPermission = async () => (await permissions.getStatus()).permission;
  return { permissions, system, library, getPermission };
}

describe.each(['ios', 'android'] as const)('on %s', os => {
  it('is notAsked before the first request', async () => {
    expect(await launchApp(os).getPermission()).toBe('notAsked');
  });

  it('is foreground and precise after the first grant', async () => {
    const { permissions, system } = launchApp(os);
    system.answer = 'foreground';
    await permissions.requestForegroundPermission();
    expect(await permissions.getStatus()).toEqual({
      permission: 'foreground',
      isPrecise: true,
      isEnabled: true,
    });
  });

  it('is background after the upgrade', async () => {
    const { permissions, system, getPermission } = launchApp(os);
    Object.assign(system, { grant: 'foreground', answer: 'background' });
    await permissions.requestBackgroundPermission(RATIONALE);
    expect(await getPermission()).toBe('background');
  });

  it('reports that the location switch is off', async () => {
    const { permissions, library } = launchApp(os);
    library.providerState.enabled = false;
    expect((await permissions.getStatus()).isEnabled).toBe(false);
  });
});

it.each([
  ['ios', 1, 'blocked'],
  ['android', 1, 'denied'],
  ['android', 2, 'blocked'],
] as const)('on %s, %i refusals give %s', async (os, count, expected) => {
  const { permissions, getPermission } = launchApp(os);
  for (let index = 0; index < count; index += 1) {
    await permissions.requestForegroundPermission();
  }
  expect(await getPermission()).toBe(expected);
});

it('an expired one-time grant on Android is not reported as blocked', async () => {
  const { permissions, system, getPermission } = launchApp('android');
  system.refusalCount = 2;
  await permissions.requestForegroundPermission();
  system.grant = 'foreground';
  await getPermission();
  system.grant = 'none';
  expect(await getPermission()).toBe('notAsked');
});

it('one grant includes the background on Android 9', async () => {
  const { system, getPermission } = launchApp('android');
  Object.assign(system, { androidApiLevel: 28, grant: 'foreground' });
  expect(await getPermission()).toBe('background');
});

it('detects approximate location on Android from the permission', async () => {
  const { permissions, system } = launchApp('android');
  system.grant = 'approximate';
  expect((await permissions.getStatus()).isPrecise).toBe(false);
});

it('detects approximate location on iOS from the provider state', async () => {
  const { permissions, library } = launchApp('ios');
  library.providerState.accuracyAuthorization = 1;
  expect((await permissions.getStatus()).isPrecise).toBe(false);
});
