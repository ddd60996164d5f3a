import type { FrameSize } from '@/domain/exportSettings';

/** A transfer function and primaries that need a lookup table to become SDR BT.709. */
export interface ColorProfile {
  transfer: 'hlg' | 'pq' | 'sdr';
  primaries: 'bt2020' | 'displayP3' | 'bt709';
}

export interface SourceVideo {
  /** The stream index in the container. */
  index: number;
  /** The size after rotation and pixel aspect ratio. */
  displaySize: FrameSize;
  /** The time of the first frame in the take. */
  delayMs: number;
  /** A value of the `scale` filter's `in_color_matrix`. */
  colorMatrix: string;
  colorRange: 'tv' | 'pc';
  colorProfile: ColorProfile | null;
  isInterlaced: boolean;
  hasAlpha: boolean;
}

export interface SourceAudio {
  /** The stream index in the container. */
  index: number;
  channelCount: number;
}

/** What the argument builders need to know about a take's file. */
export interface Source {
  absolutePath: string;
  demuxer: string;
  /** The container timestamp of the take's time 0. */
  originMs: number;
  durationMs: number;
  video: SourceVideo;
  audio: SourceAudio | null;
}
