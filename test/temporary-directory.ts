import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory with the given files, which is removed when the current test ends. */
export function createTemporaryDirectory(files: Record<string, string | Uint8Array> = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'keyboard-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, contents] of Object.entries(files))
    writeFileSync(path.join(directory, name), contents);
  return directory;
}
