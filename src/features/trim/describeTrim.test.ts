import { createTestProject } from '../../../tests/createTestProject';
import { describeTrim } from './describeTrim';

const [AUTO_TRIMMED_TAKE] = createTestProject().takes;
const WHOLE_TAKE = { ...AUTO_TRIMMED_TAKE, trimStartMs: 0, trimEndMs: 4500 };

it.each([
  { expected: '1.9s of silence removed', take: AUTO_TRIMMED_TAKE, levelsDb: [-70, -20] },
  { expected: '1.9s trimmed by you', take: { ...AUTO_TRIMMED_TAKE, trimMode: 'manual' }, levelsDb: [-20] },
  { expected: 'this take has no sound', take: { ...WHOLE_TAKE, hasAudio: false }, levelsDb: [] },
  { expected: 'this take is all silent', take: WHOLE_TAKE, levelsDb: [-70, -41] },
  { expected: 'no silence removed', take: WHOLE_TAKE, levelsDb: [-20] },
  { expected: 'whole clip', take: { ...WHOLE_TAKE, trimMode: 'manual' }, levelsDb: [-70, -20] },
])('says "$expected"', ({ take, levelsDb, expected }) => {
  expect(describeTrim(take, levelsDb)).toBe(expected);
});

it('does not call a take silent while its levels are unknown', () => {
  expect(describeTrim(WHOLE_TAKE, [])).toBe('no silence removed');
});
