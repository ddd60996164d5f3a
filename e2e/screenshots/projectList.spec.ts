import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const LONGEST_NAME = 'Vitamin C brightening serum, Black Friday bundle for Northco';
const CODES = ['H1-D1-C1', 'H2-D1-C2', 'H1-D2-C2', 'H2-D2-C1', 'H3-D1-C1'];

const getPastTimestamp = (dayCount: number) => subDays(new Date(), dayCount).toISOString();

function createProjects() {
  const citrusProject = createSampleProject({
    id: 'citrus',
    name: 'Citrus summer set',
    takeCounts: [4, 3, 2],
    exportedCodes: CODES,
    updatedAt: getPastTimestamp(1),
  });
  const nightProject = createSampleProject({
    id: 'night',
    name: 'Night routine',
    takeCounts: [5, 2, 3],
    exportedCodes: CODES.slice(0, 4),
    updatedAt: getPastTimestamp(5),
  });
  return [
    createSampleProject({ exportedCodes: CODES.slice(0, 2), updatedAt: getPastTimestamp(0) }),
    // Reversing the takes gives each project a different cover.
    ...[citrusProject, nightProject].map((project) => ({ ...project, takes: project.takes.toReversed() })),
  ];
}

async function chooseOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'Options for Glow serum launch' }).tap();
  await page.getByRole('button', { name, exact: true }).tap();
}

test('first run', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByText('Create your first project')).toBeVisible();
  await captureScreenshot(page, 'projects-first-run');
});

test('project list', async ({ app, page }) => {
  await app.launch({ projects: createProjects() });

  await expect(page.getByText('3 projects')).toBeVisible();
  await captureScreenshot(page, 'projects-list');
});

test('longest name, no takes and twelve parts, as a Pro user', async ({ app, page }) => {
  const projects = [
    createSampleProject({ id: 'long', name: LONGEST_NAME, takeCounts: [1, 0, 0] }),
    createSampleProject({ id: 'empty', name: 'Spring bundle', takeCounts: [0, 0, 0] }),
    createSampleProject({ id: 'large', name: 'Full funnel', takeCounts: Array(12).fill(4) }),
  ];
  await app.launch({ projects, isPro: true });

  await expect(page.getByText(LONGEST_NAME)).toBeVisible();
  await captureScreenshot(page, 'projects-edge-cases');
});

test('interrupted export', async ({ app, page }) => {
  await app.launch({ projects: [createSampleProject({ queuedCodes: CODES.slice(0, 3) })] });

  await expect(page.getByRole('button', { name: 'Resume export' })).toBeVisible();
  await captureScreenshot(page, 'projects-interrupted-export');
});

test('new project', async ({ app, page }) => {
  await app.launch({ projects: createProjects() });

  await page.getByRole('button', { name: 'Add project' }).tap();
  await page.getByLabel('Name').fill('Spring bundle');

  await expect(page.getByText('13/60')).toBeVisible();
  await captureScreenshot(page, 'projects-new');
});

test('new project with an overlong name', async ({ app, page }) => {
  await app.launch({ url: '/new-project' });

  await page.getByLabel('Name').fill(`${LONGEST_NAME} Ltd`);
  await page.getByRole('button', { name: 'Create project' }).tap();

  await expect(page.getByText('Keep the name to 60 characters or fewer.')).toBeVisible();
  await captureScreenshot(page, 'projects-new-error');
});

test('discarding a typed name', async ({ app, page, touch }) => {
  await app.launch({ url: '/new-project' });

  await page.getByLabel('Name').fill('Spring bundle');
  await page.getByLabel('Name').tap();
  await touch.dragBy(page.getByRole('heading', { name: 'New project' }), { y: 160 });

  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureScreenshot(page, 'projects-new-discard');
});

test('options', async ({ app, page, touch }) => {
  await app.launch({ projects: createProjects() });

  await touch.longPress(page.getByText('Glow serum launch'));

  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  await captureScreenshot(page, 'projects-options');
});

test('rename', async ({ app, page }) => {
  await app.launch({ projects: createProjects() });

  await chooseOption(page, 'Rename');

  await expect(page.getByText('Rename project')).toBeVisible();
  await captureScreenshot(page, 'projects-rename');
});

test('delete confirmation', async ({ app, page }) => {
  await app.launch({ projects: createProjects() });

  await chooseOption(page, 'Delete project');

  await expect(page.getByRole('button', { name: 'Delete project' })).toBeVisible();
  await captureScreenshot(page, 'projects-delete');
});

test('delete confirmation with videos that are not in Photos', async ({ app, page }) => {
  const exportOverrides = Object.fromEntries(CODES.map((code) => [code, { saveStatus: 'not-saved' }]));
  await app.launch({ projects: [createSampleProject({ exportedCodes: CODES, exportOverrides })] });

  await chooseOption(page, 'Delete project');

  await expect(page.getByText('5 videos not in Photos will be lost')).toBeVisible();
  await captureScreenshot(page, 'projects-delete-unsaved');
});
