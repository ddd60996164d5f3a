import { createTestProject } from '../../../../tests/createTestProject';
import { getTileWidth } from './tileWidth';

it.each([
  {
    behaviour: 'fits five tiles across a regular phone',
    takeCount: 5,
    width: 390,
    fontScale: 1,
    expected: 63.6,
  },
  {
    behaviour: 'keeps room for the label on a small phone',
    takeCount: 5,
    width: 320,
    fontScale: 1,
    expected: 57,
  },
  { behaviour: 'widens for a longer take code', takeCount: 12, width: 320, fontScale: 1, expected: 62 },
  {
    behaviour: 'widens a tile that would end at the window edge',
    takeCount: 100,
    width: 390,
    fontScale: 1,
    expected: 72,
  },
  { behaviour: 'widens for large text', takeCount: 5, width: 390, fontScale: 2, expected: 65 },
  { behaviour: 'stops growing on a wide screen', takeCount: 5, width: 800, fontScale: 1, expected: 104 },
])('$behaviour', ({ takeCount, width, fontScale, expected }) => {
  const project = createTestProject({ takeCounts: [takeCount] });

  expect(getTileWidth(project, { width, fontScale })).toBeCloseTo(expected);
});
