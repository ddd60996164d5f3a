import fs from 'node:fs';

import {
  buildBeep,
  buildCounterVideo,
  buildFlashVideo,
  buildSolidVideo,
  buildTone,
  generateFixture,
  remuxFixture,
  writeFixture,
} from '../../../tests/media/fixtures';
import { probeFixture, renderFixture } from '../../../tests/media/mediaHarness';
import {
  readBeepTimes,
  readFlashTimes,
  readFrameNumbers,
  readMarkerTimes,
} from '../../../tests/media/readMedia';

const MARKERS_AT_500_MS = { flashTimesMs: [500], beepTimesMs: [500] };

describe('frame timing', () => {
  it.each([24, 60, 240])('keeps the speed of a %d fps source', async (rate) => {
    const output = await renderFixture(
      generateFixture({ video: buildFlashVideo({ rate }), audio: buildBeep() }),
    );

    expect(readMarkerTimes(output)).toEqual(MARKERS_AT_500_MS);
  });

  it('chooses the frames of a variable-rate source by timestamp', async () => {
    const video = `${buildCounterVideo({ seconds: 0.3 })},select='not(between(n,2,3)+eq(n,6))'`;

    const output = await renderFixture(generateFixture({ video, options: '-fps_mode vfr' }));

    expect(readFrameNumbers(output)).toEqual([0, 1, 1, 1, 4, 5, 5, 7, 8]);
  });

  it('shows the preceding frame when a trim starts inside a gap of seconds', async () => {
    const video = `${buildCounterVideo({ seconds: 0.3 })},setpts='PTS+gte(N,3)*3/TB'`;
    const fixture = generateFixture({ video, options: '-fps_mode vfr -g 1' });

    const output = await renderFixture(fixture, { startMs: 3000, endMs: 3200 });

    expect(readFrameNumbers(output)).toEqual([2, 2, 2, 3, 4, 5]);
  });

  it('repeats no frame when timestamps jitter and the trim starts between two frames', async () => {
    const fixture = generateFixture({ video: buildCounterVideo(), fileName: 'clip.mkv' });

    const output = await renderFixture(fixture, { startMs: 50, endMs: 350 });

    expect(readFrameNumbers(output)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('takes exactly every second frame of a 60 fps source', async () => {
    const fixture = generateFixture({
      video: buildCounterVideo({ rate: 60, seconds: 0.2 }),
      fileName: 'clip.mkv',
    });

    const output = await renderFixture(fixture);

    expect(readFrameNumbers(output)).toEqual([0, 2, 4, 6, 8, 10]);
  });

  it('renders a single frame that is shorter than an output frame', async () => {
    const output = await renderFixture(
      generateFixture({ video: buildCounterVideo({ rate: 240 }), options: '-frames:v 1' }),
    );

    expect(readFrameNumbers(output)).toEqual([0]);
  });

  it('keeps the timing after a change of frame size', async () => {
    const streams = [
      buildSolidVideo({ seconds: 0.3 }),
      buildFlashVideo({ size: '128x72', atSeconds: 0.2, seconds: 0.5 }),
    ].map((video) =>
      fs.readFileSync(generateFixture({ video, options: '-c:v mjpeg', fileName: 'clip.mjpeg' })),
    );
    const fixture = remuxFixture(
      writeFixture('clip.mjpeg', Buffer.concat(streams)),
      '-framerate 30',
      'clip.mkv',
    );

    const output = await renderFixture(fixture);

    expect(readFlashTimes(output)).toEqual([500]);
  });
});

describe('start of the timeline', () => {
  it('starts at the first frame that an edit list keeps', async () => {
    const fixture = remuxFixture(generateFixture({ video: buildCounterVideo({ seconds: 0.7 }) }), '-ss 0.5');

    const output = await renderFixture(fixture);

    expect(readFrameNumbers(output)).toEqual([15, 16, 17, 18, 19, 20]);
  });

  it('keeps sync across an edit list', async () => {
    const fixture = remuxFixture(
      generateFixture({ video: buildFlashVideo(), audio: buildBeep() }),
      '-ss 0.2',
    );

    const output = await renderFixture(fixture);

    expect(readMarkerTimes(output)).toEqual({ flashTimesMs: [300], beepTimesMs: [300] });
  });

  it('counts a trim from a non-zero start time', async () => {
    const fixture = generateFixture({
      video: buildFlashVideo(),
      audio: buildBeep(),
      options: '-output_ts_offset 8',
    });

    const output = await renderFixture(fixture, { startMs: 400, endMs: 800 });

    expect(readMarkerTimes(output)).toEqual({ flashTimesMs: [100], beepTimesMs: [expect.closeTo(100, -1)] });
  });

  it('excludes a non-zero start time from the duration', async () => {
    const mediaInfo = await probeFixture(generateFixture({ options: '-output_ts_offset 8' }));

    expect(mediaInfo.durationMs).toBe(100);
  });
});

describe('streams of different extent', () => {
  it.each([
    ['audio starts late', buildFlashVideo(), `${buildBeep()},atrim=start=0.3`],
    ['audio ends early', buildFlashVideo(), buildBeep({ seconds: 0.7 })],
    ['audio has a gap', buildFlashVideo(), `${buildBeep()},aselect='not(between(t,0.1,0.3))'`],
    ['video starts late', `${buildFlashVideo()},trim=start=0.3`, buildBeep()],
  ])('keeps sync when the %s', async (_, video, audio) => {
    const fixture = generateFixture({ video, audio, options: '-c:a pcm_s16le', fileName: 'clip.mkv' });

    const output = await renderFixture(fixture);

    expect(readMarkerTimes(output)).toEqual(MARKERS_AT_500_MS);
  });

  it('renders silence for a trim after the end of the audio', async () => {
    const fixture = generateFixture({
      video: buildSolidVideo({ seconds: 3 }),
      audio: buildTone({ seconds: 0.3 }),
    });

    const output = await renderFixture(fixture, { startMs: 2500, endMs: 2800 });

    expect(readBeepTimes(output)).toEqual([]);
  });

  it('holds the last frame for a trim after the end of the video', async () => {
    const fixture = generateFixture({
      video: buildCounterVideo({ seconds: 0.2 }),
      audio: buildTone({ seconds: 2 }),
    });

    const output = await renderFixture(fixture, { startMs: 1500, endMs: 1600 });

    expect(readFrameNumbers(output)).toEqual([5, 5, 5]);
  });

  it.each([
    ['includes audio that continues after the video', 2, 2000],
    ['excludes audio padding after the video', 1.04, 1000],
  ])('%s in the duration', async (_, audioSeconds, expectedDurationMs) => {
    const audio = buildTone({ seconds: audioSeconds });

    const mediaInfo = await probeFixture(generateFixture({ video: buildSolidVideo({ seconds: 1 }), audio }));

    expect(mediaInfo.durationMs).toBe(expectedDurationMs);
  });
});
