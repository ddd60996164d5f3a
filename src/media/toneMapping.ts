import type { ColorProfile } from './source/source';

type Rgb = readonly [red: number, green: number, blue: number];

/** The HDR luminance that corresponds to SDR white (ITU-R BT.2408). Linear light is relative to it. */
const REFERENCE_WHITE_NITS = 203;
/** The peak of the HLG reference display, and the brightest value that keeps detail. */
const PEAK_LIGHT = 1000 / REFERENCE_WHITE_NITS;
/** Linear light up to this value is unchanged. */
const ROLL_OFF_START = 0.5;
const SDR_GAMMA = 2.4;

// The constants of ITU-R BT.2100, under their names there.
const HLG = { a: 0.17883277, b: 0.28466892, c: 0.55991073, systemGamma: 1.2 };
const PQ = {
  m1: 0.1593017578125,
  m2: 78.84375,
  c1: 0.8359375,
  c2: 18.8515625,
  c3: 18.6875,
  peakNits: 10_000,
};
const BT2020_LUMINANCE_WEIGHTS: Rgb = [0.2627, 0.678, 0.0593];

const MATRIX_TO_BT709: Record<ColorProfile['primaries'], readonly [Rgb, Rgb, Rgb]> = {
  bt2020: [
    [1.6605, -0.5876, -0.0729],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1188],
  ],
  displayP3: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0982],
  ],
  bt709: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
};

function mapChannels<Value>(
  channels: readonly [Value, Value, Value],
  convert: (value: Value) => number,
): Rgb {
  return [convert(channels[0]), convert(channels[1]), convert(channels[2])];
}

function getDotProduct(left: Rgb, right: Rgb): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

function decodeHlg(signal: Rgb): Rgb {
  const sceneLight = mapChannels(signal, (value) =>
    value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - HLG.c) / HLG.a) + HLG.b) / 12,
  );
  const gain = PEAK_LIGHT * getDotProduct(sceneLight, BT2020_LUMINANCE_WEIGHTS) ** (HLG.systemGamma - 1);
  return mapChannels(sceneLight, (value) => value * gain);
}

function decodePq(signal: Rgb): Rgb {
  return mapChannels(signal, (value) => {
    const power = value ** (1 / PQ.m2);
    const nits = PQ.peakNits * (Math.max(0, power - PQ.c1) / (PQ.c2 - PQ.c3 * power)) ** (1 / PQ.m1);
    return nits / REFERENCE_WHITE_NITS;
  });
}

function decodeSdr(signal: Rgb): Rgb {
  return mapChannels(signal, (value) => value ** SDR_GAMMA);
}

const DECODER_BY_TRANSFER = { hlg: decodeHlg, pq: decodePq, sdr: decodeSdr };

/** Maps `PEAK_LIGHT` to 1 with an extended Reinhard curve. One factor for all channels keeps the hue. */
function compressHighlights(light: Rgb): Rgb {
  const maxChannel = Math.max(...light);
  if (maxChannel <= ROLL_OFF_START) return light;
  const headroom = 1 - ROLL_OFF_START;
  const excess = (maxChannel - ROLL_OFF_START) / headroom;
  const peakExcess = (PEAK_LIGHT - ROLL_OFF_START) / headroom;
  const compressedExcess = Math.min(1, (excess * (1 + excess / peakExcess ** 2)) / (1 + excess));
  const factor = (ROLL_OFF_START + headroom * compressedExcess) / maxChannel;
  return mapChannels(light, (value) => value * factor);
}

/** Converts a non-linear RGB `signal` in `profile` to SDR BT.709. Channels range from 0 to 1. */
export function convertToSdr(signal: Rgb, { transfer, primaries }: ColorProfile): Rgb {
  const sourceLight = DECODER_BY_TRANSFER[transfer](signal);
  const light = mapChannels(MATRIX_TO_BT709[primaries], (row) =>
    Math.max(0, getDotProduct(row, sourceLight)),
  );
  const sdrLight = transfer === 'sdr' ? light : compressHighlights(light);
  return mapChannels(sdrLight, (value) => Math.min(1, value) ** (1 / SDR_GAMMA));
}
