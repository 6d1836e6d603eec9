import { buildErrorResponse } from '../../../test/api/api-connection';
import type { ApiResponse } from '../../../test/api/api-state';
import { buildAddressFields } from '../../../test/builders';
import {
  flushPromises,
  getAddress,
  getAddresses,
  getRequests,
  holdNextResponse,
  reconnect,
  saveAndSync,
  synchronize,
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

afterEach(() => jest.useRealTimers());

describe('retryable failure', () => {
  it.each([
    ['a network error', null],
    ['status 408', { status: 408 }],
    ['status 429', { status: 429 }],
    ['status 503', SERVER_ERROR],
  ])('keeps the edit pending after %s', async (_name, response) => {
    const phone = await createTestRuntime();
    failWrites(phone, response);

    const id = await saveAndSync(phone, { label: 'Failing' });

    expect(getAddress(phone, id)?.syncState).toBe('pending');
  });

  it.each<[string, (phone: TestRuntime) => unknown]>([
    ['on reconnect', phone => phone.services.network.setOnline(true)],
    ['on foreground', phone => phone.services.lifecycle.setForeground(true)],
    ['after a backoff delay', () => jest.advanceTimersByTimeAsync(60_000)],
  ])('retries %s', async (_name, trigger) => {
    jest.useFakeTimers();
    const phone = await createTestRuntime();
    const recover = failWrites(phone, null);
    const id = await saveAndSync(phone, { label: 'Failing' });
    recover();

    await trigger(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(getAddress(phone, id)?.syncState).toBe('synced');
  });

  it('retries at start', async () => {
    const phone = await createTestRuntime();
    failWrites(phone, null);
    const id = await saveAndSync(phone, { label: 'Failing' });

    const restarted = await restartTestRuntime(phone);

    expect(getAddress(restarted, id)?.syncState).toBe('synced');
  });

  it('waits for Retry-After', async () => {
    jest.useFakeTimers();
    const phone = await createTestRuntime();
    failWrites(phone, { status: 429, headers: { 'retry-after': '120' } });
    await saveAndSync(phone, { label: 'Failing' });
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

  it('gives up on a request after 10 s', async () => {
    const { runtime } = await createTestRuntime();

    expect(runtime.apiClient.defaults.timeout).toBe(10_000);
  });
});

describe('rejected write', () => {
  it('sets error with the reason', async () => {
    const phone = await createTestRuntime();
    failWrites(phone, VALIDATION_ERROR);

    const id = await saveAndSync(phone, { label: 'Failing' });

    expect(getAddress(phone, id)).toMatchObject({
      syncState: 'error',
      syncErrorCode: 'validation_failed',
    });
  });

  it('is sent again only on Retry', async () => {
    const phone = await createTestRuntime();
    const recover = failWrites(phone, VALIDATION_ERROR);
    const id = await saveAndSync(phone, { label: 'Failing' });
    recover();
    await synchronize(phone);
    expect(getAddress(phone, id)?.syncState).toBe('error');

    phone.store.dispatch(retrySync(id));
    await synchronize(phone);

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
      await synchronize(phone);

      expect(phone.api.getAddresses(phone.userId)).toHaveLength(50);
    },
  );
});

it('keeps an edit pending when its previous version is acknowledged', async () => {
  const phone = await createTestRuntime();
  const release = holdNextResponse(phone, 'PUT');
  const id = await phone.store.dispatch(
    saveAddress({ fields: buildAddressFields({ gateCode: '1111' }) }),
  );
  await flushPromises();
  phone.services.network.setOnline(false);

  const whenSaved = saveAndSync(phone, { id, gateCode: '2222' });
  release();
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

  await synchronize(phone);

  expect(getAddresses(phone)).toHaveLength(5);
});

describe('sharing', () => {
  it('omits `shared` from an edit that did not change it', async () => {
    const phone = await createTestRuntime();
    const id = await saveAndSync(phone, { shared: true });

    await saveAndSync(phone, { id, privateNotes: 'Dog in the yard' });

    expect(getRequests(phone, 'PUT').at(-1)?.body).not.toHaveProperty('shared');
  });

  it('keeps an offline share change through a later edit', async () => {
    const phone = await createTestRuntime();
    const id = await saveAndSync(phone);
    phone.services.network.setOnline(false);
    await phone.store.dispatch(setAddressShared({ id, shared: true }));
    await saveAndSync(phone, { id, gateCode: '2222' });

    await reconnect(phone);

    expect(getAddress(phone, id)).toMatchObject({
      shared: true,
      sharedEntryId: expect.any(String),
    });
  });
});
