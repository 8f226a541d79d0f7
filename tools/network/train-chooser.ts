import { CHOOSER } from '../../src/engine/network/chooser';
import { selectConjunctionWeights } from '../../src/engine/network/features';
import { computeLogSoftmax } from '../../src/engine/network/log-softmax';
import type { ModelWeights } from '../../src/engine/network/model';
import { sum } from '../collections';
import { createExampleExtractor, type ChooserExample, type Label } from './chooser-examples';
import type { ProgressListener } from '../corpus/read-tokens';
import { Heap } from './heap';
import { createRandom } from '../random';
import { sampleSentences, type Sampling } from './shards';
import { TrainableModel, type Candidate, type Hyperparameters } from './trainable-model';
import type { TrainingData } from './training-data';

const SEED = 0x1b873593;
// A schedule 1.6 times as long, with more dropout, was no better on held-out text.
const SAMPLING: Sampling = { epochCount: 14, minimumRate: 0.2 };
const HYPERPARAMETERS: Hyperparameters = {
  embeddingRate: 0.25,
  projectionRate: 0.12,
  dropoutRate: 0.1,
};
const CONJUNCTION_RATE = 0.012;
// The share of marked forms that the corpus writes without some of their diacritics.
const OMISSION_RATE = 0.02;
// Most examples are already classified this well, and their update is not worth its cost.
const MIN_GRADIENT = 0.003;

/** Minimizes the cross-entropy of each ambiguous word among its siblings. */
export async function trainChooser(
  data: TrainingData,
  onProgress: ProgressListener,
): Promise<ModelWeights> {
  const random = createRandom(SEED);
  const model = new TrainableModel(CHOOSER, HYPERPARAMETERS, await Heap.create(), random);
  const { conjunctionWeights } = model;
  const candidates: Candidate[] = [];

  function trainExample({ window, label }: ChooserExample): void {
    model.encodeContext(window);
    const weightIndices = selectConjunctionWeights(CHOOSER, window, label.candidates);
    const scores = label.candidates.map((token, index) => {
      candidates[index] ??= model.allocateCandidate();
      model.embedCandidate(candidates[index], token);
      let score = model.scoreCandidate(candidates[index]);
      for (const weightIndex of weightIndices[index]) score += conjunctionWeights[weightIndex];
      return score;
    });
    const gradients = computeScoreGradients(scores, label);
    if (Math.abs(gradients[label.writtenIndex]) < MIN_GRADIENT) return;

    gradients.forEach((gradient, index) => {
      model.addScoreGradient(candidates[index], gradient);
      model.updateCandidate(candidates[index]);
      const step = CONJUNCTION_RATE * model.decay * gradient;
      for (const weightIndex of weightIndices[index]) conjunctionWeights[weightIndex] -= step;
    });
    model.updateContext();
  }

  const extractExamples = createExampleExtractor(data, random);
  for (const { tokenIds, progress } of sampleSentences(
    data.shardPaths,
    SAMPLING,
    random,
    onProgress,
  )) {
    model.decay = 1 - progress;
    for (const example of extractExamples(tokenIds)) trainExample(example);
  }
  return model.exportWeights();
}

/**
 * Differentiates −ln P(written form), where the writer may have meant a more marked form and
 * omitted a diacritic. A bare form in a context that rules it out then teaches almost nothing.
 */
function computeScoreGradients(scores: readonly number[], label: Label): number[] {
  const priors = computeLogSoftmax(scores).map(Math.exp);
  const joints = priors.map((prior, index) => {
    if (index === label.writtenIndex) return prior;
    return label.isMoreMarked[index] ? prior * OMISSION_RATE : 0;
  });
  const likelihood = sum(joints);
  return priors.map((prior, index) => prior - joints[index] / likelihood);
}
