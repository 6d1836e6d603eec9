import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../test/api/in-memory-api';
import { createFakeServices } from '../../../test/fakes';
import {
  getRequests,
  runSync,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import { fillField, pressButton, renderApp } from '../../../test/render-app';
import {
  createTestRuntime,
  restartTestRuntime,
  TEST_EMAIL,
  type TestRuntime,
} from '../../../test/test-runtime';

async function renderSignedOut() {
  const phone = await createTestRuntime({ email: null });
  await renderApp(phone);
  return phone;
}

async function submitSignIn(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

function openLink(phone: TestRuntime, token: string) {
  return act(async () =>
    phone.services.links.emitUrl(`gatecue://auth/verify?token=${token}`),
  );
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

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

describe('Sign up', () => {
  async function submitSignUp(password: string) {
    await pressButton('Create an account');
    await fillField('Display name', 'Dana Reyes');
    await fillField('E-mail', TEST_EMAIL);
    await fillField('Password', password);
    await pressButton('Create account');
  }

  it('leads to an empty list', async () => {
    await renderSignedOut();

    await submitSignUp(TEST_PASSWORD);

    await expectText('No addresses yet');
  });

  it('rejects a password of 7 characters', async () => {
    await renderSignedOut();

    await submitSignUp('1234567');

    await expectText('Use 8 to 128 characters.');
  });

  it('says when the e-mail has an account', async () => {
    const { api } = await renderSignedOut();
    api.createSession(TEST_EMAIL);

    await submitSignUp(TEST_PASSWORD);

    await expectText(/That e-mail already has an account/);
  });
});

describe('magic link', () => {
  it("is requested in the phone's language", async () => {
    const services = createFakeServices();
    services.locale.languageCodes = ['es'];
    const phone = await createTestRuntime({ services, email: null });
    await renderApp(phone);

    await fillField('Correo', TEST_EMAIL);
    await pressButton('Enviarme un enlace');

    await expectText('Revisa tu correo');
    expect(getRequests(phone, 'POST')).toMatchObject([
      { body: { email: TEST_EMAIL, language: 'es' } },
    ]);
  });

  it('clears the e-mail error once the e-mail is valid', async () => {
    await renderSignedOut();
    await pressButton('E-mail me a sign-in link');
    await screen.findByText('Enter your e-mail.');

    await fillField('E-mail', TEST_EMAIL);

    await waitFor(() =>
      expect(screen.queryByText('Enter your e-mail.')).not.toBeOnTheScreen(),
    );
  });

  it('can be sent again after 30 s', async () => {
    const phone = await renderSignedOut();
    await fillField('E-mail', TEST_EMAIL);
    await pressButton('E-mail me a sign-in link');
    expect(await screen.findByLabelText(/Send again in/)).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send a new link');

    await waitFor(() => expect(getRequests(phone, 'POST')).toHaveLength(2));
  });

  it('signs in when it launches the app', async () => {
    const phone = await createTestRuntime({ email: null });
    await openLink(phone, phone.api.createLinkToken(TEST_EMAIL));

    await renderApp(phone);

    await expectText('No addresses yet');
  });

  it('says when it is expired or used', async () => {
    const phone = await renderSignedOut();

    await openLink(phone, 'used-token');

    await expectText('This link no longer works');
  });

  it('can be retried after opening offline', async () => {
    const phone = await renderSignedOut();
    phone.services.network.isOnline = false;
    await openLink(phone, phone.api.createLinkToken(TEST_EMAIL));
    await screen.findByText('Offline — try again');

    phone.services.network.isOnline = true;
    await pressButton('Retry');

    await expectText('No addresses yet');
  });

  it('asks before switching to another account', async () => {
    const phone = await createTestRuntime();
    await saveAddressAndSync(phone, { label: 'Oak Hill' });
    await renderApp(phone);

    await openLink(phone, phone.api.createLinkToken('omar@example.com'));
    await expectText('Oak Hill');
    await pressButton('Switch account');

    await expectText('No addresses yet');
  });

  it('says before a switch that it removed the other account’s password', async () => {
    const phone = await createTestRuntime();
    phone.api.createSession('omar@example.com');
    await renderApp(phone);

    await openLink(phone, phone.api.createLinkToken('omar@example.com'));

    await expectText(/we removed its old password/);
  });

  it('offers a new password after it removed the old one', async () => {
    const phone = await renderSignedOut();
    const { user } = phone.api.createSession(TEST_EMAIL);
    await openLink(phone, phone.api.createLinkToken(TEST_EMAIL));

    await pressButton('Set a password');
    await fillField('New password', 'a new password');
    await pressButton('Save password');

    await expectText('Password saved');
    expect(phone.api.state.passwordsByUserId.get(user.id)).toBe(
      'a new password',
    );
  });
});

describe('Change password', () => {
  async function submitChange(currentPassword: string) {
    await renderApp(await createTestRuntime());
    await pressButton('Settings');
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await pressButton('Save password');
  }

  it('saves with the current password', async () => {
    await submitChange(TEST_PASSWORD);

    await expectText('Password saved');
  });

  it('shows a wrong current password inline', async () => {
    await submitChange('wrong password');

    await expectText('That isn’t your current password.');
  });
});

describe('Change password after a link sign-in', () => {
  async function openPasswordScreen() {
    const phone = await createTestRuntime();
    phone.api.state.verifiedUserIds.add(phone.userId);
    await renderApp(phone);
    await openLink(phone, phone.api.createLinkToken(TEST_EMAIL));
    await pressButton('Settings');
    await pressButton('Change password');
    return phone;
  }

  it('saves without the current password', async () => {
    await openPasswordScreen();

    await fillField('New password', 'a new password');
    await pressButton('Save password');

    await expectText('Password saved');
  });

  it('asks for the current password when the server requires it again', async () => {
    const { api } = await openPasswordScreen();
    api.state.passwordResetTokens.clear();

    await fillField('New password', 'a new password');
    await pressButton('Save password');

    await expectText('Enter your password.');
  });
});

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
