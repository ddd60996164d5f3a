import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { IconButton } from '@/components/IconButton';
import type { Tone } from '@/components/tones';
import { findJobExport } from '@/domain/exportJobs';
import type { ExportJob, ExportRecord, Project } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { SAVE_STATUS_TEXTS } from '@/features/history/describeExport';

import { getFailureMessage } from './failureMessages';
import { JobProgress } from './JobProgress';
import { VideoRow } from './VideoRow';

function getSaveHint({ saveStatus }: ExportRecord): { message: string; tone: Tone } {
  const warningText = SAVE_STATUS_TEXTS[saveStatus];
  return warningText === null
    ? { message: 'Saved to Photos', tone: 'success' }
    : { message: warningText, tone: 'warning' };
}

export interface JobActions {
  retryJobs: (jobs: readonly ExportJob[]) => void;
  shareExports: (records: readonly ExportRecord[]) => void;
  saveToPhotos: (records: readonly ExportRecord[]) => void;
}

interface ExportJobRowProps {
  project: Project;
  job: ExportJob;
  actions: JobActions;
}

export function ExportJobRow({ project, job, actions }: ExportJobRowProps): ReactElement {
  const combination = getRecord(project.combinations, job.combinationId);
  const record = job.status === 'completed' ? findJobExport(project, job) : undefined;
  const { code } = combination;

  if (record) {
    const hint = getSaveHint(record);
    const playAction = {
      hint: hint.message,
      onPress: () => router.navigate(`/project/${project.id}/export-player?exportId=${record.id}`),
    };
    const buttons = (
      <>
        {record.saveStatus !== 'saved' && (
          <IconButton
            icon={Download}
            label={`Save ${code} to Photos`}
            variant="subtle"
            onPress={() => actions.saveToPhotos([record])}
          />
        )}
        <IconButton
          icon={Share}
          label={`Share ${code}`}
          variant="subtle"
          onPress={() => actions.shareExports([record])}
        />
      </>
    );
    return (
      <VideoRow project={project} combination={combination} playAction={playAction} actions={buttons}>
        <Hint {...hint} />
      </VideoRow>
    );
  }

  if (job.status === 'failed') {
    const retryButton = (
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${code}`}
        icon={RotateCw}
        variant="secondary"
        size="small"
        onPress={() => actions.retryJobs([job])}
        className="ml-2"
      />
    );
    return (
      <VideoRow project={project} combination={combination} actions={retryButton}>
        <AppText variant="caption" className="text-danger">
          {getFailureMessage(job).status}
        </AppText>
      </VideoRow>
    );
  }

  return (
    <VideoRow project={project} combination={combination}>
      <JobProgress job={job} code={code} />
    </VideoRow>
  );
}
