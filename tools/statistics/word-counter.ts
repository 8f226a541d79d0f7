import { isMarker } from '../../src/romanian/tokenizer';
import { showsOwnCase } from '../corpus/read-tokens';
import { copyText, dropRarerHalf } from '../corpus/word-table';

export interface WordCount {
  total: number;
  /** Occurrences inside a sentence that uses capitals. Only these show the word's own case. */
  inner: number;
}

const MAX_DISTINCT_WORD_COUNT = 1_500_000;

/** Counts words as they are written. When the table is full, its rarest words are dropped. */
export class WordCounter {
  readonly counts = new Map<string, WordCount>();

  constructor(private readonly capacity: number = MAX_DISTINCT_WORD_COUNT) {}

  addTokens(tokens: readonly string[]): void {
    tokens.forEach((token, index) => {
      if (isMarker(token)) return;
      const count = this.counts.get(token) ?? this.insertWord(token);
      count.total++;
      if (showsOwnCase(tokens, index)) count.inner++;
    });
    if (this.counts.size > this.capacity) dropRarerHalf(this.counts, ({ total }) => total);
  }

  private insertWord(word: string): WordCount {
    const count = { total: 0, inner: 0 };
    this.counts.set(copyText(word), count);
    return count;
  }
}
