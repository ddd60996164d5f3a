import { execFileSync, spawnSync } from 'node:child_process';

import { chunk, mean, minBy } from 'es-toolkit';

const SAMPLES_PER_MS = 48;
const FLASH_LUMA = 200;
const BEEP_AMPLITUDE = 0.2;
const NAMED_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

function decodeFile(filePath: string, options: string[]) {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-xerror', '-i', filePath, ...options, '-'], {
    maxBuffer: Infinity,
  });
}

export function probeFile(filePath: string) {
  const entries = ['-show_format', '-show_streams', '-show_entries', 'packet=stream_index,pts_time'];
  return JSON.parse(
    execFileSync('ffprobe', ['-loglevel', 'error', ...entries, '-of', 'json', filePath]).toString(),
  );
}

/** Returns the mean luma at the centre of each frame. */
function readFrameLumas(filePath: string) {
  const bytes = decodeFile(filePath, [
    '-vf',
    'crop=8:8,extractplanes=y',
    '-fps_mode',
    'passthrough',
    '-f',
    'rawvideo',
  ]);
  return chunk([...bytes], 8 * 8).map(mean);
}

/** Returns the `buildCounterVideo` frame that each frame shows. */
export function readFrameNumbers(filePath: string) {
  return readFrameLumas(filePath).map((luma) => Math.floor((luma - 17) / 6));
}

/** Returns the RGB colour of the first frame at fractions `x` and `y` of its size. */
export function readColor(filePath: string, x = 0.5, y = 0.5) {
  const filter = `crop=4:4:iw*${x}:ih*${y},scale=flags=accurate_rnd+full_chroma_int,format=rgb24`;
  return [...decodeFile(filePath, ['-vf', filter, '-frames:v', '1', '-f', 'rawvideo']).subarray(0, 3)];
}

/** Returns the largest difference between the channels of two colours. */
export function getColorDistance(left: number[], right: number[]) {
  return Math.max(...left.map((value, index) => Math.abs(value - right[index])));
}

export function readColorName(filePath: string, x: number, y: number) {
  const color = readColor(filePath, x, y);
  return minBy(Object.entries(NAMED_COLORS), ([, namedColor]) => getColorDistance(color, namedColor))?.[0];
}

/** Returns the colour names of the four corners in reading order. */
export function readCornerColors(filePath: string) {
  return [0.01, 0.99].flatMap((y) => [0.01, 0.99].map((x) => readColorName(filePath, x, y)));
}

export function readSamples(filePath: string, channelIndex = 0) {
  const bytes = decodeFile(filePath, ['-af', `pan=mono|c0=c${channelIndex}`, '-f', 'f32le']);
  return Array.from({ length: bytes.length / 4 }, (_, index) => bytes.readFloatLE(index * 4));
}

export function getPeak(samples: number[]) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the RMS level of each channel from 100 ms to 300 ms, in whole dBFS. */
export function readChannelLevels(filePath: string) {
  return [0, 1].map((channelIndex) => {
    const samples = readSamples(filePath, channelIndex).slice(100 * SAMPLES_PER_MS, 300 * SAMPLES_PER_MS);
    return Math.max(-90, Math.round(10 * Math.log10(mean(samples.map((sample) => sample ** 2)))));
  });
}

export function readLoudness(filePath: string, startSeconds = 0, endSeconds = 60) {
  const filter = `atrim=${startSeconds}:${endSeconds},ebur128=peak=true`;
  const { stderr } = spawnSync('ffmpeg', ['-i', filePath, '-vn', '-af', filter, '-f', 'null', '-']);
  const [, integratedLufs, truePeakDbtp] =
    /Summary:.*I: +(\S+) LUFS.*Peak: +(\S+) dBFS/s.exec(stderr.toString()) ?? [];
  return { integratedLufs: Number(integratedLufs), truePeakDbtp: Number(truePeakDbtp) };
}

/** Returns the start time of each flash, in milliseconds. */
export function readFlashTimes(filePath: string, fps = 30) {
  const isFlashByFrame = readFrameLumas(filePath).map((luma) => luma > FLASH_LUMA);
  return isFlashByFrame.flatMap((isFlash, index) =>
    isFlash && !isFlashByFrame[index - 1] ? [Math.round((index * 1000) / fps)] : [],
  );
}

/** Returns the start time of each beep, in milliseconds. */
export function readBeepTimes(filePath: string) {
  const loudTimesMs = readSamples(filePath).flatMap((sample, index) =>
    Math.abs(sample) > BEEP_AMPLITUDE ? [index / SAMPLES_PER_MS] : [],
  );
  return loudTimesMs
    .filter((timeMs, index) => index === 0 || timeMs - loudTimesMs[index - 1] > 20)
    .map(Math.round);
}

export function readMarkerTimes(filePath: string) {
  return { flashTimesMs: readFlashTimes(filePath), beepTimesMs: readBeepTimes(filePath) };
}

/** Returns the number of different levels that the H.264 sequence parameter sets of a file declare. */
export function countHeaderLevels(filePath: string) {
  const { stderr } = spawnSync('ffmpeg', [
    '-i',
    filePath,
    '-c',
    'copy',
    '-bsf:v',
    'trace_headers',
    '-f',
    'null',
    '-',
  ]);
  return new Set(stderr.toString().match(/level_idc .*/g)).size;
}
