import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../core/services';

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
