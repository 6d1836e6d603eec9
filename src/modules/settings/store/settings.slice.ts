import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountSettings } from '../../../core/api/api.types';
import { userDataReset } from '../../../store/reset.action';
import { accountReceived } from '../../auth/store/account.slice';

export interface Settings extends AccountSettings {
  backgroundAlerts: boolean;
  hasSeenShareNotice: boolean;
}

interface SettingsState {
  values: Settings;
  /** Account settings that the server has not acknowledged. */
  unsynced: Partial<AccountSettings>;
}

const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  language: 'en',
  appearance: 'system',
  voiceEnabled: true,
  speakWhenSilenced: false,
  defaultAlertFt: 528,
  units: 'imperial',
};

const initialState: SettingsState = {
  values: {
    ...DEFAULT_ACCOUNT_SETTINGS,
    backgroundAlerts: true,
    hasSeenShareNotice: false,
  },
  unsynced: {},
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      const accountEntries = Object.entries(payload).filter(
        ([name]) => name in DEFAULT_ACCOUNT_SETTINGS,
      );
      Object.assign(state.values, payload);
      Object.assign(state.unsynced, Object.fromEntries(accountEntries));
    },
    /** A setting that changed again while `payload` was in flight stays unsynced. */
    settingsSent(state, { payload }: PayloadAction<Partial<AccountSettings>>) {
      for (const name of Object.keys(payload) as (keyof AccountSettings)[]) {
        if (state.unsynced[name] === payload[name]) {
          delete state.unsynced[name];
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountReceived, (state, { payload }) => {
        Object.assign(state.values, { ...payload.settings, ...state.unsynced });
      })
      .addCase(userDataReset, (state, { payload }) => {
        state.values.language = payload.language;
      }),
});

export const { settingsChanged, settingsSent } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
