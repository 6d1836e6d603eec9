import { screen } from '@testing-library/react-native';
import type { EntryRow } from '../../../../test/api/api-state';
import { pressButton, renderApp } from '../../../../test/render-app';
import { createTestRuntime } from '../../../../test/test-runtime';

async function openSharedAddress(changes: Partial<EntryRow>) {
  const phone = await createTestRuntime();
  const { sharedEntryId } = phone.api.putAddress(phone.userId, {
    shared: true,
  });
  Object.assign(phone.api.state.entryRows.get(sharedEntryId!)!, changes);
  await renderApp(phone);
  await pressButton(/Maple Court/);
}

it('shows the owner how many drivers confirmed the code', async () => {
  await openSharedAddress({
    confirmerIds: new Set(['a', 'b']),
    lastConfirmedAt: new Date().toISOString(),
  });

  expect(
    await screen.findByText(
      '2 drivers confirmed this code, most recently today.',
    ),
  ).toBeOnTheScreen();
});

it('shows the owner that the entry is hidden', async () => {
  await openSharedAddress({ reporterIds: new Set(['a', 'b', 'c']) });

  expect(
    await screen.findByText(/Hidden from the Access Hub/),
  ).toBeOnTheScreen();
});
