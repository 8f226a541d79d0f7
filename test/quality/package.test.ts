import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { openLanguageModel } from '../../src/engine/model/language-model';
import { getWordKey } from '../../src/romanian/word-key';
import { DICTIONARY_PATH, MANIFEST_PATH } from '../../tools/paths';

const { buffer } = new Uint8Array(readFileSync(DICTIONARY_PATH));
const { lexicon } = openLanguageModel(buffer);

function findWord(form: string) {
  return lexicon.findSpellings(getWordKey(form)).find((word) => word.form === form);
}

it('is at most 20 MB', () => {
  expect(buffer.byteLength).toBeLessThanOrEqual(20_000_000);
});

it('has over 1.5 million forms, as its manifest says', () => {
  expect(lexicon.entryCount).toBeGreaterThan(1_500_000);
  expect(JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')).entryCount).toBe(lexicon.entryCount);
});

it.each(['mergem', 'lucrăm', 'împăduriseră', 'ți-ar', 'le-ați', 'dacă-mi', 'să-și', 'sushi'])(
  'contains %s',
  (form) => {
    expect(findWord(form)).toMatchObject({ form, isProperNoun: false, isForeign: false });
  },
);

it('marks proper nouns', () => {
  expect(findWord('Timișoara')?.isProperNoun).toBe(true);
});

it('does not make a word of "si"', () => {
  expect(findWord('si')).toBeUndefined();
});
