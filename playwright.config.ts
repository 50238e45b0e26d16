import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const BASE_URL = 'http://127.0.0.1:4173';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: 'benchmarkScreens.ts' },
  ],
  webServer: {
    command: 'serve dev/dist --listen tcp://127.0.0.1:4173 --no-clipboard --no-request-logging',
    env: { NO_UPDATE_CHECK: '1' },
    url: BASE_URL,
  },
});
