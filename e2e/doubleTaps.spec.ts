import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';

test('a double tap on "Generate 5" does not press "Export all"', async ({ app, page, touch }) => {
  await app.launch({
    url: '/project/project-1',
    projects: [createSampleProject()],
    settings: { preparationOutcomes: ['hold'] },
  });

  await touch.doubleTap(page.getByRole('button', { name: 'Generate 5' }));

  await expect(page.getByText('Uses 5 of your 5 free exports')).toBeVisible();
});
