import * as fc from 'fast-check';

import { runSequence } from './runSequence';
import { deviceOptionsArbitrary, stepsArbitrary } from './sequenceArbitraries';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 1000;

it(
  `keeps every invariant in ${SEQUENCE_COUNT} random sequences of actions, failures and process deaths`,
  async () => {
    const property = fc.asyncProperty(deviceOptionsArbitrary, stepsArbitrary, async (options, steps) => {
      await runSequence(options, steps);
    });

    await fc.assert(property, {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
