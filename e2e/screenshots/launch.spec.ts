import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

test('splash', async ({ app, page }) => {
  await app.launch({ settings: { stateReadOutcomes: ['hold'] } });

  await expect(page.getByLabel('Opening Takemix')).toBeVisible();
  await captureScreenshot(page, 'launch-splash');
});

test('unreadable data', async ({ app, page }) => {
  await app.launch({ storageItems: { 'takemix:v1:projects': '{' } });

  await expect(page.getByText('Couldn’t open your projects')).toBeVisible();
  await captureScreenshot(page, 'launch-unreadable-data');
});

test('data of a newer version', async ({ app, page }) => {
  await app.launch({ storageItems: { 'takemix:v2:projects': '[]' } });

  await expect(page.getByText('Update Takemix to continue')).toBeVisible();
  await captureScreenshot(page, 'launch-newer-data');
});

test('unexpected error', async ({ app, page }) => {
  await app.launch();
  // Settings formats byte counts with this method while it renders.
  await page.evaluate(() => {
    Reflect.set(Number, 'isFinite', undefined);
  });

  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreenshot(page, 'launch-unexpected-error');
});

test('unknown route', async ({ app, page }) => {
  await app.launch({ url: '/unknown' });

  await expect(page.getByText('Screen not found')).toBeVisible();
  await captureScreenshot(page, 'launch-unknown-route');
});

test('deleted project', async ({ app, page }) => {
  await app.launch({ url: '/project/deleted' });

  await expect(page.getByText('Project not found')).toBeVisible();
  await captureScreenshot(page, 'launch-deleted-project');
});

test('state that cannot be saved', async ({ app, page }) => {
  await app.launch({ projects: [createSampleProject()], settings: { stateWriteOutcomes: ['no-space'] } });

  await page.getByRole('button', { name: 'Options for Glow serum launch' }).tap();
  await page.getByRole('button', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring bundle');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByText('Your changes aren’t saved')).toBeVisible();
  await captureScreenshot(page, 'launch-save-error');
});
