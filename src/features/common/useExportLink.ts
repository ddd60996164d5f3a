import { router } from 'expo-router';

import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';
import { selectIsExportPaused } from '@/store/selectors';
import { resumeExports } from '@/workflows/exporting/exportCommands';

interface ExportLinkState {
  isPaused: boolean;
  openProgress: () => void;
  /** Also opens Export Progress. */
  resumeExport: () => void;
}

/** Returns the state and handlers of a link to a project's Export Progress screen. */
export function useExportLink(projectId: string): ExportLinkState {
  const runtime = useRuntime();
  const isPaused = useAppState((state) => selectIsExportPaused(state, projectId));

  function openProgress(): void {
    router.navigate(`/project/${projectId}/export`);
  }

  function resumeExport(): void {
    resumeExports(runtime, projectId);
    openProgress();
  }

  return { isPaused, openProgress, resumeExport };
}
