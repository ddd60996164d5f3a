import { createCombinationCodes } from '../tests/createCombinationCodes';
import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';

// These behaviours depend on layout, which Jest does not compute.

const TAKE_COUNTS = [10, 5, 5];
const CODES = createCombinationCodes(200, TAKE_COUNTS);

test.beforeEach(async ({ app, page }) => {
  await app.launch({
    url: '/project/project-1/review',
    projects: [createSampleProject({ takeCounts: TAKE_COUNTS, candidateCodes: CODES })],
    settings: { preparationOutcomes: ['hold'] },
  });
  // A trial tap waits until the entry animation has ended.
  await page.getByRole('button', { name: `Play ${CODES[0]}` }).tap({ trial: true });
});

test('mounts only a window of 200 candidates', async ({ page }) => {
  expect(await page.getByRole('button', { name: /^Play / }).count()).toBeLessThan(20);
});

test('moves the next candidate into the slot of a removed one', async ({ page }) => {
  const getTileBox = (code: string) => page.getByRole('button', { name: `Play ${code}` }).boundingBox();
  const expectedBox = await getTileBox(CODES[0]);

  await page.getByRole('button', { name: `Remove ${CODES[0]}` }).tap();

  await expect.poll(() => getTileBox(CODES[1])).toEqual(expectedBox);
});
