import { v4 as createUuid } from 'uuid';
import type { RootState } from '../../../store/root-reducer';
import type { AppThunk } from '../../../store/store';
import { selectClockOffsetMs } from '../../sync/store/sync.selector';
import { selectAddressById, selectAddressRecordById } from './address.selector';
import { addressRecordsChanged } from './address.slice';
import type { AddressFields, AddressRecord } from './address.types';
import { getNextUpdatedAt, pickAddressFields } from '../utils/address.util';

interface AddressInput {
  /** Absent for a new address. */
  id?: string;
  fields: AddressFields;
  /** Present only when the driver changed it. */
  shared?: boolean;
}

// Each thunk resolves when its change is on disk. After a failed write it
// reverts the change and rejects, so the caller can repeat it.

export function saveAddress(input: AddressInput): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const record = buildPendingRecord(getState(), input);
    await dispatch(commitRecords([record]));
    return record.id;
  };
}

export function addAddresses(
  fieldsList: AddressFields[],
): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const records = fieldsList.map(fields =>
      buildPendingRecord(getState(), { fields }),
    );
    await dispatch(commitRecords(records));
    return records.map(record => record.id);
  };
}

export function deleteAddresses(ids: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const tombstones = ids
      .flatMap(id => selectAddressById(state, id) ?? [])
      .map(address => ({
        ...buildPendingRecord(state, { id: address.id, fields: address }),
        isDeleted: true,
      }));
    return dispatch(commitRecords(tombstones));
  };
}

export function setAddressShared(input: {
  id: string;
  shared: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const address = selectAddressById(getState(), input.id);
    if (address) {
      await dispatch(saveAddress({ ...input, fields: address }));
    }
  };
}

function buildPendingRecord(
  state: RootState,
  { id = createUuid(), fields, shared }: AddressInput,
): AddressRecord {
  const previous = selectAddressRecordById(state, id);
  const serverNowMs = Date.now() + selectClockOffsetMs(state);
  const updatedAt = getNextUpdatedAt(serverNowMs, previous?.updatedAt);
  return {
    ...pickAddressFields(fields),
    id,
    shared: shared ?? previous?.shared ?? false,
    hasShareChange: shared !== undefined || (previous?.hasShareChange ?? false),
    sharedEntryId: shared === false ? null : (previous?.sharedEntryId ?? null),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    isDeleted: false,
    syncState: 'pending',
    syncErrorCode: null,
  };
}

function commitRecords(records: AddressRecord[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, requestSync }) => {
    const previousRecords = getState().addresses.entities;
    dispatch(addressRecordsChanged({ records, removedIds: [] }));
    try {
      await flushStorage();
    } catch (error) {
      const currentRecords = getState().addresses.entities;
      const ids = records
        .filter(
          ({ id, updatedAt }) => currentRecords[id]?.updatedAt === updatedAt,
        )
        .map(record => record.id);
      dispatch(
        addressRecordsChanged({
          records: ids.flatMap(id => previousRecords[id] ?? []),
          removedIds: ids.filter(id => !previousRecords[id]),
        }),
      );
      throw error;
    } finally {
      requestSync();
    }
  };
}
