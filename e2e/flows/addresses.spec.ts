import { DEMO_PASSWORD } from '../../dev/demo/drivers';
import { locateAddress } from '../../dev/demo/town';
import { createEmail, expect, t, test } from '../support/fixtures';
import { moveNorth } from '../support/positions';
import { fetchAddresses } from '../support/queries';

const STOP = {
  label: 'Maple Court',
  street: '1324 Maple Ave',
  gateCode: '#4821',
};

test('a new account shows the empty state and an Add button', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);

  await phone.pressButton(t('auth.signUp.title'));
  await phone.getField(t('auth.displayName')).fill('Sam Rivera');
  await phone.getField(t('auth.email')).fill(createEmail());
  await phone.getField(t('auth.passwordLabel')).fill(DEMO_PASSWORD);
  await phone.pressButton(t('auth.signUp.submit'));

  await expect(phone.getText('No addresses yet')).toBeVisible();
  await expect(phone.getButton(t('address.list.add'))).toBeVisible();
});

test('an address saved from a geocoder candidate shows its code and distance', async ({
  createDriver,
  openPhone,
}) => {
  const position = moveNorth(locateAddress(STOP.street), 640);
  const phone = await openPhone(await createDriver(), { position });

  await phone.pressButton(t('address.list.add'));
  await phone.getField(t('address.editor.label')).fill(STOP.label);
  await phone.getField(t('address.editor.street')).fill('1324 maple');
  await phone.getRow('1324 Maple Ave').click();
  await phone.getField(t('common.gateCode')).fill('#4821');
  await phone.pressButton(t('address.editor.save'));

  await expect(phone.getRow(STOP.label)).toContainText('#4821');
  await expect(phone.getRow(STOP.label)).toContainText('640 ft');
});

test('an offline edit is pending until the phone reconnects', async ({
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver([STOP]);
  const phone = await openPhone(driver);
  await expect(phone.getRow(STOP.label)).toBeVisible();

  await phone.updateDevice({ isOnline: false });
  await phone.editAddress(STOP.label, t('common.instructions'), 'North gate');
  await expect(phone.getRow(STOP.label)).toContainText('Pending');
  await phone.updateDevice({ isOnline: true });

  await expect(phone.getRow(STOP.label)).toContainText('Synced');
  expect(await fetchAddresses(driver)).toMatchObject([
    { instructions: 'North gate' },
  ]);
});

test('a cold start without a network shows the saved codes', async ({
  createDriver,
  openPhone,
}) => {
  const phone = await openPhone(await createDriver([STOP]));
  await expect(phone.getRow(STOP.label)).toBeVisible();

  await phone.updateDevice({ isOnline: false });
  await phone.page.reload();

  await expect(phone.getRow(STOP.label)).toContainText('#4821');
});

test('an edit reaches a second phone without a refresh', async ({
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver([STOP]);
  const firstPhone = await openPhone(driver);
  const secondPhone = await openPhone(driver);
  await expect(secondPhone.getRow(STOP.label)).toContainText('#4821');

  await firstPhone.editAddress(STOP.label, t('common.gateCode'), '9000*');

  await expect(secondPhone.getRow(STOP.label)).toContainText('9000*');
});
