import type { EntityState } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../core/services';
import { createSerialQueue } from './serial-queue';

/** Entity slices, each spread over `SHARD_COUNT` keys. */
const SHARDED_SLICES = ['addresses', 'importDrafts'];
/** Written after the shards, so that the cursor in `sync` is never ahead of the stored rows. */
const SINGLE_KEY_SLICES = ['account', 'settings', 'alert', 'sync', '_persist'];
export const PERSISTED_SLICES = [...SHARDED_SLICES, ...SINGLE_KEY_SLICES];

/** Part of the storage format. 5,000 addresses give about 20 per shard. */
const SHARD_COUNT = 256;

export type StoredState = Record<string, unknown>;
type Entities = Record<string, unknown>;

/** One user's persisted slices. A write touches only the keys whose content changed. */
export interface UserStorage {
  read(): Promise<StoredState | undefined>;
  write(state: StoredState): Promise<void>;
  /** Resolves when the last state given to `write` is stored. Repeats a failed write. */
  flush(): Promise<void>;
  remove(): Promise<void>;
}

export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
): UserStorage {
  const keyPrefix = `user:${userId}:`;
  const enqueueWrite = createSerialQueue();
  let latestState: StoredState = {};
  let storedState: StoredState = {};
  /** Per slice. A shard stays here until its write succeeds, even if the change is reverted. */
  const dirtyShards = new Map(
    SHARDED_SLICES.map(slice => [slice, new Set<number>()]),
  );

  async function getKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix + prefix));
  }

  async function readJson(key: string): Promise<unknown> {
    const json = await storage.getItem(key);
    return json === null ? undefined : JSON.parse(json);
  }

  async function read(): Promise<StoredState | undefined> {
    if ((await getKeys('')).length === 0) {
      return undefined;
    }
    const state: StoredState = {};
    for (const slice of SHARDED_SLICES) {
      const shardKeys = await getKeys(`${slice}:`);
      const shards = await Promise.all(shardKeys.map(readJson));
      const entities: Entities = Object.assign({}, ...shards);
      state[slice] = { ids: Object.keys(entities), entities };
    }
    for (const slice of SINGLE_KEY_SLICES) {
      const value = await readJson(keyPrefix + slice);
      if (value !== undefined) {
        state[slice] = value;
      }
    }
    storedState = { ...state };
    return state;
  }

  async function writeChanges(): Promise<void> {
    const state = latestState;
    for (const slice of PERSISTED_SLICES) {
      const value = state[slice];
      const dirtyIndexes = dirtyShards.get(slice);
      if (value === undefined) {
        continue;
      }
      if (dirtyIndexes) {
        await writeShards(slice, value, dirtyIndexes);
      } else if (value !== storedState[slice]) {
        await storage.setItem(keyPrefix + slice, JSON.stringify(value));
        storedState[slice] = value;
      }
    }
  }

  async function writeShards(
    slice: string,
    value: unknown,
    dirtyIndexes: Set<number>,
  ): Promise<void> {
    const entities = getEntities(value);
    for (const id of getChangedIds(getEntities(storedState[slice]), entities)) {
      dirtyIndexes.add(getShardIndex(id));
    }
    storedState[slice] = value;
    if (dirtyIndexes.size === 0) {
      return;
    }
    const shards = groupByShard(entities);
    for (const index of [...dirtyIndexes]) {
      const key = `${keyPrefix}${slice}:${index}`;
      const shard = shards.get(index);
      await (shard
        ? storage.setItem(key, JSON.stringify(shard))
        : storage.removeItem(key));
      dirtyIndexes.delete(index);
    }
  }

  async function remove(): Promise<void> {
    // The cursor goes first: after a crash, the next pull restores the removed rows.
    await storage.removeItem(`${keyPrefix}sync`);
    const keys = await getKeys('');
    await Promise.all(keys.map(key => storage.removeItem(key)));
  }

  return {
    read,
    write(state) {
      // redux-persist reuses and mutates the object that it passes.
      latestState = { ...state };
      return enqueueWrite(writeChanges);
    },
    flush: () => enqueueWrite(writeChanges),
    remove,
  };
}

function getEntities(sliceState: unknown): Entities {
  return (
    (sliceState as EntityState<unknown, string> | undefined)?.entities ?? {}
  );
}

function getChangedIds(previous: Entities, current: Entities): string[] {
  if (previous === current) {
    return [];
  }
  return [
    ...Object.keys(current).filter(id => current[id] !== previous[id]),
    ...Object.keys(previous).filter(id => !(id in current)),
  ];
}

function groupByShard(entities: Entities): Map<number, Entities> {
  const shards = new Map<number, Entities>();
  for (const [id, entity] of Object.entries(entities)) {
    const index = getShardIndex(id);
    const shard = shards.get(index) ?? {};
    shard[id] = entity;
    shards.set(index, shard);
  }
  return shards;
}

/** Hashes the last characters of `id`, which are random in a UUID. Part of the storage format. */
function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - 8); index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}
