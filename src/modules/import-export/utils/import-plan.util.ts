import { v5 as createNameBasedUuid } from 'uuid';
import type { ImportRow } from '../../../core/api/api.types';
import type { RootState } from '../../../store/root-reducer';
import { selectAddressById } from '../../address/store/address.selector';
import type { AddressFields } from '../../address/store/address.types';
import { selectImportDraftById } from '../store/import-draft.selector';
import type {
  DraftFields,
  PendingImportDraft,
} from '../store/import-draft.slice';

const DRAFT_ID_NAMESPACE = '6f1c1d0e-58a4-4b57-9b0a-3d7e5c2a9f41';

export type MatchStatus = ImportRow['matchStatus'];

/** In display order. */
export const MATCH_STATUSES: MatchStatus[] = [
  'ready',
  'needs_pin',
  'already_saved',
  'invalid',
];

export interface ImportPlan {
  rowsByStatus: Record<MatchStatus, ImportRow[]>;
  /** The addresses that confirming adds. */
  addresses: AddressFields[];
  /** The drafts that confirming adds. Those of an earlier import are not repeated. */
  drafts: PendingImportDraft[];
}

/** The server knows the synced addresses but not the drafts, which exist only on this phone. */
export function createImportPlan(
  rows: ImportRow[],
  state: RootState,
): ImportPlan {
  const plan: ImportPlan = {
    rowsByStatus: { ready: [], needs_pin: [], already_saved: [], invalid: [] },
    addresses: [],
    drafts: [],
  };
  for (const row of rows) {
    const { matchStatus, lat, lng } = row;
    if (matchStatus === 'invalid' || matchStatus === 'already_saved') {
      plan.rowsByStatus[matchStatus].push(row);
    } else if (matchStatus === 'ready' && lat !== null && lng !== null) {
      plan.rowsByStatus.ready.push(row);
      plan.addresses.push({ ...pickDraftFields(row), lat, lng });
    } else {
      addUnpinnedRow(plan, row, state);
    }
  }
  return plan;
}

function addUnpinnedRow(
  plan: ImportPlan,
  row: ImportRow,
  state: RootState,
): void {
  const id = getDraftId(row);
  const draft = selectImportDraftById(state, id);
  if (
    draft &&
    'addressId' in draft &&
    selectAddressById(state, draft.addressId)
  ) {
    plan.rowsByStatus.already_saved.push(row);
    return;
  }
  plan.rowsByStatus.needs_pin.push(row);
  const isPending = draft && 'fields' in draft;
  if (!isPending) {
    plan.drafts.push({ id, fields: pickDraftFields(row) });
  }
}

/** Rows with the same street, unit and codes have the same id, in any import. */
function getDraftId(row: ImportRow): string {
  const identity = JSON.stringify([
    (row.street || row.label).toLowerCase(),
    row.unitInfo.toLowerCase(),
    row.gateCode,
    row.extraCodes.map(extraCode => extraCode.code),
  ]);
  return createNameBasedUuid(identity, DRAFT_ID_NAMESPACE);
}

function pickDraftFields(row: ImportRow): DraftFields {
  return {
    label: row.label,
    street: row.street,
    unitInfo: row.unitInfo,
    gateCode: row.gateCode,
    extraCodes: row.extraCodes,
    instructions: row.instructions,
    privateNotes: row.privateNotes,
    alertEnabled: row.alertEnabled,
    alertDistanceFt: row.alertDistanceFt,
  };
}
