import { expect, it } from 'vitest';
import { createSnapshot, type TextBuffer, type TextSnapshot } from '../../src/keyboard';
import { formatCursor, startScenario, type ScenarioOptions } from './harness';

/** Holds space, drags by `dx` and `dy` points, lifts, and returns the text with its cursor. */
function dragSpace(dx: number, dy: number, options: ScenarioOptions): string {
  const { simulator, typist } = startScenario(options);
  const { x, y } = typist.locateElement('key-space');
  simulator.sendEvent({ type: 'touchDown', id: 1, x, y });
  simulator.advanceTime(300);
  simulator.sendEvent({ type: 'touchMove', id: 1, x: x + dx, y: y + dy });
  simulator.sendEvent({ type: 'touchUp', id: 1, x: x + dx, y: y + dy });
  simulator.advanceTime(1000);
  return formatCursor(simulator);
}

function readParagraph(buffer: TextBuffer): TextSnapshot {
  return {
    ...createSnapshot(buffer),
    before: buffer.before.split('\n').pop() || null,
    after: buffer.after.split('\n')[0] || null,
  };
}

it('greys out the keys after 300 ms', () => {
  const { simulator, typist } = startScenario();
  const hasLabels = () => simulator.scene.keys.some(({ label }) => label !== undefined);
  simulator.sendEvent({ type: 'touchDown', id: 1, ...typist.locateElement('key-space') });
  simulator.advanceTime(299);
  expect(hasLabels()).toBe(true);
  simulator.advanceTime(1);
  expect(hasLabels()).toBe(false);
});

it.each([
  [0, 'abc|def'],
  [-7, 'abc|def'],
  [-8, 'ab|cdef'],
  [16, 'abcde|f'],
  [-100, '|abcdef'],
])('a drag of %i points gives %j', (dx, expected) => {
  expect(dragSpace(dx, 0, { before: 'abc', after: 'def' })).toBe(expected);
});

it('measures the drag from where the finger was when the trackpad began', () => {
  const { simulator, typist } = startScenario({ before: 'abcdef' });
  const { x, y } = typist.locateElement('key-space');
  simulator.sendEvent({ type: 'touchDown', id: 1, x, y });
  simulator.sendEvent({ type: 'touchMove', id: 1, x: x - 30, y });
  simulator.advanceTime(300);
  simulator.sendEvent({ type: 'touchMove', id: 1, x: x - 38, y });
  expect(formatCursor(simulator)).toBe('abcde|f');
});

it('steps over an emoji as one character', () => {
  expect(dragSpace(-8, 0, { before: 'a👍🏽' })).toBe('a|👍🏽');
});

it.each([
  [-30, 'pr|imul\nal doilea\nx'],
  [30, 'primul\nal doilea\nx|'],
])('a vertical drag of %i points gives %j', (dy, expected) => {
  expect(dragSpace(0, dy, { before: 'primul\nal', after: ' doilea\nx' })).toBe(expected);
});

it('restores the column on a host that reports one paragraph at a time', () => {
  const options = { before: 'primul\nal', after: ' doilea', readSnapshot: readParagraph };
  expect(dragSpace(0, -30, options)).toBe('pr|imul\nal doilea');
});

it('moves by an estimated line inside a wrapped paragraph', () => {
  expect(dragSpace(0, -30, { before: 'x'.repeat(100) }).indexOf('|')).toBe(60);
});
