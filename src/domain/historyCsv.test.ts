import { parse } from 'papaparse';

import { createTestProject } from '../../tests/createTestProject';
import { createHistoryCsv } from './historyCsv';
import { deletePart, renamePart, reorderParts } from './parts';

const exportedAt = new Date('2026-03-14T18:02').toISOString();
const project = createTestProject({
  name: 'Crème',
  takeCounts: [2, 2],
  exportedCodes: ['H1-D2', 'H2-D1'],
  exportOverrides: {
    'H1-D2': { exportedAt, isPosted: true, viewCount: 12_400, saleCount: 0 },
    'H2-D1': { exportedAt, codec: 'HEVC', matchLoudness: true },
  },
});

function readRows(csvProject) {
  return parse(createHistoryCsv(csvProject), { header: true }).data;
}

describe('createHistoryCsv', () => {
  it('writes a byte order mark, the headings and one row per video', () => {
    expect(createHistoryCsv(project).split('\r\n')).toEqual([
      '\uFEFFFile name,Code,Hook (H),Body (D),Exported,Resolution,Frame rate,Codec,Matched loudness,Posted,Views,Sales',
      'crème_H1-D2.mp4,H1-D2,H1,D2,2026-03-14 18:02,1080p,30,H.264,No,Yes,12400,0',
      'crème_H2-D1.mp4,H2-D1,H2,D1,2026-03-14 18:02,1080p,30,HEVC,Yes,No,,',
    ]);
  });

  it.each(['=SUM(A1,"x")', '+1', '-1', '@cmd', '=1\n+2'])('keeps the part name %j as text', (name) => {
    const [row] = readRows(renamePart(project, 'project-1-H', { name, code: 'H' }));

    expect(Object.keys(row)[2]).toBe(`'${name} (H)`);
  });

  it('keeps each take in the column of its part after a reorder', () => {
    const [row] = readRows(reorderParts(project, ['project-1-D', 'project-1-H']));

    expect(row).toMatchObject({ 'Hook (H)': 'H1', 'Body (D)': 'D2' });
  });

  it('keeps a column for a deleted part', () => {
    expect(readRows(deletePart(project, 'project-1-D'))[0]).toMatchObject({ 'Deleted part (D)': 'D2' });
  });
});
