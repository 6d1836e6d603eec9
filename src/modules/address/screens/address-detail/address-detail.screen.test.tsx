import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../../test/render-app';
import { createTestRuntime } from '../../../../../test/test-runtime';
import { deleteAddresses } from '../../store/address.thunk';

async function openDetail(changes = {}) {
  const phone = await createTestRuntime();
  phone.api.putAddress(phone.userId, changes);
  await renderApp(phone);
  await pressButton(/Maple Court/);
  return { ...phone, address: phone.api.getAddresses(phone.userId)[0] };
}

it('shows the instructions and the private notes', async () => {
  await openDetail({ instructions: 'North gate', privateNotes: 'Dog' });

  expect(screen.getByText('North gate')).toBeOnTheScreen();
  expect(screen.getByText('Dog')).toBeOnTheScreen();
});

it('shows the distance from the latest fix', async () => {
  const { services } = await openDetail({ lat: 42.001, lng: -71 });

  await act(() => services.location.emitFix({ lat: 42, lng: -71 }));

  expect(screen.getByText('360 ft')).toBeOnTheScreen();
});

it('shows the Shared badge on a shared address', async () => {
  await openDetail({ shared: true });

  expect(screen.getByText('Shared')).toBeOnTheScreen();
});

it('copies the gate code, whose label is read character by character', async () => {
  const { services } = await openDetail({ gateCode: '#0482' });

  await pressButton('Copy Gate code: # 0 4 8 2');

  expect(services.clipboard.copiedTexts).toEqual(['#0482']);
});

it('copies an extra code', async () => {
  const { services } = await openDetail({
    extraCodes: [{ label: 'Lobby', code: '1357' }],
  });

  await pressButton(/Copy Lobby/);

  expect(services.clipboard.copiedTexts).toEqual(['1357']);
});

it('passes the coordinates to the map app', async () => {
  const { services } = await openDetail({ lat: 42.5, lng: -71.25 });

  await pressButton('Navigate');

  expect(services.links.destinations).toEqual([{ lat: 42.5, lng: -71.25 }]);
});

it('reports that no map app could open the address', async () => {
  const { services } = await openDetail();
  jest
    .spyOn(services.links, 'openDirections')
    .mockRejectedValue(new Error('No handler'));

  await pressButton('Navigate');

  expect(
    await screen.findByText('No map app could open this address.'),
  ).toBeOnTheScreen();
});

it('unshares a shared address', async () => {
  const { api, userId, runtime } = await openDetail({ shared: true });

  await pressButton('Unshare');
  await act(() => runtime.syncEngine.synchronize());

  expect(api.getAddresses(userId)).toMatchObject([{ shared: false }]);
});

it('says so when the open address is deleted', async () => {
  const { store, address } = await openDetail();

  await act(() => store.dispatch(deleteAddresses([address.id])));

  expect(screen.getByText('This address was deleted')).toBeOnTheScreen();
});
