import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
} from '../../../../../test/render-app';
import { createTestRuntime } from '../../../../../test/test-runtime';
import { selectAddresses } from '../../store/address.selector';

const CANDIDATE = {
  label: '18 Birch St, Alder Falls, OR 97000',
  street: '18 Birch St',
  lat: 42.001,
  lng: -71,
};
const OTHER_CANDIDATE = {
  label: '7 Canal St, Alder Falls, OR 97000',
  street: '7 Canal St',
  lat: 42.02,
  lng: -71,
};
const LOBBY = { label: 'Lobby', code: '1357' };
const DOCK = { label: 'Dock', code: '9055*' };

async function openNewAddress(options?) {
  const phone = await createTestRuntime();
  phone.api.state.geocodeCandidates = [CANDIDATE];
  await renderApp(phone, options);
  await pressButton('Add address');
  return phone;
}

async function openSavedAddress(changes = {}) {
  const phone = await createTestRuntime();
  const address = phone.api.putAddress(phone.userId, changes);
  await renderApp(phone);
  await pressButton(/Maple Court/);
  await pressButton('Edit');
  return { ...phone, address };
}

async function chooseCandidate({ street } = CANDIDATE) {
  await fillField('Street', street.toLowerCase());
  await pressButton(new RegExp(`^${street}`));
}

async function saveAndGetAddresses({ store }) {
  await pressButton('Save address');
  await screen.findByText('Address saved');
  return selectAddresses(store.getState());
}

async function toggleSwitch(name, value) {
  await act(async () => {
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  });
}

describe('a new address', () => {
  it('appears in the list with its code and distance after a candidate is saved', async () => {
    const phone = await openNewAddress();
    await act(() => phone.services.location.emitFix({ lat: 42, lng: -71 }));
    await chooseCandidate();
    await fillField('Gate code', '#4821');

    await pressButton('Save address');

    expect(await screen.findByText('#4821')).toBeOnTheScreen();
    expect(screen.getByText('360 ft')).toBeOnTheScreen();
  });

  it('moves a unit typed after the street to the building field', async () => {
    const phone = await openNewAddress();
    phone.api.routes['GET /geocode'] = () => ({
      status: 200,
      data: [CANDIDATE],
    });
    await fillField('Street', '18 birch st apt 4B');

    await pressButton(/^18 Birch St/);

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { street: '18 Birch St', unitInfo: 'apt 4B' },
    ]);
  });

  it('takes the coordinates of a dragged pin', async () => {
    const phone = await openNewAddress();
    await chooseCandidate();

    await act(async () =>
      fireEvent(screen.getByTestId('map'), 'markerDragEnd', {
        lat: 42.002,
        lng: -71.003,
      }),
    );

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { lat: 42.002, lng: -71.003 },
    ]);
  });

  it('takes the coordinates of a tap on the map when no candidate matches', async () => {
    const phone = await openNewAddress();
    await fillField('Label', 'Quarry');
    await fillField('Street', 'zzqx');
    await screen.findByText('No matching address');

    await act(async () =>
      fireEvent(screen.getByTestId('map'), 'press', { lat: 42.5, lng: -71.5 }),
    );

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { street: 'zzqx', lat: 42.5, lng: -71.5 },
    ]);
  });

  it('replaces the suggested label when another candidate is chosen', async () => {
    const phone = await openNewAddress();
    phone.api.state.geocodeCandidates.push(OTHER_CANDIDATE);
    await chooseCandidate();

    await chooseCandidate(OTHER_CANDIDATE);

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('7 Canal St');
  });

  it('keeps a typed label when a candidate is chosen', async () => {
    await openNewAddress();
    await fillField('Label', 'Birchwood');

    await chooseCandidate();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Birchwood');
  });

  it('ignores a position that arrives after a candidate was chosen', async () => {
    const phone = await openNewAddress();
    let resolvePosition;
    phone.runtime.alertMonitor.getCurrentPosition = () =>
      new Promise(resolve => (resolvePosition = resolve));
    await pressButton('Use my current location');
    await chooseCandidate();

    await act(async () => resolvePosition({ lat: 42.5, lng: -71.5 }));

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { lat: CANDIDATE.lat, lng: CANDIDATE.lng },
    ]);
  });

  it('takes its street and label from the current position', async () => {
    const phone = await openNewAddress();
    await act(() =>
      phone.services.location.emitFix({ lat: 42.0011, lng: -71 }),
    );

    await pressButton('Use my current location');

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { label: '18 Birch St', street: '18 Birch St', lat: 42.0011 },
    ]);
  });

  it('is saved from the position alone, offline and without a map', async () => {
    const phone = await openNewAddress({ hasMap: false });
    await act(async () => phone.services.network.setOnline(false));
    await act(() => phone.services.location.emitFix({ lat: 42.5, lng: -71 }));

    await pressButton('Use my current location');

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { label: '42.50000, -71.00000', lat: 42.5 },
    ]);
  });

  it('trims codes and omits blank extra codes', async () => {
    const phone = await openNewAddress();
    await chooseCandidate();
    await pressButton('Add another code');
    await pressButton('Add another code');

    await fillField('Extra code 2', ' 0071* ');

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { extraCodes: [{ label: '', code: '0071*' }] },
    ]);
  });
});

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

