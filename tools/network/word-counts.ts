import { readTrainingTokens, type Corpus, type ProgressListener } from '../corpus/read-tokens';
import { copyText, dropRarerHalf } from '../corpus/word-table';
import { isInDomain } from './relevance';

export interface Count {
  all: number;
  inDomain: number;
}

export interface WordCounts {
  /** By lower-case word or marker. */
  readonly byWord: ReadonlyMap<string, Count>;
  readonly total: Count;
}

const MAX_WORD_COUNT = 1_000_000;
const IN_DOMAIN_SHARE = 0.5;

/** Counts tokens in bounded memory, by dropping the rarest words whenever the table is full. */
export async function countWords(
  corpus: Corpus,
  onProgress: ProgressListener,
): Promise<WordCounts> {
  const byWord = new Map<string, Count>();
  const total = { all: 0, inDomain: 0 };
  await readTrainingTokens(
    corpus,
    (tokens, source) => {
      const inDomain = isInDomain(source) ? 1 : 0;
      // The opening boundary is context only.
      for (const token of tokens.slice(1)) {
        const word = token.toLowerCase();
        let count = byWord.get(word);
        if (!count) {
          count = { all: 0, inDomain: 0 };
          byWord.set(copyText(word), count);
        }
        count.all++;
        count.inDomain += inDomain;
        total.all++;
        total.inDomain += inDomain;
      }
      if (byWord.size > MAX_WORD_COUNT) dropRarerHalf(byWord, (count) => count.all);
    },
    onProgress,
  );
  return { byWord, total };
}

/** The conversation-weighted unigram probability. */
export function getProbability({ byWord, total }: WordCounts, word: string): number {
  const count = byWord.get(word);
  if (!count) return 0;
  const probability = count.all / total.all;
  if (total.inDomain === 0) return probability;
  return IN_DOMAIN_SHARE * (count.inDomain / total.inDomain) + (1 - IN_DOMAIN_SHARE) * probability;
}

export function getCount({ byWord }: WordCounts, word: string): number {
  return byWord.get(word)?.all ?? 0;
}
