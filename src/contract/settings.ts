import type { LocalizedText } from './language';

export const SETTINGS_SCHEMA_VERSION = 1;

export interface Settings {
  readonly autoDiacritics: boolean;
  readonly nextWordRevision: boolean;
  readonly typoCorrection: boolean;
  readonly prediction: boolean;
  readonly doubleSpacePeriod: boolean;
  readonly sound: boolean;
  readonly haptics: boolean;
  readonly skinTone: SkinTone;
  readonly theme: ThemeSetting;
  readonly schemaVersion: number;
}

/** 0 is the yellow default; 1 to 5 are Unicode's modifiers, from light to dark. */
export type SkinTone = 0 | 1 | 2 | 3 | 4 | 5;
export type ThemeSetting = 'system' | 'light' | 'dark';

export type ChoiceKey = 'skinTone' | 'theme';
type ToggleKey = Exclude<keyof Settings, ChoiceKey | 'schemaVersion'>;

export interface ToggleSetting {
  readonly key: ToggleKey;
  readonly label: LocalizedText;
  readonly description: LocalizedText;
}

export interface ChoiceSetting<Key extends ChoiceKey = ChoiceKey> {
  readonly key: Key;
  readonly label: LocalizedText;
  readonly options: readonly SettingOption<Settings[Key]>[];
}

export interface SettingOption<Value> {
  readonly value: Value;
  readonly label: LocalizedText;
  /** Drawn instead of `label`, which remains the accessible name. */
  readonly symbol?: string;
}

export const DEFAULT_SETTINGS: Settings = {
  autoDiacritics: true,
  nextWordRevision: true,
  typoCorrection: true,
  prediction: true,
  doubleSpacePeriod: true,
  sound: false,
  haptics: false,
  skinTone: 0,
  theme: 'system',
  schemaVersion: SETTINGS_SCHEMA_VERSION,
};

/** In display order. */
export const TOGGLE_SETTINGS: readonly ToggleSetting[] = [
  {
    key: 'autoDiacritics',
    label: { en: 'Auto-diacritics', ro: 'Diacritice automate' },
    description: { en: '“maine” becomes “mâine”', ro: '„maine” devine „mâine”' },
  },
  {
    key: 'nextWordRevision',
    label: { en: 'Revise the previous word', ro: 'Revizuirea cuvântului anterior' },
    description: { en: '“va rog” becomes “vă rog”', ro: '„va rog” devine „vă rog”' },
  },
  {
    key: 'typoCorrection',
    label: { en: 'Typo correction', ro: 'Corectarea greșelilor' },
    description: { en: '“pnetru” becomes “pentru”', ro: '„pnetru” devine „pentru”' },
  },
  {
    key: 'prediction',
    label: { en: 'Next-word prediction', ro: 'Sugerarea cuvântului următor' },
    description: { en: 'Suggestions after each space', ro: 'Sugestii după fiecare spațiu' },
  },
  {
    key: 'doubleSpacePeriod',
    label: { en: 'Double-space period', ro: 'Punct la spațiu dublu' },
    description: {
      en: 'Two quick spaces end the sentence',
      ro: 'Două spații rapide încheie propoziția',
    },
  },
  {
    key: 'sound',
    label: { en: 'Key-press sound', ro: 'Sunet la tastare' },
    description: { en: 'A click for each key', ro: 'Un clic la fiecare tastă' },
  },
  {
    key: 'haptics',
    label: { en: 'Haptics', ro: 'Vibrații' },
    description: { en: 'A light tap for each key', ro: 'O vibrație ușoară la fiecare tastă' },
  },
];

export const SKIN_TONE_SETTING: ChoiceSetting<'skinTone'> = {
  key: 'skinTone',
  label: { en: 'Emoji skin tone', ro: 'Nuanța pielii la emoji' },
  options: [
    { value: 0, symbol: '👋', label: { en: 'Default', ro: 'Implicită' } },
    { value: 1, symbol: '👋🏻', label: { en: 'Light skin tone', ro: 'Ten deschis' } },
    { value: 2, symbol: '👋🏼', label: { en: 'Medium-light skin tone', ro: 'Ten semideschis' } },
    { value: 3, symbol: '👋🏽', label: { en: 'Medium skin tone', ro: 'Ten mediu' } },
    { value: 4, symbol: '👋🏾', label: { en: 'Medium-dark skin tone', ro: 'Ten semiînchis' } },
    { value: 5, symbol: '👋🏿', label: { en: 'Dark skin tone', ro: 'Ten închis' } },
  ],
};

const THEME_SETTING: ChoiceSetting<'theme'> = {
  key: 'theme',
  label: { en: 'Theme', ro: 'Temă' },
  options: [
    { value: 'system', label: { en: 'System', ro: 'Sistem' } },
    { value: 'light', label: { en: 'Light', ro: 'Luminoasă' } },
    { value: 'dark', label: { en: 'Dark', ro: 'Întunecată' } },
  ],
};

/** In display order, after the toggles. */
export const CHOICE_SETTINGS: readonly ChoiceSetting[] = [SKIN_TONE_SETTING, THEME_SETTING];

export const SETTING_KEYS: readonly (ToggleKey | ChoiceKey)[] = [
  ...TOGGLE_SETTINGS,
  ...CHOICE_SETTINGS,
].map(({ key }) => key);

/** Whether `key` names a setting and `value` is one of its values. */
export function isSettingValue(key: unknown, value: unknown): boolean {
  if (TOGGLE_SETTINGS.some((setting) => setting.key === key)) return typeof value === 'boolean';
  const options = CHOICE_SETTINGS.find((setting) => setting.key === key)?.options ?? [];
  return options.some((option) => option.value === value);
}
