import { once } from 'node:events';
import fs from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';

import type { WebSocket } from 'ws';

import type { FfmpegRunOptions, FfprobeResult } from '@/services/ffmpegRunner';

import { createNodeFfmpegRunner } from '../node/nodeFfmpegRunner';
import { assertArgumentsConfined } from './argumentGuard';
import { getProfileDirectories } from './directories';
import { CANCEL_MESSAGE, runRequestSchema, type RunEvent, type RunRequest } from './protocol';

const RUN_URL_PATTERN = /^\/profiles\/([^/]+)\/runs$/;

async function runInSandbox(
  { program, commandArguments }: RunRequest,
  sandboxDirectory: string,
  options: FfmpegRunOptions,
): Promise<FfprobeResult> {
  await assertArgumentsConfined(commandArguments, sandboxDirectory);
  await fs.mkdir(sandboxDirectory, { recursive: true });
  const runner = createNodeFfmpegRunner(sandboxDirectory);
  if (program === 'ffprobe') return runner.runFfprobe(commandArguments, options);
  return { ...(await runner.runFfmpeg(commandArguments, options)), output: '' };
}

/**
 * Serves one FFmpeg run. Runs use WebSockets because browsers allow only six HTTP connections per host,
 * and concurrent runs would leave none for files.
 */
export async function handleRunSocket(
  socket: WebSocket,
  request: IncomingMessage,
  dataDirectory: string,
): Promise<void> {
  const abortController = new AbortController();
  const sendEvent = (event: RunEvent): void => socket.send(JSON.stringify(event));
  const abortRun = (): void => abortController.abort();
  socket.on('close', abortRun).on('error', abortRun);
  socket.on('message', (message: Buffer) => {
    if (message.toString() === CANCEL_MESSAGE) abortRun();
  });

  try {
    const [message] = (await once(socket, 'message')) as [Buffer];
    const profileId = RUN_URL_PATTERN.exec(request.url ?? '')?.[1];
    const { sandboxDirectory } = getProfileDirectories(dataDirectory, profileId);
    const result = await runInSandbox(
      runRequestSchema.parse(JSON.parse(message.toString())),
      sandboxDirectory,
      {
        signal: abortController.signal,
        onProgress: (outputTimeMs) => sendEvent({ type: 'progress', outputTimeMs }),
      },
    );
    sendEvent({ type: 'result', result });
  } catch (error) {
    sendEvent({ type: 'error', message: String(error) });
  } finally {
    socket.close();
  }
}
