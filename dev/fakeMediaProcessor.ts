import type { ExportSettings, VideoSettings } from '@/domain/exportSettings';
import type { Clip, Generators } from '@/domain/model';
import { getSegmentDirectory, TEMPORARY_DIRECTORY, type SandboxPath } from '@/domain/sandboxPaths';
import type { FileStorage } from '@/services/fileStorage';
import {
  MediaError,
  type MediaInfo,
  type MediaProcessor,
  type SilenceAnalysis,
} from '@/services/mediaProcessor';

import { assertNotAborted } from './cancellation';
import { MethodControl } from './MethodControl';

const DEFAULT_MEDIA_INFO: MediaInfo = { durationMs: 4500, width: 1080, height: 1920, hasAudio: true };

/** Speech from 1.5 s to 3.5 s, in 20 ms windows. */
export const DEFAULT_SILENCE_ANALYSIS: SilenceAnalysis = {
  autoStartMs: 1420,
  autoEndMs: 3580,
  levelsDb: Array.from({ length: 225 }, (_, index) => (index >= 75 && index < 175 ? -18 : -70)),
};

interface EncodeCall {
  clips: readonly Clip[];
  settings: ExportSettings;
  signal?: AbortSignal;
}

export interface FakeMediaProcessor extends MediaProcessor {
  /** A held `render` has reported a progress of 0.5. */
  readonly controls: {
    probe: MethodControl<SandboxPath>;
    detectSilence: MethodControl<SandboxPath>;
    thumbnail: MethodControl<{ source: SandboxPath; timeMs: number }>;
    render: MethodControl<EncodeCall & { onProgress: (fraction: number) => void }>;
    prepareSegments: MethodControl<EncodeCall>;
    getEncoderSupport: MethodControl<VideoSettings>;
  };
  setMediaInfo(overrides: Partial<MediaInfo>): void;
  /** Settings that match every field of one of `patterns` cannot be encoded. */
  setUnsupportedSettings(patterns: readonly Partial<VideoSettings>[]): void;
  setDelayMs(delayMs: number): void;
}

export function matchesAnySettings(
  settings: VideoSettings,
  patterns: readonly Partial<VideoSettings>[],
): boolean {
  return patterns.some(
    ({ resolution = settings.resolution, fps = settings.fps, codec = settings.codec }) =>
      resolution === settings.resolution && fps === settings.fps && codec === settings.codec,
  );
}

function getSegmentPath(clip: Clip, { resolution, fps, codec }: VideoSettings): SandboxPath {
  return `${getSegmentDirectory(clip.takeId)}/${clip.startMs}-${clip.endMs}-${resolution}-${fps}-${codec}.mp4`;
}

/** Returns canned results and writes small placeholder files. */
export function createFakeMediaProcessor({
  fileStorage,
  createId,
}: { fileStorage: FileStorage } & Pick<Generators, 'createId'>): FakeMediaProcessor {
  const controls: FakeMediaProcessor['controls'] = {
    probe: new MethodControl(),
    detectSilence: new MethodControl(),
    thumbnail: new MethodControl(),
    render: new MethodControl(),
    prepareSegments: new MethodControl(),
    getEncoderSupport: new MethodControl(),
  };
  let mediaInfo = DEFAULT_MEDIA_INFO;
  let unsupportedSettings: readonly Partial<VideoSettings>[] = [];

  async function assertSourceExists(source: SandboxPath): Promise<void> {
    if (!(await fileStorage.hasFile(source))) {
      throw new MediaError('source-missing', `source ${source} does not exist`);
    }
  }

  async function writePlaceholder(path: SandboxPath, text: string): Promise<SandboxPath> {
    const freeBytes = await fileStorage.getFreeBytes();
    if (freeBytes < text.length) {
      throw new MediaError('no-space', `${path} needs ${text.length} bytes, but freeBytes is ${freeBytes}`);
    }
    await fileStorage.writeText(path, text);
    return path;
  }

  async function findUncachedClips(clips: readonly Clip[], settings: VideoSettings): Promise<Clip[]> {
    const isCached = await Promise.all(
      clips.map((clip) => fileStorage.hasFile(getSegmentPath(clip, settings))),
    );
    return clips.filter((_, index) => !isCached[index]);
  }

  async function writeSegments({ clips, settings, signal }: EncodeCall): Promise<void> {
    if (matchesAnySettings(settings, unsupportedSettings)) {
      throw new MediaError('encoder-unsupported', `No encoder supports settings ${JSON.stringify(settings)}`);
    }
    for (const clip of await findUncachedClips(clips, settings)) {
      assertNotAborted(signal);
      await assertSourceExists(clip.fileUri);
      await writePlaceholder(getSegmentPath(clip, settings), 'segment');
    }
  }

  return {
    controls,
    async probe(source, signal) {
      await controls.probe.handleCall(source, signal);
      await assertSourceExists(source);
      return mediaInfo;
    },
    async detectSilence(source, signal) {
      await controls.detectSilence.handleCall(source, signal);
      await assertSourceExists(source);
      return DEFAULT_SILENCE_ANALYSIS;
    },
    async thumbnail(source, timeMs, signal) {
      await controls.thumbnail.handleCall({ source, timeMs }, signal);
      await assertSourceExists(source);
      return writePlaceholder(`${TEMPORARY_DIRECTORY}/${createId()}.jpg`, 'thumbnail');
    },
    async render(clips, settings, onProgress, signal) {
      onProgress(0.5);
      await controls.render.handleCall({ clips, settings, signal, onProgress }, signal);
      await Promise.all(clips.map((clip) => assertSourceExists(clip.fileUri)));
      await writeSegments({ clips, settings, signal });
      const outputPath = await writePlaceholder(`${TEMPORARY_DIRECTORY}/${createId()}.mp4`, 'video');
      onProgress(1);
      return outputPath;
    },
    async prepareSegments(clips, settings, signal) {
      await controls.prepareSegments.handleCall({ clips, settings, signal }, signal);
      await writeSegments({ clips, settings, signal });
    },
    findUncachedClips,
    async getEncoderSupport(settings) {
      await controls.getEncoderSupport.handleCall(settings);
      return !matchesAnySettings(settings, unsupportedSettings);
    },

    setMediaInfo: (overrides) => {
      mediaInfo = { ...DEFAULT_MEDIA_INFO, ...overrides };
    },
    setUnsupportedSettings: (patterns) => {
      unsupportedSettings = patterns;
    },
    setDelayMs: (delayMs) => {
      for (const control of Object.values(controls)) control.delayMs = delayMs;
    },
  };
}
