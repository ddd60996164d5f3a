// Fixtures use only encoders that an LGPL build of FFmpeg also has.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { SAMPLE_TAKES_DIRECTORY } from '../../dev/server/directories';
import { createTestDirectory } from './testDirectory';

interface FixtureOptions {
  /** A filter graph that generates the picture, or null for none. */
  video?: string | null;
  /** One filter graph per audio track. */
  audio?: string | string[];
  /** FFmpeg output options, separated by spaces. They override the default MPEG-4 Part 2 video codec. */
  options?: string;
  fileName?: string;
}

/** The a, b, c and d values of an MP4 display matrix. */
type DisplayMatrix = readonly [number, number, number, number];

const TRACK_MATRIX_OFFSET = 44;
const MATRIX_VALUE_OFFSETS = [0, 4, 12, 16];
const FIXED_POINT_ONE = 0x10000;

export function getSampleTakePath(fileName: string) {
  return path.join(SAMPLE_TAKES_DIRECTORY, fileName);
}

export function buildSolidVideo({ color = 'gray', size = '72x128', rate = 30, seconds = 0.1 } = {}) {
  return `color=${color}:size=${size}:rate=${rate}:duration=${seconds}`;
}

/** Grey, and white for 200 ms from `atSeconds`. */
export function buildFlashVideo({ atSeconds = 0.5, size = '72x128', rate = 30, seconds = 1 } = {}) {
  const isFlashing = `between(t,${atSeconds - 0.001},${atSeconds + 0.199})`;
  return `${buildSolidVideo({ size, rate, seconds })},drawbox=color=white:thickness=fill:enable='${isFlashing}'`;
}

/** Frame N has the luma 20 + 6 × N, which `readFrameNumbers` decodes. */
export function buildCounterVideo({ rate = 30, seconds = 1 } = {}) {
  return `${buildSolidVideo({ rate, seconds })},geq=lum=20+6*N:cb=128:cr=128`;
}

/** Red, green, blue and white quadrants in reading order. */
export function buildQuadrantVideo(size: string) {
  return [
    `testsrc=size=${size}:rate=30:duration=0.1,format=yuv444p`,
    'drawbox=0:0:iw:ih:red:fill',
    'drawbox=iw/2:0:iw:ih:lime:fill',
    'drawbox=0:ih/2:iw:ih:blue:fill',
    'drawbox=iw/2:ih/2:iw:ih:white:fill',
  ].join(',');
}

/** A 1 kHz tone with one amplitude expression per channel. */
export function buildTone({ amplitudes = [0.5] as (number | string)[], seconds = 1, rate = 48_000 } = {}) {
  const channels = amplitudes.map((amplitude) => `${amplitude}*sin(2*PI*1000*t)`).join('|');
  return `aevalsrc='${channels}':sample_rate=${rate}:duration=${seconds}`;
}

/** Silence, and a tone for 200 ms from `atSeconds`. */
export function buildBeep({ atSeconds = 0.5, seconds = 1, rate = 48_000 } = {}) {
  return buildTone({ amplitudes: [`0.5*between(t,${atSeconds},${atSeconds + 0.2})`], seconds, rate });
}

function writeWithFfmpeg(commandArguments: string[], fileName: string) {
  const filePath = path.join(createTestDirectory(), fileName);
  execFileSync('ffmpeg', ['-loglevel', 'error', ...commandArguments.filter(Boolean), filePath], {
    stdio: 'pipe',
  });
  return filePath;
}

/** Generates a media file and returns its path. */
export function generateFixture({
  video = buildSolidVideo(),
  audio = [],
  options = '',
  fileName = 'clip.mp4',
}: FixtureOptions = {}) {
  const graphs = [video ?? [], audio].flat();
  const inputs = graphs.flatMap((graph) => ['-f', 'lavfi', '-i', graph]);
  const maps = options.includes('-map ') ? [] : graphs.flatMap((_, index) => ['-map', `${index}`]);
  const videoCodec = options.includes('-c:v') ? [] : ['-c:v', 'mpeg4', '-q:v', '1'];
  return writeWithFfmpeg(['-copyts', ...inputs, ...maps, ...videoCodec, ...options.split(' ')], fileName);
}

/** Copies the packets of `filePath` into a new file. */
export function remuxFixture(filePath: string, inputOptions: string, fileName = 'clip.mp4') {
  return writeWithFfmpeg([...inputOptions.split(' '), '-i', filePath, '-c', 'copy'], fileName);
}

export function writeFixture(fileName: string, content: string | Uint8Array) {
  const filePath = path.join(createTestDirectory(), fileName);
  fs.writeFileSync(filePath, content);
  return filePath;
}

export function truncateFixture(filePath: string, keptFraction: number) {
  const bytes = fs.readFileSync(filePath);
  return writeFixture(path.basename(filePath), bytes.subarray(0, bytes.length * keptFraction));
}

/** Edits the track header directly, because FFmpeg 5 and FFmpeg 7 have no option for this in common. */
export function setDisplayMatrix(filePath: string, matrix: DisplayMatrix) {
  const bytes = fs.readFileSync(filePath);
  const matrixOffset = bytes.indexOf('tkhd') + TRACK_MATRIX_OFFSET;
  matrix.forEach((value, index) =>
    bytes.writeInt32BE(value * FIXED_POINT_ONE, matrixOffset + MATRIX_VALUE_OFFSETS[index]),
  );
  return writeFixture(path.basename(filePath), bytes);
}

/** Replaces the four-character code of a sample entry, which makes its stream a different codec. */
export function replaceCodecTag(filePath: string, oldTag: string, newTag: string) {
  const bytes = fs.readFileSync(filePath);
  bytes.write(newTag, bytes.lastIndexOf(oldTag));
  return writeFixture(path.basename(filePath), bytes);
}
