import { buildErrorResponse } from '../../../test/api/api-connection';
import type { ApiResponse } from '../../../test/api/api-state';
import { buildAddressFields } from '../../../test/builders';
import {
  delayNextResponse,
  flushPromises,
  getAddress,
  getAddresses,
  getRequests,
  restoreNetwork,
  runSync,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import {
  createTestRuntime,
  restartTestRuntime,
  type TestRuntime,
} from '../../../test/test-runtime';
import {
  addAddresses,
  saveAddress,
  setAddressShared,
} from '../address/store/address.thunk';
import { selectPendingCount } from './store/sync.selector';
import { retrySync } from './store/sync.thunk';

const SERVER_ERROR = buildErrorResponse(503, 'service_unavailable');
const VALIDATION_ERROR = buildErrorResponse(422, 'validation_failed');

/** Answers each PUT of an address labelled "Failing" with `response`. Returns a function that undoes it. */
function failWrites({ connection }: TestRuntime, response: ApiResponse | null) {
  const { intercept } = connection;
  connection.intercept = (request, forward) =>
    request.body?.label === 'Failing' ? response : forward();
  return () => {
    connection.intercept = intercept;
  };
}

describe('retryable failure', () => {
  it.each([
    ['a network error', null],
    ['status 408', { status: 408 }],
    ['status 429', { status: 429 }],
    ['status 503', SERVER_ERROR],
  ])('keeps the edit pending after %s', async (_name, response) => {
    const phone = await createTestRuntime();
    failWrites(phone, response);

    const id = await saveAddressAndSync(phone, { label: 'Failing' });

    expect(getAddress(phone, id)?.syncState).toBe('pending');
  });

  it.each<[string, (phone: TestRuntime) => unknown]>([
    ['on reconnect', phone => phone.services.network.setOnline(true)],
    ['on foreground', phone => phone.services.lifecycle.setForeground(true)],
    ['after a backoff delay', () => jest.advanceTimersByTimeAsync(60_000)],
  ])('retries %s', async (_name, triggerRetry) => {
    jest.useFakeTimers();
    const phone = await createTestRuntime();
    const restoreWrites = failWrites(phone, null);
    const id = await saveAddressAndSync(phone, { label: 'Failing' });
    restoreWrites();

    await triggerRetry(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(getAddress(phone, id)?.syncState).toBe('synced');
  });

  it('retries at start', async () => {
    const phone = await createTestRuntime();
    failWrites(phone, null);
    const id = await saveAddressAndSync(phone, { label: 'Failing' });

    const restarted = await restartTestRuntime(phone);

    expect(getAddress(restarted, id)?.syncState).toBe('synced');
  });

  it('waits for Retry-After', async () => {
    jest.useFakeTimers();
    const phone = await createTestRuntime();
    failWrites(phone, { status: 429, headers: { 'retry-after': '120' } });
    await saveAddressAndSync(phone, { label: 'Failing' });
    phone.connection.requests = [];

    await jest.advanceTimersByTimeAsync(119_000);

    expect(phone.connection.requests).toEqual([]);
  });

  it('uploads a 5,000-row import through a rate limit', async () => {
    jest.useFakeTimers();
    const phone = await createTestRuntime();
    let remainingRequestCount = 1000;
    phone.connection.intercept = (_request, forward) =>
      remainingRequestCount-- > 0
        ? forward()
        : { status: 429, headers: { 'retry-after': '60' } };

    await phone.store.dispatch(
      addAddresses(Array(5000).fill(buildAddressFields())),
    );
    for (let minute = 0; minute < 6; minute += 1) {
      await jest.advanceTimersByTimeAsync(60_000);
      remainingRequestCount = 1000;
    }

    expect(phone.api.getAddresses(phone.userId)).toHaveLength(5000);
    expect(selectPendingCount(phone.store.getState())).toBe(0);
  });

  it('has a request timeout of 10 s', async () => {
    const { runtime } = await createTestRuntime();

    expect(runtime.apiClient.defaults.timeout).toBe(10_000);
  });
});

describe('rejected write', () => {
  it('sets error with the reason', async () => {
    const phone = await createTestRuntime();
    failWrites(phone, VALIDATION_ERROR);

    const id = await saveAddressAndSync(phone, { label: 'Failing' });

    expect(getAddress(phone, id)).toMatchObject({
      syncState: 'error',
      syncErrorCode: 'validation_failed',
    });
  });

  it('is sent again only on Retry', async () => {
    const phone = await createTestRuntime();
    const restoreWrites = failWrites(phone, VALIDATION_ERROR);
    const id = await saveAddressAndSync(phone, { label: 'Failing' });
    restoreWrites();
    await runSync(phone);
    expect(getAddress(phone, id)?.syncState).toBe('error');

    phone.store.dispatch(retrySync(id));
    await runSync(phone);

    expect(getAddress(phone, id)?.syncState).toBe('synced');
  });

  it.each([VALIDATION_ERROR, SERVER_ERROR])(
    'with status $status does not block other rows',
    async response => {
      const phone = await createTestRuntime();
      failWrites(phone, response);
      const labels = ['Failing', ...Array(50).fill('Valid')];

      await phone.store.dispatch(
        addAddresses(labels.map(label => buildAddressFields({ label }))),
      );
      await runSync(phone);

      expect(phone.api.getAddresses(phone.userId)).toHaveLength(50);
    },
  );
});

it('keeps an edit pending when its previous version is acknowledged', async () => {
  const phone = await createTestRuntime();
  const releaseResponse = delayNextResponse(phone, 'PUT');
  const id = await phone.store.dispatch(
    saveAddress({ fields: buildAddressFields({ gateCode: '1111' }) }),
  );
  await flushPromises();
  phone.services.network.setOnline(false);

  const whenSaved = saveAddressAndSync(phone, { id, gateCode: '2222' });
  releaseResponse();
  await whenSaved;

  expect(getAddress(phone, id)).toMatchObject({
    gateCode: '2222',
    syncState: 'pending',
  });
});

it('pulls every page', async () => {
  const phone = await createTestRuntime();
  phone.api.state.pageSize = 2;
  for (let index = 0; index < 5; index += 1) {
    phone.api.putAddress(phone.userId, {});
  }

  await runSync(phone);

  expect(getAddresses(phone)).toHaveLength(5);
});

describe('sharing', () => {
  it('omits `shared` from an edit that did not change it', async () => {
    const phone = await createTestRuntime();
    const id = await saveAddressAndSync(phone, { shared: true });

    await saveAddressAndSync(phone, { id, privateNotes: 'Dog in the yard' });

    expect(getRequests(phone, 'PUT').at(-1)?.body).not.toHaveProperty('shared');
  });

  it('keeps an unshare made while the share is in flight', async () => {
    const phone = await createTestRuntime();
    const id = await saveAddressAndSync(phone);
    const releaseResponse = delayNextResponse(phone, 'PUT');
    await phone.store.dispatch(setAddressShared({ id, shared: true }));
    await flushPromises();

    await phone.store.dispatch(setAddressShared({ id, shared: false }));
    releaseResponse();
    await runSync(phone);

    expect(phone.api.state.entryRows.size).toBe(0);
  });

  it('keeps an offline share change through a later edit', async () => {
    const phone = await createTestRuntime();
    const id = await saveAddressAndSync(phone);
    phone.services.network.setOnline(false);
    await phone.store.dispatch(setAddressShared({ id, shared: true }));
    await saveAddressAndSync(phone, { id, gateCode: '2222' });

    await restoreNetwork(phone);

    expect(getAddress(phone, id)).toMatchObject({
      shared: true,
      sharedEntryId: expect.any(String),
    });
  });
});
