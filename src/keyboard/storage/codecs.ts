import {
  createEnumGuard,
  createObjectGuard,
  createOptionalGuard,
  isFiniteNumber,
  isString,
} from '../../contract/guards';
import {
  DEFAULT_SETTINGS,
  isSettingValue,
  SETTING_KEYS,
  SETTINGS_SCHEMA_VERSION,
} from '../../contract/settings';
import { MAX_RECENT_EMOJI, type RecentEmoji } from '../emoji/recent-emoji';
import { SKIN_TONES } from '../emoji/skin-tones';
import type { RecordName } from '../protocol/events';
import type { KeyboardState } from '../state';
import { createLearnedWords } from '../vocabulary/learned-words';
import { parseJsonLine } from './record-format';

/** Converts between a record's value and its lines. `decode` skips invalid lines. */
interface Codec<Value> {
  readonly schemaVersion: number;
  encode(value: Value): readonly string[];
  decode(lines: readonly string[]): Value;
}

function isSettingEntry(entry: unknown): entry is [string, unknown] {
  return Array.isArray(entry) && isSettingValue(entry[0], entry[1]);
}

const isRecentEmoji = createObjectGuard<RecentEmoji>({
  emoji: isString,
  skinTone: createOptionalGuard(createEnumGuard(SKIN_TONES)),
  lastUsed: isFiniteNumber,
});

export const CODECS: { readonly [Name in RecordName]: Codec<KeyboardState[Name]> } = {
  settings: {
    schemaVersion: SETTINGS_SCHEMA_VERSION,
    encode: (settings) => SETTING_KEYS.map((key) => JSON.stringify([key, settings[key]])),
    decode: (lines) => ({
      ...DEFAULT_SETTINGS,
      ...Object.fromEntries(lines.map(parseJsonLine).filter(isSettingEntry)),
    }),
  },
  learnedWords: {
    schemaVersion: 1,
    encode: ({ learned, seenOnce }) => learned.concat(seenOnce),
    decode: createLearnedWords,
  },
  recentEmoji: {
    schemaVersion: 1,
    encode: (recentEmoji) => recentEmoji.map((entry) => JSON.stringify(entry)),
    decode: (lines) => lines.map(parseJsonLine).filter(isRecentEmoji).slice(0, MAX_RECENT_EMOJI),
  },
};
