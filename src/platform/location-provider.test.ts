import {
  createLocation,
  createSdkState,
  installGeolocationDouble,
} from '../../test/doubles/geolocation.double';
import { installPermissionsDouble } from '../../test/doubles/permissions.double';
import {
  flushPromises,
  startPhoneProcess,
  type OperatingSystem,
} from '../../test/doubles/phone-process';
import type { PhoneLocationProvider } from './location-provider';

const FOREGROUND_OPTIONS = {
  serviceNotification: { title: 'Using location', message: 'For distances' },
};
const BACKGROUND_OPTIONS = {
  serviceNotification: { title: 'Alerts on', message: 'Watching your stops' },
  timeoutMinutes: 720,
};

async function launchApp(
  os: OperatingSystem,
  { inBackground = false, sdk = createSdkState() } = {},
) {
  const phone = startPhoneProcess(os, inBackground ? 'background' : 'active');
  const library = installGeolocationDouble(phone, sdk);
  library.isHeadless = inBackground && os === 'android';
  installPermissionsDouble(phone);
  const provider: PhoneLocationProvider =
    require('./location-provider').createLocationProvider(
      require('./app-lifecycle').createAppLifecycle(),
    );
  require('react-native-background-geolocation').default.registerHeadlessTask(
    provider.handleHeadlessEvent,
  );
  const onFix = jest.fn(async () => {});
  const onEnd = jest.fn(async () => {});
  provider.onFix(onFix);
  provider.onBackgroundTrackingEnd(onEnd);
  await flushPromises();
  return { provider, library, onFix, onEnd };
}

async function startTracking(os: OperatingSystem) {
  const app = await launchApp(os);
  await app.provider.startBackgroundTracking(BACKGROUND_OPTIONS);
  await flushPromises();
  return app;
}

async function relaunchInBackground(os: OperatingSystem) {
  const { library } = await startTracking(os);
  return launchApp(os, { inBackground: true, sdk: library.sdk });
}

afterEach(flushPromises);

