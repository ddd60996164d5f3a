import {
  buildBeep,
  buildCounterVideo,
  buildFlashVideo,
  generateFixture,
} from '../../../tests/media/fixtures';
import { probeFixture, renderFixture } from '../../../tests/media/mediaHarness';
import { readFrameNumbers, readMarkerTimes } from '../../../tests/media/readMedia';

const FRAME_DURATION_MS = 1000 / 30;

describe.each([
  ['MP4 with B-frames', 'clip.mp4', '-bf 2'],
  ['fragmented MP4', 'clip.mp4', '-movflags frag_keyframe+delay_moov'],
  ['3GP', 'clip.3gp', '-c:a aac'],
  ['Matroska', 'clip.mkv', '-c:a aac'],
  ['WebM without a duration', 'clip.webm', '-c:v libvpx -c:a libopus -live 1'],
  ['AVI', 'clip.avi', '-c:a pcm_s16le'],
  ['MPEG-TS', 'clip.ts', '-c:v mpeg2video -q:v 1 -g 30 -c:a aac'],
])('%s', (_, fileName, options) => {
  const generateContainer = (video: string) =>
    generateFixture({ video, audio: buildBeep(), options, fileName });

  it('reports its duration, size and audio', async () => {
    const mediaInfo = await probeFixture(generateContainer(buildFlashVideo()));

    expect(mediaInfo).toEqual({ durationMs: 1000, width: 72, height: 128, hasAudio: true });
  });

  it('starts a trim at the exact frame', async () => {
    const output = await renderFixture(generateContainer(buildCounterVideo()), { startMs: 733, endMs: 866 });

    expect(readFrameNumbers(output)).toEqual([22, 23, 24, 25]);
  });

  it('keeps the sound within one frame of the picture', async () => {
    const output = await renderFixture(generateContainer(buildFlashVideo()), { startMs: 400, endMs: 700 });

    const { flashTimesMs, beepTimesMs } = readMarkerTimes(output);
    expect(Math.abs(flashTimesMs[0] - beepTimesMs[0])).toBeLessThan(FRAME_DURATION_MS);
  });
});
