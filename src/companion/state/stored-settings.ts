import { type } from 'arktype';

import {
  CHOICE_SETTINGS,
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_SCHEMA_VERSION,
  TOGGLE_SETTINGS,
} from '../../contract/settings';
import type { KeyValueStorage } from '../services';

/** Only a `writable` store may be saved to; the others hold data that this version would lose. */
type StorageAccess = 'writable' | 'newerVersion' | 'unreadable';

export interface StoredSettings {
  readonly values: Settings;
  readonly access: StorageAccess;
}

const jsonSchema = type('string.json.parse');

/** Each setting is stored as JSON under its own key, so a corrupt entry affects no other. */
const ENTRIES = [
  ...TOGGLE_SETTINGS.map(({ key }) => ({ key, schema: jsonSchema.to('boolean') })),
  ...CHOICE_SETTINGS.map(({ key, options }) => ({
    key,
    schema: jsonSchema.to(type.enumerated(...options.map((option) => option.value))),
  })),
  { key: 'schemaVersion', schema: jsonSchema.to('number.integer >= 1') },
];

/** Never rejects. A missing or invalid entry takes its default value. */
export async function readSettings(storage: KeyValueStorage): Promise<StoredSettings> {
  let texts: (string | null)[];
  try {
    texts = await Promise.all(ENTRIES.map(({ key }) => storage.getItem(getStorageKey(key))));
  } catch {
    return { values: DEFAULT_SETTINGS, access: 'unreadable' };
  }

  const validEntries = ENTRIES.map(({ key, schema }, index) => [key, schema(texts[index])]).filter(
    ([, value]) => !(value instanceof type.errors),
  );
  const values: Settings = { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
  const access = values.schemaVersion > SETTINGS_SCHEMA_VERSION ? 'newerVersion' : 'writable';
  return { values, access };
}

/** Writes only the entries in `changes`, and the schema version. */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  const entries = Object.entries({ ...changes, schemaVersion: SETTINGS_SCHEMA_VERSION });
  await Promise.all(
    entries.map(([key, value]) => storage.setItem(getStorageKey(key), JSON.stringify(value))),
  );
}

function getStorageKey(settingKey: string): string {
  return `settings.${settingKey}`;
}
