import type { NgramCounts } from './ngram-counts';
import { PrunedTable } from './pruned-table';
import { SENTENCE_BOUNDARY_ID } from './vocabulary';

const MAX_BIGRAM_COUNT = 2_000_000;
const MAX_TRIGRAM_COUNT = 2_000_000;

export interface CountingOptions {
  readonly vocabularySize: number;
  /** For each group, what one occurrence adds to an n-gram's priority in pruning. */
  readonly groupPriorities: readonly number[];
  readonly minBigramPriority: number;
  readonly minTrigramCount: number;
}

/** Derives all counts from trigrams that arrive sorted by their second, first and third word. */
export class NgramAggregator {
  private readonly groupCount: number;
  private readonly unigrams: NgramCounts['unigrams'];
  private readonly bigramTable: PrunedTable;
  private readonly trigramTable: PrunedTable;
  /** The current trigram's row: its three ids, then its count in each group. */
  private readonly trigramRow: number[];
  /** Rows of the bigrams that start with the current second word: ids, counts, continuations. */
  private readonly bigramRows = new Map<number, number[]>();

  constructor(private readonly options: CountingOptions) {
    this.groupCount = options.groupPriorities.length;
    const createColumns = (): Uint32Array[] =>
      options.groupPriorities.map(() => new Uint32Array(options.vocabularySize));
    this.unigrams = {
      counts: createColumns(),
      continuationCounts: createColumns(),
      contextTotals: createColumns(),
    };
    this.bigramTable = new PrunedTable(2 + 2 * this.groupCount, MAX_BIGRAM_COUNT);
    this.trigramTable = new PrunedTable(3 + this.groupCount, MAX_TRIGRAM_COUNT);
    this.trigramRow = new Array<number>(3 + this.groupCount).fill(0);
  }

  addTrigram(first: number, second: number, third: number, group: number, count: number): void {
    const row = this.trigramRow;
    if (second !== row[1]) this.flushBigrams();
    if (first !== row[0] || second !== row[1] || third !== row[2]) {
      this.flushTrigram();
      row.fill(0);
      row[0] = first;
      row[1] = second;
      row[2] = third;
    }
    row[3 + group] = count;

    const bigramRow = this.bigramRows.get(third) ?? this.insertBigramRow(second, third);
    bigramRow[2 + group] += count;
    bigramRow[2 + this.groupCount + group] += second === SENTENCE_BOUNDARY_ID ? count : 1;
  }

  finishCounts(): NgramCounts {
    this.flushTrigram();
    this.flushBigrams();
    const bigramColumns = this.bigramTable.getColumns();
    const trigramColumns = this.trigramTable.getColumns();
    return {
      unigrams: this.unigrams,
      bigrams: {
        words: bigramColumns.slice(0, 2),
        counts: bigramColumns.slice(2, 2 + this.groupCount),
        continuationCounts: bigramColumns.slice(2 + this.groupCount),
      },
      trigrams: { words: trigramColumns.slice(0, 3), counts: trigramColumns.slice(3) },
    };
  }

  private insertBigramRow(first: number, second: number): number[] {
    const row = [first, second, ...new Array<number>(2 * this.groupCount).fill(0)];
    this.bigramRows.set(second, row);
    return row;
  }

  private flushTrigram(): void {
    const row = this.trigramRow;
    let count = 0;
    for (let group = 0; group < this.groupCount; group++) count += row[3 + group];
    if (row[1] === SENTENCE_BOUNDARY_ID || count < this.options.minTrigramCount) return;
    this.trigramTable.addRow(row, this.getPriority(row, 3));
  }

  private flushBigrams(): void {
    for (const row of [...this.bigramRows.values()].sort((a, b) => a[1] - b[1])) {
      const [first, second] = row;
      for (let group = 0; group < this.groupCount; group++) {
        if (row[2 + group] === 0) continue;
        this.unigrams.counts[group][second] += row[2 + group];
        this.unigrams.continuationCounts[group][second]++;
        this.unigrams.contextTotals[group][first] += row[2 + this.groupCount + group];
      }
      const priority = this.getPriority(row, 2);
      if (priority >= this.options.minBigramPriority) this.bigramTable.addRow(row, priority);
    }
    this.bigramRows.clear();
  }

  private getPriority(row: readonly number[], countOffset: number): number {
    return this.options.groupPriorities.reduce(
      (total, weight, group) => total + weight * row[countOffset + group],
      0,
    );
  }
}
