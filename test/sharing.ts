import { act, screen, userEvent } from '@testing-library/react-native';
import type { AddressWrite, SharedEntry } from '../src/core/api/api.types';
import { buildAddressFields } from './builders';
import { getOffsetPosition } from './driving';
import { renderApp } from './render-app';
import type { TestRuntime } from './test-runtime';

export function buildEntry(changes: Partial<SharedEntry> = {}): SharedEntry {
  const { street, lat, lng, unitInfo, gateCode, extraCodes, instructions } =
    buildAddressFields();
  return {
    id: 'entry-1',
    contributorId: 'user-1',
    contributorName: 'NightRoute',
    sourceAddressId: 'address-1',
    street,
    lat,
    lng,
    geohash5: 'drt2y',
    unitInfo,
    gateCode,
    extraCodes,
    instructions,
    confirmations: 0,
    reports: 0,
    status: 'active',
    lastConfirmedAt: null,
    updatedAt: '2027-01-10T12:00:00.000Z',
    isOwn: false,
    confirmedByMe: false,
    reportedByMe: false,
    ...changes,
  };
}

/** Shares an address of another driver, and returns the server's row of its entry. */
export function shareAsOtherDriver(
  { api }: TestRuntime,
  changes: Partial<AddressWrite> = {},
) {
  const { user } = api.createSession('night@example.com', 'NightRoute');
  const address = api.putAddress(user.id, {
    street: '52 Birch St',
    gateCode: '#7305',
    ...getOffsetPosition(820),
    ...changes,
    shared: true,
  });
  return api.state.entryRows.get(address.sharedEntryId!)!;
}

/** Renders the app with the driver at the default position of `buildAddressFields`. */
export async function renderTab(
  phone: TestRuntime,
  tabName: string,
  options?: { hasMap: boolean },
) {
  await renderApp(phone, options);
  await act(() => phone.services.location.emitFix(getOffsetPosition(0)));
  await userEvent.press(screen.getByLabelText(tabName));
}

export async function selectSegment(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export function getRequests({ connection }: TestRuntime, path: string) {
  return connection.requests.filter(request => request.path === path);
}
