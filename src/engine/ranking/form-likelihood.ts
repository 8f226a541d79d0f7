import type { Word } from '../dictionary/lexicon';
import type { SentenceContext } from '../model/sentence-context';
import { keepsTypedDiacritics, type TypedWord } from '../typed-word';

const OMITTED_HYPHEN_LIKELIHOOD = 0.2;
const OMITTED_CAPITAL_LIKELIHOOD = 0.3;
const LOWER_CASE_ACRONYM_LIKELIHOOD = 0.01;
const CAPITALIZED_COMMON_WORD_LIKELIHOOD = 0.03;
const WRONG_DIACRITIC_LIKELIHOOD = 0.002;

/** P(the typed capitals, diacritics and hyphens | the user means `word`). */
export function getFormLikelihood(context: SentenceContext, typed: TypedWord, word: Word): number {
  let likelihood = keepsTypedDiacritics(typed, word.form) ? 1 : WRONG_DIACRITIC_LIKELIHOOD;
  if (typed.casing === 'lower') {
    if (word.isProperNoun)
      likelihood *=
        word.form === word.form.toUpperCase()
          ? LOWER_CASE_ACRONYM_LIKELIHOOD
          : OMITTED_CAPITAL_LIKELIHOOD;
  } else if (typed.casing === 'capitalized' && !word.isProperNoun && !context.isSentenceStart) {
    likelihood *= CAPITALIZED_COMMON_WORD_LIKELIHOOD;
  }
  const hyphenIndex = word.form.indexOf('-');
  if (hyphenIndex >= 0 && hyphenIndex < typed.text.length && !typed.text.includes('-'))
    likelihood *= OMITTED_HYPHEN_LIKELIHOOD;
  return likelihood;
}
