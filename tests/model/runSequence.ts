import assert from 'node:assert/strict';
import { runInThisContext } from 'node:vm';

import { isEqualWith } from 'es-toolkit';

import { getCandidates } from '@/domain/combinations';
import { getExportHistory } from '@/domain/exportHistory';
import type { Project } from '@/domain/model';
import { pickRandomIndex } from '@/domain/sampling/random';
import { getPartTakes } from '@/domain/takes';
import { selectProjects } from '@/store/selectors';
import { resumeExports } from '@/workflows/exporting/exportCommands';
import { launchApp } from '@/workflows/launch';

import { createSeededGenerators } from '../../dev/seededGenerators';
import { waitUntilIdle } from '../workflows/testRuntime';
import { assertIdle, assertInvariants, assertNoOrphanFiles } from './invariants';
import { SimulatedDevice, type DeviceOptions } from './SimulatedDevice';
import { clearFaults, SYSTEM_EVENTS } from './systemEvents';
import { USER_ACTIONS, type ActionContext } from './userActions';

const MAX_LAUNCH_EVENT_COUNT = 100;
/** Jest gives tests a copy of `process`, which emits no events. */
const hostProcess: NodeJS.Process = runInThisContext('process');

export const ACTIONS = { ...USER_ACTIONS, ...SYSTEM_EVENTS };

interface Step {
  action: keyof typeof ACTIONS;
  /** Determines the arguments of the action, and the order and failures of the service calls after it. */
  seed: number;
  projectIndex: number;
  isDoubleTap?: boolean;
  /** The number of scheduler events before the next step. By default, the app becomes idle. */
  eventCount?: number;
  /** Kills the process at this boundary of `CallScheduler.runEvents`, or when the app becomes idle. */
  writeBoundary?: number;
}

/** Rejects with the trace when an invariant is violated. Returns how many steps reached their `writeBoundary`. */
export async function runSequence(options: DeviceOptions, steps: readonly Step[]) {
  const device = new SimulatedDevice(options);
  const unhandledRejections: unknown[] = [];
  const recordRejection = (reason: unknown) => unhandledRejections.push(reason);
  hostProcess.on('unhandledRejection', recordRejection);
  try {
    await device.writeInitialData();
    device.startProcess();
    let reachedBoundaryCount = 0;
    for (const step of steps) {
      reachedBoundaryCount += Number(await runStep(device, step));
    }
    await assertWorkFinishes(device);
    await assertRelaunchChangesNothing(device);
    // Node reports unhandled rejections between macrotasks.
    await waitUntilIdle();
    assert(unhandledRejections.length === 0, `Unhandled rejection: ${unhandledRejections[0]}`);
    return reachedBoundaryCount;
  } catch (error) {
    throw new Error(`${error.message}\n\nTrace:\n${device.trace.join('\n')}`, { cause: error });
  } finally {
    hostProcess.off('unhandledRejection', recordRejection);
  }
}

async function runStep(device: SimulatedDevice, step: Step) {
  const { getRandomNumber } = createSeededGenerators(step.seed + 1);
  if (step.action in SYSTEM_EVENTS || (await openApp(device, getRandomNumber))) {
    performAction(device, step);
  }
  const isBoundaryReached = await device.scheduler.runEvents(getRandomNumber, step);
  if (device.getState().launchStatus === 'ready') {
    await assertInvariants(device);
  }
  if (step.writeBoundary !== undefined) {
    device.startProcess();
  }
  return isBoundaryReached;
}

/** Returns as soon as the first screen is usable, while the launch cleanup still runs. */
async function openApp(device: SimulatedDevice, getRandomNumber) {
  device.appLifecycle.setState('foreground');
  void launchApp(device.runtime);
  for (let eventIndex = 0; eventIndex < MAX_LAUNCH_EVENT_COUNT; eventIndex += 1) {
    if (device.getState().launchStatus !== 'loading') {
      break;
    }
    await device.scheduler.runEvents(getRandomNumber, { eventCount: 1 });
  }
  return device.getState().launchStatus === 'ready';
}

function performAction(device: SimulatedDevice, { action, seed, projectIndex, isDoubleTap }: Step) {
  const projects = device.getProjects();
  const project = projects[projectIndex % projects.length];
  const actionName = project || action in SYSTEM_EVENTS ? action : 'createProject';
  for (const isSecondTap of isDoubleTap ? [false, true] : [false]) {
    device.trace.push(`${actionName} ${project?.id ?? ''}`);
    ACTIONS[actionName]({ ...pickTargets(project, seed), device, runtime: device.runtime, isSecondTap });
  }
}

function pickTargets(project: Project | undefined, seed: number): Partial<ActionContext> {
  const { getRandomNumber } = createSeededGenerators(seed);
  const pickElement = (elements) => elements[pickRandomIndex(elements.length, getRandomNumber)];
  if (!project) {
    return { pickElement };
  }
  const part = pickElement(project.parts);
  return {
    pickElement,
    project,
    part,
    take: pickElement(getPartTakes(project, part.id)),
    candidate: pickElement(getCandidates(project)),
    failedJob: pickElement(project.exportJobs.filter(({ status }) => status === 'failed')),
    historyEntry: pickElement(getExportHistory(project)),
  };
}

async function assertWorkFinishes(device: SimulatedDevice) {
  const { runtime, scheduler, services } = device;
  device.trace.push('clear faults and finish all work');
  clearFaults(device);
  await scheduler.runEvents(services.generators.getRandomNumber);
  await finishLaunch(device);
  device.stopBatchPreparation?.();
  device.getProjects().forEach(({ id }) => resumeExports(runtime, id));
  void runtime.projectWriter.saveChanges();
  await scheduler.runEvents(services.generators.getRandomNumber);

  await assertInvariants(device);
  assertIdle(device);
  assert(!device.getState().hasSaveError, 'hasSaveError is still true');
  // A failed file operation may leave a file until the next launch.
  if (!scheduler.failedCallNames.some((name) => name.startsWith('fileStorage.'))) {
    assertNoOrphanFiles(device);
  }
}

async function assertRelaunchChangesNothing(device: SimulatedDevice) {
  const projects = selectProjects(device.getState());
  device.startProcess();
  await finishLaunch(device);

  // The launch repeats a failed move to the cache, which changes `outputUri`.
  const ignoreOutputUri = (_actual, _expected, property) => (property === 'outputUri' ? true : undefined);
  assert(
    isEqualWith(selectProjects(device.getState()), projects, ignoreOutputUri),
    'Loaded projects differ from the saved ones',
  );
  await assertInvariants(device);
  assertNoOrphanFiles(device);
  assert(
    device.isEmptyLoad || device.services.photoLibrary.unreleasedUris.size === 0,
    'A picked video was not released',
  );
}

async function finishLaunch(device: SimulatedDevice) {
  device.appLifecycle.setState('foreground');
  void launchApp(device.runtime);
  await device.scheduler.runEvents(device.services.generators.getRandomNumber);
  const { launchStatus } = device.getState();
  assert(launchStatus === 'ready', `Launch without faults failed: launchStatus is ${launchStatus}`);
}
