import { buildAddressFields } from '../../test/builders';
import { createFakeServices } from '../../test/fakes';
import storedValuesV1 from '../../test/fixtures/storage-v1.json';
import {
  addImportDraft,
  flushPromises,
  getAddress,
  getAddresses,
  getRequests,
  getSessionStatus,
  restoreNetwork,
  runSync,
  saveAddressAndSync,
} from '../../test/phone-actions';
import {
  createTestRuntime,
  restartTestRuntime,
  type TestRuntime,
} from '../../test/test-runtime';
import {
  addAddresses,
  deleteAddresses,
  saveAddress,
} from '../modules/address/store/address.thunk';
import { selectSettings } from '../modules/settings/store/settings.selector';
import { settingsChanged } from '../modules/settings/store/settings.slice';
import {
  selectPendingCount,
  selectSyncStatus,
} from '../modules/sync/store/sync.selector';
import { STORAGE_VERSION } from './migrations';

async function createOfflinePhone() {
  const phone = await createTestRuntime();
  phone.services.network.setOnline(false);
  return phone;
}

describe('restart', () => {
  it('opens the saved codes with no network', async () => {
    const phone = await createOfflinePhone();
    const id = await saveAddressAndSync(phone, { gateCode: '0482*' });

    const restarted = await restartTestRuntime(phone);

    expect(getAddress(restarted, id)?.gateCode).toBe('0482*');
  });

  it('has a save on disk when its promise resolves', async () => {
    const phone = await createOfflinePhone();

    await phone.store.dispatch(
      saveAddress({ fields: buildAddressFields({ gateCode: '0482*' }) }),
    );

    expect([...phone.services.storage.values.values()].join()).toContain(
      '0482*',
    );
  });

  it('keeps a pending delete', async () => {
    const phone = await createTestRuntime();
    const id = await saveAddressAndSync(phone);
    phone.services.network.setOnline(false);
    await phone.store.dispatch(deleteAddresses([id]));

    await restoreNetwork(await restartTestRuntime(phone));

    expect(phone.api.getAddresses(phone.userId)).toEqual([]);
  });

  it('keeps import drafts', async () => {
    const phone = await createOfflinePhone();
    const draft = addImportDraft(phone);
    await phone.runtime.flushStorage();

    const restarted = await restartTestRuntime(phone);

    expect(restarted.store.getState().importDrafts).toEqual({
      ids: [draft.id],
      entities: { [draft.id]: draft },
    });
  });

  it('writes unflushed state when the app enters the background', async () => {
    // The timer that redux-persist writes on never fires, as on Android.
    jest.useFakeTimers({ doNotFake: ['setTimeout'] });
    const phone = await createOfflinePhone();
    phone.store.dispatch(settingsChanged({ backgroundAlerts: false }));
    phone.services.storage.writes = [];

    phone.services.lifecycle.setForeground(false);
    await flushPromises();

    expect(phone.services.storage.writes).toMatchObject([
      { value: expect.stringContaining('"backgroundAlerts":false') },
    ]);
  });

  it('opens the stored state of version 1', async () => {
    const services = createFakeServices();
    services.network.setOnline(false);
    services.tokenStore.token = 'stored-token';
    for (const [key, value] of Object.entries(storedValuesV1)) {
      services.storage.values.set(key, JSON.stringify(value));
    }

    const phone = await createTestRuntime({ services, email: null });

    const state = phone.store.getState();
    expect(
      getAddresses(phone)
        .map(address => address.gateCode)
        .sort(),
    ).toEqual(['#4821', '0071*']);
    expect(selectPendingCount(state)).toBe(2);
    expect(selectSettings(state).units).toBe('metric');
  });
});

