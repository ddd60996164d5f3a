import type { Page } from '@playwright/test';
import { set, subDays } from 'date-fns';

import { deleteTake } from '@/domain/takeEditing';

import { createResultOptions } from '../../tests/createResultOptions';
import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/project/project-1/history';
const VIEW_COUNTS = {
  H2: [5100, 6400, 7300, 6000, 11_800],
  H3: [2100, 2700, 2900, 4400],
  H4: [17_200, 15_900, 42_000, 9800, 18_400],
  H1: [8800, 9400, 12_100, 7600],
  H5: [1200],
};

/** Has three unposted exports from today, and posted ones from three days ago. */
function createProject(viewCountsByHook: Record<string, number[]> = VIEW_COUNTS) {
  const posted = createResultOptions(viewCountsByHook);
  const project = createSampleProject({
    exportedCodes: [
      ...posted.exportedCodes.toSorted((a, b) => b.slice(3).localeCompare(a.slice(3))),
      'H3-D5-C4',
      'H1-D3-C5',
      'H2-D4-C1',
    ],
    exportOverrides: { ...posted.exportOverrides, 'H3-D5-C4': { saveStatus: 'not-saved' } },
  });
  const today = set(new Date(), { hours: 9, minutes: 38 });
  const earlierDay = set(subDays(today, 3), { hours: 18, minutes: 2 });
  const exportRecords = project.exports.map((record) => ({
    ...record,
    exportedAt: (record.isPosted ? earlierDay : today).toISOString(),
  }));
  return { ...project, exports: exportRecords };
}

async function captureWithText(page: Page, text: string, screenshotName: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreenshot(page, screenshotName);
}

test('empty', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject()] });

  await captureWithText(page, 'Nothing exported yet', 'history-empty');
});

test('videos, search and a copied code', async ({ app, page }) => {
  await app.launch({ url, projects: [deleteTake(createProject(), 'project-1-H5')] });
  await captureWithText(page, 'Not in Photos', 'history-videos');

  await page.getByLabel('Search by code').fill('H9');
  await captureWithText(page, 'No matching videos', 'history-no-match');

  await page.getByLabel('Search by code').fill('D1');
  await captureWithText(page, 'Source removed', 'history-search');

  await page.getByLabel('Copy code').first().tap();
  await captureWithText(page, 'Code copied', 'history-code-copied');
});

test('options and results form', async ({ app, page }) => {
  await app.launch({ url, projects: [createProject()] });

  await page.getByText('H3-D5-C4').tap();
  await captureWithText(page, 'Views and sales', 'history-options');

  await page.getByRole('button', { name: 'Views and sales' }).tap();
  await page.getByLabel('Views', { exact: true }).fill('12.400');
  await page.getByRole('button', { name: 'Save results' }).tap();
  await captureWithText(page, 'can be read in two ways', 'history-results-form');
});

test('twelve parts with a cleared file', async ({ app, page }) => {
  const code = 'H1-D1-C1-P1-O1-U1-R1-BA1-T1-Q1-G1-EC1';
  const exportOverrides = { [code]: { isPosted: true, viewCount: 1_250_000, saleCount: 312 } };
  const project = createSampleProject({
    takeCounts: Array(12).fill(1),
    exportedCodes: [code],
    exportOverrides,
  });
  await app.launch({
    url,
    projects: [project],
    beforeLaunch: (fileStorage) => fileStorage.deleteDirectory('cache/renders'),
  });

  await page.getByText(code).tap();

  await captureWithText(page, 'Find this video in Photos', 'history-options-file-cleared');
});

test('everything posted', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject(createResultOptions(VIEW_COUNTS))] });

  await page.getByRole('button', { name: 'Not posted' }).tap();

  await captureWithText(page, 'Everything is posted', 'history-all-posted');
});

for (const [screenshotName, viewCountsByHook, text] of [
  ['results', VIEW_COUNTS, 'Best hook so far'],
  ['results-too-few', { H1: [900], H2: [4100], H3: [1500] }, 'Too few to tell yet'],
  ['results-empty', {}, 'Find your best takes'],
] as const) {
  test(screenshotName, async ({ app, page }) => {
    await app.launch({ url, projects: [createProject(viewCountsByHook)] });

    await page.getByRole('radio', { name: 'Results' }).tap();

    await captureWithText(page, text, screenshotName);
  });
}

test('results without sales', async ({ app, page }) => {
  await app.launch({ url, projects: [createProject()] });

  await page.getByRole('radio', { name: 'Results' }).tap();
  await page.getByRole('button', { name: 'Ranked by Views' }).tap();

  await captureWithText(page, 'No sales for Hook yet', 'results-no-sales');
});
