import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';

export const STORAGE_VERSION = 1;

/**
 * Keyed by the version that each migration produces. The version is written
 * last, so a migration must also accept state that it has already converted.
 */
const MIGRATIONS: MigrationManifest = {};

export async function migrateStoredState(
  state: PersistedState,
): Promise<PersistedState> {
  const storedVersion = state?._persist?.version ?? 0;
  // redux-persist would load a newer format unchanged and then overwrite it.
  if (storedVersion > STORAGE_VERSION) {
    throw new Error(
      `Stored version ${storedVersion} is newer than STORAGE_VERSION ${STORAGE_VERSION}`,
    );
  }
  return createMigrate(MIGRATIONS)(state, STORAGE_VERSION);
}
