import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Clip } from '@/domain/model';
import { getSegmentDirectory, type SandboxPath } from '@/domain/sandboxPaths';

import type { MediaContext, RunOptions } from '../execution/mediaContext';
import { SharedTasks } from '../execution/SharedTasks';
import { runInWorkDirectory } from '../execution/workDirectory';

/** Increment this when a change to the FFmpeg arguments makes existing segments unusable. */
const CACHE_VERSION = 1;

const sidecarSchema = z.object({
  /** The duration in output frames. */
  frameCount: z.int(),
  /** The hash of a video segment's codec header. */
  headerHash: z.string().optional(),
  /** The RMS level in dBFS of an audio segment's loudest window. */
  maxLevelDb: z.number().optional(),
});

export type Segment = z.infer<typeof sidecarSchema> & { path: SandboxPath };

export type CreateSegment = (workDirectory: SandboxPath, options: RunOptions) => Promise<Segment>;

/** Eviction groups files by their name up to the first dot, so the trim range is rounded to integers. */
export function getSegmentPath({ takeId, startMs, endMs }: Clip, nameSuffix: string): SandboxPath {
  const trimRange = `${Math.round(startMs)}-${Math.round(endMs)}`;
  return `${getSegmentDirectory(takeId)}/v${CACHE_VERSION}_${trimRange}_${nameSuffix}`;
}

function getSidecarPath(path: SandboxPath): SandboxPath {
  return `${path}.json`;
}

/** Stores each segment with a sidecar file, whose modification time is the segment's last use. */
export class SegmentCache {
  private readonly context: MediaContext;
  private readonly lookups = new SharedTasks<Segment>();

  constructor(context: MediaContext) {
    this.context = context;
  }

  async hasSegment(path: SandboxPath): Promise<boolean> {
    const { fileStorage } = this.context;
    return (await fileStorage.hasFile(path)) && fileStorage.hasFile(getSidecarPath(path));
  }

  /** Returns the segment at `path`. Concurrent calls for a missing one share one call of `createSegment`. */
  getSegment(path: SandboxPath, createSegment: CreateSegment, callerOptions: RunOptions): Promise<Segment> {
    const lookUpSegment = async (options: RunOptions): Promise<Segment> => {
      const segment = (await this.readSegment(path)) ?? (await this.addSegment(path, createSegment, options));
      await this.context.fileStorage.writeText(
        getSidecarPath(path),
        JSON.stringify(sidecarSchema.parse(segment)),
      );
      return segment;
    };
    return this.lookups.run(path, lookUpSegment, callerOptions);
  }

  async deleteSegment(path: SandboxPath): Promise<void> {
    await this.context.fileStorage.deleteFile(getSidecarPath(path));
    await this.context.fileStorage.deleteFile(path);
  }

  private async readSegment(path: SandboxPath): Promise<Segment | null> {
    if (!(await this.hasSegment(path))) return null;
    const sidecarText = await this.context.fileStorage.readText(getSidecarPath(path));
    // A process that dies during the write leaves an incomplete sidecar, which is a cache miss.
    const [, sidecar] = attempt(() => sidecarSchema.parse(JSON.parse(sidecarText)));
    return sidecar && { ...sidecar, path };
  }

  private addSegment(path: SandboxPath, createSegment: CreateSegment, options: RunOptions): Promise<Segment> {
    return runInWorkDirectory(this.context, async (workDirectory) => {
      const segment = await createSegment(workDirectory, options);
      await this.context.fileStorage.moveFile(segment.path, path);
      return { ...segment, path };
    });
  }
}
