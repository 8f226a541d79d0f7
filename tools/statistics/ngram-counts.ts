/** One column of counts for each text group. */
export type GroupColumns = readonly Uint32Array[];

/**
 * What Kneser-Ney smoothing needs, by vocabulary id. Every count is taken before pruning. Rows
 * are sorted by the word just before the predicted one, then by the remaining words in order.
 */
export interface NgramCounts {
  readonly unigrams: {
    readonly counts: GroupColumns;
    /** The number of distinct words that precede the word. */
    readonly continuationCounts: GroupColumns;
    /** The sum of the continuation counts of all bigrams that start with the word. */
    readonly contextTotals: GroupColumns;
  };
  readonly bigrams: {
    readonly words: readonly Uint32Array[];
    readonly counts: GroupColumns;
    /** The number of distinct words that precede the bigram; at a sentence's start, its count. */
    readonly continuationCounts: GroupColumns;
  };
  readonly trigrams: {
    readonly words: readonly Uint32Array[];
    /** The number of sentences that contain the trigram. */
    readonly counts: GroupColumns;
  };
}
