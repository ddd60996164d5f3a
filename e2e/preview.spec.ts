import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';
import { getTrimUrl } from './support/videoScreens';

test('launches with the given projects', async ({ app, page }) => {
  await app.launch({ projects: [createSampleProject({ name: 'Citrus summer set' })] });

  await expect(page.getByText('Citrus summer set')).toBeVisible();
});

test('replaces the classes of a text when they change', async ({ app, page }) => {
  const project = createSampleProject({ exportedCodes: ['H1-D1-C1'] });
  await app.launch({ url: '/project/project-1/history', projects: [project] });

  await page.getByRole('radio', { name: 'Results' }).tap();

  await expect(page.getByText('Results', { exact: true })).toHaveCSS('color', 'rgb(6, 32, 47)');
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

  test('a mouse drag swipes to the next take', async ({ app, page }) => {
    await app.launch({ url: getTrimUrl('H2'), projects: [createSampleProject()] });
    const frame = page.frameLocator('iframe');
    const pager = frame.getByLabel('Take', { exact: true });

    await pager.dragTo(pager, {
      sourcePosition: { x: 280, y: 200 },
      targetPosition: { x: 80, y: 200 },
      steps: 10,
    });

    await expect(frame.getByRole('heading', { name: 'Hook · Take 3' })).toBeVisible();
  });

  test('the dev menu loads a sample project into the phone frame', async ({ app, page }) => {
    await app.launch();

    await page.getByRole('button', { name: 'Load sample project' }).click();

    await expect(page.frameLocator('iframe').getByText('125 combinations')).toBeVisible({ timeout: 120_000 });
  });
});
