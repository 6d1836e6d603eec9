import { createAddress } from '../../dev/demo/demo-api';
import { DEMO_PASSWORD } from '../../dev/demo/drivers';
import { getSignInDeepLink } from '../../dev/preview/mail';
import { LONG_STOP, stallRequests, test } from '../support/capture';
import { createEmail, expect } from '../support/fixtures';
import { fetchAddresses, waitForMailText } from '../support/queries';

test('sign-in', async ({ openPhone, capture, t }) => {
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
});

test('sign-up', async ({ createDriver, openPhone, capture, t }) => {
  const { email } = await createDriver();
  const phone = await openPhone(null);
  await phone.pressButton(t('auth.signUp.title'));
  await capture('sign-up', phone.getText(t('auth.signUp.message')));
  await phone.pressButton(t('auth.signUp.submit'));
  await capture('sign-up-invalid', phone.page.getByRole('alert').first());

  await phone.getField(t('auth.displayName')).fill('Sam Rivera');
  await phone.getField(t('auth.email')).fill(email);
  await phone.getField(t('auth.passwordLabel')).fill(DEMO_PASSWORD);
  await phone.pressButton(t('auth.signUp.submit'));
  await capture('sign-up-email-taken', phone.getText(t('errors.email_taken')));
  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(t('auth.signUp.submit'));
  await capture('sign-up-offline', phone.getText(t('errors.offline')));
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
  await phone.updateDevice({ isOnline: false });
  await phone.page.clock.setSystemTime(Date.now() + 30_000);
  await phone.pressButton(t('auth.checkEmail.resend'));
  await capture('check-email-offline', phone.getText(t('errors.offline')));

  await phone.openLink('gatecue://auth/verify?token=expired');
  await capture('link-offline', phone.getText(t('auth.link.failedTitle')));
  await phone.updateDevice({ isOnline: true });
  await phone.pressSheetButton(t('common.retry'));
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
  createDriver,
  driver,
  openPhone,
  capture,
  t,
}) => {
  const { email } = await createDriver();
  const phone = await openPhone(driver);
  await stallRequests(phone, /api\/addresses\//);
  await phone.editAddress('Maple Court', t('common.gateCode'), '#4822');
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
  await phone.pressButton(t('auth.storageError.reset'));
  await capture('storage-error-reset', phone.getSheetTitle());
});

test('settings', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.pressButton(t('common.settings'));
  await capture('settings', phone.getText(driver.email));
  await capture('settings-display', phone.getRow(t('settings.units.label')));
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
  await capture(
    'privacy-end',
    phone.getText(t('settings.privacy.deletion.text')),
  );
});

test('a password change', async ({ createDriver, openPhone, capture, t }) => {
  const phone = await openPhone(await createDriver());
  await phone.pressButton(t('common.settings'));
  await phone.pressButton(t('auth.password.changeTitle'));
  await capture(
    'password-change',
    phone.getText(t('auth.password.changeMessage')),
  );
  await phone.getField(t('auth.password.current')).fill('wrong password');
  await phone.getField(t('auth.password.new')).fill(DEMO_PASSWORD);
  await phone.pressButton(t('auth.password.submit'));
  await capture('password-wrong', phone.getText(t('errors.wrong_password')));
});

test('settings while offline', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const driver = await createDriver([], 'Maximiliana Wolfeschlegelstein');
  const phone = await openPhone(driver);
  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(t('common.settings'));
  await capture('settings-long-name', phone.getRow(driver.email));

  await phone.getRow(driver.email).click();
  await phone.pressSheetButton(t('settings.displayName.save'));
  await capture(
    'settings-display-name-offline',
    phone.getText(t('errors.offline')),
  );
  await phone.dismissSheet();

  await phone.pressButton(t('settings.deleteAccount.label'));
  await phone.pressSheetButton(t('settings.deleteAccount.confirm'));
  await capture(
    'settings-delete-account-offline',
    phone.getText(t('errors.offline')),
  );
});

test('a sign-out that loses data', async ({
  driver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(driver);
  await phone.pressButton(t('common.settings'));
  await phone.pressButton(t('settings.data.import'));
  await phone.pickFile(
    t('importExport.chooseFile'),
    'codes.csv',
    'Name,Address\nCedar Place,400 Cedar Street\nOld Mill,behind the old mill',
  );
  await stallRequests(phone, /api\/addresses\//);
  await phone.pressButton(t('importExport.preview.addAddresses', { count: 1 }));
  await phone.getText(t('importExport.drafts.title', { count: 1 })).waitFor();
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('settings.signOut.label'));
  await capture(
    'settings-sign-out-unsynced',
    phone.getText(t('settings.signOut.drafts', { count: 1 })),
  );
});

test('a slow upload', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Juniper Flats').waitFor();
  await phone.updateDevice({ isOnline: false });
  await phone.editAddress('Juniper Flats', t('common.gateCode'), '#4822');
  await expect(phone.getText(t('address.editor.saved'))).not.toBeInViewport();
  await stallRequests(phone, /api\/addresses\//);
  await phone.updateDevice({ isOnline: true });
  await capture(
    'sync-uploading',
    phone.getText(t('sync.banner.syncing', { count: 1 })),
  );
});

test('full storage', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').waitFor();
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
  await createAddress(driver, LONG_STOP);
  await capture(
    'sync-write-failed',
    phone.getText(t('sync.banner.writeFailed')),
  );
});

test('several sync conflicts', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').waitFor();
  await phone.updateDevice({ isOnline: false });
  await phone.editAddress('Maple Court', t('common.gateCode'), '#4822');
  await phone.getRow('Juniper Flats').click();
  await phone.pressButton(t('address.detail.edit'));
  await phone.pressButton(t('address.editor.delete'));
  await phone.pressSheetButton(t('address.editor.confirmDelete'));
  await phone.getText(t('sync.banner.pending', { count: 2 })).waitFor();
  for (const address of await fetchAddresses(driver)) {
    const updatedAt = new Date().toISOString();
    await driver.client.put(`/addresses/${address.id}`, {
      ...address,
      updatedAt,
    });
  }
  await phone.updateDevice({ isOnline: true });
  await capture(
    'sync-conflicts',
    phone.getText(t('sync.conflict.deleteLostToEdit')),
  );
});
