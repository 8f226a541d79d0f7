import { getWordKey } from '../../romanian/word-key';
import { createUnlistedWord, type Word } from '../dictionary/lexicon';
import { memoize } from '../memoize';
import type { TypedWord } from '../typed-word';

/** As frequent as a common noun, so that a few letters bring the word to the bar. */
const USER_WORD_FREQUENCY = 2e-4;
/** They are all equally probable, so more than the bar holds would only cost time. */
const MAX_COMPLETION_COUNT = 3;

const KEY_CACHE_CAPACITY = 64;

/** The same forms arrive with each keystroke of a word. */
const getCachedKey = memoize(KEY_CACHE_CAPACITY, getWordKey);

/** The learned words and contact names that match a typed word. */
export interface UserWords {
  /** Those with exactly the typed letters. */
  readonly spellings: readonly Word[];
  readonly completions: readonly Word[];
}

export function matchUserWords(forms: readonly string[], typed: TypedWord): UserWords {
  const spellings: Word[] = [];
  const completions: Word[] = [];
  for (const form of forms) {
    const key = getCachedKey(form);
    if (key === typed.key) spellings.push(createUnlistedWord(form, USER_WORD_FREQUENCY));
    else if (completions.length < MAX_COMPLETION_COUNT && key.startsWith(typed.key))
      completions.push(createUnlistedWord(form, USER_WORD_FREQUENCY));
  }
  return { spellings, completions };
}
