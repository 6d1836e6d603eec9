import type { AppErrorCode } from '../../../core/api/api-error';
import type { Address } from '../../../core/api/api.types';
import type { AddressRecord } from '../../address/store/address.types';
import {
  hasSameFields,
  pickAddressFields,
} from '../../address/utils/address.util';
import type { SyncConflict } from '../store/sync.slice';

export type PushOutcome =
  /** `address` is the version that won, which can be another phone's. */
  | { kind: 'stored'; address: Address }
  | { kind: 'deleted' }
  | { kind: 'lostToDelete' }
  | { kind: 'lostToEdit' }
  | { kind: 'rejected'; errorCode: AppErrorCode };

export interface MergeResult {
  id: string;
  /** Null removes the record. */
  record: AddressRecord | null;
  conflict?: SyncConflict;
}

/** `local` is the current record, which is newer than `sent` after an edit during the request. */
export function mergePushOutcome(
  local: AddressRecord,
  sent: AddressRecord,
  outcome: PushOutcome,
): MergeResult {
  const { id, label } = local;
  if (local.updatedAt !== sent.updatedAt) {
    return outcome.kind === 'stored'
      ? { id, record: mergeShareState(local, outcome.address) }
      : { id, record: local };
  }
  switch (outcome.kind) {
    case 'stored':
      return acceptRemote(local, outcome.address);
    case 'deleted':
      return { id, record: null };
    case 'lostToDelete':
      return {
        id,
        record: null,
        conflict: { label, kind: 'editLostToDelete' },
      };
    case 'lostToEdit':
      // The pull that follows delivers the edit that won, which must count as newer.
      return {
        id,
        record: toSyncedRecord({ ...local, updatedAt: local.createdAt }),
        conflict: { label, kind: 'deleteLostToEdit' },
      };
    case 'rejected':
      return {
        id,
        record: {
          ...local,
          syncState: 'error',
          syncErrorCode: outcome.errorCode,
        },
      };
  }
}

export function mergePulledAddress(
  local: AddressRecord | undefined,
  remote: Address,
): MergeResult {
  const { id } = remote;
  if (!local) {
    return { id, record: toSyncedRecord(remote) };
  }
  const isLocalNewer =
    Date.parse(local.updatedAt) > Date.parse(remote.updatedAt);
  if (local.syncState === 'synced') {
    return {
      id,
      record: isLocalNewer
        ? toResendRecord(local, remote)
        : toSyncedRecord(remote),
    };
  }
  if (!isLocalNewer) {
    return acceptRemote(local, remote);
  }
  const record = mergeShareState(local, remote);
  // If the delete loses after all, its tombstone must restore the server's fields.
  return local.isDeleted
    ? { id, record: { ...record, ...pickAddressFields(remote) } }
    : { id, record };
}

/** A pulled deletion carries no time, so the server decides an unsynced record when it is pushed. */
export function mergePulledDeletion(local: AddressRecord): MergeResult {
  return { id: local.id, record: local.syncState === 'synced' ? null : local };
}

function acceptRemote(local: AddressRecord, remote: Address): MergeResult {
  const result = { id: local.id, record: toSyncedRecord(remote) };
  const { label } = remote;
  if (local.isDeleted) {
    return { ...result, conflict: { label, kind: 'deleteLostToEdit' } };
  }
  const isShareChangeLost =
    local.hasShareChange && local.shared !== remote.shared;
  return hasSameFields(local, remote) && !isShareChangeLost
    ? result
    : { ...result, conflict: { label, kind: 'editLostToEdit' } };
}

/** Takes the server's share state, unless the driver's own change is still unapplied. */
function mergeShareState(local: AddressRecord, remote: Address): AddressRecord {
  if (local.hasShareChange && local.shared !== remote.shared) {
    return local;
  }
  const { shared, sharedEntryId } = remote;
  return { ...local, shared, sharedEntryId, hasShareChange: false };
}

/** The server lost an acknowledged write, as in a restore from a backup. Repeats an unshare, never a share. */
function toResendRecord(local: AddressRecord, remote: Address): AddressRecord {
  return {
    ...local,
    syncState: 'pending',
    hasShareChange: remote.shared && !local.shared,
  };
}

function toSyncedRecord(address: Omit<Address, 'ownerId'>): AddressRecord {
  return {
    ...pickAddressFields(address),
    id: address.id,
    shared: address.shared,
    sharedEntryId: address.sharedEntryId,
    createdAt: address.createdAt,
    updatedAt: address.updatedAt,
    isDeleted: false,
    hasShareChange: false,
    syncState: 'synced',
    syncErrorCode: null,
  };
}
