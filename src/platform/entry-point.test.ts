import {
  createLocation,
  createSdkState,
  installGeolocationDouble,
} from '../../test/doubles/geolocation.double';
import { installFilesDouble } from '../../test/doubles/files.double';
import { installNotifeeDouble } from '../../test/doubles/notifee.double';
import { installPermissionsDouble } from '../../test/doubles/permissions.double';
import {
  flushPromises,
  startPhoneProcess,
} from '../../test/doubles/phone-process';
import { installSpeechDouble } from '../../test/doubles/speech.double';
import { createMonitoringRuntime } from '../../test/driving';
import { FakeStorage } from '../../test/fakes/storage.fake';
import type { TestRuntime } from '../../test/test-runtime';
import type { Runtime } from '../runtime';

jest.mock('../app', () => ({}));
jest.mock('./map/map-view.component', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.test' }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const runtimes: Runtime[] = [];
afterEach(() => runtimes.splice(0).forEach(runtime => runtime.stop()));

/** Runs index.js on the data of `app`, as Android does after terminating it. */
function startHeadlessProcess(app: TestRuntime) {
  [app.runtime, ...runtimes].forEach(runtime => runtime.stop());
  const phone = startPhoneProcess('android', 'background');
  const geolocation = installGeolocationDouble(phone, {
    ...createSdkState(),
    enabled: true,
    isMoving: true,
  });
  geolocation.isHeadless = true;
  installPermissionsDouble(phone).grant = 'background';
  installFilesDouble(phone);
  const notifications = installNotifeeDouble(phone);
  const speech = installSpeechDouble(phone);
  phone.registerNativeModule('RNKeychainManager', {
    getGenericPasswordForOptions: async () => ({
      password: app.services.tokenStore.token,
    }),
  });
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: (name: string) =>
      name === 'gatecue' ? app.services.storage : new FakeStorage(),
  }));
  jest.doMock('../runtime', () => ({
    createRuntime(services: object, config: object) {
      const { httpAdapter, openSocket } = app.connection;
      const runtime = jest
        .requireActual('../runtime')
        .createRuntime(services, { ...config, httpAdapter, openSocket });
      runtimes.push(runtime);
      return runtime;
    },
  }));
  require('../../index');

  async function arriveAtStop() {
    await require('@notifee/react-native').default.requestPermission();
    const task = geolocation.recordLocation(createLocation());
    await flushPromises();
    speech.endUtterance('tts-finish');
    await task;
  }

  return { geolocation, notifications, speech, arriveAtStop };
}

it('the fix that starts a headless process posts the alert', async () => {
  const phone = startHeadlessProcess(await createMonitoringRuntime());
  await phone.arriveAtStop();
  expect(phone.notifications.displayed).toMatchObject([
    { body: expect.stringContaining('#4821') },
  ]);
});

it('a headless process speaks the gate code', async () => {
  const phone = startHeadlessProcess(await createMonitoringRuntime());
  await phone.arriveAtStop();
  expect(phone.speech.utterances).toMatchObject([
    { text: expect.stringContaining('pound, 4, 8, 2, 1') },
  ]);
});

it('the next headless process does not repeat the alert', async () => {
  const app = await createMonitoringRuntime();
  await startHeadlessProcess(app).arriveAtStop();
  const phone = startHeadlessProcess(app);
  await phone.arriveAtStop();
  expect(phone.notifications.displayed).toEqual([]);
});

it('a headless process stops GPS when monitoring is off', async () => {
  const app = await createMonitoringRuntime();
  await app.runtime.alertMonitor.stopMonitoring();
  const phone = startHeadlessProcess(app);
  await phone.arriveAtStop();
  expect(phone.geolocation.sdk.enabled).toBe(false);
});
