import { hasDiacritic } from '../romanian/letters';
import { getWordKey } from '../romanian/word-key';
import { isEncodableForm } from './dictionary/entry';
import type { Lexicon } from './dictionary/lexicon';

/** Learning "daca" would stop the keyboard from ever writing "dacă" again. */
const COMMON_WORD_FREQUENCY = 1e-6;
const MIN_LEARNED_LENGTH = 2;

export function isLearnable(lexicon: Lexicon, text: string): boolean {
  if (text.length < MIN_LEARNED_LENGTH || !isEncodableForm(text)) return false;
  const lowerCaseText = text.toLowerCase();
  return !lexicon
    .findSpellings(getWordKey(text))
    .some(
      ({ lowerCaseForm, frequency }) =>
        lowerCaseForm === lowerCaseText ||
        (!hasDiacritic(text) && frequency >= COMMON_WORD_FREQUENCY),
    );
}
