import { suggestPartCode } from './suggestPartCode';

it.each([
  { behaviour: 'uses the initial', name: 'proof', expected: 'P' },
  { behaviour: 'adds the next letter to an initial that is in use', name: 'Demo', expected: 'DE' },
  { behaviour: 'drops accents', name: 'Étape', expected: 'E' },
  { behaviour: 'ignores leading digits and symbols', name: '3 × tips', expected: 'T' },
  { behaviour: 'uses the first unused letter for another script', name: '開封', expected: 'B' },
  { behaviour: 'suggests nothing for a blank name', name: '  ', expected: '' },
])('$behaviour', ({ name, expected }) => {
  expect(suggestPartCode(name, ['H', 'D', 'C', 'A'])).toBe(expected);
});
