import type { AccountSettings } from '../../../core/api/api.types';
import type { RootState } from '../../../store/root-reducer';
import type { Settings } from './settings.slice';

export function selectSettings(state: RootState): Settings {
  return state.settings.values;
}

export function selectUnsyncedSettings(
  state: RootState,
): Partial<AccountSettings> {
  return state.settings.unsynced;
}
