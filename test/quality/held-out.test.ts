import { beforeAll, expect, it } from 'vitest';
import {
  measureHarm,
  measureSloppyWords,
  measureSuggestions,
  measureWrongWords,
} from '../../tools/eval/measures';
import { readHeldOutSentences } from '../../tools/eval/read-sentences';
import { realEngine } from '../scenarios/harness';

// The slower measures run on a sample; `npm run eval` gives them for the whole slice.
const SAMPLE_SIZE = 300;
const WHOLE_SLICE_TIMEOUT_MS = 300_000;

let sentences: string[];
let sample: string[];

beforeAll(async () => {
  sentences = await readHeldOutSentences();
  sample = sentences.slice(0, SAMPLE_SIZE);
});

it('restores the diacritics of the held-out messages', { timeout: WHOLE_SLICE_TIMEOUT_MS }, () => {
  expect(measureWrongWords(realEngine, sentences).rate).toBeLessThan(0.007);
});

it('repairs sloppy typing', () => {
  expect(measureSloppyWords(realEngine, sample).rate).toBeLessThan(0.045);
});

it('leaves correct typing alone', () => {
  expect(measureHarm(realEngine, sample).rate).toBeLessThan(0.003);
});

it('predicts and completes words', () => {
  const { nextWord, keysSaved } = measureSuggestions(realEngine, sample);
  expect(nextWord).toBeGreaterThan(0.27);
  expect(keysSaved).toBeGreaterThan(0.48);
});
