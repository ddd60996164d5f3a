import { z } from 'zod';

export const RESOLUTIONS = ['720p', '1080p', '4K'] as const;
export const FRAME_RATES = [24, 30, 60] as const;
export const CODECS = ['H264', 'HEVC'] as const;

export type Resolution = (typeof RESOLUTIONS)[number];
export type FrameRate = (typeof FRAME_RATES)[number];
export type Codec = (typeof CODECS)[number];

export const exportSettingsSchema = z.object({
  resolution: z.enum(RESOLUTIONS),
  fps: z.literal(FRAME_RATES),
  codec: z.enum(CODECS),
  matchLoudness: z.boolean().default(false),
});

export type ExportSettings = z.infer<typeof exportSettingsSchema>;
export type VideoSettings = Pick<ExportSettings, 'resolution' | 'fps' | 'codec'>;

export interface FrameSize {
  width: number;
  height: number;
}

export const DEFAULT_EXPORT_SETTINGS: ExportSettings = {
  resolution: '1080p',
  fps: 30,
  codec: 'H264',
  matchLoudness: false,
};

export const OUTPUT_SIZES: Record<Resolution, FrameSize> = {
  '720p': { width: 720, height: 1280 },
  '1080p': { width: 1080, height: 1920 },
  '4K': { width: 2160, height: 3840 },
};

export const CODEC_LABELS: Record<Codec, string> = { H264: 'H.264', HEVC: 'HEVC' };

export const AUDIO_SAMPLE_RATE = 48_000;
/** AAC bitrate in bits per second. */
export const AUDIO_BITRATE = 192_000;

/** YouTube's upload recommendations in bits per second, for up to 30 fps and for 60 fps. */
const H264_BITRATES: Record<Resolution, { standardFps: number; highFps: number }> = {
  '720p': { standardFps: 5_000_000, highFps: 7_500_000 },
  '1080p': { standardFps: 8_000_000, highFps: 12_000_000 },
  '4K': { standardFps: 35_000_000, highFps: 53_000_000 },
};
const HEVC_BITRATE_RATIO = 0.6;

/** Returns the target video bitrate in bits per second. */
export function getVideoBitrate({ resolution, fps, codec }: VideoSettings): number {
  const h264Bitrate = H264_BITRATES[resolution][fps === 60 ? 'highFps' : 'standardFps'];
  return codec === 'HEVC' ? Math.round(h264Bitrate * HEVC_BITRATE_RATIO) : h264Bitrate;
}

/** Returns only the export settings of a larger record, such as a project. */
export function pickExportSettings({
  resolution,
  fps,
  codec,
  matchLoudness,
}: ExportSettings): ExportSettings {
  return { resolution, fps, codec, matchLoudness };
}
