import { MAX_TOKEN_LENGTH } from '../../contract/engine';
import {
  createWordIndex,
  findRow,
  formatRow,
  getForm,
  insertRow,
  removeRow,
  type WordIndex,
} from './word-index';

interface LearnedWord {
  readonly form: string;
  readonly createdAt: number;
  readonly lastUsed: number;
  /** How many times the word was typed and kept. */
  readonly count: number;
}

export interface LearnedWords {
  readonly learned: WordIndex;
  /** Words kept once. They have their own cap, so typos never evict a learned word. */
  readonly seenOnce: WordIndex;
}

const MAX_LEARNED_WORDS = 2000;
const MAX_WORDS_SEEN_ONCE = 300;

// Precomposed Latin letters, without the cedilla forms that the keyboard must never emit.
const LETTERS = 'a-zA-ZÀ-ÖØ-öø-ŝŠšŤ-ɏ';
const FORM = `[${LETTERS}][${LETTERS}'’-]{0,${MAX_TOKEN_LENGTH - 2}}[${LETTERS}]`;
const LEARNABLE_FORM = new RegExp(`^${FORM}$`);
const VALID_ROW = new RegExp(`^[^\\t]+\\t${FORM}\\t\\d+\\t\\d+\\t[1-9]\\d*$`);

export const NO_LEARNED_WORDS: LearnedWords = { learned: [], seenOnce: [] };

/** Skips the rows that are damaged. */
export function createLearnedWords(rows: readonly string[]): LearnedWords {
  const learned: string[] = [];
  const seenOnce: string[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (!VALID_ROW.test(row)) continue;
    if (isSeenOnce(row)) seenOnce.push(row);
    else learned.push(row);
  }
  return {
    learned: evictOldest(createWordIndex(learned), MAX_LEARNED_WORDS),
    seenOnce: evictOldest(createWordIndex(seenOnce), MAX_WORDS_SEEN_ONCE),
  };
}

export function formatWordRow({ form, createdAt, lastUsed, count }: LearnedWord): string {
  return [formatRow(form), Math.round(createdAt), Math.round(lastUsed), count].join('\t');
}

function parseWordRow(row: string): LearnedWord {
  const [, form, createdAt, lastUsed, count] = row.split('\t');
  return { form, createdAt: Number(createdAt), lastUsed: Number(lastUsed), count: Number(count) };
}

function isSeenOnce(row: string): boolean {
  return row.endsWith('\t1');
}

function getLastUsed(row: string): number {
  const end = row.lastIndexOf('\t');
  return Number(row.slice(row.lastIndexOf('\t', end - 1) + 1, end));
}

export function isLearnableForm(form: string): boolean {
  return LEARNABLE_FORM.test(form);
}

export function findWord(words: LearnedWords, form: string): LearnedWord | undefined {
  const row = findWordRow(words, form);
  return row === undefined ? undefined : parseWordRow(row);
}

/** Returns the learned words from index `start` to before `end`, in alphabetical order. */
export function listLearnedForms({ learned }: LearnedWords, start: number, end: number): string[] {
  return Array.from(new Set(learned.slice(start, end).map(getForm)));
}

export function countWord(words: LearnedWords, form: string, time: number): LearnedWords {
  const { count, createdAt } = findWord(words, form) ?? { count: 0, createdAt: time };
  return putWord(words, { form, createdAt, lastUsed: time, count: count + 1 });
}

export function uncountWord(words: LearnedWords, form: string): LearnedWords {
  const word = findWord(words, form);
  return word === undefined ? words : putWord(words, { ...word, count: word.count - 1 });
}

/** Reads every row, so that a word whose stored key is damaged can be deleted too. */
export function removeLearnedWord(words: LearnedWords, form: string): LearnedWords {
  const field = `\t${form}\t`;
  return { ...words, learned: words.learned.filter((row) => !row.includes(field)) };
}

function findWordRow({ learned, seenOnce }: LearnedWords, form: string): string | undefined {
  return findRow(learned, form) ?? findRow(seenOnce, form);
}

/** Replaces the word's row. A count of zero only removes it. */
function putWord(words: LearnedWords, word: LearnedWord): LearnedWords {
  const previousRow = findWordRow(words, word.form) ?? '';
  const learned = removeRow(words.learned, previousRow);
  const seenOnce = removeRow(words.seenOnce, previousRow);
  if (word.count === 0) return { learned, seenOnce };

  const row = formatWordRow(word);
  return isSeenOnce(row)
    ? { learned, seenOnce: insertRow(evictOldest(seenOnce, MAX_WORDS_SEEN_ONCE - 1), row) }
    : { seenOnce, learned: insertRow(evictOldest(learned, MAX_LEARNED_WORDS - 1), row) };
}

function evictOldest(index: WordIndex, capacity: number): WordIndex {
  if (index.length <= capacity) return index;
  if (index.length > capacity + 1) {
    const newestFirst = index
      .slice()
      .sort((first, second) => getLastUsed(second) - getLastUsed(first));
    return createWordIndex(newestFirst.slice(0, capacity));
  }
  // One eviction happens within a keystroke, which has no time for a sort.
  const times = index.map(getLastUsed);
  return removeRow(index, index[times.indexOf(Math.min(...times))]);
}
