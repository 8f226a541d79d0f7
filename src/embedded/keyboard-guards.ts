import {
  createArrayGuard,
  createEnumGuard,
  createObjectGuard,
  createOptionalGuard,
  isBoolean,
  isFiniteNumber,
  isString,
  type Guard,
} from '../contract/guards';
import { isSettingValue, SETTING_KEYS, type Settings } from '../contract/settings';
import type {
  Environment,
  FieldTraits,
  KeyboardEvent,
  LexiconEntry,
  Rect,
  StartOptions,
  StoredRecord,
  TextSnapshot,
} from '../keyboard';

// Far beyond any screen, and small enough that no frame or cursor offset can overflow.
const MAX_COORDINATE = 100_000;

function isCoordinate(value: unknown): value is number {
  return isFiniteNumber(value) && Math.abs(value) <= MAX_COORDINATE;
}

function isOptionalText(value: unknown): value is string | null | undefined {
  return value === undefined || value === null || isString(value);
}

function isSettings(value: unknown): value is Settings {
  return (
    isObject(value) && SETTING_KEYS.every((key) => isSettingValue(key, (value as Settings)[key]))
  );
}

const isObject = createObjectGuard<object>({});

const isEnvironment = createObjectGuard<Environment>({
  width: isCoordinate,
  device: createEnumGuard(['phone', 'tablet']),
  orientation: createEnumGuard(['portrait', 'landscape']),
  appearance: createEnumGuard(['light', 'dark']),
  locale: isString,
  needsGlobeKey: isBoolean,
  emojiVersion: isFiniteNumber,
  reducesTransparency: isBoolean,
  supportsHaptics: isBoolean,
});

const isPresentRecord = createObjectGuard({
  status: createEnumGuard(['present']),
  value: isString,
});
const isMissingRecord = createObjectGuard({ status: createEnumGuard(['absent', 'unreadable']) });

function isStoredRecord(value: unknown): value is StoredRecord {
  return isPresentRecord(value) || isMissingRecord(value);
}

export const isStartOptions = createObjectGuard<StartOptions>({
  environment: isEnvironment,
  records: createObjectGuard<StartOptions['records']>({
    settings: isStoredRecord,
    learnedWords: isStoredRecord,
    recentEmoji: isStoredRecord,
  }),
});

const isFieldTraits = createObjectGuard<FieldTraits>({
  kind: createEnumGuard(['text', 'password', 'url', 'email', 'number']),
  capitalization: createEnumGuard(['none', 'words', 'sentences', 'laterSentences', 'characters']),
  allowsCorrection: isBoolean,
  returnKey: createEnumGuard(['return', 'go', 'search', 'send', 'next', 'done', 'join']),
});

const isTextSnapshot = createObjectGuard<TextSnapshot>({
  before: isOptionalText,
  after: isOptionalText,
  hasSelection: isBoolean,
  hasText: isBoolean,
});

const isRect = createObjectGuard<Rect>({
  x: isCoordinate,
  y: isCoordinate,
  width: isCoordinate,
  height: isCoordinate,
});
const isLexiconEntry = createObjectGuard<LexiconEntry>({
  userInput: isString,
  documentText: isString,
});
const isTouch = createObjectGuard({ id: isFiniteNumber, x: isCoordinate, y: isCoordinate });

const PAYLOAD_GUARDS: Readonly<Record<KeyboardEvent['type'], Guard<unknown>>> = {
  touchDown: isTouch,
  touchMove: isTouch,
  touchUp: isTouch,
  touchCancel: isTouch,
  focus: createObjectGuard({ field: isFieldTraits }),
  textChanged: createObjectGuard({ field: createOptionalGuard(isFieldTraits) }),
  hide: isObject,
  wake: isObject,
  action: createObjectGuard({ action: isString, anchor: createOptionalGuard(isRect) }),
  hardwareKey: createObjectGuard({ key: isString }),
  environment: createObjectGuard({ environment: isEnvironment }),
  settings: createObjectGuard({ settings: isSettings }),
  lexicon: createObjectGuard({ entries: createArrayGuard(isLexiconEntry) }),
};

const isEnvelope = createObjectGuard<Pick<KeyboardEvent, 'type' | 'time' | 'text'>>({
  type: createEnumGuard(Object.keys(PAYLOAD_GUARDS) as KeyboardEvent['type'][]),
  time: isFiniteNumber,
  text: createOptionalGuard(isTextSnapshot),
});

export function isKeyboardEvent(value: unknown): value is KeyboardEvent {
  return isEnvelope(value) && PAYLOAD_GUARDS[value.type](value);
}
