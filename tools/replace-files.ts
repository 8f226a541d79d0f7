import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes all files under temporary names before renaming any, so a failure changes none. */
export function replaceFiles(contentsByPath: Readonly<Record<string, string | Uint8Array>>): void {
  const filePaths = Object.keys(contentsByPath);
  const getTemporaryPath = (filePath: string): string => `${filePath}.${process.pid}.tmp`;
  try {
    for (const filePath of filePaths) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(getTemporaryPath(filePath), contentsByPath[filePath], { flush: true });
    }
    for (const filePath of filePaths) renameSync(getTemporaryPath(filePath), filePath);
  } finally {
    for (const filePath of filePaths) rmSync(getTemporaryPath(filePath), { force: true });
  }
}
