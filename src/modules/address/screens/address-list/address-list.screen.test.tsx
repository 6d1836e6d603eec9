import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
} from '../../../../../test/render-app';
import {
  createTestRuntime,
  TEST_EMAIL,
} from '../../../../../test/test-runtime';
import * as stopCardModule from '../../../../shared/components/list/stop-card.component';

const FEET_PER_DEGREE_LAT = 364_813;

function getPoint(northFt) {
  return { lat: 42 + northFt / FEET_PER_DEGREE_LAT, lng: -71 };
}

/** The first address is the least recently updated. */
async function renderList(offsetsFt) {
  const phone = await createTestRuntime();
  offsetsFt.forEach((northFt, index) =>
    phone.api.putAddress(phone.userId, {
      label: `Stop ${index}`,
      ...getPoint(northFt),
      updatedAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    }),
  );
  await renderApp(phone);
  return {
    moveDriver: northFt =>
      act(() => phone.services.location.emitFix(getPoint(northFt))),
  };
}

function getLabels() {
  return screen.getAllByText(/^Stop \d+$/).map(label => label.props.children);
}

afterEach(() => jest.restoreAllMocks());

it('shows the empty state and the Add button to a new account', async () => {
  await renderList([]);

  expect(screen.getByText('No addresses yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add address' })).toBeEnabled();
});

it('shows skeleton rows, not the empty state, until the first pull ends', async () => {
  const phone = await createTestRuntime({ email: null });
  await renderApp(phone);
  phone.connection.intercept = () => new Promise(() => {});

  await act(() =>
    phone.runtime.session.start(phone.api.createSession(TEST_EMAIL)),
  );

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No addresses yet')).toBeNull();
});

it('does not claim that there are no addresses when the first pull fails', async () => {
  const phone = await createTestRuntime({ email: null });
  phone.services.network.setOnline(false);
  await phone.runtime.session.start(phone.api.createSession(TEST_EMAIL));

  await renderApp(phone);

  expect(screen.getByText('Waiting to download')).toBeOnTheScreen();
});

it('shows the street, building and gate code in a row', async () => {
  const phone = await createTestRuntime();
  phone.api.putAddress(phone.userId, { unitInfo: 'Bldg C' });

  await renderApp(phone);

  expect(screen.getByRole('button', { name: /Maple Court/ })).toHaveTextContent(
    /1420 Maple Ave · Bldg C#4821/,
  );
});

it('opens the editor from the floating Add button', async () => {
  await renderList([1000]);

  await pressButton('Add address');

  expect(await screen.findByText('New address')).toBeOnTheScreen();
});

it('shows 640 ft as "640 ft" and 1.34 mi as "1.3 mi"', async () => {
  const { moveDriver } = await renderList([640, 1.34 * 5280]);

  await moveDriver(0);

  expect(screen.getByText('640 ft')).toBeOnTheScreen();
  expect(screen.getByText('1.3 mi')).toBeOnTheScreen();
});

it('sorts by last update without a position', async () => {
  await renderList([1000, 3000, 2000]);

  expect(getLabels()).toEqual(['Stop 2', 'Stop 1', 'Stop 0']);
});

it('sorts by distance with a position', async () => {
  const { moveDriver } = await renderList([1000, 3000, 2000]);

  await moveDriver(0);

  expect(getLabels()).toEqual(['Stop 0', 'Stop 2', 'Stop 1']);
});

it('defers reordering until the touch ends', async () => {
  const { moveDriver } = await renderList([0, 3000]);
  await moveDriver(0);

  fireEvent(screen.getByTestId('address-list'), 'touchStart');
  await moveDriver(3000);
  const labelsDuringTouch = getLabels();
  fireEvent(screen.getByTestId('address-list'), 'touchEnd');

  expect(labelsDuringTouch).toEqual(['Stop 0', 'Stop 1']);
  expect(getLabels()).toEqual(['Stop 1', 'Stop 0']);
});

it('re-renders only the row whose distance text changed, among 5,000 addresses', async () => {
  const stopCardSpy = jest.spyOn(stopCardModule, 'StopCard');
  const distantOffsetsFt = Array.from(
    { length: 4999 },
    (_, index) => (index + 5) * 5280,
  );
  const { moveDriver } = await renderList([800, ...distantOffsetsFt]);
  await moveDriver(0);
  stopCardSpy.mockClear();

  await moveDriver(150);

  expect(stopCardSpy.mock.calls.map(([props]) => props.distanceText)).toEqual([
    '650 ft',
  ]);
});

it('filters the rows by the search text', async () => {
  await renderList([1000, 2000]);

  await fillField('Search your addresses', 'stop 0');

  expect(getLabels()).toEqual(['Stop 0']);
});

it('restores the rows from the no-match state', async () => {
  await renderList([1000]);
  await fillField('Search your addresses', 'zzqx');

  await pressButton('Show all addresses');

  expect(getLabels()).toEqual(['Stop 0']);
});
