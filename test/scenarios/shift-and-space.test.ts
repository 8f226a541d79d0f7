import { describe, expect, it } from 'vitest';
import type { FieldTraits } from '../../src/keyboard';
import { isShiftOn, startScenario, typeKeys, typeScenario } from './harness';

describe('automatic capitals', () => {
  it.each<[FieldTraits['capitalization'], string, boolean]>([
    ['sentences', '', true],
    ['sentences', 'Da. ', true],
    ['sentences', 'Da?! ', true],
    ['sentences', 'Da\n', true],
    ['sentences', 'Da. „', true],
    ['sentences', '„Da.” ', true],
    ['sentences', "'Da.' '", true],
    ['sentences', 'Da.\u00a0', true],
    ['sentences', 'Da! 😀 ', true],
    ['sentences', 'Da!❤️ ', true],
    ['sentences', 'Da 😀 ', false],
    ['sentences', 'Da.', false],
    ['sentences', 'Da, ', false],
    ['sentences', 'la nr. ', false],
    ['sentences', 'pe str. ', false],
    ['sentences', 'Dl. ', false],
    ['sentences', 'aprox. ', false],
    ['sentences', 'Da... ', false],
    ['sentences', 'Da… ', false],
    ['laterSentences', '', false],
    ['laterSentences', 'da. ', true],
    ['words', 'Ana ', true],
    ['words', 'Ana', false],
    ['characters', 'AN', true],
    ['none', 'Da. ', false],
  ])('with the trait %s, shift after %j is %s', (capitalization, before, expected) => {
    expect(isShiftOn(startScenario({ field: { capitalization }, before }).simulator)).toBe(
      expected,
    );
  });

  it('return when backspace reaches the start of a sentence', () => {
    const { simulator } = typeScenario('D\b', { field: { capitalization: 'sentences' } });
    expect(isShiftOn(simulator)).toBe(true);
  });
});

describe('the shift key', () => {
  it.each([
    ['capitalizes one letter', 'shift a b', 'Ab'],
    ['locks on a double tap', 'shift shift a b', 'AB'],
    ['unlocks on the next tap', 'shift shift a shift b', 'Ab'],
  ])('%s', (_, keyNames, expected) => {
    const { simulator, typist } = startScenario();
    for (const name of keyNames.split(' ')) typist.tapElement(`key-${name}`);
    expect(simulator.text).toBe(expected);
  });

  it('turns off on a slow second tap', () => {
    const { simulator, typist } = startScenario();
    typist.tapElement('key-shift');
    simulator.advanceTime(500);
    typist.tapElement('key-shift');
    expect(isShiftOn(simulator)).toBe(false);
  });

  it('capitalizes for as long as it is held', () => {
    const { simulator, typist } = startScenario();
    const touch = { id: 2, ...typist.locateElement('key-shift') };
    simulator.sendEvent({ type: 'touchDown', ...touch });
    typist.tapElement('key-a');
    typist.tapElement('key-b');
    simulator.sendEvent({ type: 'touchUp', ...touch });
    typist.tapElement('key-c');
    expect(simulator.text).toBe('ABc');
  });
});

describe('a double space', () => {
  it.each([
    [600, 'da. '],
    [601, 'da  '],
  ])('%i ms apart gives %j', (interval, expected) => {
    const { simulator, typist } = typeScenario('da ');
    simulator.advanceTime(interval - 150);
    typist.typeText(' ');
    expect(simulator.text).toBe(expected);
  });

  it.each(['da.  ', 'da?  ', '5  ', '  '])('inserts no period in %j', (keys) => {
    expect(typeKeys(keys)).toBe(keys);
  });

  it.each(['url', 'email', 'password'] as const)(
    'inserts no period in a field of kind %s',
    (kind) => {
      expect(typeKeys('da  ', { field: { kind } })).toBe('da  ');
    },
  );

  it('has a toggle', () => {
    expect(typeKeys('da  ', { settings: { doubleSpacePeriod: false } })).toBe('da  ');
  });
});
