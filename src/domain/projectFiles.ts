import { difference } from 'es-toolkit';

import type { Project } from './model';
import { getSegmentDirectory, getTakeDirectory, type SandboxPath } from './sandboxPaths';

export interface ProjectPaths {
  directories: SandboxPath[];
  files: SandboxPath[];
}

/** Returns the exported videos of `project` and the rendered videos that await a retry. */
export function getRenderedVideoPaths(project: Project): SandboxPath[] {
  return [
    ...project.exports.map(({ outputUri }) => outputUri),
    ...project.exportJobs.flatMap(({ renderedFileUri }) => renderedFileUri ?? []),
  ];
}

/** Returns the paths that `oldProject` refers to and `newProject`, `undefined` after deletion, does not. */
export function getReleasedPaths(oldProject: Project, newProject: Project | undefined): ProjectPaths {
  const oldPaths = getProjectPaths(oldProject);
  if (!newProject) {
    return oldPaths;
  }
  const newPaths = getProjectPaths(newProject);
  return {
    directories: difference(oldPaths.directories, newPaths.directories),
    files: difference(oldPaths.files, newPaths.files),
  };
}

function getProjectPaths(project: Project): ProjectPaths {
  return {
    directories: project.takes.flatMap(({ id }) => [getTakeDirectory(id), getSegmentDirectory(id)]),
    files: [...project.takes.map(({ thumbnailUri }) => thumbnailUri), ...getRenderedVideoPaths(project)],
  };
}
