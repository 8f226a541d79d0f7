import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isEncodableForm } from '../src/engine/dictionary/entry';
import { normalizeLetters } from '../src/romanian/letters';
import { InputError } from './command';
import { WORD_LIST_DIRECTORY } from './paths';

/** Reads a file of data/words: one word a line, or one prefix that ends in `*`. */
export function readWordList(name: string): string[] {
  const filePath = path.join(WORD_LIST_DIRECTORY, name);
  return normalizeLetters(readFileSync(filePath, 'utf8'))
    .split('\n')
    .flatMap((line, index) => {
      const word = line.trim();
      if (word === '') return [];
      if (isEncodableForm(word.replace(/-?\*$/, ''))) return word;
      throw new InputError(`${filePath}:${index + 1}: expected one word, found "${word}"`);
    });
}
