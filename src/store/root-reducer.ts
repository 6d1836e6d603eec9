import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { addressReducer } from '../modules/address/store/address.slice';
import { alertDeliveryReducer } from '../modules/alert/store/alert-delivery.slice';
import { alertReducer } from '../modules/alert/store/alert.slice';
import { accountReducer } from '../modules/auth/store/account.slice';
import { sessionReducer } from '../modules/auth/store/session.slice';
import { importDraftReducer } from '../modules/import-export/store/import-draft.slice';
import { locationReducer } from '../modules/location/store/location.slice';
import { settingsReducer } from '../modules/settings/store/settings.slice';
import { syncStatusReducer } from '../modules/sync/store/sync-status.slice';
import { syncReducer } from '../modules/sync/store/sync.slice';
import { userDataReset } from './reset.action';

const combinedReducer = combineReducers({
  // Per user, and persisted.
  addresses: addressReducer,
  importDrafts: importDraftReducer,
  account: accountReducer,
  settings: settingsReducer,
  alert: alertReducer,
  sync: syncReducer,
  // Per user, in memory only.
  alertDelivery: alertDeliveryReducer,
  // Per process.
  session: sessionReducer,
  location: locationReducer,
  syncStatus: syncStatusReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && userDataReset.match(action)) {
    const { session, location, syncStatus } = state;
    return combinedReducer({ session, location, syncStatus }, action);
  }
  return combinedReducer(state, action);
}
