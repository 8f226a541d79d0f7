import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isTextEffect, type RecordName } from '../../src/keyboard';
import { findElement, formatWordEntry, getListElements } from '../../tools/simulator';
import {
  getListLabels,
  openLearnedWords,
  openSheet,
  startScenario,
  type Scenario,
} from '../scenarios/harness';
import { assertProperty, runWithTimeout } from './support/assert-property';
import { applySplice, junkText, splice } from './support/junk-arbitraries';
import { assertNoCedilla, assertWellFormed } from './support/output-invariants';

interface RecordFixture {
  readonly name: RecordName;
  readonly entries: readonly string[];
  formatLine(entry: string): string;
  /** Opens the panel that shows the record, and returns the entries that it shows. */
  readEntries(scenario: Scenario): string[];
}

const FIXTURES: RecordFixture[] = [
  {
    name: 'settings',
    entries: ['typoCorrection', 'prediction', 'doubleSpacePeriod'],
    formatLine: (key) => JSON.stringify([key, false]),
    readEntries(scenario) {
      openSheet(scenario);
      return getListElements(scenario.simulator.scene)
        .filter(
          ({ accessibility }) => accessibility?.role === 'switch' && !accessibility.isSelected,
        )
        .map(({ id }) => id.replace('setting-', ''));
    },
  },
  {
    name: 'learnedWords',
    entries: ['bubulina', 'Țăranu', 'zgubi', 'zgubilici'],
    formatLine: (form) => formatWordEntry(form),
    readEntries(scenario) {
      openLearnedWords(scenario);
      return getListLabels(scenario.simulator, 'word-');
    },
  },
  {
    name: 'recentEmoji',
    entries: ['😀', '🎉', '👍'],
    formatLine: (emoji) => JSON.stringify({ emoji, lastUsed: 1 }),
    readEntries({ simulator, typist }) {
      typist.tapElement('key-emoji');
      typist.tapElement('category-recent');
      return getListLabels(simulator, 'emoji-');
    },
  },
];

const HEADER = '{"schemaVersion":1}';

function createDamagedRecord({ entries, formatLine }: RecordFixture): fc.Arbitrary<string> {
  const intactRecord = [HEADER, ...entries.map(formatLine)].join('\n');
  return fc
    .array(splice, { minLength: 1, maxLength: 3 })
    .map((splices) => splices.reduce(applySplice, intactRecord));
}

function startWithRecord(name: RecordName, value: string): Scenario {
  return runWithTimeout(() => startScenario({ records: { [name]: { status: 'present', value } } }));
}

/** Changes all three records. */
function changeRecords({ simulator, typist }: Scenario): void {
  typist.typeText('qzxv qzxv ');
  simulator.sendEvent({ type: 'action', action: 'insertEmoji:🌹' });
  simulator.sendEvent({ type: 'action', action: 'toggleSetting:sound' });
  simulator.sendEvent({ type: 'hide' });
}

it.each(FIXTURES)('keeps the intact entries of a damaged $name record', (fixture) => {
  assertProperty(
    50,
    fc.property(createDamagedRecord(fixture), (record) => {
      const lines = record.split('\n');
      const intactEntries = fixture.entries.filter((entry) =>
        lines.includes(fixture.formatLine(entry)),
      );
      const scenario = startWithRecord(fixture.name, record);
      expect(fixture.readEntries(scenario)).toEqual(expect.arrayContaining(intactEntries));
      assertWellFormed({ scene: scenario.simulator.scene, effects: [], wakeAt: null });
    }),
  );
});

it.each(FIXTURES)('types normally with a damaged $name record', (fixture) => {
  assertProperty(
    30,
    fc.property(createDamagedRecord(fixture), (record) => {
      const scenario = startWithRecord(fixture.name, record);
      const { simulator, typist, effects } = scenario;
      typist.typeText('zgubi taranu ');
      changeRecords(scenario);

      expect(findElement(simulator.scene, 'bar-message')).toBeUndefined();
      const output = {
        scene: simulator.scene,
        effects: effects.filter(isTextEffect),
        wakeAt: null,
      };
      assertWellFormed(output);
      assertNoCedilla(output);
    }),
  );
});

it.each(FIXTURES)('never overwrites a $name record of a newer version', ({ name }) => {
  assertProperty(
    10,
    fc.property(fc.integer({ min: 2 }), junkText, (schemaVersion, body) => {
      const value = `${JSON.stringify({ schemaVersion })}\n${body}`;
      const scenario = startWithRecord(name, value);
      changeRecords(scenario);
      expect(scenario.simulator.records[name]).toEqual({ status: 'present', value });
    }),
  );
});
