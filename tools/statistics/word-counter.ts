import { isMarker } from '../../src/romanian/tokenizer';
import { isSentenceInitial } from './read-tokens';

export interface WordCount {
  total: number;
  /** Occurrences that do not start a sentence. Only these show the word's own case. */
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
      if (!isSentenceInitial(tokens, index)) count.inner++;
    });
    if (this.counts.size > this.capacity) this.dropRareWords();
  }

  private insertWord(word: string): WordCount {
    const count = { total: 0, inner: 0 };
    // V8 keeps a whole file chunk alive for as long as a substring of it is, so store a copy.
    this.counts.set(Buffer.from(word).toString(), count);
    return count;
  }

  private dropRareWords(): void {
    for (let limit = 1; this.counts.size > this.capacity / 2; limit *= 2) {
      for (const [word, { total }] of this.counts) {
        if (total <= limit) this.counts.delete(word);
      }
    }
  }
}
