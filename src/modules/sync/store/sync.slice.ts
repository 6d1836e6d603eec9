import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A change made on this phone that lost to a later write. */
export interface SyncConflict {
  label: string;
  kind: 'editLostToEdit' | 'editLostToDelete' | 'deleteLostToEdit';
}

interface SyncSliceState {
  /** Null until the first page is pulled. */
  cursor: string | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** Conflicts that the driver has not acknowledged. */
  conflicts: SyncConflict[];
}

const initialState: SyncSliceState = {
  cursor: null,
  clockOffsetMs: 0,
  conflicts: [],
};

/** The Date header has a resolution of one second, and arrives after a network delay. */
const CLOCK_TOLERANCE_MS = 2000;

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    cursorAdvanced(state, { payload }: PayloadAction<string>) {
      state.cursor = payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload;
      }
    },
    conflictsDetected(state, { payload }: PayloadAction<SyncConflict[]>) {
      state.conflicts.push(...payload);
    },
    conflictsAcknowledged(state) {
      state.conflicts = [];
    },
  },
});

export const {
  cursorAdvanced,
  clockOffsetMeasured,
  conflictsDetected,
  conflictsAcknowledged,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
