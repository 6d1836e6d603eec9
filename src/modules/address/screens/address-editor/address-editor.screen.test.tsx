import { act, fireEvent, screen } from '@testing-library/react-native';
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

async function openNewAddress(options?) {
  const phone = await createTestRuntime();
  phone.api.state.geocodeCandidates = [CANDIDATE];
  await renderApp(phone, options);
  await pressButton('Add address');
  return phone;
}

async function openSavedAddress(changes = {}) {
  const phone = await createTestRuntime();
  phone.api.putAddress(phone.userId, changes);
  await renderApp(phone);
  await pressButton(/Maple Court/);
  await pressButton('Edit');
  return phone;
}

async function chooseCandidate() {
  await fillField('Street', '18 birch');
  await pressButton(/^18 Birch St/);
}

async function saveAndGetAddresses({ store }) {
  await pressButton('Save address');
  await screen.findByText('Address saved');
  return selectAddresses(store.getState());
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

  it('says that the street search is offline', async () => {
    const { services } = await openNewAddress();
    await act(async () => services.network.setOnline(false));

    await fillField('Street', '18 birch');

    expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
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
