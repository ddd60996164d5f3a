import type { FrameRate, FrameSize } from '@/domain/exportSettings';

import type { Source, SourceVideo } from '../source/source';
import { escapeFilterValue } from './escaping';
import { buildTimestampExpression } from './sourceInput';
import { alignToFrame } from './timing';

export interface PictureFormat extends FrameSize {
  pixelFormat: string;
  colorMatrix: 'bt709' | 'bt601';
  colorRange: 'tv' | 'pc';
}

/**
 * `fps` rounds each timestamp to the nearest output frame. This offset keeps the frames of all common source
 * rates away from the midpoint, where timestamp jitter would drop one frame and repeat the next.
 */
const ROUNDING_OFFSET_FRAMES = 0.2;

/** Returns filters that output an endless constant-rate stream from `startMs`, holding the last frame. */
export function buildFrameSelectionFilters(source: Source, startMs: number, fps: FrameRate): string[] {
  const offsetStartMs = alignToFrame(source, startMs, fps) - (ROUNDING_OFFSET_FRAMES * 1000) / fps;
  return [
    ...(source.video.isInterlaced ? ['bwdif=mode=send_field'] : []),
    'settb=AVTB',
    `setpts=${buildTimestampExpression(source, offsetStartMs)}`,
    // Padding precedes the cut at timestamp 0, because `startMs` can lie after the last frame.
    `fps=${fps}:eof_action=pass`,
    'tpad=stop=-1:stop_mode=clone',
    // Unlike the `start_time` of `fps`, this adds no frames when a change of frame size restarts the filters.
    'trim=start_pts=0',
  ];
}

/** Returns filters that crop the centre to the shape of `format` and convert it to that size and colour. */
export function buildPictureFilters(
  video: SourceVideo,
  format: PictureFormat,
  colorTablePath: string | null,
): string[] {
  const { width, height } = format;
  const inputColor = `in_color_matrix=${video.colorMatrix}:in_range=${video.colorRange}`;
  const outputColor = `out_color_matrix=${format.colorMatrix}:out_range=${format.colorRange}`;
  const conversionFilters =
    colorTablePath === null
      ? [`scale=${width}:${height}:${inputColor}:${outputColor}`]
      : [
          // The table lookup is the slowest filter, so it runs at the smaller of the two sizes.
          `scale='min(iw,${width})':'min(ih,${height})':${inputColor}`,
          'format=gbrp16le',
          `lut3d=file=${escapeFilterValue(colorTablePath)}`,
          `scale=${width}:${height}:${outputColor}`,
        ];
  return [
    `crop='min(iw,max(2,ih*${width}/${height}/sar))':'min(ih,max(2,iw*sar*${height}/${width}))'`,
    ...(video.hasAlpha ? ['premultiply=inplace=1'] : []),
    ...conversionFilters,
    `format=${format.pixelFormat}`,
    'setsar=1',
    // Removes HDR metadata, captions and ICC profiles, which encoders would copy.
    'sidedata=mode=delete',
  ];
}
