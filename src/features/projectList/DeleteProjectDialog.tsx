import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { getUnsavedExports } from '@/domain/exportHistory';
import { getPendingJobs } from '@/domain/exportJobs';
import type { ExportRecord, Project } from '@/domain/model';
import { indexById } from '@/domain/records';
import { formatCount, formatInteger } from '@/features/common/formatting';

const MAX_LISTED_CODE_COUNT = 3;

interface DeleteProjectDialogProps {
  project: Project;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeDeletion(project: Project): string {
  if (project.takes.length === 0 && project.exports.length === 0) return 'This project has no takes yet.';
  const queueText = getPendingJobs(project).length > 0 ? ' Its export will stop.' : '';
  return `Its takes and history will be deleted for good.${queueText} Videos in Photos stay there.`;
}

function listCodes(project: Project, records: readonly ExportRecord[]): string {
  const combinationsById = indexById(project.combinations);
  const lines = records
    .slice(0, MAX_LISTED_CODE_COUNT)
    .map(({ combinationId, fileName }) => combinationsById.get(combinationId)?.code ?? fileName);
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
          message={listCodes(project, unsavedExports)}
        />
      )}
    </ConfirmDialog>
  );
}
