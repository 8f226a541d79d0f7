/** Each edit emits its effects for the host and returns the shadow copy with the same change. */

import type { Edit } from '../../contract/edit';
import type { StepContext } from '../state';
import { dropLastGraphemes, getFirstGrapheme, getLastGrapheme, splitGraphemes } from './graphemes';
import { isReliable, recordEdit, type ShadowText } from './shadow-text';

export function insertText(text: ShadowText, inserted: string, context: StepContext): ShadowText {
  context.effects.push({ type: 'insertText', text: inserted });
  return recordEdit(text, { before: text.before + inserted, after: text.after }, context.time);
}

/** The host may hold more text than it reports, so the effect is emitted even without context. */
export function deleteBackward(text: ShadowText, count: number, context: StepContext): ShadowText {
  context.effects.push({ type: 'deleteBackward', count: text.hasSelection ? 1 : count });
  const before = text.hasSelection ? text.before : dropLastGraphemes(text.before, count);
  return recordEdit(text, { before, after: text.after }, context.time);
}

/** Rewrites only the tail that differs. Returns null unless the text ends with `edit.remove`. */
export function applyEdit(text: ShadowText, edit: Edit, context: StepContext): ShadowText | null {
  if (text.hasSelection || !text.before.endsWith(edit.remove)) return null;
  if (edit.remove !== '' && !isReliable(text)) return null;

  const removed = splitGraphemes(edit.remove);
  const inserted = splitGraphemes(edit.insert);
  let keptCount = 0;
  while (keptCount < removed.length && removed[keptCount] === inserted[keptCount]) keptCount++;

  let editedText = text;
  if (keptCount < removed.length) {
    editedText = deleteBackward(editedText, removed.length - keptCount, context);
  }
  if (keptCount < inserted.length) {
    editedText = insertText(editedText, inserted.slice(keptCount).join(''), context);
  }
  return editedText;
}

/** Moves by `count` grapheme clusters, backward if negative, and at most one past known text. */
export function moveByGraphemes(text: ShadowText, count: number, context: StepContext): ShadowText {
  if (count === 0) return text;
  let { before, after } = text.hasSelection ? { before: '', after: '' } : text;
  let distance = 0;
  for (let index = 0; index < Math.abs(count); index++) {
    const grapheme = count < 0 ? getLastGrapheme(before) : getFirstGrapheme(after);
    distance += Math.max(1, grapheme.length);
    if (grapheme === '') break;
    before = count < 0 ? before.slice(0, -grapheme.length) : before + grapheme;
    after = count < 0 ? grapheme + after : after.slice(grapheme.length);
  }
  context.effects.push({ type: 'moveCursor', offset: Math.sign(count) * distance });
  return recordEdit(text, { before, after }, context.time);
}
