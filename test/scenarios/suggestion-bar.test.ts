import { describe, expect, it } from 'vitest';
import { getElement, getSuggestedWords } from '../../tools/simulator';
import { formatCursor, startScenario, typeScenario } from './harness';

describe('the bar', () => {
  it('marks the change that space would make, in the middle', () => {
    const { scene } = typeScenario('maine').simulator;
    expect(getElement(scene, 'suggestion-middle')).toMatchObject({
      label: 'mâine',
      style: 'markedSuggestion',
    });
  });

  it('marks nothing when space would keep the word', () => {
    const { scene } = typeScenario('bine').simulator;
    expect(getElement(scene, 'suggestion-middle').style).toBe('suggestion');
  });

  it('offers the word as typed on the left while a typo correction is pending', () => {
    const { simulator, typist } = typeScenario('multumsec');
    typist.tapElement('suggestion-left');
    expect(simulator.text).toBe('multumsec ');
  });

  it('offers the full form of a word typed with some of its diacritics', () => {
    expect(getSuggestedWords(typeScenario('sfârsit').simulator.scene)).toContain('sfârșit');
  });

  it('offers the other forms of the word under the cursor', () => {
    const { simulator } = startScenario({ before: 'fa', after: 'ta mea' });
    expect(getSuggestedWords(simulator.scene).sort()).toEqual(['fată', 'fața', 'față']);
  });

  it('completes no obscenity', () => {
    expect(getSuggestedWords(typeScenario('ce caca').simulator.scene)).not.toContain('căcat');
  });

  it('is empty after a space with prediction off', () => {
    const { simulator } = typeScenario('dor de ', { settings: { prediction: false } });
    expect(getSuggestedWords(simulator.scene)).toEqual([]);
  });

  it('still completes with prediction off', () => {
    const { simulator } = typeScenario('frum', { settings: { prediction: false } });
    expect(getSuggestedWords(simulator.scene)).toContain('frumos');
  });

  it('capitalizes predictions while shift is on', () => {
    const { simulator, typist } = typeScenario('dor de ');
    typist.tapElement('key-shift');
    typist.tapSuggestion('Tine');
    expect(simulator.text).toBe('dor de Tine ');
  });

  it('predicts in capitals under caps lock', () => {
    const { simulator, typist } = typeScenario('dor de ');
    typist.tapElement('key-shift');
    typist.tapElement('key-shift');
    expect(getSuggestedWords(simulator.scene)).toContain('TINE');
  });
});

describe('a tapped suggestion', () => {
  it.each([
    ['adds a space', 'frum', '', 'frumos '],
    ['gives its space up to punctuation', 'frum', '!', 'frumos!'],
    ['keeps its space before an opening bracket', 'frum', '(', 'frumos ('],
    ['absorbs a space typed by habit', 'frum', ' ', 'frumos '],
    ['can be followed by a double space', 'frum', '  ', 'frumos. '],
    ['keeps an opening quotation mark', '„frum', '', '„frumos '],
    ['keeps an opening bracket', '(frum', ')', '(frumos)'],
    ['gives its space up to a closing straight quote', '"e frum', '"', '"e frumos"'],
    ['gives its space up to a closing apostrophe', "'e frum", "'", "'e frumos'"],
    ['keeps its space before an opening straight quote', '"da" frum', '"', '"da" frumos "'],
    ['is undone by backspace', 'frum', '\b', 'frum'],
  ])('%s', (_, keysBefore, keysAfter, expected) => {
    const { simulator, typist } = typeScenario(keysBefore);
    typist.tapSuggestion('frumos');
    typist.typeText(keysAfter);
    expect(simulator.text).toBe(expected);
  });

  it.each([
    ['ta', 'față |'],
    ['ta de', 'față |de'],
    ['ta, da', 'față|, da'],
  ])('replaces the whole word when %j follows the cursor', (after, expected) => {
    const { simulator, typist } = startScenario({ before: 'fa', after });
    typist.tapSuggestion('față');
    expect(formatCursor(simulator)).toBe(expected);
  });

  it('loses only its space to backspace if it was a prediction', () => {
    const { simulator, typist } = typeScenario('dor de ');
    typist.tapSuggestion('tine');
    typist.typeText('\b');
    expect(simulator.text).toBe('dor de tine');
  });

  it('is spaced from punctuation before it', () => {
    const { simulator, typist } = typeScenario('da,');
    typist.tapElement('suggestion-middle');
    expect(simulator.text).toMatch(/^da, \S+ $/);
  });
});
