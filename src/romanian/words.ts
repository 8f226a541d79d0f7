import { stripDiacritics } from './letters';

// Combining marks and Latin letters. \p{L} is several times slower in an interpreted RegExp.
const LETTERS = '\\u0300-\\u036fa-zA-ZÀ-ÖØ-öø-ɏ';
const JOINERS = "'’-";

const LETTER = new RegExp(`^[${LETTERS}]$`);
const WORD = new RegExp(`^[${LETTERS}][${LETTERS}${JOINERS}]*$`);
const WORD_CONTINUATION = new RegExp(`^(?:[${JOINERS}]?[${LETTERS}])*`);

export function isLetter(character: string): boolean {
  return LETTER.test(character);
}

/** Whether `character` is a hyphen or an apostrophe, which may join the parts of a word. */
export function isJoiner(character: string): boolean {
  return character.length === 1 && JOINERS.includes(character);
}

export function isWord(text: string): boolean {
  return WORD.test(text);
}

/** Returns the letters and joiners that end `text`, from their first letter. */
export function getTrailingWord(text: string): string {
  let start = text.length;
  for (let index = text.length - 1; index >= 0; index--) {
    if (isLetter(text[index])) start = index;
    else if (!isJoiner(text[index])) break;
  }
  return text.slice(start);
}

/** Returns the start of `text` that would continue a word placed directly before it. */
export function getWordContinuation(text: string): string {
  return WORD_CONTINUATION.exec(text)?.[0] ?? '';
}

/** Returns the key under which spellings that differ in case or diacritics compare equal. */
export function foldWord(word: string): string {
  return stripDiacritics(word.toLowerCase());
}
