import { createFakeServices } from '../../../test/fakes';
import {
  delayNextResponse,
  flushPromises,
  getRequests,
  restoreNetwork,
  runSync,
} from '../../../test/phone-actions';
import {
  createTestRuntime,
  restartTestRuntime,
  type TestRuntime,
} from '../../../test/test-runtime';
import { selectSettings } from './store/settings.selector';
import type { Settings } from './store/settings.slice';
import { updateSettings } from './store/settings.thunk';

function changeSettings(phone: TestRuntime, changes: Partial<Settings>) {
  phone.store.dispatch(updateSettings(changes));
  return runSync(phone);
}

function getSettings(phone: TestRuntime) {
  return selectSettings(phone.store.getState());
}

it.each([
  [['es', 'en'], 'es'],
  [['pt', 'es'], 'es'],
  [['fr'], 'en'],
])('starts a phone that prefers %j in %s', async (languageCodes, expected) => {
  const services = createFakeServices();
  services.locale.languageCodes = languageCodes;

  const { runtime } = await createTestRuntime({ services, email: null });

  expect(runtime.i18n.language).toBe(expected);
});

it("applies the account's settings on a second phone", async () => {
  const first = await createTestRuntime();
  await changeSettings(first, { language: 'es' });

  const second = await createTestRuntime({ api: first.api });

  expect(second.runtime.i18n.language).toBe('es');
});

it('keeps background alerts on the phone', async () => {
  const phone = await createTestRuntime();

  await changeSettings(phone, { backgroundAlerts: false });

  expect(getRequests(phone, 'PATCH')).toEqual([]);
});

it("merges an offline change with another phone's, also after a restart", async () => {
  const first = await createTestRuntime();
  const second = await createTestRuntime({ api: first.api });
  first.services.network.setOnline(false);
  await changeSettings(first, { units: 'metric' });
  await changeSettings(second, { appearance: 'dark' });

  const restarted = await restartTestRuntime(first);
  await restoreNetwork(restarted);
  await runSync(second);

  expect([getSettings(restarted), getSettings(second)]).toMatchObject([
    { units: 'metric', appearance: 'dark' },
    { units: 'metric', appearance: 'dark' },
  ]);
});

it('keeps a change made while the previous one is in flight', async () => {
  const phone = await createTestRuntime();
  const releaseResponse = delayNextResponse(phone, 'PATCH');
  changeSettings(phone, { appearance: 'dark' });
  await flushPromises();

  const whenSynchronized = changeSettings(phone, { appearance: 'light' });
  releaseResponse();
  await whenSynchronized;

  expect(getSettings(phone).appearance).toBe('light');
});
