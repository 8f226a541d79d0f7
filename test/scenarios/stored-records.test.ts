import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS, TOGGLE_SETTINGS } from '../../src/contract/settings';
import { createRecord, formatWordEntry } from '../../tools/simulator';
import {
  getListLabels,
  openSheet,
  readLearnedWords,
  startScenario,
  typeKeys,
  typeScenario,
  type Scenario,
  type ScenarioOptions,
} from './harness';

function tapSetting(elementId: string, options?: ScenarioOptions): Scenario {
  const scenario = startScenario(options);
  openSheet(scenario);
  scenario.typist.tapListElement(elementId);
  scenario.typist.tapElement('key-done');
  return scenario;
}

describe('the settings sheet', () => {
  it.each(TOGGLE_SETTINGS)('toggles $key', ({ key }) => {
    const settings = { ...DEFAULT_SETTINGS, [key]: !DEFAULT_SETTINGS[key] };
    expect(tapSetting(`setting-${key}`).effects).toContainEqual({
      type: 'settingsChanged',
      settings,
    });
  });

  it('applies a theme at once', () => {
    expect(tapSetting('theme-dark').simulator.scene.theme.appearance).toBe('dark');
  });

  it('keeps a change across a restart', () => {
    const { records } = tapSetting('setting-autoDiacritics').simulator;
    expect(typeKeys('maine ', { records })).toBe('maine ');
  });

  it('says when iOS withholds haptics', () => {
    const scenario = startScenario({ environment: { supportsHaptics: false } });
    openSheet(scenario);
    expect(getListLabels(scenario.simulator)).toContain('iOS blocks this without Full Access');
  });
});

describe('a damaged record costs only its damaged entries', () => {
  it('in the settings', () => {
    const records = createRecord('settings', ['["autoDiacritics",0]', '["sou', '["theme","dark"]']);
    const { simulator } = typeScenario('maine ', { records });
    expect(simulator.text).toBe('mâine ');
    expect(simulator.scene.theme.appearance).toBe('dark');
  });

  it('in the learned words', () => {
    const lines = [
      formatWordEntry('qzxv'),
      '\0\0\0',
      formatWordEntry('kqz', NaN),
      formatWordEntry('\u015fqz'),
      formatWordEntry('wqkj'),
      formatWordEntry('zqk').slice(0, -2),
    ];
    const records = createRecord('learnedWords', lines);
    expect(readLearnedWords(startScenario({ records }))).toEqual(['qzxv', 'wqkj']);
  });

  it('in the recent emoji', () => {
    const lines = [
      '{"emoji":"text","lastUsed":3}',
      '{"emoji":"👍","skinTone":9,"lastUsed":2}',
      '{"emoji":"😀","lastUsed":1}',
    ];
    const { simulator, typist } = startScenario({ records: createRecord('recentEmoji', lines) });
    typist.tapElement('key-emoji');
    expect(getListLabels(simulator, 'emoji-')).toEqual(['😀']);
  });

  it('in the header', () => {
    const learnedWords = {
      status: 'present',
      value: `{"sche\n${formatWordEntry('qzxv')}`,
    } as const;
    expect(readLearnedWords(startScenario({ records: { learnedWords } }))).toEqual(['qzxv']);
  });
});

describe.each([
  ['that could not be read', { status: 'unreadable' }],
  ['from a newer version', { status: 'present', value: '{"schemaVersion":2}\n' }],
] as const)('a record %s', (_, record) => {
  const records = { settings: record, learnedWords: record, recentEmoji: record };

  it('is never overwritten', () => {
    const { simulator, typist, effects } = tapSetting('theme-dark', { records });
    typist.typeText('qzxv qzxv 😀');
    simulator.sendEvent({ type: 'hide' });
    expect(effects.filter(({ type }) => type === 'save')).toEqual([]);
  });

  it('does not stop learning in memory', () => {
    expect(readLearnedWords(typeScenario('qzxv qzxv ', { records }))).toEqual(['qzxv']);
  });
});

it('several learned words are saved together, within five seconds', () => {
  const { simulator, effects } = typeScenario('qzxv wqkj qzxv ');
  simulator.advanceTime(5000);
  expect(effects.filter(({ type }) => type === 'save')).toHaveLength(1);
});
