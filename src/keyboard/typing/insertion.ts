import type { NearbyKey } from '../../contract/engine';
import { isJoiner, isLetter } from '../../romanian/words';
import type { Command } from '../command';
import { getNearbyKeys } from '../gestures/touch-model';
import { getLayout } from '../layout/layout';
import { getDefaultLayer, type KeyboardState, type StepContext } from '../state';
import { applyEdit, insertText } from '../text/text-edits';
import { rollBackAddress } from './address-rollback';
import { appendKeystroke } from './composition';
import { resetEditor, setEditor } from './editor';
import { finishWord } from './finish-word';
import { getTypingPolicy } from './policy';
import { closesQuotation, isSeparator, startsWithClosingPunctuation } from './punctuation';
import { applyShift, getShiftMode } from './shift';

const DOUBLE_SPACE_MS = 600;

export function typeCharacter(
  state: KeyboardState,
  { argument, point }: Command,
  context: StepContext,
): KeyboardState {
  if (argument === '') return state;
  const character = applyShift(argument, getShiftMode(state.shift));
  const nearbyKeys = getNearbyKeys(getLayout(state), character.toLowerCase(), point);
  const nextState =
    replaceSuggestionSpace(state, character, context) ??
    (isSeparator(character) || closesQuotation(state.editor.text.before, character)
      ? finishWord(state, character, context)
      : extendWord(state, character, nearbyKeys, context));

  const isInsideWord = isJoiner(character) && isLetter(nextState.editor.text.before.slice(-2, -1));
  return isInsideWord ? { ...nextState, layer: 'letters' } : nextState;
}

export function typeSpace(initialState: KeyboardState, context: StepContext): KeyboardState {
  const state = leaveSymbolLayers(initialState);
  const periodState = replaceDoubleSpace(state, context);
  if (periodState !== null) return periodState;

  // The space that follows a suggestion by habit is already there.
  const hasSpace = state.editor.lastSpace?.source === 'suggestion';
  const nextState = hasSpace ? state : finishWord(state, ' ', context);
  const lastSpace = { source: 'key', time: context.time } as const;
  return { ...nextState, editor: { ...nextState.editor, lastSpace } };
}

export function typeReturn(state: KeyboardState, context: StepContext): KeyboardState {
  return finishWord(leaveSymbolLayers(state), '\n', context);
}

function leaveSymbolLayers(state: KeyboardState): KeyboardState {
  const staysOnLayer = state.layer === 'letters' || getDefaultLayer(state.field) !== 'letters';
  return staysOnLayer ? state : { ...state, layer: 'letters' };
}

function extendWord(
  state: KeyboardState,
  character: string,
  nearbyKeys: readonly NearbyKey[],
  context: StepContext,
): KeyboardState {
  const { editor } = state;
  const nextState = setEditor(state, {
    ...editor,
    text: insertText(editor.text, character, context),
    composition: appendKeystroke(editor.composition, nearbyKeys),
    lastSpace: null,
    beforeSeparator: null,
  });
  return rollBackAddress(nextState, context);
}

/** Returns null unless `character` replaces the space that a tapped suggestion added. */
function replaceSuggestionSpace(
  state: KeyboardState,
  character: string,
  context: StepContext,
): KeyboardState | null {
  if (state.editor.lastSpace?.source !== 'suggestion') return null;
  const attachesToWord =
    character === '-' ||
    startsWithClosingPunctuation(character) ||
    closesQuotation(state.editor.text.before, character);
  if (!attachesToWord) return null;
  const text = applyEdit(state.editor.text, { remove: ' ', insert: character }, context);
  return text === null ? null : resetEditor(state, text);
}

/** Returns null unless this space is the quick second one after a letter. */
function replaceDoubleSpace(state: KeyboardState, context: StepContext): KeyboardState | null {
  const { lastSpace, text } = state.editor;
  const isDoubleSpace =
    lastSpace?.source === 'key' &&
    context.time - lastSpace.time <= DOUBLE_SPACE_MS &&
    isLetter(text.before.slice(-2, -1));
  if (!isDoubleSpace || !getTypingPolicy(state).insertsPeriod) return null;

  const editedText = applyEdit(text, { remove: ' ', insert: '. ' }, context);
  if (editedText === null) return null;
  const nextState = resetEditor(state, editedText);
  const { shift } = nextState;
  return shift.mode === 'off' ? { ...nextState, shift: { ...shift, mode: 'once' } } : nextState;
}
