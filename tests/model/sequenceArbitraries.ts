import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';

import { ACTIONS } from './runSequence';

/**
 * Each sequence draws its actions with one of these sets of weights, because a race needs several related
 * actions in a row. An action that a set omits has weight 1.
 */
const ACTION_WEIGHTS_BY_FOCUS = {
  exporting: {
    generateBatch: 14,
    exportAll: 18,
    addTakes: 6,
    retryExport: 9,
    resumeExports: 5,
    stopExports: 3,
    injectFault: 7,
    clearFaults: 4,
    endSubscription: 3,
    enterBackground: 3,
  },
  editingParts: {
    addTakes: 14,
    deleteTake: 26,
    trimTake: 6,
    addPart: 8,
    renamePart: 26,
    deletePart: 6,
    generateBatch: 5,
    exportAll: 5,
    stallStorage: 6,
    clearFaults: 8,
  },
  reusingFileNames: {
    generateBatch: 18,
    exportAll: 18,
    deleteProject: 6,
    purgeCache: 8,
    saveFromHistory: 8,
    denyPermission: 2,
    grantPermission: 2,
    injectFault: 10,
    stallStorage: 3,
    clearFaults: 3,
  },
};

function createWeightedArbitrary(weightsByValue: Record<string, number>) {
  const values = Object.entries(weightsByValue).flatMap(([value, weight]) => Array(weight).fill(value));
  return fc.constantFrom(...values);
}

const timingArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant({ eventCount: 0 }) },
  { weight: 6, arbitrary: fc.record({ eventCount: fc.nat(50) }) },
  { weight: 4, arbitrary: fc.constant({}) },
  { weight: 1, arbitrary: fc.record({ writeBoundary: fc.nat(7) }) },
  { weight: 1, arbitrary: fc.record({ writeBoundary: fc.nat(50) }) },
);

function createStepsArbitrary(weightsByAction: Record<string, number>) {
  const stepArbitrary = fc
    .record({
      action: createWeightedArbitrary({ ...mapValues(ACTIONS, () => 1), ...weightsByAction }),
      seed: fc.nat(),
      projectIndex: fc.constantFrom(0, 0, 1, 1, 1, 2),
      isDoubleTap: fc.constantFrom(false, false, false, true),
      timing: timingArbitrary,
    })
    .map(({ timing, ...step }) => ({ ...step, ...timing }));
  // A failing sequence shrinks only by dropping steps.
  return fc.array(fc.noShrink(stepArbitrary), { maxLength: 80, size: 'max' });
}

export const stepsArbitrary = fc.oneof(...Object.values(ACTION_WEIGHTS_BY_FOCUS).map(createStepsArbitrary));

export const deviceOptionsArbitrary = fc.noShrink(
  fc.record({
    seed: fc.nat(),
    platform: fc.constantFrom('ios', 'android'),
    isPro: fc.constantFrom(false, false, true),
    storage: createWeightedArbitrary({
      empty: 8,
      'one-chunk': 15,
      'second-chunk': 16,
      'almost-full-chunk': 1,
    }),
  }),
);
