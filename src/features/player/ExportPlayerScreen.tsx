import type { ReactElement } from 'react';

import { getExportHistory } from '@/domain/exportHistory';
import type { Project } from '@/domain/model';
import { UnavailableVideoScreen } from '@/features/playback/UnavailableVideoScreen';

import { ExportPlayer } from './ExportPlayer';

interface ExportPlayerScreenProps {
  project: Project;
  exportId?: string;
}

export function ExportPlayerScreen({ project, exportId }: ExportPlayerScreenProps): ReactElement {
  const entry = getExportHistory(project).find(({ record }) => record.id === exportId);
  if (!entry) {
    return (
      <UnavailableVideoScreen title="Video not found" body="This video isn’t in the project’s history." />
    );
  }
  return <ExportPlayer entry={entry} parts={project.parts} />;
}
