import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { EmbeddedApi } from '../../src/embedded/api';
import { createEmbeddedApi } from '../../src/embedded/bridge';
import { Simulator, startEmbeddedKeyboard, Typist } from '../../tools/simulator';
import { realEngine } from '../scenarios/harness';
import { assertProperty, runWithTimeout } from './support/assert-property';
import { environment, field } from './support/host-arbitraries';
import { applySplice, junkText, splice } from './support/junk-arbitraries';
import { assertDecodable } from './support/output-invariants';
import { hostInput } from './support/step-arbitraries';
import { fieldText, phrase, separator } from './support/text-arbitraries';

const REJECTION = /^The argument "\w+" (is not JSON|does not match its type)\.$/;
// JSON.stringify writes NaN and Infinity as null, which only these two properties may be.
const UNEXPECTED_NULL = /(?<!"wakeAt"|"globeFrame"):null/;

const text = fc.oneof(phrase, fieldText, junkText);
const number = fc.oneof(
  fc.integer({ min: -50, max: 400 }),
  fc.integer({ min: -1e5, max: 1e5 }),
  fc.double(),
);
const commandName = fc.constantFrom(
  ...['typeCharacter', 'typeSpace', 'deleteCharacter', 'acceptSuggestion', 'moveCursor'],
  ...['showEmoji', 'showTonePicker', 'startSearch', 'insertEmoji', 'showSheet', 'forgetWord'],
);

/** Events of the right shape with extreme values. */
const event = fc
  .tuple(
    fc.oneof(
      hostInput,
      fc.record({
        type: fc.constantFrom('touchDown', 'touchMove', 'touchUp'),
        id: fc.nat(1),
        x: number,
        y: number,
      }),
      fc.record({ type: fc.constantFrom('focus', 'textChanged'), field }),
      fc.record({ type: fc.constant('hardwareKey'), key: fc.oneof(text, separator) }),
      fc.record(
        {
          type: fc.constant('action'),
          action: fc
            .tuple(commandName, fc.oneof(text, fc.constantFrom('middle', 'up', '👍')))
            .map((parts) => parts.join(':')),
          anchor: fc.record({ x: number, y: number, width: number, height: number }),
        },
        { requiredKeys: ['type', 'action'] },
      ),
      fc.record({
        type: fc.constant('environment'),
        environment: fc
          .tuple(environment, number, number)
          .map(([base, width, emojiVersion]) => ({ ...base, width, emojiVersion })),
      }),
      fc.record({
        type: fc.constant('lexicon'),
        entries: fc.array(
          fc.record({ userInput: fc.oneof(fc.constant('a'), text), documentText: text }),
        ),
      }),
      fc.constantFrom({ type: 'hardwareKey', key: 'a' }, { type: 'hide' }),
    ),
    fc.record({
      time: number,
      text: fc.option(
        fc.record({ before: text, after: text, hasSelection: fc.boolean(), hasText: fc.boolean() }),
        { nil: undefined, freq: 2 },
      ),
    }),
  )
  .map(([input, envelope]) => ({ ...input, ...envelope }));

const eventWithWrongType = fc
  .tuple(event, fc.nat(), fc.jsonValue())
  .map(([base, keyIndex, value]) => {
    const keys = Object.keys(base);
    return { ...base, [keys[keyIndex % keys.length]]: value };
  });

const message = fc.oneof(
  { weight: 6, arbitrary: event.map((value) => JSON.stringify(value)) },
  { weight: 2, arbitrary: eventWithWrongType.map((value) => JSON.stringify(value)) },
  {
    weight: 1,
    arbitrary: fc
      .tuple(event, splice)
      .map(([value, damage]) => applySplice(JSON.stringify(value), damage)),
  },
  { weight: 1, arbitrary: fc.json() },
);

function loadApi(): EmbeddedApi {
  const api = createEmbeddedApi(() => realEngine);
  api.loadDictionary(new ArrayBuffer(0));
  return api;
}

/** Returns null if the bridge rejects the call with one of its own errors. */
function callBridge(call: () => string): string | null {
  try {
    return call();
  } catch (error) {
    if (error instanceof Error && REJECTION.test(error.message)) return null;
    throw error;
  }
}

it('answers any message with a decodable output or a clear rejection', () => {
  assertProperty(
    100,
    fc.property(fc.array(message, { maxLength: 30, size: 'max' }), (messages) => {
      const api = loadApi();
      new Simulator((options) => startEmbeddedKeyboard(api, options));
      const outputs = runWithTimeout(() =>
        messages.flatMap((json) => callBridge(() => api.step(json)) ?? []),
      );
      for (const output of outputs) {
        assertDecodable(JSON.parse(output));
        expect(output).not.toMatch(UNEXPECTED_NULL);
        expect(output).not.toContain('bar-message');
      }
    }),
  );
});

it.each(['start', 'step'] as const)(
  'keeps the word being typed when %s rejects a message',
  (name) => {
    assertProperty(
      30,
      fc.property(message, (json) => {
        const api = loadApi();
        const simulator = new Simulator((options) => startEmbeddedKeyboard(api, options));
        const typist = new Typist(simulator);
        typist.typeText('daca');
        fc.pre(callBridge(() => api[name](json)) === null);
        typist.typeText(' ');
        expect(simulator.text).toBe('dacă ');
      }),
    );
  },
);

const typingContext = fc.record({
  precedingText: text,
  revisableWord: fc.option(fc.record({ typed: text, shown: text }), { nil: undefined }),
  restoresDiacritics: fc.boolean(),
  correctsTypos: fc.boolean(),
  userTypesDiacritics: fc.boolean(),
  userWords: fc.array(text, { maxLength: 3 }),
});

const token = fc.record({
  text,
  nearbyKeys: fc.array(
    fc.array(
      fc.record({
        letter: fc.oneof(fc.constantFrom(...'aeiost'), junkText),
        cost: fc.double({ noNaN: true, noDefaultInfinity: true }),
      }),
    ),
  ),
  isLocked: fc.boolean(),
  separator: fc.oneof(separator, junkText),
});

it('suggests at most three words for any well-typed arguments', () => {
  assertProperty(
    200,
    fc.property(typingContext, token, (context, typedToken) => {
      const output = runWithTimeout(() =>
        loadApi().suggest(JSON.stringify(context), JSON.stringify(typedToken)),
      );
      expect(JSON.parse(output).items.length).toBeLessThanOrEqual(3);
    }),
  );
});

it('appends the separator for any well-typed arguments of finishWord', () => {
  assertProperty(
    200,
    fc.property(typingContext, token, (context, typedToken) => {
      const output = runWithTimeout(() =>
        loadApi().finishWord(JSON.stringify(context), JSON.stringify(typedToken)),
      );
      expect(JSON.parse(output).edit.insert.endsWith(typedToken.separator)).toBe(true);
    }),
  );
});
