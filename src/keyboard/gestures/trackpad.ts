import type { Point } from '../layout/geometry';
import type { KeyboardState, StepContext } from '../state';
import { moveByCharacters, moveByLine } from '../typing/cursor';
import type { TrackpadGesture } from './gesture';

const POINTS_PER_CHARACTER = 8;
// Larger than the arc that a thumb draws while it drags sideways.
const POINTS_PER_LINE = 28;
const MAX_LINES_PER_EVENT = 16;

export function dragTrackpad(
  initialState: KeyboardState,
  gesture: TrackpadGesture,
  point: Point,
  context: StepContext,
): KeyboardState {
  const characterCount = Math.trunc((point.x - gesture.origin.x) / POINTS_PER_CHARACTER);
  const lineCount = Math.trunc((point.y - gesture.origin.y) / POINTS_PER_LINE);
  if (characterCount === 0 && lineCount === 0) return initialState;

  let state = moveByCharacters(initialState, characterCount, context);
  for (let index = 0; index < Math.min(Math.abs(lineCount), MAX_LINES_PER_EVENT); index++) {
    state = moveByLine(state, Math.sign(lineCount), context);
  }
  const origin = {
    x: gesture.origin.x + characterCount * POINTS_PER_CHARACTER,
    y: gesture.origin.y + lineCount * POINTS_PER_LINE,
  };
  return { ...state, gesture: { ...gesture, origin, hasMovedCursor: true } };
}
