import fs from 'node:fs';

import { buildSolidVideo, generateFixture, writeFixture } from '../../tests/media/fixtures';
import { createMediaHarness, renderFixture } from '../../tests/media/mediaHarness';
import { getColorDistance, readColor } from '../../tests/media/readMedia';
import { convertToSdr } from './toneMapping';

const SDR_SKIN_COLOR = [180, 130, 100];
const COLOR_TOLERANCE = 5;
const HDR_TAGS = 'colorspace=bt2020nc:color_primaries=bt2020';

// The 10-bit Y, Cb and Cr values of SDR_SKIN_COLOR, with SDR white at 203 nits.
const SKIN_COLOR_ENCODINGS = [
  ['HLG', 'lum=490:cb=445:cr=566', `${HDR_TAGS}:color_trc=arib-std-b67`],
  ['PQ', 'lum=446:cb=483:cr=534', `${HDR_TAGS}:color_trc=smpte2084`],
  ['Display P3', 'lum=541:cb=448:cr=588', 'colorspace=bt709:color_primaries=smpte432:color_trc=bt709'],
];

function generateTaggedFixture(codeValues: string, tags: string) {
  const video = `${buildSolidVideo()},format=yuv422p10le,geq=${codeValues}`;
  return generateFixture({
    video,
    options: `-vf setparams=range=tv:${tags} -c:v prores_ks`,
    fileName: 'clip.mov',
  });
}

describe('HDR and wide-gamut takes', () => {
  it.each(SKIN_COLOR_ENCODINGS)(
    'exports %s like an SDR take of the same scene',
    async (_, codeValues, tags) => {
      const output = await renderFixture(generateTaggedFixture(codeValues, tags));

      expect(getColorDistance(readColor(output), SDR_SKIN_COLOR)).toBeLessThanOrEqual(COLOR_TOLERANCE);
    },
  );

  it.each(SKIN_COLOR_ENCODINGS)('gives %s the thumbnail of an SDR take', async (_, codeValues, tags) => {
    const { importClip, writeThumbnail } = createMediaHarness();

    const thumbnail = await writeThumbnail(await importClip(generateTaggedFixture(codeValues, tags)));

    expect(getColorDistance(readColor(thumbnail), SDR_SKIN_COLOR)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });

  it('follows the tags of the frames when the container claims BT.709', async () => {
    const [, codeValues, tags] = SKIN_COLOR_ENCODINGS[1];
    const bytes = fs.readFileSync(generateTaggedFixture(codeValues, tags));
    bytes.set([0, 1, 0, 1, 0, 1], bytes.indexOf('colrnclc') + 'colrnclc'.length);

    const output = await renderFixture(writeFixture('clip.mov', bytes));

    expect(getColorDistance(readColor(output), SDR_SKIN_COLOR)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });
});

describe('convertToSdr', () => {
  it('keeps HLG highlights distinct from reference white up to the peak', () => {
    const profile = { transfer: 'hlg', primaries: 'bt2020' } as const;

    const greens = [0.75, 0.85, 0.95, 1].map((signal) => convertToSdr([signal, signal, signal], profile)[1]);

    expect(greens.map((green) => Math.round(green * 255))).toEqual([227, 242, 251, 255]);
  });

  it('clips PQ above 1000 nits to white', () => {
    const color = convertToSdr([1, 1, 1], { transfer: 'pq', primaries: 'bt2020' });

    expect(color.map((value) => Math.round(value * 255))).toEqual([255, 255, 255]);
  });
});
