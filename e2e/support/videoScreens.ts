import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { expect } from './fixtures';

export function getTrimUrl(takeCode: string) {
  return `/project/project-1/trim?takeId=project-1-${takeCode}`;
}

export function getCandidateUrl(code: string) {
  return `/project/project-1/player?candidateId=project-1-candidate-${code}`;
}

export function getExportUrl(code: string) {
  return `/project/project-1/export-player?exportId=project-1-export-${code}`;
}

/** Returns the state of the video element on screen, or `undefined` while a thumbnail shows instead. */
export function readVisibleVideo(page: Page) {
  return page.evaluate(() => {
    const videos = [...document.querySelectorAll('video')];
    const video = videos.find((element) => element.checkVisibility({ opacityProperty: true }));
    return video && { uri: video.currentSrc, timeSeconds: video.currentTime, isPaused: video.paused };
  });
}

export async function waitUntilVideoIsVisible(page: Page) {
  await expect.poll(() => readVisibleVideo(page)).toBeDefined();
}

/** Leaves the requests for take videos unanswered, so that a player stays in its loading state. */
export async function holdVideoRequests(page: Page) {
  await page.route('**/video.mp4', (route) =>
    route.request().resourceType() === 'media' ? undefined : route.fallback(),
  );
}

/** Writes `durationSeconds` of the looped file at `inputPath`. */
export function writeLoopedVideo(inputPath: string, outputPath: string, durationSeconds: number) {
  const inputArguments = ['-v', 'error', '-y', '-stream_loop', '-1', '-i', inputPath];
  execFileSync('ffmpeg', [...inputArguments, '-t', String(durationSeconds), '-c', 'copy', outputPath]);
}
