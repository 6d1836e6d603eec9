import type { AppThunk } from '../../../store/store';
import { type Settings, settingsChanged } from './settings.slice';

/** Takes effect at once. The sync run writes the change to disk and sends it. */
export function updateSettings(changes: Partial<Settings>): AppThunk<void> {
  return (dispatch, _getState, { requestSync }) => {
    dispatch(settingsChanged(changes));
    requestSync();
  };
}
