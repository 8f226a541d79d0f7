import type { PrefixMatch } from './candidates/prefix-search';
import { END_LABEL } from './dictionary/entry';
import { LABEL_MASK } from './dictionary/word-graph';
import type { SentenceContext } from './model/sentence-context';

const LETTER_COUNT = 26;
const FIRST_LETTER_LABEL = 'a'.charCodeAt(0);
/** A reading less likely than this, relative to the typed one, hardly moves the result. */
const MIN_MATCH_SHARE = 0.1;

/** The distribution of the next letter, over the prefixes that the letters so far could be. */
export function computeNextLetterProbabilities(
  context: SentenceContext,
  matches: readonly Pick<PrefixMatch, 'position' | 'likelihood'>[],
): number[] {
  if (matches.length === 0) return [];
  const {
    lexicon: { graph },
    ngrams,
  } = context.model;
  const weights = matches.map(
    ({ position, likelihood }) => likelihood * ngrams.getUnigramMass(position),
  );
  const minWeight = MIN_MATCH_SHARE * Math.max(...weights);
  const probabilities = new Array<number>(LETTER_COUNT).fill(0);
  let total = 0;
  matches.forEach(({ position, likelihood }, index) => {
    if (weights[index] < minWeight) return;
    context.ngrams
      .getAdjacentRangeProbabilities(graph.listChildren(position))
      .forEach((probability, edgeIndex) => {
        const label = graph.edges[position.node + edgeIndex] & LABEL_MASK;
        if (label !== END_LABEL)
          probabilities[label - FIRST_LETTER_LABEL] += likelihood * probability;
        total += likelihood * probability;
      });
  });
  for (let index = 0; index < LETTER_COUNT; index++) probabilities[index] /= total;
  return probabilities;
}
