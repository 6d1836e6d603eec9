import { locateAddress, START_POSITION } from '../../dev/demo/town';
import { FEET_PER_MILE } from '../../src/shared/geo';
import { LONG_STOP, test } from '../support/capture';
import { moveNorth } from '../support/positions';

const MAPLE_COURT = locateAddress('1324 Maple Ave');
const ALL_GRANTED = {
  locationPermission: 'background',
  notificationPermission: 'granted',
} as const;
const SIGNAL_LOSS_TIMEOUT_MS = 45_000;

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
  await noSignalText.waitFor({ timeout: SIGNAL_LOSS_TIMEOUT_MS });
  await capture('banner-no-signal', noSignalText);
});

test('sheets that open the system settings', async ({
  driver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(driver, ALL_GRANTED);
  for (const [name, issue, changes] of [
    ['approximate', 'approximate', { isPrecise: false }],
    ['blocked', 'blocked', { locationPermission: 'blocked' }],
    ['switched-off', 'switchedOff', { isLocationEnabled: false }],
  ] as const) {
    await phone.updateDevice(changes);
    await phone.getText(t(`alert.issue.${issue}.message`)).waitFor();
    await phone.pressButton(t(`alert.issue.${issue}.action`));
    await capture(
      `permission-${name}`,
      phone.getText(t(`location.sheet.${issue}.message`)),
    );
    await phone.pressSheetButton(t('location.notNow'));
    await phone.getSheetTitle().waitFor({ state: 'detached' });
  }
});

test('background alerts off and a speech failure', async ({
  driver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(driver, ALL_GRANTED);
  await phone.pressButton(t('common.settings'));
  await phone.page
    .getByRole('switch', { name: t('settings.alerts.background') })
    .first()
    .click();
  await phone.pressButton(t('common.back'));
  await phone.page.evaluate(() => {
    speechSynthesis.speak = () => {
      throw new Error('No speech engine');
    };
  });
  await phone.pressButton(t('alert.banner.startLabel'));
  await phone.updateDevice({ position: moveNorth(MAPLE_COURT, -480) });
  await capture(
    'banner-two-notices',
    phone.getText(t('alert.issue.speechFailed.message')),
  );
});

test('an account without stops', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(await createDriver(), {
    ...ALL_GRANTED,
    hasGpsSignal: false,
  });
  await phone.pressButton(t('alert.banner.startLabel'));
  await phone.getRow(t('alert.banner.searching')).click();
  await capture(
    'drive-searching',
    phone.getText(t('alert.drive.noPosition.message')),
  );
  await phone.updateDevice({ hasGpsSignal: true });
  await capture(
    'drive-empty',
    phone.getText(t('alert.drive.noStopsNearby.message')),
  );
  await phone.pressButton(t('common.close'));
  await capture('banner-no-stops', phone.getText(t('alert.banner.noStops')));

  await phone.page.clock.setSystemTime(Date.now() + 12 * 60 * 60_000);
  await capture(
    'banner-timeout',
    phone.getText(t('alert.banner.offHint.timeout')),
  );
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
  await capture(
    'drive-long-text',
    phone.getText(t('alert.drive.phase.outside')),
  );
  await capture(
    'drive-long-text-end',
    phone.getText(LONG_STOP.extraCodes![0]!.code),
  );
});

test('the Drive screen without a code', async ({
  createDriver,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone(
    await createDriver([{ label: 'Maple Court', street: '1324 Maple Ave' }]),
    {
      ...ALL_GRANTED,
      position: moveNorth(MAPLE_COURT, -800),
      accuracyFt: 200,
      isSilenced: true,
    },
  );
  await phone.getRow(t('alert.banner.off')).click();
  await capture(
    'drive-alerts-off',
    phone.getButton(t('alert.drive.startAlerts')),
  );
  await phone.pressButton(t('alert.drive.startAlerts'));
  await capture(
    'drive-notice',
    phone.getButton(t('alert.issue.silenced.action')),
  );
});
