import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { COUNT_GROUPS } from './count-groups';
import type { NgramCounts } from './ngram-counts';

/*
 * words.txt.gz has one word a line, in the order of their ids. ngrams.bin.gz has little-endian
 * 32-bit integers: the unigram, bigram and trigram row counts, then the columns of NgramCounts
 * in their declared order.
 */
const WORDS_FILE_NAME = 'words.txt.gz';
const NGRAMS_FILE_NAME = 'ngrams.bin.gz';

export interface CorpusCounts {
  readonly words: readonly string[];
  /** The groups are COUNT_GROUPS. */
  readonly ngrams: NgramCounts;
}

/** Returns the contents of each file, by name. */
export function encodeCountFiles({ words, ngrams }: CorpusCounts): Record<string, Uint8Array> {
  const { unigrams, bigrams, trigrams } = ngrams;
  const columns = [
    [Uint32Array.from([unigrams, bigrams, trigrams], (table) => table.counts[0].length)],
    unigrams.counts,
    unigrams.continuationCounts,
    unigrams.contextTotals,
    bigrams.words,
    bigrams.counts,
    bigrams.continuationCounts,
    trigrams.words,
    trigrams.counts,
  ].flat();
  const bytes = Buffer.concat(columns.map((column) => new Uint8Array(column.buffer)));
  return {
    [WORDS_FILE_NAME]: gzipSync(words.map((word) => `${word}\n`).join('')),
    [NGRAMS_FILE_NAME]: gzipSync(bytes),
  };
}

export function readCountFiles(directory: string): CorpusCounts {
  const readFile = (name: string): Buffer => gunzipSync(readFileSync(path.join(directory, name)));
  const values = new Uint32Array(new Uint8Array(readFile(NGRAMS_FILE_NAME)).buffer);
  const [unigramCount, bigramCount, trigramCount] = values;
  let offset = 3;
  const readColumns = (
    rowCount: number,
    columnCount: number = COUNT_GROUPS.length,
  ): Uint32Array[] =>
    Array.from({ length: columnCount }, () => {
      offset += rowCount;
      return values.subarray(offset - rowCount, offset);
    });

  return {
    words: readFile(WORDS_FILE_NAME).toString().split('\n').slice(0, -1),
    ngrams: {
      unigrams: {
        counts: readColumns(unigramCount),
        continuationCounts: readColumns(unigramCount),
        contextTotals: readColumns(unigramCount),
      },
      bigrams: {
        words: readColumns(bigramCount, 2),
        counts: readColumns(bigramCount),
        continuationCounts: readColumns(bigramCount),
      },
      trigrams: { words: readColumns(trigramCount, 3), counts: readColumns(trigramCount) },
    },
  };
}
