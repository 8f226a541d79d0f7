import { CLASS_COUNT, TAG_COUNT } from '../../src/engine/network/vocabulary';
import { clusterHistograms, type Histogram } from './cluster';
import type { ProgressListener } from '../corpus/read-tokens';
import { createRandom } from '../random';
import { sampleSentences } from './shards';
import { memoizeByTokenId } from './token-ids';
import type { WordCounts } from './word-counts';

export interface TaggedWord {
  readonly form: string;
  readonly tag: number;
}

export interface WordClasses {
  readonly left: number;
  readonly right: number;
}

const SEED = 0x2545f491;
// A neighbor is identified if it is among the most frequent words, and otherwise known by its tag.
const FREQUENT_WORD_COUNT = 300;
const SYMBOL_COUNT = FREQUENT_WORD_COUNT + TAG_COUNT;

/**
 * Clusters `words`, given most frequent first, by their left and by their right neighbors.
 * Classes start at 1, because 0 stands for a word without a class.
 */
export function induceWordClasses(
  words: readonly TaggedWord[],
  counts: WordCounts,
  shardPaths: readonly string[],
  onProgress: ProgressListener,
): Map<string, WordClasses> {
  const indexByForm = new Map(words.map(({ form }, index) => [form, index]));
  const getIndex = memoizeByTokenId(
    counts,
    (token) => indexByForm.get(token.toLowerCase()) ?? null,
  );
  const leftCounts = words.map(() => new Uint32Array(SYMBOL_COUNT));
  const rightCounts = words.map(() => new Uint32Array(SYMBOL_COUNT));

  function getSymbol(index: number | null): number {
    if (index === null) return FREQUENT_WORD_COUNT;
    return index < FREQUENT_WORD_COUNT ? index : FREQUENT_WORD_COUNT + words[index].tag;
  }

  const sampling = { epochCount: 1, minimumRate: 1 };
  for (const { tokenIds } of sampleSentences(
    shardPaths,
    sampling,
    createRandom(SEED),
    onProgress,
  )) {
    const indices = tokenIds.map(getIndex);
    for (let position = 1; position < indices.length; position++) {
      const first = indices[position - 1];
      const second = indices[position];
      if (first !== null) rightCounts[first][getSymbol(second)]++;
      if (second !== null) leftCounts[second][getSymbol(first)]++;
    }
  }

  const clusterCount = CLASS_COUNT - 1;
  const initialClusters = words.map((_, index) => getSymbol(index) % clusterCount);
  const [left, right] = [leftCounts, rightCounts].map((neighborCounts) =>
    clusterHistograms(
      neighborCounts.map(createHistogram),
      SYMBOL_COUNT,
      clusterCount,
      initialClusters,
    ),
  );
  return new Map(
    words.map(({ form }, index) => [form, { left: left[index] + 1, right: right[index] + 1 }]),
  );
}

function createHistogram(denseCounts: Uint32Array): Histogram {
  const symbols: number[] = [];
  for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++)
    if (denseCounts[symbol] > 0) symbols.push(symbol);
  return { symbols, counts: symbols.map((symbol) => denseCounts[symbol]) };
}