describe('fixes', () => {
  it('converts meters to feet and seconds to milliseconds', async () => {
    const { library, onFix } = await startTracking('ios');
    await library.recordLocation(
      createLocation({ accuracyMeters: 30.48, ageSeconds: 1.5 }),
    );
    expect(onFix.mock.calls).toEqual([
      [{ lat: 42.37, lng: -71.1, accuracyFt: 100, ageMs: 1500 }],
    ]);
  });

  it('delivers a fix with 300 m accuracy', async () => {
    const { library, onFix } = await startTracking('ios');
    await library.recordLocation(createLocation({ accuracyMeters: 300 }));
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('skips intermediate samples', async () => {
    const { library, onFix } = await startTracking('ios');
    await library.recordLocation(createLocation({ sample: true }));
    expect(onFix).not.toHaveBeenCalled();
  });

  it('does not deliver a location error as a fix', async () => {
    const { library, onFix } = await startTracking('android');
    await library.emit('location', { error: 408 });
    expect(onFix).not.toHaveBeenCalled();
  });

  it('delivers a foreground fix once although two events carry it', async () => {
    const { provider, library, onFix } = await launchApp('ios');
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    await library.recordLocation();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('getCurrentFix resolves to a recent location', async () => {
    const { provider } = await launchApp('ios');
    expect(await provider.getCurrentFix()).toMatchObject({ lat: 42.37 });
  });

  it('getCurrentFix rejects a 5-minute-old location', async () => {
    const { provider, library } = await launchApp('ios');
    library.currentLocation = createLocation({ ageSeconds: 300 });
    await expect(provider.getCurrentFix()).rejects.toThrow('Fix age');
  });
});

describe('tracking modes', () => {
  it('concurrent foreground starts create one watch', async () => {
    const { provider, library } = await launchApp('ios');
    provider.startForegroundTracking(FOREGROUND_OPTIONS);
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    expect(library.watchCount).toBe(1);
  });

  it('a stop during a pending start leaves no watch', async () => {
    const { provider, library } = await launchApp('ios');
    provider.startForegroundTracking(FOREGROUND_OPTIONS);
    await provider.stopTracking();
    expect(library.watchCount).toBe(0);
  });

  it('background tracking removes the foreground watch', async () => {
    const { provider, library } = await launchApp('ios');
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    await provider.startBackgroundTracking(BACKGROUND_OPTIONS);
    expect(library.watchCount).toBe(0);
  });

  it('foreground tracking stops the background service', async () => {
    const { provider, library } = await startTracking('ios');
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    expect(library.sdk.enabled).toBe(false);
  });

  it('foreground tracking cannot trigger the Always prompt', async () => {
    const { provider, library } = await startTracking('ios');
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    expect(library.sdk.config.geolocation?.locationAuthorizationRequest).toBe(
      'WhenInUse',
    );
  });

  it('foreground tracking replaces the service notification text', async () => {
    const { provider, library } = await startTracking('android');
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    expect(library.sdk.config.app?.notification?.title).toBe('Using location');
  });

  it('a failed start does not block the next mode', async () => {
    const { provider, library } = await launchApp('android');
    library.startError = new Error('Permission denied');
    await expect(
      provider.startBackgroundTracking(BACKGROUND_OPTIONS),
    ).rejects.toThrow();
    await provider.startForegroundTracking(FOREGROUND_OPTIONS);
    expect(library.watchCount).toBe(1);
  });

  it('a repeated start updates the notification text', async () => {
    const { provider, library } = await startTracking('android');
    const serviceNotification = { title: 'Alertas', message: 'Activadas' };
    await provider.startBackgroundTracking({
      ...BACKGROUND_OPTIONS,
      serviceNotification,
    });
    expect(library.sdk.config.app?.notification?.text).toBe('Activadas');
  });
});

describe('end of background tracking', () => {
  it('reports the timeout', async () => {
    const { library, onEnd } = await startTracking('ios');
    await library.reachTimeout();
    await flushPromises();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('does not report a requested stop', async () => {
    const { provider, onEnd } = await startTracking('ios');
    await provider.stopTracking();
    await flushPromises();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('does not report a stop whose event follows the next start', async () => {
    const { provider, onEnd } = await startTracking('ios');
    await provider.stopTracking();
    await provider.startBackgroundTracking(BACKGROUND_OPTIONS);
    await flushPromises();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('a headless listener can await stopTracking after the timeout', async () => {
    const { provider, library } = await relaunchInBackground('android');
    const onStopped = jest.fn();
    provider.onBackgroundTrackingEnd(() =>
      provider.stopTracking().then(onStopped),
    );
    await library.reachTimeout();
    expect(onStopped).toHaveBeenCalledTimes(1);
  });
});

describe.each(['ios', 'android'] as const)('relaunch on %s', os => {
  it('delivers fixes without a call to start', async () => {
    const { library, onFix } = await relaunchInBackground(os);
    await library.recordLocation();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('keeps the original timeout when tracking is requested again', async () => {
    const { provider, library } = await relaunchInBackground(os);
    await provider.startBackgroundTracking({
      ...BACKGROUND_OPTIONS,
      timeoutMinutes: 30,
    });
    expect(library.sdk).toMatchObject({
      startCount: 1,
      config: { geolocation: { stopAfterElapsedMinutes: 720 } },
    });
  });

  it('turns GPS on again when the library is stationary', async () => {
    const { provider, library } = await relaunchInBackground(os);
    library.sdk.isMoving = false;
    await provider.startBackgroundTracking(BACKGROUND_OPTIONS);
    expect(library.sdk.isMoving).toBe(true);
  });
});

describe('Android without an activity', () => {
  it('the headless task waits for the fix listener', async () => {
    const { provider, library } = await relaunchInBackground('android');
    const onFinished = jest.fn();
    provider.onFix(() => flushPromises().then(onFinished));
    await library.recordLocation();
    expect(onFinished).toHaveBeenCalledTimes(1);
  });

  it('an activity opened in a headless process receives fixes', async () => {
    const { provider, library, onFix } = await relaunchInBackground('android');
    await provider.startBackgroundTracking(BACKGROUND_OPTIONS);
    library.createActivity();
    await flushPromises();
    await library.recordLocation();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('a recreated activity receives fixes', async () => {
    const { library, onFix } = await startTracking('android');
    library.destroyActivity();
    library.createActivity();
    await flushPromises();
    await library.recordLocation();
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('reports a provider change', async () => {
    const { provider, library } = await relaunchInBackground('android');
    const onStatusChange = jest.fn();
    provider.onStatusChange(onStatusChange);
    await library.emit('providerchange', { enabled: false });
    expect(onStatusChange).toHaveBeenCalledTimes(1);
  });
});
