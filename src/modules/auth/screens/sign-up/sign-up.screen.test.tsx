import { TEST_PASSWORD } from '../../../../../test/api/in-memory-api';
import { expectText, renderSignedOut } from '../../../../../test/auth-screens';
import { fillField, pressButton } from '../../../../../test/render-app';
import { TEST_EMAIL } from '../../../../../test/test-runtime';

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
