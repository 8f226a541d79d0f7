import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { describe, expect, it } from 'vitest';
import type { EmbeddedApi } from '../../src/embedded/api';
import { BUNDLE_PATH, DICTIONARY_PATH } from '../../tools/paths';
import {
  getSuggestedWords,
  Simulator,
  startEmbeddedKeyboard,
  Typist,
  type SimulatorOptions,
} from '../../tools/simulator';
import { getListLabels, isShiftOn, openLearnedWords, typeScenario, type Scenario } from './harness';

// A new context has only the language's own globals, like the extension's JavaScriptCore.
const api: EmbeddedApi = runInNewContext(`${readFileSync(BUNDLE_PATH, 'utf8')};RomanianKeyboard`);
api.loadDictionary(new Uint8Array(readFileSync(DICTIONARY_PATH)).buffer);

function typeThroughBundle(keys: string, options?: SimulatorOptions): Scenario {
  const simulator = new Simulator(
    (startOptions) => startEmbeddedKeyboard(api, startOptions),
    options,
  );
  const typist = new Typist(simulator);
  typist.typeText(keys);
  return { simulator, typist, effects: [] };
}

describe.each([
  ['the source', typeScenario],
  ['the embedded bundle', typeThroughBundle],
])('acceptance through %s', (_, typeKeys) => {
  it.each([
    ['multumesc ', 'mulțumesc '],
    ['cred ca ', 'cred că '],
    ['cred ca maine ajung in bucuresti ', 'cred că mâine ajung în București '],
    ['si \b', 'si'],
    ['multumsec ', 'mulțumesc '],
    ['qzxv ', 'qzxv '],
    ['ș', '\u0219'],
  ])('types %j as %j', (keys, expected) => {
    expect(typeKeys(keys).simulator.text).toBe(expected);
  });

  it.each([
    ['frim', 'frumos'],
    ['Mi-e tare dor de ', 'tine'],
  ])('after %j suggests %j', (keys, expected) => {
    expect(getSuggestedWords(typeKeys(keys).simulator.scene)).toContain(expected);
  });

  it('ends the sentence on two quick spaces', () => {
    const { simulator } = typeKeys('buna  ');
    expect(simulator.text).toBe('bună. ');
    expect(isShiftOn(simulator)).toBe(true);
  });

  it('lists recent emoji newest first', () => {
    const { simulator, typist } = typeKeys('😀🐶🍕');
    typist.tapElement('key-emoji');
    expect(getListLabels(simulator, 'emoji-')).toEqual(['🍕', '🐶', '😀']);
  });

  it('empties the list on "Forget learned words"', () => {
    const scenario = typeKeys('qzxv qzxv ');
    openLearnedWords(scenario);
    expect(getListLabels(scenario.simulator, 'word-')).toEqual(['qzxv']);
    scenario.typist.tapListElement('forgetLearnedWords');
    scenario.typist.tapListElement('forget');
    expect(getListLabels(scenario.simulator)).toContain('No learned words yet');
  });

  it('neither suggests nor replaces in a password field', () => {
    const { simulator } = typeKeys('parola si ', { field: { kind: 'password' } });
    expect(simulator.text).toBe('parola si ');
    expect(getSuggestedWords(simulator.scene)).toEqual([]);
  });
});
