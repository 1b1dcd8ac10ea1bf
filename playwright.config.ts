import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  getE2eDatabaseUrl,
  IDENTITY_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  STUB_API_PORT,
  STUB_API_URL,
} from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';
import { PYTHON, requireServerPackages, SERVER_DIRECTORY } from './scripts/prerequisites';

requireServerPackages();

const serverProcess = {
  cwd: SERVER_DIRECTORY,
  env: {
    DATABASE_URL: getE2eDatabaseUrl(),
    DEV_HOST: 'localhost',
    API_PORT: String(API_PORT),
    IDENTITY_PORT: String(IDENTITY_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
  },
};

const webServer: PlaywrightTestConfig['webServer'] = [
  {
    ...serverProcess,
    name: 'api',
    command: `${PYTHON} -m dev.prepare --reset && ${PYTHON} -m dev.serve`,
    url: `${API_URL}/health`,
    timeout: 180_000,
  },
  { ...serverProcess, name: 'worker', command: `${PYTHON} -m dev.worker` },
  {
    ...serverProcess,
    name: 'stub-api',
    command: `${PYTHON} -m flask --app dev.stub_api run --port ${STUB_API_PORT}`,
    url: `${STUB_API_URL}/venues`,
    stderr: 'ignore',
    timeout: 180_000,
  },
];
if (!process.env.E2E_PREVIEW_URL) {
  webServer.push({
    name: 'preview',
    command: 'npm run build:preview && npx tsx e2e/support/servePreview.ts',
    url: PREVIEW_URL,
    timeout: 900_000,
  });
}

const SCREENSHOT_DIRECTORY = 'e2e/screenshots';

export default defineConfig<AppOptions>({
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  webServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: `**/${SCREENSHOT_DIRECTORY}/**` },
    { name: 'light', testDir: SCREENSHOT_DIRECTORY },
    { name: 'dark', testDir: SCREENSHOT_DIRECTORY, use: { colorScheme: 'dark' } },
    {
      name: 'large-text',
      testDir: SCREENSHOT_DIRECTORY,
      use: { viewport: { width: 320, height: 640 }, fontScale: 2 },
    },
  ],
});
