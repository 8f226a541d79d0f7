/** Each test is one known quirk of iOS's text proxy. */

import { expect, it } from 'vitest';
import {
  createSnapshot,
  EMPTY_TEXT_BUFFER,
  type TextBuffer,
  type TextSnapshot,
} from '../../src/keyboard';
import { getSuggestedWords } from '../../tools/simulator';
import { isShiftOn, startScenario, typeKeys, typeScenario } from './harness';

function readNothing(buffer: TextBuffer): TextSnapshot {
  return { ...createSnapshot(buffer), before: null, after: null };
}

/** Each snapshot shows the text as it was at the snapshot before. */
function createLaggingReader(): (buffer: TextBuffer) => TextSnapshot {
  let previousBuffer: TextBuffer | undefined;
  return (buffer) => {
    const snapshot = createSnapshot(previousBuffer ?? buffer);
    previousBuffer = buffer;
    return snapshot;
  };
}

it('restores a word that is longer than a truncated context', () => {
  const readSnapshot = (buffer: TextBuffer) => ({
    ...createSnapshot(buffer),
    before: buffer.before.slice(-4),
  });
  expect(typeKeys('multumesc ', { readSnapshot })).toBe('mulțumesc ');
});

it('corrects and undoes while the context lags behind its own edits', () => {
  expect(typeKeys('cred ca si \b', { readSnapshot: createLaggingReader() })).toBe('cred că si');
});

it('deletes nothing in a full field that drops its input', () => {
  const readSnapshot = () => createSnapshot({ ...EMPTY_TEXT_BUFFER, before: 'plin ' });
  const { effects } = typeScenario('si ', { readSnapshot });
  expect(effects.map(({ type }) => type)).not.toContain('deleteBackward');
});

it('forwards backspace when the context is nil', () => {
  expect(typeKeys('\b\b', { before: 'abc', readSnapshot: readNothing })).toBe('a');
});

it('deletes nothing of a paste that leaves the context nil', () => {
  let readSnapshot = createSnapshot;
  const { simulator, typist } = typeScenario('eu si ', {
    readSnapshot: (buffer) => readSnapshot(buffer),
  });
  readSnapshot = readNothing;
  simulator.pasteText('lipit');
  typist.typeText('\b');
  expect(simulator.text).toBe('eu și lipi');
});

it('rereads an exhausted context once it refills', () => {
  let hiddenLength = 'unu do'.length;
  const { simulator } = startScenario({
    before: 'unu doi',
    field: { capitalization: 'sentences' },
    readSnapshot: (buffer) => ({
      ...createSnapshot(buffer),
      before: buffer.before.slice(hiddenLength),
    }),
  });
  simulator.sendEvent({ type: 'hardwareKey', key: '\b' });
  hiddenLength = 0;
  simulator.advanceTime(100);
  expect(isShiftOn(simulator)).toBe(false);
});

it('keeps the undo when a callback reports its own edit', () => {
  const { simulator, typist } = typeScenario('si ');
  simulator.sendEvent({ type: 'textChanged' });
  typist.typeText('\b');
  expect(simulator.text).toBe('si');
});

it('keeps the word when a deletion brings earlier text into a full snapshot', () => {
  const { simulator, typist } = typeScenario('mainee\b', { before: 'bine '.repeat(100) });
  simulator.sendEvent({ type: 'textChanged' });
  typist.typeText(' ');
  expect(simulator.text).toMatch(/ mâine $/);
});

it('keeps shift when a callback reports no difference', () => {
  const { simulator, typist } = typeScenario('da ');
  typist.tapElement('key-shift');
  simulator.sendEvent({ type: 'textChanged' });
  expect(isShiftOn(simulator)).toBe(true);
});

it('notices a change that came without a callback', () => {
  const { simulator, typist } = typeScenario('maine');
  simulator.buffer = { ...EMPTY_TEXT_BUFFER, before: 'alt text' };
  typist.typeText(' ');
  expect(simulator.text).toBe('alt text ');
});

it('deletes only reported text after the cursor moves behind the same letters', () => {
  const { simulator, typist } = typeScenario('la scoala mea');
  simulator.replaceBuffer({ ...EMPTY_TEXT_BUFFER, before: 'mea' });
  typist.typeText(' ');
  expect(simulator.text).toBe('mea ');
});

it('suspends replacement while the context shows letters of a deleted selection', () => {
  let phantomLetters = '';
  const { simulator, typist } = startScenario({
    before: 'vin mai',
    readSnapshot: (buffer) => ({
      ...createSnapshot(buffer),
      before: buffer.before.replace('vin ', `vin ${phantomLetters}`),
    }),
  });
  simulator.selectRange(4, 7);
  typist.typeText('\b');
  phantomLetters = 'mai';
  typist.typeText('ne si ');
  expect(simulator.text).toBe('vin ne și ');
});

it('restores a word typed over a selection', () => {
  const { simulator, typist } = startScenario({ before: 'vin azi' });
  simulator.selectRange(4, 7);
  typist.typeText('maine ');
  expect(simulator.text).toBe('vin mâine ');
});

it('replaces no word while text is selected', () => {
  const { simulator, typist } = typeScenario('mainexx');
  simulator.selectRange(5, 7);
  typist.typeText(' ');
  expect(simulator.text).toBe('maine ');
});

it('rewrites only the tail that differs', () => {
  const { effects } = typeScenario('daca ');
  expect(effects.filter(({ type }) => type === 'deleteBackward')).toEqual([
    { type: 'deleteBackward', count: 1 },
  ]);
});

it('moves the cursor by one code unit without context', () => {
  const { simulator, effects } = startScenario({ before: 'abc', readSnapshot: readNothing });
  simulator.sendEvent({ type: 'action', action: 'moveCursor:left' });
  expect(effects).toEqual([{ type: 'moveCursor', offset: -1 }]);
});

it('drops its suggestions when Send empties the field', () => {
  const { simulator } = typeScenario('vin maine');
  simulator.replaceBuffer(EMPTY_TEXT_BUFFER);
  expect(getSuggestedWords(simulator.scene)).toEqual(
    getSuggestedWords(startScenario().simulator.scene),
  );
});

it('notices a Send that looked like lag', () => {
  const { simulator } = typeScenario('K', { field: { capitalization: 'sentences' } });
  simulator.replaceBuffer(EMPTY_TEXT_BUFFER);
  simulator.advanceTime(500);
  expect(isShiftOn(simulator)).toBe(true);
});
