import { createExportFileName, createSlug } from './fileNames';

describe('createSlug', () => {
  it.each([
    ['Glow Serum Launch', 'glow-serum-launch'],
    ['Mother’s Day: 50% off!', 'mothers-day-50-off'],
    ['../../a/b\\c', 'a-b-c'],
    ['-i "$(x)"', 'i-x'],
    ['Cre\u0300me', 'cr\u00e8me'],
    ['नमस्ते दुनिया', 'नमस्ते-दुनिया'],
    ['新商品 セール', '新商品-セール'],
    ['Love ❤️ it', 'love-it'],
    ['❤️🔥', 'video'],
    ['...', 'video'],
  ])('turns %s into %s', (name, expectedSlug) => {
    expect(createSlug(name)).toBe(expectedSlug);
  });

  it('truncates to 120 bytes between code points', () => {
    expect(createSlug(`a${'𠮷'.repeat(40)}`)).toBe(`a${'𠮷'.repeat(29)}`);
  });

  it('leaves no separator at the end after truncation', () => {
    expect(createSlug(`${'a'.repeat(119)} b`)).toBe('a'.repeat(119));
  });
});

describe('createExportFileName', () => {
  it.each([
    [1, 'glow_H2-D4-C1.mp4'],
    [2, 'glow_H2-D4-C1_2.mp4'],
  ])('names copy %i %s', (copyNumber, expectedName) => {
    expect(createExportFileName('Glow', 'H2-D4-C1', copyNumber)).toBe(expectedName);
  });
});
