import {
  failRequests,
  LONG_STOP,
  stallRequests,
  test,
} from '../support/capture';

const CSV = `Name,Address,City,Unit,Gate code
Cedar Place,400 Cedar Street,Larkfield,Bldg 2,0071
Walnut Row,617 walnut st,Larkfield,,#4821
Spruce Commons,712 Spruce St,Larkfield,,5150*
Old Mill,behind the old mill,,,2468
Maple Court,1324 Maple Ave,Larkfield,Bldg C,#4821
Cooper House,400 Cooper St,Larkfield,,${'9'.repeat(41)}
`;

test('an import', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.pressButton(t('common.settings'));
  await phone.pressButton(t('settings.data.import'));
  await capture('import', phone.getText(t('importExport.guide.title')));
  await capture(
    'import-guide-end',
    phone.getText(t('importExport.guide.privacy.description')),
  );

  await phone.pickFile(t('importExport.chooseFile'), 'codes.csv', CSV);
  for (const status of [
    'ready',
    'needs_pin',
    'already_saved',
    'invalid',
  ] as const) {
    const tab = phone.page.getByRole('tab', {
      name: new RegExp(`^${t(`importExport.status.${status}.label`)}`),
    });
    await tab.click();
    await capture(`import-preview-${status.replace('_', '-')}`, tab);
  }
  await phone.pressButton(t('importExport.preview.addAddresses', { count: 3 }));
  await capture(
    'import-drafts',
    phone.getText(t('importExport.drafts.title', { count: 1 })),
  );
  await phone.pressButton(t('importExport.drafts.dismiss'));
  await capture('import-dismiss-draft', phone.getSheetTitle());
  await phone.pressSheetButton(
    t('importExport.drafts.dismissConfirm', { count: 1 }),
  );
  await capture('import-done', phone.getText(t('importExport.result.message')));
});

test('an import with long rows that need a pin', async ({
  driver,
  openPhone,
  capture,
  t,
}) => {
  const fileName = 'Larkfield north route gate codes, updated January.csv';
  const csv = `Name,Address,Unit,Gate code
"${LONG_STOP.label}",past the water tower on the county road,"${LONG_STOP.unitInfo}","${LONG_STOP.gateCode}"
Old Mill,behind the old mill,,2468
`;
  const phone = await openPhone(driver);
  await phone.pressButton(t('common.settings'));
  await phone.pressButton(t('settings.data.import'));
  await phone.pickFile(t('importExport.chooseFile'), fileName, csv);
  await capture('import-preview-long-text', phone.getText(LONG_STOP.gateCode));
  await phone.pressButton(t('importExport.preview.keepDrafts', { count: 2 }));
  await capture(
    'import-drafts-long-text',
    phone.getButton(t('importExport.drafts.dismissAll')),
  );
  await phone.pressButton(t('importExport.result.done'));
  await capture(
    'import-drafts-banner',
    phone.getButton(t('importExport.drafts.review')),
  );
  await phone.pressButton(t('importExport.drafts.review'));
  await capture(
    'import-drafts-later',
    phone.getText(t('importExport.drafts.title', { count: 2 })),
  );
  await phone.pickFile(t('importExport.chooseFile'), fileName, csv);
  await capture(
    'import-nothing-new',
    phone.getText(t('importExport.preview.nothingNew')),
  );
});

test('an export', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.pressButton(t('common.settings'));
  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(t('settings.data.export'));
  await capture(
    'export-offline',
    phone.getText(t('importExport.export.failure.offline')),
  );
});

test('a failed import', async ({ createDriver, openPhone, capture, t }) => {
  const phone = await openPhone(await createDriver());
  await phone.pressButton(t('address.list.import'));
  await phone.pickFile(t('importExport.chooseFile'), 'codes.csv', '1,2\n3,4');
  await capture(
    'import-no-header',
    phone.getText(t('importExport.failure.missing_header.title')),
  );

  await stallRequests(phone, /api\/imports\//);
  await phone.pickFile(t('importExport.chooseOtherFile'), 'codes.csv', CSV);
  await capture('import-progress', phone.page.getByRole('progressbar').first());

  await phone.pressButton(t('common.cancel'));
  await failRequests(phone, /api\/imports\//, 503, 'service_unavailable');
  await phone.pickFile(t('importExport.chooseFile'), 'codes.csv', CSV);
  await capture(
    'import-reconnecting',
    phone.getText(t('importExport.progress.reconnecting')),
  );
  await failRequests(phone, /api\/imports\//, 404, 'not_found');
  await capture(
    'import-failed',
    phone.getText(t('importExport.failure.unknown.title')),
  );

  await phone.updateDevice({ isOnline: false });
  await phone.pressButton(t('common.retry'));
  await capture(
    'import-offline',
    phone.getText(t('importExport.failure.offline.title')),
  );
});
