import type { Page } from '@playwright/test';

import type { FileStorage } from '@/services/fileStorage';

import type { AppDriver } from '../support/AppDriver';
import { captureScreenshot } from '../support/captureScreenshot';
import { expect, test } from '../support/fixtures';
import { createSampleProject } from '../support/sampleProject';
import { getCandidateUrl, getExportUrl, waitUntilVideoIsVisible } from '../support/videoScreens';

const CODES = ['H1-D3-C5', 'H2-D4-C1', 'H4-D1-C2', 'H3-D5-C4', 'H5-D2-C3'];
const TWELVE_PART_CODE = 'H1-D1-C1-P1-O1-U1-R1-BA1-T1-Q1-G1-EC1';
const HOOK_PATH = 'documents/takes/project-1-H2/video.mp4';

function launchCandidate(app: AppDriver, beforeLaunch?: (storage: FileStorage) => unknown) {
  const project = createSampleProject({ candidateCodes: CODES });
  return app.launch({ url: getCandidateUrl('H2-D4-C1'), projects: [project], beforeLaunch });
}

function tapVideo(page: Page) {
  return page.getByRole('slider', { name: 'Video' }).tap();
}

test('candidate player', async ({ app, page }) => {
  await launchCandidate(app);
  await expect(page.getByText('Body · Take 4')).toBeVisible();
  await captureScreenshot(page, 'player-playing');

  await tapVideo(page);
  await expect(page.getByRole('img', { name: 'Paused' })).toBeVisible();
  await captureScreenshot(page, 'player-paused');
});

test('twelve parts and nothing to regenerate', async ({ app, page }) => {
  const project = createSampleProject({ takeCounts: Array(12).fill(1), candidateCodes: [TWELVE_PART_CODE] });
  await app.launch({ url: getCandidateUrl(TWELVE_PART_CODE), projects: [project] });
  await expect(page.getByText('Body · Take 1')).toBeVisible();
  await captureScreenshot(page, 'player-twelve-parts');

  await tapVideo(page);
  await page.getByRole('button', { name: 'Regenerate' }).tap();
  await captureScreenshot(page, 'player-nothing-to-regenerate');
});

test('preview unavailable', async ({ app, page }) => {
  await launchCandidate(app, (storage) => storage.writeText(HOOK_PATH, 'Undecodable content'));
  await tapVideo(page);
  await expect(page.getByText('Preview unavailable')).toBeVisible();
  await captureScreenshot(page, 'player-preview-unavailable');
});

test('take file missing', async ({ app, page }) => {
  await launchCandidate(app, (storage) => storage.deleteFile(HOOK_PATH));
  await tapVideo(page);
  await expect(page.getByText('Video file missing')).toBeVisible();
  await captureScreenshot(page, 'player-file-missing');
});

test('export player', async ({ app, page }) => {
  await app.launch({
    url: getExportUrl('H1-D3-C5'),
    projects: [createSampleProject({ exportedCodes: ['H1-D3-C5'] })],
  });
  await waitUntilVideoIsVisible(page);
  await page.getByRole('button', { name: 'Pause' }).tap();
  await page.getByRole('slider', { name: 'Playhead' }).tap();
  await captureScreenshot(page, 'export-player');
});

test('export file missing', async ({ app, page }) => {
  const project = createSampleProject({ exportedCodes: ['H1-D3-C5'] });
  await app.launch({
    url: getExportUrl('H1-D3-C5'),
    projects: [project],
    beforeLaunch: (storage) => storage.deleteFile(project.exports[0].outputUri),
  });
  await expect(page.getByText('This video is no longer in Takemix')).toBeVisible();
  await captureScreenshot(page, 'export-player-file-missing');
});
