import type { Locator } from '@playwright/test';
import {
  failRequests,
  LONG_STOP,
  stallRequests,
  STOPS,
  test,
} from '../support/capture';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fetchAddresses } from '../support/queries';

/** The toast stays in the document, transparent, after it hides. */
async function waitForToastToHide({ page }: Phone): Promise<void> {
  await expect(page.getByTestId('toastAnimatedContainer')).toHaveCSS(
    'opacity',
    '0',
  );
}

/** The whole notice, so that a capture does not scroll its border out of view. */
function getNotice(phone: Phone, message: string): Locator {
  return phone.getText(message).locator('../..');
}

test('the launch', async ({ openPhone, capture }) => {
  const { page } = await openPhone(null);
  // The stand-in returns this promise, so the app's stored data never loads.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Object.assign(Storage.prototype, {
      getItem: (key: string) =>
        key.startsWith('app/')
          ? new Promise(() => {})
          : getItem.call(localStorage, key),
    });
  });
  await page.reload();
  await capture('splash', page.locator('svg'));
});

test('an empty list', async ({ createDriver, openPhone, capture, t }) => {
  const phone = await openPhone(await createDriver());
  await capture('addresses-empty', phone.getText(t('address.list.emptyTitle')));
});

test('the first download', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(null);
  await stallRequests(phone, /api\/addresses/);
  await phone.signIn(driver.email);
  await capture(
    'addresses-loading',
    phone.page.getByLabel(t('common.loading')),
  );
  await capture(
    'addresses-download-failed',
    getNotice(phone, t('sync.banner.pullFailed')),
  );
});

test('the list and a detail', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await capture('addresses', phone.getText(/0[.,]3 mi/));
  await phone.page.getByRole('searchbox').fill('zzzz');
  await capture(
    'addresses-no-match',
    phone.getText(t('address.list.noMatchTitle')),
  );
  await phone.pressButton(t('address.list.showAll'));

  await phone.getRow('Maple Court').click();
  await capture('detail', phone.getButton(t('address.detail.edit')));
  await phone.getRow(t('common.gateCode')).click();
  await capture('detail-code-copied', phone.getText(t('common.codeCopied')));
  await phone.pressButton(t('address.detail.share'));
  await capture('detail-first-share', phone.getSheetTitle());
  await phone.pressSheetButton(t('hub.share.confirm'));
  await phone.getText(t('address.detail.shared')).waitFor();
  await waitForToastToHide(phone);
  await capture(
    'detail-shared',
    getNotice(phone, t('hub.ownEntry.unconfirmed')),
  );
});

test('unsynced edits', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').waitFor();
  await phone.updateDevice({ isOnline: false });
  await phone.editAddress('Maple Court', t('common.gateCode'), '#4822');
  await waitForToastToHide(phone);
  await capture(
    'addresses-pending',
    getNotice(phone, t('sync.banner.pending', { count: 1 })),
  );

  await failRequests(phone, /api\/addresses\//, 422, 'validation_failed');
  await phone.updateDevice({ isOnline: true });
  await capture(
    'addresses-sync-error',
    getNotice(phone, t('sync.banner.rejected', { count: 1 })),
  );
  await phone.getRow('Maple Court').click();
  await capture(
    'detail-sync-error',
    getNotice(phone, t('errors.validation_failed')),
  );
});

test('a sync conflict', async ({ createDriver, openPhone, capture, t }) => {
  const driver = await createDriver([LONG_STOP]);
  const [address] = await fetchAddresses(driver);
  const phone = await openPhone(driver);
  await phone.getRow(LONG_STOP.label).waitFor();
  await phone.updateDevice({ isOnline: false });
  await phone.editAddress(LONG_STOP.label, t('common.gateCode'), '1');
  await driver.client.delete(`/addresses/${address!.id}`);
  await phone.updateDevice({ isOnline: true });
  await capture('sync-conflict', phone.getText(t('sync.conflict.title')));
});

test('a new address', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  const streetField = phone.getField(t('address.editor.street'));
  await phone.getRow('Maple Court').waitFor();
  await phone.pressButton(t('address.list.add'));
  await capture('editor-new', streetField);

  await phone.getField(t('address.editor.label')).fill('Cedar Place');
  await streetField.fill('402 ced');
  await capture('editor-candidates', phone.getRow('400 Cedar St'));
  await streetField.fill('zzzz');
  await capture(
    'editor-no-candidates',
    phone.getText(t('address.editor.noCandidates')),
  );
  await phone.updateDevice({ isOnline: false });
  await streetField.fill('400 cedar');
  await capture('editor-offline', phone.getText(t('errors.offline')));
  await phone.pressButton(t('common.close'));
  await capture('editor-discard', phone.getSheetTitle());
});

