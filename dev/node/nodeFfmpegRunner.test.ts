import { createNodeFfmpegRunner } from './nodeFfmpegRunner';

describe('createNodeFfmpegRunner', () => {
  it('reports the output time in milliseconds', async () => {
    const onProgress = jest.fn();

    await createNodeFfmpegRunner().runFfmpeg(['-filter_complex', 'sine=duration=2', '-f', 'null', '-'], {
      onProgress,
    });

    expect(onProgress).toHaveBeenLastCalledWith(expect.closeTo(2000, -2));
  });

  it('stops an aborted run with exit code 255', async () => {
    const controller = new AbortController();

    const { exitCode } = await createNodeFfmpegRunner().runFfmpeg(
      ['-filter_complex', 'sine', '-f', 'null', '-'],
      {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      },
    );

    expect(exitCode).toBe(255);
  });

  it('resolves a failed run with its log', async () => {
    const result = await createNodeFfmpegRunner().runFfprobe(['missing.mp4']);

    expect(result).toMatchObject({ exitCode: 1, log: expect.stringContaining('No such file or directory') });
  });
});
