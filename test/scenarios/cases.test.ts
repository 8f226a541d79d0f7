import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { typeKeys } from './harness';

/** Model-written rows of kind, typed keys and expected text. */
const rows = readFileSync(path.join(__dirname, 'cases.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

function decodeKeys(notation: string): string {
  return notation.replaceAll('␣', ' ').replaceAll('⌫', '\b');
}

it.each(rows)('%s: %s gives %s', (_, typed, expected) => {
  expect(typeKeys(decodeKeys(typed))).toBe(decodeKeys(expected));
});
