import { runCommand } from '../command-handlers';
import { playHaptic, playKeyFeedback } from '../feedback';
import type { Key } from '../layout/key';
import { getMetrics } from '../layout/metrics';
import { layOutPopup } from '../layout/popup';
import { getAlternates } from '../layout/rows';
import type { KeyboardState, StepContext } from '../state';
import { isReliable } from '../text/shadow-text';
import { invalidateUndo } from '../typing/undo';
import type { DeleteGesture, Gesture, PressGesture } from './gesture';

const POPUP_DELAY_MS = 350;
const TRACKPAD_DELAY_MS = 300;
const SHEET_DELAY_MS = 500;

// Longer than a slow tap, which must delete one character only.
const DELETE_REPEAT_DELAY_MS = 400;
const CHARACTER_DELETE_INTERVAL_MS = 80;
const WORD_DELETE_INTERVAL_MS = 200;
const CHARACTER_DELETION_COUNT = 10;

/** Returns when a press of `key` that starts at `time` becomes a long press, if it ever does. */
export function getHoldDeadline({ kind, value }: Key, time: number): number | null {
  if (kind === 'space') return time + TRACKPAD_DELAY_MS;
  if (kind === 'suggestion') return time + SHEET_DELAY_MS;
  return kind === 'character' && getAlternates(value).length > 0 ? time + POPUP_DELAY_MS : null;
}

export function startDeleteGesture(touchId: number, key: Key, time: number): DeleteGesture {
  const deadline = time + DELETE_REPEAT_DELAY_MS;
  return { type: 'delete', touchId, key, deletionCount: 1, deadline };
}

export function getGestureDeadline(gesture: Gesture | null): number | null {
  return gesture?.type === 'press' || gesture?.type === 'delete' ? gesture.deadline : null;
}

export function handleGestureTimeout(state: KeyboardState, context: StepContext): KeyboardState {
  const { gesture } = state;
  if (gesture?.type === 'delete') return repeatDeletion(state, gesture, context);
  return gesture?.type === 'press' ? startLongPress(state, gesture, context) : state;
}

function startLongPress(
  state: KeyboardState,
  gesture: PressGesture,
  context: StepContext,
): KeyboardState {
  const { touchId, key, point } = gesture;
  if (key.kind === 'space' && state.panel !== null) {
    return { ...state, gesture: { ...gesture, deadline: null } };
  }

  playHaptic(state, context);
  if (key.kind === 'suggestion') {
    return runCommand({ ...state, gesture: null }, { name: 'showSheet', argument: '' }, context);
  }
  if (key.kind === 'space') {
    return {
      ...invalidateUndo(state),
      gesture: { type: 'trackpad', touchId, key, origin: point, hasMovedCursor: false },
    };
  }
  const metrics = getMetrics(state.environment);
  const popup = layOutPopup('character', getAlternates(key.value), key.frame, metrics);
  const [selectedOption] = popup.options;
  return {
    ...state,
    gesture: { type: 'popup', touchId, key, popup, restingPoint: point, selectedOption },
  };
}

/** A late wake deletes once, so a stalled host never deletes more than the user saw. */
function repeatDeletion(
  state: KeyboardState,
  gesture: DeleteGesture,
  context: StepContext,
): KeyboardState {
  const name = gesture.deletionCount < CHARACTER_DELETION_COUNT ? 'deleteCharacter' : 'deleteWord';
  const { text } = state.editor;
  // A word's length is unknown until the host has had time to show the last deletion.
  if (name === 'deleteWord' && !isReliable(text) && context.time < text.lagEndsAt) {
    return { ...state, gesture: { ...gesture, deadline: text.lagEndsAt } };
  }

  const deletionCount = gesture.deletionCount + 1;
  const interval =
    deletionCount < CHARACTER_DELETION_COUNT
      ? CHARACTER_DELETE_INTERVAL_MS
      : WORD_DELETE_INTERVAL_MS;
  if (text.before !== '') playKeyFeedback(state, name, context);
  return {
    ...runCommand(state, { name, argument: '' }, context),
    gesture: { ...gesture, deletionCount, deadline: context.time + interval },
  };
}
