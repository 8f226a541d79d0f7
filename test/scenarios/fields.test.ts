import { describe, expect, it, vi } from 'vitest';
import { findElement, getElement, getSuggestedWords, TEXT_FIELD } from '../../tools/simulator';
import { realEngine, startScenario, typeKeys, typeScenario } from './harness';

it.each(['url', 'email', 'number', 'password'] as const)(
  'nothing changes in a field of kind %s',
  (kind) => {
    expect(typeKeys('maine multumsec ', { field: { kind } })).toBe('maine multumsec ');
  },
);

it.each([
  ['email', 'key-@'],
  ['url', 'key-/'],
  ['number', 'key-1'],
] as const)('a field of kind %s opens with %s', (kind, keyId) => {
  expect(findElement(startScenario({ field: { kind } }).simulator.scene, keyId)).toBeDefined();
});

it.each([
  ['en-GB', 'send'],
  ['ro-RO', 'trimite'],
])('the return key is labelled for the field in %s', (locale, label) => {
  const { simulator } = startScenario({ field: { returnKey: 'send' }, environment: { locale } });
  expect(getElement(simulator.scene, 'key-return')).toMatchObject({ label, style: 'actionKey' });
});

describe('a field that turns autocorrection off', () => {
  const options = { field: { allowsCorrection: false } };

  it('keeps words as typed', () => {
    expect(typeKeys('maine ', options)).toBe('maine ');
  });

  it('still has suggestions', () => {
    expect(getSuggestedWords(typeScenario('maine', options).simulator.scene)).toContain('mâine');
  });
});

describe('a password', () => {
  const field = { kind: 'password' } as const;

  it('never reaches storage', () => {
    const { simulator, effects } = typeScenario('qzxv qzxv 😀', { field });
    simulator.sendEvent({ type: 'hide' });
    expect(effects.filter(({ type }) => type === 'save')).toEqual([]);
  });

  it('never reaches the engine, even from the next field', () => {
    const suggest = vi.fn(realEngine.suggest);
    const { simulator, typist } = typeScenario('qzxv qzxv', {
      field,
      engine: { ...realEngine, suggest },
    });
    simulator.focusField();
    typist.typeText('a');
    expect(JSON.stringify(suggest.mock.calls)).not.toContain('qzxv');
  });

  it('is recognized when only the traits change', () => {
    const { simulator, typist } = startScenario();
    simulator.sendEvent({ type: 'textChanged', field: { ...TEXT_FIELD, ...field } });
    typist.typeText('maine ');
    expect(simulator.text).toBe('maine ');
  });
});
