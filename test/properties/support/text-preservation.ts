import assert from 'node:assert/strict';
import type { KeyboardEvent, KeyboardOutput, TextBuffer } from '../../../src/keyboard';
import { getTrailingChunk } from '../../../src/romanian/literals';
import { getWordKey } from '../../../src/romanian/word-key';
import { getTrailingWord, getWordContinuation } from '../../../src/romanian/words';
import { SYMBOL_SHORTCUT } from './host-arbitraries';

const EDITING_EVENTS = ['touchDown', 'touchUp', 'wake', 'action', 'hardwareKey'];

/** The text before the words that a correction may rewrite. */
interface ProtectedPrefix {
  readonly fixedText: string;
  /** The word after `fixedText`, in which only diacritics and hyphens may change. */
  readonly revisableWord: string;
}

/** Asserts that an event changes no text outside the words at the cursor. */
export class TextPreservationChecker {
  private lastEdit: { prefix: ProtectedPrefix; result: string } | undefined;

  checkEdit(
    event: KeyboardEvent,
    output: KeyboardOutput,
    buffer: TextBuffer,
    editedBuffer: TextBuffer,
  ): void {
    const editedText = joinBuffer(editedBuffer);
    if (editedText === joinBuffer(buffer)) return;
    assert(EDITING_EVENTS.includes(event.type), `${event.type} changed the text.`);

    const isDeleting = isDeletion(event, output);
    const prefix = isDeleting
      ? this.getPrefixForDeletion(buffer.before)
      : this.getPrefixForTyping(buffer.before);
    let suffix = buffer.after.slice(getWordContinuation(buffer.after).length);
    // A suggestion that another finger holds steps over the next space, which backspace deletes.
    if (isDeleting && output.effects.some(({ type }) => type === 'moveCursor')) {
      suffix = suffix.replace(/^ /, '');
    }
    const rewrittenText = editedText.slice(prefix.fixedText.length);
    const isPreserved =
      editedText.startsWith(prefix.fixedText) &&
      getWordKey(rewrittenText).startsWith(getWordKey(prefix.revisableWord)) &&
      rewrittenText.endsWith(suffix);
    if (!isPreserved) {
      assert.fail(
        `${event.type} changed ${JSON.stringify(buffer)} to ${JSON.stringify(editedBuffer)}.`,
      );
    }
    this.lastEdit = { prefix, result: editedBuffer.before };
  }

  /** A chunk with an address separator may prove to be an address, which reverts its corrections. */
  private getPrefixForTyping(before: string): ProtectedPrefix {
    const mayRollBack = /[.:/=+&()]/.test(getTrailingChunk(before));
    if (mayRollBack && this.lastEdit?.result === before) return this.lastEdit.prefix;

    // Punctuation may replace one space.
    const precedingText = removeSuffix(before, getTrailingToken(before)).replace(/ $/, '');
    const revisableWord = getTrailingWord(precedingText);
    return { fixedText: removeSuffix(precedingText, revisableWord), revisableWord };
  }

  /** Backspace removes at most one chunk with its whitespace, or reverts the last edit. */
  private getPrefixForDeletion(before: string): ProtectedPrefix {
    const trimmedText = before.trimEnd();
    const chunk = getTrailingChunk(trimmedText);
    // A combining mark forms one grapheme cluster with the space before it.
    const clusterStartLength = /^[\p{M}\p{Cf}]/u.test(chunk) ? 1 : 0;
    const length = Math.min(
      Math.max(0, trimmedText.length - chunk.length - clusterStartLength),
      // Touching backspace first completes the key that another finger holds.
      this.getPrefixForTyping(before).fixedText.length,
      this.lastEdit?.result === before ? this.lastEdit.prefix.fixedText.length : Infinity,
    );
    return { fixedText: before.slice(0, length), revisableWord: '' };
  }
}

function isDeletion(event: KeyboardEvent, { scene }: KeyboardOutput): boolean {
  if (event.type === 'hardwareKey') return event.key === '\b';
  if (event.type === 'action') return event.action.startsWith('delete');
  const isBackspacePressed = scene.overlay.some(({ icon }) => icon === 'delete.left.fill');
  return isBackspacePressed && (event.type === 'touchDown' || event.type === 'wake');
}

function joinBuffer({ before, selected, after }: TextBuffer): string {
  return before + selected + after;
}

export function removeSuffix(text: string, suffix: string): string {
  return text.slice(0, text.length - suffix.length);
}

/** Returns the word, or the shortcut of a text replacement, that ends `text`. */
export function getTrailingToken(text: string): string {
  return text.endsWith(SYMBOL_SHORTCUT) ? SYMBOL_SHORTCUT : getTrailingWord(text);
}
