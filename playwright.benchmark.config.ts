import { defineConfig } from '@playwright/test';

import baseConfig, { previewServer } from './playwright.config';

export default defineConfig({
  ...baseConfig,
  reporter: 'dot',
  projects: [{ name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.benchmark.ts' }],
  // React's development build renders several times more slowly than the one that ships.
  webServer: { ...previewServer, command: `${previewServer.command} --no-dev`, reuseExistingServer: false },
});
