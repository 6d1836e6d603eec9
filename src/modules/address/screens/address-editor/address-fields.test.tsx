import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  DOCK,
  LOBBY,
  openNewAddress,
  openSavedAddress,
  saveAndGetAddresses,
} from '../../../../../test/address-editor';
import { fillField, pressButton } from '../../../../../test/render-app';

async function toggleSwitch(name, value) {
  await act(async () => {
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  });
}

describe('fields', () => {
  it('replaces a pasted line break in a code with a space', async () => {
    const phone = await openSavedAddress();

    await fillField('Gate code', '12\n34');

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { gateCode: '12 34' },
    ]);
  });

  it('removes an extra code', async () => {
    const phone = await openSavedAddress({ extraCodes: [LOBBY, DOCK] });

    await pressButton('Remove extra code 1');

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { extraCodes: [DOCK] },
    ]);
  });

  it('offers no eleventh extra code', async () => {
    await openSavedAddress({ extraCodes: Array(9).fill(LOBBY) });

    await pressButton('Add another code');

    expect(screen.queryByText('Add another code')).toBeNull();
  });

  it('turns the alert off', async () => {
    const phone = await openSavedAddress();

    await toggleSwitch('Alert me on approach', false);

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { alertEnabled: false },
    ]);
  });

  it('overrides the alert distance', async () => {
    const phone = await openSavedAddress();
    await pressButton(/^Alert distance/);

    await userEvent.press(await screen.findByRole('radio', { name: '0.5 mi' }));

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { alertDistanceFt: 2640 },
    ]);
  });

  it('shares the address after confirmation', async () => {
    const phone = await openSavedAddress();
    await toggleSwitch('Share access info', true);

    await pressButton('Share access info');

    expect(await saveAndGetAddresses(phone)).toMatchObject([{ shared: true }]);
  });
});

describe('errors', () => {
  it('requires a label and a pin', async () => {
    await openNewAddress();

    await pressButton('Save address');

    expect(
      await screen.findByText('Give this stop a label.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/place the pin\.$/)).toBeOnTheScreen();
  });

  it('rejects a code over 40 characters', async () => {
    await openSavedAddress();
    await fillField('Gate code', '1'.repeat(41));

    await pressButton('Save address');

    expect(
      await screen.findByText('Use 40 characters or fewer.'),
    ).toBeOnTheScreen();
  });

  it('requires the code of a named extra code', async () => {
    await openSavedAddress({ extraCodes: [LOBBY] });
    await fillField('Extra code 1', '');

    await pressButton('Save address');

    expect(await screen.findByText('Enter the code.')).toBeOnTheScreen();
  });

  it('says that the position is unavailable', async () => {
    await openNewAddress();

    await pressButton('Use my current location');

    expect(
      await screen.findByText(/^Your location isn’t available/),
    ).toBeOnTheScreen();
  });

  it('says that the street search is offline', async () => {
    const { services } = await openNewAddress();
    await act(async () => services.network.setOnline(false));

    await fillField('Street', '18 birch');

    expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
  });

  it('repeats a failed street search on Retry', async () => {
    const { api } = await openNewAddress();
    const geocodeRoute = api.routes['GET /geocode'];
    api.routes['GET /geocode'] = () => ({ status: 503 });
    await fillField('Street', '18 birch');
    await screen.findByRole('button', { name: 'Retry' });
    api.routes['GET /geocode'] = geocodeRoute;

    await pressButton('Retry');

    expect(await screen.findByText('18 Birch St')).toBeOnTheScreen();
  });

  it('stays open with the typed text when the write fails', async () => {
    const { services } = await openSavedAddress();
    await fillField('Gate code', '9900');
    services.storage.remainingWriteCount = 0;

    await pressButton('Save address');

    expect(
      await screen.findByText(/couldn’t store the change/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('9900')).toBeOnTheScreen();
  });
});
