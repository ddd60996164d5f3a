import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Part, Project } from '@/domain/model';
import * as partRules from '@/domain/parts';
import { getPartTakes } from '@/domain/takes';
import { formatCount } from '@/features/common/formatting';

import { DeletionNotice } from '../DeletionNotice';
import { usePartActions } from './usePartActions';

interface DeletePartDialogProps {
  project: Project;
  part: Part;
  /** Called for both buttons. */
  onClose: () => void;
}

function describeDeletion(takeCount: number): string {
  if (takeCount === 0) return 'This part has no takes yet.';
  return `Its ${formatCount(takeCount, 'take goes', 'takes go')} with it. Your original clips and the videos you’ve exported stay.`;
}

export function DeletePartDialog({ project, part, onClose }: DeletePartDialogProps): ReactElement {
  const { deletePart } = usePartActions(project);

  function confirmDeletion(): void {
    onClose();
    deletePart(part);
  }

  return (
    <ConfirmDialog
      icon={Trash}
      title={`Delete “${part.name}”?`}
      body={describeDeletion(getPartTakes(project, part.id).length)}
      confirmLabel="Delete part"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      <DeletionNotice project={project} projectAfterDeletion={partRules.deletePart(project, part.id)} />
    </ConfirmDialog>
  );
}
