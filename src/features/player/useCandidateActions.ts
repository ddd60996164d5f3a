import { playImpactHaptic } from '@/components/haptics';
import { useToast } from '@/components/Toast';
import { useRuntime } from '@/features/runtime/useRuntime';
import { regenerateCandidate, removeCandidate } from '@/workflows/batches';

interface CandidateActions {
  removeCandidate: (candidateId: string) => void;
  /** Keeps the candidate and shows a toast when no unused combination is left. */
  regenerateCandidate: (candidateId: string) => void;
}

export function useCandidateActions(projectId: string): CandidateActions {
  const runtime = useRuntime();
  const showToast = useToast();
  return {
    removeCandidate: (candidateId) => removeCandidate(runtime, projectId, candidateId),
    regenerateCandidate: (candidateId) => {
      if (regenerateCandidate(runtime, projectId, candidateId)) playImpactHaptic();
      else showToast('No other combinations left. Add takes to get more.', 'warning');
    },
  };
}
