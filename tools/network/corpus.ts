import { tokenize } from '../../src/romanian/tokenizer';
import { sum } from '../collections';
import { readCorpus, type Sentence } from '../corpus/read-corpus';
import type { Source } from '../corpus/sources';

export interface Corpus {
  readonly sources: readonly Source[];
  /** Selects the sentences that training must not see. */
  readonly isHeldOut: (source: Source, sentence: Sentence) => boolean;
}

/** Receives the completed fraction of a step, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Streams the tokens of every training sentence. */
export async function readTrainingTokens(
  { sources, isHeldOut }: Corpus,
  onTokens: (tokens: string[], source: Source) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const totalByteCount = countSourceBytes(sources);
  let readByteCount = 0;
  for (const source of sources) {
    await readCorpus(
      source.path,
      (sentence) => {
        if (!isHeldOut(source, sentence)) onTokens(tokenize(sentence.text), source);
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

/** Conversation in idiomatic Romanian, which is what the keyboard should sound like. */
export function isInDomain(source: Source): boolean {
  return source.group === 'talk' && !/machine.translat/i.test(source.origin);
}
