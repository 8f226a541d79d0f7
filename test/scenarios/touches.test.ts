import { describe, expect, it, vi } from 'vitest';
import { findElement, getElement, PHONE_ENVIRONMENT } from '../../tools/simulator';
import { realEngine, startScenario, typeKeys, typeScenario } from './harness';

describe('taps', () => {
  it('land in touch-down order when two thumbs overlap', () => {
    const { simulator, typist } = startScenario();
    const touches = ['key-s', 'key-i', 'key-space'].map((key, id) => ({
      id,
      ...typist.locateElement(key),
    }));
    for (const touch of touches) simulator.sendEvent({ type: 'touchDown', ...touch });
    for (const touch of touches.reverse()) simulator.sendEvent({ type: 'touchUp', ...touch });
    expect(simulator.text).toBe('și ');
  });

  it('press a key at every point below the bar', () => {
    const { simulator } = startScenario({ engine: null });
    const { width, height } = simulator.scene.surface;
    const deadPoints = [];
    for (let y = getElement(simulator.scene, 'key-q').frame.y - 5; y <= height; y += 3) {
      for (let x = 0; x <= width; x += 3) {
        simulator.focusField();
        const { keys, overlay } = simulator.scene;
        simulator.sendEvent({ type: 'touchDown', id: 1, x, y });
        if (simulator.scene.keys === keys && simulator.scene.overlay === overlay)
          deadPoints.push({ x, y });
      }
    }
    expect(deadPoints).toEqual([]);
  });

  it('show a preview of the letter', () => {
    const { simulator, typist } = startScenario();
    simulator.sendEvent({ type: 'touchDown', id: 1, ...typist.locateElement('key-g') });
    expect(getElement(simulator.scene, 'preview').label).toBe('g');
  });

  it('type the key that the finger slid to', () => {
    const { simulator, typist } = startScenario();
    simulator.sendEvent({ type: 'touchDown', id: 1, ...typist.locateElement('key-g') });
    simulator.sendEvent({ type: 'touchUp', id: 1, ...typist.locateElement('key-h') });
    expect(simulator.text).toBe('h');
  });

  it('keep their key when the finger only rolls over its border', () => {
    const { simulator, typist } = startScenario();
    simulator.sendEvent({ type: 'touchDown', id: 1, ...typist.locateElement('key-g') });
    simulator.sendEvent({ type: 'touchUp', id: 1, ...typist.locateElement('key-g', [0.6, 0]) });
    expect(simulator.text).toBe('g');
  });

  it.each([
    { type: 'touchCancel', id: 1, x: 0, y: 0 },
    {
      type: 'environment',
      environment: { ...PHONE_ENVIRONMENT, width: 750, orientation: 'landscape' },
    },
    { type: 'hide' },
  ] as const)('are dropped by $type', (event) => {
    const { simulator, typist } = startScenario();
    const touch = { id: 1, ...typist.locateElement('key-g') };
    simulator.sendEvent({ type: 'touchDown', ...touch });
    simulator.sendEvent(event);
    simulator.sendEvent({ type: 'touchUp', ...touch });
    expect(simulator.text).toBe('');
  });
});

describe('where the finger landed', () => {
  it('gives a touch near a border to the likelier letter', () => {
    const { simulator, typist } = typeScenario('pentr');
    typist.typeCharacter('y', [0.42, 0]);
    expect(simulator.text).toBe('pentru');
  });

  it('never overrides the centre of a key', () => {
    expect(typeKeys('pentry')).toBe('pentry');
  });

  it.each([{ settings: { typoCorrection: false } }, { field: { kind: 'url' } }] as const)(
    'counts for nothing with %j',
    (options) => {
      const { simulator, typist } = typeScenario('pentr', options);
      typist.typeCharacter('y', [0.42, 0]);
      expect(simulator.text).toBe('pentry');
    },
  );

  it('makes the nearer neighbour the cheaper correction', () => {
    const suggest = vi.fn(realEngine.suggest);
    startScenario({ engine: { ...realEngine, suggest } }).typist.typeCharacter('g', [0.1, 0]);
    const nearbyKeys = suggest.mock.lastCall?.[1].nearbyKeys[0] ?? [];
    const costs = Object.fromEntries(nearbyKeys.map(({ letter, cost }) => [letter, cost]));
    expect(costs.h).toBeGreaterThan(0);
    expect(costs.h).toBeLessThan(costs.f);
  });
});

