import { parseArgs } from 'node:util';
import type { Engine } from '../../src/contract/engine';
import { groupBy } from '../collections';
import { InputError, resolveArgumentPath, runCommand } from '../command';
import { loadEngine } from '../dictionary/load';
import {
  measureHarm,
  measureSloppyWords,
  measureSuggestions,
  measureWrongWords,
  type ErrorRate,
} from './measures';
import { readHeldOutSentences, readSentences } from './read-sentences';
import { findWords } from './word-errors';

const LISTED_ERROR_COUNT = 10;

runCommand(async () => {
  const { positionals: filePaths } = parseArgs({ allowPositionals: true });
  const texts = new Map<string, string[]>();
  for (const filePath of filePaths)
    texts.set(filePath, await readSentences(resolveArgumentPath(filePath)));
  if (texts.size === 0) texts.set('Held-out messages', await readHeldOutSentences());

  const engine = loadEngine();
  if (!engine)
    throw new InputError('The dictionary is missing or corrupt. Run "npm run dictionary".');
  for (const [name, sentences] of texts) printReport(engine, name, sentences);
});

function printReport(engine: Engine, name: string, sentences: readonly string[]): void {
  const wordCount = sentences.flatMap(findWords).length;
  if (wordCount === 0) throw new InputError(`${name}: the file has no words`);
  console.log(`${name}: ${sentences.length} sentences, ${wordCount} words`);

  const measures = {
    'Wrong words': measureWrongWords,
    Sloppy: measureSloppyWords,
    Harm: measureHarm,
  };
  const results = Object.entries(measures).map(([label, measure]) => {
    const result = measure(engine, sentences);
    printRate(label, result.rate);
    return { label, result };
  });
  const { nextWord, keysSaved } = measureSuggestions(engine, sentences);
  printRate('Next word', nextWord);
  printRate('Keys saved', keysSaved);
  for (const { label, result } of results) printCommonestErrors(label, result);
  console.log();
}

function printRate(label: string, rate: number): void {
  console.log(`  ${label.padEnd(12)}${(100 * rate).toFixed(2).padStart(6)}%`);
}

function printCommonestErrors(label: string, { errors }: ErrorRate): void {
  if (errors.length === 0) return;
  console.log(`\n  Commonest errors, ${label.toLowerCase()} (expected → actual)`);
  const groups = groupBy(errors, ({ expected, actual }) => `${expected || '∅'} → ${actual || '∅'}`);
  const commonest = [...groups]
    .sort((a, b) => b[1].length - a[1].length)
    .slice(0, LISTED_ERROR_COUNT);
  for (const [description, { length }] of commonest)
    console.log(`${String(length).padStart(7)}  ${description}`);
}
