import {
  MAX_CONTEXT_LENGTH,
  MAX_TOKEN_LENGTH,
  type Token,
  type TypingContext,
} from '../../contract/engine';
import { hasDiacritic, normalizeLetters } from '../../romanian/letters';
import { getTrailingChunk, isInLiteral } from '../../romanian/literals';
import { getTrailingWord, getWordContinuation } from '../../romanian/words';
import type { KeyboardState } from '../state';
import { sliceEnd } from '../text/graphemes';
import { isReliable } from '../text/shadow-text';
import { findExpansion } from '../vocabulary/system-lexicon';
import { findSimilarForms } from '../vocabulary/word-index';
import { alignKeystrokes } from './composition';
import { getTypingPolicy } from './policy';

/** The word at the cursor, as the engine's arguments. The token is empty between words. */
export interface CurrentWord {
  readonly typingContext: TypingContext;
  readonly token: Token;
  /** The end of the token that lies after the cursor. */
  readonly tail: string;
  /** The phone's text replacement for the token. */
  readonly expansion?: string;
}

/** Returns null where the keyboard must neither suggest nor replace anything. */
export function getCurrentWord(state: KeyboardState): CurrentWord | null {
  const { text, composition } = state.editor;
  if (!getTypingPolicy(state).suggests || text.hasSelection) return null;

  const head = getTrailingWord(text.before.slice(-MAX_TOKEN_LENGTH - 2));
  // A word typed from its first letter is a new word, even directly before another.
  const isNewWord = composition.keystrokes.length >= head.length;
  if (text.isSuspect && !isNewWord) return null;

  const tail = isNewWord ? '' : getWordContinuation(text.after);
  const word = head + tail;
  // Cedilla letters and combining marks that are already in the field stay as they are.
  if (word.length > MAX_TOKEN_LENGTH || word !== normalizeLetters(word)) return null;

  const chunk = getTrailingChunk(text.before);
  // The bar must not promise a replacement that `applyEdit` would refuse.
  if (chunk !== '' && !isReliable(text)) return null;
  if (tail === '' && findShortcutExpansion(state, chunk) !== undefined) {
    return describeWord(state, chunk, '');
  }
  return isInLiteral(head, chunk) ? null : describeWord(state, head, tail);
}

function describeWord(state: KeyboardState, head: string, tail: string): CurrentWord {
  const { text, composition } = state.editor;
  const word = head + tail;
  const precedingText = text.before.slice(0, text.before.length - head.length);
  const expansion = tail === '' ? findShortcutExpansion(state, word) : undefined;
  const isReplaceable = tail === '' && composition.isEdited && word !== composition.restoredWord;
  const isLocked = word !== '' && expansion === undefined && !isReplaceable;
  return {
    typingContext: createTypingContext(state, precedingText, word),
    token: { text: word, nearbyKeys: alignKeystrokes(composition, head.length), isLocked },
    tail,
    expansion,
  };
}

function findShortcutExpansion(state: KeyboardState, shortcut: string): string | undefined {
  const expansion = findExpansion(state.systemLexicon, shortcut);
  if (expansion === undefined || !getTypingPolicy(state).expandsShortcuts) return undefined;
  const { composition, beforeSeparator } = state.editor;
  // A shortcut such as "(c)" ends with a separator, which clears the composition.
  const wasTyped = composition.isEdited || beforeSeparator !== null;
  return wasTyped && shortcut !== composition.restoredWord ? expansion : undefined;
}

function createTypingContext(
  state: KeyboardState,
  precedingText: string,
  word: string,
): TypingContext {
  const { restoresDiacritics, correctsTypos, revisesPreviousWord } = getTypingPolicy(state);
  const { revisableWord } = state.editor;
  const canRevise =
    revisesPreviousWord &&
    revisableWord !== null &&
    precedingText.endsWith(`${revisableWord.shown} `);
  return {
    precedingText: normalizeLetters(sliceEnd(precedingText, MAX_CONTEXT_LENGTH)),
    revisableWord: canRevise ? revisableWord : undefined,
    restoresDiacritics,
    correctsTypos,
    userTypesDiacritics: state.typedDiacriticScore > 0 || hasDiacritic(word),
    userWords: findSimilarForms(state.learnedWords.learned, word).concat(
      findSimilarForms(state.systemLexicon.contactNames, word),
    ),
  };
}
