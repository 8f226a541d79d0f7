import type { VocabularyTables } from '../../src/engine/network/vocabulary';
import { InputError } from '../command';
import { buildVocabulary } from './build-vocabulary';
import type { Corpus, ProgressListener } from '../corpus/read-tokens';
import { collectFamilies, type Families } from './families';
import { writeShards } from './shards';
import { countWords, type WordCounts } from './word-counts';

/** The input of both trainers. It is plain data, so that it can be sent to a worker thread. */
export interface TrainingData {
  readonly counts: WordCounts;
  readonly families: Families['families'];
  readonly vocabulary: VocabularyTables;
  readonly shardPaths: readonly string[];
}

const PASS_COUNT = 3;

/** Makes three passes over the text, and leaves its shards in `temporaryDirectory`. */
export async function prepareTrainingData(
  corpus: Corpus,
  temporaryDirectory: string,
  onProgress: ProgressListener,
): Promise<TrainingData> {
  const trackPass =
    (index: number): ProgressListener =>
    (fraction) =>
      onProgress((index + fraction) / PASS_COUNT);
  const counts = await countWords(corpus, trackPass(0));
  if (counts.total.all === 0) throw new InputError('The sources hold no Romanian text to train on');
  const shardPaths = await writeShards(corpus, counts, temporaryDirectory, trackPass(1));
  const families = collectFamilies(counts);
  const vocabulary = buildVocabulary(counts, families, shardPaths, trackPass(2));
  return { counts, families: families.families, vocabulary, shardPaths };
}
