import { SENTENCE_BOUNDARY } from '../../romanian/tokenizer';
import { hashText } from './hash';
import { Attribute, type Token } from './vocabulary';

/** The tokens that a model sees, by slot. An empty slot contributes no embedding. */
export type Window = readonly (Token | undefined)[];

export const LEFT_SLOT_COUNT = 10;
export const LEFT_SLOTS: readonly number[] = [...Array(LEFT_SLOT_COUNT).keys()];

const SENTENCE_BOUNDARY_HASH = hashText(SENTENCE_BOUNDARY);

/** Fills the left slots with the tokens before index `end`, nearest first, within the sentence. */
export function createLeftWindow(tokens: readonly Token[], end: number = tokens.length): Window {
  const window = new Array<Token | undefined>(LEFT_SLOT_COUNT);
  for (let slot = 0; slot < LEFT_SLOT_COUNT && slot < end; slot++) {
    const token = tokens[end - 1 - slot];
    window[slot] = token;
    if (token[Attribute.Hash] === SENTENCE_BOUNDARY_HASH) break;
  }
  return window;
}
