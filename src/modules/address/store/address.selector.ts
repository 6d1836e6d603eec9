import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root-reducer';
import type { AddressRecord, SavedAddress } from './address.types';

/** Includes tombstones. */
export const selectAddressRecords = createSelector(
  [(state: RootState) => state.addresses.entities],
  (entities): AddressRecord[] => Object.values(entities),
);

/** The order is unspecified. */
export const selectAddresses = createSelector(
  [selectAddressRecords],
  (records): SavedAddress[] => records.filter(record => !record.isDeleted),
);

/** Includes tombstones. */
export function selectAddressRecordById(
  state: RootState,
  id: string,
): AddressRecord | undefined {
  return state.addresses.entities[id];
}

export function selectAddressById(
  state: RootState,
  id: string,
): SavedAddress | undefined {
  const record = selectAddressRecordById(state, id);
  return record?.isDeleted ? undefined : record;
}
