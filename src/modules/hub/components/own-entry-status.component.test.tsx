import { screen } from '@testing-library/react-native';
import type { EntryRow } from '../../../../test/api/api-state';
import { fillField, pressButton, renderApp } from '../../../../test/render-app';
import { createTestRuntime } from '../../../../test/test-runtime';

async function openSharedAddress(changes: Partial<EntryRow>) {
  const phone = await createTestRuntime();
  const { sharedEntryId } = phone.api.putAddress(phone.userId, {
    shared: true,
  });
  const row = phone.api.state.entryRows.get(sharedEntryId!)!;
  Object.assign(row, changes);
  await renderApp(phone);
  await pressButton(/Maple Court/);
  return row;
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

it('reads the confirmations again after an edit has synced', async () => {
  const row = await openSharedAddress({
    confirmerIds: new Set(['a']),
    lastConfirmedAt: new Date().toISOString(),
  });
  await screen.findByText('1 driver confirmed this code today.');
  Object.assign(row, { confirmerIds: new Set(), lastConfirmedAt: null });
  await pressButton('Edit');
  await fillField('Gate code', '9999');
  await pressButton('Save address');

  expect(
    await screen.findByText(/No driver has confirmed it yet/),
  ).toBeOnTheScreen();
});
