import type { FileStorage } from '@/services/fileStorage';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { MediaError, type MediaProcessor } from '@/services/mediaProcessor';
import type { Services } from '@/services/services';

import { assertNotAborted, waitForCallback } from '../cancellation';
import { matchesAnySettings } from '../fakeMediaProcessor';
import { devSettings, updateDevSettings, type OutcomesKey } from './devSettings';
import { subscribeToStorage } from './storedValue';

const HELD_RENDER_PROGRESS = 0.6;

function isHeld(key: OutcomesKey): boolean {
  return devSettings.getValue()[key][0] === 'hold';
}

/** Consumes the next outcome of `key`, and runs `operation` when that outcome is `success`. */
async function runWithOutcome<Result>(
  key: OutcomesKey,
  operation: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  while (isHeld(key)) {
    await waitForCallback(subscribeToStorage, signal);
    assertNotAborted(signal);
  }
  const [outcome = 'success', ...remainingOutcomes] = devSettings.getValue()[key];
  if (remainingOutcomes.length > 0) updateDevSettings({ [key]: remainingOutcomes });
  if (outcome === 'success' || outcome === 'hold') return operation();
  throw new MediaError(outcome, `The dev setting ${key} injected outcome ${outcome}`);
}

function injectMediaFaults(processor: MediaProcessor): MediaProcessor {
  return {
    ...processor,
    probe: (source, signal) =>
      runWithOutcome('importOutcomes', () => processor.probe(source, signal), signal),
    prepareSegments: (clips, settings, signal) =>
      runWithOutcome('preparationOutcomes', () => processor.prepareSegments(clips, settings, signal), signal),
    render(clips, settings, onProgress, signal) {
      const initialProgress = isHeld('renderOutcomes') ? HELD_RENDER_PROGRESS : 0;
      const reportProgress = (fraction: number): void => onProgress(Math.max(fraction, initialProgress));
      reportProgress(0);
      return runWithOutcome(
        'renderOutcomes',
        () => processor.render(clips, settings, reportProgress, signal),
        signal,
      );
    },
    getEncoderSupport: (settings) =>
      runWithOutcome(
        'encoderCheckOutcomes',
        async () =>
          !matchesAnySettings(settings, devSettings.getValue().unsupportedSettings) &&
          processor.getEncoderSupport(settings),
      ),
  };
}

function injectFileFaults(storage: FileStorage): FileStorage {
  return {
    ...storage,
    listFiles: (directory) => runWithOutcome('listFilesOutcomes', () => storage.listFiles(directory)),
    getFreeBytes: async () => devSettings.getValue().freeBytes ?? storage.getFreeBytes(),
  };
}

function injectKeyValueFaults(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => runWithOutcome('stateReadOutcomes', () => storage.getItem(key)),
    setItem: (key, value) => runWithOutcome('stateWriteOutcomes', () => storage.setItem(key, value)),
  };
}

/** Returns `services` with the holds, failures and limits of the dev settings. */
export function injectFaults(services: Services): Services {
  const { photoLibrary, shareSheet } = services;
  return {
    ...services,
    mediaProcessor: injectMediaFaults(services.mediaProcessor),
    fileStorage: injectFileFaults(services.fileStorage),
    keyValueStorage: injectKeyValueFaults(services.keyValueStorage),
    photoLibrary: {
      ...photoLibrary,
      pickVideos: () => runWithOutcome('pickOutcomes', () => photoLibrary.pickVideos()),
      saveVideo: (path) => runWithOutcome('saveOutcomes', () => photoLibrary.saveVideo(path)),
    },
    shareSheet: {
      shareFiles: (paths, mimeType) =>
        runWithOutcome('shareOutcomes', () => shareSheet.shareFiles(paths, mimeType)),
    },
  };
}
