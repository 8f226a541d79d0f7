import type { Effect, TextEffect } from '../protocol/effects';
import { MAX_SNAPSHOT_LENGTH, type TextSnapshot } from '../protocol/events';
import { dropLastGraphemes, sliceEnd, sliceStart } from './graphemes';

/** A whole text field, split at its selection, for hosts that own their text. */
export interface TextBuffer {
  readonly before: string;
  readonly selected: string;
  readonly after: string;
}

export const EMPTY_TEXT_BUFFER: TextBuffer = { before: '', selected: '', after: '' };

export function isTextEffect(effect: Effect): effect is TextEffect {
  return (
    effect.type === 'insertText' || effect.type === 'deleteBackward' || effect.type === 'moveCursor'
  );
}

/** Edits the buffer as iOS's text proxy edits a field. */
export function applyTextEffect(buffer: TextBuffer, effect: TextEffect): TextBuffer {
  const { before, selected, after } = buffer;
  switch (effect.type) {
    case 'insertText':
      return { before: before + effect.text, selected: '', after };
    case 'deleteBackward': {
      const graphemeCount = selected === '' ? effect.count : effect.count - 1;
      return { before: dropLastGraphemes(before, graphemeCount), selected: '', after };
    }
    case 'moveCursor': {
      const text = before + selected + after;
      const origin = effect.offset < 0 ? before.length : before.length + selected.length;
      const head = sliceStart(text, Math.max(0, origin + effect.offset));
      return { before: head, selected: '', after: text.slice(head.length) };
    }
  }
}

export function createSnapshot({ before, selected, after }: TextBuffer): TextSnapshot {
  return {
    before: sliceEnd(before, MAX_SNAPSHOT_LENGTH),
    after: sliceStart(after, MAX_SNAPSHOT_LENGTH),
    hasSelection: selected !== '',
    hasText: before !== '' || selected !== '' || after !== '',
  };
}
