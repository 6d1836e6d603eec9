import { getSignInDeepLink } from '../../dev/preview/mail';
import { test } from '../support/capture';
import { createEmail } from '../support/fixtures';
import { waitForMailText } from '../support/queries';

test('sign-in and sign-up', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(null);
  await capture('sign-in', phone.getText(t('auth.signIn.tagline')));
  await phone.pressButton(t('auth.signIn.submit'));
  await capture(
    'sign-in-invalid',
    phone.getText(t('auth.validation.emailRequired')),
  );
  await phone.submitSignIn(createEmail());
  await capture(
    'sign-in-refused',
    phone.getText(t('errors.invalid_credentials')),
  );
  await phone.updateDevice({ isOnline: false });
  await phone.submitSignIn(createEmail());
  await capture('sign-in-offline', phone.getText(t('errors.offline')));

  await phone.pressButton(t('auth.signUp.title'));
  await capture('sign-up', phone.getText(t('auth.signUp.message')));
  await phone.pressButton(t('auth.signUp.submit'));
  await capture('sign-up-invalid', phone.page.getByRole('alert').first());
});

test('sign-in links', async ({
  backend,
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const { email } = await createDriver();
  const phone = await openPhone(null);
  await phone.requestSignInLink(email);
  await capture('check-email', phone.getText(t('auth.checkEmail.title')));
  await phone.openLink('gatecue://auth/verify?token=expired');
  await capture('link-invalid', phone.getText(t('auth.link.invalid.title')));
  await phone.openLink(
    getSignInDeepLink(await waitForMailText(backend, email)),
  );
  await capture(
    'link-password-removed',
    phone.getText(t('auth.link.passwordRemoved.title')),
  );
  await phone.pressSheetButton(t('auth.password.setTitle'));
  await capture('password-set', phone.getText(t('auth.password.setMessage')));
});

test('a link for another account', async ({
  backend,
  driver,
  openPhone,
  capture,
  t,
}) => {
  const email = createEmail();
  const phone = await openPhone(driver);
  await driver.client.post('/auth/magic', { email });
  await phone.openLink(
    getSignInDeepLink(await waitForMailText(backend, email)),
  );
  await capture(
    'link-switch-account',
    phone.getText(t('auth.link.switch.title')),
  );
});

test('a deleted account', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await driver.client.delete('/account');
  await capture(
    'sign-in-account-deleted',
    phone.getText(t('auth.signIn.accountDeleted')),
  );
});

test('an expired session', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.page.evaluate(() => localStorage.setItem('token', 'expired'));
  await phone.page.reload();
  await capture(
    'sign-in-session-expired',
    phone.getText(t('auth.signIn.expired')),
  );
});

test('unreadable storage', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('app/') && key !== 'app/session')
      .forEach(key => localStorage.setItem(key, '{')),
  );
  await phone.getRow('Maple Court').waitFor();
  await phone.page.reload();
  await capture('storage-error', phone.getText(t('auth.storageError.title')));
});

test('settings', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.pressButton(t('common.settings'));
  await capture('settings', phone.getText(driver.email));
  await capture(
    'settings-end',
    phone.getButton(t('settings.deleteAccount.label')),
  );

  for (const [name, rowText] of [
    ['display-name', driver.email],
    ['alert-distance', t('settings.alerts.distance')],
    ['language', t('settings.language.label')],
    ['appearance', t('settings.appearance.label')],
    ['units', t('settings.units.label')],
    ['sign-out', t('settings.signOut.label')],
    ['delete-account', t('settings.deleteAccount.label')],
  ] as const) {
    await phone.getRow(rowText).click();
    await capture(`settings-${name}`, phone.getSheetTitle());
    await phone.dismissSheet();
  }

  await phone.pressButton(t('settings.privacy.title'));
  await capture('privacy', phone.getText(t('settings.privacy.location.title')));
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('auth.password.changeTitle'));
  await capture(
    'password-change',
    phone.getText(t('auth.password.changeMessage')),
  );
});
