import { act, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/api/api-connection';
import { buildAddressFields } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes';
import {
  delayNextResponse,
  restoreNetwork,
  runSync,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import { fillField, pressButton, renderApp } from '../../../test/render-app';
import { createTestRuntime } from '../../../test/test-runtime';
import { addAddresses } from '../address/store/address.thunk';
import { selectConflicts } from './store/sync.selector';
import { conflictsDetected } from './store/sync.slice';

it('shows an offline edit as pending, and as synced after reconnecting', async () => {
  const phone = await createTestRuntime();
  await saveAddressAndSync(phone);
  phone.services.network.setOnline(false);
  await renderApp(phone);

  await pressButton(/Maple Court/);
  await pressButton('Edit');
  await fillField('Instructions', 'Use the north gate');
  await pressButton('Save address');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await act(async () => phone.services.network.setOnline(true));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('sends the pending changes when Retry is pressed in the banner', async () => {
  const phone = await createTestRuntime();
  phone.services.network.setOnline(false);
  await saveAddressAndSync(phone);
  await saveAddressAndSync(phone);
  await renderApp(phone);
  await screen.findByText('2 changes waiting to sync');

  phone.services.network.isOnline = true;
  await pressButton('Retry');

  await waitFor(() =>
    expect(phone.api.getAddresses(phone.userId)).toHaveLength(2),
  );
});

describe('syncing banner', () => {
  async function renderUpload(addressCount: number) {
    const phone = await createTestRuntime();
    await renderApp(phone);
    const releaseResponse = delayNextResponse(phone, 'PUT');
    const fieldsList = Array(addressCount).fill(buildAddressFields());
    await act(() => phone.store.dispatch(addAddresses(fieldsList)));
    return { phone, releaseResponse };
  }

  it('counts the changes of a large upload', async () => {
    await renderUpload(10);

    expect(await screen.findByText('Syncing 10 changes…')).toBeOnTheScreen();
  });

  it('is removed when the upload ends', async () => {
    const { phone, releaseResponse } = await renderUpload(10);

    releaseResponse();
    await act(() => runSync(phone));

    expect(screen.queryByText(/^Syncing/)).not.toBeOnTheScreen();
  });

  it('is absent during a small upload', async () => {
    await renderUpload(9);

    expect(screen.queryByText(/^Syncing/)).not.toBeOnTheScreen();
  });
});

describe('write-failure banner', () => {
  const MESSAGE = 'This phone couldn’t save. Free up some storage.';

  async function renderWithFullStorage() {
    const phone = await createTestRuntime();
    phone.services.storage.remainingWriteCount = 0;
    phone.api.putAddress(phone.userId, {});
    await renderApp(phone);
    return phone;
  }

  it('appears when a pulled address cannot be stored', async () => {
    await renderWithFullStorage();

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  });

  it('is removed when Retry succeeds', async () => {
    const { services } = await renderWithFullStorage();
    services.storage.remainingWriteCount = Infinity;

    await pressButton('Retry');

    await waitFor(() =>
      expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen(),
    );
  });
});

it('says when the first download has failed', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);

  await renderApp(await createTestRuntime({ services }));

  expect(
    await screen.findByText('Your addresses haven’t finished downloading'),
  ).toBeOnTheScreen();
});

it('says when a download has failed after its first page', async () => {
  const phone = await createTestRuntime();
  await renderApp(phone);
  const { api, userId } = phone;
  const pullRoute = api.routes['GET /addresses'];
  api.state.pageSize = 1;
  api.putAddress(userId, {});
  api.putAddress(userId, {});
  api.routes['GET /addresses'] = jest
    .fn(() => ({ status: 503 }))
    .mockImplementationOnce(pullRoute);

  await act(() => runSync(phone));

  expect(
    await screen.findByText('Your addresses haven’t finished downloading'),
  ).toBeOnTheScreen();
});

describe('rejected address', () => {
  async function renderRejectedAddress() {
    const phone = await createTestRuntime();
    const { intercept } = phone.connection;
    phone.connection.intercept = () =>
      buildErrorResponse(422, 'validation_failed');
    await saveAddressAndSync(phone);
    phone.connection.intercept = intercept;
    await renderApp(phone);
  }

  it('is counted in the banner', async () => {
    await renderRejectedAddress();

    expect(await screen.findByText('1 change couldn’t sync')).toBeOnTheScreen();
  });

  it('shows the reason on its detail', async () => {
    await renderRejectedAddress();

    await pressButton(/Maple Court/);

    expect(
      await screen.findByText(/Some details weren’t accepted/),
    ).toBeOnTheScreen();
  });

  it('syncs when Retry is pressed on its detail', async () => {
    await renderRejectedAddress();
    await pressButton(/Maple Court/);

    await pressButton('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('conflict sheet', () => {
  async function renderConflict() {
    const phone = await createTestRuntime();
    phone.services.network.setOnline(false);
    const id = await saveAddressAndSync(phone, { gateCode: '1111' });
    const updatedAt = new Date(Date.now() + 1000).toISOString();
    phone.api.putAddress(phone.userId, { id, gateCode: '2222', updatedAt });
    await renderApp(phone);
    await act(() => restoreNetwork(phone));
    return phone;
  }

  it('says that an edit lost to another phone', async () => {
    await renderConflict();

    expect(
      await screen.findByText('Your edit was replaced by a newer one.'),
    ).toBeOnTheScreen();
  });

  it('names every address that lost a change', async () => {
    const phone = await createTestRuntime();
    const conflicts = Array.from({ length: 8 }, (_, index) => ({
      label: `Stop ${index}`,
      kind: 'editLostToDelete' as const,
    }));
    phone.store.dispatch(conflictsDetected(conflicts));

    await renderApp(phone);

    expect(await screen.findAllByText(/^Stop \d$/)).toHaveLength(8);
  });

  it('clears a conflict once it is acknowledged', async () => {
    const { store } = await renderConflict();

    await pressButton('Got it');

    expect(selectConflicts(store.getState())).toEqual([]);
  });
});
