import fs from 'node:fs/promises';

import { test as baseTest, expect, type CDPSession, type Page } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { getSafeAreaInsets } from './systemBars';
import { TouchDriver } from './TouchDriver';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

function isExternalUrl({ protocol, hostname }: URL) {
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

function collectViolations(page: Page) {
  const violations: string[] = [];
  const checkUrl = (url: string) => {
    if (isExternalUrl(new URL(url))) violations.push(`Request outside loopback: ${url}`);
  };
  page.context().on('request', (request) => checkUrl(request.url()));
  page.on('websocket', (socket) => checkUrl(socket.url()));
  page.on('pageerror', (error) => violations.push(`Page error: ${error.stack || error.message}`));
  return violations;
}

interface Fixtures {
  /** Uncaught page errors and requests outside loopback. Any entry fails the test. */
  violations: string[];
  /** The page's only extra session: a second one would reset the safe-area insets at each navigation. */
  cdpSession: CDPSession;
  app: AppDriver;
  touch: TouchDriver;
}

export const test = baseTest.extend<Fixtures>({
  violations: [
    async ({ page }, provideFixture) => {
      const violations = collectViolations(page);
      await provideFixture(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  cdpSession: async ({ page, context }, provideFixture) => {
    await provideFixture(await context.newCDPSession(page));
  },

  app: async ({ page, cdpSession }, provideFixture) => {
    // Without Metro's sockets, editing a file does not reload the page.
    await page.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(`Browser console: ${message.text()}`);
    });
    // Actions wait for the guard to go. Playwright would otherwise retry them, and scroll on each retry.
    await page.addLocatorHandler(page.getByTestId('double-tap-guard'), async () => undefined);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(page) });

    const app = new AppDriver(page);
    await provideFixture(app);

    await page.close();
    await fs.rm(app.directories.profileDirectory, { recursive: true, force: true, maxRetries: 5 });
  },

  touch: async ({ page, cdpSession }, provideFixture) => {
    await provideFixture(new TouchDriver(page, cdpSession));
  },
});

export { expect };
