import type { KeyValueStorage, TokenStore } from '../../src/core/services';

export class FakeStorage implements KeyValueStorage {
  values = new Map<string, string>();
  writes: { key: string; value: string }[] = [];
  failsReads = false;
  /** Writes and removals fail once this reaches 0, as on a full disk or after a crash. */
  remainingWriteCount = Infinity;

  async getItem(key: string) {
    if (this.failsReads) {
      throw new Error(`Read of ${key} failed`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.countWrite(key);
    this.writes.push({ key, value });
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.countWrite(key);
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  private countWrite(key: string) {
    if (this.remainingWriteCount <= 0) {
      throw new Error(`Write of ${key} failed`);
    }
    this.remainingWriteCount -= 1;
  }
}

export class FakeTokenStore implements TokenStore {
  token: string | null = null;
  failsReads = false;

  async getToken() {
    if (this.failsReads) {
      throw new Error('Keychain read failed');
    }
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async clearToken() {
    this.token = null;
  }
}
