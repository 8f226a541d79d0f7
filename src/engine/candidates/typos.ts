import type { Word } from '../dictionary/lexicon';
import { keepsTypedHyphens, type TypedWord } from '../typed-word';
import type { SentenceContext } from '../model/sentence-context';
import type { Candidate } from './candidate';
import type { PrefixMatch } from './prefix-search';
import type { EntryRange } from '../dictionary/word-graph';

const MAX_TYPO_COUNT = 5;

interface WordMatch {
  readonly entries: EntryRange;
  likelihood: number;
  distance: number;
}

/** The likeliest words within the maximum edit distance of the typed letters. */
export function findTypoCandidates(
  context: SentenceContext,
  typed: TypedWord,
  matches: readonly PrefixMatch[],
): Candidate[] {
  // Several sequences of errors can lead to one word.
  const wordMatches = new Map<number, WordMatch>();
  for (const { wordPosition, likelihood, distance } of matches) {
    if (!wordPosition) continue;
    const match = wordMatches.get(wordPosition.start) ?? {
      entries: wordPosition,
      likelihood,
      distance,
    };
    match.likelihood = Math.max(match.likelihood, likelihood);
    match.distance = Math.min(match.distance, distance);
    wordMatches.set(wordPosition.start, match);
  }

  // Decoding a word costs more than estimating it, so only the best are decoded.
  const rankedMatches = [...wordMatches.values()]
    .filter((match) => match.distance > 0)
    .map((match) => ({
      match,
      estimate: match.likelihood * context.ngrams.getRangeProbability(match.entries),
    }))
    .sort((a, b) => b.estimate - a.estimate);
  const candidates: Candidate[] = [];
  for (const { match } of rankedMatches) {
    const spellings = context.model.lexicon
      .getSpellings(match.entries)
      .filter((word) => isCorrectionTarget(word) && keepsTypedHyphens(typed, word.form));
    if (spellings.length > 0)
      candidates.push({
        kind: 'typo',
        spellings,
        likelihood: match.likelihood,
        distance: match.distance,
      });
    if (candidates.length === MAX_TYPO_COUNT) break;
  }
  return candidates;
}

export function isCorrectionTarget(word: Word): boolean {
  return !word.isOffensive && !word.isForeign;
}
