import getPort from 'get-port';
import { createEmail, expect, t, test } from '../support/fixtures';
import { fetchAddresses } from '../support/queries';

// Nothing listens on a free port, as when Redis is stopped.
test.use({
  redisUrl: [
    async ({}, provide) => provide(`redis://127.0.0.1:${await getPort()}`),
    { scope: 'worker' },
  ],
});

test('a driver signs in and syncs while Redis is down', async ({
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver([
    { label: 'Alder Court', street: '400 Alder St' },
  ]);
  const phone = await openPhone(driver);

  await phone.editAddress('Alder Court', t('common.gateCode'), '9000*');

  await expect
    .poll(() => fetchAddresses(driver))
    .toMatchObject([{ gateCode: '9000*' }]);
});

test('a link request reports its failure while Redis is down', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);

  await phone.requestSignInLink(createEmail());

  await expect(phone.getText(t('errors.service_unavailable'))).toBeVisible();
});
