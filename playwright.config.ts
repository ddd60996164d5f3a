import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

import { PREVIEW_URL } from './dev/previewAddress';

const isCi = Boolean(process.env.CI);
// Playwright empties its output directory at start, so each run has its own. Workers inherit the value.
const runId = (process.env.E2E_RUN_ID ??= String(process.pid));

export const previewServer = {
  command: 'npm run dev -- --localhost',
  url: PREVIEW_URL,
  env: { EXPO_UNSTABLE_HEADLESS: '1' },
  reuseExistingServer: !isCi,
  timeout: 180_000,
};

function createScreenshotProject(width: number, height: number): Project {
  return {
    name: `screenshots-${width}x${height}`,
    testDir: 'e2e/screenshots',
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  outputDir: `test-results/${runId}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: isCi,
  // FFmpeg already uses every core.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write', 'screen-wake-lock'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    createScreenshotProject(390, 844),
    createScreenshotProject(320, 568),
  ],
  webServer: previewServer,
});
