import { playImpactHaptic } from '@/components/haptics';
import { useToast } from '@/components/Toast';
import type { Project } from '@/domain/model';
import { describePoolRemedy } from '@/features/common/describePoolRemedy';
import { useRuntime } from '@/features/runtime/useRuntime';
import { regenerateCandidate, removeCandidate } from '@/workflows/batches';

interface CandidateActions {
  removeCandidate: (candidateId: string) => void;
  /** Keeps the candidate and shows a toast when no unused combination is left. */
  regenerateCandidate: (candidateId: string) => void;
}

export function useCandidateActions(project: Project): CandidateActions {
  const runtime = useRuntime();
  const showToast = useToast();
  return {
    removeCandidate: (candidateId) => removeCandidate(runtime, project.id, candidateId),
    regenerateCandidate: (candidateId) => {
      if (regenerateCandidate(runtime, project.id, candidateId)) playImpactHaptic();
      else showToast(`No other combinations left. ${describePoolRemedy(project)}`, 'warning');
    },
  };
}
