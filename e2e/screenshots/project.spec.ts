import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/project/project-1';
const FIVE_CODES = ['H1-D2-C3', 'H2-D4-C1', 'H4-D1-C2', 'H3-D5-C4', 'H5-D3-C5'];

/** States that follow from the stored project alone. */
const STORED_STATES: Record<string, Parameters<typeof createSampleProject>[0]> = {
  project: { exportedCodes: FIVE_CODES.slice(0, 2) },
  'project-all-parts-empty': { takeCounts: [0, 0, 0] },
  'project-batch-waiting': { candidateCodes: FIVE_CODES },
  'project-export-paused': { queuedCodes: FIVE_CODES.slice(0, 3) },
  'project-export-failed': { failedCodes: FIVE_CODES.slice(0, 2) },
  'project-no-free-exports': { exportedCodes: FIVE_CODES, candidateCodes: ['H2-D2-C2', 'H4-D4-C4'] },
  'project-pool-exhausted': { takeCounts: [2, 1, 1], exportedCodes: ['H1-D1-C1', 'H2-D1-C1'] },
  'project-hook-test': {
    takeOverrides: { H3: { selection: 'skipped' }, D2: { selection: 'pinned' }, C1: { selection: 'pinned' } },
  },
  'project-selection-exhausted': {
    takeCounts: [2, 1, 1],
    exportedCodes: ['H1-D1-C1'],
    takeOverrides: { H1: { selection: 'pinned' } },
  },
  'project-all-takes-skipped': { takeCounts: [1, 3, 2], takeOverrides: { H1: { selection: 'skipped' } } },
  'project-heavily-trimmed-take': { takeOverrides: { H2: { trimStartMs: 0, trimEndMs: 900 } } },
  'project-five-parts': { takeCounts: [12, 8, 5, 4, 3] },
};

for (const [name, projectOptions] of Object.entries(STORED_STATES)) {
  test(name, async ({ app, page }) => {
    await app.launch({ url, projects: [createSampleProject(projectOptions)] });

    await expect(page.getByRole('heading', { name: 'Hook' })).toBeVisible();
    await captureScreenshot(page, name);
  });
}

test('missing take file', async ({ app, page }) => {
  const project = createSampleProject();
  await app.launch({
    url,
    projects: [project],
    beforeLaunch: (fileStorage) => fileStorage.deleteFile(project.takes[1].fileUri),
  });

  await expect(page.getByText('Missing', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'project-missing-take');

  await page.getByRole('button', { name: /^Take H2,/ }).tap();
  await captureScreenshot(page, 'project-missing-take-options');
});

test('running export', async ({ app, page }) => {
  await app.launch({
    url,
    projects: [
      createSampleProject({ queuedCodes: FIVE_CODES.slice(0, 2), candidateCodes: FIVE_CODES.slice(2) }),
    ],
    settings: { renderOutcomes: ['hold'] },
  });

  await page.getByRole('button', { name: 'Resume export' }).tap();
  await page.waitForURL(`${url}/export`);
  await page.goBack();

  await expect(page.getByRole('button', { name: 'View export' })).toContainText(/of 2\d\d%/);
  await captureScreenshot(page, 'project-export-running');
});

test('twelve full parts', async ({ app, page }) => {
  test.slow(true, 'Writes and checks the files of 1,200 takes');
  const project = createSampleProject({
    name: 'Autumn campaign for the whole skincare range, second edition',
    takeCounts: Array(12).fill(100),
  });
  await app.launch({ url, projects: [project], isPro: true });

  await expect(page.getByRole('heading', { name: 'Hook' })).toBeVisible();
  await captureScreenshot(page, 'project-twelve-parts');

  await page.getByText('Tap a take to trim it').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Add takes to End card' }).tap();
  await captureScreenshot(page, 'project-limits');
});

test('Pro and the custom batch size', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ samplingMode: 'balanced' })], isPro: true });

  await expect(page.getByRole('heading', { name: 'Hook' })).toBeVisible();
  await captureScreenshot(page, 'project-pro');

  await page.getByRole('button', { name: 'Other' }).tap();
  await page.getByLabel('Number of videos').fill('37');
  await captureScreenshot(page, 'project-batch-size');

  await page.getByLabel('Number of videos').fill('150');
  await captureScreenshot(page, 'project-batch-size-error');
});

test('sampling mode', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject()] });

  await page.getByRole('button', { name: 'How takes are mixed' }).tap();

  await expect(page.getByRole('radio', { name: 'Most varied' })).toBeVisible();
  await captureScreenshot(page, 'project-sampling-mode');
});
