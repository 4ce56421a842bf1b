import { defineConfig } from '@playwright/test';
import { APP_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';
import { findChromium } from './tools/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  // The tests share one server, whose stand-in outcomes are global.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/build-bundle.ts',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    { name: 'benchmarks', testMatch: '*.benchmark.ts' },
    { name: 'screenshots-large', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 640 } },
    },
  ],
  webServer: {
    command: 'mkdir -p test-results && npm run dev -- --reset',
    url: APP_URL,
    env: { ...SERVER_ENVIRONMENT, CI: 'true' },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
