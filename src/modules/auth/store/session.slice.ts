import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionStatus =
  'loading' | 'signedOut' | 'signedIn' | 'storageFailed';

export type SessionEndReason = 'expired' | 'accountDeleted';

interface SessionState {
  status: SessionStatus;
  /** Null before the first session and after a voluntary sign-out. */
  endReason: SessionEndReason | null;
  /** A session that a link just started may set a password without the current one. */
  isStartedByLink: boolean;
}

const initialState: SessionState = {
  status: 'loading',
  endReason: null,
  isStartedByLink: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: () => ({ ...initialState, status: 'signedIn' as const }),
    sessionEnded: (
      _state,
      { payload }: PayloadAction<SessionEndReason | null>,
    ) => ({
      ...initialState,
      status: 'signedOut' as const,
      endReason: payload,
    }),
    storageReadFailed(state) {
      state.status = 'storageFailed';
    },
    linkAccepted(state) {
      state.isStartedByLink = true;
    },
  },
});

export const { sessionStarted, sessionEnded, storageReadFailed, linkAccepted } =
  sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
