import { MAX_TOKEN_LENGTH } from '../../contract/engine';
import { BARE_LETTERS } from '../../romanian/letters';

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

const ENCODABLE_FORM = /^[a-zăâîșț]+(-[a-zăâîșț]+)*$/i;
const MARKED_LETTERS: Readonly<Record<string, string>> = { a: 'ă', i: 'î', s: 'ș', t: 'ț' };

export function isEncodableForm(form: string): boolean {
  return form.length <= MAX_TOKEN_LENGTH && ENCODABLE_FORM.test(form);
}

/** Returns the entry's labels as the character codes of a string. */
export function encodeEntry(form: string): string {
  const lowerCaseForm = form.toLowerCase();
  const keyLabels: number[] = [];
  const markLabels: number[] = [];
  // Positions count from the end, so that words with the same inflections share graph nodes.
  for (let index = form.length - 1; index >= 0; index--) {
    const letter = lowerCaseForm[index];
    if (letter === '-') continue;
    const firstMark = 1 + keyLabels.length * MARK_KIND_COUNT;
    const isMarked = letter > 'z';
    if (isMarked)
      markLabels.push(firstMark + (letter === 'â' ? CIRCUMFLEX_A_MARK : DIACRITIC_MARK));
    if (letter !== form[index]) markLabels.push(firstMark + CAPITAL_MARK);
    if (index > 0 && form[index - 1] === '-') markLabels.push(firstMark + HYPHEN_BEFORE_MARK);
    keyLabels.push((isMarked ? BARE_LETTERS[letter] : letter).charCodeAt(0));
  }
  return String.fromCharCode(...keyLabels.reverse(), END_LABEL, ...markLabels, END_LABEL);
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
