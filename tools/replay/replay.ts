import { type } from 'arktype';
import type { Engine } from '../../src/contract/engine';
import { createKeyboard, splitGraphemes } from '../../src/keyboard';
import { getSuggestedWords, Simulator, Typist } from '../simulator';

const ReplayRequest = type({
  keys: 'string',
  'before?': 'string',
  'offsets?': type(['-0.5 <= number <= 0.5', '-0.5 <= number <= 0.5']).array(),
  'field?': "'text' | 'password' | 'url' | 'email' | 'number'",
  'bars?': 'boolean',
});
const parseRequest = type('string.json.parse').to(ReplayRequest);

export type ReplayRequest = typeof ReplayRequest.infer;

interface ReplayResult {
  readonly text: string;
  /** The bar before the first key and after each key, from left to right. */
  readonly bars?: readonly (readonly string[])[];
}

/** Types the request on a fresh keyboard. A key without an offset is touched at its centre. */
export function replayRequest(engine: Engine | null, request: ReplayRequest): ReplayResult {
  const simulator = new Simulator((options) => createKeyboard(engine, options), {
    before: request.before,
    field: { kind: request.field ?? 'text' },
  });
  const typist = new Typist(simulator);
  const bars = [getSuggestedWords(simulator.scene)];
  splitGraphemes(request.keys).forEach((key, index) => {
    typist.typeCharacter(key, request.offsets?.[index]);
    if (request.bars) bars.push(getSuggestedWords(simulator.scene));
  });
  return request.bars ? { text: simulator.text, bars } : { text: simulator.text };
}

/** Maps a line of JSON to the line of JSON that answers it. */
export function replayLine(engine: Engine | null, line: string): string {
  const request = parseRequest(line.trim());
  if (request instanceof type.errors) return JSON.stringify({ error: request.summary });
  return JSON.stringify(replayRequest(engine, request));
}
