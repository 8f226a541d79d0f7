import fc from 'fast-check';
import { DEFAULT_SETTINGS, TOGGLE_SETTINGS, type Settings } from '../../../src/contract/settings';
import type { Environment, FieldTraits, LexiconEntry } from '../../../src/keyboard';
import { TEXT_FIELD } from '../../../tools/simulator';

export const environment = fc.record<Environment>({
  width: fc.constantFrom(390, 0, 320, 744, 852, 1366),
  device: fc.constantFrom('phone', 'tablet'),
  orientation: fc.constantFrom('portrait', 'landscape'),
  appearance: fc.constantFrom('light', 'dark'),
  locale: fc.constantFrom('en-US', 'ro-RO'),
  needsGlobeKey: fc.boolean(),
  emojiVersion: fc.constant(17),
  reducesTransparency: fc.boolean(),
  supportsHaptics: fc.boolean(),
});

export const field = fc.oneof(
  fc.constantFrom<FieldTraits>(TEXT_FIELD, { ...TEXT_FIELD, capitalization: 'sentences' }),
  fc.record<FieldTraits>({
    kind: fc.constantFrom('text', 'text', 'text', 'password', 'url', 'email', 'number'),
    capitalization: fc.constantFrom('none', 'words', 'sentences', 'laterSentences', 'characters'),
    allowsCorrection: fc.boolean(),
    returnKey: fc.constantFrom('return', 'send', 'next'),
  }),
);

export const settings = fc
  .subarray(
    TOGGLE_SETTINGS.map(({ key }) => key),
    { maxLength: 2 },
  )
  .map((toggledKeys): Settings => ({
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(toggledKeys.map((key) => [key, !DEFAULT_SETTINGS[key]])),
  }));

export const SYMBOL_SHORTCUT = '@@';

export const lexiconEntries = fc.subarray<LexiconEntry>([
  { userInput: 'omw', documentText: 'Sunt pe drum \u015fi ajung!' },
  { userInput: SYMBOL_SHORTCUT, documentText: 'ana@example.org' },
  { userInput: 'adr', documentText: 'Str. Lungă 5\nBrașov 🏠' },
  { userInput: '\u0162ăranu', documentText: '\u0162ăranu' },
]);
