/** "stefan." becomes "Ștefan.", and is rolled back when "tanase@…" makes it an address. */

import type { Edit } from '../../contract/edit';
import type { FinishedWord } from '../../contract/engine';
import { getTrailingChunk, isAddress, isAddressSeparator } from '../../romanian/literals';
import type { KeyboardState, StepContext } from '../state';
import { applyEdit } from '../text/text-edits';
import type { AddressRollback, Editor } from './editor';
import { uncountForm, uncountLastWord } from './learning';

const MAX_ROLLBACK_COUNT = 4;

/** Returns the editor's rollbacks after `separator` finished a word. */
export function trackAddressRollbacks(
  { addressRollbacks, countedWord }: Editor,
  separator: string,
  { edit }: FinishedWord,
): readonly AddressRollback[] {
  if (!isAddressSeparator(separator)) return [];
  const rollback = {
    remove: edit.insert,
    insert: edit.remove + separator,
    previousCountedWord: addressRollbacks.length > 0 ? countedWord : null,
  };
  return [...addressRollbacks, rollback].slice(-MAX_ROLLBACK_COUNT);
}

export function rollBackAddress(state: KeyboardState, context: StepContext): KeyboardState {
  const { addressRollbacks, text } = state.editor;
  if (addressRollbacks.length === 0 || !isAddress(getTrailingChunk(text.before))) return state;

  const edit = mergeRollbacks(text.before, addressRollbacks);
  const editor = {
    ...state.editor,
    text: applyEdit(text, edit, context) ?? text,
    addressRollbacks: [],
  };
  let nextState = uncountLastWord({ ...state, editor }, context.time);
  for (const { previousCountedWord } of addressRollbacks) {
    if (previousCountedWord !== null) {
      nextState = uncountForm(nextState, previousCountedWord, context.time);
    }
  }
  return nextState;
}

/** Returns one edit of the end of `before` that applies `rollbacks`, newest first. */
function mergeRollbacks(before: string, rollbacks: readonly Edit[]): Edit {
  let unvisitedText = before;
  let restoredText = '';
  for (let index = rollbacks.length - 1; index >= 0; index--) {
    const { remove, insert } = rollbacks[index];
    const start = unvisitedText.lastIndexOf(remove);
    if (start < 0) break;
    restoredText = insert + unvisitedText.slice(start + remove.length) + restoredText;
    unvisitedText = unvisitedText.slice(0, start);
  }
  return { remove: before.slice(unvisitedText.length), insert: restoredText };
}
