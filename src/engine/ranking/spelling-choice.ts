import { applyCasing } from '../../romanian/casing';
import type { Word } from '../dictionary/lexicon';
import { getFormLikelihood } from './form-likelihood';
import { scoreNextToken, scoreWithChooser, type SpellingQuery } from './spelling-evidence';

/*
 * score = ln(frequency) + CONTEXT_WEIGHT · logProbability
 *
 * logProbability is a weighted sum of the evidence below, fitted on held-out text with the
 * frequency term in place. The other terms already hold the frequency, so its weight is negative.
 */
const CONTEXT_WEIGHT = 1.5;
const FREQUENCY_WEIGHT = -0.8;
const TRIGRAM_WEIGHT = 0.5;
const NEXT_TOKEN_WEIGHT = 0.5;
const CHOOSER_WEIGHT = 2;
const TYPING_WEIGHT = 2.4;

/** Divides a score to give a log-probability on the scale of the other candidates. */
export const SCORE_TEMPERATURE = 3.8;

/** The lead, in nats, that a spelling needs over a typed form that is itself a word. */
export const REPLACEMENT_MARGIN = 1;
/** The lead that a name needs over the common word with the same letters. */
const CAPITALIZATION_MARGIN = 1.5;

export interface ScoredSpelling {
  readonly word: Word;
  /** The form in the typed letter case. */
  readonly text: string;
  readonly score: number;
}

/** Ranks words that share a key, best first. */
export function rankSpellings(spellings: readonly Word[], query: SpellingQuery): ScoredSpelling[] {
  if (spellings.length < 2) {
    return spellings.map((word) => ({
      word,
      text: applyCasing(word.form, query.typed.casing),
      score: 0,
    }));
  }
  const { context, typed } = query;
  const estimates = spellings.map((word) => context.estimateProbability(word));
  const chooserScores = scoreWithChooser(spellings, estimates, query);
  const nextTokenScores = scoreNextToken(spellings, query);
  return spellings
    .map((word, index) => {
      const text = applyCasing(word.form, typed.casing);
      const logProbability =
        FREQUENCY_WEIGHT * Math.log(word.frequency) +
        TRIGRAM_WEIGHT * Math.log(estimates[index]) +
        NEXT_TOKEN_WEIGHT * nextTokenScores[index] +
        CHOOSER_WEIGHT * chooserScores[index] +
        TYPING_WEIGHT * Math.log(getFormLikelihood(context, typed, word));
      let score = Math.log(word.frequency) + CONTEXT_WEIGHT * logProbability;
      if (text === typed.text) score += query.typedFormMargin;
      if (word.isProperNoun && typed.casing === 'lower') score -= CAPITALIZATION_MARGIN;
      return { word, text, score };
    })
    .sort((a, b) => b.score - a.score);
}
