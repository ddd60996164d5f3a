import { difference, uniq } from 'es-toolkit';

import type { Project, Take } from './model';
import { diffRecords } from './records';
import { getSegmentDirectory, getTakeDirectory, type SandboxPath } from './sandboxPaths';

export interface ProjectPaths {
  directories: SandboxPath[];
  files: SandboxPath[];
}

/** Returns the exported videos of `project` and the rendered videos that await a retry. */
export function getRenderedVideoPaths(project: Pick<Project, 'exports' | 'exportJobs'>): SandboxPath[] {
  return [
    ...project.exports.map(({ outputUri }) => outputUri),
    ...project.exportJobs.flatMap(({ renderedFileUri }) => renderedFileUri ?? []),
  ];
}

/** Returns the paths that `oldProject` refers to and `newProject`, `undefined` after deletion, does not. */
export function getReleasedPaths(oldProject: Project, newProject: Project | undefined): ProjectPaths {
  const { takes = [], exports: exportRecords = [], exportJobs = [] } = newProject ?? {};
  const { removed, added } = diffRecords(oldProject.takes, takes);
  const oldPaths = getTakePaths(removed);
  const newPaths = getTakePaths(added);
  const removedVideoPaths = getRenderedVideoPaths({
    exports: diffRecords(oldProject.exports, exportRecords).removed,
    exportJobs: diffRecords(oldProject.exportJobs, exportJobs).removed,
  });
  // A job and its export record refer to the same file for a while, and either can outlast the other.
  // That record is recent, so `findLast` avoids scanning the history.
  const videoPaths = removedVideoPaths.filter(
    (path) =>
      !exportJobs.some(({ renderedFileUri }) => renderedFileUri === path) &&
      !exportRecords.findLast(({ outputUri }) => outputUri === path),
  );
  return {
    directories: difference(oldPaths.directories, newPaths.directories),
    files: [...difference(oldPaths.files, newPaths.files), ...uniq(videoPaths)],
  };
}

function getTakePaths(takes: readonly Take[]): ProjectPaths {
  return {
    directories: takes.flatMap(({ id }) => [getTakeDirectory(id), getSegmentDirectory(id)]),
    files: takes.map(({ thumbnailUri }) => thumbnailUri),
  };
}
