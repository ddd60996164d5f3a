import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { getTakeDirectory } from '@/domain/sandboxPaths';
import type { AnalyzedTake } from '@/domain/takeEditing';
import { createFfmpegMediaProcessor } from '@/media/ffmpegMediaProcessor';
import { analyzeVideo } from '@/workflows/importing/analyzeVideo';

import { createFakeServices } from '../../dev/fakeServices';
import { COMPUTER_ENCODERS } from '../../dev/node/computerEncoders';
import { createNodeFfmpegRunner } from '../../dev/node/nodeFfmpegRunner';
import { createNodeFileStorage } from '../../dev/node/nodeFileStorage';
import { SAMPLE_FILE_NAMES_BY_PART } from '../../dev/sampleTakes';
import { DATA_DIRECTORY, SAMPLE_TAKES_DIRECTORY } from '../../dev/server/directories';

/** A sandbox with one imported take per sample, whose id is the sample's file name. */
export const sampleStorage = createNodeFileStorage(path.join(DATA_DIRECTORY, 'sample-analyses'));

function getAnalysisPath(fileName: string) {
  return `${getTakeDirectory(fileName)}/analysis.json` as const;
}

/** Runs the real import on each sample take that has no cached result. */
export async function analyzeSampleTakes() {
  const services = { ...createFakeServices(), fileStorage: sampleStorage, logError: console.error };
  const mediaProcessor = createFfmpegMediaProcessor({
    ...services,
    ffmpegRunner: createNodeFfmpegRunner(),
    createId: randomUUID,
    encoders: COMPUTER_ENCODERS,
  });

  for (const name of SAMPLE_FILE_NAMES_BY_PART.flat()) {
    if (await sampleStorage.hasFile(getAnalysisPath(name))) continue;
    const video = { name, uri: path.join(SAMPLE_TAKES_DIRECTORY, name) };
    const analysis = await analyzeVideo({ ...services, mediaProcessor }, video, name);
    if ('errorCode' in analysis) {
      throw new Error(`Importing ${name} failed with errorCode ${analysis.errorCode}`);
    }
    await sampleStorage.writeText(getAnalysisPath(name), JSON.stringify(analysis.analyzedTake));
  }
}

export function readSampleAnalysis(fileName: string): AnalyzedTake {
  return JSON.parse(fs.readFileSync(sampleStorage.getAbsolutePath(getAnalysisPath(fileName)), 'utf8'));
}
