import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { AddressFields } from '../../address/store/address.types';

export type DraftFields = Omit<AddressFields, 'lat' | 'lng'>;

/** An imported row that has no coordinates yet. */
export interface PendingImportDraft {
  id: string;
  fields: DraftFields;
}

/**
 * A draft that was saved as an address. The editor may have corrected its
 * street, so only this record recognizes the row in a repeated import.
 */
export interface CompletedImportDraft {
  id: string;
  addressId: string;
}

export type ImportDraft = PendingImportDraft | CompletedImportDraft;

export const importDraftAdapter = createEntityAdapter<ImportDraft>();

const importDraftSlice = createSlice({
  name: 'importDrafts',
  initialState: importDraftAdapter.getInitialState(),
  reducers: {
    addImportDrafts: importDraftAdapter.setMany,
    completeImportDraft: importDraftAdapter.setOne,
    dismissImportDrafts: importDraftAdapter.removeMany,
  },
});

export const { addImportDrafts, completeImportDraft, dismissImportDrafts } =
  importDraftSlice.actions;
export const importDraftReducer = importDraftSlice.reducer;
