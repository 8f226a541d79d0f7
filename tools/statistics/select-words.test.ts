import { expect, it } from 'vitest';
import { selectWords } from './select-words';

const LISTED_FORMS = new Set(['și', 'pentru', 'brad', 'Brad', 'guvernul', 'Iași', 'dacă']);

it.each([
  ['rejects a bare spelling of a listed word', { și: 1000, si: 100 }, ['și']],
  ['rejects a frequent misspelling', { pentru: 1000, pentu: 10 }, ['pentru']],
  ['admits a repeated loan', { sushi: 10, sashimi: 1 }, ['sushi']],
  ['admits a listed host with a clitic', { 'dacă-mi': 1 }, ['dacă-mi']],
  ['keeps a name beside the common word', { brad: 20, Brad: 10 }, ['brad', 'Brad']],
  ['folds a capitalized common word', { guvernul: 10, Guvernul: 20 }, ['guvernul']],
  ['folds a name written in lower case', { Iași: 20, iași: 10 }, ['Iași']],
])('%s', (_, counts, expected) => {
  const wordCounts = new Map(
    Object.entries(counts).map(([word, count]) => [word, { total: count, inner: count }]),
  );
  expect(selectWords(wordCounts, LISTED_FORMS)).toEqual(expected);
});
