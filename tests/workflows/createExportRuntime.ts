import { range } from 'es-toolkit';

import { exportCandidates } from '@/workflows/exporting/exportCommands';

import { createTestProject } from '../createTestProject';
import { createTestRuntime, waitUntilIdle } from './testRuntime';

/** Launches with the project "Glow", whose candidates are H1-D1, H2-D1 and so on. */
export async function createExportRuntime({
  candidateCount = 2,
  otherProjects = [],
  ...runtimeOptions
} = {}) {
  const candidateCodes = range(candidateCount).map((index) => `H${index + 1}-D1`);
  const project = createTestProject({ name: 'Glow', takeCounts: [candidateCount, 1], candidateCodes });
  const app = await createTestRuntime({ projects: [project, ...otherProjects], ...runtimeOptions });
  return {
    ...app,
    renderControl: app.services.mediaProcessor.controls.render,
    saveControl: app.services.photoLibrary.controls.saveVideo,
    savedFileNames: app.services.photoLibrary.savedFileNames,
    /** Returns the error code of each failed job and the status of each other job. */
    getJobStates: () => app.getProject().exportJobs.map(({ status, errorCode }) => errorCode ?? status),
    exportAll: async (projectId = 'project-1') => {
      const result = await exportCandidates(app.runtime, projectId);
      await waitUntilIdle();
      return result;
    },
  };
}
