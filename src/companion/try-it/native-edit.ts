import { applyTextEffect, type TextBuffer } from '../../keyboard';

interface Selection {
  readonly start: number;
  readonly end: number;
}

/** TextInput's key names, and the `hardwareKey` values that they stand for. */
const NAMED_KEYS: Readonly<Record<string, string>> = { Backspace: '\b', Enter: '\n' };

export function getText({ before, selected, after }: TextBuffer): string {
  return before + selected + after;
}

export function getSelection({ before, selected }: TextBuffer): Selection {
  return { start: before.length, end: before.length + selected.length };
}

export function splitText(text: string, { start, end }: Selection): TextBuffer {
  return { before: text.slice(0, start), selected: text.slice(start, end), after: text.slice(end) };
}

/**
 * Returns the `hardwareKey` value of `keyName` if pressing that key alone turns `buffer` into
 * `newText`. Returns null for any other edit, such as a paste, a cut or a word deletion.
 */
export function matchKeystroke(
  buffer: TextBuffer,
  keyName: string | null,
  newText: string,
): string | null {
  if (keyName === null) return null;
  const key = NAMED_KEYS[keyName] ?? keyName;
  if ([...key].length !== 1) return null;
  const expected = applyTextEffect(
    buffer,
    key === '\b' ? { type: 'deleteBackward', count: 1 } : { type: 'insertText', text: key },
  );
  return getText(expected) === newText ? key : null;
}

/** Keeps `newText` verbatim, with the cursor at the end of the edited range. */
export function applyNativeEdit({ before, after }: TextBuffer, newText: string): TextBuffer {
  const isForwardDeletion =
    newText.length < before.length + after.length && newText.startsWith(before);
  const cursor = isForwardDeletion ? before.length : Math.max(0, newText.length - after.length);
  return splitText(newText, { start: cursor, end: cursor });
}
