import { invariant } from 'es-toolkit';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { PickedVideo } from '@/services/photoLibrary';

import { storedProfileId } from './devSettings';

function getServerUrl(): string {
  const port: unknown = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  invariant(typeof port === 'string', 'EXPO_PUBLIC_DEV_SERVER_PORT is not set: use `npm run dev`');
  return `http://${location.hostname}:${port}`;
}

function getProfileId(): string {
  const existingId = storedProfileId.getValue();
  if (existingId) return existingId;
  const profileId = crypto.randomUUID();
  storedProfileId.setValue(profileId);
  return profileId;
}

export function getProfileUrl(relativePath: string): string {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${getServerUrl()}/profiles/${getProfileId()}/${encodedPath}`;
}

export function getSampleVideo(fileName: string): PickedVideo {
  return { name: fileName, uri: `${getServerUrl()}/sample-takes/${fileName}` };
}

export async function fetchOrThrow(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  return response;
}

/** Calls a method of dev/server/profileRouter.ts. */
export async function callServer<Result>(methodName: string, parameters: object = {}): Promise<Result> {
  const response = await fetchOrThrow(getProfileUrl(methodName), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  return ((await response.json()) as { result: Result }).result;
}

export async function uploadFile(path: SandboxPath, body: Blob | string): Promise<void> {
  await fetchOrThrow(`${getProfileUrl('file')}?path=${encodeURIComponent(path)}`, { method: 'PUT', body });
}
