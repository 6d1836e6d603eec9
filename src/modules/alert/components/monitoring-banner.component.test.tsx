import {
  act,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createMonitoringRuntime,
  driveThrough,
} from '../../../../test/driving';
import { pressButton, renderApp } from '../../../../test/render-app';
import { createTestRuntime } from '../../../../test/test-runtime';
import { updateSettings } from '../../settings/store/settings.thunk';

async function renderFirstLaunch() {
  const app = await createTestRuntime();
  app.services.notifier.permission = 'notAsked';
  await app.services.location.setStatus({ permission: 'notAsked' });
  await renderApp(app);
  return app;
}

async function renderMonitoring() {
  const app = await createMonitoringRuntime();
  await driveThrough(app, [640]);
  await renderApp(app);
  return app;
}

/** Jest runs no closing animation, so the previous sheet can still be mounted. */
async function answerSheet(title: string, buttonName = 'Continue') {
  const button = await waitFor(() => {
    const sheet = screen.getAllByLabelText(title).at(-1)!;
    return within(sheet).getByRole('button', { name: buttonName });
  });
  await userEvent.press(button);
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

describe('starting', () => {
  it('shows no system prompt when the explanation is declined', async () => {
    const { services } = await renderFirstLaunch();

    await pressButton('Start alerts');
    await answerSheet('Use your location', 'Not now');

    expect(services.location.permissionRequests).toEqual([]);
    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  it('explains location, notifications and background location in order', async () => {
    const { services } = await renderFirstLaunch();

    await pressButton('Start alerts');
    await answerSheet('Use your location');
    await answerSheet('See the code over your map');
    await answerSheet('Get alerts while you navigate');

    expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
    expect(services.notifier.permission).toBe('granted');
    expect(services.location.trackingMode).toBe('background');
  });

  it('reads foreground-only when background location is denied', async () => {
    const { services } = await renderFirstLaunch();
    services.notifier.permission = 'granted';
    services.location.promptResults.background = 'foreground';

    await pressButton('Start alerts');
    await answerSheet('Use your location');
    await answerSheet('Get alerts while you navigate');

    expect(screen.getByText('Alerts on · foreground only')).toBeOnTheScreen();
    expect(services.location.trackingMode).toBe('foreground');
  });
});

describe('while monitoring', () => {
  it('shows the nearest stop and its distance', async () => {
    await renderMonitoring();

    expect(
      screen.getByRole('button', { name: /nearest stop/ }),
    ).toHaveTextContent(/Maple Court· 640 ft/);
  });

  it('stops on Stop', async () => {
    await renderMonitoring();

    await pressButton('Stop alerts');

    expect(await screen.findByText('Alerts are off')).toBeOnTheScreen();
  });

  it('says that it turned off after 12 hours', async () => {
    const app = await renderMonitoring();
    jest.setSystemTime(Date.now() + 12 * 60 * 60_000);

    await act(() => driveThrough(app, [640]));

    expect(screen.getByText('Turned off after 12 hours')).toBeOnTheScreen();
  });

  it.each([
    [{ permission: 'notAsked' }, /Allow location/],
    [{ permission: 'denied' }, /Location was denied/],
    [{ permission: 'blocked' }, /Location is blocked/],
    [{ isPrecise: false }, /Approximate location/],
    [{ isEnabled: false }, /Location is switched off/],
  ] as const)(
    'reports the location status %p',
    async (status, expectedText) => {
      const { services } = await renderMonitoring();

      await act(() => services.location.setStatus(status));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('opens the system settings for a blocked permission', async () => {
    const { services } = await renderMonitoring();
    await act(() => services.location.setStatus({ permission: 'blocked' }));

    await pressButton('Fix');
    await answerSheet('Location is blocked', 'Open phone settings');

    expect(services.links.settingsOpenCount).toBe(1);
  });

  it('opens the system settings after the background prompt was refused', async () => {
    const { services } = await renderMonitoring();
    services.location.promptResults.background = 'foreground';
    await act(() => services.location.setStatus({ permission: 'foreground' }));
    await pressButton('Fix');
    await answerSheet('Get alerts while you navigate');

    await pressButton('Fix');
    await answerSheet('Get alerts while you navigate', 'Open phone settings');

    expect(services.links.settingsOpenCount).toBe(1);
  });

  it('turns background alerts back on from their notice', async () => {
    const { store, services } = await renderMonitoring();
    await act(async () =>
      store.dispatch(updateSettings({ backgroundAlerts: false })),
    );

    await pressButton('Turn on');

    expect(services.location.trackingMode).toBe('background');
  });

  it('reports denied notifications on resume', async () => {
    const { services } = await renderMonitoring();
    services.notifier.permission = 'denied';

    await act(async () => services.lifecycle.setForeground(true));

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it('reports no signal from 30 s without a fix until the next fix', async () => {
    const app = await renderMonitoring();

    await advanceSeconds(30);
    expect(screen.getByText(/No GPS signal/)).toBeOnTheScreen();

    await act(() => driveThrough(app, [640]));
    expect(screen.queryByText(/No GPS signal/)).not.toBeOnTheScreen();
  });

  it('reports a silenced phone until "Speak anyway" is pressed', async () => {
    const { services } = await renderMonitoring();
    services.speech.isDeviceSilenced = true;

    await advanceSeconds(5);
    expect(screen.getByText(/Phone is silenced/)).toBeOnTheScreen();

    await pressButton('Speak anyway');
    expect(screen.queryByText(/Phone is silenced/)).not.toBeOnTheScreen();
  });

  it('reports a speech failure', async () => {
    const app = await renderMonitoring();
    jest.spyOn(app.services.speech, 'speak').mockRejectedValue(new Error());

    await act(() => driveThrough(app, [500]));

    expect(screen.getByText(/Voice isn’t working/)).toBeOnTheScreen();
  });
});
