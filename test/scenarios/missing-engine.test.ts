import { describe, expect, it, vi } from 'vitest';
import { realEngine, typeKeys, typeScenario } from './harness';

function throwError(): never {
  throw new RangeError('Offset is outside the bounds of the buffer');
}

describe.each([
  ['no engine', null],
  ['an engine whose suggest throws', { ...realEngine, suggest: throwError }],
  ['an engine whose finishWord throws', { ...realEngine, finishWord: throwError }],
])('with %s', (_, engine) => {
  it('types plain letters and long-press diacritics', () => {
    expect(typeKeys('maine și ', { engine })).toBe('maine și ');
  });

  it('shows "Suggestions unavailable"', () => {
    const { bar } = typeScenario('maine ', { engine }).simulator.scene;
    expect(bar.map(({ label }) => label)).toEqual(['Suggestions unavailable']);
  });
});

it('tries a failed engine again in the next field', () => {
  const finishWord = vi.fn(realEngine.finishWord).mockImplementationOnce(throwError);
  const { simulator, typist } = typeScenario('maine ', { engine: { ...realEngine, finishWord } });
  simulator.focusField();
  typist.typeText('maine ');
  expect(simulator.text).toBe('mâine ');
});
