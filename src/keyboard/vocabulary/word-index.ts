import { foldWord } from '../../romanian/words';

export interface IndexedWord {
  readonly form: string;
  /** `foldWord(form)`. */
  readonly key: string;
}

/** Sorted by `key`, so the words that share the longest prefix with a query are next to it. */
export type WordIndex<Word extends IndexedWord = IndexedWord> = readonly Word[];

// These bound the engine's work, however many words the index holds.
const MAX_PRECEDING_FORMS = 3;
const MAX_FOLLOWING_FORMS = 8;
const SHARED_PREFIX_LENGTH = 2;

export function createWordIndex<Word extends IndexedWord>(words: Iterable<Word>): WordIndex<Word> {
  const wordsByForm = new Map<string, Word>();
  for (const word of words) wordsByForm.set(word.form.toLowerCase(), word);
  return Array.from(wordsByForm.values()).sort(compareKeys);
}

export function insertEntry<Word extends IndexedWord>(
  index: WordIndex<Word>,
  word: Word,
): WordIndex<Word> {
  const words = index.slice();
  words.splice(findLowerBound(index, word.key), 0, word);
  return words;
}

export function removeEntry<Word extends IndexedWord>(
  index: WordIndex<Word>,
  form: string,
): WordIndex<Word> {
  const word = findEntry(index, form);
  if (word === undefined) return index;
  const words = index.slice();
  words.splice(index.indexOf(word), 1);
  return words;
}

/** Finds the word spelled like `form`, letter case aside. */
export function findEntry<Word extends IndexedWord>(
  index: WordIndex<Word>,
  form: string,
): Word | undefined {
  const key = foldWord(form);
  for (let position = findLowerBound(index, key); index[position]?.key === key; position++) {
    if (index[position].form.toLowerCase() === form.toLowerCase()) return index[position];
  }
  return undefined;
}

/** Returns the few forms that start most like `text`, case and diacritics aside. */
export function findSimilarForms(index: WordIndex, text: string): string[] {
  if (text === '' || index.length === 0) return [];
  const key = foldWord(text);
  const prefix = key.slice(0, SHARED_PREFIX_LENGTH);
  const position = findLowerBound(index, key);
  return index
    .slice(Math.max(0, position - MAX_PRECEDING_FORMS), position + MAX_FOLLOWING_FORMS)
    .filter((word) => word.key.startsWith(prefix))
    .map((word) => word.form);
}

function findLowerBound(index: WordIndex, key: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (index[middle].key < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function compareKeys(first: IndexedWord, second: IndexedWord): number {
  if (first.key === second.key) return 0;
  return first.key < second.key ? -1 : 1;
}
