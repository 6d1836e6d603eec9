import { createAddress } from '../../dev/demo/demo-api';
import { START_POSITION } from '../../dev/demo/town';
import { FEET_PER_MILE } from '../../src/shared/geo';
import { expect, t, test } from '../support/fixtures';
import { moveNorth } from '../support/positions';

// The Hub is common to all drivers, so each test shares its own street.

test('another driver sees a shared code but not the label or private notes', async ({
  createDriver,
  openPhone,
}) => {
  const stop = {
    label: 'Secret label',
    street: '412 Tannery Ln',
    gateCode: '#4821',
    privateNotes: 'Secret note',
  };
  const ownerPhone = await openPhone(await createDriver([stop]));
  await ownerPhone.getRow(stop.label).click();
  await ownerPhone.pressButton(t('address.detail.share'));
  await ownerPhone.pressSheetButton(t('hub.share.confirm'));
  await expect(ownerPhone.getText(t('hub.ownEntry.unconfirmed'))).toBeVisible();

  const otherPhone = await openPhone(await createDriver());
  await otherPhone.searchHub('412 tannery lane');
  await otherPhone.getRow(stop.street).click();

  await expect(otherPhone.getRow(t('common.copy'))).toContainText('#4821');
  await expect(otherPhone.page.getByText('Secret')).toHaveCount(0);
});

test('Nearby lists an entry at 1 mile and not one at 3 miles', async ({
  createDriver,
  openPhone,
}) => {
  const position = moveNorth(START_POSITION, 50 * FEET_PER_MILE);
  await createDriver([
    {
      label: 'Near',
      street: '100 Ridge Rd',
      shared: true,
      ...moveNorth(position, FEET_PER_MILE),
    },
    {
      label: 'Far',
      street: '300 Ridge Rd',
      shared: true,
      ...moveNorth(position, 3 * FEET_PER_MILE),
    },
  ]);
  const phone = await openPhone(await createDriver(), { position });

  await phone.openTab(t('common.tabs.hub'));
  await phone.openTab(t('hub.nearby.segment'));

  await expect(phone.getRow('Ridge Rd')).toHaveText([/100 Ridge Rd.*1\.0 mi/]);
});

test('an entry disappears from search at the third report', async ({
  createDriver,
  openPhone,
}) => {
  const street = '820 Foundry Rd';
  const { sharedEntryId } = await createAddress(await createDriver(), {
    label: 'Foundry',
    street,
    shared: true,
  });
  for (const { client } of [await createDriver(), await createDriver()]) {
    await client.post(`/entries/${sharedEntryId}/report`, { reason: 'wrong' });
  }
  const reporterPhone = await openPhone(await createDriver());
  await reporterPhone.searchHub(street);
  await reporterPhone.getRow(street).click();
  await reporterPhone.pressButton(t('hub.report.open'));
  await reporterPhone.page
    .getByRole('radio', { name: t('hub.report.reasons.outdated.label') })
    .click();
  await reporterPhone.pressSheetButton(t('hub.report.send'));
  await expect(reporterPhone.getText(t('hub.report.sent'))).toBeVisible();

  const otherPhone = await openPhone(await createDriver());
  await otherPhone.searchHub(street);

  await expect(
    otherPhone.getText(t('hub.search.noResults.title')),
  ).toBeVisible();
});

test('deleting an account removes its entries and its sign-in', async ({
  createDriver,
  openPhone,
}) => {
  const street = '604 Millpond Rd';
  const owner = await createDriver([
    { label: 'Millpond', street, shared: true },
  ]);
  const otherPhone = await openPhone(await createDriver());
  await otherPhone.searchHub(street);
  await expect(otherPhone.getRow(street)).toBeVisible();

  const ownerPhone = await openPhone(owner);
  await ownerPhone.pressButton(t('common.settings'));
  await ownerPhone.pressButton(t('settings.deleteAccount.label'));
  await ownerPhone.pressSheetButton(t('settings.deleteAccount.confirm'));

  await ownerPhone.submitSignIn(owner.email);
  await expect(
    ownerPhone.getText(t('errors.invalid_credentials')),
  ).toBeVisible();
  await otherPhone.searchHub('millpond');
  await expect(
    otherPhone.getText(t('hub.search.noResults.title')),
  ).toBeVisible();
});
