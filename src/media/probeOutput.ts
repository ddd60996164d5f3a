import { z } from 'zod';

// ffprobe prints most numbers as strings, and omits a field whose value is unknown.
const numberSchema = z.coerce.number().optional();
const textSchema = z.string().optional();

const colorTagsSchema = z.object({
  color_range: textSchema,
  color_space: textSchema,
  color_transfer: textSchema,
  color_primaries: textSchema,
});

const frameSchema = colorTagsSchema.extend({ interlaced_frame: numberSchema });

const streamSchema = colorTagsSchema.extend({
  index: z.number(),
  codec_type: textSchema,
  codec_name: textSchema,
  start_time: numberSchema,
  duration: numberSchema,
  nb_frames: numberSchema,
  nb_read_packets: numberSchema,
  nb_read_frames: numberSchema,
  extradata_hash: textSchema,
  sample_fmt: textSchema,
  channels: z.number().default(0),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: textSchema,
  pix_fmt: textSchema,
  field_order: textSchema,
  disposition: z.object({ attached_pic: numberSchema }).optional(),
  side_data_list: z.array(z.object({ rotation: numberSchema })).default([]),
});

const formatSchema = z.object({
  format_name: textSchema,
  start_time: numberSchema,
  duration: numberSchema,
  tags: z.object({ major_brand: textSchema }).optional(),
});

const packetSchema = z.object({
  stream_index: z.number(),
  pts_time: numberSchema,
  dts_time: numberSchema,
  duration_time: numberSchema,
  data: textSchema,
});

const probeOutputSchema = z.object({
  format: formatSchema.default({}),
  streams: z.array(streamSchema).default([]),
  frames: z.array(frameSchema).default([]),
  packets: z.array(packetSchema).default([]),
});

/** ffprobe's JSON output. Times are in seconds. */
export type ProbeOutput = z.infer<typeof probeOutputSchema>;
export type ProbedStream = z.infer<typeof streamSchema>;
export type ProbedFrame = z.infer<typeof frameSchema>;
export type ProbedPacket = z.infer<typeof packetSchema>;

export function parseProbeOutput(json: string): ProbeOutput {
  return probeOutputSchema.parse(JSON.parse(json));
}
