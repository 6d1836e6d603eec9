import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../../../core/api/api-error';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last run failed, or null after a complete run. */
  lastErrorCode: AppErrorCode | null;
  /** The server has more changes than the last pulled page held. */
  hasMorePages: boolean;
  /** The last write to the phone's storage failed. */
  hasWriteFailed: boolean;
}

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  lastErrorCode: null,
  hasMorePages: false,
  hasWriteFailed: false,
};

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const { syncStatusChanged } = syncStatusSlice.actions;
export const syncStatusReducer = syncStatusSlice.reducer;
