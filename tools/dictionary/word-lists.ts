import { readEnglishWords } from '../english-words';
import { readWordList } from '../word-list';

export interface WordLists {
  /** Chat spellings and loans, each with the least frequency that it is given. */
  readonly informalWords: ReadonlyMap<string, number>;
  /** English words, each with its assumed frequency in Romanian messages. */
  readonly englishWords: ReadonlyMap<string, number>;
  /** Lower-case words, and prefixes that end in `*`. */
  readonly offensivePatterns: readonly string[];
}

const CHAT_WORD_FREQUENCY = 3e-6;
const LOAN_FREQUENCY = 1.5e-6;

export function readWordLists(): WordLists {
  const withFrequency = (words: string[], frequency: number): [string, number][] =>
    words.map((word) => [word, frequency]);
  return {
    informalWords: new Map([
      ...withFrequency(readWordList('loans.txt'), LOAN_FREQUENCY),
      ...withFrequency(readWordList('chat.txt'), CHAT_WORD_FREQUENCY),
    ]),
    englishWords: readEnglishWords(),
    offensivePatterns: readWordList('offensive.txt').map((pattern) => pattern.toLowerCase()),
  };
}
