import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  countSourceBytes,
  readTrainingTokens,
  type Corpus,
  type ProgressListener,
} from '../corpus/read-tokens';
import { createRandom, shuffleInPlace, type Random } from '../random';
import { IN_DOMAIN_RELEVANCE, isInDomain, measureRelevance } from './relevance';
import { createTokenEncoder } from './token-ids';
import type { WordCounts } from './word-counts';

export interface Sampling {
  readonly epochCount: number;
  /** The chance that an epoch includes a sentence of relevance 0. It rises to 1 with relevance. */
  readonly minimumRate: number;
}

export interface TrainingSentence {
  readonly tokenIds: readonly number[];
  readonly relevance: number;
  /** The fraction of the run that precedes this sentence. */
  readonly progress: number;
}

const SEED = 0x51ed270b;
const SOURCE_BYTES_PER_SHARD = 1_000_000;
const MAX_BUFFERED_TOKEN_COUNT = 4_000_000;
// A shard is a sequence of int32 records: scaled relevance, token count, token ids.
const HEADER_LENGTH = 2;
const RELEVANCE_SCALE = 1000;

/**
 * Deals the tokenized sentences at random into files of `directory`, and returns their paths.
 * Shuffling one shard at a time then shuffles the corpus in bounded memory.
 */
export async function writeShards(
  corpus: Corpus,
  counts: WordCounts,
  directory: string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const random = createRandom(SEED);
  const encodeToken = createTokenEncoder(counts);
  const shardCount = Math.ceil(countSourceBytes(corpus.sources) / SOURCE_BYTES_PER_SHARD);
  const shards = Array.from({ length: shardCount }, (_, index) => ({
    path: path.join(directory, `${index}.bin`),
    buffer: [] as number[],
  }));
  let bufferedTokenCount = 0;

  function flushShards(): void {
    for (const shard of shards)
      appendFileSync(shard.path, new Uint8Array(Int32Array.from(shard.buffer.splice(0)).buffer));
    bufferedTokenCount = 0;
  }

  await readTrainingTokens(
    corpus,
    (tokens, source) => {
      const relevance = isInDomain(source) ? IN_DOMAIN_RELEVANCE : measureRelevance(counts, tokens);
      const { buffer } = shards[Math.floor(random() * shards.length)];
      buffer.push(Math.round(relevance * RELEVANCE_SCALE), tokens.length);
      for (const token of tokens) buffer.push(encodeToken(token));
      bufferedTokenCount += tokens.length;
      if (bufferedTokenCount > MAX_BUFFERED_TOKEN_COUNT) flushShards();
    },
    onProgress,
  );
  flushShards();
  return shards.map((shard) => shard.path);
}

/** Yields a fresh random sample of the sentences for each epoch. */
export function* sampleSentences(
  shardPaths: readonly string[],
  { epochCount, minimumRate }: Sampling,
  random: Random,
  onProgress: ProgressListener,
): Generator<TrainingSentence> {
  const stepCount = epochCount * shardPaths.length;
  for (let step = 0; step < stepCount; step++) {
    const records = readShard(shardPaths[step % shardPaths.length]);
    const offsets: number[] = [];
    for (let offset = 0; offset < records.length; offset += HEADER_LENGTH + records[offset + 1]) {
      const relevance = records[offset] / RELEVANCE_SCALE;
      if (random() < minimumRate + (1 - minimumRate) * relevance) offsets.push(offset);
    }
    for (const [index, offset] of shuffleInPlace(offsets, random).entries()) {
      const tokenIds: number[] = [];
      while (tokenIds.length < records[offset + 1])
        tokenIds.push(records[offset + HEADER_LENGTH + tokenIds.length]);
      yield {
        tokenIds,
        relevance: records[offset] / RELEVANCE_SCALE,
        progress: (step + index / offsets.length) / stepCount,
      };
    }
    onProgress((step + 1) / stepCount);
  }
}

function readShard(shardPath: string): Int32Array {
  const { buffer, byteOffset, byteLength } = readFileSync(shardPath);
  return new Int32Array(buffer, byteOffset, byteLength / Int32Array.BYTES_PER_ELEMENT);
}
