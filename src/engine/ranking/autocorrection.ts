import { getWordKey } from '../../romanian/word-key';
import type { Candidate } from '../candidates/candidate';
import type { PrefixMatch } from '../candidates/prefix-search';
import { getKeyProbability } from '../dictionary/letter-model';
import type { SentenceContext } from '../model/sentence-context';
import type { TypedWord } from '../typed-word';
import { rerankCandidates, type RankedCandidate } from './rank-candidates';

const MAX_AUTOCORRECT_DISTANCE = 1.5;
export const MIN_AUTOCORRECT_RATIO = 20;
const RERANKED_COUNT = 3;
/** The network seldom raises a probability further, so a weaker correction is not reranked. */
const MAX_NETWORK_FACTOR = 8;

/** Fitted weights of a word that the lexicon lacks, by how it is typed. */
const UNKNOWN_WORD_RATE = 0.001;
const UNKNOWN_NAME_RATE = 1;
const UNKNOWN_FIRST_WORD_RATE = 0.2;
const UNKNOWN_ACRONYM_RATE = 0.3;
const ALPHABET_SIZE = 26;
/** Below 1, because long new words reuse whole stems, which letter trigrams cannot see. */
const LETTER_MODEL_WEIGHT = 0.7;
/** People cut words short on purpose: "prob", "facult". */
const TRUNCATION_RATE = 2e-4;

/** Lengthened words ("daaa", "bunaa") and laughter ("hahah"). */
const EXPRESSIVE_SPELLING = /(.)\1\1|^[aeiou]?(h+[aeiou]+){2,}h*$/;
const DOUBLED_FINAL_VOWEL = /([aeou])\1$/;

/** The probability that the typed letters are meant as they are, though they spell no known word. */
export function getUnknownWordProbability(
  context: SentenceContext,
  typed: TypedWord,
  matches: readonly PrefixMatch[],
): number {
  const exactPrefix = matches.find((match) => match.distance === 0);
  const prefixProbability = exactPrefix
    ? context.ngrams.getRangeProbability(exactPrefix.position)
    : 0;
  return (
    context.ngrams.unigramWeight * getNewWordFrequency(context, typed) +
    TRUNCATION_RATE * prefixProbability
  );
}

function getNewWordFrequency(context: SentenceContext, { key, casing }: TypedWord): number {
  const spellingProbability =
    getKeyProbability(context.model.letterCosts, key) ** LETTER_MODEL_WEIGHT;
  const capitalizedRate = context.isSentenceStart ? UNKNOWN_FIRST_WORD_RATE : UNKNOWN_NAME_RATE;
  const acronymFrequency =
    casing === 'upper' ? UNKNOWN_ACRONYM_RATE / ALPHABET_SIZE ** key.length : 0;
  return (
    (casing === 'capitalized' ? capitalizedRate : UNKNOWN_WORD_RATE) * spellingProbability +
    acronymFrequency
  );
}

/** Returns the best of the ranked `corrections` if it is close, likely and far ahead of the next. */
export function selectConfidentCorrection(
  context: SentenceContext,
  typed: TypedWord,
  corrections: readonly RankedCandidate[],
  minProbability: number,
): Candidate | undefined {
  if (corrections.length === 0 || MAX_NETWORK_FACTOR * corrections[0].probability < minProbability)
    return undefined;
  const [{ candidate, probability }, runnerUp] = rerankCandidates(
    context,
    corrections,
    RERANKED_COUNT,
  );
  const isConfident =
    candidate.distance <= MAX_AUTOCORRECT_DISTANCE &&
    probability >= minProbability &&
    probability >= MIN_AUTOCORRECT_RATIO * (runnerUp?.probability ?? 0);
  return isConfident && !isExpressiveSpelling(typed, candidate) ? candidate : undefined;
}

function isExpressiveSpelling({ key }: TypedWord, correction: Candidate): boolean {
  return (
    EXPRESSIVE_SPELLING.test(key) ||
    (DOUBLED_FINAL_VOWEL.test(key) && getWordKey(correction.spellings[0].form) === key.slice(0, -1))
  );
}
