import type { Lexicon, Word } from '../dictionary/lexicon';
import type { TypedWord } from '../typed-word';
import type { Candidate } from './candidate';
import { LETTER_FOR_SPACE, MISSING_SPACE, type TypingError } from './typing-errors';
import { isCorrectionTarget } from './typos';
import { getWordKey } from '../../romanian/word-key';
import { stripDiacritics } from '../../romanian/letters';

/** The letters above the space bar on every QWERTY layout. */
const LETTERS_NEAR_SPACE = 'xcvbnm';
/** Almost any string divides into two rare words, so each part must be a common one. */
const MIN_PART_FREQUENCY = 1e-6;
const MIN_SHORT_PART_FREQUENCY = 5e-5;
const MAX_SHORT_PART_LENGTH = 2;

/** Readings as two words: "cefaci" lacks a space, and "nubstiu" has a letter in its place. */
export function findSpaceSlipCandidates(
  lexicon: Lexicon,
  { lowerCaseText }: TypedWord,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (let index = 1; index < lowerCaseText.length; index++) {
    const leadingSpellings = findCommonSpellings(lexicon, lowerCaseText.slice(0, index));
    if (leadingSpellings.length === 0) continue;
    const addCandidate = ({ likelihood, distance }: TypingError, secondWordStart: number): void => {
      const spellings = findCommonSpellings(lexicon, lowerCaseText.slice(secondWordStart));
      if (spellings.length > 0)
        candidates.push({ kind: 'typo', spellings, leadingSpellings, likelihood, distance });
    };
    addCandidate(MISSING_SPACE, index);
    if (LETTERS_NEAR_SPACE.includes(lowerCaseText[index]))
      addCandidate(LETTER_FOR_SPACE, index + 1);
  }
  return candidates;
}

function findCommonSpellings(lexicon: Lexicon, part: string): Word[] {
  const minFrequency =
    part.length > MAX_SHORT_PART_LENGTH ? MIN_PART_FREQUENCY : MIN_SHORT_PART_FREQUENCY;
  return lexicon
    .findSpellings(getWordKey(part))
    .filter(
      (word) =>
        word.frequency >= minFrequency &&
        isCorrectionTarget(word) &&
        (!part.includes('-') || stripDiacritics(word.form) === part),
    );
}
