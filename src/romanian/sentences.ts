import { isAbbreviation } from './abbreviations';
import { getTrailingWord } from './words';

// Enough for the longest abbreviation with the punctuation and spaces that may follow it.
const WINDOW_LENGTH = 24;
const PARAGRAPH_START = /(?:^|\n)[ „“«"([–—-]*$/;
const SENTENCE_END = /([.!?]+)[”»")\]]* [ „“«"([]*$/;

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
