/** Transitions for what the host reports: its text, field, visibility and environment. */

import { closeTonePicker } from './panel';
import type { Environment, FieldTraits, KeyboardEvent } from './protocol/events';
import { createFieldState, type KeyboardState, type StepContext } from './state';
import { saveRecord } from './storage/records';
import { adoptSnapshot, reconcileSnapshot } from './text/reconciliation';
import { createShadowText, scheduleVerification, type ShadowText } from './text/shadow-text';
import { resetEditor } from './typing/editor';

export function synchronizeText(state: KeyboardState, event: KeyboardEvent): KeyboardState {
  if (event.text === undefined) return state;
  const origin = { time: event.time, isChangeReported: event.type === 'textChanged' };
  const text = reconcileSnapshot(state.editor.text, event.text, origin);
  if (text !== null) return setShadowText(state, text);
  return resetEditor(state, adoptSnapshot(state.editor.text, event.text, origin));
}

export function setShadowText(state: KeyboardState, text: ShadowText): KeyboardState {
  return text === state.editor.text ? state : { ...state, editor: { ...state.editor, text } };
}

export function focusField(
  state: KeyboardState,
  field: FieldTraits,
  event: KeyboardEvent,
): KeyboardState {
  const focusedState = { ...state, ...createFieldState(field) };
  const text = event.text === undefined ? focusedState.editor.text : createShadowText(event.text);
  return resetEditor(focusedState, text);
}

/** A `field` that differs from the current one counts as a focus. */
export function handleTextChange(
  state: KeyboardState,
  field: FieldTraits | undefined,
  event: KeyboardEvent,
): KeyboardState {
  return field === undefined || isShallowEqual(field, state.field)
    ? setShadowText(state, scheduleVerification(state.editor.text, event.time))
    : focusField(state, field, event);
}

export function handleHide(state: KeyboardState, context: StepContext): KeyboardState {
  const hiddenState = { ...state, ...createFieldState(state.field) };
  const hasUnsavedWords = state.storage.saveLearnedWordsAt !== null;
  return hasUnsavedWords ? saveRecord(hiddenState, 'learnedWords', context) : hiddenState;
}

export function changeEnvironment(state: KeyboardState, environment: Environment): KeyboardState {
  // iOS lays the view out at zero width before it appears.
  if (environment.width <= 0 || isShallowEqual(environment, state.environment)) return state;
  // The gesture and the picker hold frames of the previous layout.
  return { ...state, environment, panel: closeTonePicker(state.panel), gesture: null };
}

function isShallowEqual<Value extends object>(first: Value, second: Value): boolean {
  return (Object.keys(first) as (keyof Value)[]).every((key) => first[key] === second[key]);
}
