import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { getUnsavedExports } from '@/domain/exportHistory';
import { getPendingJobs } from '@/domain/exportJobs';
import type { ExportRecord, Project } from '@/domain/model';
import { formatCount, formatInteger } from '@/features/common/formatting';

const MAX_LISTED_FILE_COUNT = 3;

interface DeleteProjectDialogProps {
  project: Project;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeDeletion(project: Project): string {
  if (project.takes.length === 0 && project.exports.length === 0) return 'This project has no takes yet.';
  const queueText = getPendingJobs(project).length > 0 ? ' Its export will stop.' : '';
  const takesText = formatCount(project.takes.length, 'take');
  return `Its ${takesText} and history will be deleted for good.${queueText} Videos in Photos stay there.`;
}

function listFileNames(records: readonly ExportRecord[]): string {
  const lines = records.slice(0, MAX_LISTED_FILE_COUNT).map(({ fileName }) => fileName);
  const omittedCount = records.length - lines.length;
  return (omittedCount > 0 ? [...lines, `and ${formatInteger(omittedCount)} more`] : lines).join('\n');
}

export function DeleteProjectDialog({
  project,
  onConfirm,
  onCancel,
}: DeleteProjectDialogProps): ReactElement {
  const unsavedExports = getUnsavedExports(project);
  const hasUnsavedExports = unsavedExports.length > 0;
  return (
    <ConfirmDialog
      icon={hasUnsavedExports ? undefined : Trash}
      title={`Delete “${project.name}”?`}
      body={describeDeletion(project)}
      confirmLabel="Delete project"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {hasUnsavedExports && (
        <Notice
          tone="warning"
          title={`${formatCount(unsavedExports.length, 'video')} not in Photos will be lost`}
          message={listFileNames(unsavedExports)}
        />
      )}
    </ConfirmDialog>
  );
}
