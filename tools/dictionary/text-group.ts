import { sum } from '../collections';
import type { NgramCounts } from '../statistics/ngram-counts';

export interface GroupWeights {
  /** The group's share of word frequencies. */
  readonly share: number;
  /** The group's weight in a context, relative to a group with as much evidence. */
  readonly contextWeight: number;
  /** False for translated text, whose names (Tom, Mary) Romanians seldom type. */
  readonly predictsNames: boolean;
}

/** The counts of one kind of text, looked up by context. */
export class TextGroup {
  readonly tokenCount: number;
  readonly bigramTypeCount: number;
  private readonly bigramStarts: Uint32Array;
  private readonly trigramStarts: Uint32Array;

  constructor(
    private readonly counts: NgramCounts,
    private readonly column: number,
    readonly weights: GroupWeights,
  ) {
    const vocabularySize = counts.unigrams.counts[column].length;
    this.tokenCount = sum(counts.unigrams.counts[column]);
    this.bigramTypeCount = sum(counts.unigrams.continuationCounts[column]);
    this.bigramStarts = indexSortedColumn(counts.bigrams.words[0], vocabularySize);
    this.trigramStarts = indexSortedColumn(counts.trigrams.words[1], vocabularySize);
  }

  getUnigramValue(name: keyof NgramCounts['unigrams'], id: number): number {
    return this.counts.unigrams[name][this.column][id] ?? 0;
  }

  getBigramCount(first: number, second: number): number {
    const { words, counts } = this.counts.bigrams;
    let [low, high] = getRowRange(this.bigramStarts, first);
    while (low < high) {
      const middle = (low + high) >> 1;
      if (words[1][middle] === second) return counts[this.column][middle];
      if (words[1][middle] < second) low = middle + 1;
      else high = middle;
    }
    return 0;
  }

  forEachBigram(
    first: number,
    onBigram: (second: number, continuationCount: number) => void,
  ): void {
    const { words, continuationCounts } = this.counts.bigrams;
    const [start, end] = getRowRange(this.bigramStarts, first);
    for (let row = start; row < end; row++) {
      const count = continuationCounts[this.column][row];
      if (count > 0) onBigram(words[1][row], count);
    }
  }

  forEachTrigram(
    second: number,
    onTrigram: (first: number, third: number, count: number) => void,
  ): void {
    const { words, counts } = this.counts.trigrams;
    const [start, end] = getRowRange(this.trigramStarts, second);
    for (let row = start; row < end; row++) {
      const count = counts[this.column][row];
      if (count > 0) onTrigram(words[0][row], words[2][row], count);
    }
  }
}

/** The first row of each id, then the row count. */
function indexSortedColumn(ids: Uint32Array, idCount: number): Uint32Array {
  const starts = new Uint32Array(idCount + 1);
  for (const id of ids) starts[id + 1]++;
  for (let id = 0; id < idCount; id++) starts[id + 1] += starts[id];
  return starts;
}

/** A word that joined the vocabulary after counting has no rows. */
function getRowRange(starts: Uint32Array, id: number): [start: number, end: number] {
  return id + 1 < starts.length ? [starts[id], starts[id + 1]] : [0, 0];
}
