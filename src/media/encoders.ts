import { RESOLUTIONS, type Codec, type Resolution } from '@/domain/exportSettings';

export interface VideoEncoder {
  /** The value of `-c:v`. */
  name: string;
  codec: Codec;
  pixelFormat: 'yuv420p' | 'nv12';
  /** Output options specific to this encoder. */
  options: readonly string[];
  /** The resolutions for which a trial encode is attempted. */
  resolutions: readonly Resolution[];
}

export interface PlatformEncoders {
  /** In order of preference. */
  videoEncoders: readonly VideoEncoder[];
  /** The value of `-hwaccel`. A segment that fails with it is encoded again with software decoding. */
  hardwareDecoder?: string;
}

/** The only software encoder in an LGPL build. It is too slow for 4K on a phone. */
export const OPENH264_ENCODER: VideoEncoder = {
  name: 'libopenh264',
  codec: 'H264',
  pixelFormat: 'yuv420p',
  options: ['-rc_mode', 'bitrate'],
  resolutions: ['720p', '1080p'],
};

const VIDEOTOOLBOX = { pixelFormat: 'yuv420p', resolutions: RESOLUTIONS } as const;
const MEDIACODEC = {
  pixelFormat: 'nv12',
  options: ['-bitrate_mode', 'vbr'],
  resolutions: RESOLUTIONS,
} as const;

export const IOS_ENCODERS: PlatformEncoders = {
  videoEncoders: [
    { ...VIDEOTOOLBOX, name: 'h264_videotoolbox', codec: 'H264', options: ['-profile:v', 'high'] },
    OPENH264_ENCODER,
    { ...VIDEOTOOLBOX, name: 'hevc_videotoolbox', codec: 'HEVC', options: ['-profile:v', 'main'] },
  ],
  hardwareDecoder: 'videotoolbox',
};

export const ANDROID_ENCODERS: PlatformEncoders = {
  videoEncoders: [
    { ...MEDIACODEC, name: 'h264_mediacodec', codec: 'H264' },
    OPENH264_ENCODER,
    { ...MEDIACODEC, name: 'hevc_mediacodec', codec: 'HEVC' },
  ],
};
