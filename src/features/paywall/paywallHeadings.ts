import { countFreeExportsLeft } from '@/domain/allowance';
import { getCandidates } from '@/domain/combinations';
import { FREE_EXPORT_LIMIT, MAX_BATCH_SIZE } from '@/domain/limits';
import type { Project } from '@/domain/model';
import { formatCount } from '@/features/common/formatting';

import type { PaywallReason } from './usePaywall';

const DEFAULT_TITLE = 'Export every combination';
const NO_BREAK_SPACE = '\u00A0';

export function getPaywallHeading(
  reason?: PaywallReason,
  project?: Project,
): { title: string; body: string } {
  if (reason === 'custom-batch') {
    return {
      title: 'Pick any batch size',
      body: `Generate from 1 to ${MAX_BATCH_SIZE} videos in one tap, and export them all.`,
    };
  }
  if (reason === 'export-limit' && project) {
    return { title: DEFAULT_TITLE, body: describeExportLimit(project) };
  }
  return {
    title: DEFAULT_TITLE,
    body: `The free plan exports ${FREE_EXPORT_LIMIT} videos per project. Pro removes the limit.`,
  };
}

function describeExportLimit(project: Project): string {
  const limitText =
    countFreeExportsLeft(project) === 0
      ? `You’ve used this project’s ${FREE_EXPORT_LIMIT} free exports.`
      : 'Your last free exports are on their way.';
  const candidateCount = getCandidates(project).length;
  if (candidateCount === 0) return limitText;
  const candidateText = formatCount(candidateCount, 'more video is', 'more videos are');
  return `${limitText} ${candidateText.replaceAll(' ', NO_BREAK_SPACE)} ready to go.`;
}
