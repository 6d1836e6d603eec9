import { AppState } from 'react-native';
import type { AppLifecycle } from '../core/services';

/** iOS reports `inactive` while a system prompt or Control Center covers the app. */
function isForegroundState(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundState(AppState.currentState),

    onChange(listener) {
      let wasForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        const isForeground = isForegroundState(state);
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
