import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getWordKey } from '../../src/romanian/word-key';
import { assertProperty } from './support/assert-property';
import { CheckedHost } from './support/checked-host';
import { steps } from './support/step-arbitraries';
import { runSteps, type Step } from './support/steps';
import { phrase } from './support/text-arbitraries';
import { getTrailingToken, removeSuffix } from './support/text-preservation';
import { proxyFaults, type ProxyFaults } from './support/text-proxy';

/** Reads the bar while space is down. Discards the case unless a token precedes the cursor. */
function pressSpace(faults: ProxyFaults, history: Step[], text: string) {
  const host = new CheckedHost(faults);
  const { simulator, typist } = host;
  runSteps(host, history);
  host.returnToKeys();
  host.typeText(text);
  const typedText = simulator.buffer.before;
  fc.pre(getTrailingToken(typedText) !== '');

  const touch = { id: 1, ...typist.locateElement('key-space') };
  simulator.sendEvent({ type: 'touchDown', ...touch });
  const markedSlot = simulator.scene.bar.find(({ style }) => style === 'markedSuggestion');
  simulator.sendEvent({ type: 'touchUp', ...touch });
  return { typedText, markedSlot, finishedText: simulator.buffer.before };
}

// A context cut inside a word makes the keyboard take its end for the whole word.
const untruncatedFaults = proxyFaults.map((faults) => ({ ...faults, maxLength: undefined }));
const hostFaults = fc.oneof(fc.constant({}), untruncatedFaults);
const lastPhrase = fc.oneof(fc.constant(''), phrase, phrase);

it('replaces the word with exactly the marked middle slot on space', () => {
  assertProperty(
    20,
    fc.property(hostFaults, steps, lastPhrase, (faults, history, text) => {
      const { typedText, markedSlot, finishedText } = pressSpace(faults, history, text);
      fc.pre(markedSlot !== undefined);

      const ending = `${markedSlot.label} `;
      expect(markedSlot.id).toBe('suggestion-middle');
      expect(finishedText.slice(-ending.length)).toBe(ending);
      // The key ignores a revision of the previous word.
      expect(getWordKey(removeSuffix(finishedText, ending))).toBe(
        getWordKey(removeSuffix(typedText, getTrailingToken(typedText))),
      );
    }),
  );
});

it('leaves the word as typed on space when no slot is marked', () => {
  assertProperty(
    120,
    fc.property(hostFaults, steps, lastPhrase, (faults, history, text) => {
      const { typedText, markedSlot, finishedText } = pressSpace(faults, history, text);
      fc.pre(markedSlot === undefined);

      const ending = `${getTrailingToken(typedText)} `;
      expect(finishedText.slice(-ending.length)).toBe(ending);
      expect(getWordKey(finishedText)).toBe(getWordKey(`${typedText} `));
    }),
  );
});
