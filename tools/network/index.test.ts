import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { trainNetwork } from '.';
import { openNetwork, type Network } from '../../src/engine/network';
import { tokenize } from '../../src/romanian/tokenizer';
import { listSources } from '../corpus/sources';

const NOUN_STEMS = ['cas', 'mas', 'mașin', 'școal', 'ap', 'strad', 'grădin', 'lamp', 'sal', 'fat'];
const HELD_OUT_SENTENCE = 'Aici stă mama.';
const SENTENCES = [
  ...NOUN_STEMS.flatMap((stem) => [
    `Am o ${stem}ă nouă.`,
    `Sunt la ${stem}ă.`,
    `Sunt la ${stem}a mea.`,
  ]),
  ...['câine', 'pat', 'ceas'].map((noun) => `Am un ${noun} nou.`),
  'Aici stă mamă.',
  ...Array(3).fill(HELD_OUT_SENTENCE),
];
const REPEAT_COUNT = 20;
const TRAINING_TIMEOUT_MS = 300_000;

const directory = mkdtempSync(path.join(tmpdir(), 'network-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function trainOnSentences(sentences: string[], fractions: number[] = []) {
  const rows = sentences.map((text, index) => `${index}\tron\t${text}\n`);
  writeFileSync(path.join(directory, 'text.tsv'), rows.join('').repeat(REPEAT_COUNT));
  writeFileSync(path.join(directory, 'sources.tsv'), 'file\tgroup\ntext.tsv\ttalk\n');
  return trainNetwork({
    sources: await listSources(directory),
    isExcluded: (_, { text }) => text === HELD_OUT_SENTENCE,
    onProgress: (fraction) => fractions.push(fraction),
  });
}

describe('trainNetwork', () => {
  const fractions: number[] = [];
  let bytes: Uint8Array;
  let network: Network;

  beforeAll(async () => {
    bytes = await trainOnSentences(SENTENCES, fractions);
    network = openNetwork(bytes);
  });

  /** Returns the probability of the first of `forms`. */
  function getProbability(before: string, forms: string[], followingTokens: string[] = []) {
    const query = {
      precedingTokens: tokenize(before),
      forms,
      followingTokens,
      isCapitalized: false,
    };
    return Math.exp(network.scoreForms(query)[0]);
  }

  it('chooses a form from the left context', () => {
    expect(getProbability('Am o', ['casă', 'casa'])).toBeGreaterThan(0.9);
  });

  it('stays undecided where the left context allows both forms', () => {
    expect(Math.abs(getProbability('Sunt la', ['școala', 'școală']) - 0.5)).toBeLessThan(0.3);
  });

  it('chooses a form from the next token', () => {
    expect(getProbability('Sunt la', ['școala', 'școală'], ['mea'])).toBeGreaterThan(0.9);
    expect(getProbability('Sunt la', ['școala', 'școală'], ['.'])).toBeLessThan(0.1);
  });

  it('generalizes to a noun that the corpus lacks', () => {
    expect(getProbability('Am o', ['pisică', 'pisica'])).toBeGreaterThan(0.7);
    expect(getProbability('Sunt la', ['pisica', 'pisică'], ['mea'])).toBeGreaterThan(0.7);
  });

  it('gives more affinity to the adjective that agrees', () => {
    const scoreAfterFeminine = network.createAffinityScorer(tokenize('Am o casă'));
    const scoreAfterMasculine = network.createAffinityScorer(tokenize('Am un ceas'));
    expect(scoreAfterFeminine('nouă')).toBeGreaterThan(scoreAfterFeminine('nou') + 1);
    expect(scoreAfterMasculine('nou')).toBeGreaterThan(scoreAfterMasculine('nouă') + 1);
  });

  it('does not learn from held-out sentences', () => {
    expect(getProbability('Aici stă', ['mamă', 'mama'], ['.'])).toBeGreaterThan(0.9);
  });

  it('reports progress that rises to 1', () => {
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  it(
    'gives the same bytes for the same input',
    async () => {
      expect(Buffer.compare(await trainOnSentences(SENTENCES), bytes)).toBe(0);
    },
    TRAINING_TIMEOUT_MS,
  );

  it('rejects a corpus without text', async () => {
    await expect(trainOnSentences([])).rejects.toThrow('no Romanian text');
  });
});
