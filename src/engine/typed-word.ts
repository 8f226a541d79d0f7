import type { NearbyKey, Token } from '../contract/engine';
import { getCasing, type Casing } from '../romanian/casing';
import { stripDiacritics } from '../romanian/letters';
import { getWordKey } from '../romanian/word-key';
import { isEncodableForm } from './dictionary/entry';

/** A token that consists of Romanian letters and hyphens. */
export interface TypedWord {
  readonly text: string;
  readonly lowerCaseText: string;
  readonly key: string;
  readonly casing: Casing;
  /** For each letter of `key`. */
  readonly nearbyKeys: readonly (readonly NearbyKey[])[];
}

/** Returns undefined for a token that the lexicon cannot spell, such as "café" or "pân'la". */
export function readTypedWord({
  text,
  nearbyKeys,
}: Pick<Token, 'text' | 'nearbyKeys'>): TypedWord | undefined {
  if (!isEncodableForm(text.endsWith('-') ? text.slice(0, -1) : text)) return undefined;
  const nearbyKeysByLetter: (readonly NearbyKey[])[] = [];
  for (let index = 0; index < text.length; index++) {
    if (text[index] !== '-') nearbyKeysByLetter.push(nearbyKeys[index] ?? []);
  }
  return {
    text,
    lowerCaseText: text.toLowerCase(),
    key: getWordKey(text),
    casing: getCasing(text),
    nearbyKeys: nearbyKeysByLetter,
  };
}

/** Whether `form` has a hyphen wherever one was typed, counting letters from the start. */
export function keepsTypedHyphens(typed: TypedWord, form: string): boolean {
  if (!typed.text.includes('-')) return true;
  const formPositions = listHyphenPositions(form);
  return listHyphenPositions(typed.text).every((position) => formPositions.includes(position));
}

/** Whether `form` has every diacritic that was typed, counting letters from the start. */
export function keepsTypedDiacritics(typed: TypedWord, form: string): boolean {
  if (typed.lowerCaseText === typed.key) return true;
  const formLetters = form.toLowerCase().replaceAll('-', '');
  return [...typed.lowerCaseText.replaceAll('-', '')].every(
    (letter, index) => letter === typed.key[index] || letter === formLetters[index],
  );
}

/** Capitals are added only to a word that was typed without any: "Nasa" never becomes "NASA". */
export function keepsTypedCapitals(typed: TypedWord, text: string): boolean {
  return (
    typed.casing === 'lower' ||
    stripDiacritics(text).replaceAll('-', '') === typed.text.replaceAll('-', '')
  );
}

/** Whether adding diacritics alone turns the typed word into `form`. */
export function needsOnlyDiacritics(typed: TypedWord, form: string): boolean {
  const bareForm = stripDiacritics(form);
  return (typed.casing === 'lower' ? bareForm : bareForm.toLowerCase()) === typed.lowerCaseText;
}

function listHyphenPositions(text: string): number[] {
  const positions: number[] = [];
  for (let index = text.indexOf('-'); index >= 0; index = text.indexOf('-', index + 1))
    positions.push(index - positions.length);
  return positions;
}
