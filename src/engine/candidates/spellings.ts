import type { Lexicon, Word } from '../dictionary/lexicon';
import { keepsTypedHyphens, type TypedWord } from '../typed-word';
import { findUnhyphenatedCompounds, restoreTypedCompound } from './compounds';

/** The words that have exactly the typed letters, with any diacritics, capitals and hyphens. */
export function findTypedSpellings(
  lexicon: Lexicon,
  typed: TypedWord,
  userSpellings: readonly Word[],
): Word[] {
  if (typed.text.endsWith('-')) return [];
  const spellings = lexicon
    .findSpellings(typed.key)
    .concat(userSpellings)
    .filter((word) => keepsTypedHyphens(typed, word.form));
  if (spellings.length > 0) return spellings;
  return typed.text.includes('-')
    ? [restoreTypedCompound(lexicon, typed)]
    : findUnhyphenatedCompounds(lexicon, typed);
}
