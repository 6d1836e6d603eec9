import { act } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../../../test/api/in-memory-api';
import {
  expectText,
  renderSignedOut,
  submitSignIn,
} from '../../../../../test/auth-screens';
import { runSync } from '../../../../../test/phone-actions';
import { renderApp } from '../../../../../test/render-app';
import {
  createTestRuntime,
  TEST_EMAIL,
} from '../../../../../test/test-runtime';

describe('Sign in', () => {
  it("leads to the account's addresses", async () => {
    const { api } = await renderSignedOut();
    api.putAddress(api.createSession(TEST_EMAIL).user.id, {
      label: 'Oak Hill',
    });

    await submitSignIn(` ${TEST_EMAIL} `, TEST_PASSWORD);

    await expectText('Oak Hill');
  });

  it('shows a wrong password inline', async () => {
    await renderSignedOut();

    await submitSignIn(TEST_EMAIL, 'wrong password');

    await expectText(/That e-mail and password don’t match/);
  });

  it('rejects a malformed e-mail', async () => {
    await renderSignedOut();

    await submitSignIn('dana@example', TEST_PASSWORD);

    await expectText('That doesn’t look like an e-mail address.');
  });

  it('says when the phone is offline', async () => {
    const { services } = await renderSignedOut();
    services.network.isOnline = false;

    await submitSignIn(TEST_EMAIL, TEST_PASSWORD);

    await expectText('Offline — try again');
  });

  it('explains an expired session', async () => {
    const phone = await createTestRuntime();
    await renderApp(phone);
    phone.api.revokeSessions(phone.userId);

    await act(() => runSync(phone));

    await expectText(/Your session ended/);
  });
});
