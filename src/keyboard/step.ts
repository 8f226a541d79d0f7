import { mapHardwareKey, parseAction } from './command';
import { runCommand } from './command-handlers';
import { playKeyFeedback } from './feedback';
import { getGestureDeadline, handleGestureTimeout } from './gestures/holds';
import {
  handleTouchCancel,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
} from './gestures/touches';
import { closeTonePicker } from './panel';
import type { Environment, FieldTraits, KeyboardEvent } from './protocol/events';
import { createFieldState, type KeyboardState, type StepContext } from './state';
import { saveRecord } from './storage/records';
import { adoptSnapshot, reconcileSnapshot } from './text/reconciliation';
import { createShadowText, scheduleVerification, type ShadowText } from './text/shadow-text';
import { restoreColumn } from './typing/cursor';
import { resetEditor } from './typing/editor';
import { createSystemLexicon } from './vocabulary/system-lexicon';

/** Returns the state after `event`, and appends the event's effects to `context.effects`. */
export function step(
  previousState: KeyboardState,
  event: KeyboardEvent,
  context: StepContext,
): KeyboardState {
  const state = synchronizeText(previousState, event);
  switch (event.type) {
    case 'touchDown':
      return handleTouchDown(state, event, context);
    case 'touchMove':
      return handleTouchMove(state, event, context);
    case 'touchUp':
      return handleTouchUp(state, event, context);
    case 'touchCancel':
      return handleTouchCancel(state, event);
    case 'wake':
      return runTimers(state, context);
    case 'action': {
      const command = parseAction(event.action);
      if (command === null) return state;
      playKeyFeedback(state, command.name, context);
      return runCommand(state, { ...command, anchor: event.anchor }, context);
    }
    case 'hardwareKey':
      return runCommand(state, mapHardwareKey(event.key), context);
    case 'focus':
      return focusField(state, event.field, event);
    case 'textChanged':
      return event.field === undefined || isShallowEqual(event.field, state.field)
        ? setShadowText(state, scheduleVerification(state.editor.text, event.time))
        : focusField(state, event.field, event);
    case 'hide': {
      const hiddenState = { ...state, ...createFieldState(state.field) };
      const hasUnsavedWords = state.storage.saveLearnedWordsAt !== null;
      return hasUnsavedWords ? saveRecord(hiddenState, 'learnedWords', context) : hiddenState;
    }
    case 'environment':
      return changeEnvironment(state, event.environment);
    case 'settings':
      return { ...state, settings: event.settings };
    case 'lexicon':
      return { ...state, systemLexicon: createSystemLexicon(event.entries) };
  }
}

export function getWakeTime(state: KeyboardState): number | null {
  const wakeTime = Math.min(
    getGestureDeadline(state.gesture) ?? Infinity,
    state.pendingColumn?.restoreAt ?? Infinity,
    state.storage.saveLearnedWordsAt ?? Infinity,
    state.editor.text.verifyAt ?? Infinity,
  );
  return wakeTime === Infinity ? null : wakeTime;
}

function runTimers(initialState: KeyboardState, context: StepContext): KeyboardState {
  const isDue = (deadline?: number | null): boolean => (deadline ?? Infinity) <= context.time;
  let state = initialState;
  if (isDue(state.editor.text.verifyAt)) {
    state = setShadowText(state, { ...state.editor.text, verifyAt: null });
  }
  if (isDue(getGestureDeadline(state.gesture))) state = handleGestureTimeout(state, context);
  if (isDue(state.pendingColumn?.restoreAt)) state = restoreColumn(state, context);
  if (isDue(state.storage.saveLearnedWordsAt)) state = saveRecord(state, 'learnedWords', context);
  return state;
}

function synchronizeText(state: KeyboardState, event: KeyboardEvent): KeyboardState {
  if (event.text === undefined) return state;
  const origin = { time: event.time, isChangeReported: event.type === 'textChanged' };
  const text = reconcileSnapshot(state.editor.text, event.text, origin);
  if (text === null)
    return resetEditor(state, adoptSnapshot(state.editor.text, event.text, origin));
  return setShadowText(state, text);
}

function setShadowText(state: KeyboardState, text: ShadowText): KeyboardState {
  return text === state.editor.text ? state : { ...state, editor: { ...state.editor, text } };
}

function focusField(state: KeyboardState, field: FieldTraits, event: KeyboardEvent): KeyboardState {
  const focusedState = { ...state, ...createFieldState(field) };
  const text = event.text === undefined ? focusedState.editor.text : createShadowText(event.text);
  return resetEditor(focusedState, text);
}

function changeEnvironment(state: KeyboardState, environment: Environment): KeyboardState {
  // iOS lays the view out at zero width before it appears.
  if (environment.width <= 0 || isShallowEqual(environment, state.environment)) return state;
  // The gesture and the picker hold frames of the previous layout.
  return { ...state, environment, panel: closeTonePicker(state.panel), gesture: null };
}

function isShallowEqual<Value extends object>(first: Value, second: Value): boolean {
  return (Object.keys(first) as (keyof Value)[]).every((key) => first[key] === second[key]);
}
