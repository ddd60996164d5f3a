import { MAX_TAKE_DURATION_MS, MAX_TAKE_SIDE_PIXELS } from '@/domain/limits';
import { getTakeDirectory, type SandboxPath } from '@/domain/sandboxPaths';
import type { AnalyzedTake } from '@/domain/takeEditing';
import { MediaError } from '@/services/mediaProcessor';
import type { PickedVideo } from '@/services/photoLibrary';
import type { Services } from '@/services/services';
import type { ImportErrorCode } from '@/store/appStore';

import { isDiskFull } from '../diskSpace';
import { writeAudioLevels, writeThumbnail } from '../takeFiles';

/** The iOS player chooses its demuxer by file extension, so a known extension is preserved. */
export const VIDEO_EXTENSION_PATTERN = /\.(mp4|mov|m4v|3gp|webm|mkv|avi|ts|mts)$/i;

export type VideoAnalysis = { analyzedTake: AnalyzedTake } | { errorCode: ImportErrorCode };

/** Brings `video` into the directory of `takeId` with its audio levels and thumbnail. Never rejects. */
export async function analyzeVideo(
  services: Services,
  video: PickedVideo,
  takeId: string,
): Promise<VideoAnalysis> {
  try {
    return await writeTakeFiles(services, video, takeId);
  } catch (error) {
    services.logError(`Importing take ${takeId} failed`, error);
    if (error instanceof MediaError && error.code !== 'failed') {
      return { errorCode: error.code };
    }
    return { errorCode: (await isDiskFull(services)) ? 'no-space' : 'failed' };
  }
}

async function writeTakeFiles(services: Services, video: PickedVideo, id: string): Promise<VideoAnalysis> {
  const extension = VIDEO_EXTENSION_PATTERN.exec(video.uri)?.[0].toLowerCase() ?? '.mp4';
  const fileUri: SandboxPath = `${getTakeDirectory(id)}/video${extension}`;
  await services.fileStorage.importFile(video.uri, fileUri);

  const { durationMs, width, height, hasAudio } = await services.mediaProcessor.probe(fileUri);
  // The last audio frame makes a recording of exactly the limit a few milliseconds longer.
  if (Math.round(durationMs / 1000) > MAX_TAKE_DURATION_MS / 1000) {
    return { errorCode: 'too-long' };
  }
  if (Math.max(width, height) > MAX_TAKE_SIDE_PIXELS) {
    return { errorCode: 'too-large' };
  }

  const { autoStartMs, autoEndMs, levelsDb } = await services.mediaProcessor.detectSilence(fileUri);
  await writeAudioLevels(services, id, levelsDb);
  const thumbnail = await writeThumbnail(
    services,
    { id, fileUri },
    { startMs: autoStartMs, endMs: autoEndMs },
  );
  return {
    analyzedTake: { id, fileUri, durationMs, width, height, hasAudio, autoStartMs, autoEndMs, ...thumbnail },
  };
}
