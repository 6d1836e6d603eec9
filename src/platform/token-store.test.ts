import { startPhoneProcess } from '../../test/doubles/phone-process';
import type { TokenStore } from '../core/services';

type Options = { service: string; accessible?: string };

function launchApp() {
  const keychain = { isLocked: false, isAvailable: true };
  const items = new Map<string, Options & { password: string }>();
  startPhoneProcess('ios').registerNativeModule('RNKeychainManager', {
    async setGenericPasswordForOptions(
      options: Options,
      _username: string,
      password: string,
    ) {
      items.set(options.service, { ...options, password });
      return { service: options.service };
    },
    async getGenericPasswordForOptions({ service }: Options) {
      const item = items.get(service);
      const isReadable =
        !keychain.isLocked || item?.accessible?.includes('AfterFirstUnlock');
      if (!keychain.isAvailable || !isReadable) {
        throw new Error('User interaction is not allowed.');
      }
      return item ?? false;
    },
    resetGenericPasswordForOptions: async ({ service }: Options) =>
      items.delete(service),
  });
  const tokenStore: TokenStore = require('./token-store').createTokenStore();
  return { keychain, tokenStore };
}

it('reads the token while the phone is locked', async () => {
  const { keychain, tokenStore } = launchApp();
  await tokenStore.setToken('secret');
  keychain.isLocked = true;
  expect(await tokenStore.getToken()).toBe('secret');
});

it('resolves to null after the token is cleared', async () => {
  const { tokenStore } = launchApp();
  await tokenStore.setToken('secret');
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

it('rejects on a read error', async () => {
  const { keychain, tokenStore } = launchApp();
  keychain.isAvailable = false;
  await expect(tokenStore.getToken()).rejects.toThrow();
});
