import { screen } from '@testing-library/react-native';
import { selectAddresses } from '../src/modules/address/store/address.selector';
import { pressButton, renderApp } from './render-app';
import { createTestRuntime } from './test-runtime';

export const CANDIDATE = {
  label: '18 Birch St, Alder Falls, OR 97000',
  street: '18 Birch St',
  lat: 42.001,
  lng: -71,
};
export const LOBBY = { label: 'Lobby', code: '1357' };
export const DOCK = { label: 'Dock', code: '9055*' };

export async function openNewAddress(options?) {
  const phone = await createTestRuntime();
  phone.api.state.geocodeCandidates = [CANDIDATE];
  await renderApp(phone, options);
  await pressButton('Add address');
  return phone;
}

export async function openSavedAddress(changes = {}) {
  const phone = await createTestRuntime();
  const address = phone.api.putAddress(phone.userId, changes);
  await renderApp(phone);
  await pressButton(/Maple Court/);
  await pressButton('Edit');
  return { ...phone, address };
}

export async function saveAndGetAddresses({ store }) {
  await pressButton('Save address');
  await screen.findByText('Address saved');
  return selectAddresses(store.getState());
}
