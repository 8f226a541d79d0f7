import { isLiteralCharacter } from '../../romanian/literals';
import { isJoiner, isLetter } from '../../romanian/words';

const CLOSING_PUNCTUATION = /^[.,!?;:…)\]}”»]/;
const WORD_START = /(?:^|[\s„“«([{])["'‘*–—-]?$/;
// An apostrophe may also start a word ('neața), so its quotation cannot outlast the sentence.
const OPEN_SINGLE_QUOTATION = /(?:^|[\s,:„“«"([{])['‘][^\s\d'‘’][^'‘’.!?\n]*$/;
const OPEN_DOUBLE_QUOTATION = /(?:^|[\s:([{])"[^\s"][^"\n]*$/;

/** Whether typing `character` finishes the word before it. */
export function isSeparator(character: string): boolean {
  return !isLetter(character) && !isJoiner(character) && !isLiteralCharacter(character);
}

/** Whether `character` is an apostrophe or straight quote that ends a quotation in `before`. */
export function closesQuotation(before: string, character: string): boolean {
  if (character === '"') return OPEN_DOUBLE_QUOTATION.test(before);
  return (character === "'" || character === '’') && OPEN_SINGLE_QUOTATION.test(before);
}

/** Whether `text` starts with punctuation that follows a word without a space. */
export function startsWithClosingPunctuation(text: string): boolean {
  return CLOSING_PUNCTUATION.test(text);
}

/** Whether a word can start after the text `before` without a space. */
export function isAtWordStart(before: string): boolean {
  return WORD_START.test(before.slice(-2));
}
