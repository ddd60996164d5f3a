import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/settings';
const exportedCodes = ['H1-D1-C1', 'H2-D1-C2', 'H1-D2-C2', 'H2-D2-C1', 'H3-D1-C1'];

test('free plan', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ exportedCodes })] });

  await expect(page.getByText(/^Takes \d/)).toBeVisible();
  await captureScreenshot(page, 'settings-free');
});

test('Pro, with a video that is not in Photos', async ({ app, page }) => {
  const project = createSampleProject({
    exportedCodes,
    exportOverrides: { 'H1-D1-C1': { saveStatus: 'not-saved' } },
  });
  await app.launch({ url, projects: [project], isPro: true });

  await expect(page.getByText(/^Videos not in Photos/)).toBeVisible();
  await captureScreenshot(page, 'settings-pro');
});

test('Pro offline, with an empty cache', async ({ app, page }) => {
  await app.launch({ url, isPro: true, settings: { storeResult: 'unreachable' } });

  await expect(page.getByText(/Pro keeps working offline/)).toBeVisible();
  await captureScreenshot(page, 'settings-pro-offline-empty-cache');
});

test('restoring while measuring', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('Create your first project')).toBeVisible();
  await app.updateSettings({ storeDelayMs: 60_000, listFilesOutcomes: ['hold'] });

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Restore purchases' }).tap();

  await expect(page.getByLabel('Measuring storage')).toBeVisible();
  await captureScreenshot(page, 'settings-restoring-measuring');
});

test('nothing to restore', async ({ app, page }) => {
  await app.launch({ url });

  await page.getByRole('button', { name: 'Restore purchases' }).tap();

  await expect(page.getByText(/Nothing to restore/)).toBeVisible();
  await captureScreenshot(page, 'settings-nothing-to-restore');
});

test('clear confirmation', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ exportedCodes })] });

  await page.getByRole('button', { name: 'Clear cached renders' }).tap();

  await expect(page.getByText('Clear cached renders?')).toBeVisible();
  await captureScreenshot(page, 'settings-clear-cache');
});

for (const [routeName, title] of [
  ['privacy', 'Privacy'],
  ['terms', 'Terms of use'],
  ['licences', 'Open-source licences'],
]) {
  test(routeName, async ({ app, page }) => {
    await app.launch({ url: `/legal/${routeName}` });

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreenshot(page, `settings-${routeName}`);
  });
}

test('licence text', async ({ app, page }) => {
  await app.launch({ url: '/legal/licences' });

  await page.getByRole('button', { name: 'GNU Lesser General Public License' }).tap();

  await expect(page.getByText(/Version 3, 29 June 2007/)).toBeVisible();
  await captureScreenshot(page, 'settings-licence-text');
});
