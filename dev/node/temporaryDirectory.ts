import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Creates a directory that is deleted when the process ends, also on Ctrl+C. */
export function createTemporaryDirectory(prefix: string): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), prefix));
  process.once('exit', () => fs.rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + os.constants.signals[signal]));
  }
  return directory;
}
