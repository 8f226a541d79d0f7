import path from 'node:path';
import { isEncodableForm } from '../../src/engine/dictionary/entry';
import { normalizeLetters } from '../../src/romanian/letters';
import { InputError } from '../command';
import { readRows } from '../corpus/read-rows';
import { readEnglishWords } from '../english-words';
import { WORD_LIST_DIRECTORY } from '../paths';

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

export async function readWordLists(): Promise<WordLists> {
  const withFrequency = (words: string[], frequency: number): [string, number][] =>
    words.map((word) => [word, frequency]);
  return {
    informalWords: new Map([
      ...withFrequency(await readWordList('loans.txt'), LOAN_FREQUENCY),
      ...withFrequency(await readWordList('chat.txt'), CHAT_WORD_FREQUENCY),
    ]),
    englishWords: readEnglishWords(),
    offensivePatterns: (await readWordList('offensive.txt')).map((pattern) =>
      pattern.toLowerCase(),
    ),
  };
}

async function readWordList(name: string): Promise<string[]> {
  const words: string[] = [];
  await readRows(path.join(WORD_LIST_DIRECTORY, name), (fields) => {
    const word = normalizeLetters(fields.join(' '));
    if (!isEncodableForm(word.replace(/-?\*$/, '')))
      throw new InputError(`expected one word, found "${word}"`);
    words.push(word);
  });
  return words;
}
