import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

export function getLoopbackOrigins(port: number): string[] {
  return LOOPBACK_HOSTNAMES.map((hostname) => `http://${hostname}:${port}`);
}

/** Returns false for a request from any web page but the preview on `previewPort`. */
export function isRequestAllowed({ headers, socket }: IncomingMessage, previewPort: number): boolean {
  // Another Host value means DNS rebinding.
  if (!getLoopbackOrigins(socket.localPort ?? 0).includes(`http://${headers.host ?? ''}`)) return false;
  if (headers.origin !== undefined) return getLoopbackOrigins(previewPort).includes(headers.origin);
  // Image and video elements send no Origin header.
  return headers['sec-fetch-site'] !== 'cross-site';
}
