import type { FfmpegRunner, FfmpegRunOptions, FfprobeResult } from '@/services/ffmpegRunner';

import { CANCEL_MESSAGE, type RunEvent, type RunRequest } from '../server/protocol';
import { getProfileUrl } from './serverClient';

function runOnServer(
  request: RunRequest,
  { signal, onProgress }: FfmpegRunOptions = {},
): Promise<FfprobeResult> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(getProfileUrl('runs').replace(/^http/, 'ws'));
    const cancelRun = (): void => socket.send(CANCEL_MESSAGE);

    socket.onopen = () => {
      socket.send(JSON.stringify(request));
      signal?.addEventListener('abort', cancelRun);
      if (signal?.aborted) cancelRun();
    };
    socket.onmessage = (message: MessageEvent<string>) => {
      const event = JSON.parse(message.data) as RunEvent;
      if (event.type === 'progress') onProgress?.(event.outputTimeMs);
      else if (event.type === 'result') resolve(event.result);
      else reject(new Error(event.message));
    };
    socket.onclose = () => {
      signal?.removeEventListener('abort', cancelRun);
      reject(new Error(`The dev server closed the connection before ${request.program} returned a result`));
    };
  });
}

export const remoteFfmpegRunner: FfmpegRunner = {
  runFfmpeg: (commandArguments, options) => runOnServer({ program: 'ffmpeg', commandArguments }, options),
  runFfprobe: (commandArguments, options) => runOnServer({ program: 'ffprobe', commandArguments }, options),
};
