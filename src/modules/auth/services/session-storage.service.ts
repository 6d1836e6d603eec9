import type { AuthResponse, User } from '../../../core/api/api.types';
import type { CoreServices } from '../../../core/services';

const SESSION_KEY = 'session';

/** The signed-in user in the app's storage, and that user's token in the keychain. */
export interface SessionStorage {
  readUser(): Promise<User | null>;
  /** Rejects when the keychain cannot be read. The next call reads it again. */
  readToken(): Promise<string | null>;
  save(session: AuthResponse): Promise<void>;
  /** Never rejects. */
  clear(): Promise<void>;
}

export function createSessionStorage({
  storage,
  tokenStore,
}: CoreServices): SessionStorage {
  let cachedToken: string | null | undefined;

  return {
    async readUser() {
      const json = await storage.getItem(SESSION_KEY);
      return json === null ? null : JSON.parse(json);
    },

    async readToken() {
      if (cachedToken === undefined) {
        const token = await tokenStore.getToken();
        // `save` or `clear` can set the cache during the read.
        cachedToken = cachedToken === undefined ? token : cachedToken;
      }
      return cachedToken;
    },

    async save({ token, user }) {
      // In this order, a crash cannot pair one user's data with another user's token.
      await storage.removeItem(SESSION_KEY);
      await tokenStore.setToken(token);
      await storage.setItem(SESSION_KEY, JSON.stringify(user));
      cachedToken = token;
    },

    async clear() {
      cachedToken = null;
      // A session is restored only from both values, so one removal is enough.
      await Promise.allSettled([
        storage.removeItem(SESSION_KEY),
        tokenStore.clearToken(),
      ]);
    },
  };
}
