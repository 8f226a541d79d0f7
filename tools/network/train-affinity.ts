import { AFFINITY } from '../../src/engine/network/affinity';
import type { ModelWeights } from '../../src/engine/network/model';
import { openVocabulary } from '../../src/engine/network/vocabulary';
import { createLeftWindow } from '../../src/engine/network/window';
import type { ProgressListener } from '../corpus/read-tokens';
import { Heap } from './heap';
import { createNoiseDistribution, type Target } from './noise-distribution';
import { createRandom } from '../random';
import { IN_DOMAIN_RELEVANCE } from './relevance';
import { sampleSentences, type Sampling } from './shards';
import { memoizeByTokenId } from './token-ids';
import { TrainableModel, type Candidate, type Hyperparameters } from './trainable-model';
import type { TrainingData } from './training-data';

interface Sample {
  readonly candidate: Candidate;
  logitOffset: number;
}

const SEED = 0x3c6ef372;
const SAMPLING: Sampling = { epochCount: 6, minimumRate: 0.09 };
const HYPERPARAMETERS: Hyperparameters = {
  embeddingRate: 0.5,
  projectionRate: 0.1,
  dropoutRate: 0.05,
};
const NOISE_COUNT = 24;

/** Trains by noise-contrastive estimation, so that scores need no normalization on the phone. */
export async function trainAffinity(
  data: TrainingData,
  onProgress: ProgressListener,
): Promise<ModelWeights> {
  const random = createRandom(SEED);
  const vocabulary = openVocabulary(data.vocabulary);
  const model = new TrainableModel(AFFINITY, HYPERPARAMETERS, await Heap.create(), random);
  const distribution = createNoiseDistribution(data.counts, vocabulary, NOISE_COUNT);
  const getToken = memoizeByTokenId(data.counts, vocabulary.describeToken);

  const createSample = (): Sample => ({ candidate: model.allocateCandidate(), logitOffset: 0 });
  const observed = createSample();
  const noise = Array.from({ length: NOISE_COUNT }, createSample);
  let exampleCount = 0;

  /** Applies the gradient that `sample` has gathered, and reuses it for `target`. */
  function replaceSample(sample: Sample, target: Target): void {
    model.updateCandidate(sample.candidate);
    model.embedCandidate(sample.candidate, target.token);
    sample.logitOffset = target.logitOffset;
  }

  function addLogisticGradient({ candidate, logitOffset }: Sample, label: 0 | 1): void {
    const probability = 1 / (1 + Math.exp(-model.scoreCandidate(candidate) - logitOffset));
    model.addScoreGradient(candidate, probability - label);
  }

  for (const { tokenIds, relevance, progress } of sampleSentences(
    data.shardPaths,
    SAMPLING,
    random,
    onProgress,
  )) {
    model.decay = 1 - progress;
    const tokens = tokenIds.map(getToken);
    for (let index = 1; index < tokens.length; index++) {
      const target = distribution.getTarget(tokenIds[index]);
      if (!target) continue;
      replaceSample(observed, target);
      // Each noise word serves NOISE_COUNT consecutive examples, and is embedded and updated once.
      replaceSample(noise[exampleCount++ % NOISE_COUNT], distribution.drawTarget(random));
      model.encodeContext(createLeftWindow(tokens, index), relevance < IN_DOMAIN_RELEVANCE);
      addLogisticGradient(observed, 1);
      for (const sample of noise) addLogisticGradient(sample, 0);
      model.updateContext();
    }
  }
  return model.exportWeights();
}
