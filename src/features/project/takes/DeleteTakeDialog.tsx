import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import type { Project, Take } from '@/domain/model';
import { getRecord } from '@/domain/records';
import * as takeRules from '@/domain/takeEditing';
import { getTakeCode } from '@/domain/takes';
import { useRuntime } from '@/features/runtime/useRuntime';
import { deleteTake } from '@/workflows/takes';

import { DeletionNotice } from '../DeletionNotice';

interface DeleteTakeDialogProps {
  project: Project;
  take: Take;
  /** Called for both buttons. */
  onClose: () => void;
}

export function DeleteTakeDialog({ project, take, onClose }: DeleteTakeDialogProps): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const takeCode = getTakeCode(getRecord(project.parts, take.partId), take);

  function confirmDeletion(): void {
    onClose();
    deleteTake(runtime, project.id, take.id);
    showToast(`Take ${takeCode} deleted`);
  }

  return (
    <ConfirmDialog
      icon={Trash}
      title={`Delete take ${takeCode}?`}
      body="Your original clip and the videos you’ve exported stay."
      confirmLabel="Delete take"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      <DeletionNotice project={project} projectAfterDeletion={takeRules.deleteTake(project, take.id)} />
    </ConfirmDialog>
  );
}
