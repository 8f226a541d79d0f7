import type { Source } from '../corpus/sources';
import type { WordCounts } from './word-counts';

export const IN_DOMAIN_RELEVANCE = 1;
// Text from other sources never counts as much as in-domain text.
const MAX_RELEVANCE = 0.5;
const STEEPNESS = 8;
const MIDPOINT = 0.15;
const PSEUDO_COUNT = 1;

/** Conversation in idiomatic Romanian, which is what the keyboard should sound like. */
export function isInDomain(source: Source): boolean {
  return source.group === 'talk' && !/machine.translat/i.test(source.origin);
}

/**
 * Rates how much a sentence resembles the in-domain text, by the mean log-ratio of its unigram
 * probabilities (cross-entropy difference). This finds dialogue in novels and quotations in news,
 * and gives legislation almost nothing.
 */
export function measureRelevance({ byWord, total }: WordCounts, tokens: readonly string[]): number {
  let logRatioSum = 0;
  for (const token of tokens.slice(1)) {
    const count = byWord.get(token.toLowerCase());
    if (!count) continue;
    const expectedCount = (count.all * total.inDomain) / total.all;
    logRatioSum += Math.log((count.inDomain + PSEUDO_COUNT) / (expectedCount + PSEUDO_COUNT));
  }
  return MAX_RELEVANCE / (1 + Math.exp(STEEPNESS * (MIDPOINT - logRatioSum / tokens.length)));
}
