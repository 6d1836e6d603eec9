import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { isEquivalentToInitialState } from '../utils/alert-state.util';
import type { AlertStates, StopReason } from '../alert.types';

export interface AlertSliceState {
  /** Null while monitoring is off. */
  monitoring: { startedAt: number } | null;
  stopReason: StopReason | null;
  states: AlertStates;
  /** The system shows its background-location prompt once; later requests go through its settings. */
  hasRequestedBackgroundPermission: boolean;
}

const initialState: AlertSliceState = {
  monitoring: null,
  stopReason: null,
  states: {},
  hasRequestedBackgroundPermission: false,
};

const alertSlice = createSlice({
  name: 'alert',
  initialState,
  reducers: {
    monitoringStarted(state, { payload }: PayloadAction<{ now: number }>) {
      state.monitoring = { startedAt: payload.now };
      state.stopReason = null;
    },
    monitoringStopped(state, { payload }: PayloadAction<StopReason | null>) {
      state.monitoring = null;
      state.stopReason = payload;
      for (const alertState of Object.values(state.states)) {
        alertState.phase = 'outside';
      }
    },
    alertStatesChanged(
      state,
      { payload }: PayloadAction<{ changes: AlertStates; now: number }>,
    ) {
      // `current` avoids creating an Immer draft for each entry.
      const entries = Object.entries({
        ...current(state.states),
        ...payload.changes,
      });
      state.states = Object.fromEntries(
        entries.filter(
          ([, alertState]) =>
            !isEquivalentToInitialState(alertState, payload.now),
        ),
      );
    },
    backgroundPermissionRequested(state) {
      state.hasRequestedBackgroundPermission = true;
    },
  },
});

export const {
  monitoringStarted,
  monitoringStopped,
  alertStatesChanged,
  backgroundPermissionRequested,
} = alertSlice.actions;
export const alertReducer = alertSlice.reducer;
