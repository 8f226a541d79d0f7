import { normalizeLetters } from '../../romanian/letters';

// With the u flag, a surrogate pair is one code point and does not match.
const EVERY_LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Makes a host's text fit to emit: no cedilla, and no lone surrogate, which Swift cannot decode. */
export function sanitizeText(text: string): string {
  return normalizeLetters(text.replace(EVERY_LONE_SURROGATE, ''));
}
