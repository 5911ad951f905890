import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const PREVIEW_HOST = '127.0.0.1';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  // The timeouts allow for a busy machine with two cores. No test measures speed.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
  webServer: {
    command: `sirv dev/dist --host ${PREVIEW_HOST} --port ${PREVIEW_PORT} --quiet`,
    url: PREVIEW_URL,
  },
});
