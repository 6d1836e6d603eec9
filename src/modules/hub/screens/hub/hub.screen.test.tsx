import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildErrorResponse } from '../../../../../test/api/api-connection';
import type { ApiRequest } from '../../../../../test/api/api-state';
import { driveThrough, getOffsetPosition } from '../../../../../test/driving';
import {
  fillField,
  pressButton,
  renderApp,
} from '../../../../../test/render-app';
import {
  getRequests,
  renderTab,
  selectSegment,
  shareAsOtherDriver,
} from '../../../../../test/sharing';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../../test/test-runtime';
import { FEET_PER_MILE } from '../../../../shared/geo';

const SEARCH_FIELD = 'Street or building';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
});

async function openSearch() {
  await renderTab(phone, 'Access Hub');
  await screen.findByText(/within 2 miles/);
  await selectSegment('Search');
}

/** Delays the response to each matching request until the returned function is called. */
function delayResponses(isMatch: (request: ApiRequest) => boolean) {
  let releaseResponses = () => {};
  const delay = new Promise<void>(resolve => (releaseResponses = resolve));
  phone.connection.intercept = (request, forward) =>
    isMatch(request) ? delay.then(forward) : forward();
  return releaseResponses;
}

describe('Nearby', () => {
  it('lists only the entries within 2 miles', async () => {
    shareAsOtherDriver(phone, {
      street: '1 Near St',
      ...getOffsetPosition(FEET_PER_MILE),
    });
    shareAsOtherDriver(phone, {
      street: '3 Far St',
      ...getOffsetPosition(3 * FEET_PER_MILE),
    });
    await renderTab(phone, 'Access Hub');

    expect(await screen.findByText('1 Near St')).toBeOnTheScreen();
    expect(screen.queryByText('3 Far St')).toBeNull();
  });

  it('shows the distance, code and confirmations in a row', async () => {
    const row = shareAsOtherDriver(phone);
    row.confirmerIds = new Set(['a', 'b']);
    row.lastConfirmedAt = new Date().toISOString();
    await renderTab(phone, 'Access Hub');

    expect(
      await screen.findByRole('button', { name: /52 Birch St/ }),
    ).toHaveTextContent(/820 ft.*#7305.*Worked today · 2/);
  });

  it('sends no request while the driver moves a few hundred feet', async () => {
    shareAsOtherDriver(phone);
    await renderTab(phone, 'Access Hub');
    await screen.findByText('52 Birch St');
    await act(() => driveThrough(phone, [100, 200, 300]));

    expect(getRequests(phone, '/entries/nearby')).toHaveLength(1);
  });

  it('loads the entries of the new surroundings after a drive', async () => {
    shareAsOtherDriver(phone, getOffsetPosition(3 * FEET_PER_MILE));
    await renderTab(phone, 'Access Hub');
    await screen.findByText('Nothing shared nearby');
    await act(() => driveThrough(phone, [2 * FEET_PER_MILE]));

    expect(await screen.findByText('52 Birch St')).toBeOnTheScreen();
  });

  it('loads the new surroundings when the driver moves during a request', async () => {
    shareAsOtherDriver(phone, getOffsetPosition(3 * FEET_PER_MILE));
    const releaseResponses = delayResponses(
      request => request.path === '/entries/nearby',
    );
    await renderTab(phone, 'Access Hub');
    await waitFor(() =>
      expect(getRequests(phone, '/entries/nearby')).toHaveLength(1),
    );
    await act(() => driveThrough(phone, [2 * FEET_PER_MILE]));
    await act(async () => releaseResponses());

    expect(await screen.findByText('52 Birch St')).toBeOnTheScreen();
  });

  it('uses the tracked position without waiting for another fix', async () => {
    shareAsOtherDriver(phone);
    phone.services.location.getCurrentFix = () => new Promise(() => {});
    await renderTab(phone, 'Access Hub');

    expect(await screen.findByText('52 Birch St')).toBeOnTheScreen();
  });

  it('says that only the 50 nearest entries are listed', async () => {
    for (let northFt = 0; northFt < 51; northFt++) {
      shareAsOtherDriver(phone, getOffsetPosition(northFt));
    }
    await renderTab(phone, 'Access Hub');

    expect(await screen.findByText('The 50 nearest places')).toBeOnTheScreen();
  });

  it('loads a new entry on pull to refresh', async () => {
    await renderTab(phone, 'Access Hub');
    await screen.findByText('Nothing shared nearby');
    shareAsOtherDriver(phone);
    // The first control belongs to My Addresses, which stays mounted.
    const [, refreshControl] = screen.UNSAFE_getAllByType(RefreshControl);
    await act(refreshControl!.props.onRefresh);

    expect(await screen.findByText('52 Birch St')).toBeOnTheScreen();
  });

  it('loads the entries after the driver enables location', async () => {
    shareAsOtherDriver(phone);
    await phone.services.location.setStatus({ permission: 'notAsked' });
    await renderTab(phone, 'Access Hub');
    await pressButton('Enable location');
    await pressButton('Continue');

    expect(await screen.findByText('52 Birch St')).toBeOnTheScreen();
  });

  it('says when the phone has no position', async () => {
    await renderApp(phone);
    await userEvent.press(screen.getByLabelText('Access Hub'));

    expect(
      await screen.findByText('Can’t find your position'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Offline — try again', null],
    ['Too many lookups', buildErrorResponse(429, 'rate_limited')],
    [
      'Couldn’t load shared codes',
      buildErrorResponse(503, 'service_unavailable'),
    ],
  ])('shows "%s" when the request fails', async (expected, response) => {
    phone.connection.intercept = (request, forward) =>
      request.path === '/entries/nearby' ? response : forward();
    await renderTab(phone, 'Access Hub');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('loads the entries on Retry', async () => {
    shareAsOtherDriver(phone);
    phone.connection.intercept = (request, forward) =>
      request.path === '/entries/nearby' ? null : forward();
    await renderTab(phone, 'Access Hub');
    await screen.findByText('Offline — try again');
    phone.connection.intercept = (_request, forward) => forward();
    await pressButton('Retry');

    expect(await screen.findByText('52 Birch St')).toBeOnTheScreen();
  });
});

describe('Nearby after the connection drops', () => {
  beforeEach(async () => {
    shareAsOtherDriver(phone, { street: '52 Birch St' });
    shareAsOtherDriver(phone, {
      street: '9 Elm St',
      ...getOffsetPosition(1.5 * FEET_PER_MILE),
    });
    await renderTab(phone, 'Access Hub');
    await screen.findByText('2 places within 2 miles');
    phone.connection.intercept = () => null;
  });

  async function getStreetsAfterDrive(distanceMi: number) {
    await act(() => driveThrough(phone, [distanceMi * FEET_PER_MILE]));
    await screen.findByText('Offline — try again');
    return screen.getAllByText(/ St$/).map(title => title.props.children);
  }

  it('sorts the loaded entries by their new distance', async () => {
    expect(await getStreetsAfterDrive(1)).toEqual(['9 Elm St', '52 Birch St']);
  });

  it('removes a loaded entry that is now over 2 miles away', async () => {
    expect(await getStreetsAfterDrive(3)).toEqual(['9 Elm St']);
  });
});

describe('Search', () => {
  it('asks for a second character', async () => {
    await openSearch();
    await fillField(SEARCH_FIELD, ' b ');

    expect(
      screen.getByText('Enter at least 2 characters to search.'),
    ).toBeOnTheScreen();
  });

  it('sends one request for a burst of keystrokes', async () => {
    shareAsOtherDriver(phone);
    await openSearch();
    const field = screen.getByLabelText(SEARCH_FIELD);
    for (const text of ['bi', 'bir', 'birch']) {
      fireEvent.changeText(field, text);
    }
    await screen.findByText('1 place found');

    expect(getRequests(phone, '/entries').map(({ query }) => query.q)).toEqual([
      'birch',
    ]);
  });

  it('marks an own entry', async () => {
    phone.api.putAddress(phone.userId, { shared: true });
    await openSearch();
    await fillField(SEARCH_FIELD, 'maple');

    expect(await screen.findByText('Yours')).toBeOnTheScreen();
  });

  it('sends the position for ranking', async () => {
    await openSearch();
    await fillField(SEARCH_FIELD, 'birch');
    await screen.findByText('No shared codes found');

    expect(getRequests(phone, '/entries')[0]?.query).toMatchObject(
      getOffsetPosition(0),
    );
  });

  it('ignores the late response to an earlier query', async () => {
    shareAsOtherDriver(phone, { street: '52 Birch St' });
    shareAsOtherDriver(phone, { street: '9 Elm St' });
    const releaseResponses = delayResponses(
      request => request.query.q === 'birch',
    );
    await openSearch();
    await fillField(SEARCH_FIELD, 'birch');
    await waitFor(() => expect(getRequests(phone, '/entries')).toHaveLength(1));
    await fillField(SEARCH_FIELD, 'elm');
    await screen.findByText('9 Elm St');
    await act(async () => releaseResponses());

    expect(screen.queryByText('52 Birch St')).toBeNull();
  });
});
