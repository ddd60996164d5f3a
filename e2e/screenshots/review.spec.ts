import { createCombinationCodes } from '../../tests/createCombinationCodes';
import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/project/project-1/review';
const settings = { preparationOutcomes: ['hold' as const] };
const CODES = createCombinationCodes(15);

test('review with a partial allowance', async ({ app, page }) => {
  const project = createSampleProject({ candidateCodes: CODES.slice(1, 11), exportedCodes: CODES.slice(13) });
  await app.launch({ url, settings, projects: [project] });

  await expect(page.getByText('3 of these 10 are free to export')).toBeVisible();
  await captureScreenshot(page, 'review');
});

test('review with a shortfall and nothing to regenerate', async ({ app, page }) => {
  const project = createSampleProject({
    takeCounts: [2, 1, 1],
    exportedCodes: ['H1-D1-C1'],
    candidateCodes: ['H2-D1-C1'],
  });
  await app.launch({ url: `${url}?requestedCount=5`, settings, projects: [project] });
  await expect(page.getByText('Only 1 new combinations left')).toBeVisible();
  await captureScreenshot(page, 'review-shortfall');

  await page.getByRole('button', { name: 'Regenerate H2-D1-C1' }).tap();

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'review-nothing-to-regenerate');
});

test('review with all videos removed', async ({ app, page }) => {
  await app.launch({ url, settings, projects: [createSampleProject({ candidateCodes: ['H2-D4-C1'] })] });

  await page.getByRole('button', { name: 'Remove H2-D4-C1' }).tap();

  await expect(page.getByText('No videos in this batch')).toBeVisible();
  await captureScreenshot(page, 'review-all-removed');
});

test('review of 200 videos, scrolled to the end', async ({ app, page }) => {
  const takeCounts = [10, 5, 5];
  const candidateCodes = createCombinationCodes(200, takeCounts);
  await app.launch({
    url,
    settings,
    projects: [createSampleProject({ takeCounts, candidateCodes })],
    isPro: true,
  });

  await page.getByText(candidateCodes[0]).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 40_000);
    await expect(page.getByText(candidateCodes[199])).toBeInViewport({ timeout: 2000 });
  }).toPass();

  await captureScreenshot(page, 'review-200-videos');
});

test('review of twelve parts without free exports', async ({ app, page }) => {
  const takeCounts = Array(12).fill(3);
  const codes = createCombinationCodes(9, takeCounts);
  const project = createSampleProject({
    takeCounts,
    candidateCodes: codes.slice(0, 4),
    exportedCodes: codes.slice(4),
  });
  await app.launch({ url, settings, projects: [project] });

  await expect(page.getByText('No free exports left in this project')).toBeVisible();
  await captureScreenshot(page, 'review-twelve-parts');
});

test('review with a missing take', async ({ app, page }) => {
  const project = createSampleProject({ candidateCodes: CODES.slice(0, 4) });
  await app.launch({
    url,
    settings,
    projects: [project],
    beforeLaunch: (fileStorage) => fileStorage.deleteFile(project.takes[1].fileUri),
  });

  await expect(page.getByText('Take missing')).toBeVisible();
  await captureScreenshot(page, 'review-missing-take');
});

test('review with low storage', async ({ app, page }) => {
  const project = createSampleProject({ candidateCodes: CODES.slice(0, 10), exportedCodes: CODES.slice(10) });
  await app.launch({ url, projects: [project], isPro: true, settings: { ...settings, freeBytes: 180e6 } });

  await page.getByRole('button', { name: 'Export all' }).tap();

  await expect(page.getByText('Clear cached renders')).toBeVisible();
  await captureScreenshot(page, 'review-low-storage');
});

test('review while the export starts, and with unsupported settings', async ({ app, page }) => {
  await app.launch({
    url,
    projects: [createSampleProject({ candidateCodes: CODES.slice(0, 5), codec: 'HEVC' })],
    settings: { ...settings, encoderCheckOutcomes: ['hold'], unsupportedSettings: [{ codec: 'HEVC' }] },
  });
  await page.getByRole('button', { name: 'Export all' }).tap();
  await expect(page.getByRole('button', { name: 'Export all' })).toBeDisabled();
  await captureScreenshot(page, 'review-starting');

  await app.updateSettings({ encoderCheckOutcomes: ['success'] });

  await expect(page.getByText('Choose other settings')).toBeVisible();
  await captureScreenshot(page, 'review-unsupported-settings');
});
