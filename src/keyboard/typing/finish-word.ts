import { getLeadingChunk, isAddress, isAddressSeparator } from '../../romanian/literals';
import type { KeyboardState, StepContext } from '../state';
import { applyEdit, insertText } from '../text/text-edits';
import { trackAddressRollbacks } from './address-rollback';
import { getCurrentWord, type CurrentWord } from './current-word';
import { createCheckpoint, EMPTY_EDITOR, setEditor } from './editor';
import { learnFromWord } from './learning';

/** Inserts `separator`, and lets the engine decide the final form of the word before it. */
export function finishWord(
  state: KeyboardState,
  separator: string,
  context: StepContext,
): KeyboardState {
  const isAddressPrefix =
    isAddressSeparator(separator) && isAddress(getLeadingChunk(state.editor.text.after));
  const word = isAddressPrefix ? null : getCurrentWord(state);
  const isAtWordEnd = word !== null && word.token.text !== '' && word.tail === '';
  const nextState = isAtWordEnd
    ? replaceWord(state, word, { separator, chosenText: word.expansion }, context)
    : null;
  return nextState ?? insertSeparator(state, separator, context);
}

/** Applies the engine's edit for `word`, which ends at the cursor. Returns null if it cannot. */
export function replaceWord(
  state: KeyboardState,
  word: CurrentWord,
  ending: { readonly separator: string; readonly chosenText?: string },
  context: StepContext,
): KeyboardState | null {
  if (context.engine === null) return null;
  const { token, typingContext } = word;
  const result = context.engine.finishWord(typingContext, { ...token, ...ending });
  const text = applyEdit(state.editor.text, result.edit, context);
  if (text === null) return null;

  const isAutomatic = ending.chosenText === undefined && !token.isLocked;
  if (result.isChanged) context.effects.push({ type: 'announce', text: result.edit.insert.trim() });
  const nextState = setEditor(state, {
    ...EMPTY_EDITOR,
    text: { ...text, isSuspect: false },
    // A tapped prediction replaced nothing, so backspace only deletes its space.
    undoableWord: result.isChanged && token.text !== '' ? token.text : null,
    revisableWord:
      isAutomatic && ending.separator === ' ' ? { typed: token.text, shown: result.text } : null,
    addressRollbacks: trackAddressRollbacks(state.editor, ending.separator, result),
    beforeSeparator: createCheckpoint(state.editor),
  });
  const wasTyped = state.editor.composition.isEdited;
  return wasTyped ? learnFromWord(nextState, word, result, context.time) : nextState;
}

function insertSeparator(
  state: KeyboardState,
  separator: string,
  context: StepContext,
): KeyboardState {
  const { text, countedWord, addressRollbacks } = state.editor;
  return setEditor(state, {
    ...EMPTY_EDITOR,
    text: { ...insertText(text, separator, context), isSuspect: false },
    countedWord,
    // The first word of "https://" or "sedinta(1)." may still have to be rolled back.
    addressRollbacks: isAddressSeparator(separator) ? addressRollbacks : [],
    beforeSeparator: createCheckpoint(state.editor),
  });
}
