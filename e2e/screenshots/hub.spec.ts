import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { createAddress } from '../../dev/demo/demo-api';
import { START_POSITION } from '../../dev/demo/town';
import type { SharedEntry } from '../../src/core/api/api.types';
import { FEET_PER_MILE } from '../../src/shared/geo';
import {
  failRequests,
  LONG_STOP,
  stallRequests,
  STOPS,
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
  await phone.getRow('1121 Market St').waitFor();
  await capture('hub-results', phone.page.getByRole('searchbox').last());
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
  await phone.getRow('1121 Market St').waitFor();
  await capture('hub-nearby', phone.getText(t('hub.nearby.segment')));
  await phone.updateDevice({
    isOnline: false,
    position: moveNorth(START_POSITION, FEET_PER_MILE / 2),
  });
  await capture('hub-nearby-offline', phone.getButton(t('common.retry')));
  await phone.updateDevice({
    isOnline: true,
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
  await phone.updateDevice({
    locationPermission: 'foreground',
    hasGpsSignal: false,
  });
  await capture(
    'hub-nearby-no-position',
    phone.getText(t('hub.nearby.noPosition.title')),
  );
});

test('50 results with old confirmations', async ({
  driver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(driver);
  // The API cannot backdate a confirmation.
  await phone.page.route(/api\/entries\?/, async route => {
    const response = await route.fetch();
    const entries: SharedEntry[] = await response.json();
    const json = Array.from({ length: 50 }, (_, index) => ({
      ...entries[index % entries.length],
      id: String(index),
      confirmations: 14,
      lastConfirmedAt: subDays(new Date(), 120 * index + 3).toISOString(),
    }));
    await route.fulfill({ json });
  });
  await phone.searchHub('st');
  await capture(
    'hub-result-limit',
    phone.getText(t('hub.search.limitReached', { limit: 50 })),
  );
});

test('a shared entry', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.searchHub('birch');
  await phone.getRow('1012 Birch St').click();
  await capture('shared-detail', phone.getButton(t('hub.detail.confirm')));
  await phone.pressButton(t('hub.detail.confirm'));
  await phone.getText(t('hub.detail.confirmed')).waitFor();
  await phone.pressButton(t('hub.detail.save'));
  await capture(
    'shared-detail-confirmed',
    phone.getText(t('hub.detail.confirmedByMe')),
  );
});

test('a report', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver);
  await phone.searchHub('elm');
  await phone.getRow('1600 Elm St').waitFor();
  await phone.updateDevice({ isOnline: false });
  await phone.getRow('1600 Elm St').click();
  await capture('shared-detail-offline', phone.getButton(t('common.retry')));
  await phone.pressButton(t('hub.report.open'));
  await capture('shared-detail-report', phone.getSheetTitle());
  await phone.page
    .getByRole('radio', { name: t('hub.report.reasons.outdated.label') })
    .click();
  await phone.pressSheetButton(t('hub.report.send'));
  await phone.page.getByRole('alert').waitFor();
  await capture(
    'shared-detail-report-failed',
    phone.getButton(t('common.cancel')),
  );
  await phone.updateDevice({ isOnline: true });
  await phone.pressSheetButton(t('hub.report.send'));
  await capture(
    'shared-detail-reported',
    phone.getText(t('hub.detail.reportedByMe')),
  );
});

test('an own entry that is then hidden', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const owner = await createDriver();
  const { label, street, sharedEntryId } = await createAddress(owner, {
    ...STOPS[0]!,
    shared: true,
  });
  const otherDrivers = await Promise.all([
    createDriver(),
    createDriver(),
    createDriver(),
  ]);
  for (const { client } of otherDrivers) {
    await client.post(`/entries/${sharedEntryId}/confirm`);
  }
  const phone = await openPhone(owner);
  await phone.searchHub(label);
  await capture('hub-own-entry', phone.getText(t('hub.yours')));
  await phone.getRow(street).click();
  await capture(
    'shared-detail-own',
    phone.getButton(t('hub.detail.openSaved')),
  );
  await phone.pressButton(t('hub.detail.openSaved'));
  await capture(
    'detail-entry-confirmed',
    phone.getText(
      t('hub.ownEntry.confirmed', {
        count: 3,
        age: t('hub.confirmation.today'),
      }),
    ),
  );

  for (const { client } of otherDrivers) {
    await client.post(`/entries/${sharedEntryId}/report`, { reason: 'wrong' });
  }
  await phone.pressButton(t('common.back'));
  await capture(
    'shared-detail-own-hidden',
    phone.getText(t('hub.ownEntry.hidden')),
  );
  await phone.pressButton(t('hub.detail.openSaved'));
  await phone.getButton(t('address.detail.edit')).waitFor();
  await capture('detail-entry-hidden', phone.getText(t('hub.ownEntry.hidden')));
});

test('an entry with only a pin', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const position = moveNorth(START_POSITION, -20 * FEET_PER_MILE);
  const now = new Date().toISOString();
  const { client } = await createDriver([], 'NightRoute');
  await client.put(`/addresses/${randomUUID()}`, {
    ...position,
    label: 'Farm',
    instructions: 'The gate is not locked. Close it behind you.',
    shared: true,
    createdAt: now,
    updatedAt: now,
  });
  const phone = await openPhone(await createDriver(), { position });
  await phone.openTab(t('common.tabs.hub'));
  await phone.getRow(t('common.noGateCode')).click();
  await capture(
    'shared-detail-no-code',
    phone.getButton(t('hub.detail.confirm')),
  );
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
  await capture(
    'shared-detail-long-text-end',
    phone.getText(t('hub.detail.updatedOn', { date: '' })),
  );
  await owner.client.delete(`/addresses/${id}`);
  await phone.pressButton(t('hub.detail.confirm'));
  await capture(
    'shared-detail-removed',
    phone.getText(t('hub.detail.unavailable.title')),
  );
});
