import { AFFINITY, createAffinityWindow } from './affinity';
import { CHOOSER, createChooserWindow, type FormQuery } from './chooser';
import { selectConjunctionWeights } from './features';
import { readWeights } from './format';
import { computeLogSoftmax, Model } from './model';
import { openVocabulary } from './vocabulary';

export type { FormQuery } from './chooser';

/** Returns ln P(word | preceding tokens) − ln P(word), for a word in any case. */
export type AffinityScorer = (word: string) => number;

export interface Network {
  /** Returns ln P(form | context) for each of `query.forms`, normalized over those forms. */
  scoreForms(query: FormQuery): number[];
  /** Encodes the output of `tokenize` once, so that scoring each candidate is cheap. */
  createAffinityScorer(precedingTokens: readonly string[]): AffinityScorer;
}

/** Reads trained weights in place. Throws if `bytes` is malformed or not 8-byte aligned. */
export function openNetwork(bytes: Uint8Array): Network {
  const weights = readWeights(bytes);
  const vocabulary = openVocabulary(weights.vocabulary);
  const chooser = new Model(CHOOSER, weights.chooser);
  const affinity = new Model(AFFINITY, weights.affinity);

  return {
    scoreForms(query: FormQuery): number[] {
      if (query.forms.length < 2) return query.forms.map(() => 0);
      const window = createChooserWindow(vocabulary, query);
      const candidates = query.forms.map(vocabulary.describeToken);
      const output = chooser.encodeContext(window);
      const weightIndices = selectConjunctionWeights(CHOOSER, window, candidates);
      return computeLogSoftmax(
        candidates.map(
          (candidate, index) =>
            chooser.scoreCandidate(output, candidate) +
            chooser.sumConjunctionWeights(weightIndices[index]),
        ),
      );
    },

    createAffinityScorer(precedingTokens: readonly string[]): AffinityScorer {
      const output = affinity.encodeContext(createAffinityWindow(vocabulary, precedingTokens));
      return (word) => affinity.scoreCandidate(output, vocabulary.describeToken(word));
    },
  };
}
