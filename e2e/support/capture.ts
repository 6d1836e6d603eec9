import path from 'node:path';
import type { Locator } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DriverSession } from '../../dev/demo/demo-api';
import { DEMO_DRIVER, type DemoAddress } from '../../dev/demo/drivers';
import type { ErrorCode } from '../../src/core/api/api.types';
import { createI18n } from '../../src/shared/i18n';
import { expect, test as baseTest } from './fixtures';
import type { Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Sheets and the map animate in JavaScript, where Playwright cannot finish them early. */
const ANIMATION_DURATION_MS = 600;

/** The demo driver's stops, unshared so that the Hub lists each entry once. */
export const STOPS: DemoAddress[] = DEMO_DRIVER.addresses.map(stop => ({
  ...stop,
  shared: false,
}));

export const LONG_STOP: DemoAddress = {
  label: 'Wellington Memorial Rehabilitation Center, receiving dock 12',
  street: '1072 Fairground Rd',
  unitInfo:
    'Building 14, north tower, third floor, behind the physiotherapy reception and the staff cafeteria',
  gateCode: '#4821 then 0071* and wait, then 99020#WM',
  extraCodes: [
    {
      label: 'Freight elevator, weekend only',
      code: '1234567890123456789012345678901234567890',
    },
  ],
  instructions: 'Enter by the service road and keep left at the fork. '.repeat(
    8,
  ),
  privateNotes: 'The guard on the night shift asks for the manifest. '.repeat(
    6,
  ),
};

interface CaptureFixtures {
  /** Waits for `subject`, then saves the screen in both colour schemes. */
  capture(name: string, subject: Locator): Promise<void>;
  /** A driver who has saved STOPS. */
  driver: DriverSession;
  t: TFunction;
}

export const test = baseTest.extend<CaptureFixtures>({
  t: async ({ language }, provide) => provide(createI18n(language).t),
  capture: async ({}, provide, { project }) => {
    await provide(async (name, subject) => {
      const page = subject.page();
      await expect(subject).toBeVisible();
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await subject.evaluate(element =>
        element.scrollIntoView({ block: 'nearest' }),
      );
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        const variant = `${project.name}-${colorScheme}`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
        });
      }
    });
  },
  driver: async ({ createDriver }, provide) =>
    provide(await createDriver(STOPS)),
});

/** Leaves the API requests that match `urlPattern` unanswered. */
export async function stallRequests(
  { page }: Phone,
  urlPattern: RegExp,
): Promise<void> {
  await page.route(urlPattern, () => {});
}

export async function failRequests(
  { page }: Phone,
  urlPattern: RegExp,
  status: number,
  code: ErrorCode,
): Promise<void> {
  await page.route(urlPattern, route =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}
