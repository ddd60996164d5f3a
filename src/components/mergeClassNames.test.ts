import { mergeClassNames } from './mergeClassNames';

it('keeps a theme font size beside a text colour', () => {
  expect(mergeClassNames('text-caption text-secondary', 'text-danger')).toBe('text-caption text-danger');
});

it('overrides a theme size and radius with later classes', () => {
  expect(mergeClassNames('rounded-card px-gutter', 'rounded-none px-0')).toBe('rounded-none px-0');
});
