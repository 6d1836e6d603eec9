import { TEST_PASSWORD } from '../../../../../test/api/in-memory-api';
import { expectText, openLink } from '../../../../../test/auth-screens';
import {
  fillField,
  pressButton,
  renderApp,
} from '../../../../../test/render-app';
import {
  createTestRuntime,
  TEST_EMAIL,
} from '../../../../../test/test-runtime';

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
