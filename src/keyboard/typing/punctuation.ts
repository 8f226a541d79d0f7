import { isLiteralCharacter } from '../../romanian/literals';
import { getTrailingWord, isJoiner, isLetter } from '../../romanian/words';

const CLOSING_PUNCTUATION = /^[.,!?;:…)\]}”»]/;
const WORD_START = /(?:^|[\s„“«([{])["'*–—-]?$/;

/** Whether typing `character` finishes the word before it. */
export function isSeparator(character: string): boolean {
  return !isLetter(character) && !isJoiner(character) && !isLiteralCharacter(character);
}

/** Whether `character` is the apostrophe that ends 'word', and so is no part of the word. */
export function closesQuotedWord(before: string, character: string): boolean {
  return character === "'" && before.endsWith(`'${getTrailingWord(before)}`);
}

/** Whether `text` starts with punctuation that follows a word without a space. */
export function startsWithClosingPunctuation(text: string): boolean {
  return CLOSING_PUNCTUATION.test(text);
}

/** Whether a word can start after the text `before` without a space. */
export function isAtWordStart(before: string): boolean {
  return WORD_START.test(before.slice(-2));
}
