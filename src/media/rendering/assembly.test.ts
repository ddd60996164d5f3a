import fs from 'node:fs';

import { range, zip } from 'es-toolkit';

import { hasEncoder } from '../../../tests/media/commands';
import {
  buildBeep,
  buildCounterVideo,
  buildFlashVideo,
  buildSolidVideo,
  buildTone,
  generateFixture,
} from '../../../tests/media/fixtures';
import { createMediaHarness, renderFixture } from '../../../tests/media/mediaHarness';
import {
  getPeak,
  probeFile,
  readBeepTimes,
  readFlashTimes,
  readFrameNumbers,
  readSamples,
} from '../../../tests/media/readMedia';

/** Renders one part for each pair of start and end time in `trimRanges`. */
async function renderRanges(filePath: string, trimRanges: number[][], settings = {}) {
  const { importClip, renderClips } = createMediaHarness();
  const clip = await importClip(filePath);
  return renderClips(
    trimRanges.map(([startMs, endMs]) => ({ ...clip, startMs, endMs })),
    settings,
  );
}

describe('output contract', () => {
  let output: string;

  beforeAll(async () => {
    const fixture = generateFixture({
      video: buildSolidVideo({ seconds: 1, rate: 25 }),
      audio: buildTone({ rate: 44_100 }),
      options:
        '-metadata location=+48.8577+002.2950/ -metadata title=Private -metadata creation_time=2020-02-03',
    });
    output = await renderRanges(fixture, [
      [0, 100],
      [500, 600],
    ]);
  });

  it('has one BT.709 video stream and one AAC stream, both starting at 0', () => {
    expect(probeFile(output).streams).toMatchObject([
      {
        codec_tag_string: 'avc1',
        start_time: '0.000000',
        sample_aspect_ratio: '1:1',
        pix_fmt: 'yuv420p',
        color_range: 'tv',
        color_space: 'bt709',
        color_transfer: 'bt709',
        color_primaries: 'bt709',
      },
      {
        codec_name: 'aac',
        profile: 'LC',
        start_time: '0.000000',
        sample_rate: '48000',
        channel_layout: 'stereo',
      },
    ]);
  });

  it('has streams of equal duration', () => {
    expect(probeFile(output).streams).toMatchObject([{ duration: '0.200000' }, { duration: '0.200000' }]);
  });

  it('has a constant frame interval across the join', () => {
    const videoPackets = probeFile(output).packets.filter((packet) => packet.stream_index === 0);

    expect(videoPackets.map((packet) => Number(packet.pts_time))).toEqual([
      0, 0.033333, 0.066667, 0.1, 0.133333, 0.166667,
    ]);
  });

  it('has its index before its data', () => {
    expect(fs.readFileSync(output, 'latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it('has no metadata of the source', () => {
    expect(JSON.stringify(probeFile(output))).not.toMatch(/48\.8577|Private|2020-02/);
  });
});

describe.each([
  ['720p', 720, 1280],
  ['1080p', 1080, 1920],
  ['4K', 2160, 3840],
])('%s', (resolution, width, height) => {
  const frameCountsByRate = [
    [24, 2],
    [30, 3],
    [60, 6],
  ];
  const renderTake = (fps, codec) => renderFixture(generateFixture(), undefined, { resolution, fps, codec });

  it.each(frameCountsByRate)('exports H.264 at %d fps', async (fps, frameCount) => {
    const [stream] = probeFile(await renderTake(fps, 'H264')).streams;

    expect(stream).toMatchObject({
      codec_tag_string: 'avc1',
      width,
      height,
      avg_frame_rate: `${fps}/1`,
      nb_frames: `${frameCount}`,
    });
  });

  if (hasEncoder('libx265')) {
    it.each(frameCountsByRate)('exports HEVC at %d fps', async (fps, frameCount) => {
      const [stream] = probeFile(await renderTake(fps, 'HEVC')).streams;

      expect(stream).toMatchObject({
        codec_tag_string: 'hvc1',
        width,
        height,
        avg_frame_rate: `${fps}/1`,
        nb_frames: `${frameCount}`,
      });
    });
  } else {
    it.each([24, 30, 60])('reports HEVC at %d fps as unsupported by this FFmpeg build', async (fps) => {
      await expect(renderTake(fps, 'HEVC')).rejects.toMatchObject({ code: 'encoder-unsupported' });
    });
  }
});

describe('joins', () => {
  it.each(hasEncoder('libx265') ? ['H264', 'HEVC'] : ['H264'])(
    'have no black, missing or repeated frame in %s',
    async (codec) => {
      const fixture = generateFixture({ video: buildCounterVideo(), audio: buildTone({ seconds: 1.03 }) });

      const output = await renderRanges(
        fixture,
        [
          [850, 1000],
          [0, 110],
          [410, 545],
        ],
        { codec },
      );

      expect(readFrameNumbers(output)).toEqual([25, 26, 27, 28, 29, 0, 1, 2, 12, 13, 14, 15]);
    },
  );

  it('have no click where a crest meets a trough', async () => {
    const audio = 'aevalsrc=0.4*cos(2*PI*105*t):sample_rate=48000:duration=1';
    const fixture = generateFixture({ video: buildSolidVideo({ seconds: 1 }), audio });

    const samples = readSamples(
      await renderRanges(fixture, [
        [0, 200],
        [500, 700],
      ]),
    );

    const sampleSteps = samples.slice(1).map((sample, index) => sample - samples[index]);
    expect(getPeak(sampleSteps)).toBeLessThan(0.03);
  });

  it.each([24, 30, 60])('keep twelve parts, trimmed between frames, in sync at %d fps', async (fps) => {
    const fixture = generateFixture({ video: buildFlashVideo(), audio: buildBeep({ rate: 44_100 }) });
    const trimRanges = range(12).map((index) => [420 - 7 * index, 585 + 3 * index]);

    const output = await renderRanges(fixture, trimRanges, { fps });

    const offsetsInWholeFrames = zip(readFlashTimes(output, fps), readBeepTimes(output)).map(
      ([flashTimeMs, beepTimeMs]) => Math.floor((Math.abs(flashTimeMs - beepTimeMs) * fps) / 1000),
    );
    expect(offsetsInWholeFrames).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });
});
