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

function createAutoTrim(startMs: number, endMs = readSampleAnalysis('hook-2.mp4').durationMs) {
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

  await page.getByRole('button', { name: 'Take options' }).tap();
  await captureScreenshot(page, 'trim-take-options');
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

test('no audio', async ({ app, page }) => {
  await launchEditor(app, { hasAudio: false, ...createAutoTrim(0) }, (storage) =>
    storage.writeText(LEVELS_PATH, '[]'),
  );
  await waitUntilVideoIsVisible(page);
  await captureScreenshot(page, 'trim-no-audio');
});

test('all silent', async ({ app, page }) => {
  await launchEditor(app, createAutoTrim(0), (storage) => storage.writeText(LEVELS_PATH, '[-70, -70]'));
  await waitUntilVideoIsVisible(page);
  await captureScreenshot(page, 'trim-all-silent');
});

test('file missing', async ({ app, page }) => {
  await launchEditor(app, {}, (storage) => storage.deleteFile(VIDEO_PATH));
  await expect(page.getByText('Video file missing')).toBeVisible();
  await captureScreenshot(page, 'trim-file-missing');
});

test('preview unavailable', async ({ app, page }) => {
  await launchEditor(app, {}, (storage) => storage.writeText(VIDEO_PATH, 'Undecodable content'));
  await expect(page.getByText('Preview unavailable')).toBeVisible();
  await captureScreenshot(page, 'trim-preview-unavailable');
});

test('unknown take', async ({ app, page }) => {
  await app.launch({ url: getTrimUrl('H9'), projects: [createSampleProject({ takeCounts: [1] })] });
  await expect(page.getByText('Take not found')).toBeVisible();
  await captureScreenshot(page, 'trim-not-found');
});
