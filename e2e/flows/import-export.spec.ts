import { readFile } from 'node:fs/promises';
import type { DemoAddress } from '../../dev/demo/drivers';
import { expect, t, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fetchAddresses } from '../support/queries';

const CSV = `Name,Address,City,Gate code
Cedar Place,400 Cedar Street,Larkfield,0071
Walnut Row,617 walnut st,Larkfield,#4821
`;

/** Starts on an empty My Addresses. */
async function importTwoRows(
  phone: Phone,
  fileName: string,
  content: string | Buffer,
) {
  await phone.pressButton(t('address.list.import'));
  await phone.pickFile(t('importExport.chooseFile'), fileName, content);
  await phone.pressButton(t('importExport.preview.addAddresses', { count: 2 }));
}

test('imported rows become synced private addresses', async ({
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver();
  const phone = await openPhone(driver);

  await importTwoRows(phone, 'codes.csv', CSV);
  await phone.pressButton(t('importExport.result.done'));

  await expect(phone.getRow('Cedar Place')).toContainText('0071');
  await expect
    .poll(() => fetchAddresses(driver))
    .toMatchObject([
      { label: 'Cedar Place', gateCode: '0071', shared: false },
      { label: 'Walnut Row', gateCode: '#4821', shared: false },
    ]);
});

test('Undo removes the imported addresses from the server', async ({
  createDriver,
  openPhone,
}) => {
  const driver = await createDriver();
  const phone = await openPhone(driver);
  await importTwoRows(phone, 'codes.csv', CSV);
  await expect.poll(() => fetchAddresses(driver)).toHaveLength(2);

  await phone.pressButton(t('importExport.result.undo'));

  await expect.poll(() => fetchAddresses(driver)).toEqual([]);
});

test('an exported file restores the addresses in another account', async ({
  createDriver,
  openPhone,
}) => {
  const addresses: DemoAddress[] = [
    {
      label: 'Cedar Place',
      street: '400 Cedar St',
      gateCode: '0071',
      extraCodes: [{ label: 'Lobby', code: '=1+1' }],
      alertDistanceFt: 1320,
    },
    {
      label: 'Walnut Row',
      street: '617 Walnut St',
      privateNotes: 'Dog in 3C',
      alertEnabled: false,
    },
  ];
  const firstPhone = await openPhone(await createDriver(addresses));
  await expect(firstPhone.getRow('Cedar Place')).toBeVisible();
  await firstPhone.pressButton(t('common.settings'));
  const downloadEvent = firstPhone.page.waitForEvent('download');
  await firstPhone.pressButton(t('settings.data.export'));
  const download = await downloadEvent;

  const secondDriver = await createDriver();
  await importTwoRows(
    await openPhone(secondDriver),
    download.suggestedFilename(),
    await readFile(await download.path()),
  );

  await expect
    .poll(() => fetchAddresses(secondDriver))
    .toMatchObject(addresses);
});
