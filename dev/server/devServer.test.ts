import fs from 'node:fs/promises';
import path from 'node:path';

import {
  PREVIEW_ORIGIN,
  PROFILE_PATH,
  startTestDevServer,
  type TestDevServer,
} from '../../tests/server/testDevServer';

let server: TestDevServer;

beforeEach(async () => {
  server = await startTestDevServer();
});

afterEach(() => server.close());

describe('origins', () => {
  it('allows the origin of the preview', async () => {
    const response = await server.callMethod('getServerInfo', {}, { Origin: PREVIEW_ORIGIN });

    expect(response).toMatchObject({
      status: 200,
      headers: { 'access-control-allow-origin': 'http://localhost:8081' },
    });
  });

  it.each([
    { Origin: 'https://other.example' },
    { Origin: 'http://localhost:3000' },
    { Origin: 'null' },
    { Host: 'other.example' },
    { 'Sec-Fetch-Site': 'cross-site' },
  ])('refuses a request with the header %j', async (headers) => {
    const response = await server.callMethod('getServerInfo', {}, headers);

    expect(response.status).toBe(403);
  });
});

describe('paths', () => {
  it.each([
    'hasFile',
    'listFiles',
    'readText',
    'createDirectory',
    'deleteFile',
    'deleteDirectory',
    'saveVideo',
    'shareFile',
  ])('refuses %s outside the sandbox', async (methodName) => {
    const response = await server.callMethod(methodName, { path: 'cache/../../outside' });

    expect(response.status).toBe(400);
  });

  it('refuses a move out of the sandbox', async () => {
    await server.uploadFile('cache/video.mp4', 'video');

    const response = await server.callMethod('moveFile', {
      source: 'cache/video.mp4',
      destination: 'cache/../../outside',
    });

    expect(response.status).toBe(400);
  });

  it('refuses an upload outside the sandbox', async () => {
    const response = await server.uploadFile('cache/../../outside', 'video');

    expect(response.status).toBe(400);
  });

  it('refuses a profile id that is not a UUID', async () => {
    const response = await server.sendRequest('/profiles/..%2F../getServerInfo', { method: 'POST' });

    expect(response.status).toBe(400);
  });

  it('does not serve a file outside the data directory', async () => {
    await fs.writeFile(path.join(server.temporaryDirectory, 'outside.txt'), 'private');

    const response = await server.sendRequest('/profiles/../../outside.txt');

    expect(response.status).toBe(404);
  });
});

describe('files', () => {
  it('serves a byte range of a sandbox file', async () => {
    await server.uploadFile('documents/take.mp4', '0123456789');

    const response = await server.sendRequest(`${PROFILE_PATH}/sandbox/documents/take.mp4`, {
      headers: { Range: 'bytes=2-5' },
    });

    expect(response).toMatchObject({ status: 206, body: '2345' });
  });

  it('gives each profile its own sandbox', async () => {
    await server.uploadFile('documents/take.mp4', 'video');

    const response = await server.sendRequest(
      '/profiles/22222222-2222-4222-8222-222222222222/sandbox/documents/take.mp4',
    );

    expect(response.status).toBe(404);
  });

  it('saves a video to the photo library directory under its file name', async () => {
    await server.uploadFile('cache/新品_H1-D1.mp4', 'video');

    await server.callMethod('saveVideo', { path: 'cache/新品_H1-D1.mp4' });

    expect(await fs.readdir(server.photoLibraryDirectory)).toEqual(['新品_H1-D1.mp4']);
  });
});
