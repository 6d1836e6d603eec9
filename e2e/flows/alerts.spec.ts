import { locateAddress } from '../../dev/demo/town';
import { expect, t, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { moveNorth } from '../support/positions';

const STOP = {
  label: 'Maple Court',
  street: '1324 Maple Ave',
  gateCode: '#4821',
};
const STOP_POSITION = locateAddress(STOP.street);
const FIFTH_MILE_AWAY = moveNorth(STOP_POSITION, 1056);
const APPROACH = expect.stringMatching(/^Approaching Maple Court: .*#4821/);
const ARRIVAL = expect.stringMatching(/^Arrived at Maple Court: .*#4821/);

async function moveTo(phone: Phone, distanceFt: number, accuracyFt = 30) {
  await phone.updateDevice({
    position: moveNorth(STOP_POSITION, distanceFt),
    accuracyFt,
  });
}

/** Also waits until the app has processed the fix. */
async function driveTo(phone: Phone, distanceFt: number, accuracyFt = 30) {
  await moveTo(phone, distanceFt, accuracyFt);
  await expect(phone.getRow(STOP.street)).toContainText(`${distanceFt} ft`);
}

async function expectNotifications(phone: Phone, expected: unknown[]) {
  await expect
    .poll(() => phone.getEventTexts('notification'))
    .toEqual(expected);
}

test.describe('with every permission granted', () => {
  let phone: Phone;

  test.beforeEach(async ({ createDriver, openPhone }) => {
    phone = await openPhone(await createDriver([STOP]), {
      position: FIFTH_MILE_AWAY,
    });
    await expect(phone.getRow(STOP.street)).toContainText('0.2 mi');
    await phone.pressButton(t('alert.banner.startLabel'));
    for (const sheet of ['notifications', 'background'] as const) {
      await phone.pressSheetButton(
        t('location.continue'),
        t(`alert.sheet.${sheet}.title`),
      );
    }
    await expect(phone.getText(t('alert.banner.nearestStop'))).toBeVisible();
  });

  test('an approach gives one notification and speaks the gate code', async () => {
    await driveTo(phone, 600);
    await driveTo(phone, 500);
    await driveTo(phone, 400);

    await expectNotifications(phone, [APPROACH]);
    await expect
      .poll(() => phone.getEventTexts('speech'))
      .toEqual([
        expect.stringMatching(
          /^Approaching Maple Court, 500 feet.*pound, 4, 8, 2, 1/,
        ),
      ]);
  });

  test('a fix at 90 ft with 30 ft accuracy gives the arrival alert', async () => {
    await driveTo(phone, 500);
    await driveTo(phone, 90, 30);

    await expectNotifications(phone, [APPROACH, ARRIVAL]);
  });

  test('a fix at 90 ft with 200 ft accuracy gives no arrival alert', async () => {
    await driveTo(phone, 500);
    await driveTo(phone, 90, 200);
    await driveTo(phone, 300);

    await expectNotifications(phone, [APPROACH]);
  });

  test('an alert fires while the app is in the background', async () => {
    await phone.updateDevice({ isForeground: false });
    await moveTo(phone, 500);

    await expectNotifications(phone, [APPROACH]);
  });
});

test('with background location denied, alerts fire only while the app is open', async ({
  createDriver,
  openPhone,
}) => {
  const phone = await openPhone(await createDriver([STOP]), {
    position: FIFTH_MILE_AWAY,
    notificationPermission: 'granted',
    promptAnswer: 'denyBackground',
  });
  await expect(phone.getRow(STOP.street)).toContainText('0.2 mi');
  await phone.pressButton(t('alert.banner.startLabel'));
  await phone.pressSheetButton(t('location.continue'));
  await expect(phone.getText('foreground only')).toBeVisible();

  await phone.updateDevice({ isForeground: false });
  await moveTo(phone, 90);
  await moveTo(phone, 500);
  await phone.updateDevice({ isForeground: true });

  await expectNotifications(phone, [APPROACH]);
});
