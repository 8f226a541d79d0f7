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

/** Each snapshot shows the text as it was `lag` snapshots earlier. */
function createLaggingReader(lag: number): (buffer: TextBuffer) => TextSnapshot {
  const buffers: TextBuffer[] = [];
  return (buffer) => {
    buffers.push(buffer);
    return createSnapshot(buffers.at(-1 - lag) ?? buffers[0]);
  };
}

it('restores a word that is longer than a truncated context', () => {
  const readSnapshot = (buffer: TextBuffer) => ({
    ...createSnapshot(buffer),
    before: buffer.before.slice(-4),
  });
  expect(typeKeys('multumesc ', { readSnapshot })).toBe('mulțumesc ');
});

it.each([1, 2])('corrects and undoes while the context lags by %i snapshots', (lag) => {
  expect(typeKeys('cred ca si \b', { readSnapshot: createLaggingReader(lag) })).toBe('cred că si');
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

it('starts a new word after a Send that looked like lag', () => {
  const { simulator, typist } = typeScenario('k');
  simulator.replaceBuffer(EMPTY_TEXT_BUFFER);
  typist.typeText('si ');
  expect(simulator.text).toBe('și ');
});

it('restores the first word after a Send that came without a callback', () => {
  const { simulator, typist } = typeScenario('vin maine');
  simulator.buffer = EMPTY_TEXT_BUFFER;
  typist.typeText('si ');
  expect(simulator.text).toBe('și ');
});

it('notices a Send that looked like lag', () => {
  const { simulator } = typeScenario('K', { field: { capitalization: 'sentences' } });
  simulator.replaceBuffer(EMPTY_TEXT_BUFFER);
  simulator.advanceTime(500);
  expect(isShiftOn(simulator)).toBe(true);
});

it('does not trust a stale context that follows a nil one', () => {
  let readSnapshot = createSnapshot;
  const { simulator, typist } = typeScenario('vin maine', {
    readSnapshot: (buffer) => readSnapshot(buffer),
  });
  const staleSnapshot = createSnapshot(simulator.buffer);
  readSnapshot = readNothing;
  typist.typeText(',');
  readSnapshot = () => staleSnapshot;
  simulator.sendEvent({ type: 'action', action: 'acceptSuggestion:middle' });
  expect(simulator.text).toBe('vin maine,');
});

it('does not trust a stale context that a deletion happens to match', () => {
  let readSnapshot = createSnapshot;
  const { simulator, typist } = typeScenario('vin stiri', {
    readSnapshot: (buffer) => readSnapshot(buffer),
  });
  const readLagging = createLaggingReader(1);
  readLagging(simulator.buffer);
  readSnapshot = readNothing;
  simulator.sendEvent({ type: 'hardwareKey', key: '\b' });
  readSnapshot = readLagging;
  simulator.sendEvent({ type: 'hardwareKey', key: '\b' });
  typist.typeText(' ');
  expect(simulator.text).toBe('vin sti ');
});

it('waits for a pause once the context has missed an insertion', () => {
  // The context runs two letters late, and starts with text that the keyboard has not seen.
  const readSnapshot = (buffer: TextBuffer) => ({
    ...createSnapshot(buffer),
    before: buffer.before.slice(0, -2),
  });
  expect(typeKeys('dacaca ', { before: '(„', readSnapshot })).toBe('(„dacaca ');
});

it('restores a word in which one context was nil', () => {
  const readSnapshot = (buffer: TextBuffer) =>
    buffer.before === 'mult' ? readNothing(buffer) : createSnapshot(buffer);
  expect(typeKeys('multumesc ', { readSnapshot })).toBe('mulțumesc ');
});

it('inserts a prediction at a line start, where the context is nil', () => {
  const readSnapshot = (buffer: TextBuffer) =>
    buffer.before.endsWith('\n') ? readNothing(buffer) : createSnapshot(buffer);
  const { simulator, typist } = typeScenario('da\n', { readSnapshot });
  typist.tapElement('suggestion-middle');
  expect(simulator.text).toMatch(/^da\n\S+ $/);
});

it('rereads a context that lagged its own callback', () => {
  const { simulator } = startScenario({
    before: 'vin maine',
    field: { capitalization: 'sentences' },
    readSnapshot: createLaggingReader(1),
  });
  simulator.replaceBuffer(EMPTY_TEXT_BUFFER);
  simulator.advanceTime(100);
  expect(isShiftOn(simulator)).toBe(true);
});

it('offers no replacement while the host shows none of the typed letters', () => {
  const readSnapshot = () => createSnapshot({ ...EMPTY_TEXT_BUFFER, before: 'eu ' });
  const { simulator } = typeScenario('asa', { before: 'eu ', readSnapshot });
  expect(getSuggestedWords(simulator.scene)).toEqual([]);
});

it('goes on deleting whole words after a context that ended at a line break', () => {
  const { simulator, typist } = startScenario({
    before: `${'cuvinte '.repeat(20)}cuvinte\nun rand mai lung`,
    readSnapshot: (buffer) => ({
      ...createSnapshot(buffer),
      before: buffer.before.split('\n').at(-1),
    }),
  });
  typist.pressElement('key-backspace', 4000);
  expect(simulator.text).toMatch(/^(cuvinte ){1,16}$/);
});

it('deletes one character instead of a word whose context may be stale', () => {
  let readSnapshot = createSnapshot;
  const { simulator } = typeScenario('vin maine', {
    readSnapshot: (buffer) => readSnapshot(buffer),
  });
  readSnapshot = () => createSnapshot({ ...EMPTY_TEXT_BUFFER, before: 'altceva' });
  simulator.sendEvent({ type: 'action', action: 'deleteWord:' });
  expect(simulator.text).toBe('vin main');
});
