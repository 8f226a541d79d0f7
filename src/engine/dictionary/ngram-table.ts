import { findMemberRank, getRank } from './rank-index';
import type { EntryRange } from './word-graph';

/*
 * All n-grams in one array of rows: the unigrams, then one list of successors for each context.
 * A row is: entry index (22 bits) | quantized log-probability (10). Each list is sorted by entry,
 * so the words that share a prefix are one range of rows. Summaries of blocks of rows give a
 * range's total probability and its most probable rows without reading all of it.
 */

export const LEVEL_BITS = 10;
export const MAX_LEVEL = (1 << LEVEL_BITS) - 1;
export const BLOCK_BITS = 4;
export const SUPERBLOCK_BITS = 8;

const BLOCK_LENGTH = 1 << BLOCK_BITS;
const SUPERBLOCK_LENGTH = 1 << SUPERBLOCK_BITS;
const LEVELS_PER_NAT = 40;

/** The probability that each level stands for. */
export const LEVEL_PROBABILITIES = new Float64Array(MAX_LEVEL + 1).map((_, level) =>
  Math.exp((level - MAX_LEVEL) / LEVELS_PER_NAT),
);

/** The probability of a form that has no unigram row. */
export const UNSEEN_WORD_PROBABILITY = 5e-10;

export function quantizeProbability(probability: number): number {
  return Math.max(0, Math.round(MAX_LEVEL + Math.log(probability) * LEVELS_PER_NAT));
}

export interface NgramTableArrays {
  readonly ngramRows: Uint32Array;
  /** The total probability of all rows before each block. */
  readonly blockPrefixSums: Float64Array;
  readonly blockMaxLevels: Uint16Array;
  readonly superblockMaxLevels: Uint16Array;
  /** A rank index of the rows that are the context of a successor list. */
  readonly contextRowIndex: Uint32Array;
  /** The first row of each successor list, in the order of their context rows, then the end. */
  readonly listStarts: Uint32Array;
}

/** A half-open range of rows. */
export interface RowRange {
  readonly start: number;
  readonly end: number;
}

export const NO_ROWS: RowRange = { start: 0, end: 0 };

export class NgramTable {
  private readonly rows: Uint32Array;
  private readonly rowCount: number;

  constructor(
    private readonly arrays: NgramTableArrays,
    private readonly unigramIndex: Uint32Array,
  ) {
    this.rows = arrays.ngramRows;
    this.rowCount = arrays.ngramRows.length;
  }

  /** The unigram row of `entry`, or -1. */
  findUnigramRow(entry: number): number {
    return findMemberRank(this.unigramIndex, entry);
  }

  getUnigramRows(entries: EntryRange): RowRange {
    return {
      start: getRank(this.unigramIndex, entries.start),
      end: getRank(this.unigramIndex, entries.end),
    };
  }

  getUnigramMass({ start, end }: EntryRange): number {
    const startRow = getRank(this.unigramIndex, start);
    const endRow = getRank(this.unigramIndex, end);
    return (
      this.sumProbabilities(startRow, endRow) +
      (end - start - (endRow - startRow)) * UNSEEN_WORD_PROBABILITY
    );
  }

  getEntry(row: number): number {
    return this.rows[row] >>> LEVEL_BITS;
  }

  /** A row of -1 has probability 0. */
  getProbability(row: number): number {
    return row < 0 ? 0 : LEVEL_PROBABILITIES[this.rows[row] & MAX_LEVEL];
  }

  /** The words that follow the n-gram at `row`. A row of -1 has none. */
  getSuccessors(row: number): RowRange {
    const list = row < 0 ? -1 : findMemberRank(this.arrays.contextRowIndex, row);
    if (list < 0) return NO_ROWS;
    const { listStarts } = this.arrays;
    return { start: listStarts[list], end: Math.min(listStarts[list + 1], this.rowCount) };
  }

  /** The first row from `start` to `end` whose entry is at least `entry`, or `end`. */
  findLowerBound(start: number, end: number, entry: number): number {
    const rows = this.rows;
    // The end of an empty range is the commonest search.
    if (rows[start] >>> LEVEL_BITS >= entry) return start;
    let low = start;
    let high = end;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (rows[middle] >>> LEVEL_BITS < entry) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The row of `entry` in `list`, or -1. */
  findRow(list: RowRange, entry: number): number {
    const row = this.findLowerBound(list.start, list.end, entry);
    return row < list.end && this.getEntry(row) === entry ? row : -1;
  }

  sumProbabilities(start: number, end: number): number {
    return end - start <= BLOCK_LENGTH
      ? this.sumRows(start, end)
      : this.sumRowsBefore(end) - this.sumRowsBefore(start);
  }

  /** The `count` most probable rows of `range` that exceed `minProbability`, best first. */
  findTopRows(range: RowRange, count: number, minProbability: number): number[] {
    const rows = this.rows;
    const { blockMaxLevels, superblockMaxLevels } = this.arrays;
    const end = Math.min(range.end, this.rowCount);
    const topRows: number[] = [];
    let minLevel = quantizeProbability(minProbability);
    for (let row = range.start; row < end;) {
      if (superblockMaxLevels[row >> SUPERBLOCK_BITS] <= minLevel) {
        row = (row | (SUPERBLOCK_LENGTH - 1)) + 1;
        continue;
      }
      const blockEnd = (row | (BLOCK_LENGTH - 1)) + 1;
      if (blockMaxLevels[row >> BLOCK_BITS] <= minLevel) row = blockEnd;
      for (; row < blockEnd && row < end; row++) {
        const level = rows[row] & MAX_LEVEL;
        if (level <= minLevel) continue;
        let rank = topRows.length < count ? topRows.length : count - 1;
        for (; rank > 0 && (rows[topRows[rank - 1]] & MAX_LEVEL) < level; rank--)
          topRows[rank] = topRows[rank - 1];
        topRows[rank] = row;
        if (topRows.length === count) minLevel = rows[topRows[count - 1]] & MAX_LEVEL;
      }
    }
    return topRows;
  }

  private sumRowsBefore(row: number): number {
    const nearestBlock = (row + BLOCK_LENGTH / 2) >> BLOCK_BITS;
    const blockStart = nearestBlock << BLOCK_BITS;
    const difference =
      row < blockStart
        ? -this.sumRows(row, Math.min(blockStart, this.rowCount))
        : this.sumRows(blockStart, row);
    return this.arrays.blockPrefixSums[nearestBlock] + difference;
  }

  private sumRows(start: number, end: number): number {
    const rows = this.rows;
    let sum = 0;
    for (let row = start; row < end; row++) sum += LEVEL_PROBABILITIES[rows[row] & MAX_LEVEL];
    return sum;
  }
}