describe('a long press', () => {
  it.each([
    ['a', 'ă'],
    ['i', 'î'],
    ['s', '\u0219'],
    ['t', '\u021b'],
    [',', '-'],
    ['.', '?'],
    ['e', 'e'],
  ])('on %j without a slide types %j', (key, expected) => {
    const { simulator, typist } = startScenario();
    typist.pressElement(`key-${key}`);
    expect(simulator.text).toBe(expected);
  });

  it('reaches every diacritic and its capital by sliding', () => {
    expect(typeKeys('ăâîșțĂÂÎȘȚ')).toBe('ăâî\u0219\u021bĂÂÎ\u0218\u021a');
  });

  it('types nothing if the finger slides away', () => {
    const { simulator, typist } = startScenario();
    simulator.sendEvent({ type: 'touchDown', id: 1, ...typist.locateElement('key-a') });
    simulator.advanceTime(500);
    simulator.sendEvent({ type: 'touchUp', id: 1, ...typist.locateElement('key-return') });
    expect(simulator.text).toBe('');
  });
});

describe('layers', () => {
  it.each(['s-', "dom'", '5 ', '5\n'])('return to letters after %j', (keys) => {
    expect(findElement(typeScenario(keys).simulator.scene, 'key-q')).toBeDefined();
  });

  it.each(['5-', 'da -', 'da?'])('stay on numbers after %j', (keys) => {
    expect(findElement(typeScenario(keys).simulator.scene, 'key-1')).toBeDefined();
  });

  it('return to letters after a slide from 123 to a character', () => {
    const { simulator, typist } = startScenario();
    simulator.sendEvent({ type: 'touchDown', id: 1, ...typist.locateElement('key-numbers') });
    simulator.sendEvent({ type: 'touchUp', id: 1, ...typist.locateElement('key-7') });
    expect(simulator.text).toBe('7');
    expect(findElement(simulator.scene, 'key-q')).toBeDefined();
  });
});

describe('feedback', () => {
  it('is off by default', () => {
    expect(typeScenario('a').effects).toEqual([{ type: 'insertText', text: 'a' }]);
  });

  it('plays a sound for each kind of key', () => {
    const { effects } = typeScenario('a \b', { settings: { sound: true } });
    const sounds = effects.flatMap((effect) => (effect.type === 'playSound' ? effect.sound : []));
    expect(sounds).toEqual(['letter', 'modifier', 'delete']);
  });

  it.each([true, false])(
    'plays a haptic only where supportsHaptics, here %s',
    (supportsHaptics) => {
      const { effects } = typeScenario('a', {
        settings: { haptics: true },
        environment: { supportsHaptics },
      });
      expect(effects.some(({ type }) => type === 'playHaptic')).toBe(supportsHaptics);
    },
  );
});

it('the globe key switches keyboards', () => {
  const { typist, effects } = startScenario({ environment: { needsGlobeKey: true } });
  typist.tapElement('key-globe');
  expect(effects).toEqual([{ type: 'switchKeyboard' }]);
});

it('a physical keyboard types through the same rules', () => {
  const { simulator } = startScenario();
  for (const key of 'maine si \b\n\u015f') simulator.sendEvent({ type: 'hardwareKey', key });
  expect(simulator.text).toBe('mâine si\n\u0219');
});

it('drops a press when its panel closes under the finger', () => {
  const { simulator, typist } = startScenario();
  simulator.sendEvent({ type: 'action', action: 'startSearch:' });
  const touch = { id: 1, ...typist.locateElement('key-a') };
  simulator.sendEvent({ type: 'touchDown', ...touch });
  simulator.sendEvent({ type: 'action', action: 'closePanel:' });
  simulator.sendEvent({ type: 'touchUp', ...touch });
  expect(simulator.text).toBe('');
});
