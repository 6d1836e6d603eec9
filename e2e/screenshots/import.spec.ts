import { stallRequests, test } from '../support/capture';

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
  await phone.updateDevice({ isOnline: false });
  await phone.pickFile(t('importExport.chooseFile'), 'codes.csv', CSV);
  await capture(
    'import-offline',
    phone.getText(t('importExport.failure.offline.title')),
  );
});
