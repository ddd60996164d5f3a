import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/project/project-1';
const HOOK_FILE_NAMES = ['hook-1.mp4', 'hook-2.mp4', 'hook-3.mp4', 'hook-4.mp4'];
const CANDIDATE_CODES = ['H4-D2-C3', 'H2-D4-C1', 'H4-D1-C2'];

test('waiting for the picker', async ({ app, page }) => {
  await app.launch({
    url,
    projects: [createSampleProject({ takeCounts: [0, 0, 0] })],
    settings: { pickOutcomes: ['hold'] },
  });

  await page.getByRole('button', { name: 'Add takes to Hook' }).tap();

  await expect(page.getByText('Getting your videos')).toBeVisible();
  await captureScreenshot(page, 'project-waiting-for-picker');
});

test('importing, then failed imports', async ({ app, page }) => {
  await app.launch({
    url,
    projects: [createSampleProject({ takeCounts: [2, 5, 0] })],
    settings: { importOutcomes: ['hold'] },
  });

  await page.getByRole('button', { name: 'Add takes to Hook' }).tap();
  await app.pickSampleTakes(HOOK_FILE_NAMES);
  await expect(page.getByText('Adding 1 of 4')).toBeVisible();
  await captureScreenshot(page, 'project-importing');

  await app.updateSettings({ importOutcomes: ['truncated', 'no-video', 'no-space', 'unreadable'] });
  await expect(page.getByText('4 clips weren’t added')).toBeVisible();
  await captureScreenshot(page, 'project-failed-imports');

  await page.getByRole('button', { name: 'Show all 4' }).tap();
  await captureScreenshot(page, 'project-failed-imports-list');
});

test('permission denied', async ({ app, page }) => {
  await app.launch({
    url,
    projects: [createSampleProject({ takeCounts: [5, 2, 0] })],
    settings: { permission: 'denied' },
  });

  await page.getByRole('button', { name: 'Add takes to Hook' }).tap();

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreenshot(page, 'project-permission-denied');
});

test('take options and deletion', async ({ app, page, touch }) => {
  const project = createSampleProject({
    exportedCodes: ['H4-D3-C3', 'H4-D5-C1'],
    queuedCodes: ['H4-D4-C4'],
    candidateCodes: CANDIDATE_CODES,
  });
  await app.launch({ url, projects: [project] });

  await touch.longPress(page.getByRole('button', { name: /^Take H4,/ }));
  await expect(page.getByRole('dialog', { name: 'Hook · Take 4' })).toBeVisible();
  await captureScreenshot(page, 'project-take-options');

  await page.getByRole('button', { name: 'Delete take' }).tap();
  await captureScreenshot(page, 'project-delete-take');
});

test('adding a part', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ candidateCodes: CANDIDATE_CODES })] });
  const sheet = page.getByRole('dialog', { name: 'New part' });

  await page.getByRole('button', { name: 'Add part' }).tap();
  await sheet.getByLabel('Name').fill('Customer review of the serum');
  await captureScreenshot(page, 'project-add-part');

  await sheet.getByLabel('Code').fill('C');
  await sheet.getByRole('button', { name: 'Add part' }).tap();
  await expect(sheet.getByText('Close already uses C.')).toBeVisible();
  await captureScreenshot(page, 'project-add-part-code-error');

  await sheet.getByLabel('Code').fill('CR');
  await sheet.getByRole('button', { name: 'Add part' }).tap();
  await expect(page.getByText('Add a few versions')).toBeInViewport();
  await captureScreenshot(page, 'project-batch-discarded');
});

test('part options and deletion', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ candidateCodes: CANDIDATE_CODES })] });

  await page.getByRole('button', { name: 'Options for Body' }).tap();
  await expect(page.getByRole('dialog', { name: 'Body' })).toBeVisible();
  await captureScreenshot(page, 'project-part-options');

  await page.getByRole('button', { name: 'Delete part' }).tap();
  await captureScreenshot(page, 'project-delete-part');
});

test('last part and renaming', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ takeCounts: [3] })] });

  await page.getByRole('button', { name: 'Options for Hook' }).tap();
  await expect(page.getByRole('button', { name: 'Delete part' })).toBeDisabled();
  await captureScreenshot(page, 'project-last-part');

  await page.getByRole('button', { name: 'Rename' }).tap();
  await captureScreenshot(page, 'project-rename-part');
});

test('renaming with errors', async ({ app, page }) => {
  await app.launch({ url, projects: [createSampleProject({ takeCounts: [0, 5, 5] })] });
  const sheet = page.getByRole('dialog', { name: 'Rename part' });

  await page.getByRole('button', { name: 'Options for Hook' }).tap();
  await page.getByRole('button', { name: 'Rename' }).tap();
  await sheet.getByLabel('Name').clear();
  await sheet.getByLabel('Code').fill('H1');
  await sheet.getByRole('button', { name: 'Save' }).tap();

  await expect(sheet.getByText('Give this part a name.')).toBeVisible();
  await captureScreenshot(page, 'project-rename-part-errors');
});

test('dragging a part', async ({ app, page, touch }) => {
  await app.launch({ url, projects: [createSampleProject()] });
  await expect(page.getByRole('heading', { name: 'Hook' })).toBeVisible();

  await touch.startTouch(page.getByTestId('drag-handle-H'));
  await touch.moveTouch({ y: 125 });

  await captureScreenshot(page, 'project-dragging-part');
});
