import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  addImportDraft,
  saveAddressAndSync,
} from '../../../../../test/phone-actions';
import {
  fillField,
  pressButton,
  renderApp,
} from '../../../../../test/render-app';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../../test/test-runtime';
import { selectSettings } from '../../store/settings.selector';

async function openSettings(existingPhone?: TestRuntime) {
  const phone = existingPhone ?? (await createTestRuntime());
  await renderApp(phone);
  await pressButton('Settings');
  return phone;
}

async function chooseOption(row: RegExp, option: string | RegExp) {
  await pressButton(row);
  await userEvent.press(await screen.findByRole('radio', { name: option }));
}

function getServerUser({ api, userId }: TestRuntime) {
  return api.state.users.get(userId);
}

it('changes the language at once', async () => {
  await openSettings();

  await chooseOption(/^Language/, /Español/);

  expect(await screen.findByText('Alertas de voz')).toBeOnTheScreen();
});

it('shows the alert distance in the chosen units', async () => {
  await openSettings();

  await chooseOption(/^Units/, /Metric/);

  expect(await screen.findByText('161 m')).toBeOnTheScreen();
});

it('explains when the arrival alert is skipped', async () => {
  await openSettings();

  expect(
    await screen.findByText(/GPS accuracy is worse than 150 ft/),
  ).toBeOnTheScreen();
});

it('saves the appearance to the account', async () => {
  const phone = await openSettings();

  await chooseOption(/^Appearance/, /Dark/);

  await waitFor(() =>
    expect(getServerUser(phone)?.settings.appearance).toBe('dark'),
  );
});

it.each([
  ['Voice alerts', 'voiceEnabled'],
  ['Background alerts', 'backgroundAlerts'],
] as const)('turns %s off', async (label, settingName) => {
  const { store } = await openSettings();
  const toggle = await screen.findByLabelText(label);

  await act(async () => fireEvent(toggle, 'valueChange', false));

  expect(selectSettings(store.getState())[settingName]).toBe(false);
});

it('saves the default alert distance to the account', async () => {
  const phone = await openSettings();

  await chooseOption(/^Alert distance/, /0\.25 mi/);

  await waitFor(() =>
    expect(getServerUser(phone)?.settings.defaultAlertFt).toBe(1320),
  );
});

it('speaks a test alert on a silenced phone when asked to', async () => {
  const { services } = await openSettings();
  services.speech.isDeviceSilenced = true;
  const toggle = await screen.findByLabelText('Speak even when silenced');

  fireEvent(toggle, 'valueChange', true);
  await pressButton('Test alert');

  await waitFor(() => expect(services.speech.utterances).toHaveLength(1));
});

it('changes the display name', async () => {
  await openSettings();

  await pressButton(/^Edit display name/);
  await fillField('Display name', 'Night Route');
  await pressButton('Save name');

  expect(await screen.findByText('Night Route')).toBeOnTheScreen();
});

it('says on the Privacy page that location history is never kept', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(
    await screen.findByText(/location history is never kept/),
  ).toBeOnTheScreen();
});

it('warns before a sign-out discards a pending edit', async () => {
  const phone = await createTestRuntime();
  phone.services.network.setOnline(false);
  await saveAddressAndSync(phone);
  await openSettings(phone);

  await pressButton('Sign out');
  await screen.findByText('1 change hasn’t synced and will be lost.');
  await pressButton('Sign out anyway');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('warns before a sign-out discards an import draft', async () => {
  const phone = await createTestRuntime();
  addImportDraft(phone);
  await openSettings(phone);

  await pressButton('Sign out');

  expect(
    await screen.findByText(
      '1 imported address has no pin yet and will be lost.',
    ),
  ).toBeOnTheScreen();
});

it('deletes the account after a confirmation', async () => {
  const phone = await openSettings();

  await pressButton('Delete account');
  await pressButton('Delete everything');

  await screen.findByText('Your account and its addresses were deleted.');
  expect(getServerUser(phone)).toBeUndefined();
});

it('says when the account cannot be deleted offline', async () => {
  const { services } = await openSettings();
  services.network.isOnline = false;

  await pressButton('Delete account');
  await pressButton('Delete everything');

  expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
});
