import { expectText } from '../../../../../test/auth-screens';
import { saveAddressAndSync } from '../../../../../test/phone-actions';
import { pressButton, renderApp } from '../../../../../test/render-app';
import {
  createTestRuntime,
  restartTestRuntime,
} from '../../../../../test/test-runtime';

describe('storage failure', () => {
  it('opens the addresses when Retry succeeds', async () => {
    const phone = await createTestRuntime();
    await saveAddressAndSync(phone, { label: 'Oak Hill' });
    phone.services.storage.failsReads = true;
    await renderApp(await restartTestRuntime(phone));

    phone.services.storage.failsReads = false;
    await pressButton('Retry');

    await expectText('Oak Hill');
  });

  it('replaces corrupt data with a download', async () => {
    const phone = await createTestRuntime();
    await saveAddressAndSync(phone, { label: 'Oak Hill' });
    phone.services.storage.values.set(`user:${phone.userId}:alert`, '{"trunca');
    await renderApp(await restartTestRuntime(phone));

    await pressButton('Download them again');
    await pressButton('Erase and download');

    await expectText('Oak Hill');
  });
});
