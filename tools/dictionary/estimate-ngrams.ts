import { sum } from '../collections';
import type { TextGroup } from './text-group';
import type { UnigramModel } from './unigram-model';

/** What modified Kneser-Ney smoothing subtracts from a count of 1, 2, and 3 or more. */
const DISCOUNTS = [0.65, 1, 1.3];
/** A group's weight in a context grows with this power of its count there. */
const EVIDENCE_EXPONENT = 0.45;

export interface NgramEstimate {
  /** Absent in a bigram. */
  readonly first?: number;
  readonly second: number;
  readonly third: number;
  /** Discounted, without the lower orders' share. */
  readonly probability: number;
  /** The expected loss of log-probability for each token of text if the n-gram is pruned. */
  readonly importance: number;
}

type Distribution = Map<number, number>;

/** Mixes the groups into one interpolated Kneser-Ney model, and reports each of its n-grams. */
export function estimateNgrams(
  groups: readonly TextGroup[],
  unigrams: UnigramModel,
  onNgram: (estimate: NgramEstimate) => void,
): void {
  const addCount = (
    distribution: Distribution,
    group: TextGroup,
    id: number,
    count: number,
    scale: number,
  ): void => {
    if (scale === 0 || !unigrams.isPredictedBy(group, id)) return;
    const discount = DISCOUNTS[Math.min(count, DISCOUNTS.length) - 1];
    distribution.set(id, (distribution.get(id) ?? 0) + scale * (count - discount));
  };

  unigrams.frequencies.forEach((frequency, second) => {
    const bigrams: Distribution = new Map();
    const bigramScales = computeScales(
      groups,
      groups.map((group) => group.getUnigramValue('contextTotals', second)),
    );
    const contexts = new Map<number, TrigramContext>();
    groups.forEach((group, index) => {
      group.forEachBigram(second, (third, count) =>
        addCount(bigrams, group, third, count, bigramScales[index]),
      );
      group.forEachTrigram(second, (first, third, count) => {
        const context = contexts.get(first) ?? createTrigramContext(groups, first, second);
        contexts.set(first, context);
        addCount(context.distribution, group, third, count, context.scales[index]);
      });
    });

    const bigramBackoff = 1 - sum(bigrams.values());
    for (const [third, probability] of bigrams) {
      const importance =
        frequency * computeGain(probability, bigramBackoff * unigrams.probabilities[third]);
      onNgram({ second, third, probability, importance });
    }
    for (const [first, context] of contexts) {
      const trigramBackoff = 1 - sum(context.distribution.values());
      for (const [third, probability] of context.distribution) {
        const bigramProbability =
          (bigrams.get(third) ?? 0) + bigramBackoff * unigrams.probabilities[third];
        const importance =
          context.frequency * computeGain(probability, trigramBackoff * bigramProbability);
        onNgram({ first, second, third, probability, importance });
      }
    }
  });
}

interface TrigramContext {
  readonly frequency: number;
  readonly scales: readonly number[];
  readonly distribution: Distribution;
}

function createTrigramContext(
  groups: readonly TextGroup[],
  first: number,
  second: number,
): TrigramContext {
  const totals = groups.map((group) => group.getBigramCount(first, second));
  return {
    frequency: sum(
      groups.map((group, index) => (group.weights.share * totals[index]) / group.tokenCount),
    ),
    scales: computeScales(groups, totals),
    distribution: new Map(),
  };
}

/** For each group, the probability that one count adds, given the context's total counts. */
function computeScales(groups: readonly TextGroup[], totals: readonly number[]): number[] {
  const weights = groups.map(
    (group, index) => group.weights.contextWeight * totals[index] ** EVIDENCE_EXPONENT,
  );
  const totalWeight = sum(weights);
  return weights.map((weight, index) => (weight === 0 ? 0 : weight / totalWeight / totals[index]));
}

/** The relative entropy that an n-gram adds to what the lower order would give its word. */
function computeGain(probability: number, lowerOrderProbability: number): number {
  return (
    (probability + lowerOrderProbability) * Math.log1p(probability / lowerOrderProbability) -
    probability
  );
}
