import type { AxiosInstance } from 'axios';
import {
  getErrorCode,
  getErrorStatus,
  isRetryableError,
} from '../../../core/api/api-error';
import type { AppStore } from '../../../store/store';
import { selectAddressRecordById } from '../../address/store/address.selector';
import { addressRecordsChanged } from '../../address/store/address.slice';
import type { AddressRecord } from '../../address/store/address.types';
import {
  fetchAccount,
  updateAccount,
} from '../../auth/repositories/account.repository';
import { accountReceived } from '../../auth/store/account.slice';
import { selectUnsyncedSettings } from '../../settings/store/settings.selector';
import { settingsSent } from '../../settings/store/settings.slice';
import {
  deleteAddress,
  fetchAddressChanges,
  putAddress,
} from '../repositories/address-sync.repository';
import { selectCursor, selectPendingRecords } from '../store/sync.selector';
import { conflictsDetected, cursorAdvanced } from '../store/sync.slice';
import { syncStatusChanged } from '../store/sync-status.slice';
import {
  mergePulledAddress,
  mergePulledDeletion,
  mergePushOutcome,
  type MergeResult,
  type PushOutcome,
} from '../utils/merge.util';

export interface SyncContext {
  store: AppStore;
  apiClient: AxiosInstance;
  flushStorage(): Promise<void>;
  /** Aborted when the session ends, which rejects its requests before their results reach the store. */
  signal: AbortSignal;
}

/** Requests in flight at once. Their results reach the store in one action. */
const PUSH_BATCH_SIZE = 20;

export async function pushAddresses(context: SyncContext): Promise<void> {
  const pendingRecords = selectPendingRecords(context.store.getState());
  // A write is sent only after it is on disk.
  await context.flushStorage();

  const errors: unknown[] = [];
  for (let index = 0; index < pendingRecords.length; index += PUSH_BATCH_SIZE) {
    const batch = pendingRecords.slice(index, index + PUSH_BATCH_SIZE);
    const batchErrors = await pushBatch(context, batch);
    errors.push(...batchErrors);
    // One failing row must not block the rest. A failing batch means an outage or a rate limit.
    if (batchErrors.length === batch.length) {
      break;
    }
  }
  if (errors.length > 0) {
    throw errors[errors.length - 1];
  }
}

/** Resolves to the errors of the records that stay pending. */
async function pushBatch(
  context: SyncContext,
  batch: AddressRecord[],
): Promise<unknown[]> {
  const { store, signal } = context;
  const errors: unknown[] = [];
  const pushes: { sent: AddressRecord; outcome: PushOutcome }[] = [];

  await Promise.all(
    batch
      // A record that changed since the run began is sent by the next run.
      .filter(record => getRecord(store, record.id) === record)
      .map(sent =>
        pushRecord(context, sent).then(
          outcome => pushes.push({ sent, outcome }),
          error => errors.push(error),
        ),
      ),
  );
  if (signal.aborted) {
    throw new Error('The session ended during pushBatch');
  }
  applyMergeResults(
    store,
    pushes.map(({ sent, outcome }) =>
      mergePushOutcome(getRecord(store, sent.id) ?? sent, sent, outcome),
    ),
  );
  return errors;
}

async function pushRecord(
  { apiClient, signal }: SyncContext,
  record: AddressRecord,
): Promise<PushOutcome> {
  try {
    if (record.isDeleted) {
      await deleteAddress(apiClient, record, signal);
      return { kind: 'deleted' };
    }
    const address = await putAddress(apiClient, record, signal);
    return { kind: 'stored', address };
  } catch (error) {
    if (isRetryableError(error) || getErrorStatus(error) === 401) {
      throw error;
    }
    const errorCode = getErrorCode(error);
    switch (errorCode) {
      case 'address_deleted':
        return { kind: 'lostToDelete' };
      case 'address_changed':
        return { kind: 'lostToEdit' };
      default:
        return { kind: 'rejected', errorCode };
    }
  }
}

export async function pullAddresses(context: SyncContext): Promise<void> {
  const { store, apiClient, signal } = context;
  let hasMore = true;
  while (hasMore) {
    const cursor = selectCursor(store.getState());
    const page = await fetchAddressChanges(apiClient, cursor, signal);
    applyMergeResults(store, [
      ...page.addresses.map(remote =>
        mergePulledAddress(getRecord(store, remote.id), remote),
      ),
      ...page.deletedIds
        .flatMap(id => getRecord(store, id) ?? [])
        .map(mergePulledDeletion),
    ]);
    store.dispatch(cursorAdvanced(page.cursor));
    store.dispatch(syncStatusChanged({ hasMorePages: page.hasMore }));
    hasMore = page.hasMore;
  }
  await context.flushStorage();
}

export async function synchronizeAccount({
  store,
  apiClient,
  signal,
}: SyncContext): Promise<void> {
  const settings = selectUnsyncedSettings(store.getState());
  const user =
    Object.keys(settings).length > 0
      ? await updateAccount(apiClient, { settings }, signal)
      : await fetchAccount(apiClient, signal);
  store.dispatch(settingsSent(settings));
  store.dispatch(accountReceived(user));
}

function getRecord(store: AppStore, id: string): AddressRecord | undefined {
  return selectAddressRecordById(store.getState(), id);
}

function applyMergeResults(store: AppStore, results: MergeResult[]): void {
  const records = results.flatMap(result => result.record ?? []);
  const removedIds = results.flatMap(({ id, record }) => (record ? [] : id));
  const conflicts = results.flatMap(result => result.conflict ?? []);
  store.dispatch(addressRecordsChanged({ records, removedIds }));
  store.dispatch(conflictsDetected(conflicts));
}
