import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root-reducer';
import {
  type ImportDraft,
  importDraftAdapter,
  type PendingImportDraft,
} from './import-draft.slice';

const streetCollator = new Intl.Collator(undefined, { numeric: true });

const selectors = importDraftAdapter.getSelectors(
  (state: RootState) => state.importDrafts,
);

export function selectImportDraftById(
  state: RootState,
  id: string,
): ImportDraft | undefined {
  return selectors.selectById(state, id);
}

/** Sorted by street, because the stored order does not survive a restart. */
export const selectPendingDrafts = createSelector(
  [selectors.selectAll],
  (drafts): PendingImportDraft[] =>
    drafts
      .filter(draft => 'fields' in draft)
      .sort((left, right) =>
        streetCollator.compare(left.fields.street, right.fields.street),
      ),
);
