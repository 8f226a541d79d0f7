import { normalizeLetters } from '../../src/romanian/letters';
import { isHeldOut, readCorpus } from '../corpus/read-corpus';
import { readLineBatches } from '../corpus/read-lines';
import { isCorpusFileName } from '../corpus/sources';
import { PROJECT_CORPUS_PATH } from '../paths';

export async function readHeldOutSentences(): Promise<string[]> {
  const sentences: string[] = [];
  await readCorpus(PROJECT_CORPUS_PATH, (sentence) => {
    if (isHeldOut(sentence)) sentences.push(sentence.text);
  });
  return sentences;
}

/** Reads a corpus file (.tsv or .tsv.gz), or any other file as one sentence a line. */
export async function readSentences(filePath: string): Promise<string[]> {
  const sentences: string[] = [];
  if (isCorpusFileName(filePath)) {
    await readCorpus(filePath, ({ text }) => sentences.push(text));
  } else {
    for await (const lines of readLineBatches(filePath))
      sentences.push(...lines.map((line) => normalizeLetters(line.trim())));
  }
  return sentences.filter((sentence) => sentence !== '');
}
