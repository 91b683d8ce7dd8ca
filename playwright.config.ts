import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './e2e/support/chromium';

const PORT = process.env.PREVIEW_PORT ?? '4173';
const PREVIEW_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: chromiumLaunchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.bench.ts', timeout: 900_000 },
  ],
  webServer: {
    command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --quiet`,
    url: PREVIEW_URL,
  },
});
