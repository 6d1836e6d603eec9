import { screen, userEvent } from '@testing-library/react-native';
import { getOffsetPosition } from '../../../../../test/driving';
import { pressButton } from '../../../../../test/render-app';
import { renderTab, shareAsOtherDriver } from '../../../../../test/sharing';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../../test/test-runtime';
import { selectAddresses } from '../../../address/store/address.selector';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
});

async function openHub() {
  await renderTab(phone, 'Access Hub');
  await screen.findByText('1 place within 2 miles');
}

async function openEntry() {
  await openHub();
  await pressButton(/52 Birch St/);
}

async function sendReport(reason: RegExp) {
  await pressButton('Report');
  await userEvent.press(await screen.findByRole('radio', { name: reason }));
  await pressButton('Send report');
}

it('shows the extra codes and the instructions', async () => {
  shareAsOtherDriver(phone, {
    extraCodes: [{ label: 'Mail room', code: '2468' }],
    instructions: 'Wait for the beep',
  });
  await openEntry();

  expect(await screen.findByText('2468')).toBeOnTheScreen();
  expect(screen.getByText('Wait for the beep')).toBeOnTheScreen();
});

it('shows the last confirmed date', async () => {
  const row = shareAsOtherDriver(phone);
  row.confirmerIds.add('a');
  row.lastConfirmedAt = new Date(2026, 2, 5, 12).toISOString();
  await openEntry();

  expect(
    await screen.findByText('Last confirmed Mar 5, 2026'),
  ).toBeOnTheScreen();
});

it('navigates to the position of the entry', async () => {
  const position = getOffsetPosition(500);
  shareAsOtherDriver(phone, position);
  const openDirections = jest.spyOn(phone.services.links, 'openDirections');
  await openEntry();
  await pressButton('Navigate');

  expect(openDirections.mock.lastCall?.[0]).toMatchObject(position);
});

it('copies the gate code', async () => {
  shareAsOtherDriver(phone);
  await openEntry();
  await pressButton(/Copy Gate code/);

  expect(phone.services.clipboard.copiedTexts).toEqual(['#7305']);
});

it('shows the confirmation after "Still works"', async () => {
  shareAsOtherDriver(phone);
  await openEntry();
  await pressButton('Still works');

  expect(await screen.findByText('You confirmed this')).toBeOnTheScreen();
  expect(screen.getByText('1 confirmation')).toBeOnTheScreen();
});

it('shows the confirmation in the list after going back', async () => {
  shareAsOtherDriver(phone);
  await openEntry();
  await pressButton('Still works');
  await screen.findByText('You confirmed this');
  await pressButton('Back');

  expect(await screen.findByText('Worked today · 1')).toBeOnTheScreen();
});

it('says when a confirmation could not be sent', async () => {
  shareAsOtherDriver(phone);
  phone.connection.intercept = (request, forward) =>
    request.path.endsWith('/confirm') ? null : forward();
  await openEntry();
  await pressButton('Still works');

  expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
});

it('sends the selected report reason', async () => {
  shareAsOtherDriver(phone);
  await openEntry();
  await sendReport(/Outdated/);
  await screen.findByText('You reported this');

  const request = phone.connection.requests.find(({ path }) =>
    path.endsWith('/report'),
  );
  expect(request?.body).toEqual({ reason: 'outdated' });
});

it('offers no second report', async () => {
  shareAsOtherDriver(phone).reporterIds.add(phone.userId);
  await openEntry();
  await screen.findByText('You reported this');

  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});

it('keeps the report sheet open when the report fails', async () => {
  shareAsOtherDriver(phone);
  phone.connection.intercept = (request, forward) =>
    request.path.endsWith('/report') ? null : forward();
  await openEntry();
  await sendReport(/Wrong/);

  expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Wrong/ })).toBeChecked();
});

it('saves a private copy without the notes of the contributor', async () => {
  shareAsOtherDriver(phone, { privateNotes: 'Dog in the yard' });
  await openEntry();
  await pressButton('Save to my addresses');
  await screen.findByText('Saved to your addresses');

  expect(selectAddresses(phone.store.getState())).toMatchObject([
    {
      label: '52 Birch St',
      gateCode: '#7305',
      privateNotes: '',
      shared: false,
    },
  ]);
});

it('offers no second copy', async () => {
  shareAsOtherDriver(phone);
  await openEntry();
  await pressButton('Save to my addresses');
  await screen.findByText('Saved to your addresses');

  expect(
    screen.queryByRole('button', { name: 'Save to my addresses' }),
  ).toBeNull();
});

it('says when the copy could not be written', async () => {
  shareAsOtherDriver(phone);
  await openEntry();
  phone.services.storage.remainingWriteCount = 0;
  await pressButton('Save to my addresses');

  expect(
    await screen.findByText(/Couldn’t save this address/),
  ).toBeOnTheScreen();
});

it('offers no confirm or report on an own entry', async () => {
  phone.api.putAddress(phone.userId, { street: '52 Birch St', shared: true });
  await openEntry();
  await screen.findByText('Shared by you');

  expect(
    screen.queryByRole('button', { name: /Still works|Report/ }),
  ).toBeNull();
});

it('says that an own entry is gone after its address was unshared', async () => {
  phone.api.putAddress(phone.userId, { street: '52 Birch St', shared: true });
  await openEntry();
  await pressButton('Open in my addresses');
  await pressButton('Unshare');
  await pressButton('Back');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('tells the owner that an entry was hidden after it was listed', async () => {
  const { sharedEntryId } = phone.api.putAddress(phone.userId, {
    street: '52 Birch St',
    shared: true,
  });
  await openHub();
  const row = phone.api.state.entryRows.get(sharedEntryId!)!;
  row.reporterIds = new Set(['a', 'b', 'c']);
  await pressButton(/52 Birch St/);

  expect(
    await screen.findByText(/Hidden from the Access Hub/),
  ).toBeOnTheScreen();
});

it('says that an entry was hidden after it was listed', async () => {
  const row = shareAsOtherDriver(phone);
  await openHub();
  row.reporterIds = new Set(['a', 'b', 'c']);
  await pressButton(/52 Birch St/);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('keeps a listed entry readable when the connection drops', async () => {
  shareAsOtherDriver(phone);
  await openHub();
  phone.connection.intercept = () => null;
  await pressButton(/52 Birch St/);
  await screen.findByText('Offline — try again');

  expect(
    screen.getByRole('button', { name: /Copy Gate code/ }),
  ).toBeOnTheScreen();
});
