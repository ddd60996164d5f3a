import { chunk } from 'es-toolkit';

import { convertLevelsToAmplitudes, getWaveformPoints } from './waveform';

/** Holds four bars. */
const TRACK_WIDTH = 48;

function getBarHeights(amplitudes: ArrayLike<number>, startMs: number, endMs: number) {
  const scale = { viewport: { startMs, endMs }, trackWidth: TRACK_WIDTH };
  return chunk(getWaveformPoints(Uint8Array.from(amplitudes), scale), 2).map(
    ([top, bottom]) => bottom.y - top.y,
  );
}

describe('convertLevelsToAmplitudes', () => {
  it('scales to the loudest level', () => {
    expect([...convertLevelsToAmplitudes([-10, -40])]).toEqual([255, 25]);
  });

  it('flattens levels below the silence threshold', () => {
    expect([...convertLevelsToAmplitudes([-41, -90])]).toEqual([0, 0]);
  });

  it('keeps a quiet take below full height', () => {
    expect([...convertLevelsToAmplitudes([-39])]).toEqual([80]);
  });
});

describe('getWaveformPoints', () => {
  it('gives each bar the peak of its levels', () => {
    expect(getBarHeights([0, 255, 51, 0, 0, 0, 102, 51], 0, 160)).toEqual([50, 10, 0, 20]);
  });

  it('draws only the levels in the viewport', () => {
    expect(getBarHeights([255, 255, 51, 0, 0, 102, 255], 40, 120)).toEqual([10, 0, 0, 20]);
  });

  it('keeps a single loud window among 30,000 levels', () => {
    const amplitudes = new Uint8Array(30_000).fill(255, 20_000, 20_001);

    expect(getBarHeights(amplitudes, 0, 600_000)).toEqual([0, 0, 50, 0]);
  });

  it('draws a flat line without levels', () => {
    expect(getBarHeights([], 0, 4500)).toEqual([0, 0, 0, 0]);
  });
});
