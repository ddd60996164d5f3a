import assert from 'node:assert/strict';

import { groupBy } from 'es-toolkit';

import type { Project } from '@/domain/model';
import { selectProjects } from '@/store/selectors';

import type { SimulatedDevice } from './SimulatedDevice';

/** Asserts what must hold at every moment of a launched process. */
export async function assertInvariants(device: SimulatedDevice) {
  assertConfirmedRecordsExist(device);
  assertPhotoLibraryMatchesHistory(device);
  assertStableTakeCodes(device);
  for (const project of device.getProjects()) {
    assertUnique('Part code', project.parts, ({ code }) => code);
    assertUnique(
      'Exported, queued or offered combination',
      project.combinations.filter(({ status }) => status !== 'failed'),
      ({ takeIds }) => takeIds.join(),
    );
    assertUnique('Combination of an export', project.exports, (record) => getExportKey(project, record));
    assertFreeExportCount(device, project);
    await assertTakeFilesExist(device, project);
    await assertExportedVideosExist(device, project);
  }
  const records = device.getProjects().flatMap((project) => project.exports);
  assertUnique('File name', records, ({ fileName }) => fileName);
}

/** Asserts that no work remains once every call has settled and no project is paused. */
export function assertIdle(device: SimulatedDevice) {
  for (const { code, status } of device.getProjects().flatMap(({ combinations }) => combinations)) {
    assert(status !== 'exporting', `Combination is stuck in exporting: ${code}`);
  }
  for (const { id, status } of device.getProjects().flatMap(({ exportJobs }) => exportJobs)) {
    assert(status === 'completed' || status === 'failed', `Job is still pending: ${id}`);
  }
  const state = device.getState();
  assert(!state.isExportQueueRunning, 'isExportQueueRunning is still true');
  assert(state.pickingPartId === null, 'pickingPartId is still set');
  for (const field of ['importProgressByPartId', 'renderProgressByJobId', 'exportProgressByProjectId']) {
    assert(Object.keys(state[field]).length === 0, `${field} is not empty`);
  }
  assert(device.appLifecycle.getWakeLockCount() === 0, 'A wake lock was not released');
}

export function assertNoOrphanFiles(device: SimulatedDevice) {
  const projects = selectProjects(device.getState());
  const takes = projects.flatMap((project) => project.takes);
  const expectedPaths = new Set([
    ...device.inheritedPaths,
    ...takes.flatMap((take) => [take.fileUri, take.thumbnailUri, `documents/takes/${take.id}/levels.json`]),
    ...projects.flatMap((project) => project.exports.map(({ outputUri }) => outputUri)),
    ...projects.flatMap((project) => project.exportJobs.map(({ renderedFileUri }) => renderedFileUri)),
  ]);
  // A shared CSV file stays until the next launch, because the receiving app may read it late.
  const paths = device.services.fileStorage.getPaths().filter((path) => !path.endsWith('.csv'));
  for (const path of paths) {
    assert(
      expectedPaths.has(path) || takes.some(({ id }) => path.startsWith(`cache/renders/segments/${id}/`)),
      `No record refers to file: ${path}`,
    );
  }
}

function assertConfirmedRecordsExist(device: SimulatedDevice) {
  const records = device
    .getProjects()
    .flatMap((project) => [project, ...project.parts, ...project.takes, ...project.exports]);
  const existingIds = new Set(records.map(({ id }) => id));
  for (const id of device.oracle.confirmedIds) {
    assert(existingIds.has(id) || device.oracle.isDeleted(id), `Confirmed record is lost: ${id}`);
  }
}

function assertPhotoLibraryMatchesHistory(device: SimulatedDevice) {
  const { oracle } = device;
  const videosByKey = groupBy(oracle.photoLibraryVideos, ({ combinationKey }) => combinationKey);
  for (const [key, videos] of Object.entries(videosByKey)) {
    const manualSaveCount = oracle.manuallySavedKeys.filter((savedKey) => savedKey === key).length;
    assert(
      videos.length <= 1 + manualSaveCount && videos.every(({ renderId }) => renderId === videos[0].renderId),
      `Combination reached the photo library twice: ${key}`,
    );
    const project = device.getState().projectsById.get(oracle.getProjectId(videos[0]));
    assert(
      !project || project.exports.some((record) => getExportKey(project, record) === key),
      `Video in the photo library has no export record: ${key}`,
    );
  }
}

function assertStableTakeCodes({ oracle: { takeIdsByCode } }: SimulatedDevice) {
  for (const [code, takeIds] of takeIdsByCode) {
    assert(takeIds.size <= 1, `Take code names two takes: ${code}`);
  }
  const namedTakeIds = [...takeIdsByCode.values()].flatMap((takeIds) => [...takeIds]);
  assert(new Set(namedTakeIds).size === namedTakeIds.length, 'The code of a take has changed');
}

function assertFreeExportCount({ oracle }: SimulatedDevice, project: Project) {
  const expectedCount = project.exports.filter(
    ({ id }) => oracle.confirmedIds.has(id) && oracle.freeExportIds.has(id),
  ).length;
  assert(expectedCount <= 5, `Free limit is exceeded: ${expectedCount} exports in ${project.id}`);
  assert(
    project.freeExportsUsed === expectedCount,
    `freeExportsUsed is wrong: ${project.freeExportsUsed} in ${project.id}, expected ${expectedCount}`,
  );
}

async function assertTakeFilesExist({ oracle, services }: SimulatedDevice, project: Project) {
  for (const { id, fileUri, thumbnailUri } of project.takes) {
    for (const path of oracle.damagedTakeIds.has(id) ? [thumbnailUri] : [thumbnailUri, fileUri]) {
      assert(await services.fileStorage.hasFile(path), `Take file is lost: ${path}`);
    }
  }
}

async function assertExportedVideosExist(device: SimulatedDevice, project: Project) {
  const { oracle } = device;
  for (const record of project.exports.filter(({ id }) => oracle.confirmedIds.has(id))) {
    const { id, outputUri, saveStatus } = record;
    const key = getExportKey(project, record);
    const video = await device.readVideo(outputUri);
    assert(!video || video.combinationKey === key, `File holds another combination: ${outputUri}`);
    if (!oracle.photoLibraryVideos.some(({ combinationKey }) => combinationKey === key)) {
      assert(saveStatus !== 'saved', `Export is marked saved but is not in the photo library: ${id}`);
      assert(video && outputUri.startsWith('documents/'), `Only copy is lost or purgeable: ${outputUri}`);
      assert(
        saveStatus === 'not-saved' || !oracle.exportIdsOfCurrentProcess.has(id),
        `Export counts although its save failed: ${id}`,
      );
    }
  }
}

function getExportKey(project: Project, { combinationId }) {
  return project.combinations.find(({ id }) => id === combinationId).takeIds.join();
}

function assertUnique<T>(label: string, elements: readonly T[], getValue: (element: T) => string) {
  const values = elements.map(getValue);
  const repeatedValue = values.find((value, index) => values.indexOf(value) !== index);
  assert(repeatedValue === undefined, `${label} occurs twice: ${repeatedValue}`);
}
