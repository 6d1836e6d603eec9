import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/render-app';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../test/test-runtime';
import { selectAddresses } from '../../address/store/address.selector';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
  phone.api.putAddress(phone.userId, {
    instructions: 'Use the north gate',
    privateNotes: 'Dog in the yard',
  });
  await renderApp(phone);
  await pressButton(/Maple Court/);
  await pressButton('Share');
});

function isAddressShared() {
  return selectAddresses(phone.store.getState())[0]?.shared;
}

it('shows the published values before the first share', async () => {
  expect(
    await screen.findByLabelText('Share with other drivers?'),
  ).toHaveTextContent(/1420 Maple Ave.*#4821.*Use the north gate.*Dana Reyes/);
});

it('omits the label and the private notes from the preview', async () => {
  expect(
    await screen.findByLabelText('Share with other drivers?'),
  ).not.toHaveTextContent(/Maple Court|Dog in the yard/);
});

it('shares nothing when the driver declines', async () => {
  await pressButton('Keep private');

  expect(isAddressShared()).toBe(false);
});

it('does not ask again after the driver agreed', async () => {
  await pressButton('Share access info');
  await pressButton('Unshare');
  await pressButton('Share');
  await screen.findByRole('button', { name: 'Unshare' });

  expect(isAddressShared()).toBe(true);
});
