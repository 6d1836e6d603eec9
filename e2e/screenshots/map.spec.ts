import { START_POSITION } from '../../dev/demo/town';
import { FEET_PER_MILE } from '../../src/shared/geo';
import { failRequests, LONG_STOP, STOPS, test } from '../support/capture';
import type { Phone } from '../support/phone';
import { moveNorth } from '../support/positions';

async function showSharedStops({ page, t }: Phone): Promise<void> {
  await page.getByRole('switch', { name: t('map.showShared') }).click();
}

test('the map', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').waitFor();
  await phone.openTab(t('common.tabs.map'));
  await capture('map', phone.getButton(t('map.recenter')));
  await showSharedStops(phone);
  await phone.getButton('Maple Court').click();
  await capture('map-selected', phone.getText(t('map.details')));
  await phone
    .getButton(t('map.marker.shared', { title: '1121 Market St' }))
    .click();
  await capture('map-shared-selected', phone.getText(t('map.fromHub')));
  await phone.updateDevice({ isOnline: false });
  await capture('map-offline', phone.getText(t('map.fallback.offline')));
});

test('the map with colocated stops', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const stop = STOPS[0]!;
  const phone = await openPhone(
    await createDriver([
      stop,
      { ...stop, label: 'Maple Court office', unitInfo: '', gateCode: '' },
      { ...LONG_STOP, street: stop.street },
    ]),
  );
  await phone.openTab(t('common.tabs.map'));
  await phone.pressButton(t('map.marker.cluster', { count: 3 }));
  await capture(
    'map-colocated',
    phone.getText(t('map.colocatedStops', { count: 3 })),
  );
});

test('the map without all shared stops', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const distantStop = {
    ...LONG_STOP,
    ...moveNorth(START_POSITION, 20 * FEET_PER_MILE),
  };
  const phone = await openPhone(await createDriver([...STOPS, distantStop]));
  // The first fix centres the map on the driver.
  await phone.getText(/\d mi$/).waitFor();
  await phone.openTab(t('common.tabs.map'));
  await phone.pressButton(t('map.showAll'));
  await showSharedStops(phone);
  await capture('map-zoomed-out', phone.getText(t('map.zoomIn')));
  await failRequests(phone, /api\/entries/, 503, 'service_unavailable');
  await phone.pressButton(t('map.recenter'));
  await phone.pressButton('Maple Court');
  await capture('map-shared-failed', phone.getButton(t('common.retry')));
});

test('the map without pins', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(await createDriver());
  await phone.openTab(t('common.tabs.map'));
  await capture('map-empty', phone.getButton(t('map.recenter')));
  await phone.updateDevice({ isOnline: false });
  await capture('map-empty-offline', phone.getText(t('map.empty.title')));
});

test('the map without a key', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver, { hasMapKey: false });
  await phone.openTab(t('common.tabs.map'));
  await showSharedStops(phone);
  await capture('map-no-key', phone.getText(t('map.fallback.unavailable')));
});
