import { diffRecords } from './records';

const [first, second, third] = [{ id: '1' }, { id: '2' }, { id: '3' }];

describe('diffRecords', () => {
  it.each([
    ['no change', [first, second], { removed: [], added: [] }],
    ['a reordering', [second, first], { removed: [], added: [] }],
    ['an appended record', [first, second, third], { removed: [], added: [{ id: '3' }] }],
    ['a deleted first record', [second], { removed: [{ id: '1' }], added: [] }],
    ['a deleted last record', [first], { removed: [{ id: '2' }], added: [] }],
    ['a replaced reference', [{ id: '1' }, second], { removed: [{ id: '1' }], added: [{ id: '1' }] }],
  ])('reports %s', (_, newRecords, expectedDiff) => {
    expect(diffRecords([first, second], newRecords)).toEqual(expectedDiff);
  });
});
