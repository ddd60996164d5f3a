import fs from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { delay } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '../../dev/server/directories';
import { createSystemBarStyle } from './systemBars';

const CAPTURE_INTERVAL_MS = 300;
/** Bounds the wait on a screen that never stands still, such as one with a spinner. */
const MAX_CAPTURE_COUNT = 4;

/** Writes screenshots/<width>x<height>/<name>.png once images have loaded and animations have ended. */
export async function captureScreenshot(page: Page, name: string) {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    for (const image of images) image.loading = 'eager';
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });

  let image: Buffer = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await delay(CAPTURE_INTERVAL_MS);
    const previousImage = image;
    image = await page.screenshot({ style: createSystemBarStyle(page) });
    if (image.equals(previousImage)) break;
  }

  const viewport = page.viewportSize();
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'screenshots',
    `${viewport?.width}x${viewport?.height}`,
  );
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.writeFile(path.join(outputDirectory, `${name}.png`), image);
}
