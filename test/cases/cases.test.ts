import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { typeKeys } from '../scenarios/harness';

/** These kinds follow from rules. The others depend on the model, which is sometimes wrong. */
const RULE_KINDS = ['plain', 'case', 'undo', 'leave-address-number'];
const MAX_FAILURE_SHARE = 0.05;

/** Reads model-written and model-labelled rows of kind, typed keys and expected text. */
function readCases(name: string): string[][] {
  const text = readFileSync(path.join(__dirname, name), 'utf8').trim();
  const lines = text.replaceAll('␣', ' ').replaceAll('⌫', '\b').split('\n');
  return lines.slice(1).map((line) => line.split('\t'));
}

it.each(readCases('core.tsv').filter(([kind]) => RULE_KINDS.includes(kind)))(
  '%s: %j gives %j',
  (_, typed, expected) => {
    expect(typeKeys(typed)).toBe(expected);
  },
);

it.each(['core.tsv', 'additional.tsv'])('passes at least 95 in 100 cases of %s', (name) => {
  const cases = readCases(name);
  const failures = cases.filter(([, typed, expected]) => typeKeys(typed) !== expected);
  expect(failures.length / cases.length, failures.join('\n')).toBeLessThanOrEqual(
    MAX_FAILURE_SHARE,
  );
});
