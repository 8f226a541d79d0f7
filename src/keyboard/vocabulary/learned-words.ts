import { MAX_TOKEN_LENGTH } from '../../contract/engine';
import { normalizeLetters } from '../../romanian/letters';
import { foldWord, isLetter, isWord } from '../../romanian/words';
import {
  createWordIndex,
  findEntry,
  insertEntry,
  removeEntry,
  type IndexedWord,
  type WordIndex,
} from './word-index';

export interface LearnedWord extends IndexedWord {
  /** How many times the word was typed and kept. */
  readonly count: number;
  readonly lastUsed: number;
  readonly createdAt: number;
}

export interface LearnedWords {
  readonly learned: WordIndex<LearnedWord>;
  /** Words kept once. They have their own cap, so typos never evict a learned word. */
  readonly seenOnce: WordIndex<LearnedWord>;
}

type Tier = keyof LearnedWords;

const CAPACITIES: Readonly<Record<Tier, number>> = { learned: 2000, seenOnce: 300 };

export const NO_LEARNED_WORDS: LearnedWords = { learned: [], seenOnce: [] };

export function createLearnedWords(words: readonly LearnedWord[]): LearnedWords {
  const index = createWordIndex(words);
  const selectTier = (tier: Tier): WordIndex<LearnedWord> =>
    evictOldest(
      index.filter((word) => getTier(word) === tier),
      CAPACITIES[tier],
    );
  return { learned: selectTier('learned'), seenOnce: selectTier('seenOnce') };
}

export function isLearnableForm(form: string): boolean {
  return (
    form.length > 1 &&
    form.length <= MAX_TOKEN_LENGTH &&
    isWord(form) &&
    isLetter(form.slice(-1)) &&
    form === normalizeLetters(form)
  );
}

export function findWord(words: LearnedWords, form: string): LearnedWord | undefined {
  return findEntry(words.learned, form) ?? findEntry(words.seenOnce, form);
}

export function countWord(words: LearnedWords, form: string, time: number): LearnedWords {
  const { count, createdAt } = findWord(words, form) ?? { count: 0, createdAt: time };
  return putWord(words, { form, key: foldWord(form), count: count + 1, lastUsed: time, createdAt });
}

export function uncountWord(words: LearnedWords, form: string): LearnedWords {
  const word = findWord(words, form);
  if (word === undefined || word.count === 1) return removeWord(words, form);
  return putWord(words, { ...word, count: word.count - 1 });
}

export function removeWord({ learned, seenOnce }: LearnedWords, form: string): LearnedWords {
  return { learned: removeEntry(learned, form), seenOnce: removeEntry(seenOnce, form) };
}

function putWord(words: LearnedWords, word: LearnedWord): LearnedWords {
  const otherWords = removeWord(words, word.form);
  const tier = getTier(word);
  const index = insertEntry(evictOldest(otherWords[tier], CAPACITIES[tier] - 1), word);
  return { ...otherWords, [tier]: index };
}

function getTier({ count }: LearnedWord): Tier {
  return count >= 2 ? 'learned' : 'seenOnce';
}

function evictOldest(index: WordIndex<LearnedWord>, capacity: number): WordIndex<LearnedWord> {
  if (index.length <= capacity) return index;
  if (index.length > capacity + 1) {
    const newestFirst = index.slice().sort((first, second) => second.lastUsed - first.lastUsed);
    return createWordIndex(newestFirst.slice(0, capacity));
  }
  // One eviction happens within a keystroke, which has no time for a sort.
  const oldestWord = index.reduce((oldest, word) =>
    word.lastUsed < oldest.lastUsed ? word : oldest,
  );
  return removeEntry(index, oldestWord.form);
}
