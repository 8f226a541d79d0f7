import { MAX_TOKEN_LENGTH } from '../../contract/engine';
import { getWordKey } from '../../romanian/word-key';

/*
 * A lexicon entry is a word form as byte labels: its key, END_LABEL, the marks that turn the key
 * into the form, END_LABEL. In sorted order, all forms that start with the same plain letters are
 * adjacent, and the spellings of exactly those letters come first.
 */

export const END_LABEL = 0;

const DIACRITIC_MARK = 0;
const CIRCUMFLEX_A_MARK = 1;
const CAPITAL_MARK = 2;
const HYPHEN_BEFORE_MARK = 3;
const MARK_KIND_COUNT = 4;

export const MAX_ENTRY_LENGTH = MAX_TOKEN_LENGTH * MARK_KIND_COUNT + 2;

const END = String.fromCharCode(END_LABEL);
const ENCODABLE_FORM = /^[a-zăâîșț]+(-[a-zăâîșț]+)*$/i;
const MARKED_LETTERS: Readonly<Record<string, string>> = { a: 'ă', i: 'î', s: 'ș', t: 'ț' };

export function isEncodableForm(form: string): boolean {
  return form.length <= MAX_TOKEN_LENGTH && ENCODABLE_FORM.test(form);
}

/** Returns the entry's labels as the character codes of a string. */
export function encodeEntry(form: string): string {
  const key = getWordKey(form);
  const lowerCaseForm = form.toLowerCase();
  const marks: number[] = [];
  // Positions count from the end, so that words with the same inflections share graph nodes.
  let distanceFromEnd = key.length - 1;
  const addMark = (kind: number): number =>
    marks.push(1 + distanceFromEnd * MARK_KIND_COUNT + kind);

  for (let index = 0; index < form.length; index++) {
    const letter = lowerCaseForm[index];
    if (letter === '-') {
      addMark(HYPHEN_BEFORE_MARK);
      continue;
    }
    if (letter > 'z') addMark(letter === 'â' ? CIRCUMFLEX_A_MARK : DIACRITIC_MARK);
    if (letter !== form[index]) addMark(CAPITAL_MARK);
    distanceFromEnd--;
  }
  return [key, END, String.fromCharCode(...marks), END].join('');
}

export function decodeEntry(labels: readonly number[]): string {
  const keyLength = labels.indexOf(END_LABEL);
  const letters: string[] = [];
  for (let index = 0; index < keyLength; index++) letters.push(String.fromCharCode(labels[index]));
  for (let index = keyLength + 1; index < labels.length - 1; index++) {
    const mark = labels[index] - 1;
    const position = keyLength - 1 - Math.floor(mark / MARK_KIND_COUNT);
    letters[position] = applyMark(letters[position], mark % MARK_KIND_COUNT);
  }
  return letters.join('');
}

function applyMark(letter: string, kind: number): string {
  if (kind === DIACRITIC_MARK) return MARKED_LETTERS[letter];
  if (kind === CIRCUMFLEX_A_MARK) return 'â';
  return kind === CAPITAL_MARK ? letter.toUpperCase() : `-${letter}`;
}
