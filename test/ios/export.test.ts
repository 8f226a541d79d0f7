import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_ROOT } from '../../tools/paths';
import { runExpo } from './run-expo';

describe('the exported iOS app', () => {
  let outputDirectory: string;
  /** Relative to the project root, with a leading slash. */
  let sourcePaths: string[];

  function readOutputJson(relativePath: string) {
    return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  }

  beforeAll(async () => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'export-'));
    const options = ['--source-maps', '--no-bytecode', '--no-minify', '--max-workers', '2'];
    await runExpo(
      'cli',
      ['export', '--platform', 'ios', '--output-dir', outputDirectory, ...options],
      { cwd: PROJECT_ROOT },
    );
    const bundlePath = readOutputJson('metadata.json').fileMetadata.ios.bundle;
    sourcePaths = readOutputJson(`${bundlePath}.map`).sources;
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

  test('uses the native engine module', () => {
    expect(sourcePaths).toContain('/modules/engine/index.ts');
  });

  test.each(['/dev/', '/test/', '/tools/', '/src/engine/', '/node_modules/uilib-native/'])(
    'holds nothing from %s',
    (directory) => {
      expect(sourcePaths.filter((sourcePath) => sourcePath.startsWith(directory))).toEqual([]);
    },
  );

  test('holds no test file', () => {
    expect(sourcePaths.filter((sourcePath) => /\.test\.tsx?$/.test(sourcePath))).toEqual([]);
  });
});
