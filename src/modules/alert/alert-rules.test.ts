import { buildAddressFields } from '../../../test/builders';
import { advanceMinutes } from '../../../test/clock';
import {
  createMonitoringRuntime,
  driveThrough,
  getNotificationTitles,
  getOffsetPosition,
} from '../../../test/driving';
import { createTestRuntime } from '../../../test/test-runtime';
import { METERS_PER_FOOT } from '../../shared/geo';
import { deleteAddresses, saveAddress } from '../address/store/address.thunk';
import { updateSettings } from '../settings/store/settings.thunk';
import { selectAlertStates } from './store/alert.selector';

const APPROACH = 'Approaching Maple Court';
const ARRIVAL = 'Arrived at Maple Court';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

describe('thresholds', () => {
  it('fires one approach alert when the distance reaches 500 ft', async () => {
    const app = await createMonitoringRuntime([{ alertDistanceFt: 528 }]);

    await driveThrough(app, [1056, 800, 530, 500, 400, 300]);

    expect(app.services.notifier.notifications).toMatchObject([
      { title: APPROACH, body: 'Gate code #4821 · 500 ft away' },
    ]);
  });

  it('fires the arrival alert at 90 ft when accuracy is 30 ft', async () => {
    const app = await createMonitoringRuntime();

    await driveThrough(app, [500, 110, 90, 20], 30);

    expect(getNotificationTitles(app)).toEqual([APPROACH, ARRIVAL]);
  });

  it('suppresses the arrival alert when accuracy is 200 ft', async () => {
    const app = await createMonitoringRuntime();

    await driveThrough(app, [500, 90], 200);

    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it('fires the suppressed arrival alert when accuracy recovers', async () => {
    const app = await createMonitoringRuntime();
    await driveThrough(app, [90], 200);

    await driveThrough(app, [90], 150);

    expect(getNotificationTitles(app)).toEqual([APPROACH, ARRIVAL]);
  });

  it('fires only the arrival alert when one fix crosses both thresholds', async () => {
    const app = await createMonitoringRuntime();

    await driveThrough(app, [1056, 90]);

    expect(getNotificationTitles(app)).toEqual([ARRIVAL]);
  });

  it('prefers the alert distance of an address to the default', async () => {
    const app = await createMonitoringRuntime([
      { label: 'Default' },
      { label: 'Override', alertDistanceFt: 100 },
    ]);
    app.store.dispatch(updateSettings({ defaultAlertFt: 2640 }));

    await driveThrough(app, [2600]);

    expect(getNotificationTitles(app)).toEqual(['Approaching Default']);
  });

  it('fires no alert for an address whose alerts are off', async () => {
    const app = await createMonitoringRuntime([{ alertEnabled: false }]);

    await driveThrough(app, [500, 90]);

    expect(getNotificationTitles(app)).toEqual([]);
  });
});

describe('cooldown', () => {
  it('fires no second alert on re-entry within 5 minutes', async () => {
    const app = await createMonitoringRuntime();
    await driveThrough(app, [500, 90, 1056]);

    advanceMinutes(5);
    await driveThrough(app, [500, 90]);

    expect(getNotificationTitles(app)).toEqual([APPROACH, ARRIVAL]);
  });

  it('fires again on re-entry after 10 minutes', async () => {
    const app = await createMonitoringRuntime();
    await driveThrough(app, [500, 640]);

    advanceMinutes(10);
    await driveThrough(app, [500]);

    expect(getNotificationTitles(app)).toEqual([APPROACH, APPROACH]);
  });

  it('starts the approach cooldown with an arrival that skips the approach', async () => {
    const app = await createMonitoringRuntime();

    await driveThrough(app, [90, 1056, 500]);

    expect(getNotificationTitles(app)).toEqual([ARRIVAL]);
  });

  it('does not fire a suppressed alert when its cooldown ends', async () => {
    const app = await createMonitoringRuntime();
    await driveThrough(app, [500, 1056, 500]);

    advanceMinutes(11);
    await driveThrough(app, [490]);

    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it.each([
    [5, [APPROACH]],
    [11, [APPROACH, APPROACH]],
  ])(
    'after monitoring is off for %p minutes has fired %p',
    async (minutes, expectedTitles) => {
      const app = await createMonitoringRuntime();
      await driveThrough(app, [500]);
      await app.runtime.alertMonitor.stopMonitoring();

      advanceMinutes(minutes);
      await app.runtime.alertMonitor.startMonitoring();
      await driveThrough(app, [500]);

      expect(getNotificationTitles(app)).toEqual(expectedTitles);
    },
  );
});

describe('GPS noise', () => {
  it('fires one alert while the distance alternates between 500 and 560 ft for 15 minutes', async () => {
    const app = await createMonitoringRuntime();

    for (let minute = 0; minute <= 15; minute += 1) {
      await driveThrough(app, [500, 560]);
      advanceMinutes(1);
    }

    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it.each([
    { distanceFt: 9000, accuracyFt: 5000 / METERS_PER_FOOT },
    { distanceFt: 1500, accuracyFt: 1000 },
  ])(
    'fires no further alert for a parked driver with a fix of $accuracyFt ft accuracy every 11 minutes',
    async ({ distanceFt, accuracyFt }) => {
      const app = await createMonitoringRuntime();
      await driveThrough(app, [20]);

      for (let cycle = 0; cycle < 3; cycle += 1) {
        advanceMinutes(11);
        await driveThrough(app, [distanceFt], accuracyFt);
        await driveThrough(app, [20]);
      }

      expect(getNotificationTitles(app)).toEqual([ARRIVAL]);
    },
  );

  it('resets on an inaccurate fix whose whole error circle is out of range', async () => {
    const app = await createMonitoringRuntime();
    await driveThrough(app, [500]);
    await driveThrough(app, [1640], 1000);

    advanceMinutes(11);
    await driveThrough(app, [500]);

    expect(getNotificationTitles(app)).toEqual([APPROACH, APPROACH]);
  });

  it.each([
    ['is over 30 s old', { ageMs: 30_001 }],
    ['is less accurate than 0.5 mile', { accuracyFt: 2641 }],
    ['has a negative accuracy', { accuracyFt: -1 }],
  ])('ignores a fix that %s', async (_description, fixFields) => {
    const app = await createMonitoringRuntime();

    await app.services.location.emitFix({
      ...getOffsetPosition(50),
      ...fixFields,
    });

    expect(getNotificationTitles(app)).toEqual([]);
  });
});

describe('address changes', () => {
  const fields = buildAddressFields();

  it('fires no alert for an address saved within 100 ft of the driver', async () => {
    const app = await createMonitoringRuntime([]);
    await driveThrough(app, [40]);

    await app.store.dispatch(saveAddress({ fields }));
    await driveThrough(app, [40, 300]);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('fires on the first return to an address that was saved on site', async () => {
    const app = await createMonitoringRuntime([]);
    await driveThrough(app, [40]);
    await app.store.dispatch(saveAddress({ fields }));

    await driveThrough(app, [1056, 500]);

    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it.each([
    [40, []],
    [500, [APPROACH]],
  ])(
    'when monitoring starts %p ft from an address that was saved on site, fires %p',
    async (distanceFt, expectedTitles) => {
      const app = await createTestRuntime();
      await app.runtime.alertMonitor.refreshStatus();
      await driveThrough(app, [40]);
      await app.store.dispatch(saveAddress({ fields }));
      await driveThrough(app, [distanceFt]);

      await app.runtime.alertMonitor.startMonitoring();
      await driveThrough(app, [distanceFt]);

      expect(getNotificationTitles(app)).toEqual(expectedTitles);
    },
  );

  it('monitors a new address from the next fix', async () => {
    const app = await createMonitoringRuntime([]);
    await driveThrough(app, [500]);

    await app.store.dispatch(saveAddress({ fields }));
    await driveThrough(app, [500]);

    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it('discards the state of a deleted address after its cooldown', async () => {
    const app = await createMonitoringRuntime();
    await driveThrough(app, [500]);
    await app.store.dispatch(deleteAddresses(app.addressIds));

    advanceMinutes(11);
    await driveThrough(app, [90]);

    expect(selectAlertStates(app.store.getState())).toEqual({});
  });
});