describe('a saved address', () => {
  it('is sent without `shared` when the toggle is unchanged', async () => {
    const phone = await openSavedAddress({ shared: true });
    await fillField('Private notes', 'Dog in the yard');

    await saveAndGetAddresses(phone);

    const { body } = phone.connection.requests.find(
      request => request.method === 'PUT',
    );
    expect(body).not.toHaveProperty('shared');
  });

  it('is not written when nothing changed', async () => {
    const phone = await openSavedAddress({ extraCodes: [LOBBY] });

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { updatedAt: phone.address.updatedAt },
    ]);
  });

  it('closes without confirmation when nothing changed', async () => {
    await openSavedAddress({ extraCodes: [LOBBY] });

    await pressButton('Close');

    expect(screen.queryByText('Edit address')).toBeNull();
  });

  it('warns that the pin has not moved when only the street text changes', async () => {
    await openSavedAddress();

    await fillField('Street', '18 birch');

    expect(await screen.findByText(/The pin hasn’t moved/)).toBeOnTheScreen();
  });

  it('keeps the edits when discarding is cancelled', async () => {
    await openSavedAddress();
    await fillField('Gate code', '9900');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('9900')).toBeOnTheScreen();
  });

  it('is unchanged after its edits are discarded', async () => {
    await openSavedAddress({ gateCode: '1100' });
    await fillField('Gate code', '9900');
    await pressButton('Close');

    await pressButton('Discard changes');

    expect(
      await screen.findByRole('button', { name: 'Copy Gate code: 1 1 0 0' }),
    ).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openSavedAddress();
    await pressButton('Delete address');

    await pressButton('Delete');

    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });
});

describe('a change from another phone while the editor is open', () => {
  async function pullEdit({ api, userId, address, runtime }, changes) {
    api.putAddress(userId, { ...address, ...changes });
    await act(() => runtime.syncEngine.synchronize());
  }

  async function pullDeletion({ address, runtime }) {
    await runtime.apiClient.delete(`/addresses/${address.id}`, {
      params: {
        updatedAt: new Date(Date.parse(address.updatedAt) + 1).toISOString(),
      },
    });
    await act(() => runtime.syncEngine.synchronize());
  }

  it('is kept in the fields that the driver did not edit', async () => {
    const phone = await openSavedAddress();
    const changes = { gateCode: '7000', extraCodes: [DOCK], lat: 42.5 };
    await fillField('Private notes', 'Dog in the yard');

    await pullEdit(phone, changes);

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { ...changes, privateNotes: 'Dog in the yard' },
    ]);
  });

  it('is overwritten in a field that the driver edited', async () => {
    const phone = await openSavedAddress();
    await fillField('Gate code', '9900');

    await pullEdit(phone, { gateCode: '7000' });

    expect(await saveAndGetAddresses(phone)).toMatchObject([
      { gateCode: '9900' },
    ]);
  });

  it('is reported when it deletes the address', async () => {
    const phone = await openSavedAddress();

    await pullDeletion(phone);

    expect(screen.getByText(/^Deleted on another phone/)).toBeOnTheScreen();
  });

  it('is undone by saving when it deleted the address, which becomes private', async () => {
    const phone = await openSavedAddress({ shared: true });
    await fillField('Gate code', '9900');
    await pullDeletion(phone);

    await saveAndGetAddresses(phone);
    await act(() => phone.runtime.syncEngine.synchronize());

    expect(phone.api.getAddresses(phone.userId)).toMatchObject([
      { label: 'Maple Court', gateCode: '9900', shared: false },
    ]);
  });
});
