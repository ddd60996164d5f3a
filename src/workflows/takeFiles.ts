import { z } from 'zod';

import type { Take, TrimRange } from '@/domain/model';
import { getAudioLevelsPath, getTakeDirectory, type SandboxPath } from '@/domain/sandboxPaths';
import { getThumbnailTimeMs } from '@/domain/trims';
import type { Services } from '@/services/services';

import type { Runtime } from './runtime';

export const THUMBNAIL_EXTENSION = '.jpg';

const audioLevelsSchema = z.array(z.number());

/** Each thumbnail has a new file name, because the image component caches by URI. */
export async function writeThumbnail(
  { mediaProcessor, fileStorage, generators }: Services,
  take: Pick<Take, 'id' | 'fileUri'>,
  trimRange: TrimRange,
): Promise<Pick<Take, 'thumbnailUri' | 'thumbnailTimeMs'>> {
  const thumbnailTimeMs = getThumbnailTimeMs(trimRange);
  const thumbnailUri: SandboxPath = `${getTakeDirectory(take.id)}/${generators.createId()}${THUMBNAIL_EXTENSION}`;
  await fileStorage.moveFile(await mediaProcessor.thumbnail(take.fileUri, thumbnailTimeMs), thumbnailUri);
  return { thumbnailUri, thumbnailTimeMs };
}

/** Rounds down to whole decibels, which keeps every level on its side of the silence threshold. */
export async function writeAudioLevels(
  { fileStorage }: Services,
  takeId: string,
  levelsDb: readonly number[],
): Promise<void> {
  await fileStorage.writeText(getAudioLevelsPath(takeId), JSON.stringify(levelsDb.map(Math.floor)));
}

/** Returns the RMS level in dBFS of each 20 ms window, or none when the file cannot be read. */
export async function readAudioLevels({ services }: Runtime, takeId: string): Promise<number[]> {
  try {
    return audioLevelsSchema.parse(
      JSON.parse(await services.fileStorage.readText(getAudioLevelsPath(takeId))),
    );
  } catch (error) {
    services.logError(`Reading the audio levels of take ${takeId} failed`, error);
    return [];
  }
}

/** Updates `AppState.missingTakeIds` for the takes of one project. Never rejects. */
export async function checkTakeFiles({ services, store }: Runtime, projectId: string): Promise<void> {
  const takes = store.getState().projectsById.get(projectId)?.takes ?? [];
  try {
    const fileExists = await Promise.all(takes.map((take) => services.fileStorage.hasFile(take.fileUri)));
    const checkedIds = takes.map((take) => take.id);
    store.setState(({ missingTakeIds }) => ({
      missingTakeIds: [
        ...missingTakeIds.filter((takeId) => !checkedIds.includes(takeId)),
        ...checkedIds.filter((_, index) => !fileExists[index]),
      ],
    }));
  } catch (error) {
    services.logError(`Checking the take files of project ${projectId} failed`, error);
  }
}
