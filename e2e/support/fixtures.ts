import { randomUUID } from 'node:crypto';
import {
  type BrowserContext,
  test as baseTest,
  expect,
} from '@playwright/test';
import getPort from 'get-port';
import { preview } from 'vite';
import {
  createAddress,
  type DriverSession,
  signUpDriver,
} from '../../dev/demo/demo-api';
import type { DemoAddress } from '../../dev/demo/drivers';
import { createProxy } from '../../dev/preview/proxy';
import type { DeviceState } from '../../dev/stand-ins/device';
import { createI18n, type Language } from '../../src/shared/i18n';
import { type Backend, startBackend } from './backend';
import { copyDatabase, dropDatabase, getProcessDatabaseUrl } from './databases';
import { Phone } from './phone';

interface TestFixtures {
  /** The language of the phones and of new accounts. */
  language: Language;
  /** Signs up a new driver through the API. */
  createDriver(
    addresses?: DemoAddress[],
    displayName?: string,
  ): Promise<DriverSession>;
  /** Opens another phone, and signs `driver` in unless it is null. */
  openPhone(
    driver: DriverSession | null,
    deviceState?: Partial<DeviceState>,
  ): Promise<Phone>;
}

interface WorkerFixtures {
  databaseUrl: string;
  redisUrl: string;
  backend: Backend;
  previewUrl: string;
}

export { expect };
export const { t } = createI18n('en');

export function createEmail(): string {
  return `driver.${randomUUID().slice(0, 8)}@example.com`;
}

// Each worker has its own database and backend, so a test can kill its processes.
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  redisUrl: ['', { option: true, scope: 'worker' }],

  databaseUrl: [
    async ({}, provide) => {
      const url = getProcessDatabaseUrl();
      await copyDatabase(process.env.E2E_TEMPLATE_DATABASE_URL!, url);
      await provide(url);
      await dropDatabase(url);
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ databaseUrl, redisUrl }, provide) => {
      const backend = await startBackend(databaseUrl, redisUrl);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ backend }, provide) => {
      const server = await preview({
        configFile: false,
        logLevel: 'silent',
        build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
        preview: {
          host: '127.0.0.1',
          port: await getPort(),
          proxy: createProxy(backend.apiUrl, backend.inboxUrl),
        },
      });
      await provide(server.resolvedUrls!.local[0]!);
      await server.close();
    },
    { scope: 'worker' },
  ],

  createDriver: async ({ backend, language }, provide) => {
    await provide(async (addresses = [], displayName = 'Sam Rivera') => {
      const driver = await signUpDriver(
        backend.apiUrl,
        {
          email: createEmail(),
          displayName,
        },
        language,
      );
      for (const address of addresses) {
        await createAddress(driver, address);
      }
      return driver;
    });
  },

  openPhone: async ({ browser, previewUrl, language }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (driver, deviceState = {}) => {
      const localStorage = [
        { name: 'device', value: JSON.stringify(deviceState) },
      ];
      const context = await browser.newContext({
        locale: `${language}-US`,
        storageState: {
          cookies: [],
          origins: [{ origin: new URL(previewUrl).origin, localStorage }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(`${previewUrl}phone.html`);
      const phone = new Phone(page, createI18n(language).t);
      if (driver) {
        await phone.signIn(driver.email);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
