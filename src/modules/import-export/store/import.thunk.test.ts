import { buildAddressFields } from '../../../../test/builders';
import {
  buildImportRow,
  buildUnpinnedRow,
} from '../../../../test/spreadsheets';
import {
  createTestRuntime,
  restartTestRuntime,
  type TestRuntime,
} from '../../../../test/test-runtime';
import type { ImportRow } from '../../../core/api/api.types';
import { selectAddresses } from '../../address/store/address.selector';
import {
  deleteAddresses,
  saveAddress,
} from '../../address/store/address.thunk';
import { createImportPlan } from '../utils/import-plan.util';
import { selectPendingDrafts } from './import-draft.selector';
import { completeImportDraft } from './import-draft.slice';
import { applyImport, undoImport } from './import.thunk';

let phone: TestRuntime;

beforeEach(async () => {
  phone = await createTestRuntime();
});

function importRows(rows: ImportRow[]) {
  return phone.store.dispatch(
    applyImport(createImportPlan(rows, phone.store.getState())),
  );
}

function getDrafts() {
  return selectPendingDrafts(phone.store.getState());
}

function getAddresses() {
  return selectAddresses(phone.store.getState());
}

async function pinFirstDraft() {
  const fields = buildAddressFields({ street: '7 Mill Rd' });
  const addressId = await phone.store.dispatch(saveAddress({ fields }));
  phone.store.dispatch(
    completeImportDraft({ id: getDrafts()[0]!.id, addressId }),
  );
  return addressId;
}

it('adds a ready row as a private address with all of its fields', async () => {
  const fields = buildAddressFields({
    extraCodes: [{ label: 'Lobby', code: '0071' }],
    privateNotes: 'Dog',
    alertDistanceFt: 100,
  });
  await importRows([buildImportRow(fields)]);

  expect(getAddresses()).toMatchObject([{ ...fields, shared: false }]);
});

it.each(['already_saved', 'invalid'] as const)(
  'skips a row that is %s',
  async matchStatus => {
    expect(await importRows([buildImportRow({ matchStatus })])).toEqual({
      addressIds: [],
      draftIds: [],
    });
  },
);

it('keeps a row that needs a pin across a restart', async () => {
  await importRows([buildUnpinnedRow()]);
  phone = await restartTestRuntime(phone);

  expect(getDrafts()).toMatchObject([{ fields: { label: 'Old Mill' } }]);
});

it('adds no second draft for a repeated row', async () => {
  await importRows([buildUnpinnedRow()]);

  expect((await importRows([buildUnpinnedRow()])).draftIds).toEqual([]);
});

it.each([
  ['gate code', { gateCode: '1111' }, { gateCode: '2222' }],
  ['extra code', {}, { extraCodes: [{ label: 'Lobby', code: '1' }] }],
  [
    'label and no street',
    { street: '', label: 'Mill' },
    { street: '', label: 'Farm' },
  ],
])(
  'keeps both of two rows with a different %s',
  async (_name, first, second) => {
    await importRows([buildUnpinnedRow(first), buildUnpinnedRow(second)]);

    expect(getDrafts()).toHaveLength(2);
  },
);

it('adds no draft for a row that was pinned under a corrected street', async () => {
  await importRows([buildUnpinnedRow()]);
  await pinFirstDraft();
  await importRows([buildUnpinnedRow()]);

  expect(getDrafts()).toEqual([]);
});

it('adds the draft again after its address was deleted', async () => {
  await importRows([buildUnpinnedRow()]);
  await phone.store.dispatch(deleteAddresses([await pinFirstDraft()]));
  await importRows([buildUnpinnedRow()]);

  expect(getDrafts()).toHaveLength(1);
});

it('keeps nothing when the write fails', async () => {
  phone.services.storage.remainingWriteCount = 0;

  await expect(
    importRows([buildImportRow(), buildUnpinnedRow()]),
  ).rejects.toThrow();
  expect([...getAddresses(), ...getDrafts()]).toEqual([]);
});

it('removes the addresses and drafts of the import on undo', async () => {
  await phone.store.dispatch(
    undoImport(await importRows([buildImportRow(), buildUnpinnedRow()])),
  );

  expect([...getAddresses(), ...getDrafts()]).toEqual([]);
});

it('keeps the drafts of an earlier import on undo', async () => {
  await importRows([buildUnpinnedRow()]);
  await phone.store.dispatch(
    undoImport(await importRows([buildUnpinnedRow()])),
  );

  expect(getDrafts()).toHaveLength(1);
});

it('keeps an address that the driver pinned on undo', async () => {
  const result = await importRows([buildUnpinnedRow()]);
  const addressId = await pinFirstDraft();
  await phone.store.dispatch(undoImport(result));

  expect(getAddresses()).toMatchObject([{ id: addressId }]);
});
