/** Quotes `text` as one token for FFmpeg's tokenizer, which filter graphs and concat lists share. */
export function quoteToken(text: string): string {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

/** Escapes a filter option value, which FFmpeg tokenizes twice: in the graph, then in the option list. */
export function escapeFilterValue(value: string): string {
  return quoteToken(value.replace(/[\\':]/g, '\\$&'));
}
