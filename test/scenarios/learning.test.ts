import { describe, expect, it } from 'vitest';
import { createRecord, formatWordEntry, getSuggestedWords } from '../../tools/simulator';
import {
  getListLabels,
  openLearnedWords,
  readLearnedWords,
  startScenario,
  typeKeys,
  typeScenario,
  type Scenario,
} from './harness';

/** Returns distinct words that no lexicon has. */
function createWord(index: number): string {
  return `qx${String(index)
    .padStart(4, '0')
    .replace(/\d/g, (digit) => 'bcdfghjklm'[Number(digit)])}`;
}

describe('a word is learned', () => {
  it('once it is kept twice', () => {
    expect(readLearnedWords(typeScenario('qzxv wqkj qzxv '))).toEqual(['qzxv']);
  });

  it('across a restart', () => {
    const { simulator } = typeScenario('qzxv ');
    simulator.sendEvent({ type: 'hide' });
    expect(readLearnedWords(typeScenario('qzxv ', { records: simulator.records }))).toEqual([
      'qzxv',
    ]);
  });

  it('without its automatic capital', () => {
    const scenario = typeScenario('Qzxv. Qzxv. ', { field: { capitalization: 'sentences' } });
    expect(readLearnedWords(scenario)).toEqual(['qzxv']);
  });
});

describe('a word is not learned', () => {
  it.each([
    ['if the lexicon has it', 'bine bine '],
    ['if it is the bare spelling of a common word', 'daca \b daca \b '],
    ['if it was corrected', 'multumsec multumsec '],
    ['if the user went back to edit it', 'qzxv \b\b\b\b\bqzxv '],
    ['if it began an address', 'qzxv.ro qzxv.ro '],
  ])('%s', (_, keys) => {
    expect(readLearnedWords(typeScenario(keys))).toEqual([]);
  });

  it.each([{ kind: 'email' }, { allowsCorrection: false }] as const)(
    'in a field with %j',
    (field) => {
      expect(readLearnedWords(typeScenario('qzxv qzxv ', { field }))).toEqual([]);
    },
  );
});

describe('a learned word', () => {
  const records = createRecord('learnedWords', [
    formatWordEntry('Țăranu'),
    formatWordEntry('zbrâncă'),
  ]);

  it('is protected from correction', () => {
    expect(typeKeys('multumsec \b multumsec \b multumsec ')).toBe('multumsec multumsec multumsec ');
  });

  it('is restored', () => {
    expect(typeKeys('taranu ', { records })).toBe('Țăranu ');
  });

  it('is completed', () => {
    expect(getSuggestedWords(typeScenario('zbra', { records }).simulator.scene)).toContain(
      'zbrâncă',
    );
  });

  it('is deleted for good by a swipe', () => {
    const scenario = startScenario({ records });
    const { simulator } = scenario;
    openLearnedWords(scenario);
    const row = simulator.scene.lists[0].items.find(({ id }) => id === 'word-Țăranu');
    simulator.sendEvent({ type: 'action', action: row?.swipeAction?.action ?? '' });
    expect(readLearnedWords(startScenario({ records: simulator.records }))).toEqual(['zbrâncă']);
  });
});

describe('"Forget learned words"', () => {
  function answerConfirmation(scenario: Scenario, buttonId: 'forget' | 'cancel'): void {
    openLearnedWords(scenario);
    scenario.typist.tapListElement('forgetLearnedWords');
    scenario.typist.tapListElement(buttonId);
    scenario.typist.tapElement('key-done');
  }

  it('also clears the words seen once', () => {
    const scenario = typeScenario('qzxv ');
    answerConfirmation(scenario, 'forget');
    scenario.typist.typeText('qzxv ');
    expect(readLearnedWords(scenario)).toEqual([]);
  });

  it('clears storage at once', () => {
    const scenario = startScenario({
      records: createRecord('learnedWords', [formatWordEntry('qzxv')]),
    });
    answerConfirmation(scenario, 'forget');
    expect(JSON.stringify(scenario.simulator.records)).not.toContain('qzxv');
  });

  it('can be cancelled', () => {
    const scenario = typeScenario('qzxv qzxv ');
    answerConfirmation(scenario, 'cancel');
    expect(readLearnedWords(scenario)).toEqual(['qzxv']);
  });
});

describe('with 2,000 learned words', () => {
  const oldestIndex = 1234;
  const records = createRecord(
    'learnedWords',
    Array.from({ length: 2000 }, (_, index) =>
      formatWordEntry(createWord(index), index === oldestIndex ? 1 : 2),
    ),
  );

  it('a new one evicts the least recently used', () => {
    const { simulator } = typeScenario('wqkj wqkj ', { records });
    simulator.sendEvent({ type: 'hide' });
    const stored = JSON.stringify(simulator.records.learnedWords);
    expect(new Set(stored.match(/qx[a-z]+/g)).size).toBe(1999);
    expect(stored).toContain('wqkj');
    expect(stored).not.toContain(createWord(oldestIndex));
  });

  it('the pages of the list show every word once', () => {
    const scenario = startScenario({ records });
    openLearnedWords(scenario);
    const listedWords = getListLabels(scenario.simulator, 'word-');
    while (getListLabels(scenario.simulator, 'nextWords').length > 0) {
      scenario.typist.tapListElement('nextWords');
      listedWords.push(...getListLabels(scenario.simulator, 'word-'));
    }
    expect(listedWords).toHaveLength(2000);
    expect(new Set(listedWords).size).toBe(2000);
  });

  it('the list returns to its previous page', () => {
    const scenario = startScenario({ records });
    openLearnedWords(scenario);
    const firstPage = getListLabels(scenario.simulator);
    scenario.typist.tapListElement('nextWords');
    scenario.typist.tapListElement('previousWords');
    expect(getListLabels(scenario.simulator)).toEqual(firstPage);
  });
});

it('learns no part of an address that is recognized late', () => {
  const scenario = typeScenario('Qzxv.Wqkj.Ion@example.org '.repeat(2));
  expect(readLearnedWords(scenario)).toEqual([]);
});

describe("the phone's lexicon", () => {
  function typeWithLexicon(keys: string): Scenario {
    const scenario = startScenario();
    const entries = [
      { userInput: 'vmd', documentText: 'vin mai devreme' },
      { userInput: '(c)', documentText: '©' },
      { userInput: '@@', documentText: 'ana@example.org' },
      { userInput: 'Zgâmboiu', documentText: 'Zgâmboiu' },
    ];
    scenario.simulator.sendEvent({ type: 'lexicon', entries });
    scenario.typist.typeText(keys);
    return scenario;
  }

  it.each([
    ['vmd ', 'vin mai devreme '],
    ['Vmd.', 'Vin mai devreme.'],
    ['vmd \b ', 'vmd '],
    ['@@ ', 'ana@example.org '],
    ['(c) ', '© '],
    ['(c) \b ', '(c) '],
    ['zgamboiu ', 'Zgâmboiu '],
  ])('turns %j into %j', (keys, expected) => {
    expect(typeWithLexicon(keys).simulator.text).toBe(expected);
  });

  it('shows a pending replacement in the bar', () => {
    expect(getSuggestedWords(typeWithLexicon('vmd').simulator.scene)).toEqual([
      'vmd',
      'vin mai devreme',
    ]);
  });

  it('is never stored', () => {
    const { simulator, effects } = typeWithLexicon('Zgâmboiu Zgâmboiu vmd vmd \b ');
    simulator.sendEvent({ type: 'hide' });
    expect(effects.filter(({ type }) => type === 'save')).toEqual([]);
  });
});
