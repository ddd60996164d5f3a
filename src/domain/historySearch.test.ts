import { createTestProject } from '../../tests/createTestProject';
import { getExportHistory } from './exportHistory';
import { filterHistory } from './historySearch';

const history = getExportHistory(
  createTestProject({
    name: 'Glow',
    takeCounts: [10, 2],
    exportedCodes: ['H10-D1', 'H1-D2', 'H1-D1'],
    exportOverrides: { 'H1-D2': { isPosted: true } },
  }),
);

function findCodes(query, isUnpostedOnly = false) {
  return filterHistory(history, { query, isUnpostedOnly }).map(({ combination }) => combination.code);
}

describe('filterHistory', () => {
  it.each([
    ['', ['H1-D1', 'H1-D2', 'H10-D1']],
    ['h1', ['H1-D1', 'H1-D2']],
    ['H1-D', ['H1-D1', 'H1-D2']],
    ['d2 h1', ['H1-D2']],
    ['h1d2', ['H1-D2']],
    ['glow_H10-D1.mp4', ['H10-D1']],
    ['H3', []],
    ['.*', []],
  ])('answers the query "%s" with %j', (query, expectedCodes) => {
    expect(findCodes(query)).toEqual(expectedCodes);
  });

  it('combines the query with the unposted filter', () => {
    expect(findCodes('H1', true)).toEqual(['H1-D1']);
  });
});
