import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { json, Router, type Request } from 'express';
import { z } from 'zod';

import { sandboxPathSchema } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';

import { createNodeFileStorage } from '../node/nodeFileStorage';
import { getProfileDirectories, normalizeSeparators, type ProfileDirectories } from './directories';
import type { ServerInfo } from './protocol';

/** The `FileStorage` methods whose only parameter is a path. */
const PATH_METHODS = [
  'hasFile',
  'listFiles',
  'readText',
  'createDirectory',
  'deleteFile',
  'deleteDirectory',
] as const;

const pathRequestSchema = z.object({ path: sandboxPathSchema });
const moveRequestSchema = z.object({ source: sandboxPathSchema, destination: sandboxPathSchema });

/** Returns the file routes of one browser profile, for mounting below a `:profileId` parameter. */
export function createProfileRouter(dataDirectory: string, hasFfmpeg: boolean): Router {
  const router = Router({ mergeParams: true });

  function getDirectories(request: Request): ProfileDirectories {
    return getProfileDirectories(dataDirectory, request.params.profileId);
  }

  function getFileStorage(request: Request): FileStorage {
    return createNodeFileStorage(getDirectories(request).sandboxDirectory);
  }

  async function copyFromSandbox(request: Request, directory: string): Promise<void> {
    const source = pathRequestSchema.parse(request.body).path;
    const sourcePath = getFileStorage(request).getAbsolutePath(source);
    await fs.cp(sourcePath, path.join(directory, path.basename(sourcePath)));
  }

  function addMethod(name: string, getResult: (request: Request) => unknown): void {
    router.post(`/${name}`, json(), async (request, response) => {
      response.json({ result: await getResult(request) });
    });
  }

  addMethod('getServerInfo', (request): ServerInfo => {
    const { sandboxDirectory, photoLibraryDirectory } = getDirectories(request);
    return { hasFfmpeg, sandboxDirectory: normalizeSeparators(sandboxDirectory), photoLibraryDirectory };
  });
  for (const name of PATH_METHODS) {
    addMethod(name, (request) => getFileStorage(request)[name](pathRequestSchema.parse(request.body).path));
  }
  addMethod('moveFile', (request) => {
    const { source, destination } = moveRequestSchema.parse(request.body);
    return getFileStorage(request).moveFile(source, destination);
  });
  addMethod('getFreeBytes', (request) => getFileStorage(request).getFreeBytes());
  addMethod('saveVideo', (request) =>
    copyFromSandbox(request, getDirectories(request).photoLibraryDirectory),
  );
  addMethod('shareFile', (request) => copyFromSandbox(request, getDirectories(request).sharedDirectory));

  router.put('/file', async (request, response) => {
    const absolutePath = getFileStorage(request).getAbsolutePath(pathRequestSchema.parse(request.query).path);
    await fs.mkdir(path.dirname(absolutePath), { recursive: true });
    await pipeline(request, createWriteStream(absolutePath));
    response.end();
  });

  return router;
}
