import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AddressRecord } from './address.types';

interface RecordChanges {
  records: AddressRecord[];
  removedIds: string[];
}

const addressAdapter = createEntityAdapter<AddressRecord>();

const addressSlice = createSlice({
  name: 'addresses',
  initialState: addressAdapter.getInitialState(),
  reducers: {
    addressRecordsChanged(state, { payload }: PayloadAction<RecordChanges>) {
      addressAdapter.setMany(state, payload.records);
      addressAdapter.removeMany(state, payload.removedIds);
    },
  },
});

export const { addressRecordsChanged } = addressSlice.actions;
export const addressReducer = addressSlice.reducer;
