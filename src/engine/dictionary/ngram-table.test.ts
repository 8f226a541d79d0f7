import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NgramContext } from '../model/ngram-context';
import { NgramTable } from './ngram-table';
import { buildNgramTable, type NgramNode } from './ngram-table-builder';
import { buildRankIndex } from './rank-index';

function createTable(unigrams: NgramNode[]): NgramTable {
  return new NgramTable(
    buildNgramTable(unigrams),
    buildRankIndex(unigrams.keys(), unigrams.length),
  );
}

const ROW_COUNT = 1000;
const probabilities = fc.sample(fc.double({ min: 1e-6, max: 1e-3, noNaN: true }), {
  seed: 1,
  numRuns: ROW_COUNT,
});
const largeTable = createTable(probabilities.map((probability, entry) => ({ entry, probability })));
const getProbability = (row: number) => largeTable.getProbability(row);

function assertForRanges(check: (start: number, end: number, values: number[]) => void): void {
  fc.assert(
    fc.property(fc.nat(ROW_COUNT), fc.nat(ROW_COUNT), (a, b) => {
      const [start, end] = [Math.min(a, b), Math.max(a, b)];
      check(start, end, [...probabilities.keys()].slice(start, end).map(getProbability));
    }),
    { seed: 1 },
  );
}

it('sums any range of rows as a plain loop does', () => {
  assertForRanges((start, end, values) => {
    expect(largeTable.sumProbabilities(start, end)).toBeCloseTo(
      values.reduce((a, b) => a + b, 0),
      12,
    );
  });
});

it('finds the most probable rows of any range as a full sort does', () => {
  assertForRanges((start, end, values) => {
    const topRows = largeTable.findTopRows({ start, end }, 5, 0);
    expect(topRows.map(getProbability)).toEqual(values.sort((a, b) => b - a).slice(0, 5));
  });
});

it('gives the probability that a context leaves over to the lower orders', () => {
  const trigram = { entry: 0, probability: 0.5 };
  const table = createTable([
    {
      entry: 0,
      probability: 0.5,
      successors: [{ entry: 1, probability: 0.1, successors: [trigram] }],
    },
    { entry: 1, probability: 0.5, successors: [{ entry: 0, probability: 0.2 }] },
  ]);
  expect(new NgramContext(table, 0, 1).getProbability(0)).toBeCloseTo(
    0.5 + 0.5 * (0.2 + 0.8 * 0.5),
    2,
  );
});
