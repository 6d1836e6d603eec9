import {
  failRequests,
  LONG_STOP,
  stallRequests,
  test,
} from '../support/capture';
import { fetchAddresses } from '../support/queries';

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
    phone.getText(t('sync.banner.pullFailed')),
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
  await phone.pressButton(t('address.detail.share'));
  await capture('detail-first-share', phone.getSheetTitle());
  await phone.pressSheetButton(t('hub.share.confirm'));
  await capture('detail-shared', phone.getText(t('hub.ownEntry.unconfirmed')));

  const addresses = await fetchAddresses(driver);
  await driver.client.delete(
    `/addresses/${addresses.find(({ shared }) => shared)!.id}`,
  );
  await capture(
    'detail-deleted',
    phone.getText(t('address.detail.deletedTitle')),
  );
});

test('unsynced edits', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').waitFor();
  await phone.updateDevice({ isOnline: false });
  await phone.editAddress('Maple Court', t('common.gateCode'), '#4822');
  await capture(
    'addresses-pending',
    phone.getText(t('sync.banner.pending', { count: 1 })),
  );

  await failRequests(phone, /api\/addresses\//, 422, 'validation_failed');
  await phone.updateDevice({ isOnline: true });
  await capture(
    'addresses-sync-error',
    phone.getText(t('sync.banner.rejected', { count: 1 })),
  );
  await phone.getRow('Maple Court').click();
  await capture(
    'detail-sync-error',
    phone.getText(t('errors.validation_failed')),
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
  await phone.pressButton(t('address.editor.save'));
  await capture(
    'editor-invalid',
    phone.getText(t('address.editor.labelRequired')),
  );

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
  await phone.pressButton(t('address.editor.delete'));
  await capture('editor-delete', phone.getSheetTitle());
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
  await phone.pressButton(t('common.back'));
  await phone.getRow('400 Cedar St').click();
  await capture('detail-no-code', phone.getButton(t('address.detail.addCode')));
});
