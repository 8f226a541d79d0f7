import { describe, expect, it, vi } from 'vitest';
import type { Environment, Rect, Scene } from '../../src/keyboard';
import { findElement, getElement, getListElements, PHONE_ENVIRONMENT } from '../../tools/simulator';
import { openSheet, realEngine, startScenario, typeScenario } from './harness';

const FORM_FACTORS: Partial<Environment>[] = [
  { device: 'phone', orientation: 'portrait', width: 320 },
  { device: 'phone', orientation: 'landscape', width: 750 },
  { device: 'tablet', orientation: 'portrait', width: 820 },
  { device: 'tablet', orientation: 'landscape', width: 1180 },
];

/** Returns the scene of each layer and panel. */
function collectScenes(environment: Partial<Environment>): Scene[] {
  const scenario = startScenario({ environment: { ...environment, needsGlobeKey: true } });
  const { simulator, typist } = scenario;
  const route = [
    'key-numbers',
    'key-symbols',
    'key-emoji',
    'category-people',
    'key-search',
    'key-return',
  ];
  const scenes = route.map((id) => {
    typist.tapElement(id);
    return simulator.scene;
  });
  openSheet(scenario);
  return [...scenes, simulator.scene];
}

function isInside({ x, y, width, height }: Rect, { surface }: Scene): boolean {
  return x >= 0 && y >= 0 && x + width <= surface.width && y + height <= surface.height;
}

function listChangedParts(previous: Scene, next: Scene): string[] {
  return (Object.keys(next) as (keyof Scene)[]).filter((name) => previous[name] !== next[name]);
}

describe.each(FORM_FACTORS)('on a $device in $orientation', (environment) => {
  const scenes = collectScenes(environment);

  it('every element lies inside the surface', () => {
    for (const scene of scenes) {
      const elements = [...scene.bar, ...scene.keys, ...scene.lists];
      expect(elements.filter(({ frame }) => !isInside(frame, scene))).toEqual([]);
    }
  });

  it('every preview and popup lies inside the surface', () => {
    const { simulator, typist } = startScenario({ environment });
    for (const character of 'qtipasl,.') {
      const touch = { id: 1, ...typist.locateElement(`key-${character}`) };
      simulator.sendEvent({ type: 'touchDown', ...touch });
      simulator.advanceTime(500);
      const { scene } = simulator;
      expect(scene.overlay.filter(({ frame }) => !isInside(frame, scene))).toEqual([]);
      simulator.sendEvent({ type: 'touchCancel', ...touch });
    }
  });

  it('ids are unique', () => {
    for (const scene of scenes) {
      const ids = [...scene.bar, ...scene.keys].map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)]);
    }
  });

  it('everything with an action has an accessible name', () => {
    for (const scene of scenes) {
      const elements = [...scene.bar, ...scene.keys, ...getListElements(scene)];
      expect(
        elements.filter(({ action, accessibility }) => action && !accessibility?.label),
      ).toEqual([]);
    }
  });

  it('the globe key is on every layer and panel', () => {
    expect(scenes.map(({ surface }) => surface.globeFrame)).not.toContain(null);
  });

  it('every printable ASCII character and „ ” has a key', () => {
    const text = `„”${String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index))}`;
    const { effects } = typeScenario(text, { environment, field: { kind: 'password' } });
    expect(
      effects.map((effect) => (effect.type === 'insertText' ? effect.text : '')).join(''),
    ).toBe(text);
  });
});

describe('the layout', () => {
  it('has keys for the diacritics on a tablet', () => {
    const { scene } = startScenario({ environment: { device: 'tablet', width: 820 } }).simulator;
    expect(scene.keys.map(({ label }) => label)).toEqual(expect.arrayContaining([...'ăâîșț']));
  });

  it("is a phone's on a floating tablet keyboard", () => {
    const { scene } = startScenario({ environment: { device: 'tablet', width: 320 } }).simulator;
    expect(findElement(scene, 'key-ș')).toBeUndefined();
  });

  it('reflows on rotation without losing the word', () => {
    const { simulator, typist } = typeScenario('mai');
    simulator.sendEvent({
      type: 'environment',
      environment: { ...PHONE_ENVIRONMENT, ...FORM_FACTORS[1] },
    });
    typist.typeText('ne ');
    expect(simulator.scene.surface.width).toBe(750);
    expect(simulator.text).toBe('mâine ');
  });

  it('ignores a zero width', () => {
    const { simulator } = startScenario();
    simulator.sendEvent({ type: 'environment', environment: { ...PHONE_ENVIRONMENT, width: 0 } });
    expect(simulator.scene.surface.width).toBe(PHONE_ENVIRONMENT.width);
  });
});

describe('a keystroke', () => {
  it('changes only the overlay and the bar', () => {
    const { simulator, typist } = typeScenario('fru');
    const touch = { id: 1, ...typist.locateElement('key-m') };
    const restingScene = simulator.scene;
    simulator.sendEvent({ type: 'touchDown', ...touch });
    const pressedScene = simulator.scene;
    simulator.sendEvent({ type: 'touchUp', ...touch });
    expect(listChangedParts(restingScene, pressedScene)).toEqual(['overlay']);
    expect(listChangedParts(pressedScene, simulator.scene)).toEqual(['bar', 'overlay']);
  });

  it.each([0, 1_000_000])('asks for suggestions once, after %i characters', (length) => {
    const suggest = vi.fn(realEngine.suggest);
    const { typist } = startScenario({
      engine: { ...realEngine, suggest },
      before: 'bine '.repeat(length / 5),
    });
    suggest.mockClear();
    typist.typeText('maine si');
    expect(suggest).toHaveBeenCalledTimes(8);
  });
});

describe('assistive technology', () => {
  it('types by activating keys', () => {
    const { simulator } = startScenario();
    for (const id of ['key-s', 'key-i', 'key-space']) {
      simulator.sendEvent({ type: 'action', action: getElement(simulator.scene, id).action ?? '' });
    }
    expect(simulator.text).toBe('și ');
  });

  it.each([
    ['key-a', 'â', 'unu doiâ'],
    ['key-backspace', 'Delete word', 'unu '],
    ['key-space', 'Move cursor left', 'unu do'],
  ])('has, on %s, the action %j', (id, name, expectedBefore) => {
    const { simulator } = startScenario({ before: 'unu doi' });
    const actions = getElement(simulator.scene, id).accessibility?.customActions;
    simulator.sendEvent({
      type: 'action',
      action: actions?.find(({ label }) => label === name)?.action ?? '',
    });
    expect(simulator.buffer.before).toBe(expectedBefore);
  });
});

it.each([{ environment: { reducesTransparency: true } }, { settings: { theme: 'dark' } }] as const)(
  'the backdrop is opaque with %j',
  (options) => {
    expect(startScenario(options).simulator.scene.theme.backdrop.fill).toMatch(/FF$/);
  },
);
