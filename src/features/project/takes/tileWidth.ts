import type { Project } from '@/domain/model';
import { getPartTakes, getTakeCode } from '@/domain/takes';
import { getTrimmedDurationMs } from '@/domain/trims';
import { formatDuration } from '@/features/common/formatting';
import { sizes } from '@/theme/dimensions';
import { maxFontScales } from '@/theme/typography';

export const VISIBLE_TILE_COUNT = 5;
/** A tile that is visibly cut by the window's edge shows that the row scrolls. */
const MAX_EDGE_TILE_FRACTION = 0.65;

// In points.
export const TILE_GAP = 8;
const MAX_FITTED_WIDTH = 104;
const LABEL_CHARACTER_WIDTH = 6.6;
const LABEL_SPACING = 15;

function getLongestLabelLength(project: Project): number {
  const labels = project.parts.flatMap((part) =>
    getPartTakes(project, part.id).map(
      (take) => getTakeCode(part, take) + formatDuration(getTrimmedDurationMs(take)),
    ),
  );
  return Math.max(0, ...labels.map((label) => label.length));
}

/** Fits five tiles across the window, unless a take's code and duration would then need two lines. */
export function getTileWidth(
  project: Project,
  { width, fontScale }: { width: number; fontScale: number },
): number {
  const fittedWidth = (width - 2 * sizes.gutter + TILE_GAP) / VISIBLE_TILE_COUNT - TILE_GAP;
  const characterWidth = LABEL_CHARACTER_WIDTH * Math.min(fontScale, maxFontScales.compact);
  const labelWidth = Math.ceil(getLongestLabelLength(project) * characterWidth + LABEL_SPACING);
  if (labelWidth <= fittedWidth) return Math.min(fittedWidth, MAX_FITTED_WIDTH);

  const visibleWidth = width - sizes.gutter;
  const wholeTileCount = Math.floor(visibleWidth / (labelWidth + TILE_GAP));
  return Math.max(
    labelWidth,
    Math.round(visibleWidth / (wholeTileCount + MAX_EDGE_TILE_FRACTION)) - TILE_GAP,
  );
}
