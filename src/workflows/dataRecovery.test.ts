import { createFakeServices } from '../../dev/fakeServices';
import { createMemoryKeyValueStorage } from '../../dev/memoryKeyValueStorage';
import { launchTestRuntime } from '../../tests/workflows/testRuntime';
import { shareStoredData, shareStoredVideos } from './dataRecovery';

async function launchWithUnreadableData() {
  const keyValueStorage = createMemoryKeyValueStorage({
    'takemix:v1:projects': '[{"id":',
    'takemix:v2:parts': '[]',
    'other-library': 'value',
  });
  const app = await launchTestRuntime({ ...createFakeServices(), keyValueStorage });
  const getSharedPaths = () => app.services.shareSheet.controls.shareFiles.calls[0].paths;
  const readSharedJson = async () => JSON.parse(await app.services.fileStorage.readText(getSharedPaths()[0]));
  return { ...app, getSharedPaths, readSharedJson };
}

describe('shareStoredData', () => {
  it("shares the raw values of the app's keys of every version", async () => {
    const { runtime, readSharedJson } = await launchWithUnreadableData();

    await shareStoredData(runtime);

    expect(await readSharedJson()).toEqual({ 'takemix:v1:projects': '[{"id":', 'takemix:v2:parts': '[]' });
  });

  it('shares the other values when one cannot be read', async () => {
    const { runtime, services, readSharedJson } = await launchWithUnreadableData();
    services.keyValueStorage.controls.getItem.failNext(new Error('row too big'));

    await shareStoredData(runtime);

    expect(await readSharedJson()).toEqual({ 'takemix:v1:projects': null, 'takemix:v2:parts': '[]' });
  });

  it('reports a failure when the disk is full', async () => {
    const { runtime, services } = await launchWithUnreadableData();
    services.fileStorage.setFreeBytes(0);

    expect(await shareStoredData(runtime)).toBe('failed');
  });
});

describe('shareStoredVideos', () => {
  it('shares only the unsaved exports and the videos of takes', async () => {
    const { runtime, services, getSharedPaths } = await launchWithUnreadableData();
    services.fileStorage.addFile('documents/takes/take/video.mov');
    services.fileStorage.addFile('documents/takes/take/thumbnail.jpg');
    services.fileStorage.addFile('documents/exports/glow_H1.mp4');
    services.fileStorage.addFile('cache/renders/exports/glow_H2.mp4');

    await shareStoredVideos(runtime);

    expect(getSharedPaths()).toEqual(['documents/exports/glow_H1.mp4', 'documents/takes/take/video.mov']);
  });

  it('reports that no video exists', async () => {
    const { runtime } = await launchWithUnreadableData();

    expect(await shareStoredVideos(runtime)).toBe('missing');
  });
});
