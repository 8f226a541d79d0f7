import { findLowerBound, type Token, type Vocabulary } from '../../src/engine/network/vocabulary';
import type { Random } from '../random';
import { memoizeByTokenId } from './token-ids';
import { getProbability, type WordCounts } from './word-counts';

/** A word as the target of noise-contrastive estimation. */
export interface Target {
  readonly token: Token;
  /** ln P(word) − ln(noise count × Pnoise(word)), which turns an affinity into a logit. */
  readonly logitOffset: number;
}

export interface NoiseDistribution {
  /** Returns null for a word that counting dropped. */
  getTarget(tokenId: number): Target | null;
  drawTarget(random: Random): Target;
}

// Flattens the unigram distribution, so that rare words are drawn often enough.
const NOISE_EXPONENT = 0.75;

/** `noiseCount` is the number of noise words that each observed word is contrasted with. */
export function createNoiseDistribution(
  counts: WordCounts,
  vocabulary: Vocabulary,
  noiseCount: number,
): NoiseDistribution {
  const words = [...counts.byWord.keys()];
  const probabilities = words.map((word) => getProbability(counts, word));
  let totalWeight = 0;
  const cumulativeWeights = Float64Array.from(
    probabilities,
    (probability) => (totalWeight += probability ** NOISE_EXPONENT),
  );
  const targets = words.map((word, index): Target => ({
    token: vocabulary.describeToken(word),
    logitOffset:
      (1 - NOISE_EXPONENT) * Math.log(probabilities[index]) + Math.log(totalWeight / noiseCount),
  }));
  const targetByWord = new Map(words.map((word, index) => [word, targets[index]]));
  return {
    getTarget: memoizeByTokenId(counts, (token) => targetByWord.get(token.toLowerCase()) ?? null),
    drawTarget: (random) => targets[findLowerBound(cumulativeWeights, random() * totalWeight)],
  };
}
