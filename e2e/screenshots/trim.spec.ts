import type { Take } from '@/domain/model';
import { getAudioLevelsPath } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';

import type { AppDriver } from '../support/AppDriver';
import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { readSampleAnalysis, sampleStorage } from '../support/sampleAnalyses';
import { createSampleProject } from '../support/sampleProject';
import {
  getTrimUrl,
  holdVideoRequests,
  waitUntilVideoIsVisible,
  writeLoopedVideo,
} from '../support/videoScreens';

const VIDEO_PATH = 'documents/takes/project-1-H2/video.mp4';
const LEVELS_PATH = getAudioLevelsPath('project-1-H2');

function launchEditor(
  app: AppDriver,
  take: Partial<Take> = {},
  beforeLaunch?: (storage: FileStorage) => unknown,
) {
  const project = createSampleProject({ takeCounts: [5], takeOverrides: { H2: take } });
  return app.launch({ url: getTrimUrl('H2'), projects: [project], beforeLaunch });
}

function createAutoTrim(startMs: number, endMs: number) {
  return { autoStartMs: startMs, trimStartMs: startMs, autoEndMs: endMs, trimEndMs: endMs };
}

test('trimming a take', async ({ app, page, touch }) => {
  await launchEditor(app);
  await waitUntilVideoIsVisible(page);
  await touch.dragBy(page.getByRole('slider', { name: 'Playhead' }), { x: 80 });
  await captureScreenshot(page, 'trim-handles-hidden');

  await page.getByRole('button', { name: 'Trim handles' }).tap();
  await captureScreenshot(page, 'trim-editor');

  await touch.dragBy(page.getByRole('slider', { name: 'Out point' }), { x: -50 });
  await expect(page.getByRole('button', { name: 'Reset to auto' })).toBeEnabled();
  await captureScreenshot(page, 'trim-manual');

  await page.getByRole('button', { name: 'Keep whole clip' }).tap();
  await captureScreenshot(page, 'trim-whole-clip');

  await page.getByRole('button', { name: /Show whole frame|Fill screen/ }).tap();
  await captureScreenshot(page, 'trim-other-preview-size');

  await page.getByRole('button', { name: 'Take options' }).tap();
  await captureScreenshot(page, 'trim-take-options');

  await page.getByRole('button', { name: 'Use only this take' }).tap();
  await captureScreenshot(page, 'trim-pinned-take');
});

test('first and last take', async ({ app, page, touch }) => {
  await launchEditor(app);
  await page.getByRole('button', { name: 'Previous take' }).tap();
  await waitUntilVideoIsVisible(page);
  await captureScreenshot(page, 'trim-first-take');

  await touch.startTouch({ x: 240, y: 250 });
  await touch.moveTouch({ x: -170 });
  await captureScreenshot(page, 'trim-swiping');
  await touch.endTouch();

  for (const takeIndex of [2, 3, 4]) {
    await expect(page.getByRole('heading', { name: `Hook · Take ${takeIndex}` })).toBeVisible();
    await page.getByRole('button', { name: 'Next take' }).tap();
  }
  await waitUntilVideoIsVisible(page);
  await captureScreenshot(page, 'trim-last-take');
});

test('long take', async ({ app, page }) => {
  const { fileUri, id } = readSampleAnalysis('body-1.mp4');
  const sampleLevelsDb = JSON.parse(await sampleStorage.readText(getAudioLevelsPath(id)));
  const levelsDb = Array.from({ length: 30_000 }, (_, index) =>
    index < 2000 || index >= 28_000
      ? -70
      : sampleLevelsDb[index % sampleLevelsDb.length] - ((index >> 9) % 7),
  );
  await launchEditor(app, { durationMs: 600_000, ...createAutoTrim(39_920, 560_080) }, (storage) => {
    writeLoopedVideo(sampleStorage.getAbsolutePath(fileUri), storage.getAbsolutePath(VIDEO_PATH), 600);
    return storage.writeText(LEVELS_PATH, JSON.stringify(levelsDb));
  });
  await waitUntilVideoIsVisible(page);
  await page.getByRole('button', { name: 'Trim handles' }).tap();
  await captureScreenshot(page, 'trim-long-take');

  for (const zoomText of ['4×', '16×', '64×']) {
    await page.getByRole('button', { name: 'Zoom in' }).tap();
    await expect(page.getByText(zoomText)).toBeVisible();
  }
  await captureScreenshot(page, 'trim-zoomed');
});

test('loading', async ({ app, page }) => {
  await holdVideoRequests(page);
  await launchEditor(app);
  await expect(page.getByRole('progressbar', { name: 'Loading video' })).toBeVisible();
  await captureScreenshot(page, 'trim-loading');
});

test('takes without sound or picture', async ({ app, page }) => {
  const takeOverrides = {
    H1: { hasAudio: false, ...createAutoTrim(0, 4500) },
    H2: createAutoTrim(0, 4000),
  };
  await app.launch({
    url: getTrimUrl('H1'),
    projects: [createSampleProject({ takeCounts: [12], takeOverrides })],
    beforeLaunch: async (storage) => {
      await storage.writeText(getAudioLevelsPath('project-1-H1'), '[]');
      await storage.writeText(LEVELS_PATH, '[-70, -70]');
      await storage.writeText('documents/takes/project-1-H3/video.mp4', 'Undecodable content');
      await storage.deleteFile('documents/takes/project-1-H4/video.mp4');
    },
  });

  for (const [name, expectedText] of [
    ['trim-no-audio', 'this take has no sound'],
    ['trim-all-silent', 'this take is all silent'],
    ['trim-preview-unavailable', 'Preview unavailable'],
    ['trim-file-missing', 'Video file missing'],
  ]) {
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshot(page, name);
    await page.getByRole('button', { name: 'Next take' }).tap();
  }
});

test('unknown take', async ({ app, page }) => {
  await app.launch({ url: getTrimUrl('H9'), projects: [createSampleProject({ takeCounts: [1] })] });
  await expect(page.getByText('Take not found')).toBeVisible();
  await captureScreenshot(page, 'trim-not-found');
});
