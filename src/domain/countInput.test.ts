import { countInputSchema } from './countInput';

function getErrorMessage(input) {
  return countInputSchema.safeParse(input).error?.issues[0].message;
}

describe('countInputSchema', () => {
  it.each([
    ['12400', 12_400],
    ['12,400', 12_400],
    ['12.4K', 12_400],
    [' 12,4 k ', 12_400],
    ['12\u202f400', 12_400],
    ['１２４００', 12_400],
    ['1,24,000', 124_000],
    ['1.240.000', 1_240_000],
    ['4.35M', 4_350_000],
    ['2b', 2_000_000_000],
    ['0', 0],
    ['  ', null],
  ])('reads "%s" as %s', (input, expectedCount) => {
    expect(countInputSchema.parse(input)).toBe(expectedCount);
  });

  it.each(['12.400', '1,234K', '1.234M'])('reports %s as ambiguous', (input) => {
    expect(getErrorMessage(input)).toBe(
      `${input} can be read in two ways. Type the whole number, like 12400.`,
    );
  });

  it.each(['12.5', '12,40', '-3', '1e5', 'K', '12,400.50', '$40', 'many'])('rejects %s', (input) => {
    expect(getErrorMessage(input)).toBe('Type a whole number, like 12400, 12,400 or 12.4K.');
  });

  it('rejects a count that storage could not validate as a safe integer', () => {
    expect(getErrorMessage('9'.repeat(20))).toBe('That’s too large. Type a number below 1 trillion.');
  });
});
