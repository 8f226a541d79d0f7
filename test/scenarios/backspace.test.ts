import { describe, expect, it } from 'vitest';
import { startScenario, typeKeys } from './harness';

describe('a tap on backspace', () => {
  it.each(['👍🏽', '❤️', '👨‍👩‍👧‍👦', '🇷🇴', '1️⃣'])('removes one whole %s', (emoji) => {
    expect(typeKeys('\b', { before: emoji.repeat(20) })).toBe(emoji.repeat(19));
  });

  it('removes an emoji that finished a word, instead of undoing the word', () => {
    expect(typeKeys('maine👍🏽\b')).toBe('mâine');
  });

  it('removes only the selection', () => {
    const { simulator, typist } = startScenario({ before: 'unu doi trei' });
    simulator.selectRange(4, 8);
    typist.typeText('\b');
    expect(simulator.text).toBe('unu trei');
  });
});

describe('holding backspace', () => {
  const before = 'unu doi trei 0123456789';
  const tenthDeletionMs = 400 + 8 * 80;

  it.each([
    [399, 'unu doi trei 012345678'],
    [400, 'unu doi trei 01234567'],
    [480, 'unu doi trei 0123456'],
    [tenthDeletionMs, 'unu doi trei '],
    [tenthDeletionMs + 199, 'unu doi trei '],
    [tenthDeletionMs + 200, 'unu doi '],
    [tenthDeletionMs + 400, 'unu '],
  ])('for %i ms leaves %j', (milliseconds, expected) => {
    const { simulator, typist } = startScenario({ before });
    typist.pressElement('key-backspace', milliseconds);
    simulator.advanceTime(1000);
    expect(simulator.text).toBe(expected);
  });

  it('stops when the touch is cancelled', () => {
    const { simulator, typist } = startScenario({ before });
    const touch = { id: 1, ...typist.locateElement('key-backspace') };
    simulator.sendEvent({ type: 'touchDown', ...touch });
    simulator.sendEvent({ type: 'touchCancel', ...touch });
    simulator.advanceTime(1000);
    expect(simulator.text).toBe(before.slice(0, -1));
  });
});
