import { isMarker } from '../../romanian/tokenizer';
import { getWordKey } from '../../romanian/word-key';
import type { Word } from '../dictionary/lexicon';
import type { SentenceContext } from '../model/sentence-context';
import type { TypedWord } from '../typed-word';

/** The chooser scores only the spellings that the trigrams give this share of the best one. */
const MIN_PLAUSIBLE_SHARE = 1e-3;
const IMPLAUSIBLE_LOG_PROBABILITY = -12;

export interface SpellingQuery {
  readonly context: SentenceContext;
  readonly typed: TypedWord;
  /** Nothing, the next token, or the next word and the punctuation marker after it. */
  readonly followingTokens: readonly string[];
  /** Added to the score of the spelling that equals the typed text. */
  readonly typedFormMargin: number;
}

/**
 * The form chooser's log-probability for each spelling. It ignores case, so a name and a common
 * word share its score in proportion to their trigram `estimates`.
 */
export function scoreWithChooser(
  spellings: readonly Word[],
  estimates: readonly number[],
  { context, typed, followingTokens }: SpellingQuery,
): number[] {
  const minEstimate = MIN_PLAUSIBLE_SHARE * Math.max(...estimates);
  const estimatesByForm = new Map<string, number>();
  spellings.forEach(({ lowerCaseForm }, index) => {
    if (estimates[index] < minEstimate) return;
    estimatesByForm.set(
      lowerCaseForm,
      (estimatesByForm.get(lowerCaseForm) ?? 0) + estimates[index],
    );
  });
  const forms = [...estimatesByForm.keys()];
  const logProbabilities = context.scoreForms({
    forms,
    isCapitalized: typed.casing !== 'lower',
    followingTokens,
  });

  return spellings.map(({ lowerCaseForm }, index) => {
    const formEstimate = estimatesByForm.get(lowerCaseForm);
    if (formEstimate === undefined) return IMPLAUSIBLE_LOG_PROBABILITY;
    return (
      logProbabilities[forms.indexOf(lowerCaseForm)] + Math.log(estimates[index] / formEstimate)
    );
  });
}

/** The trigram log-probability of the next token after each spelling, or 0 if there is none. */
export function scoreNextToken(
  spellings: readonly Word[],
  { context, followingTokens }: SpellingQuery,
): number[] {
  if (followingTokens.length === 0) return spellings.map(() => 0);
  const { lexicon } = context.model;
  const [token] = followingTokens;
  // The next word's own diacritics may yet change, so all its spellings count.
  const nextWords = isMarker(token) ? [] : lexicon.findSpellings(getWordKey(token));
  const nextEntries =
    nextWords.length > 0
      ? nextWords.map(({ entry }) => entry)
      : [lexicon.findTokenEntry(token, false)];
  return spellings.map((word) => Math.log(context.estimateProbabilityAfter(word, nextEntries)));
}
