import { buildCounterVideo, buildSolidVideo, generateFixture } from '../../../tests/media/fixtures';
import { renderFixture } from '../../../tests/media/mediaHarness';
import { getColorDistance, readColor, readColorName, readFrameNumbers } from '../../../tests/media/readMedia';

/** The wrong matrix or range moves this colour by more than 10. */
const GREEN = [32, 200, 48];
const COLOR_TOLERANCE = 5;

function buildGreenVideo(size: string, conversion: string) {
  return `${buildSolidVideo({ color: '0x20c830', size })},format=rgb24,${conversion}`;
}

describe('colour conversion', () => {
  it.each([
    ['BT.709', '72x128', 'bt709', 'tv', '-colorspace bt709'],
    ['BT.601', '1280x720', 'bt601', 'tv', '-colorspace smpte170m'],
    ['full-range BT.709', '72x128', 'bt709', 'pc', '-colorspace bt709 -color_range pc'],
    ['full-range BT.709 at the output size', '720x1280', 'bt709', 'pc', '-colorspace bt709 -color_range pc'],
    [
      'full-range BT.601 at the output size',
      '720x1280',
      'bt601',
      'pc',
      '-colorspace bt470bg -color_range pc',
    ],
  ])('keeps the colour of %s', async (_, size, matrix, range, tags) => {
    const video = buildGreenVideo(size, `scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`);

    const output = await renderFixture(
      generateFixture({ video, options: `-c:v ffv1 ${tags}`, fileName: 'clip.mkv' }),
    );

    expect(getColorDistance(readColor(output), GREEN)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });

  it.each([
    ['1280x720', 'bt709'],
    ['640x480', 'bt601'],
  ])('reads an untagged %s source as %s', async (size, matrix) => {
    const video = buildGreenVideo(
      size,
      `scale=out_color_matrix=${matrix},format=yuv420p,setparams=colorspace=unknown`,
    );

    const output = await renderFixture(generateFixture({ video }));

    expect(getColorDistance(readColor(output), GREEN)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });

  it.each([
    ['10-bit 4:2:2 ProRes', 'yuv422p10le', '-c:v prores_ks'],
    ['ProRes with an opaque alpha channel', 'yuva444p10le', '-c:v prores_ks'],
    ['Motion JPEG', 'yuvj422p', '-c:v mjpeg -q:v 1'],
    ['RGB', 'rgb24', '-c:v png'],
  ])('keeps the colour of %s', async (_, pixelFormat, options) => {
    const video = buildGreenVideo('72x128', `format=${pixelFormat}`);

    const output = await renderFixture(generateFixture({ video, options, fileName: 'clip.mov' }));

    expect(getColorDistance(readColor(output), GREEN)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });

  it.each([
    ['RGB', '-c:v png'],
    ['YUV', '-c:v prores_ks -pix_fmt yuva444p10le'],
  ])('shows transparent %s pixels as black', async (_, options) => {
    const video = `${buildSolidVideo({ color: 'red@0' })},format=rgba`;

    const output = await renderFixture(generateFixture({ video, options, fileName: 'clip.mov' }));

    expect(readColorName(output, 0.5, 0.5)).toBe('black');
  });
});

describe('interlacing', () => {
  it('turns each field into a frame', async () => {
    const video = `${buildCounterVideo({ rate: 60, seconds: 0.3 })},weave`;
    const fixture = generateFixture({
      video,
      options: '-vf setfield=tff -c:v mpeg2video -q:v 1 -flags +ildct+ilme -r 30',
    });

    const output = await renderFixture(fixture, { startMs: 100, endMs: 200 }, { fps: 60 });

    expect(readFrameNumbers(output)).toEqual([6, 7, 8, 9, 10, 11]);
  });
});
