import type { FinishedWord } from '../../contract/engine';
import { getCasing } from '../../romanian/casing';
import { hasDiacritic } from '../../romanian/letters';
import { foldWord } from '../../romanian/words';
import { clamp } from '../layout/geometry';
import type { KeyboardState } from '../state';
import { setLearnedWords } from '../storage/records';
import { countWord, findWord, isLearnableForm, uncountWord } from '../vocabulary/learned-words';
import { isInSystemLexicon } from '../vocabulary/system-lexicon';
import type { CurrentWord } from './current-word';
import { getTypingPolicy } from './policy';
import { needsCapital } from './shift';

// At most this many restored words return `typedDiacriticScore` to zero.
const MAX_TYPED_DIACRITIC_SCORE = 3;

/** Updates the learned words and `typedDiacriticScore` with a word that was just finished. */
export function learnFromWord(
  initialState: KeyboardState,
  word: CurrentWord,
  result: FinishedWord,
  time: number,
): KeyboardState {
  if (!getTypingPolicy(initialState).learns) return initialState;
  const state = scoreTypedDiacritics(initialState, word.token.text, result.text);
  const form = selectFormToCount(state, word, result);
  if (form === null) return state;
  const editor = { ...state.editor, countedWord: result.text };
  return setLearnedWords({ ...state, editor }, countWord(state.learnedWords, form, time), time);
}

/** Decrements the count of `editor.countedWord`, which the user edited or made an address. */
export function uncountLastWord(state: KeyboardState, time: number): KeyboardState {
  const { countedWord } = state.editor;
  if (countedWord === null) return state;
  const editor = { ...state.editor, countedWord: null };
  return uncountForm({ ...state, editor }, countedWord, time);
}

export function uncountForm(state: KeyboardState, form: string, time: number): KeyboardState {
  return setLearnedWords(state, uncountWord(state.learnedWords, form), time);
}

function scoreTypedDiacritics(state: KeyboardState, typed: string, shown: string): KeyboardState {
  if (!hasDiacritic(shown) || foldWord(shown) !== foldWord(typed)) return state;
  const score = state.typedDiacriticScore + (hasDiacritic(typed) ? 1 : -1);
  return { ...state, typedDiacriticScore: clamp(score, 0, MAX_TYPED_DIACRITIC_SCORE) };
}

function selectFormToCount(
  { learnedWords, systemLexicon, field }: KeyboardState,
  { token, typingContext }: CurrentWord,
  { text, isLearnable }: FinishedWord,
): string | null {
  const knownForm = findWord(learnedWords, text)?.form;
  const wasKeptAsTyped = isLearnable && text === token.text;
  if (!wasKeptAsTyped) return knownForm ?? null;
  if (!isLearnableForm(text) || isInSystemLexicon(systemLexicon, text)) return null;

  // An automatic capital and caps lock say nothing about how the word is spelled.
  const casing = getCasing(text);
  if (casing === 'capitalized' && needsCapital(field, typingContext.precedingText)) {
    return knownForm ?? text.toLowerCase();
  }
  return casing === 'upper' ? (knownForm ?? text) : text;
}
