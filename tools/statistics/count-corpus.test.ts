import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { listSources } from '../corpus/sources';
import { countCorpus } from './count-corpus';
import { encodeCountFiles, readCountFiles, type CorpusCounts } from './count-files';
import { FIRST_WORD_ID, Vocabulary } from './vocabulary';

const LISTED_FORMS = new Set(['hai', 'la', 'mare', 'munte', 'azi', 'vin', 'brad', 'Brad']);

async function countSentences(...sentences: string[]): Promise<CorpusCounts> {
  const rows = sentences.map((text, index) => `${index}\tron\t${text}\n`);
  const sources = await listSources(createTemporaryDirectory({ 'corpus.tsv': rows.join('') }));
  return countCorpus(sources, LISTED_FORMS, () => {});
}

function listTrigrams({ words, ngrams: { trigrams } }: CorpusCounts): string[] {
  const { forms } = new Vocabulary(words);
  return [...trigrams.words[0].keys()].map((row) =>
    trigrams.words.map((column) => forms[column[row]]).join(' '),
  );
}

it('keeps only the trigrams that several sentences share', async () => {
  expect(listTrigrams(await countSentences('Hai azi la mare', 'Vin azi la mare'))).toEqual([
    'azi la mare',
  ]);
});

it('keeps no trigram that one sentence repeats', async () => {
  expect(listTrigrams(await countSentences('Hai la mare hai la mare hai la mare'))).toEqual([]);
});

it('counts a duplicated sentence once', async () => {
  expect(listTrigrams(await countSentences('Hai la munte', 'Hai la munte'))).toEqual([]);
});

it('learns no lower-case name from text without capitals', async () => {
  const { words, ngrams } = await countSentences('Hai la Brad', 'hai azi la brad', 'Vin la Brad');
  expect(ngrams.unigrams.counts.at(-1)?.[FIRST_WORD_ID + words.indexOf('Brad')]).toBe(3);
});

it('reads back the counts that it wrote', async () => {
  const counts = await countSentences('Hai azi la mare.', 'Vin azi la mare.');
  expect(readCountFiles(createTemporaryDirectory(encodeCountFiles(counts)))).toEqual(counts);
});
