import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CANDIDATE,
  openNewAddress,
  saveAndGetAddresses,
} from '../../../../../test/address-editor';
import { fillField, pressButton } from '../../../../../test/render-app';

const OTHER_CANDIDATE = {
  label: '7 Canal St, Alder Falls, OR 97000',
  street: '7 Canal St',
  lat: 42.02,
  lng: -71,
};

async function chooseCandidate({ street } = CANDIDATE) {
  await fillField('Street', street.toLowerCase());
  await pressButton(new RegExp(`^${street}`));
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
