import { getTrailingChunk } from '../../romanian/literals';
import { getTrailingWord } from '../../romanian/words';
import type { KeyboardState, StepContext } from '../state';
import { getLastGrapheme, splitGraphemes } from '../text/graphemes';
import { isReliable } from '../text/shadow-text';
import { deleteBackward } from '../text/text-edits';
import { dropKeystroke } from './composition';
import { EMPTY_EDITOR, resetEditor, setEditor } from './editor';
import { uncountLastWord } from './learning';
import { isSeparator } from './punctuation';
import { undoReplacement } from './undo';

/** Undoes the replacement that was just made, or else deletes the selection or one character. */
export function deleteCharacter(state: KeyboardState, context: StepContext): KeyboardState {
  return undoReplacement(state, context) ?? deleteGrapheme(state, context);
}

/** Deletes the whitespace before the cursor and the chunk before that. */
export function deleteWord(state: KeyboardState, context: StepContext): KeyboardState {
  const { text } = state.editor;
  const trimmedText = text.before.trimEnd();
  const start = trimmedText.length - getTrailingChunk(trimmedText).length;
  const wordLength = splitGraphemes(text.before.slice(start)).length;
  const count = isReliable(text) ? Math.max(1, wordLength) : 1;
  return resetEditor(uncountLastWord(state, context.time), deleteBackward(text, count, context));
}

function deleteGrapheme(state: KeyboardState, context: StepContext): KeyboardState {
  const { editor } = state;
  const text = deleteBackward(editor.text, 1, context);
  if (!editor.text.hasSelection && !isSeparator(getLastGrapheme(editor.text.before))) {
    const composition = dropKeystroke(editor.composition);
    return setEditor(state, { ...editor, text, composition, undoableWord: null });
  }

  const { countedWord, beforeSeparator } = editor;
  const restoredWord = beforeSeparator?.restoredWord ?? null;
  const nextState = setEditor(state, {
    ...EMPTY_EDITOR,
    text,
    composition: { keystrokes: [], isEdited: false, restoredWord },
    countedWord,
    addressRollbacks: beforeSeparator?.addressRollbacks ?? [],
  });
  const isBackInCountedWord = countedWord !== null && getTrailingWord(text.before) === countedWord;
  return isBackInCountedWord ? uncountLastWord(nextState, context.time) : nextState;
}