test('a new address without a pin', async ({
  driver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(driver, { hasGpsSignal: false });
  await phone.getRow('Maple Court').waitFor();
  await phone.pressButton(t('address.list.add'));
  await phone.pressButton(t('address.editor.useCurrentLocation'));
  await capture(
    'editor-no-position',
    phone.getText(t('address.editor.noPosition')),
  );
  await waitForToastToHide(phone);
  await phone.pressButton(t('address.editor.save'));
  await capture(
    'editor-invalid',
    phone.getText(t('address.editor.labelRequired')),
  );
});

test('a build without a map key', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(await createDriver(), { hasMapKey: false });
  await phone.pressButton(t('address.list.add'));
  await phone.pressButton(t('address.editor.useCurrentLocation'));
  await capture(
    'editor-no-map',
    phone.getText(t('address.editor.pinnedAt', { coordinates: '' })),
  );
});

test('a failed save', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').click();
  await phone.pressButton(t('address.detail.edit'));
  await phone.getField(t('common.gateCode')).fill('#4822');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
  await phone.pressButton(t('address.editor.save'));
  await capture('editor-save-failed', phone.getText(t('address.saveFailed')));
});

test('an existing address', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').click();
  await phone.pressButton(t('address.detail.edit'));
  await capture('editor-edit', phone.getText(t('address.editor.editTitle')));
  await capture(
    'editor-codes',
    phone.getButton(t('address.editor.addExtraCode')),
  );
  await capture('editor-options', phone.getButton(t('address.editor.delete')));
  await phone.getRow(t('address.editor.alertDistance')).click();
  await capture('editor-alert-distance', phone.getSheetTitle());
  await phone.page.getByRole('radio').first().click();
  await phone.pressButton(t('address.editor.delete'));
  await capture('editor-delete', phone.getSheetTitle());
});

test('a change of street', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').click();
  await phone.pressButton(t('address.detail.edit'));
  await stallRequests(phone, /api\/geocode/);
  await phone.getField(t('address.editor.street')).fill('400 cedar');
  await capture(
    'editor-searching',
    phone.getText(t('address.editor.searching')),
  );
  await capture(
    'editor-pin-unchanged',
    getNotice(phone, t('address.editor.pinUnchanged')),
  );
});

test('a deletion on another phone', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const driver = await createDriver([STOPS[0]!]);
  const [address] = await fetchAddresses(driver);
  const phone = await openPhone(driver);
  await phone.getRow(address!.label).click();
  await phone.pressButton(t('address.detail.edit'));
  await driver.client.delete(`/addresses/${address!.id}`);
  await capture(
    'editor-deleted',
    phone.getText(t('address.editor.deletedElsewhere')),
  );
  await phone.pressButton(t('common.close'));
  await capture(
    'detail-deleted',
    phone.getText(t('address.detail.deletedTitle')),
  );
});

test('a render error', async ({ createDriver, openPhone, capture, t }) => {
  const phone = await openPhone(await createDriver());
  // A candidate that breaks the API's schema makes its row throw.
  await phone.page.route(/api\/geocode/, route =>
    route.fulfill({ json: [{}] }),
  );
  await phone.pressButton(t('address.list.add'));
  await phone.getField(t('address.editor.street')).fill('400 cedar');
  await capture('crash', phone.getText(t('common.crash.title')));
});

test('long text', async ({ createDriver, openPhone, capture, t }) => {
  const phone = await openPhone(
    await createDriver([
      LONG_STOP,
      { label: 'No code', street: '400 Cedar St', alertEnabled: false },
    ]),
  );
  await capture('addresses-long-text', phone.getRow(LONG_STOP.label));
  await phone.getRow(LONG_STOP.label).click();
  await capture('detail-long-text', phone.getButton(t('address.detail.edit')));
  await capture(
    'detail-long-codes',
    phone.getRow(LONG_STOP.extraCodes![0]!.label),
  );
  await capture('detail-long-notes', phone.getText(LONG_STOP.privateNotes!));
  await phone.pressButton(t('address.detail.edit'));
  await capture('editor-long-text', phone.getField(t('address.editor.label')));
  await capture(
    'editor-long-codes',
    phone.getButton(t('address.editor.addExtraCode')),
  );
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('common.back'));
  await phone.getRow('400 Cedar St').click();
  await capture('detail-no-code', phone.getButton(t('address.detail.addCode')));
});
