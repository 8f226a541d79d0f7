import { UNSEEN_WORD_PROBABILITY, type NgramTable, type RowRange } from '../dictionary/ngram-table';
import type { EntryRange } from '../dictionary/word-graph';
import { memoize } from '../memoize';

/** Quantization could otherwise leave a context's lower orders no probability. */
const MIN_BACKOFF_WEIGHT = 0.002;

const PROBABILITY_CACHE_CAPACITY = 128;

/** The interpolated trigram distribution after two given entries. */
export class NgramContext {
  /** The share of probability that falls back to the unigrams. */
  readonly unigramWeight: number;
  private readonly bigramWeight: number;
  private readonly bigrams: RowRange;
  private readonly trigrams: RowRange;
  /** The same candidates return on each keystroke of a word. */
  readonly getProbability = memoize(PROBABILITY_CACHE_CAPACITY, (entry: number) =>
    this.computeProbability(entry),
  );

  constructor(
    private readonly table: NgramTable,
    firstEntry: number,
    private readonly secondEntry: number,
  ) {
    const firstSuccessors = table.getSuccessors(table.findUnigramRow(firstEntry));
    this.trigrams = table.getSuccessors(table.findRow(firstSuccessors, secondEntry));
    this.bigrams = table.getSuccessors(table.findUnigramRow(secondEntry));
    this.bigramWeight = this.getBackoffWeight(this.trigrams);
    this.unigramWeight = this.bigramWeight * this.getBackoffWeight(this.bigrams);
  }

  appendEntry(entry: number): NgramContext {
    return new NgramContext(this.table, this.secondEntry, entry);
  }

  private computeProbability(entry: number): number {
    const table = this.table;
    return (
      table.getProbability(table.findRow(this.trigrams, entry)) +
      this.bigramWeight * table.getProbability(table.findRow(this.bigrams, entry)) +
      this.unigramWeight *
        (table.getProbability(table.findUnigramRow(entry)) || UNSEEN_WORD_PROBABILITY)
    );
  }

  getRangeProbability(entries: EntryRange): number {
    return this.getAdjacentRangeProbabilities([entries])[0];
  }

  /** Each range must start where the one before it ends, which saves half the searches. */
  getAdjacentRangeProbabilities(ranges: readonly EntryRange[]): number[] {
    const probabilities = ranges.map(
      (range) => this.unigramWeight * this.table.getUnigramMass(range),
    );
    this.addListProbabilities(probabilities, ranges, this.bigrams, this.bigramWeight);
    this.addListProbabilities(probabilities, ranges, this.trigrams, 1);
    return probabilities;
  }

  /** From each order, the `count` best of `entries` to which it gives over `minProbability`. */
  findLikelyEntries(entries: EntryRange, count: number, minProbability: number): number[] {
    const table = this.table;
    const likelyEntries: number[] = [];
    let threshold = minProbability;
    const addTopRows = (range: RowRange, weight: number): void => {
      const rows = table.findTopRows(range, count, threshold / weight);
      for (const row of rows) {
        const entry = table.getEntry(row);
        if (!likelyEntries.includes(entry)) likelyEntries.push(entry);
      }
      // Halved, because a word's probability is the sum of several orders.
      if (rows.length === count)
        threshold = Math.max(threshold, (weight * table.getProbability(rows[count - 1])) / 2);
    };
    addTopRows(this.selectRows(this.trigrams, entries), 1);
    addTopRows(this.selectRows(this.bigrams, entries), this.bigramWeight);
    addTopRows(table.getUnigramRows(entries), this.unigramWeight);
    return likelyEntries;
  }

  private addListProbabilities(
    probabilities: number[],
    ranges: readonly EntryRange[],
    list: RowRange,
    weight: number,
  ): void {
    const rows = this.selectRows(list, {
      start: ranges[0].start,
      end: ranges[ranges.length - 1].end,
    });
    for (let index = 0, start = rows.start; start < rows.end; index++) {
      const end =
        index === ranges.length - 1
          ? rows.end
          : this.table.findLowerBound(start, rows.end, ranges[index].end);
      probabilities[index] += weight * this.table.sumProbabilities(start, end);
      start = end;
    }
  }

  private selectRows(list: RowRange, entries: EntryRange): RowRange {
    const start = this.table.findLowerBound(list.start, list.end, entries.start);
    return { start, end: this.table.findLowerBound(start, list.end, entries.end) };
  }

  private getBackoffWeight(list: RowRange): number {
    return Math.max(MIN_BACKOFF_WEIGHT, 1 - this.table.sumProbabilities(list.start, list.end));
  }
}
