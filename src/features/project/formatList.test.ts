import { formatList } from './formatList';

it.each([
  [['H1'], 'H1'],
  [['H1', 'H2'], 'H1 and H2'],
  [['H1', 'H2', 'H3'], 'H1, H2 and H3'],
  [['H1', 'H2', 'H3', 'H4'], 'H1, H2 and 2 more'],
])('formats %j as "%s"', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});
