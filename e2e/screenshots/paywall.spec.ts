import { addHours } from 'date-fns';

import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/paywall?reason=upgrade';
const SLOW_STORE_SETTINGS = { storeDelayMs: 60_000 };

test('opened at the export limit', async ({ app, page }) => {
  const project = createSampleProject({
    exportedCodes: ['H1-D1-C1', 'H2-D1-C1', 'H3-D1-C1', 'H4-D1-C1', 'H5-D1-C1'],
    candidateCodes: ['H1-D2-C1', 'H2-D2-C1', 'H3-D2-C1'],
  });
  await app.launch({ url: `/paywall?reason=export-limit&projectId=${project.id}`, projects: [project] });

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await captureScreenshot(page, 'paywall-export-limit');
});

for (const reason of ['custom-batch', 'upgrade']) {
  test(`opened for ${reason}`, async ({ app, page }) => {
    await app.launch({ url: `/paywall?reason=${reason}` });

    await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    await captureScreenshot(page, `paywall-${reason}`);
  });
}

test('price loading', async ({ app, page }) => {
  await app.launch({ url, settings: SLOW_STORE_SETTINGS });

  await expect(page.getByLabel('Loading the price')).toBeVisible();
  await captureScreenshot(page, 'paywall-loading');
});

test('store unreachable', async ({ app, page }) => {
  await app.launch({ url, settings: { storeResult: 'unreachable' } });

  await expect(page.getByText('Can’t reach the store')).toBeVisible();
  await captureScreenshot(page, 'paywall-unreachable');
});

test('purchasing', async ({ app, page }) => {
  await app.launch({ url });
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  await app.updateSettings(SLOW_STORE_SETTINGS);

  await page.getByRole('button', { name: 'Subscribe' }).tap();

  await expect(page.getByText('Waiting for the store…')).toBeVisible();
  await captureScreenshot(page, 'paywall-purchasing');
});

for (const [storeResult, title] of [
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined the purchase'],
] as const) {
  test(`purchase result ${storeResult}`, async ({ app, page }) => {
    await app.launch({ url, settings: { storeResult } });

    await page.getByRole('button', { name: 'Subscribe' }).tap();

    await expect(page.getByText(title)).toBeVisible();
    await captureScreenshot(page, `paywall-${storeResult}`);
  });
}

test('successful purchase', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ url });
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  // A paused clock keeps the confirmation from closing before the capture.
  await page.clock.pauseAt(addHours(new Date(), 1));

  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await page.clock.runFor(1000);

  await expect(page.getByText('You’re on Pro')).toBeVisible();
  await page.clock.runFor(1000);
  await captureScreenshot(page, 'paywall-success');
});
