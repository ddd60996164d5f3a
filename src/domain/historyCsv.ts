import { lightFormat } from 'date-fns';
import { keyBy, union } from 'es-toolkit';
import { unparse } from 'papaparse';

import { getExportHistory, type HistoryEntry } from './exportHistory';
import { CODEC_LABELS } from './exportSettings';
import type { Project } from './model';
import { getPartCode } from './takes';

/** Excel decodes a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's default pattern misses values that contain a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns one row per exported video, oldest first, with a column for each current or deleted part. */
export function createHistoryCsv(project: Project): string {
  const history = getExportHistory(project).reverse();
  const partCodes = union(
    project.parts.map(({ code }) => code),
    history.flatMap(({ combination }) => combination.code.split('-').map(getPartCode)),
  );
  const partHeadings = partCodes.map((partCode) => {
    const part = project.parts.find(({ code }) => code === partCode);
    return `${part?.name ?? 'Deleted part'} (${partCode})`;
  });
  const headings = [
    'File name',
    'Code',
    ...partHeadings,
    'Exported',
    'Resolution',
    'Frame rate',
    'Codec',
    'Matched loudness',
    'Posted',
    'Views',
    'Sales',
  ];
  const rows = history.map((entry) => createRow(entry, partCodes));
  return BYTE_ORDER_MARK + unparse([headings, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

function createRow(
  { record, combination }: HistoryEntry,
  partCodes: readonly string[],
): (string | number | null)[] {
  const takeCodesByPartCode = keyBy(combination.code.split('-'), getPartCode);
  return [
    record.fileName,
    combination.code,
    ...partCodes.map((partCode) => takeCodesByPartCode[partCode] ?? null),
    lightFormat(record.exportedAt, 'yyyy-MM-dd HH:mm'),
    record.resolution,
    record.fps,
    CODEC_LABELS[record.codec],
    record.matchLoudness ? 'Yes' : 'No',
    record.isPosted ? 'Yes' : 'No',
    record.viewCount,
    record.saleCount,
  ];
}
