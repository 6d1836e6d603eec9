import {
  createMonitoringRuntime,
  driveThrough,
  getNotificationTitles,
  getOffsetPosition,
} from '../../../../test/driving';
import {
  createTestRuntime,
  restartTestRuntime,
} from '../../../../test/test-runtime';
import { selectPosition } from '../../location/store/location.selector';
import { updateSettings } from '../../settings/store/settings.thunk';
import { selectIsMonitoring, selectStopReason } from '../store/alert.selector';

const APPROACH = 'Approaching Maple Court';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

function advanceHours(hours: number) {
  jest.setSystemTime(Date.now() + hours * 60 * 60_000);
}

async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

describe('with monitoring off', () => {
  it('updates the position without alerts', async () => {
    const app = await createMonitoringRuntime();
    await app.runtime.alertMonitor.stopMonitoring();

    await driveThrough(app, [500]);

    expect(selectPosition(app.store.getState())).toEqual(
      getOffsetPosition(500),
    );
    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('stops GPS when the app leaves the foreground', async () => {
    const { services } = await createTestRuntime();
    await flushPromises();
    expect(services.location.trackingMode).toBe('foreground');

    services.lifecycle.setForeground(false);
    await flushPromises();

    expect(services.location.trackingMode).toBe('off');
  });

  it('does not start GPS while signed out', async () => {
    const { services } = await createTestRuntime({ email: null });

    await flushPromises();

    expect(services.location.trackingMode).toBe('off');
  });
});

describe('in the background', () => {
  it('fires alerts', async () => {
    const app = await createMonitoringRuntime();
    app.services.lifecycle.setForeground(false);
    await flushPromises();

    await driveThrough(app, [500]);

    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it('fires alerts only while the app is open when background location is denied', async () => {
    const app = await createMonitoringRuntime();
    await app.services.location.setStatus({ permission: 'foreground' });

    app.services.lifecycle.setForeground(false);
    await driveThrough(app, [500]);
    expect(getNotificationTitles(app)).toEqual([]);

    app.services.lifecycle.setForeground(true);
    await flushPromises();
    await driveThrough(app, [500]);
    expect(getNotificationTitles(app)).toEqual([APPROACH]);
  });

  it('stops GPS when background alerts are off', async () => {
    const { store, services } = await createMonitoringRuntime();
    store.dispatch(updateSettings({ backgroundAlerts: false }));

    services.lifecycle.setForeground(false);
    await flushPromises();

    expect(services.location.trackingMode).toBe('off');
  });
});

describe('on resume', () => {
  it('applies a permission that was granted in the system settings', async () => {
    const { services } = await createMonitoringRuntime();
    await services.location.setStatus({ permission: 'foreground' });
    services.lifecycle.setForeground(false);

    services.location.status = {
      ...services.location.status,
      permission: 'background',
    };
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(services.location.trackingMode).toBe('background');
  });

  it('retries tracking that failed to start', async () => {
    const { runtime, services } = await createTestRuntime();
    jest
      .spyOn(services.location, 'startBackgroundTracking')
      .mockRejectedValueOnce(new Error());
    await runtime.alertMonitor.startMonitoring();

    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(services.location.trackingMode).toBe('background');
  });
});

describe('after a restart', () => {
  it('fires the next alert and repeats none, without a UI', async () => {
    const firstProcess = await createMonitoringRuntime();
    await driveThrough(firstProcess, [500]);
    firstProcess.services.lifecycle.setForeground(false);
    advanceHours(1);

    const app = await restartTestRuntime(firstProcess);
    await driveThrough(app, [480, 90]);

    expect(getNotificationTitles(app)).toEqual([
      APPROACH,
      'Arrived at Maple Court',
    ]);
  });

  it('handles a fix that arrives before the stored data has loaded', async () => {
    const firstProcess = await createMonitoringRuntime();

    const restart = restartTestRuntime(firstProcess);
    await driveThrough(firstProcess, [500]);

    expect(getNotificationTitles(await restart)).toEqual([APPROACH]);
  });

  it('limits background tracking to the rest of the 12 hours', async () => {
    const firstProcess = await createMonitoringRuntime();
    advanceHours(11);

    const { services } = await restartTestRuntime(firstProcess);
    await flushPromises();

    expect(services.location.backgroundOptions?.timeoutMinutes).toBe(60);
  });

  it('does not resume after 12 hours', async () => {
    const firstProcess = await createMonitoringRuntime();
    advanceHours(12);

    const { store } = await restartTestRuntime(firstProcess);
    await flushPromises();

    expect(selectStopReason(store.getState())).toBe('timeout');
  });
});

describe('automatic stop', () => {
  it('turns off with a notification on the first fix after 12 hours', async () => {
    const app = await createMonitoringRuntime();
    advanceHours(12);

    await driveThrough(app, [500]);

    expect(selectIsMonitoring(app.store.getState())).toBe(false);
    expect(app.services.notifier.notifications).toMatchObject([
      { title: 'Alerts are off', body: expect.stringContaining('12 hours') },
    ]);
  });

  it.each([
    [12, 'timeout'],
    [1, 'interrupted'],
  ])(
    'when background tracking ends after %p hours, records %p',
    async (hours, expectedReason) => {
      const { store, services } = await createMonitoringRuntime();
      advanceHours(hours);

      await services.location.endBackgroundTracking();

      expect(selectStopReason(store.getState())).toBe(expectedReason);
    },
  );

  it('stops GPS with a notification when a 401 ends the session', async () => {
    const { runtime, services, api, userId } = await createMonitoringRuntime();
    api.revokeSessions(userId);

    await runtime.syncEngine.synchronize();
    await flushPromises();

    expect(services.location.trackingMode).toBe('off');
    expect(services.notifier.notifications).toMatchObject([
      { title: 'Alerts are off', body: expect.stringContaining('signed out') },
    ]);
  });

  it('stops GPS without a notification on sign-out', async () => {
    const { runtime, services } = await createMonitoringRuntime();

    await runtime.session.signOut();
    await flushPromises();

    expect(services.location.trackingMode).toBe('off');
    expect(services.notifier.notifications).toEqual([]);
  });
});

it('discards the position when the permission is revoked', async () => {
  const app = await createMonitoringRuntime();
  await driveThrough(app, [1056]);

  await app.services.location.setStatus({ permission: 'blocked' });

  expect(selectPosition(app.store.getState())).toBeNull();
});

it('returns no current position for an outdated fix', async () => {
  const { runtime, services } = await createTestRuntime();
  services.location.currentFix = {
    ...getOffsetPosition(0),
    accuracyFt: 30,
    ageMs: 60_000,
  };

  expect(await runtime.alertMonitor.getCurrentPosition()).toBeNull();
});
