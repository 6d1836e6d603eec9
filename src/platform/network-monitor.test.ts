import {
  flushPromises,
  startPhoneProcess,
} from '../../test/doubles/phone-process';

async function launchApp(os: 'ios' | 'android', nativeState: object) {
  startPhoneProcess(os).registerNativeModule('RNCNetInfo', {
    configure() {},
    getCurrentState: async () => nativeState,
  });
  const onChange = jest.fn();
  require('./network-monitor')
    .createNetworkMonitor('https://api.example.com')
    .onChange(onChange);
  await flushPromises();
  return onChange;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the native state %j gives online = %s', async (nativeState, expected) => {
  const onChange = await launchApp('android', nativeState);
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

it('is online while the reachability check is pending', async () => {
  const onChange = await launchApp('ios', { isConnected: true });
  expect(onChange).toHaveBeenLastCalledWith(true);
});

it('checks reachability against the API', async () => {
  await launchApp('ios', { isConnected: true });
  const urls = jest.mocked(fetch).mock.calls.map(([url]) => url);
  expect(new Set(urls)).toEqual(new Set(['https://api.example.com/health']));
});
