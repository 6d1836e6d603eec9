import type { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter, AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import { createApiClient } from './core/api/api-client';
import { type OpenEventSocket, openWebSocket } from './core/api/event-socket';
import { createQueryClient } from './core/api/query-client';
import type { CoreServices } from './core/services';
import {
  type AlertMonitor,
  createAlertMonitor,
} from './modules/alert/services/alert-monitor.service';
import {
  createSessionManager,
  type SessionManager,
} from './modules/auth/services/session-manager.service';
import { createSessionStorage } from './modules/auth/services/session-storage.service';
import { getPhoneLanguage } from './modules/settings/utils/language.util';
import { selectSettings } from './modules/settings/store/settings.selector';
import { createEventStream } from './modules/sync/services/event-stream.service';
import {
  createSyncEngine,
  type SyncEngine,
} from './modules/sync/services/sync-engine.service';
import { startSyncTriggers } from './modules/sync/services/sync-triggers.service';
import { clockOffsetMeasured } from './modules/sync/store/sync.slice';
import { createI18n } from './shared/i18n';
import { observeStore } from './store/observe-store';
import { createPersistence } from './store/persistence';
import { userDataReset } from './store/reset.action';
import { type AppStore, createAppStore } from './store/store';

export interface RuntimeConfig {
  /** Absolute, with no trailing slash. */
  apiUrl: string;
  /** Defaults to the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to the platform's WebSocket. */
  openSocket?: OpenEventSocket;
}

/** Everything that runs with or without a UI. A process has one. */
export interface Runtime {
  services: CoreServices;
  store: AppStore;
  i18n: I18n;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  session: SessionManager;
  syncEngine: SyncEngine;
  alertMonitor: AlertMonitor;
  /** Resolves when the session status is no longer `loading`. Never rejects. */
  whenReady: Promise<void>;
  /** Resolves when the current state is on disk. Rejects when the write fails. */
  flushStorage(): Promise<void>;
  /** Removes every listener and timer. */
  stop(): void;
}

export function createRuntime(
  services: CoreServices,
  { apiUrl, httpAdapter, openSocket = openWebSocket }: RuntimeConfig,
): Runtime {
  const store = createAppStore({ flushStorage, requestSync });
  const i18n = createI18n(getPhoneLanguage(services.locale));
  const queryClient = createQueryClient();
  const sessionStorage = createSessionStorage(services);
  const persistence = createPersistence({
    store,
    storage: services.storage,
    resetUserData,
  });
  const apiClient = createApiClient({
    apiUrl,
    adapter: httpAdapter,
    getToken,
    onUnauthorized: (token, code) => session.handleUnauthorized(token, code),
    onServerTime: serverTimeMs =>
      store.dispatch(clockOffsetMeasured(serverTimeMs - Date.now())),
  });
  const session = createSessionManager({
    store,
    apiClient,
    persistence,
    sessionStorage,
    onSessionEnding: isInvoluntary =>
      alertMonitor.stopMonitoring(isInvoluntary ? 'sessionExpired' : undefined),
  });
  const syncEngine = createSyncEngine({ store, apiClient, flushStorage });
  const eventStream = createEventStream({
    apiUrl,
    openSocket,
    getToken,
    onHint: requestSync,
  });

  function flushStorage(): Promise<void> {
    return persistence.flush();
  }

  function requestSync(): void {
    syncEngine.synchronize();
  }

  function resetUserData(): void {
    const language = getPhoneLanguage(services.locale);
    store.dispatch(userDataReset({ language }));
    queryClient.clear();
  }

  async function getToken(): Promise<string> {
    const token = await sessionStorage.readToken();
    if (token === null) {
      throw new Error('getToken requires a stored session token');
    }
    return token;
  }

  resetUserData();
  const unsubscribers = [
    startSyncTriggers({ store, services, syncEngine, eventStream }),
    observeStore(
      store,
      state => selectSettings(state).language,
      language => i18n.changeLanguage(language),
    ),
    // Android pauses the timer that redux-persist writes on. `flush` reports its own failure.
    services.lifecycle.onChange(() => flushStorage().catch(() => undefined)),
  ];
  const whenReady = session.restore();
  const alertMonitor = createAlertMonitor({
    store,
    services,
    i18n,
    whenReady,
    flushStorage,
  });

  return {
    services,
    store,
    i18n,
    apiClient,
    queryClient,
    session,
    syncEngine,
    alertMonitor,
    whenReady,
    flushStorage,
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      alertMonitor.dispose();
      queryClient.clear();
    },
  };
}
