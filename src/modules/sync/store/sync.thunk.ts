import type { AppThunk } from '../../../store/store';
import { addressRecordsChanged } from '../../address/store/address.slice';
import type { AddressRecord } from '../../address/store/address.types';
import { selectRejectedRecords } from './sync.selector';

/** Queues the rejected change of `addressId` again, or every rejected change, and starts a sync run. */
export function retrySync(addressId?: string): AppThunk<void> {
  return (dispatch, getState, { requestSync }) => {
    const records = selectRejectedRecords(getState())
      .filter(record => addressId === undefined || record.id === addressId)
      .map((record): AddressRecord => ({
        ...record,
        syncState: 'pending',
        syncErrorCode: null,
      }));
    dispatch(addressRecordsChanged({ records, removedIds: [] }));
    requestSync();
  };
}
