export type Language = 'ro' | 'en';

/** A user-facing string in each interface language. */
export type LocalizedText = Readonly<Record<Language, string>>;

/** Maps a locale identifier such as `ro-RO` or `ro_MD` to an interface language. */
export function selectLanguage(locale: string): Language {
  return /^ro(?:[-_]|$)/i.test(locale) ? 'ro' : 'en';
}
