import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { ExternalCounter } from './external-counter';
import { PrunedTable } from './pruned-table';
import { WordCounter } from './word-counter';

it('merges the counts of a key across runs, in ascending order', () => {
  const counter = new ExternalCounter(createTemporaryDirectory(), 2);
  for (const high of [7, 1, 7, 7, 2 ** 31, 1]) counter.addKey(high, 5);
  const merged: string[] = [];
  counter.mergeRuns((high, low, count) => merged.push(`${high}:${low} × ${count}`));
  expect(merged).toEqual(['1:5 × 2', '7:5 × 3', '2147483648:5 × 1']);
});

it('keeps the rows of highest priority, in insertion order', () => {
  const table = new PrunedTable(1, 3);
  for (const priority of [4, 9, 1, 3, 7, 2, 5, 8, 6]) table.addRow([priority], priority);
  expect([...table.getColumns()[0]]).toEqual([9, 7, 8]);
});

it('drops the rarest words when the word table is full', () => {
  const counter = new WordCounter(3);
  counter.addTokens(['.', 'da', 'nu', 'da', 'ba', 'hai']);
  expect([...counter.counts.keys()]).toEqual(['da']);
});
