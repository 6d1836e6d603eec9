import fc from 'fast-check';
import { advanceMinutes } from '../../../test/clock';
import {
  createMonitoringRuntime,
  driveThrough,
  getNotificationTitles,
  getOffsetPosition,
} from '../../../test/driving';
import { FEET_PER_MILE, getDistanceFt } from '../../shared/geo';
import { selectAlertStates } from './store/alert.selector';
import { createMonitoredSet } from './utils/monitored-set.util';
import { createStopIndex } from './utils/stop-index.util';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

function buildStopsInLine(count: number, spacingFt: number) {
  return Array.from({ length: count }, (_, index) => ({
    label: String(index),
    ...getOffsetPosition(index * spacingFt),
  }));
}

it('fires the arrival alert of all 180 stops inside half a mile', async () => {
  const stops = buildStopsInLine(180, FEET_PER_MILE / 2 / 180);
  const app = await createMonitoringRuntime(stops);
  const route = Array.from({ length: 90 }, (_, index) => index * 44 - 1000);

  await driveThrough(app, route);

  expect(
    getNotificationTitles(app).filter(title => title.startsWith('Arrived')),
  ).toEqual(stops.map(({ label }) => `Arrived at ${label}`));
});

it('monitors only the nearest 100 stops', async () => {
  const stops = buildStopsInLine(120, 1);
  const app = await createMonitoringRuntime(stops);

  await driveThrough(app, [-200]);

  expect(getNotificationTitles(app)).toEqual(
    stops.slice(0, 100).map(({ label }) => `Approaching ${label}`),
  );
});

it('refreshes a sparse set after 0.5 mile', () => {
  const set = createMonitoredSet(
    createStopIndex([], 528),
    getOffsetPosition(0),
  );

  expect(set.refreshDistanceFt).toBe(FEET_PER_MILE / 2);
});

it('resets a stop that leaves the set and keeps its cooldown', async () => {
  const app = await createMonitoringRuntime(buildStopsInLine(101, 1));
  await driveThrough(app, [-200]);

  await driveThrough(app, [300]);

  expect(selectAlertStates(app.store.getState())[app.addressIds[0]!]).toEqual({
    phase: 'outside',
    firedAt: { approach: expect.any(Number) },
  });
});

it('keeps the set while a parked driver receives an inaccurate fix', async () => {
  const app = await createMonitoringRuntime(buildStopsInLine(150, 10));
  await driveThrough(app, [0]);
  await driveThrough(app, [1400], 1500);
  app.services.notifier.notifications = [];

  advanceMinutes(11);
  await driveThrough(app, [0]);

  expect(getNotificationTitles(app)).toEqual([]);
});

it('fires each approach on the first fix in range, for any layout of 300 stops', async () => {
  const positions = fc.array(
    fc
      .tuple(
        fc.integer({ min: 0, max: 9000 }),
        fc.integer({ min: 110, max: 2000 }),
      )
      .map(([northFt, eastFt]) => getOffsetPosition(northFt, eastFt)),
    { minLength: 300, maxLength: 300 },
  );
  const route = Array.from({ length: 100 }, (_, index) => index * 90);

  const property = fc.asyncProperty(fc.noBias(positions), async stops => {
    const app = await createMonitoringRuntime(stops);
    const firedIds = new Set<string | undefined>();
    const expectedIds = new Set<string | undefined>();
    for (const northFt of route) {
      await driveThrough(app, [northFt]);
      app.services.notifier.notifications.forEach(({ addressId }) =>
        firedIds.add(addressId),
      );
      stops.forEach((stop, index) => {
        if (getDistanceFt(getOffsetPosition(northFt), stop) <= 528) {
          expectedIds.add(app.addressIds[index]);
        }
      });
      expect(firedIds).toEqual(expectedIds);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 3, endOnFailure: true });
});
