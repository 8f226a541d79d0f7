import { applyCasing } from '../../romanian/casing';
import { isMarker } from '../../romanian/tokenizer';
import { getWordKey } from '../../romanian/word-key';
import type { Lexicon, Word } from '../dictionary/lexicon';
import type { SentenceContext } from '../model/sentence-context';
import type { TypedWord } from '../typed-word';
import { getFormLikelihood } from './form-likelihood';
import { P } from '../tuning';

/*
 * score = ln(frequency) + CONTEXT_WEIGHT · logProbability
 *
 * logProbability is a weighted sum of the evidence below, fitted on held-out text with the
 * frequency term in place. The other terms already hold the frequency, so its weight is negative.
 */
const CONTEXT_WEIGHT = 1.5;
const FREQUENCY_WEIGHT = P('wF', -0.8);
const PRECEDING_WORDS_WEIGHT = P('wL', 0.4);
const FOLLOWING_WORD_WEIGHT = P('wR', 0.45);
const NETWORK_WEIGHT = P('wN', 2);
const TYPING_WEIGHT = P('wT', 2.4);

/** Divides a score to give a calibrated log-probability. */
export const SCORE_TEMPERATURE = P('temp', 3.6);

/** The lead, in nats, that a spelling needs over a typed form that is itself a word. */
export const REPLACEMENT_MARGIN = 1;
/** The lead that a name needs over the common word with the same letters. */
const CAPITALIZATION_MARGIN = P('capM', 9);
/** The network scores only the spellings that the trigrams give this share of the best one. */
const MIN_PLAUSIBLE_SHARE = P('plaus', 1e-3);
const IMPLAUSIBLE_LOG_PROBABILITY = P('implaus', -12);

export interface SpellingQuery {
  readonly context: SentenceContext;
  readonly typed: TypedWord;
  /** Nothing, the next token, or the next word and the punctuation marker after it. */
  readonly followingTokens: readonly string[];
  /** Added to the score of the spelling that equals the typed text. */
  readonly typedFormMargin: number;
}

export interface ScoredSpelling {
  readonly word: Word;
  /** The form in the typed letter case. */
  readonly text: string;
  readonly score: number;
}

/** Ranks words that share a key, best first. */
export function rankSpellings(spellings: readonly Word[], query: SpellingQuery): ScoredSpelling[] {
  const { context, typed } = query;
  if (spellings.length < 2)
    return spellings.map((word) => ({
      word,
      text: applyCasing(word.form, typed.casing),
      score: 0,
    }));

  const estimates = spellings.map((word) => context.estimateProbability(word));
  const nextToken = query.followingTokens.at(0);
  const nextEntries = nextToken && findPossibleEntries(context.model.lexicon, nextToken);
  const getNetworkLogProbability = scoreWithNetwork(spellings, estimates, query);
  return spellings
    .map((word, index) => {
      const text = applyCasing(word.form, typed.casing);
      const logProbability =
        FREQUENCY_WEIGHT * Math.log(word.frequency) +
        PRECEDING_WORDS_WEIGHT * Math.log(estimates[index]) +
        FOLLOWING_WORD_WEIGHT *
          Math.log(nextEntries ? context.estimateProbabilityAfter(word, nextEntries) : 1) +
        NETWORK_WEIGHT * getNetworkLogProbability(index) +
        TYPING_WEIGHT * Math.log(getFormLikelihood(context, typed, word));
      const margin = text === typed.text ? query.typedFormMargin : 0;
      const capitalMargin =
        word.isProperNoun && typed.casing === 'lower' ? CAPITALIZATION_MARGIN : 0;
      return {
        word,
        text,
        score: Math.log(word.frequency) + CONTEXT_WEIGHT * logProbability + margin - capitalMargin,
      };
    })
    .sort((a, b) => b.score - a.score);
}

/** The network ignores case, so a name and a common word share its score as the trigrams do. */
function scoreWithNetwork(
  spellings: readonly Word[],
  estimates: readonly number[],
  { context, typed, followingTokens }: SpellingQuery,
): (index: number) => number {
  const minEstimate = MIN_PLAUSIBLE_SHARE * Math.max(...estimates);
  const lowerCaseForms = spellings.map((word) => word.lowerCaseForm);
  const estimatesByForm = new Map<string, number>();
  lowerCaseForms.forEach((form, index) => {
    if (estimates[index] >= minEstimate)
      estimatesByForm.set(form, (estimatesByForm.get(form) ?? 0) + estimates[index]);
  });
  const forms = [...estimatesByForm.keys()];
  const logProbabilities = context.model.network.scoreForms({
    precedingTokens: context.tokens,
    forms,
    isCapitalized: typed.casing !== 'lower',
    followingTokens,
  });

  return (index) => {
    const formEstimate = estimatesByForm.get(lowerCaseForms[index]);
    if (formEstimate === undefined) return IMPLAUSIBLE_LOG_PROBABILITY;
    return (
      logProbabilities[forms.indexOf(lowerCaseForms[index])] +
      Math.log(estimates[index] / formEstimate)
    );
  };
}

/** The entries that `token` may stand for, since its own diacritics may yet change. */
function findPossibleEntries(lexicon: Lexicon, token: string): number[] {
  const spellings = isMarker(token) ? [] : lexicon.findSpellings(getWordKey(token));
  return spellings.length > 0
    ? spellings.map(({ entry }) => entry)
    : [lexicon.findTokenEntry(token, false)];
}
