import { omit } from 'es-toolkit';

import type { Project, Take } from '@/domain/model';
import { getRenderedVideoPaths } from '@/domain/projectFiles';
import { getAudioLevelsPath, type SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';

import { SAMPLE_FILE_NAMES_BY_PART } from '../../dev/sampleTakes';
import { createTestProject, type TestProjectOptions } from '../../tests/createTestProject';
import { readSampleAnalysis, sampleStorage } from './sampleAnalyses';

function getPartIndex(project: Project, take: Take) {
  return project.parts.findIndex((part) => part.id === take.partId);
}

/** H1 is hook-1.mp4, D2 is body-2.mp4 and so on. Later parts and takes wrap around. */
function getTakeSample(project: Project, take: Take) {
  const fileNames = SAMPLE_FILE_NAMES_BY_PART[getPartIndex(project, take) % SAMPLE_FILE_NAMES_BY_PART.length];
  return readSampleAnalysis(fileNames[(take.index - 1) % fileNames.length]);
}

/** Returns `createTestProject(options)` with the durations, sizes and silence bounds of the sample takes. */
export function createSampleProject(options: TestProjectOptions = {}): Project {
  const project = createTestProject(options);
  const takes = project.takes.map((take) => {
    const sample = getTakeSample(project, take);
    const takeCode = `${project.parts[getPartIndex(project, take)].code}${take.index}`;
    return {
      ...take,
      ...omit(sample, ['id', 'fileUri', 'thumbnailUri']),
      trimStartMs: sample.autoStartMs,
      trimEndMs: sample.autoEndMs,
      ...options.takeOverrides?.[takeCode],
    };
  });
  return { ...project, takes };
}

/** Writes each take's video, thumbnail and audio levels, and a playable file for each export. */
export async function writeProjectFiles(fileStorage: FileStorage, project: Project) {
  const copySampleFile = (source: SandboxPath, destination: SandboxPath) =>
    fileStorage.importFile(sampleStorage.getAbsolutePath(source), destination);

  for (const take of project.takes) {
    const sample = getTakeSample(project, take);
    await copySampleFile(sample.fileUri, take.fileUri);
    await copySampleFile(sample.thumbnailUri, take.thumbnailUri);
    await copySampleFile(getAudioLevelsPath(sample.id), getAudioLevelsPath(take.id));
  }
  const { fileUri } = readSampleAnalysis('hook-1.mp4');
  for (const videoPath of getRenderedVideoPaths(project)) await copySampleFile(fileUri, videoPath);
}
