import { stripDiacritics } from './letters';

/** The lower-case plain letters that all spellings of a word share: "sau" for "Său" and "s-au". */
export function getWordKey(word: string): string {
  return stripDiacritics(word.toLowerCase()).replaceAll('-', '');
}
