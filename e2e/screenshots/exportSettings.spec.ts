import { createCombinationCodes } from '../../tests/createCombinationCodes';
import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const TRIALS_TIMEOUT_MS = 120_000;

test.beforeEach(async ({ app, page }) => {
  await app.launch({
    url: '/project/project-1/review',
    projects: [createSampleProject({ candidateCodes: createCombinationCodes(5) })],
    settings: {
      preparationOutcomes: ['hold'],
      encoderCheckOutcomes: ['hold'],
      unsupportedSettings: [{ resolution: '4K' }],
    },
  });
  await page.getByRole('button', { name: 'Export settings' }).tap();
  await expect(page.getByText('Checking')).toBeVisible();
});

test('export settings while checking', async ({ page }) => {
  await page.getByRole('switch', { name: 'Match loudness' }).tap();

  await expect(page.getByRole('switch', { name: 'Match loudness' })).toBeChecked();
  await captureScreenshot(page, 'export-settings-checking');
});

test('export settings without 4K', async ({ app, page }) => {
  await app.updateSettings({ encoderCheckOutcomes: ['success'] });

  await expect(page.getByText('Checking')).toBeHidden({ timeout: TRIALS_TIMEOUT_MS });
  await captureScreenshot(page, 'export-settings');
});

test('export settings after an unsupported choice', async ({ app, page }) => {
  await page.getByRole('radio', { name: '4K' }).tap();

  await app.updateSettings({ encoderCheckOutcomes: ['success'] });

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'export-settings-reverted');
});
