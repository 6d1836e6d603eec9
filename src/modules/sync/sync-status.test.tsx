import { act, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/api/api-connection';
import { createFakeServices } from '../../../test/fakes';
import {
  restoreNetwork,
  saveAddressAndSync,
} from '../../../test/phone-actions';
import { fillField, pressButton, renderApp } from '../../../test/render-app';
import { createTestRuntime } from '../../../test/test-runtime';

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

it('says when the first download has failed', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);

  await renderApp(await createTestRuntime({ services }));

  expect(
    await screen.findByText('Your addresses haven’t downloaded yet'),
  ).toBeOnTheScreen();
});

it('shows the reason for a rejected address on its detail', async () => {
  const phone = await createTestRuntime();
  phone.connection.intercept = (request, forward) =>
    request.method === 'PUT'
      ? buildErrorResponse(422, 'validation_failed')
      : forward();
  await saveAddressAndSync(phone);
  await renderApp(phone);

  await pressButton(/Maple Court/);

  expect(
    await screen.findByText(/Some details weren’t accepted/),
  ).toBeOnTheScreen();
});

it('tells the driver when an edit lost to another phone', async () => {
  const phone = await createTestRuntime();
  phone.services.network.setOnline(false);
  const id = await saveAddressAndSync(phone, { gateCode: '1111' });
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  phone.api.putAddress(phone.userId, { id, gateCode: '2222', updatedAt });
  await renderApp(phone);

  await act(() => restoreNetwork(phone));

  expect(
    await screen.findByText('Your edit was replaced by a newer one.'),
  ).toBeOnTheScreen();
});
