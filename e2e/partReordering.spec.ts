import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';

const url = '/project/project-1';
/** The height of one part, in CSS pixels. */
const PART_HEIGHT = 157;

test('dragging a part by its handle stores the new order', async ({ app, page, touch }) => {
  await app.launch({ url, projects: [createSampleProject({ takeCounts: [1, 2, 3] })] });

  await touch.dragBy(page.getByTestId('drag-handle-H'), { y: 2 * PART_HEIGHT });
  await page.getByText('2 × 3 × 1 = 6').waitFor();
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText(['Glow serum launch', 'Body', 'Close', 'Hook']);
});

test('dragging a part says that it cleared the batch', async ({ app, page, touch }) => {
  await app.launch({ url, projects: [createSampleProject({ candidateCodes: ['H1-D1-C1'] })] });

  await touch.dragBy(page.getByTestId('drag-handle-D'), { y: -PART_HEIGHT });

  await expect(page.getByRole('alert')).toHaveText('Body moved. Your batch of 1 video was cleared.');
});

test('dropping a part at its own index keeps the batch', async ({ app, page, touch }) => {
  await app.launch({ url, projects: [createSampleProject({ candidateCodes: ['H1-D1-C1'] })] });

  await touch.dragBy(page.getByTestId('drag-handle-H'), { y: 30 });
  await page.reload();

  await expect(page.getByText('1 video ready to review')).toBeVisible();
});

test('holding a part at the bottom edge scrolls to the last part', async ({ app, page, touch }) => {
  await app.launch({ url, projects: [createSampleProject({ takeCounts: [1, 1, 1, 1, 1, 1, 1] })] });

  await touch.startTouch(page.getByTestId('drag-handle-H'));
  await touch.moveTouch({ y: 500 }, 40);

  await expect(page.getByRole('heading', { name: 'Review' })).toBeInViewport();
});

test('dragging the takes vertically scrolls the screen without reordering', async ({ app, page, touch }) => {
  await app.launch({ url, projects: [createSampleProject({ takeCounts: [1, 2, 3, 1, 1] })] });

  await touch.dragBy(page.getByRole('button', { name: /^Take C1,/ }), { y: -2 * PART_HEIGHT });

  await expect(page.getByRole('heading', { name: 'Offer' })).toBeInViewport();
  await expect(page.getByText('1 × 2 × 3 × 1 × 1 = 6')).toBeAttached();
});
