import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../test/api/api-connection';
import { buildAddressFields } from '../../../../test/builders';
import { pressButton, renderApp } from '../../../../test/render-app';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../test/test-runtime';
import { saveAddress } from '../../address/store/address.thunk';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
  // One byte for each address that the server holds.
  phone.api.routes['GET /addresses/export'] = () => ({
    status: 200,
    data: new ArrayBuffer(phone.api.getAddresses(phone.userId).length),
  });
});

async function openSettings() {
  await renderApp(phone);
  await pressButton('Settings');
}

async function saveAddressWithWriteResponse(
  response: ReturnType<typeof buildErrorResponse> | null,
) {
  phone.connection.intercept = (request, forward) =>
    request.method === 'PUT' ? response : forward();
  await phone.store.dispatch(saveAddress({ fields: buildAddressFields() }));
}

it('syncs a pending edit before it downloads the file', async () => {
  await saveAddressWithWriteResponse(null);
  await openSettings();
  phone.connection.intercept = (_request, forward) => forward();
  await pressButton(/Export/);
  await screen.findByText('Addresses exported');

  expect(
    phone.services.files.savedFiles.map(file => file.content.byteLength),
  ).toEqual([1]);
});

it('saves no file while an edit cannot sync', async () => {
  await saveAddressWithWriteResponse(
    buildErrorResponse(503, 'service_unavailable'),
  );
  await openSettings();
  await pressButton(/Export/);
  await screen.findByText(/Your latest changes haven’t synced yet/);

  expect(phone.services.files.savedFiles).toEqual([]);
});

it('says that a rejected change is not in the file', async () => {
  await saveAddressWithWriteResponse(
    buildErrorResponse(422, 'validation_failed'),
  );
  await openSettings();
  await pressButton(/Export/);

  expect(
    await screen.findByText('Exported without 1 change that couldn’t sync.'),
  ).toBeOnTheScreen();
});

it('says when there is nothing to export', async () => {
  await openSettings();
  await pressButton(/Export/);

  expect(
    await screen.findByText('You have no addresses to export yet.'),
  ).toBeOnTheScreen();
});
