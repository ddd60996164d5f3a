import { buildSolidVideo, buildTone, generateFixture, getSampleTakePath } from '../../tests/media/fixtures';
import { createMediaHarness } from '../../tests/media/mediaHarness';

const IS_SPEAKING = 'between(t,1.001,1.999)';

async function detectFileSilence(filePath: string) {
  const { processor, copyToSandbox } = createMediaHarness();
  return processor.detectSilence(await copyToSandbox(filePath));
}

function generateTake(audio: string | string[]) {
  const video = buildSolidVideo({ seconds: 3 });
  return generateFixture({ video, audio, options: '-c:a pcm_s16le', fileName: 'clip.mov' });
}

describe('detectSilence', () => {
  it('starts 80 ms before speech that follows 1.5 s of silence', async () => {
    const analysis = await detectFileSilence(getSampleTakePath('hook-1.mp4'));

    expect(analysis).toMatchObject({ autoStartMs: 1420, autoEndMs: 3580 });
  });

  it.each([
    [
      'channels of opposite phase',
      buildTone({ amplitudes: [`0.5*${IS_SPEAKING}`, `-0.5*${IS_SPEAKING}`], seconds: 3 }),
    ],
    ['a 15 kHz sound', `aevalsrc='0.5*${IS_SPEAKING}*sin(2*PI*15000*t)':sample_rate=48000:duration=3`],
    ['an audio track that covers only part of the video', `${buildTone({ seconds: 2 })},atrim=start=1`],
  ])('finds the bounds of %s', async (_, audio) => {
    const analysis = await detectFileSilence(generateTake(audio));

    expect(analysis).toMatchObject({ autoStartMs: 920, autoEndMs: 2080 });
  });

  it('returns one finite level for each 20 ms of the take', async () => {
    const { levelsDb } = await detectFileSilence(generateTake(buildTone({ seconds: 1 })));

    expect(levelsDb.map(Math.round)).toEqual([...Array(50).fill(-9), ...Array(100).fill(-100)]);
  });

  it('returns the whole take and no levels without audio', async () => {
    const analysis = await detectFileSilence(generateTake([]));

    expect(analysis).toEqual({ autoStartMs: 0, autoEndMs: 3000, levelsDb: [] });
  });
});
