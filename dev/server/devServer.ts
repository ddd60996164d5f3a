import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import cors from 'cors';
import express, { static as serveDirectory, type NextFunction, type Request, type Response } from 'express';
import { WebSocketServer } from 'ws';
import { ZodError } from 'zod';

import { SAMPLE_TAKES_DIRECTORY } from './directories';
import { createProfileRouter } from './profileRouter';
import { getLoopbackOrigins, isRequestAllowed } from './requestGuard';
import { handleRunSocket } from './runSocket';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface DevServerOptions {
  dataDirectory: string;
  /** The port of Metro, whose pages are the only allowed origins. */
  previewPort: number;
  hasFfmpeg: boolean;
}

interface DevServer {
  port: number;
  /** Closes every connection, which stops the running FFmpeg processes. */
  close(): Promise<void>;
}

function sendError(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const isInvalidRequest = error instanceof ZodError || error instanceof RangeError;
  response
    .status(isInvalidRequest ? 400 : 500)
    .type('text')
    .send(String(error));
}

/** Gives the browser preview a file system and FFmpeg, on a free loopback port. */
export async function startDevServer({
  dataDirectory,
  previewPort,
  hasFfmpeg,
}: DevServerOptions): Promise<DevServer> {
  const app = express();
  app.use((request, response, next) => {
    if (isRequestAllowed(request, previewPort)) next();
    else response.status(403).type('text').send('The Origin or Host header is not allowed');
  });
  app.use(cors({ origin: getLoopbackOrigins(previewPort), maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use('/sample-takes', serveDirectory(SAMPLE_TAKES_DIRECTORY));
  app.use('/profiles', serveDirectory(path.join(dataDirectory, 'profiles')));
  app.use('/profiles/:profileId', createProfileRouter(dataDirectory, hasFfmpeg));
  app.use(sendError);

  const server = app.listen(0, '127.0.0.1');
  const socketServer = new WebSocketServer({
    server,
    verifyClient: ({ req }: { req: IncomingMessage }) => isRequestAllowed(req, previewPort),
  });
  socketServer.on('connection', (socket, request) => void handleRunSocket(socket, request, dataDirectory));
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      for (const socket of socketServer.clients) socket.terminate();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
