import { capitalize } from '../../src/romanian/casing';
import type { WordCounts } from './word-counts';

// A token's id is twice its word's number, plus 1 if it has a capital. Word numbers follow the
// order of the counts from 1, and 0 stands for a word that counting dropped.

export function createTokenEncoder(counts: WordCounts): (token: string) => number {
  const numberByWord = new Map([...counts.byWord.keys()].map((word, index) => [word, index + 1]));
  return (token) => {
    const word = token.toLowerCase();
    return 2 * (numberByWord.get(word) ?? 0) + (word === token ? 0 : 1);
  };
}

/** Caches `computeValue` by token id, which is several times faster than a Map by text. */
export function memoizeByTokenId<Value>(
  counts: WordCounts,
  computeValue: (token: string) => Value,
): (tokenId: number) => Value {
  const words = ['', ...counts.byWord.keys()];
  const values = new Array<Value | undefined>(2 * words.length).fill(undefined);
  return (tokenId) => {
    const cachedValue = values[tokenId];
    if (cachedValue !== undefined) return cachedValue;
    const word = words[tokenId >> 1];
    const value = computeValue(tokenId % 2 === 1 ? capitalize(word) : word);
    values[tokenId] = value;
    return value;
  };
}

export function getLowerCaseId(tokenId: number): number {
  return tokenId & ~1;
}
