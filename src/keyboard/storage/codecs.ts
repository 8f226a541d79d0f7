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
  type Settings,
} from '../../contract/settings';
import { foldWord } from '../../romanian/words';
import { MAX_RECENT_EMOJI, type RecentEmoji } from '../emoji/recent-emoji';
import { SKIN_TONES } from '../emoji/skin-tones';
import type { RecordName } from '../protocol/events';
import type { KeyboardState } from '../state';
import {
  createLearnedWords,
  isLearnableForm,
  type LearnedWord,
  type LearnedWords,
} from '../vocabulary/learned-words';

/** Converts between a record's value and its entries. `decode` skips invalid entries. */
interface Codec<Value> {
  readonly schemaVersion: number;
  encode(value: Value): readonly unknown[];
  decode(entries: readonly unknown[]): Value;
}

function isSettingEntry(entry: unknown): entry is [string, unknown] {
  return Array.isArray(entry) && isSettingValue(entry[0], entry[1]);
}

const settingsCodec: Codec<Settings> = {
  schemaVersion: SETTINGS_SCHEMA_VERSION,
  encode: (settings) => SETTING_KEYS.map((key) => [key, settings[key]]),
  decode: (entries) => ({
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(entries.filter(isSettingEntry)),
  }),
};

const isWordEntry = createObjectGuard<Omit<LearnedWord, 'key'>>({
  form: (form): form is string => isString(form) && isLearnableForm(form),
  count: (count): count is number => Number.isInteger(count) && (count as number) >= 1,
  lastUsed: isFiniteNumber,
  createdAt: isFiniteNumber,
});

const learnedWordsCodec: Codec<LearnedWords> = {
  schemaVersion: 1,
  encode: ({ learned, seenOnce }) =>
    learned
      .concat(seenOnce)
      .map(({ form, count, lastUsed, createdAt }) => ({ form, count, lastUsed, createdAt })),
  decode: (entries) =>
    createLearnedWords(
      entries.filter(isWordEntry).map(({ form, count, lastUsed, createdAt }) => ({
        form,
        key: foldWord(form),
        count,
        lastUsed,
        createdAt,
      })),
    ),
};

const isEmojiEntry = createObjectGuard<RecentEmoji>({
  emoji: isString,
  skinTone: createOptionalGuard(createEnumGuard(SKIN_TONES)),
  lastUsed: isFiniteNumber,
});

const recentEmojiCodec: Codec<readonly RecentEmoji[]> = {
  schemaVersion: 1,
  encode: (recentEmoji) => recentEmoji,
  decode: (entries) => entries.filter(isEmojiEntry).slice(0, MAX_RECENT_EMOJI),
};

export const CODECS: { readonly [Name in RecordName]: Codec<KeyboardState[Name]> } = {
  settings: settingsCodec,
  learnedWords: learnedWordsCodec,
  recentEmoji: recentEmojiCodec,
};
