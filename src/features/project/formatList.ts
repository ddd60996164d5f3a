const MAX_ENTRY_COUNT = 3;

/** ["A", "B", "C"] → "A, B and C"; a longer list → "A, B and 2 more". */
export function formatList(names: readonly string[]): string {
  const namedCount = MAX_ENTRY_COUNT - 1;
  const entries =
    names.length > MAX_ENTRY_COUNT
      ? [...names.slice(0, namedCount), `${names.length - namedCount} more`]
      : names;
  return [...entries.slice(0, -2), entries.slice(-2).join(' and ')].join(', ');
}
