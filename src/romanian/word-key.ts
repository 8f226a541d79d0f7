import { stripDiacritics } from './letters';

const MARK = /[^a-z]/;

/** The lower-case plain letters that all spellings of a word share: "sau" for "Său" and "s-au". */
export function getWordKey(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  // Most words have no mark, and without a JIT the test costs far less than the replacements.
  return MARK.test(lowerCaseWord)
    ? stripDiacritics(lowerCaseWord).replaceAll('-', '')
    : lowerCaseWord;
}
