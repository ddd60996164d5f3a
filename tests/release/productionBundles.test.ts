import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpo } from './expoProject';

let outputDirectory;

async function readOutputJson(relativePath) {
  return JSON.parse(await readFile(join(outputDirectory, relativePath), 'utf8'));
}

/** Returns paths that start with a slash and are relative to the project root. */
async function listBundledModules(platform) {
  const { fileMetadata } = await readOutputJson('metadata.json');
  const sourceMap = await readOutputJson(`${fileMetadata[platform].bundle}.map`);
  return sourceMap.sources;
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'takemix-export-'));
  // The Hermes compiler is not distributed for Linux on Arm.
  await runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory], PROJECT_ROOT);
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains the device services', async () => {
    expect(await listBundledModules(platform)).toContain('/src/device/deviceServices.ts');
  });

  it('contains no module from dev/, e2e/ or tests/', async () => {
    const modulePaths = await listBundledModules(platform);

    expect(modulePaths.filter((path) => /^\/(dev|e2e|tests)\//.test(path))).toEqual([]);
  });
});
