import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitGraphemes, type TextBuffer } from '../../src/keyboard';
import { getTrailingWord } from '../../src/romanian/words';
import { assertProperty } from './support/assert-property';
import { CheckedHost } from './support/checked-host';
import { steps } from './support/step-arbitraries';
import { runSteps, type Step } from './support/steps';
import { fieldText, phrase, separator } from './support/text-arbitraries';
import { proxyFaults } from './support/text-proxy';

/** Returns the field as it was before `ending`. Discards the case unless `ending` changed a word. */
function typeReplacedWord(
  host: CheckedHost,
  history: Step[],
  text: string,
  ending: string,
): TextBuffer {
  runSteps(host, history);
  host.returnToKeys();
  host.typeText(text);
  const typed = host.simulator.buffer;
  host.typeText(ending);
  fc.pre(
    getTrailingWord(typed.before) !== '' && host.simulator.buffer.before !== typed.before + ending,
  );
  return typed;
}

it('restores exactly what was typed, and keeps a separator other than a space', () => {
  assertProperty(
    20,
    fc.property(steps, phrase, separator, (history, text, ending) => {
      const host = new CheckedHost();
      const typed = typeReplacedWord(host, history, text, ending);
      host.typeText('\b');
      const before = ending === ' ' ? typed.before : typed.before + ending;
      expect(host.simulator.buffer).toEqual({ ...typed, before });
    }),
  );
});

it('does not change the restored text again', () => {
  assertProperty(
    10,
    fc.property(steps, phrase, (history, text) => {
      const host = new CheckedHost();
      const typed = typeReplacedWord(host, history, text, ' ');
      host.typeText('\b ');
      expect(host.simulator.buffer.before).toBe(`${typed.before} `);
    }),
  );
});

it('either restores what was typed or deletes only the space in an unreliable host', () => {
  assertProperty(
    10,
    fc.property(proxyFaults, steps, phrase, (faults, history, text) => {
      const host = new CheckedHost(faults);
      const typed = typeReplacedWord(host, history, text, ' ');
      const replacedText = host.simulator.buffer.before;
      host.typeText('\b');
      expect([typed.before, replacedText.slice(0, -1)]).toContain(host.simulator.buffer.before);
    }),
  );
});

it('deletes one grapheme cluster once a paste has ended the undo', () => {
  assertProperty(
    20,
    fc.property(phrase, fieldText, (text, pastedText) => {
      fc.pre(pastedText !== '');
      const host = new CheckedHost();
      typeReplacedWord(host, [], text, ' ');
      host.simulator.pasteText(pastedText);
      const expected = splitGraphemes(host.simulator.text).slice(0, -1).join('');
      host.typeText('\b');
      expect(host.simulator.text).toBe(expected);
    }),
  );
});
