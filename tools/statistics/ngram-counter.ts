import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ExternalCounter } from './external-counter';
import { NgramAggregator, type CountingOptions } from './ngram-aggregator';
import type { NgramCounts } from './ngram-counts';
import { SENTENCE_BOUNDARY_ID } from './vocabulary';

/** Takes a sentence as vocabulary ids, which start with a sentence boundary. */
export type SentenceListener = (ids: readonly number[], groupIndex: number) => void;

/*
 * A trigram's sort key has 20 bits for each id and 4 for the group:
 *   high = second (20) | top of first (12);  low = rest of first (8) | third (20) | group (4)
 */

/** Counts the n-grams of the sentences that `readSentences` passes to its listener. */
export async function countNgrams(
  readSentences: (onSentence: SentenceListener) => Promise<void> | void,
  options: CountingOptions,
): Promise<NgramCounts> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'ngram-runs-'));
  try {
    const counter = new ExternalCounter(temporaryDirectory);
    await readSentences((ids, groupIndex) => {
      for (let index = 1; index < ids.length; index++) {
        if (isRepeatedTrigram(ids, index)) continue;
        const second = ids[index - 1];
        const first = second === SENTENCE_BOUNDARY_ID ? SENTENCE_BOUNDARY_ID : ids[index - 2];
        counter.addKey(
          (second << 12) | (first >>> 8),
          (first << 24) | (ids[index] << 4) | groupIndex,
        );
      }
    });

    const aggregator = new NgramAggregator(options);
    counter.mergeRuns((high, low, count) => {
      const first = ((high & 0xfff) << 8) | (low >>> 24);
      aggregator.addTrigram(first, high >>> 12, (low >>> 4) & 0xfffff, low & 0xf, count);
    });
    return aggregator.finishCounts();
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Whether the trigram that ends at `index` also ends earlier in the sentence. */
function isRepeatedTrigram(ids: readonly number[], index: number): boolean {
  for (let other = 2; other < index; other++) {
    if (
      ids[other] === ids[index] &&
      ids[other - 1] === ids[index - 1] &&
      ids[other - 2] === ids[index - 2]
    ) {
      return true;
    }
  }
  return false;
}
