import type { Reducer } from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type { KeyValueStorage } from '../core/services';
import { syncStatusChanged } from '../modules/sync/store/sync-status.slice';
import { migrateStoredState, STORAGE_VERSION } from './migrations';
import { rootReducer, type RootState } from './root-reducer';
import type { AppStore } from './store';
import {
  createUserStorage,
  PERSISTED_SLICES,
  type StoredState,
  type UserStorage,
} from './user-storage';

export interface Persistence {
  /** Loads a user's slices and persists their changes. Rejects, and writes nothing, when the read or migration fails. */
  open(userId: string): Promise<void>;
  /** Resolves when the current state is on disk. Rejects when the write fails. */
  flush(): Promise<void>;
  /** Stops persisting and resets the per-user slices. Never rejects. */
  close(): Promise<void>;
  remove(userId: string): Promise<void>;
}

interface PersistenceDependencies {
  store: AppStore;
  storage: KeyValueStorage;
  resetUserData(): void;
}

export function createPersistence({
  store,
  storage,
  resetUserData,
}: PersistenceDependencies): Persistence {
  let openStorage: { persistor: Persistor; userStorage: UserStorage } | null =
    null;

  function reportWriteResult(hasWriteFailed: boolean): void {
    store.dispatch(syncStatusChanged({ hasWriteFailed }));
  }

  async function open(userId: string): Promise<void> {
    const userStorage = createUserStorage(storage, userId);
    // After a read or migration error, redux-persist overwrites the stored data
    // with the initial state. It is therefore attached only after both succeed.
    const storedState = await migrateStoredState(
      (await userStorage.read()) as PersistedState,
    );
    const config: PersistConfig<RootState> = {
      key: userId,
      version: STORAGE_VERSION,
      whitelist: PERSISTED_SLICES,
      timeout: 0,
      serialize: false,
      getStoredState: async () => storedState,
      storage: {
        getItem: userStorage.read,
        // Does the work of `writeFailHandler`, which also logs to the console.
        setItem: (_key, state: StoredState) =>
          userStorage.write(state).catch(() => reportWriteResult(true)),
        removeItem: userStorage.remove,
      },
    };
    // A late response to the previous user's request must not reach this user's storage.
    resetUserData();
    store.replaceReducer(
      persistReducer(config, rootReducer) as unknown as Reducer<RootState>,
    );
    await new Promise<void>(resolve => {
      openStorage = {
        persistor: persistStore(store, null, resolve),
        userStorage,
      };
    });
  }

  async function flush(): Promise<void> {
    if (!openStorage) {
      throw new Error('flush requires an open user storage');
    }
    const { persistor, userStorage } = openStorage;
    try {
      // `persistor.flush` passes the state to `setItem`, but resolves even when the write fails.
      await Promise.all([persistor.flush(), userStorage.flush()]);
      reportWriteResult(false);
    } catch (error) {
      reportWriteResult(true);
      throw error;
    }
  }

  async function close(): Promise<void> {
    const lastWrite = flush();
    openStorage = null;
    store.replaceReducer(rootReducer);
    resetUserData();
    await lastWrite.catch(() => undefined);
  }

  return {
    open,
    flush,
    close,
    remove: userId => createUserStorage(storage, userId).remove(),
  };
}
