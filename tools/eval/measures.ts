import type { Engine } from '../../src/contract/engine';
import { stripDiacritics } from '../../src/romanian/letters';
import { replayRequest, type ReplayRequest } from '../replay/replay';
import { createTouchNoise } from '../simulator/sloppy-touches';
import { findWords, listWordErrors, type WordError } from './word-errors';

const NOISE_SEED = 20_260_101;

export interface ErrorRate {
  readonly rate: number;
  readonly errors: readonly (WordError & { readonly sentence: string })[];
}

export interface SuggestionRates {
  /** The share of words, after a sentence's first, in the bar before their first letter. */
  readonly nextWord: number;
  /** Letters spared by tapping each word when it first appears, over letters plus spaces. */
  readonly keysSaved: number;
}

/** Types each sentence without diacritics. */
export function measureWrongWords(engine: Engine, sentences: readonly string[]): ErrorRate {
  return measureErrors(engine, sentences, (text) => ({ keys: stripDiacritics(text) }));
}

/** Types each sentence without diacritics and with inaccurate touches. */
export function measureSloppyWords(engine: Engine, sentences: readonly string[]): ErrorRate {
  const addNoise = createTouchNoise(NOISE_SEED);
  return measureErrors(engine, sentences, (text) => addNoise(stripDiacritics(text)));
}

/** Types each sentence correctly, diacritics included. */
export function measureHarm(engine: Engine, sentences: readonly string[]): ErrorRate {
  return measureErrors(engine, sentences, (text) => ({ keys: text }));
}

/** Types each word without diacritics after the correct preceding text, and watches the bar. */
export function measureSuggestions(engine: Engine, sentences: readonly string[]): SuggestionRates {
  let predictableCount = 0;
  let predictedCount = 0;
  let keyCount = 0;
  let savedKeyCount = 0;
  for (const sentence of sentences) {
    findWords(sentence).forEach(({ 0: word, index: offset }, wordIndex) => {
      const request = {
        before: sentence.slice(0, offset),
        keys: stripDiacritics(word.slice(0, -1)),
        bars: true,
      };
      const typedCount =
        replayRequest(engine, request).bars?.findIndex((bar) => bar.includes(word)) ?? -1;
      keyCount += word.length + 1;
      if (typedCount >= 0) savedKeyCount += word.length - typedCount;
      if (wordIndex === 0) return;
      predictableCount++;
      if (typedCount === 0) predictedCount++;
    });
  }
  return {
    nextWord: predictedCount / Math.max(1, predictableCount),
    keysSaved: savedKeyCount / keyCount,
  };
}

function measureErrors(
  engine: Engine,
  sentences: readonly string[],
  createRequest: (text: string) => ReplayRequest,
): ErrorRate {
  const errors = sentences.flatMap((sentence) => {
    const { text } = replayRequest(engine, createRequest(`${sentence} `));
    return listWordErrors(sentence, text).map((error) => ({ ...error, sentence }));
  });
  return { rate: errors.length / sentences.flatMap(findWords).length, errors };
}
