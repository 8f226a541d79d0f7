import { expect, test } from 'vitest';

import { applyNativeEdit, matchKeystroke } from './native-edit';

/** `a[b]c` selects `b`; `a[]c` is a caret. */
function parseBuffer(notation: string) {
  const [before, selected, after] = notation.split(/[[\]]/);
  return { before, selected, after };
}

test.each([
  ['a letter', 'ca[]a', 's', 'casa', 's'],
  ['a letter over a selection', '[m]asa', 'c', 'casa', 'c'],
  ['return', 'da[]', 'Enter', 'da\n', '\n'],
  ['backspace', 'daa[]', 'Backspace', 'da', '\b'],
  ['backspace after an emoji', 'da👍🏽[]', 'Backspace', 'da', '\b'],
])('%s is a keystroke', (_, notation, keyName, newText, expected) => {
  expect(matchKeystroke(parseBuffer(notation), keyName, newText)).toBe(expected);
});

test.each([
  ['a paste by shortcut', '[]', 'v', 'vara'],
  ['a paste of one letter from the menu', '[]', null, 'a'],
  ['a cut', '[da]', 'x', ''],
  ['a word deletion', 'da nu[]', 'Backspace', 'da '],
  ['a forward deletion', 'a[]a', 'Delete', 'a'],
])('%s is not a keystroke', (_, notation, keyName, newText) => {
  expect(matchKeystroke(parseBuffer(notation), keyName, newText)).toBeNull();
});

test.each([
  ['a paste', 'un [] mic', 'un pas mic', 'un pas[] mic'],
  ['a cut', 'un [pas ]mic', 'un mic', 'un []mic'],
  ['a word deletion', 'un pas[] mic', 'un  mic', 'un [] mic'],
  ['a forward deletion', 'un []pas', 'un as', 'un []as'],
])('the cursor follows %s', (_, notation, newText, expected) => {
  expect(applyNativeEdit(parseBuffer(notation), newText)).toEqual(parseBuffer(expected));
});
