import { getLoudnessGainDb } from './loudness';

describe('getLoudnessGainDb', () => {
  it.each([
    ['raises a quiet take to -16 LUFS', { integratedLufs: -28, truePeakDbtp: -20, maxLevelDb: -30 }, 12],
    ['lowers a loud take to -16 LUFS', { integratedLufs: -9, truePeakDbtp: 0, maxLevelDb: -10 }, -7],
    ['stops where the peak reaches its limit', { integratedLufs: -28, truePeakDbtp: -6, maxLevelDb: -30 }, 4],
    [
      'lowers a quiet take whose peak is too high',
      { integratedLufs: -28, truePeakDbtp: 1, maxLevelDb: -30 },
      -3,
    ],
    [
      'leaves a take below the silence threshold',
      { integratedLufs: -39, truePeakDbtp: -35, maxLevelDb: -45 },
      0,
    ],
    [
      'leaves a take without measurable loudness',
      { integratedLufs: -70, truePeakDbtp: -30, maxLevelDb: -30 },
      0,
    ],
  ])('%s', (_, measurement, expectedGainDb) => {
    expect(getLoudnessGainDb(measurement)).toBe(expectedGainDb);
  });
});
