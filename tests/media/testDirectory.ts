import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'takemix-test-'));

afterAll(() => fs.rmSync(rootDirectory, { recursive: true, force: true }));

/** Creates an empty directory that is deleted after the last test of the file. */
export function createTestDirectory(prefix = 'directory-') {
  return fs.mkdtempSync(path.join(rootDirectory, prefix));
}
