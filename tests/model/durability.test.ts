import fc from 'fast-check';

import { runSequence, type Step } from './runSequence';
import { deviceOptionsArbitrary, stepsArbitrary } from './sequenceArbitraries';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 1000;

const MAIN_PATH_ACTIONS = [
  'createProject',
  'addTakes',
  'addTakes',
  'trimTake',
  'generateBatch',
  'exportAll',
  'saveFromHistory',
  'deleteTake',
  'deleteProject',
] as const;

/** Runs `steps` once per write boundary of the last step, and returns the number of boundaries. */
async function killAtEveryWrite(steps: Step[]) {
  const options = { seed: SEED, platform: 'ios', isPro: false, storage: 'empty' } as const;
  let writeBoundary = 0;
  while (await runSequence(options, steps.with(-1, { ...steps.at(-1), writeBoundary }))) {
    writeBoundary += 1;
  }
  return writeBoundary;
}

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

it.each(MAIN_PATH_ACTIONS.map((action, index) => ({ action, stepCount: index + 1 })))(
  'keeps every invariant after process death before and after each write of step $stepCount, $action',
  async ({ stepCount }) => {
    const steps = MAIN_PATH_ACTIONS.slice(0, stepCount).map((action) => ({
      action,
      seed: 1,
      projectIndex: 0,
    }));

    const boundaryCount = await killAtEveryWrite(steps);

    expect(boundaryCount).toBeGreaterThan(1);
  },
);
