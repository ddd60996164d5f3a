import fs from 'node:fs';

import {
  buildTone,
  generateFixture,
  getSampleTakePath,
  remuxFixture,
  replaceCodecTag,
  truncateFixture,
  writeFixture,
} from '../../../tests/media/fixtures';
import { createMediaHarness, probeFixture } from '../../../tests/media/mediaHarness';

const MOVING_VIDEO = 'testsrc2=size=144x256:rate=30:duration=2';

describe('unusable files', () => {
  it('refuses an empty file', async () => {
    await expect(probeFixture(writeFixture('clip.mp4', ''))).rejects.toMatchObject({ code: 'empty' });
  });

  it.each([
    ['an MP4 file that lost its index', 'clip.mp4', '', 0.5],
    ['an MP4 file that ends inside its index', 'clip.mp4', '-movflags +faststart', 0.002],
    ['an MP4 file that ends inside its data', 'clip.mp4', '-movflags +faststart', 0.8],
    ['a Matroska file that ends inside its data', 'clip.mkv', '', 0.5],
  ])('refuses %s as truncated', async (_, fileName, options, keptFraction) => {
    const fixture = truncateFixture(
      generateFixture({ video: MOVING_VIDEO, options, fileName }),
      keptFraction,
    );

    await expect(probeFixture(fixture)).rejects.toMatchObject({ code: 'truncated' });
  });

  it.each([
    ['audio in MP4', { video: null, audio: buildTone() }],
    ['a WAV file', { video: null, audio: buildTone(), options: '-f wav' }],
    [
      'audio with cover art',
      { audio: buildTone(), options: '-c:v mjpeg -frames:v 1 -disposition:v attached_pic' },
    ],
    ['a JPEG picture', { options: '-c:v mjpeg -frames:v 1 -f mjpeg' }],
    ['a PNG picture', { options: '-c:v png -frames:v 1 -f image2pipe' }],
  ])('refuses %s for having no video', async (_, fixtureOptions) => {
    await expect(probeFixture(generateFixture(fixtureOptions))).rejects.toMatchObject({ code: 'no-video' });
  });

  it.each([
    ['plain text', 'This is not a video.'],
    ['a concat playlist', 'ffconcat version 1.0\nfile other.mp4\n'],
    ['an HLS playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:4.5,\nother.mp4\n#EXT-X-ENDLIST\n'],
  ])('refuses %s named .mp4 as unreadable', async (_, text) => {
    const { processor, fileStorage, copyToSandbox } = createMediaHarness();
    await fileStorage.importFile(getSampleTakePath('hook-1.mp4'), 'documents/takes/take-1/other.mp4');
    const fileUri = await copyToSandbox(writeFixture('clip.mp4', text), 'take-1');

    await expect(processor.probe(fileUri)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('refuses a video codec without a decoder as unreadable', async () => {
    const fixture = replaceCodecTag(
      generateFixture({ options: '-c:v png', fileName: 'clip.mov' }),
      'png \0',
      'zzzz',
    );

    await expect(probeFixture(fixture)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('refuses a damaged codec header without running ffprobe', async () => {
    const bytes = fs.readFileSync(generateFixture({ audio: buildTone() }));
    const aacConfigurationTag = Buffer.from([0x05, 0x80, 0x80, 0x80]);
    bytes.set([0x17, 0x08], bytes.lastIndexOf(aacConfigurationTag) + aacConfigurationTag.length + 1);
    const { importClip, runFfprobe } = createMediaHarness();

    const { code } = await importClip(writeFixture('clip.mp4', bytes)).catch((error) => error);

    expect({ code, ffprobeCalls: runFfprobe.mock.calls }).toEqual({ code: 'unreadable', ffprobeCalls: [] });
  });

  it('reports a missing file', async () => {
    const { processor } = createMediaHarness();

    await expect(processor.probe('documents/takes/take-1/video.mp4')).rejects.toMatchObject({
      code: 'source-missing',
    });
  });
});

describe('files that resemble truncated ones', () => {
  it('accepts an edit list that hides whole groups of pictures', async () => {
    const fixture = remuxFixture(generateFixture({ video: MOVING_VIDEO }), '-itsoffset -1.5');

    await expect(probeFixture(fixture)).resolves.toMatchObject({ durationMs: 500 });
  });

  it('accepts a live recording that stops in the middle of a frame', async () => {
    const recording = generateFixture({
      video: MOVING_VIDEO,
      options: '-c:v libvpx -live 1',
      fileName: 'clip.webm',
    });

    await expect(probeFixture(truncateFixture(recording, 0.8))).resolves.toMatchObject({ width: 144 });
  });
});

describe('long files', () => {
  it.each([600, 3600])('reports the whole duration of %i s', async (seconds) => {
    const fixture = generateFixture({ video: `color=size=16x16:rate=1:duration=${seconds}` });

    expect((await probeFixture(fixture)).durationMs / 1000).toBe(seconds);
  });
});
