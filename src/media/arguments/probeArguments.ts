import { buildSourceInput } from './sourceInput';
import { formatSeconds } from './timing';

const COLOR_TAGS = 'color_range,color_space,color_transfer,color_primaries';

const SOURCE_ENTRIES = [
  'format=format_name,start_time,duration',
  'format_tags=major_brand',
  'stream=index,codec_type,start_time,duration,nb_frames,nb_read_packets,sample_fmt,channels',
  'stream=width,height,sample_aspect_ratio,pix_fmt,field_order',
  `stream=${COLOR_TAGS}`,
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
].join(':');

const OUTPUT_ENTRIES =
  'stream=index,codec_type,codec_name,width,height,duration,nb_read_packets,nb_read_frames,extradata_hash';

export function buildSourceProbeArguments(absolutePath: string, options: readonly string[]): string[] {
  return [...options, '-show_entries', SOURCE_ENTRIES, '-of', 'json', ...buildSourceInput(absolutePath)];
}

/** Makes ffmpeg open the decoder of every video and audio stream, and stop at the first frame. */
export function buildDecoderCheckArguments(absolutePath: string): string[] {
  // Frame threads would each decode a frame before the first one is output.
  return [
    '-threads',
    '1',
    ...buildSourceInput(absolutePath),
    '-map',
    '0:v?',
    '-map',
    '0:a?',
    '-t',
    '0',
    '-f',
    'null',
    '-',
  ];
}

/** Prints the first bytes of any file as the hex dump of one packet. */
export function buildSignatureProbeArguments(absolutePath: string): string[] {
  return [
    ['-read_intervals', '%+#1', '-show_data', '-show_entries', 'packet=stream_index,data'],
    ['-of', 'json'],
    ['-f', 'data', '-raw_packet_size', '8', '-i', absolutePath],
  ].flat();
}

/** Decodes the first packet of a video stream. An edit list could hide its frame. */
export function buildFirstFrameProbeArguments(
  absolutePath: string,
  demuxer: string,
  streamIndex: number,
): string[] {
  return [
    demuxer === 'mov' ? ['-nofind_stream_info', '-ignore_editlist', '1'] : [],
    ['-select_streams', `${streamIndex}`, '-read_intervals', '%+#1'],
    ['-show_entries', `frame=interlaced_frame,${COLOR_TAGS}`],
    ['-of', 'json'],
    buildSourceInput(absolutePath),
  ].flat();
}

/** Lists the packets from the container timestamp `fromMs`, or all packets when it is not positive. */
export function buildPacketProbeArguments(absolutePath: string, fromMs: number): string[] {
  return [
    fromMs > 0 ? ['-read_intervals', `${formatSeconds(fromMs)}%`] : [],
    ['-show_entries', 'packet=stream_index,pts_time,dts_time,duration_time'],
    ['-of', 'json=compact=1'],
    buildSourceInput(absolutePath),
  ].flat();
}

/** Reads the header and every packet of an MP4 file that the app wrote, without decoding. */
export function buildOutputProbeArguments(absolutePath: string): string[] {
  return [
    ['-nofind_stream_info', '-count_packets'],
    ['-show_data_hash', 'MD5', '-show_entries', OUTPUT_ENTRIES],
    ['-of', 'json', '-i', absolutePath],
  ].flat();
}

/** Decodes every frame of a file that the app wrote. */
export function buildDecodeProbeArguments(absolutePath: string): string[] {
  return ['-count_frames', '-show_entries', OUTPUT_ENTRIES, '-of', 'json', '-i', absolutePath];
}
