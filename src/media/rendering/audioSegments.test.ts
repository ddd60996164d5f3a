import { buildSolidVideo, buildTone, generateFixture } from '../../../tests/media/fixtures';
import { createMediaHarness, renderFixture } from '../../../tests/media/mediaHarness';
import { getPeak, readChannelLevels, readLoudness, readSamples } from '../../../tests/media/readMedia';

function generateTake(audio: string | string[]) {
  const video = buildSolidVideo({ seconds: 1 });
  return generateFixture({ video, audio, options: '-c:a pcm_s16le', fileName: 'clip.mov' });
}

function renderMatched(audio: string | string[], endMs = 1000) {
  return renderFixture(generateTake(audio), { startMs: 0, endMs }, { matchLoudness: true });
}

describe('match loudness', () => {
  it('brings a quiet and a loud take to -16 LUFS', async () => {
    const { importClip, renderClips } = createMediaHarness();
    const quietClip = await importClip(generateTake(buildTone({ amplitudes: [0.03] })));
    const loudClip = await importClip(generateTake(buildTone({ amplitudes: [0.8] })));

    const output = await renderClips([quietClip, loudClip], { matchLoudness: true });

    const loudnessByTake = [readLoudness(output, 0, 1), readLoudness(output, 1, 2)];
    expect(loudnessByTake.map(({ integratedLufs }) => Math.round(integratedLufs))).toEqual([-16, -16]);
  });

  it('keeps the dynamics within a take', async () => {
    const samples = readSamples(await renderMatched(buildTone({ amplitudes: ['if(lt(t,0.5),0.02,0.08)'] })));

    expect(getPeak(samples.slice(30_000, 42_000)) / getPeak(samples.slice(6000, 18_000))).toBeCloseTo(4, 0);
  });

  it('matches a take that is shorter than one loudness block', async () => {
    const output = await renderMatched(buildTone({ amplitudes: [0.03] }), 333);

    expect(readChannelLevels(output)).toEqual([-18, -18]);
  });

  it.each([
    ['a short burst', buildTone({ amplitudes: ['if(between(t,0.5,0.503),0.4,0.02)'] })],
    ['a burst in the last 100 ms', buildTone({ amplitudes: ['if(between(t,0.93,0.933),0.4,0.02)'] })],
    [
      'a clap at full scale',
      "aevalsrc='if(between(t,0.5,0.502),1,0.01)*(2*random(0)-1)':sample_rate=48000:duration=1",
    ],
  ])('keeps the true peak of %s under -1 dBTP', async (_, audio) => {
    const output = await renderMatched(audio, 966);

    expect(readLoudness(output).truePeakDbtp).toBeLessThan(-1);
  });

  it.each([
    ['room noise', buildTone({ amplitudes: [0.008] }), [-45, -45]],
    ['a take without audio', [], [-90, -90]],
  ])('does not amplify %s', async (_, audio, expectedLevelsDb) => {
    const output = await renderMatched(audio);

    expect(readChannelLevels(output)).toEqual(expectedLevelsDb);
  });

  it('re-encodes no video when it is switched on', async () => {
    const { importClip, renderClips, listEncodedTakeIds } = createMediaHarness();
    const clip = await importClip(generateTake(buildTone()), { takeId: 'H1' });
    await renderClips([clip]);

    await renderClips([clip], { matchLoudness: true });

    expect(listEncodedTakeIds()).toEqual(['H1']);
  });

  it('restores the original level when it is switched off', async () => {
    const { importClip, renderClips } = createMediaHarness();
    const clip = await importClip(generateTake(buildTone()));
    await renderClips([clip], { matchLoudness: true });

    const output = await renderClips([clip]);

    expect(readChannelLevels(output)).toEqual([-9, -9]);
  });
});

describe('downmix', () => {
  it('limits six loud channels to a tone 1 dB below full scale', async () => {
    const output = await renderFixture(generateTake(buildTone({ amplitudes: Array(6).fill(0.9) })));

    expect(readChannelLevels(output)).toEqual([-4, -4]);
  });
});
