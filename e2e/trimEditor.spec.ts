import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import { chunk } from 'es-toolkit';

import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';
import { getTrimUrl, readVisibleVideo, waitUntilVideoIsVisible } from './support/videoScreens';

// In the 390-pixel viewport the track is 350 pixels wide, and its time axis runs from pixel 14 to pixel 336.
const KEPT_RANGE_COLOR = '222835';

/** Returns the first and last column of the track whose rows above the waveform are unshaded. */
async function readUnshadedColumns(page: Page) {
  const filterArguments = ['-vf', 'format=rgb24,crop=iw:6:0:2,transpose=cclock_flip'];
  const pixels = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', '-', ...filterArguments, '-f', 'rawvideo', '-'],
    {
      input: await page.locator('canvas').screenshot(),
    },
  );
  const columns = chunk([...pixels], 6 * 3).map((column) => Buffer.from(column).toString('hex'));
  const unshadedColumn = KEPT_RANGE_COLOR.repeat(6);
  return [columns.indexOf(unshadedColumn), columns.lastIndexOf(unshadedColumn)];
}

test('acceptance check 7: 1.5 s of leading silence is shaded up to 1420 ms', async ({ app, page }) => {
  await app.launch({ url: '/project/project-1', projects: [createSampleProject({ takeCounts: [0, 0, 0] })] });
  await page.getByRole('button', { name: 'Add takes to Hook' }).tap();
  await app.pickSampleTakes(['hook-1.mp4']);

  await page.getByRole('button', { name: /^Take H1,/ }).tap();
  await expect.poll(() => readVisibleVideo(page)).toMatchObject({ timeSeconds: 1.42 });
  // Moves the playhead off the edge of the shaded region.
  await page.locator('canvas').tap();

  // 1420 ms and 3580 ms of 4500 ms lie at pixels 115.6 and 270.2.
  await expect.poll(() => readUnshadedColumns(page)).toEqual([116, 269]);
});

test('acceptance check 10: a left swipe loads take 3, and the playhead scrubs it', async ({
  app,
  page,
  touch,
}) => {
  await app.launch({ url: getTrimUrl('H2'), projects: [createSampleProject({ takeCounts: [3] })] });
  await waitUntilVideoIsVisible(page);

  await touch.swipeAcross(page.getByRole('slider', { name: 'Take' }), 'left');
  await expect(page.getByRole('heading', { name: 'Hook · Take 3' })).toBeVisible();
  await touch.dragBy(page.getByRole('slider', { name: 'Playhead' }), { x: 92 });

  // hook-3.mp4 starts at 1.02 s, and 92 pixels are 1.2 s of its 4.2 s.
  await expect
    .poll(() => readVisibleVideo(page))
    .toEqual({
      uri: expect.stringContaining('project-1-H3'),
      timeSeconds: expect.closeTo(2.22, 1),
      isPaused: true,
    });
});

test('a dragged handle is still in its position after a relaunch', async ({ app, page, touch }) => {
  await app.launch({ url: getTrimUrl('H3'), projects: [createSampleProject({ takeCounts: [3] })] });
  await page.getByRole('button', { name: 'Trim handles' }).tap();
  await touch.dragBy(page.getByRole('slider', { name: 'Out point' }), { x: 46 });
  await expect(page.getByText('2.4s kept')).toBeVisible();

  await page.reload();

  await expect(page.getByText('2.4s kept')).toBeVisible();
});
