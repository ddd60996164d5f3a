import { isAudible } from './silence';

export interface LoudnessMeasurement {
  /** Integrated loudness as ITU-R BS.1770 defines it. */
  integratedLufs: number;
  truePeakDbtp: number;
  /** RMS level in dBFS of the loudest window. */
  maxLevelDb: number;
}

const TARGET_LOUDNESS_LUFS = -16;
/** BS.1770 ignores everything below this loudness, so a result at or below it is no measurement. */
const ABSOLUTE_GATE_LUFS = -70;
const MAX_TRUE_PEAK_DBTP = -1;
/** AAC encoding follows the gain and raises peaks. */
const CODEC_HEADROOM_DB = 1;

/** Returns the fixed gain that moves a take toward the target loudness as far as its peak allows. */
export function getLoudnessGainDb({ integratedLufs, truePeakDbtp, maxLevelDb }: LoudnessMeasurement): number {
  const isSilent = integratedLufs <= ABSOLUTE_GATE_LUFS || !isAudible(maxLevelDb);
  const targetGainDb = isSilent ? 0 : TARGET_LOUDNESS_LUFS - integratedLufs;
  const maxGainDb = MAX_TRUE_PEAK_DBTP - CODEC_HEADROOM_DB - truePeakDbtp;
  return Math.min(targetGainDb, maxGainDb);
}
