import { isAddressSeparator } from '../../romanian/literals';
import type { KeyboardState, StepContext } from '../state';
import { applyEdit } from '../text/text-edits';
import { EMPTY_EDITOR, setEditor } from './editor';
import { uncountLastWord } from './learning';

/** Restores the last replaced word as typed. Returns null if no undo is pending or it cannot apply. */
export function undoReplacement(state: KeyboardState, context: StepContext): KeyboardState | null {
  const { undoableWord: restoredWord, beforeSeparator } = state.editor;
  if (restoredWord === null) return null;
  const edit = context.engine?.undo();
  const text = edit ? applyEdit(state.editor.text, edit, context) : null;
  if (text === null) return null;

  const addressRollbacks = beforeSeparator?.addressRollbacks ?? [];
  const nextState = uncountLastWord(state, context.time);
  if (text.before.endsWith(restoredWord)) {
    const composition = { keystrokes: [], isEdited: true, restoredWord };
    return setEditor(nextState, { ...EMPTY_EDITOR, text, composition, addressRollbacks });
  }
  // The undo kept the separator, so the cursor is past the restored word.
  return setEditor(nextState, {
    ...EMPTY_EDITOR,
    text,
    addressRollbacks: isAddressSeparator(text.before.slice(-1)) ? addressRollbacks : [],
    beforeSeparator: { restoredWord, addressRollbacks },
  });
}

export function invalidateUndo(state: KeyboardState): KeyboardState {
  if (state.editor.undoableWord === null) return state;
  return { ...state, editor: { ...state.editor, undoableWord: null } };
}
