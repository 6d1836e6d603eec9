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
const OUTSIDE_POSITION = moveNorth(STOP_POSITION, 1056);
const APPROACH_TEXT = expect.stringMatching(
  /^Approaching Maple Court: .*#4821/,
);
const ARRIVAL_TEXT = expect.stringMatching(/^Arrived at Maple Court: .*#4821/);

async function moveToDistance(
  phone: Phone,
  distanceFt: number,
  accuracyFt = 30,
) {
  await phone.updateDevice({
    position: moveNorth(STOP_POSITION, distanceFt),
    accuracyFt,
  });
}

/** Also waits until the app has processed the fix. */
async function driveToDistance(
  phone: Phone,
  distanceFt: number,
  accuracyFt = 30,
) {
  await moveToDistance(phone, distanceFt, accuracyFt);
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
      position: OUTSIDE_POSITION,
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
    await driveToDistance(phone, 600);
    await driveToDistance(phone, 500);
    await driveToDistance(phone, 400);

    await expectNotifications(phone, [APPROACH_TEXT]);
    await expect
      .poll(() => phone.getEventTexts('speech'))
      .toEqual([
        expect.stringMatching(
          /^Approaching Maple Court, 500 feet.*pound, 4, 8, 2, 1/,
        ),
      ]);
  });

  test('a fix at 90 ft with 30 ft accuracy gives the arrival alert', async () => {
    await driveToDistance(phone, 500);
    await driveToDistance(phone, 90, 30);

    await expectNotifications(phone, [APPROACH_TEXT, ARRIVAL_TEXT]);
  });

  test('a fix at 90 ft with 200 ft accuracy gives no arrival alert', async () => {
    await driveToDistance(phone, 500);
    await driveToDistance(phone, 90, 200);
    await driveToDistance(phone, 300);

    await expectNotifications(phone, [APPROACH_TEXT]);
  });

  test('an alert fires while the app is in the background', async () => {
    await phone.updateDevice({ isForeground: false });
    await moveToDistance(phone, 500);

    await expectNotifications(phone, [APPROACH_TEXT]);
  });
});

test('with background location denied, alerts fire only while the app is open', async ({
  createDriver,
  openPhone,
}) => {
  const phone = await openPhone(await createDriver([STOP]), {
    position: OUTSIDE_POSITION,
    notificationPermission: 'granted',
    promptAnswer: 'denyBackground',
  });
  await expect(phone.getRow(STOP.street)).toContainText('0.2 mi');
  await phone.pressButton(t('alert.banner.startLabel'));
  await phone.pressSheetButton(t('location.continue'));
  await expect(phone.getText('foreground only')).toBeVisible();

  await phone.updateDevice({ isForeground: false });
  await moveToDistance(phone, 90);
  await moveToDistance(phone, 500);
  await phone.updateDevice({ isForeground: true });

  await expectNotifications(phone, [APPROACH_TEXT]);
});
