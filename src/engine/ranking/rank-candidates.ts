import type { Candidate } from '../candidates/candidate';
import type { Word } from '../dictionary/lexicon';
import type { SentenceContext } from '../model/sentence-context';
import type { TypedWord } from '../typed-word';
import { getFormLikelihood } from './form-likelihood';

/** The affinity model's share in its mixture with the trigrams. */
const NETWORK_SHARE = 0.65;

export interface RankedCandidate {
  readonly candidate: Candidate;
  /** P(reading | context) · P(what was typed | reading). */
  readonly probability: number;
  /** The spelling of the reading's first word that contributes most to `probability`. */
  readonly likeliestWord: Word;
}

/** Ranks candidates of every kind by the trigrams, best first. Predictions have no `typed`. */
export function rankCandidates(
  context: SentenceContext,
  candidates: readonly Candidate[],
  typed?: TypedWord,
): RankedCandidate[] {
  return candidates
    .map((candidate) => estimateCandidate(context, candidate, typed))
    .sort(compareByProbability);
}

/** Ranks the first `count` candidates again with the network, which is too slow for all. */
export function rerankCandidates(
  context: SentenceContext,
  ranked: readonly RankedCandidate[],
  count: number,
): RankedCandidate[] {
  return ranked
    .slice(0, count)
    .map(({ candidate, probability, likeliestWord }) => {
      const ratio =
        context.getNetworkProbability(likeliestWord) / context.estimateProbability(likeliestWord);
      return {
        candidate,
        probability: probability * (1 - NETWORK_SHARE + NETWORK_SHARE * ratio),
        likeliestWord,
      };
    })
    .sort(compareByProbability);
}

export function compareByProbability(a: RankedCandidate, b: RankedCandidate): number {
  return b.probability - a.probability;
}

function estimateCandidate(
  context: SentenceContext,
  candidate: Candidate,
  typed?: TypedWord,
): RankedCandidate {
  const { spellings, leadingSpellings } = candidate;
  const firstWords = leadingSpellings ?? spellings;
  let likeliestWord = firstWords[0];
  let maxProbability = 0;
  let total = 0;
  for (const word of firstWords) {
    let probability = context.estimateProbability(word);
    if (typed) probability *= getFormLikelihood(context, typed, word);
    if (leadingSpellings)
      probability *= context.estimateProbabilityAfter(
        word,
        spellings.map(({ entry }) => entry),
      );
    total += probability;
    if (probability > maxProbability) {
      maxProbability = probability;
      likeliestWord = word;
    }
  }
  return { candidate, probability: candidate.likelihood * total, likeliestWord };
}
