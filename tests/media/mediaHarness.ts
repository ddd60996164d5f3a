import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { noop } from 'es-toolkit';

import type { ExportSettings } from '@/domain/exportSettings';
import type { Clip, TrimRange } from '@/domain/model';
import { getTakeDirectory, TEMPORARY_DIRECTORY, type SandboxPath } from '@/domain/sandboxPaths';
import type { PlatformEncoders } from '@/media/encoders';
import { createFfmpegMediaProcessor } from '@/media/ffmpegMediaProcessor';
import type { FfmpegRunner } from '@/services/ffmpegRunner';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createFakeAppLifecycle } from '../../dev/fakeAppLifecycle';
import { createMemoryKeyValueStorage } from '../../dev/memoryKeyValueStorage';
import { COMPUTER_ENCODERS } from '../../dev/node/computerEncoders';
import { createNodeFfmpegRunner } from '../../dev/node/nodeFfmpegRunner';
import { createNodeFileStorage } from '../../dev/node/nodeFileStorage';
import { getOptionValue, isSegmentEncode } from './commands';
import { createTestDirectory } from './testDirectory';

interface HarnessOptions {
  encoders?: PlatformEncoders;
  keyValueStorage?: KeyValueStorage;
  platform?: 'ios' | 'android';
  /** Replaces `runRealFfmpeg`, to inject a fault. */
  runFfmpeg?: FfmpegRunner['runFfmpeg'];
}

export const TEST_SETTINGS: ExportSettings = {
  resolution: '720p',
  fps: 30,
  codec: 'H264',
  matchLoudness: false,
};

/** Every media test runs in a sandbox whose path contains the characters that FFmpeg treats as syntax. */
const SANDBOX_PREFIX = `it's "100%d": [a], b; c=\\ #1? 動画-`;

const nodeRunner = createNodeFfmpegRunner();
/** Shared by default, so that a test file repeats no successful encoder trial. */
const sharedKeyValueStorage = createMemoryKeyValueStorage();

export const runRealFfmpeg = nodeRunner.runFfmpeg;

/** Creates the real media processor on an empty sandbox. */
export function createMediaHarness({
  encoders = COMPUTER_ENCODERS,
  keyValueStorage = sharedKeyValueStorage,
  platform,
  runFfmpeg = runRealFfmpeg,
}: HarnessOptions = {}) {
  const fileStorage = createNodeFileStorage(createTestDirectory(SANDBOX_PREFIX));
  const appLifecycle = createFakeAppLifecycle(platform);
  const commands: (readonly string[])[] = [];
  const runFfprobe = jest.fn(nodeRunner.runFfprobe);
  const launchProcessor = () =>
    createFfmpegMediaProcessor({
      ffmpegRunner: {
        runFfprobe,
        runFfmpeg(command, options) {
          commands.push(command);
          return runFfmpeg(command, options);
        },
      },
      fileStorage,
      keyValueStorage,
      appLifecycle,
      encoders,
      createId: randomUUID,
      logError: noop,
    });
  const processor = launchProcessor();

  async function copyToSandbox(filePath: string, takeId: string = randomUUID()) {
    const fileUri: SandboxPath = `${getTakeDirectory(takeId)}/video${path.extname(filePath)}`;
    await fileStorage.importFile(filePath, fileUri);
    return fileUri;
  }

  /** Imports a file and returns its clip, which covers the whole take unless `overrides` trims it. */
  async function importClip(filePath: string, overrides: Partial<Clip> = {}): Promise<Clip> {
    const takeId = overrides.takeId ?? randomUUID();
    const fileUri = await copyToSandbox(filePath, takeId);
    const { durationMs } = await processor.probe(fileUri);
    return { takeId, fileUri, startMs: 0, endMs: durationMs, ...overrides };
  }

  function moveOutOfSandbox(sandboxPath: SandboxPath) {
    const filePath = path.join(createTestDirectory(), path.basename(sandboxPath));
    fs.renameSync(fileStorage.getAbsolutePath(sandboxPath), filePath);
    return filePath;
  }

  return {
    processor,
    fileStorage,
    appLifecycle,
    commands,
    runFfprobe,
    launchProcessor,
    copyToSandbox,
    importClip,
    renderClips: async (clips: Clip[], settings: Partial<ExportSettings> = {}, signal?: AbortSignal) =>
      moveOutOfSandbox(await processor.render(clips, { ...TEST_SETTINGS, ...settings }, noop, signal)),
    writeThumbnail: async (clip: Clip) =>
      moveOutOfSandbox(await processor.thumbnail(clip.fileUri, clip.startMs)),
    listTemporaryFiles: () => fileStorage.listFiles(TEMPORARY_DIRECTORY),
    /** Returns the take id of each segment encode so far, sorted. */
    listEncodedTakeIds: () =>
      commands
        .filter(isSegmentEncode)
        .map((command) => path.basename(path.dirname(getOptionValue(command, '-i'))))
        .sort(),
  };
}

/** Imports one file, renders it alone and returns the path of the video. */
export async function renderFixture(
  filePath: string,
  trimRange?: TrimRange,
  settings?: Partial<ExportSettings>,
) {
  const { importClip, renderClips } = createMediaHarness();
  return renderClips([await importClip(filePath, trimRange)], settings);
}

export async function probeFixture(filePath: string) {
  const { processor, copyToSandbox } = createMediaHarness();
  return processor.probe(await copyToSandbox(filePath));
}
