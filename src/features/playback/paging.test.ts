import { getDraggedIndex, getReleasedIndex } from './paging';

const FIRST_PAGE = { index: 0, count: 3 };
const MIDDLE_PAGE = { index: 1, count: 3 };

describe('getDraggedIndex', () => {
  it('follows the finger towards an adjacent page', () => {
    expect(getDraggedIndex(MIDDLE_PAGE, -0.5)).toBe(1.5);
  });

  it('resists a drag beyond the first page', () => {
    expect(getDraggedIndex(FIRST_PAGE, 0.5)).toBe(-0.125);
  });
});

describe('getReleasedIndex', () => {
  it.each([
    { title: 'stays after a short, slow drag', translation: -0.1, velocity: 0, expected: 1 },
    { title: 'advances after a long drag', translation: -0.4, velocity: 0, expected: 2 },
    { title: 'goes back after a short, fast drag', translation: 0.1, velocity: 2, expected: 0 },
    { title: 'stays when the finger reverses', translation: -0.4, velocity: 5, expected: 1 },
  ])('$title', ({ translation, velocity, expected }) => {
    expect(getReleasedIndex(MIDDLE_PAGE, translation, velocity)).toBe(expected);
  });

  it('never leaves the first page backwards', () => {
    expect(getReleasedIndex(FIRST_PAGE, 0.9, 5)).toBe(0);
  });
});
