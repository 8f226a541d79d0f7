import { runCommand } from '../command-handlers';
import { playKeyFeedback } from '../feedback';
import { getDistanceToRect } from '../layout/geometry';
import { getKeyCommand, type Key } from '../layout/key';
import { closeTonePicker } from '../panel';
import type { TouchInput } from '../protocol/events';
import type { KeyboardState, StepContext } from '../state';
import type { PressGesture } from './gesture';
import { findTouchedKey } from './hit-test';
import { getHoldDeadline, startDeleteGesture } from './holds';
import { slideInPopup } from './popup-selection';
import { dragTrackpad } from './trackpad';

// A thumb rolls as it lifts, so a press survives this many points outside its key.
const SLIDE_TOLERANCE = 12;

export function handleTouchDown(
  initialState: KeyboardState,
  touch: TouchInput,
  context: StepContext,
): KeyboardState {
  // Completing the previous gesture first makes overlapping taps land in touch-down order.
  const state = interruptGesture(releaseShift(initialState, touch), context);
  const key = findTouchedKey(state, touch, context);
  if (key === undefined) return { ...state, panel: closeTonePicker(state.panel) };

  const command = getKeyCommand(key);
  playKeyFeedback(state, command.name, context);
  switch (key.kind) {
    case 'shift': {
      const nextState = runCommand(state, command, context);
      const touchId = nextState.shift.mode === 'off' ? null : touch.id;
      return { ...nextState, shift: { ...nextState.shift, touchId } };
    }
    case 'backspace': {
      const gesture = startDeleteGesture(touch.id, key, context.time);
      return { ...runCommand(state, command, context), gesture };
    }
    case 'layer': {
      const nextState = runCommand(state, command, context);
      const press = createPress(touch, findTouchedKey(nextState, touch, context) ?? key, context);
      return { ...nextState, gesture: { ...press, originLayer: state.layer } };
    }
    default:
      return { ...state, gesture: createPress(touch, key, context) };
  }
}

export function handleTouchMove(
  state: KeyboardState,
  touch: TouchInput,
  context: StepContext,
): KeyboardState {
  const { gesture } = state;
  if (gesture?.touchId !== touch.id) return state;
  switch (gesture.type) {
    case 'press':
      return slidePress(state, gesture, touch, context);
    case 'popup':
      return { ...state, gesture: slideInPopup(gesture, touch) };
    case 'trackpad':
      return dragTrackpad(state, gesture, touch, context);
    case 'delete':
      return state;
  }
}

export function handleTouchUp(
  state: KeyboardState,
  touch: TouchInput,
  context: StepContext,
): KeyboardState {
  if (state.gesture?.touchId !== touch.id) return releaseShift(state, touch);
  return completeGesture(handleTouchMove(state, touch, context), context);
}

export function handleTouchCancel(state: KeyboardState, touch: TouchInput): KeyboardState {
  if (state.gesture?.touchId !== touch.id) return releaseShift(state, touch);
  return { ...state, gesture: null };
}

function createPress({ id, x, y }: TouchInput, key: Key, context: StepContext): PressGesture {
  const deadline = getHoldDeadline(key, context.time);
  return { type: 'press', touchId: id, key, point: { x, y }, deadline, originLayer: null };
}

/** A finger may slide onto a character. Sliding elsewhere keeps a typing key and cancels others. */
function slidePress(
  state: KeyboardState,
  gesture: PressGesture,
  touch: TouchInput,
  context: StepContext,
): KeyboardState {
  const { key, point, originLayer } = gesture;
  if (key.kind === 'space') return { ...state, gesture: { ...gesture, point: touch } };

  // The touch model may have chosen a key that the finger was never on.
  const slideDistance =
    getDistanceToRect(key.hitFrame, touch) - getDistanceToRect(key.hitFrame, point);
  if (slideDistance <= SLIDE_TOLERANCE) return state;

  const nextKey = findTouchedKey(state, touch, context);
  if (nextKey?.kind === 'character' && key.kind !== 'suggestion') {
    return { ...state, gesture: { ...createPress(touch, nextKey, context), originLayer } };
  }
  return key.kind === 'character' || key.kind === 'layer' ? state : { ...state, gesture: null };
}

function interruptGesture(state: KeyboardState, context: StepContext): KeyboardState {
  const { gesture } = state;
  const nextState = completeGesture(state, context);
  // A trackpad gesture that another touch interrupts before any cursor move types a space.
  const isSlowSpace = gesture?.type === 'trackpad' && !gesture.hasMovedCursor;
  return isSlowSpace ? runCommand(nextState, getKeyCommand(gesture.key), context) : nextState;
}

function completeGesture(initialState: KeyboardState, context: StepContext): KeyboardState {
  const { gesture } = initialState;
  if (gesture === null) return initialState;
  const state = { ...initialState, gesture: null };
  if (gesture.type === 'popup' && gesture.selectedOption !== null) {
    return runCommand(state, getKeyCommand(gesture.selectedOption), context);
  }
  // A layer key has already acted, on touch down.
  if (gesture.type !== 'press' || gesture.key.kind === 'layer') return state;

  const { key, point, originLayer } = gesture;
  const nextState = runCommand(state, { ...getKeyCommand(key), point }, context);
  return originLayer === null ? nextState : { ...nextState, layer: originLayer };
}

function releaseShift(state: KeyboardState, touch: TouchInput): KeyboardState {
  if (state.shift.touchId !== touch.id) return state;
  return { ...state, shift: { ...state.shift, touchId: null } };
}
