import {
  delayNextResponse,
  flushPromises,
  getAddress,
  restoreNetwork,
  runSync,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import {
  createTestRuntime,
  restartTestRuntime,
  type TestRuntime,
} from '../../../test/test-runtime';
import { deleteAddresses } from '../address/store/address.thunk';
import { selectConflicts } from './store/sync.selector';

const HOUR_MS = 3_600_000;

/** Two phones of one user that have the same address. */
async function createPhonePair({ shared = false } = {}) {
  const first = await createTestRuntime();
  const id = await saveAddressAndSync(first, { gateCode: '1111', shared });
  const second = await createTestRuntime({ api: first.api });
  return { first, second, id };
}

async function deleteAddressAndSync(phone: TestRuntime, id: string) {
  await phone.store.dispatch(deleteAddresses([id]));
  await runSync(phone);
}

function getConflictKinds(phone: TestRuntime) {
  return selectConflicts(phone.store.getState()).map(({ kind }) => kind);
}

function advanceClock(durationMs = 1000) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

describe('an offline change that is older than the other phone’s', () => {
  it('loses an edit to an edit, and reports it', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await saveAddressAndSync(first, { id, gateCode: '2222' });
    advanceClock();
    await saveAddressAndSync(second, { id, gateCode: '3333' });

    await restoreNetwork(first);

    expect(getAddress(first, id)?.gateCode).toBe('3333');
    expect(getConflictKinds(first)).toEqual(['editLostToEdit']);
  });

  it('does not restore a deleted address, and reports it', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await saveAddressAndSync(first, { id, gateCode: '2222' });
    advanceClock();
    await deleteAddressAndSync(second, id);

    await restoreNetwork(first);

    expect(getAddress(first, id)).toBeUndefined();
    expect(getConflictKinds(first)).toEqual(['editLostToDelete']);
  });

  it('loses a delete to an edit, and reports it', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await deleteAddressAndSync(first, id);
    advanceClock();
    await saveAddressAndSync(second, { id, gateCode: '3333' });

    await restoreNetwork(first);

    expect(getAddress(first, id)?.gateCode).toBe('3333');
    expect(getConflictKinds(first)).toEqual(['deleteLostToEdit']);
  });

  it('loses an unshare to an edit with the same fields, and reports it', async () => {
    const { first, second, id } = await createPhonePair({ shared: true });
    first.services.network.setOnline(false);
    await saveAddressAndSync(first, { id, shared: false });
    advanceClock();
    await saveAddressAndSync(second, { id });

    await restoreNetwork(first);

    expect(getAddress(first, id)?.shared).toBe(true);
    expect(getConflictKinds(first)).toEqual(['editLostToEdit']);
  });

  it('is still reported after a restart', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await saveAddressAndSync(first, { id, gateCode: '2222' });
    advanceClock();
    await deleteAddressAndSync(second, id);
    await restoreNetwork(first);

    const restarted = await restartTestRuntime(first);

    expect(getConflictKinds(restarted)).toHaveLength(1);
  });
});

it("takes the server's version in a tie", async () => {
  const phone = await createTestRuntime();
  phone.services.network.setOnline(false);
  const id = await saveAddressAndSync(phone, { gateCode: '1111' });
  const { updatedAt } = getAddress(phone, id)!;
  phone.api.putAddress(phone.userId, { id, gateCode: '2222', updatedAt });

  await restoreNetwork(phone);

  expect(getAddress(phone, id)?.gateCode).toBe('2222');
});

it('removes an address that another phone deleted', async () => {
  const { first, second, id } = await createPhonePair();
  await deleteAddressAndSync(second, id);

  await runSync(first);

  expect(getAddress(first, id)).toBeUndefined();
});

it('restores a deleted address as private after a later edit', async () => {
  const { first, second, id } = await createPhonePair({ shared: true });
  await deleteAddressAndSync(second, id);
  advanceClock();

  await saveAddressAndSync(first, { id, gateCode: '2222' });

  expect(getAddress(first, id)).toMatchObject({
    gateCode: '2222',
    shared: false,
    syncState: 'synced',
  });
});

it('does not publish again from a phone that missed an unshare', async () => {
  const { first, second, id } = await createPhonePair({ shared: true });
  await saveAddressAndSync(second, { id, shared: false });
  advanceClock();

  await saveAddressAndSync(first, { id, privateNotes: 'Dog in the yard' });

  expect(first.api.state.entryRows.size).toBe(0);
});

it('does not overwrite a newer pending edit with a pull', async () => {
  const { first, second, id } = await createPhonePair();
  await saveAddressAndSync(second, { id, gateCode: '2222' });
  const releaseResponse = delayNextResponse(first, 'GET');
  runSync(first);
  await flushPromises();
  first.services.network.setOnline(false);
  advanceClock();

  const whenSaved = saveAddressAndSync(first, { id, gateCode: '3333' });
  releaseResponse();
  await whenSaved;

  expect(getAddress(first, id)).toMatchObject({
    gateCode: '3333',
    syncState: 'pending',
  });
});

it('does not remove a newer pending edit with a pulled deletion', async () => {
  const { first, second, id } = await createPhonePair();
  await deleteAddressAndSync(second, id);
  advanceClock();
  first.connection.intercept = (request, forward) =>
    request.method === 'PUT' ? { status: 503 } : forward();

  await saveAddressAndSync(first, { id, gateCode: '2222' });

  expect(getAddress(first, id)?.gateCode).toBe('2222');
});

it('reports no conflict when a write is repeated after a lost response', async () => {
  const phone = await createTestRuntime();
  const { intercept } = phone.connection;
  phone.connection.intercept = (_request, forward) => forward() && null;
  const id = await saveAddressAndSync(phone);
  phone.connection.intercept = intercept;

  await runSync(phone);

  expect(getAddress(phone, id)?.syncState).toBe('synced');
  expect(getConflictKinds(phone)).toEqual([]);
});

describe('clock', () => {
  it("stamps an edit with the server's time when the phone is an hour behind", async () => {
    const phone = await createTestRuntime();
    const serverTimeMs = Date.now() + HOUR_MS;
    phone.api.state.getTimeMs = () => serverTimeMs;
    await runSync(phone);

    const id = await saveAddressAndSync(phone);

    const updatedAtMs = Date.parse(getAddress(phone, id)!.updatedAt);
    expect(Math.abs(updatedAtMs - serverTimeMs)).toBeLessThan(10_000);
  });

  it('stamps an edit 1 ms after its previous version when the clock moves back', async () => {
    const phone = await createTestRuntime();
    const id = await saveAddressAndSync(phone);
    const previousMs = Date.parse(getAddress(phone, id)!.updatedAt);
    advanceClock(-60_000);

    await saveAddressAndSync(phone, { id, gateCode: '2222' });

    expect(Date.parse(getAddress(phone, id)!.updatedAt)).toBe(previousMs + 1);
  });

  it('accepts the time that the server clamped, with no conflict', async () => {
    const phone = await createTestRuntime();
    const serverTimeMs = Date.now();
    phone.api.state.getTimeMs = () => serverTimeMs;
    advanceClock(HOUR_MS);

    const id = await saveAddressAndSync(phone);

    expect(Date.parse(getAddress(phone, id)!.updatedAt)).toBe(serverTimeMs);
    expect(getConflictKinds(phone)).toEqual([]);
  });
});
