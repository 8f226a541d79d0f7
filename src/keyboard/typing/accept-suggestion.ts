import type { Command } from '../command';
import type { KeyboardState, StepContext } from '../state';
import type { ShadowText } from '../text/shadow-text';
import { insertText, moveByGraphemes } from '../text/text-edits';
import { getCurrentWord, type CurrentWord } from './current-word';
import { resetEditor } from './editor';
import { replaceWord } from './finish-word';
import { isAtWordStart, startsWithClosingPunctuation } from './punctuation';
import { SUGGESTION_SLOTS } from './suggestions';

/** Replaces the whole word at the cursor with the suggestion in the slot named by `argument`. */
export function acceptSuggestion(
  state: KeyboardState,
  { argument }: Command,
  context: StepContext,
): KeyboardState {
  const suggestion = context.getSuggestions(state)?.items[SUGGESTION_SLOTS.indexOf(argument)];
  const word = getCurrentWord(state);
  if (suggestion === undefined || word === null) return state;

  const text = prepareCursor(state.editor.text, word, context);
  const isSpaceNext = text.after.startsWith(' ');
  const separator = isSpaceNext || startsWithClosingPunctuation(text.after) ? '' : ' ';
  const nextState = replaceWord(
    { ...state, layer: 'letters', editor: { ...state.editor, text } },
    word,
    { separator, chosenText: suggestion.text },
    context,
  );
  if (nextState === null) return resetEditor(state, text);

  const { editor } = nextState;
  if (isSpaceNext) return resetEditor(nextState, moveByGraphemes(editor.text, 1, context));
  if (separator === '') return nextState;
  return { ...nextState, editor: { ...editor, lastSpace: { source: 'suggestion' } } };
}

/** Moves to the end of the word or, for a prediction directly after punctuation, adds a space. */
function prepareCursor(text: ShadowText, word: CurrentWord, context: StepContext): ShadowText {
  if (word.token.text !== '') return moveByGraphemes(text, word.tail.length, context);
  return isAtWordStart(text.before) ? text : insertText(text, ' ', context);
}
