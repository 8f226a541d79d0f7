import { clamp, containsPoint, type Point } from '../layout/geometry';
import type { Key } from '../layout/key';
import { getLayout } from '../layout/layout';
import { BOTTOM_PADDING } from '../layout/metrics';
import { getTonePicker } from '../panel';
import type { KeyboardState, StepContext } from '../state';
import { getTypingPolicy } from '../typing/policy';
import { resolveLetterKey } from './touch-model';

/** Returns the key that a touch at `point` means, or undefined over a list or a label. */
export function findTouchedKey(
  state: KeyboardState,
  point: Point,
  context: StepContext,
): Key | undefined {
  const layout = getLayout(state);
  const { width, height } = layout.surface;
  const innerPoint = {
    x: clamp(point.x, 1, width - 1),
    y: clamp(point.y, 1, height - BOTTOM_PADDING - 1),
  };
  const isTouched = (key: Key): boolean => containsPoint(key.hitFrame, innerPoint);

  const tonePicker = getTonePicker(state.panel);
  if (tonePicker !== null) return tonePicker.options.find(isTouched);

  const key = layout.keys.find(isTouched) ?? layout.barKeys.find(isTouched);
  const weighsLetters = state.panel === null && getTypingPolicy(state).correctsTypos;
  if (key?.kind !== 'character' || !weighsLetters) return key;
  const letterProbabilities = context.getSuggestions(state)?.nextLetterProbabilities ?? [];
  return resolveLetterKey(layout, key, point, letterProbabilities);
}
