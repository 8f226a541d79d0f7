import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { readCorpus, type Sentence } from './read-corpus';

const CLEAN = '1\tron\tȘtiu că ții la mine.\n2\tron\tA zis "da" în șoaptă.\n';
const EXPECTED = [
  { id: '1', text: 'Știu că ții la mine.' },
  { id: '2', text: 'A zis "da" în șoaptă.' },
];

async function readContents(
  contents: string | Uint8Array,
  name = 'corpus.tsv',
): Promise<Sentence[]> {
  const sentences: Sentence[] = [];
  await readCorpus(path.join(createTemporaryDirectory({ [name]: contents }), name), (sentence) =>
    sentences.push(sentence),
  );
  return sentences;
}

it.each([
  ['nothing unusual', CLEAN],
  ['CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN.replaceAll('\n', '\r')],
  ['no final line end', CLEAN.trimEnd()],
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['a header', `ID\tLanguage\tText\n${CLEAN}`],
  ['blank rows', `\n\t\t\n${CLEAN} \n`],
  ['an empty last column', CLEAN.replaceAll('\n', '\t\n')],
  ['cedillas', CLEAN.replace('Ș', '\u015e').replace('ț', '\u0163')],
  ['decomposed letters', CLEAN.normalize('NFD')],
  ['other language codes for Romanian', CLEAN.replace('ron', 'RON').replace('ron', 'ro-RO')],
  ['rows in other languages', `${CLEAN}3\teng\tSee you.\n`],
  ['spreadsheet quoting', CLEAN.replace('A zis "da" în șoaptă.', '"A zis ""da"" în șoaptă."')],
])('reads a file with %s', async (_, contents) => {
  expect(await readContents(contents)).toEqual(EXPECTED);
});

it('reads a gzipped file', async () => {
  expect(await readContents(gzipSync(CLEAN), 'corpus.tsv.gz')).toEqual(EXPECTED);
});

it.each([
  [`${CLEAN}3\tron\n`, /corpus\.tsv:3: expected 3 tab-separated fields/],
  [`${CLEAN}3\tVin acum.\tron\n`, /corpus\.tsv:3: expected a language code/],
  [`${CLEAN}\tron\tVin acum.\n`, /corpus\.tsv:3: the id/],
  [`${CLEAN}3\tron\t${'a'.repeat(200_000)}`, /corpus\.tsv: line 3 exceeds 100000 characters/],
  [Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /corpus\.tsv: .*utf-8/],
])('names the file and the cause of malformed input %#', async (contents, message) => {
  await expect(readContents(contents)).rejects.toThrow(message);
});

it('rejects a truncated gzip file', async () => {
  await expect(readContents(gzipSync(CLEAN).subarray(0, 30), 'corpus.tsv.gz')).rejects.toThrow(
    'unexpected end of file',
  );
});
