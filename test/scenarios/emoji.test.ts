import { describe, expect, it } from 'vitest';
import { getListElements } from '../../tools/simulator';
import {
  getListLabels,
  startScenario,
  typeScenario,
  type Scenario,
  type ScenarioOptions,
} from './harness';

function openCategory(category: string, options?: ScenarioOptions): Scenario {
  const scenario = startScenario(options);
  scenario.typist.tapElement('key-emoji');
  scenario.typist.tapElement(`category-${category}`);
  return scenario;
}

function openTonePicker(): Scenario {
  const scenario = openCategory('people');
  const [, cell] = getListElements(scenario.simulator.scene);
  scenario.simulator.sendEvent({
    type: 'action',
    action: cell.longPressAction ?? '',
    anchor: cell.frame,
  });
  return scenario;
}

function searchEmoji(query: string): Scenario {
  const scenario = openCategory('recent');
  scenario.typist.tapElement('key-search');
  scenario.typist.typeText(query);
  return scenario;
}

describe('Recent', () => {
  it('starts empty', () => {
    expect(getListLabels(openCategory('recent').simulator)).toContain('No recent emoji yet');
  });

  it('gives way to the smileys while it is empty', () => {
    const { simulator, typist } = startScenario();
    typist.tapElement('key-emoji');
    expect(getListLabels(simulator)).toContain('😀');
  });

  it('keeps the newest 30, across a restart', () => {
    const { simulator, typist } = openCategory('food');
    const typedEmoji = getListLabels(simulator, 'emoji-').slice(0, 31);
    for (const emoji of typedEmoji) typist.tapListElement(`emoji-${emoji}`);
    const restarted = openCategory('recent', { records: simulator.records });
    expect(getListLabels(restarted.simulator, 'emoji-')).toEqual(typedEmoji.slice(1).reverse());
  });

  it('lists an emoji once, in its last skin tone', () => {
    const { simulator, typist } = typeScenario('👍😀👍🏽');
    typist.tapElement('key-emoji');
    expect(getListLabels(simulator, 'emoji-')).toEqual(['👍🏽', '😀']);
  });

  it('does not reorder under the finger', () => {
    const { simulator, typist } = typeScenario('🐶😀');
    typist.tapElement('key-emoji');
    typist.tapListElement('emoji-🐶');
    expect(getListLabels(simulator, 'emoji-')).toEqual(['😀', '🐶']);
  });
});

describe('the grid', () => {
  it('applies the default skin tone', () => {
    const labels = getListLabels(openCategory('people', { settings: { skinTone: 5 } }).simulator);
    expect(labels).toEqual(expect.arrayContaining(['👍🏿', '☝🏿', '🧑🏿‍🤝‍🧑🏿', '👀']));
  });

  it.each([
    [14, false],
    [15, true],
  ])('for a font of version %d includes an emoji of version 15: %s', (emojiVersion, expected) => {
    const { simulator } = openCategory('smileys', { environment: { emojiVersion } });
    expect(getListLabels(simulator).includes('🩷')).toBe(expected);
  });
});

describe('the skin-tone picker', () => {
  it('inserts the tapped tone and closes', () => {
    const { simulator, typist } = openTonePicker();
    typist.tapElement('option-👋🏾');
    expect(simulator.text).toBe('👋🏾');
    expect(simulator.scene.overlay).toEqual([]);
  });

  it('takes touches from the list until a tap outside closes it', () => {
    const { simulator, typist } = openTonePicker();
    expect(simulator.scene.lists[0].isInteractive).toBe(false);
    typist.tapElement('key-space');
    expect(simulator.scene.lists[0].isInteractive).toBe(true);
    expect(simulator.text).toBe('');
  });
});

describe('search', () => {
  it.each([
    ['inima', '❤️'],
    ['inimă', '❤️'],
    ['heart', '❤️'],
    ['inima verde', '💚'],
    ['pisica', '🐈'],
    ['pizz', '🍕'],
    ['romania', '🇷🇴'],
  ])('for %j leads with %s', (query, expected) => {
    expect(getListLabels(searchEmoji(query).simulator)[0]).toBe(expected);
  });

  it('says when nothing matches', () => {
    expect(getListLabels(searchEmoji('qzxv').simulator)).toEqual(['No emoji found']);
  });

  it('puts only the chosen emoji into the field', () => {
    const { simulator, typist } = searchEmoji('inimx\ba');
    typist.tapListElement('emoji-❤️');
    typist.typeText('\nda');
    expect(simulator.text).toBe('❤️da');
  });
});
