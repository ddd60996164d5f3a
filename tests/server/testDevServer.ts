import { once } from 'node:events';
import fs from 'node:fs/promises';
import http, { type OutgoingHttpHeaders } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { WebSocket } from 'ws';

import { startDevServer } from '../../dev/server/devServer';
import { getProfileDirectories } from '../../dev/server/directories';
import type { RunEvent, RunRequest } from '../../dev/server/protocol';

const PROFILE_ID = '11111111-1111-4111-8111-111111111111';

export const PROFILE_PATH = `/profiles/${PROFILE_ID}`;
export const PREVIEW_ORIGIN = 'http://localhost:8081';

interface RequestOptions {
  method?: string;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

export type TestDevServer = Awaited<ReturnType<typeof startTestDevServer>>;

/** Starts a dev server on a free loopback port, with its data in a temporary directory. */
export async function startTestDevServer() {
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'takemix dev server '));
  const dataDirectory = path.join(temporaryDirectory, '.dev-data');
  const server = await startDevServer({ dataDirectory, previewPort: 8081, hasFfmpeg: true });

  // Unlike fetch, node:http sends the Host header and the path as given.
  async function sendRequest(requestPath: string, { method, headers, body }: RequestOptions = {}) {
    const request = http.request({
      host: '127.0.0.1',
      port: server.port,
      path: requestPath,
      method,
      headers,
    });
    const [response] = await once(request.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await text(response) };
  }

  return {
    ...getProfileDirectories(dataDirectory, PROFILE_ID),
    temporaryDirectory,
    sendRequest,
    callMethod: (methodName: string, parameters: object = {}, headers: OutgoingHttpHeaders = {}) =>
      sendRequest(`${PROFILE_PATH}/${methodName}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(parameters),
      }),
    uploadFile: (sandboxPath: string, body: string) =>
      sendRequest(`${PROFILE_PATH}/file?path=${encodeURIComponent(sandboxPath)}`, { method: 'PUT', body }),
    /** Resolves with the run's events when the server closes the socket. */
    async runProgram(
      request: RunRequest,
      {
        origin = PREVIEW_ORIGIN,
        onProgress,
      }: { origin?: string; onProgress?: (socket: WebSocket) => void } = {},
    ) {
      const socket = new WebSocket(`ws://127.0.0.1:${server.port}${PROFILE_PATH}/runs`, { origin });
      const events: RunEvent[] = [];
      socket.on('message', (message) => {
        events.push(JSON.parse(message.toString()));
        if (events.at(-1)?.type === 'progress') onProgress?.(socket);
      });
      await once(socket, 'open');
      socket.send(JSON.stringify(request));
      await once(socket, 'close');
      return events;
    },
    async close() {
      await server.close();
      await fs.rm(temporaryDirectory, { recursive: true });
    },
  };
}
