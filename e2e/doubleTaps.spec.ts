import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';

test.beforeEach(async ({ app }) => {
  await app.launch({
    url: '/project/project-1',
    projects: [createSampleProject()],
    settings: { preparationOutcomes: ['hold'], encoderCheckOutcomes: ['hold'] },
  });
});

test('a double tap on "Generate 5" does not press "Export all"', async ({ page, touch }) => {
  await touch.doubleTap(page.getByRole('button', { name: 'Generate 5' }));

  await expect(page.getByText('Uses 5 of your 5 free exports')).toBeVisible();
});

test('a double tap on "Options for Hook" does not dismiss the sheet that it opens', async ({
  page,
  touch,
}) => {
  await touch.doubleTap(page.getByRole('button', { name: 'Options for Hook' }));

  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
});
