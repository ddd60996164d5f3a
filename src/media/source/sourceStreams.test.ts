import {
  buildBeep,
  buildFlashVideo,
  buildSolidVideo,
  buildTone,
  generateFixture,
  replaceCodecTag,
} from '../../../tests/media/fixtures';
import { probeFixture, renderFixture } from '../../../tests/media/mediaHarness';
import { readChannelLevels, readMarkerTimes } from '../../../tests/media/readMedia';

const MARKERS_AT_500_MS = { flashTimesMs: [500], beepTimesMs: [500] };

describe('stream selection', () => {
  it.each([
    ['audio comes first', '-map 1 -map 0'],
    ['a timecode data track exists', '-timecode 01:00:00:00'],
    [
      'cover art exists',
      '-map 0 -map 0 -map 1 -c:v:0 mjpeg -filter:v:0 trim=end_frame=1 -disposition:v:0 attached_pic -c:v:1 mpeg4',
    ],
  ])('finds the picture and the sound when %s', async (_, options) => {
    const output = await renderFixture(
      generateFixture({ video: buildFlashVideo(), audio: buildBeep(), options }),
    );

    expect(readMarkerTimes(output)).toEqual(MARKERS_AT_500_MS);
  });

  it.each([
    ['uses the first of two audible tracks', [buildBeep(), buildTone()]],
    ['skips a silent first track', [buildTone({ amplitudes: [0] }), buildBeep()]],
  ])('%s', async (_, audio) => {
    const output = await renderFixture(generateFixture({ video: buildFlashVideo(), audio }));

    expect(readMarkerTimes(output)).toEqual(MARKERS_AT_500_MS);
  });

  it('skips an undecodable spatial audio track', async () => {
    const fixture = generateFixture({
      video: buildFlashVideo(),
      audio: [buildTone(), buildBeep()],
      options: '-c:a:0 pcm_mulaw -c:a:1 aac',
      fileName: 'clip.mov',
    });

    const output = await renderFixture(replaceCodecTag(fixture, 'ulaw', 'apac'));

    expect(readMarkerTimes(output)).toEqual(MARKERS_AT_500_MS);
  });

  it('reports no audio when the only track is undecodable', async () => {
    const fixture = generateFixture({ audio: buildTone(), options: '-c:a pcm_mulaw', fileName: 'clip.mov' });

    const mediaInfo = await probeFixture(replaceCodecTag(fixture, 'ulaw', 'apac'));

    expect(mediaInfo.hasAudio).toBe(false);
  });
});

describe('audio formats', () => {
  // A tone of amplitude 0.5 has a level of -9 dBFS.
  it.each([
    ['mono at its level on both sides', buildTone(), '', [-9, -9]],
    ['stereo with its sides apart', buildTone({ amplitudes: [0.5, 0.05] }), '', [-9, -29]],
    [
      'the centre of 5.1 at half power on both sides',
      buildTone({ amplitudes: [0, 0, 0.5, 0, 0, 0] }),
      '',
      [-12, -12],
    ],
    ['a tone near full scale', buildTone({ amplitudes: [0.9] }), '-c:a pcm_s16le -f mov', [-4, -4]],
    ['44.1 kHz', buildTone({ rate: 44_100 }), '', [-9, -9]],
    ['8 kHz', buildTone({ rate: 8000 }), '', [-9, -9]],
    ['24-bit PCM', buildTone(), '-c:a pcm_s24le -f mov', [-9, -9]],
    ['Opus', buildTone(), '-c:a libopus -f matroska', [-9, -9]],
    ['silence for a take without audio', [], '', [-90, -90]],
  ])('exports %s', async (_, audio, options, expectedLevelsDb) => {
    const fixture = generateFixture({ video: buildSolidVideo({ seconds: 1 }), audio, options });

    const output = await renderFixture(fixture, { startMs: 0, endMs: 400 });

    expect(readChannelLevels(output)).toEqual(expectedLevelsDb);
  });
});
