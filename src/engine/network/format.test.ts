import { describe, expect, it } from 'vitest';
import { openNetwork } from '.';
import { AFFINITY } from './affinity';
import { CHOOSER } from './chooser';
import type { Architecture } from './features';
import { readWeights, writeWeights, type NetworkWeights } from './format';
import { hashText } from './hash';
import { getTensorByteLengths, mapTensors, type ModelWeights } from './model';
import { getFingerprint, hashBareLetters } from './vocabulary';

function createModelWeights(architecture: Architecture, scale: number): ModelWeights {
  const byteLengths = getTensorByteLengths(architecture);
  return mapTensors((name) => ({
    scale,
    values: new Int8Array(byteLengths[name]).map((_, index) => index % 251),
  }));
}

// The values are arbitrary and some are out of range, as in a corrupt file.
const WEIGHTS: NetworkWeights = {
  vocabulary: {
    bareHashes: Uint32Array.of(hashBareLetters('fata')),
    fingerprints: Uint8Array.of(getFingerprint(hashText('fată'))),
    ranks: Uint16Array.of(65_535),
    tags: Uint16Array.of(65_534),
    leftClasses: Uint8Array.of(255),
    rightClasses: Uint8Array.of(254),
    frequencies: Uint8Array.of(253),
    unigrams: Uint8Array.of(252),
  },
  chooser: createModelWeights(CHOOSER, 2 ** -9),
  affinity: createModelWeights(AFFINITY, 2 ** -8),
};
const BYTES = writeWeights(WEIGHTS);

function writeWithProjection(projection: Partial<ModelWeights['projection']>): Uint8Array {
  const { chooser } = WEIGHTS;
  return writeWeights({
    ...WEIGHTS,
    chooser: { ...chooser, projection: { ...chooser.projection, ...projection } },
  });
}

describe('readWeights', () => {
  it('returns what was written', () => {
    const { vocabulary, chooser, affinity } = readWeights(BYTES);
    expect(vocabulary).toEqual(WEIGHTS.vocabulary);
    expect(chooser.projection).toEqual(WEIGHTS.chooser.projection);
    expect(affinity.projection).toEqual(WEIGHTS.affinity.projection);
  });

  it('returns views, not copies', () => {
    expect(readWeights(BYTES).chooser.context.values.buffer).toBe(BYTES.buffer);
  });

  it('rejects truncated bytes', () => {
    expect(() => readWeights(BYTES.subarray(0, -8))).toThrow('truncated');
  });

  it('rejects a tensor of the wrong length', () => {
    expect(() => readWeights(writeWithProjection({ values: new Int8Array(8) }))).toThrow(
      'values in projection, found 8',
    );
  });

  it('rejects a scale that is not finite', () => {
    expect(() => readWeights(writeWithProjection({ scale: NaN }))).toThrow('projection is NaN');
  });

  it('rejects vocabulary tables of different lengths', () => {
    const vocabulary = { ...WEIGHTS.vocabulary, tags: new Uint16Array(2) };
    expect(() => readWeights(writeWeights({ ...WEIGHTS, vocabulary }))).toThrow('in tags, found 2');
  });
});

describe('openNetwork', () => {
  it('returns a probability distribution whatever the stored values', () => {
    const scores = openNetwork(BYTES).scoreForms({
      precedingTokens: ['.', 'Fată'],
      forms: ['fata', 'fată', 'față'],
      isCapitalized: false,
      followingTokens: ['fata', '.'],
    });
    expect(scores.reduce((total, score) => total + Math.exp(score), 0)).toBeCloseTo(1);
  });
});
