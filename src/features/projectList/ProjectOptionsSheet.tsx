import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import { deleteProject, renameProject } from '@/workflows/projects';

import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectCover } from './ProjectCover';
import { ProjectNameSheet } from './ProjectNameSheet';

/** The options sheet of a project, and the rename sheet or delete dialog that follows it. */
export function ProjectOptionsSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');

  function saveName(name: string): void {
    renameProject(runtime, project.id, name);
    onClose();
  }

  function confirmDeletion(): void {
    deleteProject(runtime, project.id);
    showToast('Project deleted');
    onClose();
  }

  if (step === 'rename') {
    return (
      <ProjectNameSheet
        title="Rename project"
        submitLabel="Save"
        initialName={project.name}
        onSubmit={saveName}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return <DeleteProjectDialog project={project} onConfirm={confirmDeletion} onCancel={onClose} />;
  }

  const header = (
    <View className="flex-row items-center gap-3.5">
      <ProjectCover project={project} cardWidth={36} />
      <View className="flex-1 gap-0.5">
        <AppText variant="title" role="heading" numberOfLines={3} isCompact>
          {project.name}
        </AppText>
        <AppText variant="caption">
          {formatCount(project.takes.length, 'take')} in {formatCount(project.parts.length, 'part')}
        </AppText>
      </View>
    </View>
  );
  return (
    <Sheet title={project.name} header={header} onClose={onClose}>
      <RowGroup>
        <ListRow label="Rename" icon={Pencil} onPress={() => setStep('rename')} />
        <ListRow label="Delete project" icon={Trash} isDestructive onPress={() => setStep('delete')} />
      </RowGroup>
    </Sheet>
  );
}
