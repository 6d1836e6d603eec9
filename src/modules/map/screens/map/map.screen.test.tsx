import { act, fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import { buildAddressFields } from '../../../../../test/builders';
import { driveThrough, getOffsetPosition } from '../../../../../test/driving';
import { FakeMapView } from '../../../../../test/fakes/map-view.fake';
import { pressButton } from '../../../../../test/render-app';
import { renderTab, shareAsOtherDriver } from '../../../../../test/sharing';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../../test/test-runtime';
import { saveAddress } from '../../../address/store/address.thunk';
import { createRegionAround } from '../../utils/region.util';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props;
}

function showSharedStops() {
  fireEvent(screen.getByLabelText('Show shared stops'), 'valueChange', true);
}

it('opens Address Detail from the card of an own pin', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map');
  await pressButton('Maple Court');
  await pressButton(/Details/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('opens Shared Detail from the card of a shared pin', async () => {
  shareAsOtherDriver(phone);
  await renderTab(phone, 'Map');
  showSharedStops();
  await pressButton('Shared: 52 Birch St');
  await pressButton(/Details/);

  expect(await screen.findByText('Shared by NightRoute')).toBeOnTheScreen();
});

it('requests no shared stops while the toggle is off', async () => {
  await renderTab(phone, 'Map');

  expect(
    phone.connection.requests.filter(({ path }) => path.startsWith('/entries')),
  ).toEqual([]);
});

it('loads the shared stops of the area that the driver pans to', async () => {
  const distantPosition = getOffsetPosition(100_000);
  shareAsOtherDriver(phone, distantPosition);
  await renderTab(phone, 'Map');
  showSharedStops();
  fireEvent(
    screen.getByTestId('map'),
    'regionChange',
    createRegionAround(distantPosition),
  );

  expect(
    await screen.findByRole('button', { name: 'Shared: 52 Birch St' }),
  ).toBeOnTheScreen();
});

it('draws one pin for an own address that is shared', async () => {
  phone.api.putAddress(phone.userId, { shared: true });
  shareAsOtherDriver(phone, getOffsetPosition(2000));
  await renderTab(phone, 'Map');
  showSharedStops();
  await screen.findByRole('button', { name: 'Shared: 52 Birch St' });

  expect(screen.getByRole('button', { name: 'Maple Court' })).toBeOnTheScreen();
});

it('draws the alert radius of the selected stop', async () => {
  phone.api.putAddress(phone.userId, { alertDistanceFt: 1320 });
  await renderTab(phone, 'Map');
  await pressButton('Maple Court');

  expect(getMapProps().circle.radiusFt).toBe(1320);
});

it('draws no radius for a stop whose alert is off', async () => {
  phone.api.putAddress(phone.userId, { alertEnabled: false });
  await renderTab(phone, 'Map');
  await pressButton('Maple Court');

  expect(getMapProps().circle).toBeNull();
});

it('zooms in on a cluster', async () => {
  phone.api.putAddress(phone.userId, {
    label: 'North',
    ...getOffsetPosition(200),
  });
  phone.api.putAddress(phone.userId, { label: 'South' });
  await renderTab(phone, 'Map');
  await pressButton('2 stops');

  expect(
    screen.getAllByRole('button', { name: /^(North|South)$/ }),
  ).toHaveLength(2);
});

it('lists the stops that have the same coordinates', async () => {
  phone.api.putAddress(phone.userId, { label: 'Unit 1' });
  phone.api.putAddress(phone.userId, { label: 'Unit 2' });
  await renderTab(phone, 'Map');
  await pressButton('2 stops');

  expect(screen.getAllByRole('button', { name: /Details/ })).toHaveLength(2);
});

it('recenters on the driver', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map');
  fireEvent(
    screen.getByTestId('map'),
    'regionChange',
    createRegionAround(getOffsetPosition(100_000)),
  );
  await pressButton('Center on my position');

  expect(
    await screen.findByRole('button', { name: 'Maple Court' }),
  ).toBeOnTheScreen();
});

it('moves the position on a GPS fix without reclustering', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map');
  const getClusters = jest.spyOn(Supercluster.prototype, 'getClusters');
  await act(() => driveThrough(phone, [100, 200]));

  expect(getMapProps().userPosition).toEqual(getOffsetPosition(200));
  expect(getClusters).not.toHaveBeenCalled();
});

it('does not rebuild the index when an edit changes nothing on the map', async () => {
  const { id } = phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map');
  const load = jest.spyOn(Supercluster.prototype, 'load');
  const fields = buildAddressFields({ privateNotes: 'Dog in the yard' });
  await act(() => phone.store.dispatch(saveAddress({ id, fields })));
  await act(() => phone.runtime.syncEngine.synchronize());

  expect(load).not.toHaveBeenCalled();
});

it('lists coordinates while offline', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map');
  await act(async () => phone.services.network.setOnline(false));

  expect(screen.getByText('42.37000, -71.10000')).toBeOnTheScreen();
});

it('opens an address by its coordinates without a map key', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map', { hasMap: false });
  await pressButton(/42\.37000, -71\.10000/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
