import fs from 'node:fs/promises';
import path from 'node:path';

import { normalizeSeparators } from './directories';

/** Relative paths need no pattern, because FFmpeg's working directory is the sandbox. */
const FORBIDDEN_PATTERNS = {
  'a parent directory': /\.\./,
  'an absolute path or URL': /(^|[\s=:,;|\]])\//,
  'a protocol or drive': /^(?!pipe:|file:|[av]:\d+$)[a-z][a-z\d+]*:/i,
  'a filter that opens its own input': /\ba?movie\b/,
};

/** Filter graphs and concat lists escape paths with backslashes and single quotes. */
function removeEscaping(text: string): string {
  return text.replace(/[\\']/g, '');
}

function assertConfined(argument: string, sandboxDirectory: string): void {
  const sandboxPrefix = removeEscaping(`${normalizeSeparators(sandboxDirectory)}/`);
  const relativeArgument = removeEscaping(argument).replaceAll(sandboxPrefix, './');
  for (const [description, pattern] of Object.entries(FORBIDDEN_PATTERNS)) {
    if (pattern.test(relativeArgument)) {
      throw new RangeError(`"${argument}" must stay inside the sandbox, but names ${description}`);
    }
  }
}

function findConcatLists(commandArguments: readonly string[]): string[] {
  return commandArguments.flatMap((argument, index) => {
    if (argument !== 'concat' || commandArguments[index - 1] !== '-f') return [];
    const inputOptionIndex = commandArguments.indexOf('-i', index);
    // ffprobe also accepts its input as the last argument.
    return commandArguments.at(inputOptionIndex === -1 ? -1 : inputOptionIndex + 1) ?? [];
  });
}

async function readConcatEntries(listPath: string): Promise<string[]> {
  const listText = await fs.readFile(listPath, 'utf8');
  return [...listText.matchAll(/^\s*file\s+(.+)$/gm)].map(([, escapedEntry = '']) => {
    const entry = removeEscaping(escapedEntry);
    return entry.includes(':') ? entry : normalizeSeparators(path.resolve(path.dirname(listPath), entry));
  });
}

/** Rejects with a `RangeError` when an argument or a concat list entry leaves `sandboxDirectory`. */
export async function assertArgumentsConfined(
  commandArguments: readonly string[],
  sandboxDirectory: string,
): Promise<void> {
  for (const argument of commandArguments) assertConfined(argument, sandboxDirectory);
  for (const listPath of findConcatLists(commandArguments)) {
    const entries = await readConcatEntries(path.resolve(sandboxDirectory, listPath.replace(/^file:/, '')));
    for (const entry of entries) assertConfined(entry, sandboxDirectory);
  }
}
