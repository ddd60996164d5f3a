import { startTestDevServer, type TestDevServer } from '../../tests/server/testDevServer';
import { normalizeSeparators } from './directories';
import { CANCEL_MESSAGE } from './protocol';

const ONE_SECOND_INPUT = ['-f', 'lavfi', '-i', 'sine=duration=1'];
const REFUSAL = { type: 'error', message: expect.stringContaining('must stay inside the sandbox') };

let server: TestDevServer;

beforeEach(async () => {
  server = await startTestDevServer();
});

afterEach(() => server.close());

/** Substitutes the test's directories for `SANDBOX` and `OUTSIDE`. */
function substituteDirectories(text: string) {
  return text
    .replace('SANDBOX', normalizeSeparators(server.sandboxDirectory))
    .replace('OUTSIDE', normalizeSeparators(server.temporaryDirectory));
}

function runFfmpeg(commandArguments: string[], options = {}) {
  return server.runProgram(
    { program: 'ffmpeg', commandArguments: commandArguments.map(substituteDirectories) },
    options,
  );
}

it('runs FFmpeg on a path inside the sandbox', async () => {
  const events = await runFfmpeg([...ONE_SECOND_INPUT, 'SANDBOX/tone.wav']);

  expect(events.at(-1)).toMatchObject({ type: 'result', result: { exitCode: 0 } });
});

it('resolves a relative path inside the sandbox', async () => {
  await server.callMethod('createDirectory', { path: 'cache/audio' });

  await runFfmpeg([...ONE_SECOND_INPUT, 'cache/audio/tone.wav']);

  const response = await server.callMethod('hasFile', { path: 'cache/audio/tone.wav' });
  expect(response.body).toBe('{"result":true}');
});

it('returns the output of ffprobe', async () => {
  const commandArguments = ['-show_entries', 'stream=sample_rate', '-of', 'csv=p=0', ...ONE_SECOND_INPUT];

  const events = await server.runProgram({ program: 'ffprobe', commandArguments });

  expect(events).toMatchObject([{ type: 'result', result: { output: expect.stringContaining('44100') } }]);
});

it('stops a run that the client cancels after a progress event', async () => {
  const events = await runFfmpeg(['-re', '-f', 'lavfi', '-i', 'sine=duration=60', '-f', 'null', '-'], {
    onProgress: (socket) => socket.send(CANCEL_MESSAGE),
  });

  expect(events.at(-1)).toMatchObject({ type: 'result', result: { exitCode: 255 } });
});

it('refuses a connection from another origin', async () => {
  const run = runFfmpeg(['-version'], { origin: 'https://other.example' });

  await expect(run).rejects.toThrow('Unexpected server response: 401');
});

it.each([
  ['an input', ['-i', 'OUTSIDE/tone.wav']],
  ['a file URL', ['-i', 'file:OUTSIDE/tone.wav']],
  ['a protocol', ['-i', 'concat:first.wav|second.wav']],
  ['an output', [...ONE_SECOND_INPUT, 'OUTSIDE/tone.wav']],
  ['a parent directory', [...ONE_SECOND_INPUT, 'SANDBOX/../tone.wav']],
  ['a sibling directory', [...ONE_SECOND_INPUT, 'SANDBOX-copy/tone.wav']],
  [
    'a filter option',
    [...ONE_SECOND_INPUT, '-af', "ametadata=print:file='OUTSIDE/levels.txt'", '-f', 'null', '-'],
  ],
])('refuses to leave the sandbox through %s', async (_description, commandArguments) => {
  const events = await runFfmpeg(commandArguments);

  expect(events).toEqual([REFUSAL]);
});

it.each(['OUTSIDE/tone.wav', '../../tone.wav'])('refuses the concat list entry %s', async (entry) => {
  await server.uploadFile('cache/list.txt', substituteDirectories(`file '${entry}'\n`));

  const events = await runFfmpeg(['-f', 'concat', '-safe', '0', '-i', 'SANDBOX/cache/list.txt']);

  expect(events).toEqual([REFUSAL]);
});
