import type { Runtime } from '../../../runtime';
import {
  selectPendingCount,
  selectSyncStatus,
} from '../../sync/store/sync.selector';
import { TransferError } from './transfer-failure.util';

/**
 * The server finds duplicates and builds the export from its own copy of the
 * addresses, so both are wrong while an edit is pending.
 */
export async function synchronizePendingEdits({
  syncEngine,
  store,
}: Runtime): Promise<void> {
  await syncEngine.synchronize();
  const state = store.getState();
  if (selectPendingCount(state) > 0) {
    throw new TransferError(
      selectSyncStatus(state).lastErrorCode === 'offline'
        ? 'offline'
        : 'sync_incomplete',
    );
  }
}
