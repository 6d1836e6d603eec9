import { createAddress } from '../../dev/demo/demo-api';
import { START_POSITION } from '../../dev/demo/town';
import { FEET_PER_MILE } from '../../src/shared/geo';
import {
  failRequests,
  LONG_STOP,
  stallRequests,
  test,
} from '../support/capture';
import { moveNorth } from '../support/positions';

test('search', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.searchHub('');
  await capture('hub-search', phone.getText(t('hub.search.noQuery.title')));
  await phone.searchHub('s');
  await capture('hub-too-short', phone.getText(t('hub.search.tooShort.title')));
  await phone.searchHub('st');
  await capture('hub-results', phone.getRow('1121 Market St'));
  await phone.searchHub('zzzz');
  await capture(
    'hub-no-results',
    phone.getText(t('hub.search.noResults.title')),
  );

  await stallRequests(phone, /api\/entries/);
  await phone.searchHub('birch');
  await capture('hub-loading', phone.page.getByLabel(t('common.loading')));
  await failRequests(phone, /api\/entries/, 429, 'rate_limited');
  await phone.searchHub('market');
  await capture(
    'hub-rate-limited',
    phone.getText(t('hub.failure.rateLimited.title')),
  );
  await failRequests(phone, /api\/entries/, 503, 'service_unavailable');
  await phone.searchHub('laurel');
  await capture('hub-failed', phone.getText(t('hub.failure.failed.title')));
  await phone.updateDevice({ isOnline: false });
  await phone.searchHub('quarry');
  await capture('hub-offline', phone.getText(t('hub.failure.offline.title')));
});

test('Nearby', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.openTab(t('common.tabs.hub'));
  await phone.openTab(t('hub.nearby.segment'));
  await capture('hub-nearby', phone.getRow('1121 Market St'));
  await phone.updateDevice({
    position: moveNorth(START_POSITION, 20 * FEET_PER_MILE),
  });
  await capture(
    'hub-nearby-empty',
    phone.getText(t('hub.nearby.noResults.title')),
  );
  await phone.updateDevice({ locationPermission: 'denied' });
  await capture(
    'hub-nearby-denied',
    phone.getText(t('hub.nearby.noAccess.title')),
  );
});

test('a shared entry', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.searchHub('birch');
  await phone.getRow('1012 Birch St').click();
  await capture('shared-detail', phone.getButton(t('hub.detail.confirm')));
  await phone.pressButton(t('hub.report.open'));
  await capture('shared-detail-report', phone.getSheetTitle());
  await phone.pressSheetButton(t('common.cancel'));
  await phone.pressButton(t('hub.detail.confirm'));
  await phone.pressButton(t('hub.detail.save'));
  await capture(
    'shared-detail-confirmed',
    phone.getText(t('hub.detail.confirmedByMe')),
  );
  // Removes the confirmation, so that the next language captures the same count.
  await driver.client.delete('/account');
});

test('a long entry that is then removed', async ({
  createDriver,
  driver,
  openPhone,
  capture,
  t,
}) => {
  const owner = await createDriver([], 'Maximiliano Featherstonehaugh');
  const { id } = await createAddress(owner, { ...LONG_STOP, shared: true });
  const phone = await openPhone(driver);
  await phone.searchHub('fairground');
  await capture('hub-long-text', phone.getRow(LONG_STOP.street));
  await phone.getRow(LONG_STOP.street).click();
  await capture(
    'shared-detail-long-text',
    phone.getButton(t('hub.detail.confirm')),
  );
  await owner.client.delete(`/addresses/${id}`);
  await phone.pressButton(t('hub.detail.confirm'));
  await capture(
    'shared-detail-removed',
    phone.getText(t('hub.detail.unavailable.title')),
  );
});

test('the map', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.getRow('Maple Court').waitFor();
  await phone.openTab(t('common.tabs.map'));
  await capture('map', phone.getButton(t('map.recenter')));
  await phone.page.getByRole('switch', { name: t('map.showShared') }).click();
  await phone.getRow('Maple Court').click();
  await capture('map-selected', phone.getText(t('map.details')));
  await phone.updateDevice({ isOnline: false });
  await capture('map-offline', phone.getText(t('map.fallback.offline')));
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
  await capture('map-no-key', phone.getText(t('map.fallback.unavailable')));
});
