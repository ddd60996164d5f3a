import type { Clip, Part, Project, Take } from './model';
import { getTrimRange } from './trims';

export function getPartTakes(project: Project, partId: string): Take[] {
  return project.takes.filter((take) => take.partId === partId);
}

/** Returns the takes of each part, in part order. */
export function getTakesByPart(project: Project): Take[][] {
  return project.parts.map((part) => getPartTakes(project, part.id));
}

/** Returns a code such as `H2`. */
export function getTakeCode(part: Pick<Part, 'code'>, take: Pick<Take, 'index'>): string {
  return `${part.code}${take.index}`;
}

export function getTakeClip(take: Take): Clip {
  return { takeId: take.id, fileUri: take.fileUri, ...getTrimRange(take) };
}

/** Returns `H` for `H2`. */
export function getPartCode(takeCode: string): string {
  return takeCode.replace(/\d+$/, '');
}
