import path from 'node:path';

import { zip } from 'es-toolkit';

import { SAMPLE_FILE_NAMES_BY_PART } from '../dev/sampleTakes';
import { probeFile } from '../tests/media/readMedia';
import { expect, test } from './support/fixtures';

const FFMPEG_TIMEOUT_MS = 300_000;
const CODE_PATTERN = /^H\d-D\d-C\d$/;

test('a new user turns fifteen takes into five videos that survive a relaunch', async ({ app, page }) => {
  test.slow();
  const tapButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).tap();

  await test.step('create a project', async () => {
    await app.launch();
    await tapButton('New project');
    await page.getByRole('textbox', { name: 'Name' }).fill('Glow serum');
    await tapButton('Create project');
  });

  await test.step('add five takes to each part', async () => {
    for (const [partName, fileNames] of zip(['Hook', 'Body', 'Close'], SAMPLE_FILE_NAMES_BY_PART)) {
      await tapButton(`Add takes to ${partName}`);
      await app.pickSampleTakes(fileNames);
    }
    await expect(page.getByText('5 × 5 × 5 = 125')).toBeVisible({ timeout: FFMPEG_TIMEOUT_MS });
  });

  const codes = await test.step('generate five videos', async () => {
    await tapButton('Generate 5');
    await expect(page.getByText(CODE_PATTERN)).toHaveCount(5);
    return page.getByText(CODE_PATTERN).allTextContents();
  });

  await test.step('preview the first video', async () => {
    await tapButton(`Play ${codes[0]}`);
    await page.waitForFunction(() =>
      [...document.querySelectorAll('video')].some((video) => !video.paused && video.played.length > 0),
    );
    await tapButton('Close');
  });

  await test.step('export the batch', async () => {
    await tapButton('Export all');
    await expect(page.getByText('5 videos ready to post')).toBeVisible({ timeout: FFMPEG_TIMEOUT_MS });
    await tapButton('Done');
    await expect(page.getByText('120 not exported yet')).toBeVisible();
  });

  await test.step('find the takes and exports after a relaunch', async () => {
    await page.reload();
    await expect(page.getByText('5 × 5 × 5 = 125')).toBeVisible();
    await tapButton('History');
    for (const code of codes) await expect(page.getByText(code)).toBeVisible();
  });

  await test.step('probe the saved files', () => {
    const videoPaths = app.getSavedVideoPaths();
    expect(videoPaths.map((videoPath) => path.basename(videoPath))).toEqual(
      codes.map((code) => `glow-serum_${code}.mp4`).sort(),
    );
    for (const videoPath of videoPaths) {
      expect(probeFile(videoPath).streams).toMatchObject([
        { codec_name: 'h264', width: 1080, height: 1920, avg_frame_rate: '30/1' },
        { codec_name: 'aac', sample_rate: '48000' },
      ]);
    }
  });
});
