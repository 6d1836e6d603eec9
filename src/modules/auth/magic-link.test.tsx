import { act, screen, waitFor } from '@testing-library/react-native';
import {
  expectText,
  openLink,
  renderSignedOut,
} from '../../../test/auth-screens';
import { createFakeServices } from '../../../test/fakes';
import { getRequests, saveAddressAndSync } from '../../../test/phone-actions';
import { fillField, pressButton, renderApp } from '../../../test/render-app';
import { createTestRuntime, TEST_EMAIL } from '../../../test/test-runtime';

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
