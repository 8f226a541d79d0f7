import { splitGraphemes as iterateGraphemes } from 'unicode-segmenter/grapheme';

// Longer than any emoji sequence. It bounds the cost of segmenting at the cursor.
const WINDOW_LENGTH = 64;
// Below the combining marks, every code unit except CR is a grapheme cluster of its own.
const SIMPLE_TEXT = /^[\n -\u02ff]*$/;
const REGIONAL_INDICATOR = /^\ud83c[\udde6-\uddff]$/;
const LOW_SURROGATE = /[\udc00-\udfff]/;

export function splitGraphemes(text: string): string[] {
  return SIMPLE_TEXT.test(text) ? text.split('') : Array.from(iterateGraphemes(text));
}

/** Returns the empty string for empty text. */
export function getFirstGrapheme(text: string): string {
  if (SIMPLE_TEXT.test(text.slice(0, 2))) return text.slice(0, 1);
  return splitGraphemes(text.slice(0, WINDOW_LENGTH))[0];
}

/** Returns the empty string for empty text. */
export function getLastGrapheme(text: string): string {
  if (SIMPLE_TEXT.test(text.slice(-2))) return text.slice(-1);
  let start = text.length - sliceEnd(text, WINDOW_LENGTH).length;
  // A flag is a pair of regional indicators, so the window must include the start of their run.
  while (start >= 2 && REGIONAL_INDICATOR.test(text.slice(start - 2, start))) start -= 2;
  return splitGraphemes(text.slice(start)).pop() ?? '';
}

export function dropLastGraphemes(text: string, count: number): string {
  let rest = text;
  for (let index = 0; index < count && rest !== ''; index++) {
    rest = rest.slice(0, -getLastGrapheme(rest).length);
  }
  return rest;
}

/** Returns the last `maxLength` code units, or one fewer if that would split a surrogate pair. */
export function sliceEnd(text: string, maxLength: number): string {
  const start = text.length - maxLength;
  if (start <= 0) return text;
  return text.slice(LOW_SURROGATE.test(text[start]) ? start + 1 : start);
}

/** Returns the first `maxLength` code units, or one fewer if that would split a surrogate pair. */
export function sliceStart(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, LOW_SURROGATE.test(text[maxLength]) ? maxLength - 1 : maxLength);
}
