import type { Engine } from '../../src/contract/engine';
import { DEFAULT_SETTINGS, type Settings } from '../../src/contract/settings';
import { createKeyboard, type Effect } from '../../src/keyboard';
import { loadEngine } from '../../tools/dictionary/load';
import {
  getElement,
  getListElements,
  Simulator,
  Typist,
  type SimulatorOptions,
} from '../../tools/simulator';

export interface ScenarioOptions extends SimulatorOptions {
  readonly engine?: Engine | null;
  readonly settings?: Partial<Settings>;
}

export interface Scenario {
  readonly simulator: Simulator;
  readonly typist: Typist;
  readonly effects: Effect[];
}

function requireEngine(): Engine {
  const engine = loadEngine();
  if (engine === null) throw new Error('The dictionary is not built. Run `npm run dictionary`.');
  return engine;
}

export const realEngine = requireEngine();

export function startScenario({
  engine = realEngine,
  settings,
  ...options
}: ScenarioOptions = {}): Scenario {
  const effects: Effect[] = [];
  const simulator = new Simulator((startOptions) => createKeyboard(engine, startOptions), {
    ...options,
    onEffect: (effect) => effects.push(effect),
  });
  if (settings) {
    simulator.sendEvent({ type: 'settings', settings: { ...DEFAULT_SETTINGS, ...settings } });
  }
  return { simulator, typist: new Typist(simulator), effects };
}

/** Starts a scenario and types `keys`, in which `\b` is backspace. */
export function typeScenario(keys: string, options?: ScenarioOptions): Scenario {
  const scenario = startScenario(options);
  scenario.typist.typeText(keys);
  return scenario;
}

/** Returns the field's text after typing `keys` on a fresh keyboard. */
export function typeKeys(keys: string, options?: ScenarioOptions): string {
  return typeScenario(keys, options).simulator.text;
}

/** Returns the field's text with `|` at the cursor. */
export function formatCursor({ buffer }: Simulator): string {
  return `${buffer.before}|${buffer.after}`;
}

export function isShiftOn({ scene }: Simulator): boolean | undefined {
  return getElement(scene, 'key-shift').accessibility?.isSelected;
}

export function getListLabels({ scene }: Simulator, idPrefix = ''): string[] {
  return getListElements(scene)
    .filter(({ id }) => id.startsWith(idPrefix))
    .flatMap(({ label }) => label ?? []);
}

export function openSheet({ simulator }: Scenario): void {
  const touch = { id: 1, x: simulator.scene.surface.width / 2, y: 10 };
  simulator.sendEvent({ type: 'touchDown', ...touch });
  simulator.advanceTime(500);
  simulator.sendEvent({ type: 'touchUp', ...touch });
}

export function openLearnedWords(scenario: Scenario): void {
  openSheet(scenario);
  scenario.typist.tapElement('tab-learnedWords');
}

export function readLearnedWords(scenario: Scenario): string[] {
  openLearnedWords(scenario);
  const words = getListLabels(scenario.simulator, 'word-');
  scenario.typist.tapElement('key-done');
  return words;
}
