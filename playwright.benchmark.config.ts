import { defineConfig } from '@playwright/test';

import baseConfig, { previewServer } from './playwright.config';

export default defineConfig({
  ...baseConfig,
  reporter: 'dot',
  projects: [{ name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.benchmark.ts' }],
  // React's development build renders several times more slowly than the one that ships.
  // `--no-dev` inlines the dev server's port, so Metro's cache would hold the port of an earlier run.
  webServer: {
    ...previewServer,
    command: `${previewServer.command} --no-dev --clear`,
    reuseExistingServer: false,
  },
});
