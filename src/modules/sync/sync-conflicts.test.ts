import {
  flushPromises,
  getAddress,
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
import { deleteAddresses } from '../address/store/address.thunk';
import { selectConflicts } from './store/sync.selector';

const HOUR_MS = 3_600_000;

/** Two phones of one user that have the same address. */
async function createPhonePair({ shared = false } = {}) {
  const first = await createTestRuntime();
  const id = await saveAndSync(first, { gateCode: '1111', shared });
  const second = await createTestRuntime({ api: first.api });
  return { first, second, id };
}

async function deleteAndSync(phone: TestRuntime, id: string) {
  await phone.store.dispatch(deleteAddresses([id]));
  await synchronize(phone);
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
    await saveAndSync(first, { id, gateCode: '2222' });
    advanceClock();
    await saveAndSync(second, { id, gateCode: '3333' });

    await reconnect(first);

    expect(getAddress(first, id)?.gateCode).toBe('3333');
    expect(getConflictKinds(first)).toEqual(['editLostToEdit']);
  });

  it('does not restore a deleted address, and reports it', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await saveAndSync(first, { id, gateCode: '2222' });
    advanceClock();
    await deleteAndSync(second, id);

    await reconnect(first);

    expect(getAddress(first, id)).toBeUndefined();
    expect(getConflictKinds(first)).toEqual(['editLostToDelete']);
  });

  it('loses a delete to an edit, and reports it', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await deleteAndSync(first, id);
    advanceClock();
    await saveAndSync(second, { id, gateCode: '3333' });

    await reconnect(first);

    expect(getAddress(first, id)?.gateCode).toBe('3333');
    expect(getConflictKinds(first)).toEqual(['deleteLostToEdit']);
  });

  it('is still reported after a restart', async () => {
    const { first, second, id } = await createPhonePair();
    first.services.network.setOnline(false);
    await saveAndSync(first, { id, gateCode: '2222' });
    advanceClock();
    await deleteAndSync(second, id);
    await reconnect(first);

    const restarted = await restartTestRuntime(first);

    expect(getConflictKinds(restarted)).toHaveLength(1);
  });
});

it('removes an address that another phone deleted', async () => {
  const { first, second, id } = await createPhonePair();
  await deleteAndSync(second, id);

  await synchronize(first);

  expect(getAddress(first, id)).toBeUndefined();
});

it('restores a deleted address as private after a later edit', async () => {
  const { first, second, id } = await createPhonePair({ shared: true });
  await deleteAndSync(second, id);
  advanceClock();

  await saveAndSync(first, { id, gateCode: '2222' });

  expect(getAddress(first, id)).toMatchObject({
    gateCode: '2222',
    shared: false,
    syncState: 'synced',
  });
});

it('does not publish again from a phone that missed an unshare', async () => {
  const { first, second, id } = await createPhonePair({ shared: true });
  await saveAndSync(second, { id, shared: false });
  advanceClock();

  await saveAndSync(first, { id, privateNotes: 'Dog in the yard' });

  expect(first.api.state.entryRows.size).toBe(0);
});

it('does not overwrite a newer pending edit with a pull', async () => {
  const { first, second, id } = await createPhonePair();
  await saveAndSync(second, { id, gateCode: '2222' });
  const release = holdNextResponse(first, 'GET');
  synchronize(first);
  await flushPromises();
  first.services.network.setOnline(false);
  advanceClock();

  const whenSaved = saveAndSync(first, { id, gateCode: '3333' });
  release();
  await whenSaved;

  expect(getAddress(first, id)).toMatchObject({
    gateCode: '3333',
    syncState: 'pending',
  });
});

it('does not remove a newer pending edit with a pulled deletion', async () => {
  const { first, second, id } = await createPhonePair();
  await deleteAndSync(second, id);
  advanceClock();
  first.connection.intercept = (request, forward) =>
    request.method === 'PUT' ? { status: 503 } : forward();

  await saveAndSync(first, { id, gateCode: '2222' });

  expect(getAddress(first, id)?.gateCode).toBe('2222');
});

it('reports no conflict when a write is repeated after a lost response', async () => {
  const phone = await createTestRuntime();
  const { intercept } = phone.connection;
  phone.connection.intercept = (_request, forward) => forward() && null;
  const id = await saveAndSync(phone);
  phone.connection.intercept = intercept;

  await synchronize(phone);

  expect(getAddress(phone, id)?.syncState).toBe('synced');
  expect(getConflictKinds(phone)).toEqual([]);
});

describe('clock', () => {
  it("stamps an edit with the server's time when the phone is an hour behind", async () => {
    const phone = await createTestRuntime();
    const serverTimeMs = Date.now() + HOUR_MS;
    phone.api.state.getTimeMs = () => serverTimeMs;
    await synchronize(phone);

    const id = await saveAndSync(phone);

    const updatedAtMs = Date.parse(getAddress(phone, id)!.updatedAt);
    expect(Math.abs(updatedAtMs - serverTimeMs)).toBeLessThan(10_000);
  });

  it('stamps an edit 1 ms after its previous version when the clock moves back', async () => {
    const phone = await createTestRuntime();
    const id = await saveAndSync(phone);
    const previousMs = Date.parse(getAddress(phone, id)!.updatedAt);
    advanceClock(-60_000);

    await saveAndSync(phone, { id, gateCode: '2222' });

    expect(Date.parse(getAddress(phone, id)!.updatedAt)).toBe(previousMs + 1);
  });

  it('accepts the time that the server clamped, with no conflict', async () => {
    const phone = await createTestRuntime();
    const serverTimeMs = Date.now();
    phone.api.state.getTimeMs = () => serverTimeMs;
    advanceClock(HOUR_MS);

    const id = await saveAndSync(phone);

    expect(Date.parse(getAddress(phone, id)!.updatedAt)).toBe(serverTimeMs);
    expect(getConflictKinds(phone)).toEqual([]);
  });
});
