import { memoize } from '../memoize';
import { AFFINITY } from './affinity';
import { CHOOSER } from './chooser';
import { FormScorer, type FormQuery } from './form-scorer';
import { readWeights } from './format';
import { Model } from './model';
import { openVocabulary, type Token } from './vocabulary';
import { createLeftWindow, LEFT_SLOT_COUNT } from './window';

export type { FormQuery } from './form-scorer';

/** Returns ln P(word | preceding tokens) − ln P(word), for a word in any case. */
export type AffinityScorer = (word: string) => number;

export interface Network {
  /** Returns ln P(form | context) for each of `query.forms`, normalized over those forms. */
  scoreForms(query: FormQuery): number[];
  /** Encodes the output of `tokenize` once, so that scoring each candidate is cheap. */
  createAffinityScorer(precedingTokens: readonly string[]): AffinityScorer;
}

// Consecutive calls share most of their preceding tokens and candidates.
const CONTEXT_CACHE_CAPACITY = 64;
const CANDIDATE_CACHE_CAPACITY = 256;

/** Reads trained weights in place. Throws if `bytes` is malformed or not 8-byte aligned. */
export function openNetwork(bytes: Uint8Array): Network {
  const weights = readWeights(bytes);
  const vocabulary = openVocabulary(weights.vocabulary);
  const describeContextToken = memoize(CONTEXT_CACHE_CAPACITY, vocabulary.describeToken);
  const affinity = new Model(AFFINITY, weights.affinity);
  const embedWord = memoize(CANDIDATE_CACHE_CAPACITY, (word: string) =>
    affinity.embedCandidate(vocabulary.describeToken(word)),
  );
  const formScorer = new FormScorer(vocabulary, new Model(CHOOSER, weights.chooser), affinity);

  function describeContext(precedingTokens: readonly string[]): Token[] {
    return precedingTokens.slice(-LEFT_SLOT_COUNT).map(describeContextToken);
  }

  return {
    scoreForms(query: FormQuery): number[] {
      if (query.forms.length < 2) return query.forms.map(() => 0);
      return formScorer.scoreForms(describeContext(query.precedingTokens), query);
    },

    createAffinityScorer(precedingTokens: readonly string[]): AffinityScorer {
      const output = affinity.encodeContext(createLeftWindow(describeContext(precedingTokens)));
      return (word) => affinity.scoreCandidate(output, embedWord(word));
    },
  };
}
