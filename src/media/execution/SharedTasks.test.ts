import { SharedTasks } from './SharedTasks';

function createTaskFixture() {
  const sharedTasks = new SharedTasks();
  const runs = [];
  const runTask = (options) => new Promise((resolve) => runs.push({ ...options, resolve }));

  function addCaller() {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const result = sharedTasks
      .run('key', runTask, { signal: controller.signal, onProgress })
      .catch(() => 'rejected');
    return { controller, onProgress, result };
  }
  return { runs, addCaller };
}

describe('SharedTasks', () => {
  it('completes a task for the caller that has not aborted', async () => {
    const { runs, addCaller } = createTaskFixture();
    const [firstCaller, secondCaller] = [addCaller(), addCaller()];

    firstCaller.controller.abort();
    runs[0].resolve(runs[0].signal.aborted ? 'aborted' : 'segment');

    await expect(Promise.all([firstCaller.result, secondCaller.result])).resolves.toEqual([
      'rejected',
      'segment',
    ]);
  });

  it('aborts a task when every caller has aborted', () => {
    const { runs, addCaller } = createTaskFixture();
    const callers = [addCaller(), addCaller()];

    callers.forEach(({ controller }) => controller.abort());

    expect(runs.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  it('starts a new task while the aborted one is still stopping', () => {
    const { runs, addCaller } = createTaskFixture();
    addCaller().controller.abort();

    addCaller();

    expect(runs.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  it('reports progress to a caller that joined later', () => {
    const { runs, addCaller } = createTaskFixture();
    const [, secondCaller] = [addCaller(), addCaller()];

    runs[0].onProgress(500);

    expect(secondCaller.onProgress).toHaveBeenCalledWith(500);
  });
});
