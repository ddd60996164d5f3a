import type { FfmpegRunner } from '@/services/ffmpegRunner';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createMemoryKeyValueStorage } from '../../dev/memoryKeyValueStorage';
import { COMPUTER_ENCODERS } from '../../dev/node/computerEncoders';
import { hasEncoder, replaceOptionValue } from './commands';
import { createMediaHarness, runRealFfmpeg } from './mediaHarness';

interface HardwareHarnessOptions {
  /** Receives each command for the hardware encoder, rewritten to use this computer's software encoder. */
  runHardwareEncoder?: FfmpegRunner['runFfmpeg'];
  hasSoftwareEncoder?: boolean;
  keyValueStorage?: KeyValueStorage;
  platform?: 'ios' | 'android';
}

export const REFUSAL = { exitCode: 1, log: 'Error while opening encoder' };

const softwareEncoder = COMPUTER_ENCODERS.videoEncoders.find(({ name }) => hasEncoder(name));
const hardwareEncoder = { ...softwareEncoder, name: 'h264_hardware' };

/** Creates a media harness that prefers a simulated hardware H.264 encoder and needs it for 4K, as a phone does. */
export function createHardwareHarness({
  runHardwareEncoder = runRealFfmpeg,
  hasSoftwareEncoder = true,
  keyValueStorage = createMemoryKeyValueStorage(),
  platform,
}: HardwareHarnessOptions = {}) {
  const fallbackEncoders = hasSoftwareEncoder ? [{ ...softwareEncoder, resolutions: ['720p', '1080p'] }] : [];
  return createMediaHarness({
    keyValueStorage,
    platform,
    encoders: { videoEncoders: [hardwareEncoder, ...fallbackEncoders] },
    runFfmpeg: (command, options) =>
      command.includes(hardwareEncoder.name)
        ? runHardwareEncoder(replaceOptionValue(command, '-c:v', softwareEncoder.name), options)
        : runRealFfmpeg(command, options),
  });
}
