import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../core/api/api.types';

/** The account's settings are in the settings slice. */
export type UserProfile = Omit<User, 'settings'>;

interface AccountState {
  user: UserProfile | null;
}

const initialState: AccountState = { user: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived(state, { payload }: PayloadAction<User>) {
      const { id, email, displayName, createdAt, hasPassword } = payload;
      const profile = { id, email, displayName, createdAt, hasPassword };
      // Assigning in place keeps the reference when no field changed.
      state.user = Object.assign(state.user ?? {}, profile);
    },
    passwordSet(state) {
      if (state.user) {
        state.user.hasPassword = true;
      }
    },
  },
});

export const { accountReceived, passwordSet } = accountSlice.actions;
export const accountReducer = accountSlice.reducer;
