import path from 'node:path';

import { probeFile } from '../tests/media/readMedia';
import { expect, test } from './support/fixtures';
import { createSampleProject } from './support/sampleProject';

const EXPORT_TIMEOUT_MS = 400_000;
/** Keeps the software 4K HEVC encode short. */
const SHORT_TRIM = { trimStartMs: 2000, trimEndMs: 2300, trimMode: 'manual' } as const;

test('acceptance check 8: 4K, 60 fps and HEVC give such a file, with audio and the code in its name', async ({
  app,
  page,
}) => {
  test.slow();
  const project = createSampleProject({
    candidateCodes: ['H2-D4-C1'],
    takeOverrides: { H2: SHORT_TRIM, D4: SHORT_TRIM, C1: SHORT_TRIM },
  });
  await app.launch({ url: '/project/project-1', projects: [project] });
  await page.getByRole('button', { name: 'Export settings' }).tap();
  for (const name of ['4K', '60 fps', 'HEVC']) await page.getByRole('radio', { name }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Review batch' }).tap();

  await page.getByRole('button', { name: 'Export all' }).tap();

  await expect(page.getByText('1 video ready to post')).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  const [videoPath] = app.getSavedVideoPaths();
  expect(path.basename(videoPath)).toBe('glow-serum-launch_H2-D4-C1.mp4');
  expect(probeFile(videoPath).streams).toMatchObject([
    { codec_name: 'hevc', codec_tag_string: 'hvc1', width: 2160, height: 3840, avg_frame_rate: '60/1' },
    { codec_name: 'aac', sample_rate: '48000' },
  ]);
});
