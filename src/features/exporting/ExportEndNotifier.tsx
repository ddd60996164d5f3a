import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { playSuccessHaptic } from '@/components/haptics';
import { useToast } from '@/components/Toast';
import { countUnfinishedJobs, isPendingJob } from '@/domain/exportJobs';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import type { AppState } from '@/store/appStore';
import { selectProjects } from '@/store/selectors';

/** Returns the project whose last pending job ended between the two states. */
function findEndedProject(state: AppState, previousState: AppState): Project | undefined {
  if (!previousState.isExportQueueRunning || state.projectsById === previousState.projectsById)
    return undefined;
  return selectProjects(state).find(({ id, exportJobs }) => {
    const hadPendingJobs = previousState.projectsById.get(id)?.exportJobs.some(isPendingJob);
    return hadPendingJobs && exportJobs.length > 0 && !exportJobs.some(isPendingJob);
  });
}

/** Shows a toast when an export ends while its Export Progress screen is not open. */
export function ExportEndNotifier(): null {
  const { store } = useRuntime();
  const pathname = usePathname();
  const showToast = useToast();

  const handleStateChange = useEffectEvent((state: AppState, previousState: AppState) => {
    const project = findEndedProject(state, previousState);
    if (!project) return;
    // A batch can end while Batch Review still redirects to Export Progress.
    if ([`/project/${project.id}/export`, `/project/${project.id}/review`].includes(pathname)) return;
    const failedCount = countUnfinishedJobs(project);
    if (failedCount > 0) {
      showToast(`${formatCount(failedCount, 'video')} in ${project.name} didn’t export`, 'danger');
    } else {
      playSuccessHaptic();
      showToast(`${formatCount(project.exportJobs.length, 'video')} exported from ${project.name}`);
    }
  });

  useEffect(
    () => store.subscribe((state, previousState) => handleStateChange(state, previousState)),
    [store],
  );

  return null;
}
