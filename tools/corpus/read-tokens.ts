import { SENTENCE_BOUNDARY, tokenize } from '../../src/romanian/tokenizer';
import { sum } from '../collections';
import { readCorpus, type Sentence } from './read-corpus';
import type { Source } from './sources';

export interface Corpus {
  readonly sources: readonly Source[];
  /** Selects the sentences that training must not see. */
  readonly isExcluded: (source: Source, sentence: Sentence) => boolean;
}

/** Receives the completed fraction of a step, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const LOWER_CASE_START = /^\p{Ll}/u;
const HTML_ENTITY = /&#?\w+;/g;

/** Streams the tokens of every training sentence. */
export async function readTrainingTokens(
  { sources, isExcluded }: Corpus,
  onTokens: (tokens: string[], source: Source) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const totalByteCount = countSourceBytes(sources);
  let readByteCount = 0;
  for (const source of sources) {
    await readCorpus(
      source.path,
      (sentence) => {
        if (!isExcluded(source, sentence))
          onTokens(tokenize(sentence.text.replace(HTML_ENTITY, ' ')), source);
      },
      (byteCount) => {
        readByteCount += byteCount;
        onProgress(readByteCount / totalByteCount);
      },
    );
  }
}

export function countSourceBytes(sources: readonly Source[]): number {
  return sum(sources.map((source) => source.byteCount));
}

/** False for a sentence's first word, and for text that is written without capitals. */
export function showsOwnCase(tokens: readonly string[], index: number): boolean {
  return tokens[index - 1] !== SENTENCE_BOUNDARY && !LOWER_CASE_START.test(tokens[1]);
}
