import {
  getAddress,
  runSync,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import { createTestRuntime } from '../../../test/test-runtime';

/** Syncs a shared address and `changes` to it, then makes the server deliver the first version again. */
async function restoreBackupAfterEdit(changes) {
  const phone = await createTestRuntime();
  const id = await saveAddressAndSync(phone, {
    gateCode: '1111',
    shared: true,
  });
  const [backup] = phone.api.getAddresses(phone.userId);
  await saveAddressAndSync(phone, { id, ...changes });
  phone.api.putAddress(phone.userId, backup);
  await runSync(phone);
  return { phone, id };
}

describe('after the server is restored from a backup', () => {
  it('keeps the phone’s newer code', async () => {
    const { phone, id } = await restoreBackupAfterEdit({ gateCode: '2222' });

    expect(getAddress(phone, id).gateCode).toBe('2222');
  });

  it('uploads the newer code in the next run', async () => {
    const { phone } = await restoreBackupAfterEdit({ gateCode: '2222' });

    await runSync(phone);

    expect(phone.api.getAddresses(phone.userId)).toMatchObject([
      { gateCode: '2222', shared: true },
    ]);
  });

  it('unshares again what the driver had unshared', async () => {
    const { phone } = await restoreBackupAfterEdit({ shared: false });

    await runSync(phone);

    expect(phone.api.getAddresses(phone.userId)).toMatchObject([
      { shared: false },
    ]);
  });
});
