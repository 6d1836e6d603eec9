import { locateAddress, START_POSITION } from '../../dev/demo/town';
import { FEET_PER_MILE } from '../../src/shared/geo';
import { LONG_STOP, test } from '../support/capture';
import { moveNorth } from '../support/positions';

const MAPLE_COURT = locateAddress('1324 Maple Ave');
const ALL_GRANTED = {
  locationPermission: 'background',
  notificationPermission: 'granted',
} as const;

test('permission sheets', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver, {
    locationPermission: 'notAsked',
    promptAnswer: 'denyBackground',
  });
  await capture(
    'banner-not-asked',
    phone.getText(t('alert.issue.notAsked.message')),
  );
  await phone.pressButton(t('alert.banner.startLabel'));
  for (const [name, title] of [
    ['location', t('location.sheet.request.title')],
    ['notifications', t('alert.sheet.notifications.title')],
    ['background', t('alert.sheet.background.title')],
  ] as const) {
    await capture(`permission-${name}`, phone.getText(title));
    await phone.pressSheetButton(t('location.continue'), title);
  }
  await capture(
    'banner-foreground-only',
    phone.getText(t('alert.banner.foregroundOnly')),
  );
});

test('banner states', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver, ALL_GRANTED);
  await phone.pressButton(t('alert.banner.startLabel'));
  await capture('banner-on', phone.getText(t('alert.banner.nearestStop')));

  for (const [name, issue, changes] of [
    ['silenced', 'silenced', { isSilenced: true }],
    ['approximate', 'approximate', { isPrecise: false }],
    ['denied', 'denied', { isPrecise: true, locationPermission: 'denied' }],
    ['blocked', 'blocked', { locationPermission: 'blocked' }],
    [
      'switched-off',
      'switchedOff',
      { ...ALL_GRANTED, isLocationEnabled: false },
    ],
  ] as const) {
    await phone.updateDevice({ ...changes, isForeground: true });
    await capture(
      `banner-${name}`,
      phone.getText(t(`alert.issue.${issue}.message`)),
    );
  }

  await phone.updateDevice({
    isLocationEnabled: true,
    isSilenced: false,
    hasGpsSignal: false,
  });
  const noSignalText = phone.getText(t('alert.issue.noSignal.message'));
  await noSignalText.waitFor({ timeout: 45_000 });
  await capture('banner-no-signal', noSignalText);
});

test('notifications denied', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver, ALL_GRANTED);
  await phone.pressButton(t('alert.banner.startLabel'));
  await phone.getText(t('alert.banner.nearestStop')).waitFor();
  await phone.updateDevice({
    notificationPermission: 'denied',
    isForeground: true,
  });
  await capture(
    'banner-notifications-off',
    phone.getText(t('alert.issue.notificationsOff.message')),
  );
  await phone.updateDevice({ position: moveNorth(MAPLE_COURT, -480) });
  await capture('in-app-alert', phone.getButton(t('alert.dismissAlert')));
});

test('the Drive screen', async ({ driver, openPhone, capture, t }) => {
  const phone = await openPhone(driver, ALL_GRANTED);
  await phone.pressButton(t('alert.banner.startLabel'));
  await phone.getRow(t('alert.banner.nearestStop')).click();

  for (const [name, position, text] of [
    [
      'approaching',
      moveNorth(MAPLE_COURT, -480),
      t('alert.drive.phase.approaching'),
    ],
    ['arrived', moveNorth(MAPLE_COURT, -40), t('alert.drive.phase.arrived')],
    [
      'no-stops',
      moveNorth(START_POSITION, 20 * FEET_PER_MILE),
      t('alert.drive.noStopsNearby.title'),
    ],
  ] as const) {
    await phone.updateDevice({ position });
    await capture(`drive-${name}`, phone.getText(text));
  }

  await phone.updateDevice({ locationPermission: 'denied' });
  await capture(
    'drive-denied',
    phone.getText(t('alert.drive.noAccess.message')),
  );
  await phone.updateDevice({
    ...ALL_GRANTED,
    position: locateAddress('400 Cedar St'),
  });
  await phone.pressButton(t('alert.drive.saveHere'));
  await capture('editor-save-here', phone.getField(t('common.gateCode')));
});

test('the Drive screen with long text', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const position = moveNorth(locateAddress(LONG_STOP.street), 800);
  const phone = await openPhone(await createDriver([LONG_STOP]), { position });
  await phone.getRow(t('alert.banner.off')).click();
  await capture('drive-long-text', phone.getText('800 ft'));
});
