import { act, screen } from '@testing-library/react-native';
import {
  createMonitoringRuntime,
  driveThrough,
  getOffsetPosition,
  getSpokenTexts,
} from '../../../../../test/driving';
import { pressButton, renderApp } from '../../../../../test/render-app';

async function renderDriveScreen(distancesFt: number[]) {
  const app = await createMonitoringRuntime([
    { instructions: 'Use the north gate.' },
    {
      label: 'Riverside Lofts',
      gateCode: '0071*',
      ...getOffsetPosition(-1600),
    },
  ]);
  await driveThrough(app, distancesFt);
  await renderApp(app);
  await pressButton(/Alerts on/);
  return app;
}

it('shows the distance, code and instructions of the nearest stop', async () => {
  await renderDriveScreen([480]);

  for (const text of [
    'Approaching',
    '480 ft',
    '#4821',
    'Use the north gate.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the next stop', async () => {
  await renderDriveScreen([480]);

  expect(screen.getByRole('button', { name: 'Also near' })).toHaveTextContent(
    /Riverside Lofts.*0\.4 mi/,
  );
});

it('switches to the stop that becomes the nearest', async () => {
  const app = await renderDriveScreen([480]);

  await act(() => driveThrough(app, [-1550]));

  expect(screen.getByText('0071*')).toBeOnTheScreen();
});

it('speaks the code again on Repeat', async () => {
  const app = await renderDriveScreen([480, 300]);

  await pressButton('Repeat');

  expect(getSpokenTexts(app)[1]).toBe(
    'Approaching Maple Court, 300 feet. Gate code: pound, 4, 8, 2, 1',
  );
});

it('explains why Repeat is not spoken on a silenced phone', async () => {
  const { services } = await renderDriveScreen([480]);
  services.speech.isDeviceSilenced = true;

  await pressButton('Repeat');

  expect(await screen.findByText(/Turn the sound on/)).toBeOnTheScreen();
});

it('keeps the screen awake until it closes', async () => {
  const { services } = await renderDriveScreen([480]);
  expect(services.wakeLock.isHeld).toBe(true);

  await pressButton('Close');

  expect(services.wakeLock.isHeld).toBe(false);
});

it('starts alerts that are off', async () => {
  const { runtime, services } = await renderDriveScreen([480]);
  await act(() => runtime.alertMonitor.stopMonitoring());

  await pressButton('Alerts are off · Start');

  expect(services.location.trackingMode).toBe('background');
});

it('opens the editor on "Save here"', async () => {
  await renderDriveScreen([480]);

  await pressButton('Save here');

  expect(await screen.findByText('New address')).toBeOnTheScreen();
});

it('reports no stops nearby when the nearest is over 2 miles away', async () => {
  await renderDriveScreen([15_840]);

  expect(screen.getByText('No stops nearby')).toBeOnTheScreen();
  expect(screen.getByText(/Maple Court, 3\.0 mi away/)).toBeOnTheScreen();
});

it('reports the search for a position before the first fix', async () => {
  await renderDriveScreen([]);

  expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
});

it('reports a weak signal when accuracy is worse than 150 ft', async () => {
  const app = await renderDriveScreen([480]);

  await act(() => driveThrough(app, [480], 200));

  expect(screen.getByText('GPS weak')).toBeOnTheScreen();
});

it('offers to turn on location when the permission is revoked', async () => {
  const { services } = await renderDriveScreen([480]);

  await act(() => services.location.setStatus({ permission: 'denied' }));

  expect(
    screen.getByRole('button', { name: 'Turn on location' }),
  ).toBeOnTheScreen();
});
