import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../core/services';

const SERVICE = 'com.gatecue.app.session';
const ACCOUNT_NAME = 'bearer';

export function createTokenStore(): TokenStore {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword(ACCOUNT_NAME, token, {
        service: SERVICE,
        // A background launch reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain rejected the write to ${SERVICE}`);
      }
    },

    async clearToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
