import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../test/api/api-connection';
import { buildAddressFields } from '../../../../../test/builders';
import { pressButton, renderApp } from '../../../../../test/render-app';
import { getRequests, selectSegment } from '../../../../../test/sharing';
import {
  buildImportRow,
  buildUnpinnedRow,
  stubImportJob,
} from '../../../../../test/spreadsheets';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../../../test/test-runtime';
import { selectAddresses } from '../../../address/store/address.selector';
import { saveAddress } from '../../../address/store/address.thunk';
import { POLL_INTERVAL_MS } from '../../hooks/import-job.hook';
import { MAX_FILE_BYTES } from '../../repositories/spreadsheet.repository';
import { selectPendingDrafts } from '../../store/import-draft.selector';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
  await renderApp(phone);
  await pressButton('Import a spreadsheet');
});

function getAddresses() {
  return selectAddresses(phone.store.getState());
}

async function importUnpinnedRow() {
  stubImportJob(phone, { rows: [buildUnpinnedRow()] });
  await pressButton('Choose a file');
  await pressButton('Keep 1 row to pin');
  await screen.findByText('1 address needs a pin');
}

describe('preview', () => {
  it('counts the rows of each group', async () => {
    stubImportJob(phone, {
      rows: [
        buildImportRow(),
        buildUnpinnedRow(),
        buildUnpinnedRow({ rowNumber: 4, gateCode: '1' }),
      ],
    });
    await pressButton('Choose a file');
    await screen.findByText('3 rows');

    expect(
      screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
    ).toEqual(['Ready, 1', 'Needs a pin, 2', 'Already saved, 0', 'Invalid, 0']);
  });

  it('gives the reason for an invalid row', async () => {
    const invalidRow = buildImportRow({
      rowNumber: 9,
      matchStatus: 'invalid',
      errorCode: 'value_too_long',
      errorField: 'gateCode',
    });
    stubImportJob(phone, { rows: [buildImportRow(), invalidRow] });
    await pressButton('Choose a file');
    await selectSegment(/Invalid/);

    expect(screen.getByText('Gate code: too long.')).toBeOnTheScreen();
  });

  it('renders only the first rows of 5,000', async () => {
    stubImportJob(phone, {
      rows: Array.from({ length: 5000 }, (_, rowNumber) =>
        buildImportRow({ rowNumber }),
      ),
    });
    await pressButton('Choose a file');

    expect((await screen.findAllByText('Maple Court')).length).toBeLessThan(
      100,
    );
  });

  it('saves nothing on Cancel', async () => {
    stubImportJob(phone, { rows: [buildImportRow()] });
    await pressButton('Choose a file');
    await screen.findByText('1 row');
    await pressButton('Cancel');
    await screen.findByText('Bring your codes with you');

    expect(getAddresses()).toEqual([]);
  });

  it('says when the file has nothing new', async () => {
    stubImportJob(phone, {
      rows: [buildImportRow({ matchStatus: 'already_saved' })],
    });
    await pressButton('Choose a file');

    expect(
      await screen.findByText('This file has nothing new to add.'),
    ).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  beforeEach(async () => {
    stubImportJob(phone, { rows: [buildImportRow()] });
    await pressButton('Choose a file');
    await pressButton('Add 1 address');
    await screen.findByText('1 address added');
  });

  it('shows the address in the list after Done', async () => {
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: /Maple Court/ }),
    ).toBeOnTheScreen();
  });

  it('removes the address on Undo', async () => {
    await pressButton('Undo import');
    await screen.findByText('Import undone');

    expect(getAddresses()).toEqual([]);
  });
});

describe('rows that need a pin', () => {
  it('opens a row in the editor', async () => {
    await importUnpinnedRow();
    await pressButton('Add pin');

    expect(await screen.findByDisplayValue('Old Mill')).toBeOnTheScreen();
  });

  it('dismisses a row after a confirmation', async () => {
    await importUnpinnedRow();
    await pressButton('Dismiss');
    await pressButton('Dismiss row');

    expect(selectPendingDrafts(phone.store.getState())).toEqual([]);
  });

  it('offers no Undo when no imported row remains', async () => {
    await importUnpinnedRow();
    await pressButton('Dismiss');
    await pressButton('Dismiss row');
    await screen.findByText('Import finished');

    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
  });

  it('shows a banner on the home tab', async () => {
    await importUnpinnedRow();
    await pressButton('Done');

    expect(
      await screen.findByText('1 imported address needs a pin'),
    ).toBeOnTheScreen();
  });
});

describe('progress and failures', () => {
  it('shows how many rows are processed', async () => {
    stubImportJob(phone, {
      status: 'running',
      processedRowCount: 120,
      totalRowCount: 300,
    });
    await pressButton('Choose a file');

    expect(await screen.findByText('120 of 300 rows')).toBeOnTheScreen();
  });

  it('keeps polling after a lost connection', async () => {
    stubImportJob(phone, { rows: [buildImportRow()] });
    phone.connection.intercept = (request, forward) =>
      request.path.startsWith('/imports/') ? null : forward();
    await pressButton('Choose a file');
    await screen.findByText(/Connection lost/);
    phone.connection.intercept = (_request, forward) => forward();

    expect(
      await screen.findByText('Review import', {}, { timeout: 5000 }),
    ).toBeOnTheScreen();
  });

  it('keeps the lost-connection notice during the next poll', async () => {
    stubImportJob(phone, {});
    phone.connection.intercept = (request, forward) =>
      request.path.startsWith('/imports/') ? null : forward();
    await pressButton('Choose a file');
    await screen.findByText(/Connection lost/);
    phone.connection.intercept = () => new Promise(() => {});
    await act(() => jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS));

    expect(screen.getByText(/Connection lost/)).toBeOnTheScreen();
  });

  it('rejects a file over 5 MB without uploading it', async () => {
    stubImportJob(phone, {});
    phone.services.files.fileToPick!.sizeBytes = MAX_FILE_BYTES + 1;
    await pressButton('Choose a file');
    await screen.findByText('This file is too large');

    expect(getRequests(phone, '/imports')).toEqual([]);
  });

  it.each([
    ['too_many_rows', 'Too many rows'],
    ['missing_header', 'No header row found'],
    ['service_unavailable', 'The import didn’t finish'],
  ] as const)('names the cause of %s', async (errorCode, expected) => {
    stubImportJob(phone, { status: 'failed', errorCode });
    await pressButton('Choose a file');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('uploads the same file again on Retry', async () => {
    stubImportJob(phone, { rows: [buildImportRow()] });
    phone.connection.intercept = (request, forward) =>
      request.path === '/imports' ? null : forward();
    await pressButton('Choose a file');
    await screen.findByText('Offline — try again');
    phone.connection.intercept = (_request, forward) => forward();
    await pressButton('Retry');

    expect(await screen.findByText('Review import')).toBeOnTheScreen();
  });

  it('does not upload while an edit is pending', async () => {
    stubImportJob(phone, {});
    phone.connection.intercept = (request, forward) =>
      request.method === 'PUT'
        ? buildErrorResponse(503, 'service_unavailable')
        : forward();
    await act(() =>
      phone.store.dispatch(saveAddress({ fields: buildAddressFields() })),
    );
    await pressButton('Choose a file');
    await screen.findByText('Your changes haven’t synced yet');

    expect(getRequests(phone, '/imports')).toEqual([]);
  });
});
