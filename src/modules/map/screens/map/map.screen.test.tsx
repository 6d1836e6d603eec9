import { act, fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import { buildAddressFields } from '../../../../../test/builders';
import { driveThrough, getOffsetPosition } from '../../../../../test/driving';
import { FakeMapView } from '../../../../../test/fakes/map-view.fake';
import { pressButton } from '../../../../../test/render-app';
import {
  getRequests,
  renderTab,
  shareAsOtherDriver,
} from '../../../../../test/sharing';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../../test/test-runtime';
import type { MapMarker, MapRegion } from '../../../../core/services';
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

function moveMap(region: MapRegion) {
  fireEvent(screen.getByTestId('map'), 'regionChange', region);
}

function getMarkerKinds() {
  return getMapProps().markers.map((marker: MapMarker) => marker.kind);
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

it('shows the shared stops on a press of the toggle label', async () => {
  shareAsOtherDriver(phone);
  await renderTab(phone, 'Map');
  fireEvent.press(screen.getByText('Shared', { includeHiddenElements: true }));

  expect(
    await screen.findByRole('button', { name: 'Shared: 52 Birch St' }),
  ).toBeOnTheScreen();
});

it('requests no shared stops while the toggle is off', async () => {
  await renderTab(phone, 'Map');

  expect(getRequests(phone, '/entries/nearby')).toEqual([]);
});

it('loads the shared stops of the area that the driver pans to', async () => {
  const distantPosition = getOffsetPosition(100_000);
  shareAsOtherDriver(phone, distantPosition);
  await renderTab(phone, 'Map');
  showSharedStops();
  moveMap(createRegionAround(distantPosition));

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

  expect(getMarkerKinds().sort()).toEqual(['own', 'shared']);
});

it('asks the driver to zoom in when the region exceeds the search radius', async () => {
  await renderTab(phone, 'Map');
  showSharedStops();
  moveMap({ ...getOffsetPosition(0), latDelta: 1, lngDelta: 1 });

  expect(
    await screen.findByText('Zoom in for more shared stops'),
  ).toBeOnTheScreen();
});

it('says when the shared stops could not be loaded', async () => {
  phone.connection.intercept = (request, forward) =>
    request.path === '/entries/nearby' ? null : forward();
  await renderTab(phone, 'Map');
  showSharedStops();

  expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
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
  moveMap(createRegionAround(getOffsetPosition(100_000)));
  await pressButton('Center on my position');

  expect(
    await screen.findByRole('button', { name: 'Maple Court' }),
  ).toBeOnTheScreen();
});

it('recenters without waiting for another fix', async () => {
  phone.api.putAddress(phone.userId, {});
  phone.services.location.getCurrentFix = () => new Promise(() => {});
  await renderTab(phone, 'Map');
  moveMap(createRegionAround(getOffsetPosition(100_000)));
  await pressButton('Center on my position');

  expect(
    await screen.findByRole('button', { name: 'Maple Court' }),
  ).toBeOnTheScreen();
});

it('says that there is no position after the driver enables location', async () => {
  await phone.services.location.setStatus({ permission: 'notAsked' });
  await renderTab(phone, 'Map');
  phone.services.location.currentFix = null;
  await pressButton('Center on my position');
  await pressButton('Continue');

  expect(await screen.findByText('Can’t find your position')).toBeOnTheScreen();
});

it('shows a distant address on "Show all my addresses"', async () => {
  phone.api.putAddress(phone.userId, getOffsetPosition(100_000));
  await renderTab(phone, 'Map');
  await pressButton('Show all my addresses');

  expect(screen.getByRole('button', { name: 'Maple Court' })).toBeOnTheScreen();
});

it('moves the position on a GPS fix', async () => {
  await renderTab(phone, 'Map');
  await act(() => driveThrough(phone, [200]));

  expect(getMapProps().userPosition).toEqual(getOffsetPosition(200));
});

it('does not recluster on a GPS fix', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map');
  const getClusters = jest.spyOn(Supercluster.prototype, 'getClusters');
  await act(() => driveThrough(phone, [100, 200]));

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

it('lists the nearest stop first without a map key', async () => {
  phone.api.putAddress(phone.userId, getOffsetPosition(2000));
  shareAsOtherDriver(phone, getOffsetPosition(1000));
  await renderTab(phone, 'Map', { hasMap: false });
  showSharedStops();
  await screen.findByText('52 Birch St');

  expect(
    screen.getAllByRole('button', { name: /Details/ })[0],
  ).toHaveTextContent(/52 Birch St/);
});

it('opens an address by its coordinates without a map key', async () => {
  phone.api.putAddress(phone.userId, {});
  await renderTab(phone, 'Map', { hasMap: false });
  await pressButton(/42\.37000, -71\.10000/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
