import { router } from 'expo-router';

import type { ExportErrorCode, ExportJob } from '@/domain/model';

interface FailureMessage {
  /** Short enough for the status line of a row. */
  status: string;
  cause: string;
  advice: string;
  action?: { label: string; openRoute: (projectId: string) => void };
}

const MESSAGES_BY_ERROR_CODE: Record<ExportErrorCode, FailureMessage> = {
  'no-space': {
    status: 'Out of storage',
    cause: 'This phone ran out of storage',
    advice: 'Free up some space, then retry.',
    action: { label: 'View storage', openRoute: () => router.dismissTo('/settings') },
  },
  'encoder-unsupported': {
    status: 'Settings not supported',
    cause: 'This phone can’t encode these settings',
    advice: 'Choose others, then retry.',
    action: {
      label: 'Change settings',
      openRoute: (projectId) => router.navigate(`/project/${projectId}/export-settings`),
    },
  },
  'source-missing': {
    status: 'Take missing',
    cause: 'A take is no longer on this phone',
    advice: 'Delete it from the project and add it again.',
    action: { label: 'Open project', openRoute: (projectId) => router.dismissTo(`/project/${projectId}`) },
  },
  failed: {
    status: 'Couldn’t render',
    cause: 'Rendering didn’t finish',
    advice: 'Retry. If the same video fails again, one of its takes may be damaged.',
  },
  'save-failed': {
    status: 'Couldn’t save to Photos',
    cause: 'Saving to Photos didn’t work',
    advice: 'Nothing is lost. A retry is quick.',
  },
  interrupted: {
    status: 'Interrupted',
    cause: 'Takemix didn’t stay open',
    advice: 'Tap Retry on the interrupted video.',
  },
};

export function getFailureMessage({ errorCode }: ExportJob): FailureMessage {
  return MESSAGES_BY_ERROR_CODE[errorCode ?? 'failed'];
}
