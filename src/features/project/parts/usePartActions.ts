import { without } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/Toast';
import type { Part, Project } from '@/domain/model';
import type { PartFields } from '@/domain/parts';
import { formatCount } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import { addPart, deletePart, reorderParts, type PartChangeResult } from '@/workflows/parts';

interface PartActions {
  addPart: (fields: PartFields) => void;
  deletePart: (part: Part) => void;
  movePart: (part: Part, targetIndex: number) => void;
}

/** Returns the part changes that discard the batch. Each shows a notice when it did. */
export function usePartActions(project: Project): PartActions {
  const runtime = useRuntime();
  const showToast = useToast();

  function reportChange(summary: string, { discardedCandidateCount }: PartChangeResult): void {
    if (discardedCandidateCount === 0) {
      AccessibilityInfo.announceForAccessibility(summary);
      return;
    }
    showToast(
      `${summary}. Your batch of ${formatCount(discardedCandidateCount, 'video')} was cleared.`,
      'info',
    );
  }

  return {
    addPart: (fields) => reportChange(`${fields.name} added`, addPart(runtime, project.id, fields)),
    deletePart: (part) => reportChange(`${part.name} deleted`, deletePart(runtime, project.id, part.id)),
    movePart: (part, targetIndex) => {
      const otherIds = without(
        project.parts.map(({ id }) => id),
        part.id,
      );
      const orderedIds = [...otherIds.slice(0, targetIndex), part.id, ...otherIds.slice(targetIndex)];
      reportChange(`${part.name} moved`, reorderParts(runtime, project.id, orderedIds));
    },
  };
}
