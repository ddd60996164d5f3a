import type { Part, Take } from '@/domain/model';

/** "Hook · Take 2" */
export function formatTakeName(part: Part, take: Take): string {
  return `${part.name} · Take ${take.index}`;
}
