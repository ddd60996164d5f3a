import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';
import {
  getCandidateUrl,
  getExportUrl,
  readVisibleVideo,
  waitUntilVideoIsVisible,
} from './support/videoScreens';

/** Returns the codes of the next `count` takes on screen, starting with H1. */
function recordVisibleTakes(page: Page, count: number) {
  return page.evaluate(async (runCount) => {
    const runs: string[] = [];
    while (runs.length < runCount) {
      await new Promise(requestAnimationFrame);
      const videos = [...document.querySelectorAll('video')];
      const video = videos.find((element) => element.checkVisibility({ opacityProperty: true }));
      const takeCode = /project-1-(\w+)/.exec(video?.currentSrc ?? '')?.[1];
      const hasStarted = runs.length > 0 || takeCode === 'H1';
      if (hasStarted && takeCode && takeCode !== runs.at(-1)) runs.push(takeCode);
    }
    return runs;
  }, count);
}

test.describe('candidate player', () => {
  test.beforeEach(async ({ app, page }) => {
    const project = createSampleProject({ takeCounts: [2, 1, 1], candidateCodes: ['H1-D1-C1', 'H2-D1-C1'] });
    await app.launch({ url: getCandidateUrl('H1-D1-C1'), projects: [project] });
    await waitUntilVideoIsVisible(page);
  });

  test('loops through the takes in part order', async ({ page }) => {
    expect(await recordVisibleTakes(page, 4)).toEqual(['H1', 'D1', 'C1', 'H1']);
  });

  test('pauses on a tap', async ({ page }) => {
    await page.getByRole('slider', { name: 'Video' }).tap();

    await expect.poll(() => readVisibleVideo(page)).toMatchObject({ isPaused: true });
  });

  test('holds the next take on its in point in the second player', async ({ page }) => {
    const readVideos = () =>
      page.locator('video').evaluateAll((videos: HTMLVideoElement[]) =>
        videos.map((video) => ({
          uri: video.currentSrc,
          timeSeconds: video.currentTime,
          isSeeking: video.seeking,
        })),
      );

    await expect
      .poll(readVideos, { intervals: [100] })
      .toContainEqual({ uri: expect.stringContaining('project-1-H1'), timeSeconds: 1.42, isSeeking: false });
  });

  test('plays the next candidate after a left swipe', async ({ page, touch }) => {
    await touch.swipeAcross(page.getByRole('slider', { name: 'Video' }), 'left');

    await expect
      .poll(() => readVisibleVideo(page))
      .toMatchObject({ uri: expect.stringContaining('project-1-H2'), isPaused: false });
  });
});

test('the export player follows a drag along its seek bar', async ({ app, page, touch }) => {
  const project = createSampleProject({ takeCounts: [1, 1, 1], exportedCodes: ['H1-D1-C1'] });
  await app.launch({ url: getExportUrl('H1-D1-C1'), projects: [project] });

  await touch.startTouch(page.getByRole('slider', { name: 'Playhead' }));
  await touch.moveTouch({ x: 46 }, 4);

  // The track is 230 pixels wide, so the finger is at 70% of 4.5 s.
  await expect
    .poll(() => readVisibleVideo(page))
    .toMatchObject({ timeSeconds: expect.closeTo(3.15, 1), isPaused: true });
});
