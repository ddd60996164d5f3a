import { router } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import type { Project } from '@/domain/model';
import { formatVideoSettings } from '@/features/common/formatting';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useRuntime } from '@/features/runtime/useRuntime';
import { exportCandidates, type ExportStartResult } from '@/workflows/exporting/exportCommands';

import { LowStorageSheet } from './LowStorageSheet';

type StartState = { status: 'idle' | 'starting' } | ExportStartResult;

interface ExportStart {
  status: StartState['status'];
  startExport: () => void;
  /** A purchase on this Paywall starts the export. */
  openExportPaywall: () => void;
  /** Explains a refused start. The caller renders it. */
  refusalOverlay: ReactElement | null;
}

/** Queues the project's candidates, and offers a way forward for each refusal. */
export function useExportStart(project: Project): ExportStart {
  const runtime = useRuntime();
  const showToast = useToast();
  const [state, setState] = useState<StartState>({ status: 'idle' });

  async function queueCandidates(): Promise<ExportStartResult> {
    setState({ status: 'starting' });
    const result = await exportCandidates(runtime, project.id);
    setState(result);
    if (result.status === 'failed') showToast('Couldn’t start the export. Try again.', 'danger');
    return result;
  }

  const openPaywall = usePaywall(() => void queueCandidates());

  function openExportPaywall(): void {
    openPaywall('export-limit', project.id);
  }

  function startExport(): void {
    void queueCandidates().then(({ status }) => {
      if (status === 'limit-reached') openExportPaywall();
    });
  }

  function closeOverlay(): void {
    setState({ status: 'idle' });
  }

  function openSettings(): void {
    closeOverlay();
    router.navigate(`/project/${project.id}/export-settings`);
  }

  function renderRefusalOverlay(): ReactElement | null {
    if (state.status === 'low-storage') {
      return (
        <LowStorageSheet
          shortage={state}
          onChangeSettings={openSettings}
          onRetry={startExport}
          onClose={closeOverlay}
        />
      );
    }
    if (state.status === 'encoder-unsupported') {
      return (
        <ConfirmDialog
          icon={VideoOff}
          title="Choose other settings"
          body={`This phone can’t encode video at\n${formatVideoSettings(project)}.`}
          confirmLabel="Change export settings"
          onConfirm={openSettings}
          onCancel={closeOverlay}
        />
      );
    }
    return null;
  }

  return { status: state.status, startExport, openExportPaywall, refusalOverlay: renderRefusalOverlay() };
}
