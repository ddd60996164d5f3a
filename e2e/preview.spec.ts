import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';

test('launches with the given projects', async ({ app, page }) => {
  await app.launch({ projects: [createSampleProject({ name: 'Citrus summer set' })] });

  await expect(page.getByText('Citrus summer set')).toBeVisible();
});

test('records a request outside loopback as a violation', async ({ app, page, violations }) => {
  await app.launch();
  // The route answers inside the browser, so nothing is sent.
  await page.route('https://tracker.invalid/', (route) => route.fulfill({ body: '' }));

  await page.evaluate(() => fetch('https://tracker.invalid/', { mode: 'no-cors' }));

  expect(violations.splice(0)).toEqual(['Request outside loopback: https://tracker.invalid/']);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('the dev menu loads a sample project into the phone frame', async ({ app, page }) => {
    await app.launch();

    await page.getByRole('button', { name: 'Load sample project' }).click();

    await expect(page.frameLocator('iframe').getByText('125 combinations')).toBeVisible({ timeout: 120_000 });
  });
});
