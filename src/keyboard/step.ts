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
import {
  changeEnvironment,
  focusField,
  handleHide,
  handleTextChange,
  setShadowText,
  synchronizeText,
} from './host-events';
import type { KeyboardEvent } from './protocol/events';
import type { KeyboardState, StepContext } from './state';
import { saveRecord } from './storage/records';
import { restoreColumn } from './typing/cursor';
import { createSystemLexicon } from './vocabulary/system-lexicon';

/** Returns the state after `event`, and appends the event's effects to `context.effects`. */
export function applyEvent(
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
      return handleTextChange(state, event.field, event);
    case 'hide':
      return handleHide(state, context);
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
