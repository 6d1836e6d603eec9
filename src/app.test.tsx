import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../test/render-app';
import { createTestRuntime } from '../test/test-runtime';
import * as sortModule from './modules/address/utils/address-sort.util';

afterEach(() => jest.restoreAllMocks());

it('recovers from a render error through the error boundary', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const sortSpy = jest
    .spyOn(sortModule, 'sortAddresses')
    .mockImplementation(() => {
      throw new Error('Render failure');
    });
  await renderApp(await createTestRuntime());
  sortSpy.mockRestore();

  await pressButton('Reload');

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
});
