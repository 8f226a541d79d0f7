import { crc32 } from 'node:zlib';
import { SENTENCE_BOUNDARY, tokenize } from '../../src/romanian/tokenizer';
import { readCorpus } from '../corpus/read-corpus';
import type { Source } from '../corpus/sources';

const SEEN_FILTER_BYTE_COUNT = 2 ** 26;
const HTML_ENTITY = /&#?\w+;|\bnbsp\b/g;

/**
 * Calls `onTokens` once for each distinct sentence of `sources`. Repeats are found with a hash
 * filter of fixed size, which never passes one and drops a small share of new sentences.
 */
export async function readTokens(
  sources: readonly Source[],
  onTokens: (tokens: string[], source: Source) => void,
  onRead: (byteCount: number) => void,
): Promise<void> {
  const seenFilter = new Uint8Array(SEEN_FILTER_BYTE_COUNT);
  const markAsSeen = (text: string): boolean => {
    const hash = crc32(text);
    const index = (hash >>> 3) % SEEN_FILTER_BYTE_COUNT;
    const mask = 1 << (hash & 7);
    const isNew = (seenFilter[index] & mask) === 0;
    seenFilter[index] |= mask;
    return isNew;
  };
  for (const source of sources) {
    await readCorpus(
      source.path,
      ({ text }) => {
        if (markAsSeen(text)) onTokens(tokenize(text.replace(HTML_ENTITY, ' ')), source);
      },
      onRead,
    );
  }
}

export function isSentenceInitial(tokens: readonly string[], index: number): boolean {
  return tokens[index - 1] === SENTENCE_BOUNDARY;
}
