export const BARE_LETTERS: Readonly<Record<string, string>> = {
  ă: 'a',
  â: 'a',
  î: 'i',
  ș: 's',
  ț: 't',
  Ă: 'A',
  Â: 'A',
  Î: 'I',
  Ș: 'S',
  Ț: 'T',
};

const COMMA_BELOW_LETTERS: Readonly<Record<string, string>> = {
  '\u015f': 'ș',
  '\u0163': 'ț',
  '\u015e': 'Ș',
  '\u0162': 'Ț',
};

const DIACRITIC = /[ăâîșțĂÂÎȘȚ]/;
const EVERY_DIACRITIC = new RegExp(DIACRITIC, 'g');
const EVERY_CEDILLA = /[\u015e\u015f\u0162\u0163]/g;

/** Composes combining marks and replaces cedilla letters with their comma-below forms. */
export function normalizeLetters(text: string): string {
  return text.normalize('NFC').replace(EVERY_CEDILLA, (letter) => COMMA_BELOW_LETTERS[letter]);
}

/** Replaces ă, â, î, ș and ț in normalized text with plain letters, keeping their case. */
export function stripDiacritics(text: string): string {
  return text.replace(EVERY_DIACRITIC, (letter) => BARE_LETTERS[letter]);
}

export function hasDiacritic(text: string): boolean {
  return DIACRITIC.test(text);
}
