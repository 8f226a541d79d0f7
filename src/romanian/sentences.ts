import { isAbbreviation } from './abbreviations';
import { getTrailingWord } from './words';

// Enough for the longest abbreviation with the punctuation and spaces that may follow it.
const WINDOW_LENGTH = 24;
const OPENING_MARKS = `„“«"'‘([`;
const CLOSING_MARKS = `”»"'’)\\]`;
// Symbols, surrogates, the zero-width joiner and the emoji variation selector.
const EMOJI_CODE_UNIT = '[\\u2600-\\u2bff\\ud83c-\\ud83e]|[\\udc00-\\udfff]|\\u200d|\\ufe0f';
const PARAGRAPH_START = new RegExp(`(?:^|\\n)[\\s${OPENING_MARKS}–—-]*$`);
const SENTENCE_END = new RegExp(
  `([.!?]+)[${CLOSING_MARKS}]*(?:\\s|${EMOJI_CODE_UNIT})*\\s[\\s${OPENING_MARKS}]*$`,
);

/** Whether a word typed after `precedingText` is the first of its sentence. */
export function isSentenceStart(precedingText: string): boolean {
  const text = precedingText.slice(-WINDOW_LENGTH);
  if (PARAGRAPH_START.test(text)) return true;
  const match = SENTENCE_END.exec(text);
  if (match === null) return false;
  const punctuation = match[1];
  if (punctuation === '.') return !isAbbreviation(getTrailingWord(text.slice(0, match.index)));
  return !punctuation.endsWith('..');
}
