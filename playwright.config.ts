import { defineConfig } from '@playwright/test';
import which from 'which';
import { LANGUAGES } from './src/shared/i18n';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', workers: 2 },
    // A project has one worker, and so one database in which no other test shares entries meanwhile.
    ...LANGUAGES.flatMap(language =>
      SCREENSHOT_VIEWPORTS.map(viewport => ({
        name: `${language}-${viewport.width}x${viewport.height}`,
        testDir: 'e2e/screenshots',
        workers: 1,
        timeout: 180_000,
        use: { language, viewport, deviceScaleFactor: 2 },
      })),
    ),
  ],
});
