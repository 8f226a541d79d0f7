import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../test/temporary-directory';
import { replaceFiles } from './replace-files';

it('leaves every previous file whole when one write fails', () => {
  const directory = createTemporaryDirectory({ package: 'old' });
  const packagePath = path.join(directory, 'package');
  const unwritablePath = path.join(packagePath, 'manifest');

  expect(() => replaceFiles({ [packagePath]: 'new', [unwritablePath]: 'new' })).toThrow();

  expect(readFileSync(packagePath, 'utf8')).toBe('old');
  expect(readdirSync(directory)).toEqual(['package']);
});
