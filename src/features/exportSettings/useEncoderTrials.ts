import { pick } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useToast } from '@/components/Toast';
import type { VideoSettings } from '@/domain/exportSettings';
import type { Project } from '@/domain/model';
import { formatVideoSettings } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import type { Services } from '@/services/services';
import { updateExportSettings } from '@/workflows/projects';

import {
  findFallbackSettings,
  findNextTrialSettings,
  getDifferingFields,
  isKnownUnsupported,
  VIDEO_FIELDS,
  type EncoderTrial,
} from './encoderSupport';
import { describeUnsupportedSettings, formatOptions } from './optionLabels';

async function runTrial(
  { mediaProcessor, logError }: Services,
  settings: VideoSettings,
): Promise<EncoderTrial> {
  try {
    return { settings, isSupported: await mediaProcessor.getEncoderSupport(settings) };
  } catch (error) {
    logError(`Checking the encoder support of ${formatVideoSettings(settings)} failed`, error);
    return { settings, isSupported: null };
  }
}

/** Runs encoder trials in the background, and moves the project off settings that turn out unsupported. */
export function useEncoderTrials(project: Project): { trials: readonly EncoderTrial[]; isChecking: boolean } {
  const runtime = useRuntime();
  const showToast = useToast();
  const [trials, setTrials] = useState<readonly EncoderTrial[]>([]);
  // A trial can end after the sheet has closed, when state and props no longer update.
  const latestTrials = useRef(trials);
  const nextSettings = findNextTrialSettings(project, trials);

  function replaceUnsupportedSelection(): void {
    const selection = runtime.store.getState().projectsById.get(project.id);
    if (!selection || !isKnownUnsupported(selection, latestTrials.current)) return;
    const fallback = findFallbackSettings(selection, latestTrials.current);
    if (!fallback) return;
    updateExportSettings(runtime, project.id, pick(fallback, VIDEO_FIELDS));
    const reason = describeUnsupportedSettings(selection, latestTrials.current);
    const newOptions = formatOptions(fallback, getDifferingFields(fallback, selection));
    showToast(`${reason} Switched to ${newOptions}.`, 'warning');
  }

  const checkSettings = useEffectEvent(async (settings: VideoSettings) => {
    const trial = await runTrial(runtime.services, settings);
    latestTrials.current = [...latestTrials.current, trial];
    replaceUnsupportedSelection();
    setTrials(latestTrials.current);
  });

  useEffect(() => {
    if (nextSettings) void checkSettings(nextSettings);
  }, [nextSettings]);

  return { trials, isChecking: nextSettings !== undefined };
}
