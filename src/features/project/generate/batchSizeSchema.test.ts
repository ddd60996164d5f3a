import { createBatchSizeSchema } from './batchSizeSchema';

function getErrorMessage(text: string, maxBatchSize: number) {
  return createBatchSizeSchema(maxBatchSize).safeParse(text).error?.issues[0].message;
}

it.each([
  ['1', 1],
  [' 37 ', 37],
  ['007', 7],
  ['200', 200],
])('parses "%s" as %i', (text, expected) => {
  expect(createBatchSizeSchema(200).parse(text)).toBe(expected);
});

it.each(['', '0', '-3', '2.5', '1e2', 'ten'])('refuses "%s" and names the range', (text) => {
  expect(getErrorMessage(text, 200)).toBe('Enter a whole number from 1 to 200.');
});

it('refuses a size above the limit and names the limit', () => {
  expect(getErrorMessage('201', 200)).toBe('A batch holds up to 200 videos.');
});

it('refuses a size above the pool and names the pool size', () => {
  expect(getErrorMessage('13', 12)).toBe('Only 12 new combinations left');
});
