/** "stefan." becomes "Ștefan.", and goes back when "tanase@…" shows that it began an address. */

import type { Edit } from '../../contract/edit';
import type { FinishedWord } from '../../contract/engine';
import { getTrailingChunk, isAddress, isAddressSeparator } from '../../romanian/literals';
import type { KeyboardState, StepContext } from '../state';
import { applyEdit } from '../text/text-edits';
import type { Editor } from './editor';
import { uncountLastWord } from './learning';

const MAX_ROLLBACK_COUNT = 4;

/** Returns the editor's rollbacks after `separator` finished a word. */
export function trackAddressRollbacks(
  { addressRollbacks }: Editor,
  separator: string,
  { edit }: FinishedWord,
): readonly Edit[] {
  if (!isAddressSeparator(separator)) return [];
  const rollback = { remove: edit.insert, insert: edit.remove + separator };
  return [...addressRollbacks, rollback].slice(-MAX_ROLLBACK_COUNT);
}

export function rollBackAddress(state: KeyboardState, context: StepContext): KeyboardState {
  const { addressRollbacks, text } = state.editor;
  if (addressRollbacks.length === 0 || !isAddress(getTrailingChunk(text.before))) return state;

  let unvisitedText = text.before;
  let restoredText = '';
  for (const { remove, insert } of [...addressRollbacks].reverse()) {
    const index = unvisitedText.lastIndexOf(remove);
    if (index < 0) break;
    restoredText = insert + unvisitedText.slice(index + remove.length) + restoredText;
    unvisitedText = unvisitedText.slice(0, index);
  }
  const edit = { remove: text.before.slice(unvisitedText.length), insert: restoredText };
  const editor = {
    ...state.editor,
    text: applyEdit(text, edit, context) ?? text,
    addressRollbacks: [],
  };
  return uncountLastWord({ ...state, editor }, context.time);
}
