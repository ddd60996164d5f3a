import { runSequence } from './runSequence';

/** Makes every action choose the last part of the project and the largest batch. */
const SEED = 5;

/** Runs `actions` once per write boundary of the last action, and returns the number of boundaries. */
async function killAtEveryWrite(storage, actions) {
  const options = { seed: SEED, platform: 'ios', isPro: false, storage } as const;
  const steps = actions.map((action) => ({ action, seed: SEED, projectIndex: 0 }));
  let writeBoundary = 0;
  while (await runSequence(options, steps.with(-1, { ...steps.at(-1), writeBoundary }))) {
    writeBoundary += 1;
  }
  return writeBoundary;
}

describe('process death before and after every write', () => {
  it.each([
    ['creating the first project', 'empty', ['createProject']],
    ['importing takes', 'second-chunk', ['addTakes']],
    ['replacing a thumbnail', 'one-chunk', ['trimTake']],
    ['exporting a batch', 'one-chunk', ['generateBatch', 'exportAll']],
    [
      'saving from History',
      'one-chunk',
      ['denyPermission', 'generateBatch', 'exportAll', 'grantPermission', 'saveFromHistory'],
    ],
    ['deleting a project', 'second-chunk', ['generateBatch', 'exportAll', 'deleteProject']],
    [
      'storing the deletion of a last take together with a new part code',
      'one-chunk',
      ['stallStorage', 'renameProject', 'deleteTake', 'renamePart', 'clearFaults'],
    ],
    [
      'deleting the files of a project whose name another project has',
      'one-chunk',
      [
        'stallFileDeletion',
        'generateBatch',
        'exportAll',
        'deleteProject',
        'purgeCache',
        'denyPermission',
        'generateBatch',
        'exportAll',
        'clearFaults',
      ],
    ],
  ])('keeps every invariant while %s', async (_, storage, actions) => {
    const boundaryCount = await killAtEveryWrite(storage, actions);

    expect(boundaryCount).toBeGreaterThan(1);
  });
});
