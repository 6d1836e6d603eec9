import type { DriverSession } from '../../dev/demo/demo-api';
import { getSignInDeepLink } from '../../dev/preview/mail';
import { createEmail, expect, t, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fetchAddresses, waitForMailText } from '../support/queries';

const STOPS = [
  { label: 'Alder Court', street: '400 Alder St' },
  { label: 'Cooper House', street: '400 Cooper St' },
  { label: 'Mason Yard', street: '400 Mason St' },
];
const NEW_CODE = '9000*';
/** Longer than the app's longest retry delay. */
const RECOVERY_TIMEOUT_MS = 75_000;

test.slow();

/** Syncs one edit per stop, and injects the fault once the first write is acknowledged. */
async function interruptSync(phone: Phone, injectFault: () => unknown) {
  await expect(phone.getRow(STOPS[0]!.label)).toBeVisible();
  await phone.updateDevice({ isOnline: false });
  for (const { label } of STOPS) {
    await phone.editAddress(label, t('common.gateCode'), NEW_CODE);
  }

  const faultInjected = phone.page
    .waitForResponse(response => response.request().method() === 'PUT')
    .then(injectFault);
  let writeCount = 0;
  await phone.page.route('**/api/addresses/*', async route => {
    if (++writeCount > 1) {
      await faultInjected;
    }
    await route.continue();
  });
  const failedWrite = phone.page.waitForResponse(
    response => response.status() >= 500,
  );
  await phone.updateDevice({ isOnline: true });
  await failedWrite;
  await expect(phone.getRow(t('sync.state.pending'))).toHaveCount(2);
}

async function expectAllEditsSynced(phone: Phone, driver: DriverSession) {
  await expect(phone.getRow(t('sync.state.pending'))).toHaveCount(0, {
    timeout: RECOVERY_TIMEOUT_MS,
  });
  expect(await fetchAddresses(driver)).toMatchObject(
    STOPS.map(stop => ({ ...stop, gateCode: NEW_CODE })),
  );
}

test('a sync completes by itself after the server is killed', async ({
  backend,
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver(STOPS);
  const phone = await openPhone(driver);

  await interruptSync(phone, () => backend.api.kill());
  await backend.api.start();

  await expectAllEditsSynced(phone, driver);
});

test('a sync completes by itself after a database outage', async ({
  backend,
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver(STOPS);
  const phone = await openPhone(driver);

  await interruptSync(phone, () => backend.database.stop());
  await backend.database.start();

  await expectAllEditsSynced(phone, driver);
});

test('addresses sync while SMTP is down', async ({
  backend,
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver(STOPS);
  await backend.mail.kill();
  await driver.client.post('/auth/magic', { email: createEmail() });
  const phone = await openPhone(driver);

  await phone.editAddress(STOPS[0]!.label, t('common.gateCode'), NEW_CODE);

  await expect
    .poll(async () => (await fetchAddresses(driver))[0]?.gateCode)
    .toBe(NEW_CODE);
  await backend.mail.start();
});

test('sign-in links work again after SMTP restarts', async ({
  backend,
  openPhone,
}) => {
  const email = createEmail();
  const phone = await openPhone(null);
  await backend.mail.kill();
  await phone.requestSignInLink(createEmail());
  await phone.pressButton(t('auth.checkEmail.changeEmail'));
  await backend.mail.start();

  await phone.requestSignInLink(email);
  await phone.openLink(
    getSignInDeepLink(await waitForMailText(backend, email)),
  );

  await expect(phone.getText(t('address.list.title'))).toBeVisible();
});