describe('5,000 addresses of maximum length', () => {
  // Three bytes in UTF-8.
  const buildText = (length: number) => '門'.repeat(length);
  const fields = buildAddressFields({
    label: buildText(60),
    street: buildText(200),
    unitInfo: buildText(200),
    gateCode: buildText(40),
    extraCodes: Array(10).fill({ label: buildText(30), code: buildText(40) }),
    instructions: buildText(1000),
    privateNotes: buildText(2000),
  });

  async function createPopulatedPhone() {
    const phone = await createOfflinePhone();
    await phone.store.dispatch(addAddresses(Array(5000).fill(fields)));
    return phone;
  }

  it('are loaded after a restart', async () => {
    const restarted = await restartTestRuntime(await createPopulatedPhone());

    const addresses = getAddresses(restarted);
    expect(addresses).toHaveLength(5000);
    expect(addresses[4999]).toMatchObject(fields);
  });

  it('need no stored value over 1 MB', async () => {
    const { values } = (await createPopulatedPhone()).services.storage;

    const sizes = [...values.values()].map(value => Buffer.byteLength(value));

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  it('rewrite one value after one edit', async () => {
    const phone = await restartTestRuntime(await createPopulatedPhone());
    phone.services.storage.writes = [];

    await saveAddressAndSync(phone, { id: getAddresses(phone)[0]!.id });

    expect(phone.services.storage.writes).toHaveLength(1);
  });
});

describe('failed read', () => {
  const faults: Record<string, (phone: TestRuntime) => void> = {
    'a read error': ({ services }) => {
      services.storage.failsReads = true;
    },
    'a corrupt value': ({ services, userId }) => {
      services.storage.values.set(`user:${userId}:addresses:0`, '{"trunca');
    },
    'a newer storage version': ({ services, userId }) => {
      const value = JSON.stringify({ version: STORAGE_VERSION + 1 });
      services.storage.values.set(`user:${userId}:_persist`, value);
    },
  };

  it.each(Object.keys(faults))('overwrites nothing after %s', async name => {
    const phone = await createOfflinePhone();
    await saveAddressAndSync(phone);
    faults[name]!(phone);
    const expectedValues = new Map(phone.services.storage.values);

    const restarted = await restartTestRuntime(phone);
    restarted.services.lifecycle.setForeground(false);
    await flushPromises();

    expect(getSessionStatus(restarted)).toBe('storageFailed');
    expect(phone.services.storage.values).toEqual(expectedValues);
  });

  it('loads the data when a retry succeeds', async () => {
    const phone = await createOfflinePhone();
    await saveAddressAndSync(phone);
    phone.services.storage.failsReads = true;
    const restarted = await restartTestRuntime(phone);

    phone.services.storage.failsReads = false;
    await restarted.runtime.session.restore();

    expect(getAddresses(restarted)).toHaveLength(1);
  });
});

describe('failed write', () => {
  it('rejects the save and restores the previous version', async () => {
    const phone = await createTestRuntime();
    const id = await saveAddressAndSync(phone, { gateCode: '1111' });
    phone.services.storage.remainingWriteCount = 0;

    await expect(
      saveAddressAndSync(phone, { id, gateCode: '2222' }),
    ).rejects.toThrow();

    expect(getAddress(phone, id)?.gateCode).toBe('1111');
  });

  it('sends nothing that is not on disk', async () => {
    const phone = await createTestRuntime();
    phone.services.storage.remainingWriteCount = 0;

    await saveAddressAndSync(phone).catch(() => runSync(phone));

    expect(getRequests(phone, 'PUT')).toEqual([]);
  });

  it('removes the stored part of an import that failed', async () => {
    const phone = await createOfflinePhone();
    phone.services.storage.remainingWriteCount = 3;
    await phone.store
      .dispatch(addAddresses(Array(50).fill(buildAddressFields())))
      .catch(() => runSync(phone));

    phone.services.storage.remainingWriteCount = Infinity;
    await runSync(phone);

    expect(getAddresses(await restartTestRuntime(phone))).toEqual([]);
  });

  it('is reported until a write succeeds', async () => {
    const phone = await createTestRuntime();
    phone.api.putAddress(phone.userId, {});
    phone.services.storage.remainingWriteCount = 0;
    await runSync(phone);
    expect(selectSyncStatus(phone.store.getState()).hasWriteFailed).toBe(true);

    phone.services.storage.remainingWriteCount = Infinity;
    await runSync(phone);

    expect(selectSyncStatus(phone.store.getState()).hasWriteFailed).toBe(false);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'loses no pulled row in a crash after %i writes',
    async writeCount => {
      const phone = await createTestRuntime();
      for (let index = 0; index < 5; index += 1) {
        phone.api.putAddress(phone.userId, {});
      }
      phone.services.storage.remainingWriteCount = writeCount;
      await runSync(phone);

      phone.services.storage.remainingWriteCount = Infinity;
      const restarted = await restartTestRuntime(phone);

      expect(getAddresses(restarted)).toHaveLength(5);
    },
  );
});
