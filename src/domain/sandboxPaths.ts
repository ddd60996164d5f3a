import { z } from 'zod';

export const sandboxPathSchema = z.templateLiteral([z.enum(['documents', 'cache']), '/', z.string()]);

/**
 * A path relative to the app sandbox, whose absolute location changes on every iOS app update.
 * The operating system may purge anything under `cache/` at any time.
 */
export type SandboxPath = z.infer<typeof sandboxPathSchema>;

/** Holds one directory per take id, with the take's video, thumbnail and audio levels. */
export const TAKES_DIRECTORY = 'documents/takes';
/** Holds rendered videos that have no confirmed copy in the photo library. */
export const UNSAVED_EXPORTS_DIRECTORY = 'documents/exports';
/** Holds everything that the cache limit and "Clear cached renders" apply to. */
export const RENDER_CACHE_DIRECTORY = 'cache/renders';
/** Holds rendered videos that also exist in the photo library. */
export const SAVED_EXPORTS_DIRECTORY = `${RENDER_CACHE_DIRECTORY}/exports` as const;
/** Holds one directory of encoded segments per take id. */
export const SEGMENTS_DIRECTORY = `${RENDER_CACHE_DIRECTORY}/segments` as const;
/** Holds incomplete and short-lived files. Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';

export function getTakeDirectory(takeId: string): SandboxPath {
  return `${TAKES_DIRECTORY}/${takeId}`;
}

export function getAudioLevelsPath(takeId: string): SandboxPath {
  return `${getTakeDirectory(takeId)}/levels.json`;
}

export function getSegmentDirectory(takeId: string): SandboxPath {
  return `${SEGMENTS_DIRECTORY}/${takeId}`;
}

export function getFileName(path: SandboxPath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: SandboxPath): SandboxPath {
  return sandboxPathSchema.parse(path.slice(0, path.lastIndexOf('/')));
}
