import type { AppThunk } from '../../../store/store';
import {
  addAddresses,
  deleteAddresses,
} from '../../address/store/address.thunk';
import type { ImportPlan } from '../utils/import-plan.util';
import { selectPendingDrafts } from './import-draft.selector';
import { addImportDrafts, dismissImportDrafts } from './import-draft.slice';

/** What an import added, and therefore what Undo removes. */
export interface ImportResult {
  addressIds: string[];
  draftIds: string[];
}

/** Resolves when the addresses and drafts are on disk. After a failed write, neither is kept. */
export function applyImport({
  addresses,
  drafts,
}: ImportPlan): AppThunk<Promise<ImportResult>> {
  return async dispatch => {
    const draftIds = drafts.map(draft => draft.id);
    dispatch(addImportDrafts(drafts));
    try {
      return { addressIds: await dispatch(addAddresses(addresses)), draftIds };
    } catch (error) {
      dispatch(dismissImportDrafts(draftIds));
      throw error;
    }
  };
}

/** Keeps the addresses that the driver has since saved from drafts. */
export function undoImport({
  addressIds,
  draftIds,
}: ImportResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(deleteAddresses(addressIds));
    const pendingIds = new Set(
      selectPendingDrafts(getState()).map(draft => draft.id),
    );
    dispatch(dismissImportDrafts(draftIds.filter(id => pendingIds.has(id))));
  };
}
