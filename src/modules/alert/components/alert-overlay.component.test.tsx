import { act, screen } from '@testing-library/react-native';
import {
  createMonitoringRuntime,
  driveThrough,
} from '../../../../test/driving';
import { pressButton, renderApp } from '../../../../test/render-app';

const PRIVATE_NOTES = 'Dog in the yard';

describe('a pressed notification', () => {
  it('opens its address', async () => {
    const app = await createMonitoringRuntime([
      { privateNotes: PRIVATE_NOTES },
    ]);
    await renderApp(app);

    await act(async () => app.services.notifier.emitPress(app.addressIds[0]!));

    expect(await screen.findByText(PRIVATE_NOTES)).toBeOnTheScreen();
  });

  it('opens its address on a cold start', async () => {
    const app = await createMonitoringRuntime([
      { privateNotes: PRIVATE_NOTES },
    ]);
    app.services.notifier.emitPress(app.addressIds[0]!);

    await renderApp(app);

    expect(await screen.findByText(PRIVATE_NOTES)).toBeOnTheScreen();
  });

  it('says so when its address was deleted', async () => {
    const app = await createMonitoringRuntime();
    await renderApp(app);

    await act(async () => app.services.notifier.emitPress('deleted-id'));

    expect(await screen.findByText(/no longer saved/)).toBeOnTheScreen();
  });
});

describe('the in-app alert', () => {
  async function renderApproach(permission: 'granted' | 'denied') {
    const app = await createMonitoringRuntime([
      { privateNotes: PRIVATE_NOTES },
    ]);
    app.services.notifier.permission = permission;
    await renderApp(app);
    await act(() => driveThrough(app, [500]));
  }

  it('opens its address when notifications are denied', async () => {
    await renderApproach('denied');

    await pressButton(/Approaching Maple Court/);

    expect(await screen.findByText(PRIVATE_NOTES)).toBeOnTheScreen();
  });

  it('is absent when the notification was posted', async () => {
    await renderApproach('granted');

    expect(screen.queryByText('Approaching Maple Court')).not.toBeOnTheScreen();
  });

  it('disappears after 30 s', async () => {
    await renderApproach('denied');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.queryByText('Approaching Maple Court')).not.toBeOnTheScreen();
  });
});
