import { createCombinationCodes } from '../../tests/createCombinationCodes';
import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';

const url = '/project/project-1/export';
const CODES = createCombinationCodes(11).slice(1);

function createOverrides<Override>(codes: string[], override: Override) {
  return Object.fromEntries(codes.map((code) => [code, override]));
}

/** Returns the project options for `count` exports that still have their completed jobs. */
function getCompletedOptions(count: number) {
  const exportedCodes = CODES.slice(0, count);
  return { exportedCodes, jobOverrides: createOverrides(exportedCodes, {}) };
}

test('export running', async ({ app, page }) => {
  const { exportedCodes, jobOverrides } = getCompletedOptions(2);
  const project = createSampleProject({
    exportedCodes,
    queuedCodes: CODES.slice(2, 5),
    jobOverrides: { ...jobOverrides, [CODES[2]]: { renderedFileUri: 'documents/exports/rendered.mp4' } },
  });
  await app.launch({
    url,
    projects: [project],
    settings: { renderOutcomes: ['hold'], saveOutcomes: ['failed'] },
  });

  await page.getByRole('button', { name: 'Resume export' }).tap();

  await expect(page.getByText('Video 4 of 5')).toBeVisible();
  // The ring leaves its initial value once the segment cache has been checked.
  await expect(page.getByText('40%')).toBeHidden();
  await captureScreenshot(page, 'export-running');
});

test('export interrupted, then stopped', async ({ app, page }) => {
  const { exportedCodes, jobOverrides } = getCompletedOptions(1);
  const project = createSampleProject({
    exportedCodes,
    queuedCodes: CODES.slice(1, 5),
    jobOverrides: { ...jobOverrides, [CODES[1]]: { status: 'running' } },
  });
  await app.launch({ url, projects: [project], settings: { renderOutcomes: ['hold'] } });
  await expect(page.getByRole('heading', { name: 'Export interrupted' })).toBeVisible();
  await captureScreenshot(page, 'export-interrupted');

  await page.getByRole('button', { name: `Retry ${CODES[1]}` }).tap();
  await page.getByRole('button', { name: 'Stop' }).tap();

  await expect(page.getByRole('heading', { name: 'Export stopped' })).toBeVisible();
  await captureScreenshot(page, 'export-stopped');
});

const TWELVE_TAKE_COUNTS = Array(12).fill(3);
const TWELVE_PART_CODES = createCombinationCodes(3, TWELVE_TAKE_COUNTS);

const STORED_STATES: { name: string; text: string; options: Parameters<typeof createSampleProject>[0] }[] = [
  { name: 'finished', text: '5 videos ready to post', options: getCompletedOptions(5) },
  {
    name: 'free-limit',
    text: 'No free exports left',
    options: { ...getCompletedOptions(5), candidateCodes: CODES.slice(5) },
  },
  {
    name: 'no-permission',
    text: '3 videos aren’t in Photos',
    options: {
      ...getCompletedOptions(3),
      exportOverrides: createOverrides(CODES, { saveStatus: 'not-saved' }),
    },
  },
  {
    name: 'failures',
    text: '3 of 5 exported',
    options: { ...getCompletedOptions(3), failedCodes: CODES.slice(3, 5) },
  },
  {
    name: 'failure-causes',
    text: '0 of 3 exported',
    options: {
      failedCodes: CODES.slice(0, 3),
      jobOverrides: {
        [CODES[0]]: { errorCode: 'no-space' },
        [CODES[1]]: { errorCode: 'encoder-unsupported' },
        [CODES[2]]: { errorCode: 'source-missing' },
      },
    },
  },
  {
    name: 'twelve-parts',
    text: '1 of 2 exported',
    options: {
      takeCounts: TWELVE_TAKE_COUNTS,
      exportedCodes: [TWELVE_PART_CODES[0]],
      failedCodes: [TWELVE_PART_CODES[1]],
      candidateCodes: [TWELVE_PART_CODES[2]],
      jobOverrides: { [TWELVE_PART_CODES[0]]: {}, [TWELVE_PART_CODES[1]]: { errorCode: 'save-failed' } },
    },
  },
  { name: 'empty', text: 'Nothing is exporting', options: {} },
];

for (const { name, text, options } of STORED_STATES) {
  test(`export ${name}`, async ({ app, page }) => {
    await app.launch({ url, projects: [createSampleProject(options)] });

    await expect(page.getByText(text)).toBeVisible();
    await captureScreenshot(page, `export-${name}`);
  });
}
