import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root-reducer';
import { selectAddressRecords } from '../../address/store/address.selector';
import { selectPendingDrafts } from '../../import-export/store/import-draft.selector';
import type { SyncStatus } from './sync-status.slice';
import type { SyncConflict } from './sync.slice';

export const selectPendingRecords = createSelector(
  [selectAddressRecords],
  records => records.filter(record => record.syncState === 'pending'),
);

export const selectRejectedRecords = createSelector(
  [selectAddressRecords],
  records => records.filter(record => record.syncState === 'error'),
);

export function selectPendingCount(state: RootState): number {
  return selectPendingRecords(state).length;
}

export function selectRejectedCount(state: RootState): number {
  return selectRejectedRecords(state).length;
}

/** The number of address changes that exist only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
  return selectPendingCount(state) + selectRejectedCount(state);
}

/** Whether removing the user's stored data would lose something that the server does not have. */
export function selectHasLocalOnlyData(state: RootState): boolean {
  return selectUnsyncedCount(state) + selectPendingDrafts(state).length > 0;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.syncStatus;
}

export function selectIsOnline(state: RootState): boolean {
  return state.syncStatus.isOnline;
}

export type FirstPullStatus = 'pending' | 'failed' | 'complete';

/** Whether this phone has received the first page of the user's addresses. */
export function selectFirstPullStatus(state: RootState): FirstPullStatus {
  if (state.sync.cursor !== null) {
    return 'complete';
  }
  return state.syncStatus.lastErrorCode === null ? 'pending' : 'failed';
}

export function selectCursor(state: RootState): string | null {
  return state.sync.cursor;
}

export function selectClockOffsetMs(state: RootState): number {
  return state.sync.clockOffsetMs;
}

export function selectConflicts(state: RootState): SyncConflict[] {
  return state.sync.conflicts;
}
