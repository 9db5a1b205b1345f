import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_PORT, PREVIEW_URL } from './dev/scripts/browser';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    cwd: __dirname,
    url: PREVIEW_URL,
  },
});
