import { setImmediate as flushPromises } from 'node:timers/promises';

import { ffmpegRunnerModule } from '../../modules/ffmpeg-runner';
import { deviceFfmpegRunner } from './ffmpegRunner';

jest.mock('../../modules/ffmpeg-runner', () => ({ ffmpegRunnerModule: {} }));

const progressListeners = new Set();
const resolversBySessionId = new Map();

function emitProgress(sessionId, outputTimeMs) {
  progressListeners.forEach((listener) => listener({ sessionId, outputTimeMs }));
}

async function finishSession(sessionId, result = {}) {
  await flushPromises();
  resolversBySessionId.get(sessionId)({ exitCode: 0, output: '', log: '', ...result });
  await flushPromises();
}

async function startRun(options) {
  deviceFfmpegRunner.runFfmpeg([], options);
  await flushPromises();
}

beforeEach(() => {
  let sessionCount = 0;
  resolversBySessionId.clear();
  Object.assign(ffmpegRunnerModule, {
    createFfmpegSession: jest.fn(async () => ++sessionCount),
    createFfprobeSession: jest.fn(async () => ++sessionCount),
    executeSession: jest.fn(
      (sessionId) => new Promise((resolve) => resolversBySessionId.set(sessionId, resolve)),
    ),
    cancelSession: jest.fn(),
    clearSessions: jest.fn(),
    addListener(_eventName, listener) {
      progressListeners.add(listener);
      return { remove: () => progressListeners.delete(listener) };
    },
  });
});

afterEach(async () => {
  for (const sessionId of resolversBySessionId.keys()) await finishSession(sessionId);
});

describe('execution', () => {
  it('passes a path with spaces, quotes and percent signs unchanged', async () => {
    deviceFfmpegRunner.runFfmpeg(['-i', "/a b/it's 100%.mov"]);
    await finishSession(1);

    expect(ffmpegRunnerModule.createFfmpegSession).toHaveBeenCalledWith(['-i', "/a b/it's 100%.mov"]);
  });

  it("omits -nostats, which disables FFmpegKit's throttling of progress events", async () => {
    deviceFfmpegRunner.runFfmpeg(['-nostdin', '-nostats', '-y']);
    await finishSession(1);

    expect(ffmpegRunnerModule.createFfmpegSession).toHaveBeenCalledWith(['-nostdin', '-y']);
  });

  it('resolves a failed run with its exit code and log', async () => {
    const run = deviceFfmpegRunner.runFfmpeg([]);

    await finishSession(1, { exitCode: 1, log: 'No space left on device' });

    expect(await run).toMatchObject({ exitCode: 1, log: 'No space left on device' });
  });

  it('returns the output of an ffprobe session', async () => {
    ffmpegRunnerModule.createFfprobeSession.mockResolvedValue(7);
    const run = deviceFfmpegRunner.runFfprobe([]);

    await finishSession(7, { output: '{"streams":[]}' });

    expect(await run).toEqual({ exitCode: 0, output: '{"streams":[]}', log: '' });
  });

  it('rejects when the native library cannot load', async () => {
    ffmpegRunnerModule.createFfmpegSession.mockRejectedValue(new Error('FFmpegKit failed to start'));

    await expect(deviceFfmpegRunner.runFfmpeg([])).rejects.toThrow('FFmpegKit failed to start');
  });
});

describe('progress', () => {
  it("reports only the progress of the run's own session", async () => {
    const onProgress = jest.fn();
    await startRun({ onProgress });
    await startRun();

    emitProgress(1, 500);
    emitProgress(2, 900);

    expect(onProgress.mock.calls).toEqual([[500]]);
  });

  it('reports a negative timestamp as 0', async () => {
    const onProgress = jest.fn();
    await startRun({ onProgress });

    emitProgress(1, -21.3);

    expect(onProgress).toHaveBeenCalledWith(0);
  });

  it('unsubscribes when the run ends', async () => {
    await startRun();

    await finishSession(1);

    expect(progressListeners.size).toBe(0);
  });
});

describe('cancellation', () => {
  it('resolves with exit code 255 when the signal is already aborted', async () => {
    const result = await deviceFfmpegRunner.runFfmpeg([], { signal: AbortSignal.abort() });

    expect(result.exitCode).toBe(255);
  });

  it('does not execute a session that is aborted during its creation', async () => {
    const controller = new AbortController();
    const run = deviceFfmpegRunner.runFfmpeg([], { signal: controller.signal });

    controller.abort();
    await run;

    expect(ffmpegRunnerModule.executeSession).not.toHaveBeenCalled();
  });

  it('cancels only the aborted session', async () => {
    const controller = new AbortController();
    await startRun();
    await startRun({ signal: controller.signal });

    controller.abort();

    expect(ffmpegRunnerModule.cancelSession.mock.calls).toEqual([[2]]);
  });

  it('repeats the cancellation when an aborted session reports progress', async () => {
    const controller = new AbortController();
    await startRun({ signal: controller.signal });
    controller.abort();

    emitProgress(1, 0);

    expect(ffmpegRunnerModule.cancelSession.mock.calls).toEqual([[1], [1]]);
  });

  it('resolves with exit code 255 when an aborted session completes regardless', async () => {
    const controller = new AbortController();
    const run = deviceFfmpegRunner.runFfprobe([], { signal: controller.signal });
    await flushPromises();
    controller.abort();

    await finishSession(1, { exitCode: 0 });

    expect((await run).exitCode).toBe(255);
  });

  it('ignores an abort after the run has ended', async () => {
    const controller = new AbortController();
    await startRun({ signal: controller.signal });
    await finishSession(1);

    controller.abort();

    expect(ffmpegRunnerModule.cancelSession).not.toHaveBeenCalled();
  });
});

describe('session history', () => {
  it('is kept while another run is active', async () => {
    await startRun();
    await startRun();

    await finishSession(1);

    expect(ffmpegRunnerModule.clearSessions).not.toHaveBeenCalled();
  });

  it('is cleared when the last run ends', async () => {
    await startRun();

    await finishSession(1);

    expect(ffmpegRunnerModule.clearSessions).toHaveBeenCalledTimes(1);
  });
});
