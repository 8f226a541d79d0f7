import memoizeOne from 'memoize-one';
import type { Engine, Suggestions } from '../../contract/engine';
import { applyCasing } from '../../romanian/casing';
import type { KeyboardState } from '../state';
import { isReliable } from '../text/shadow-text';
import { getCurrentWord } from './current-word';
import { getShiftMode, type ShiftMode } from './shift';

/** The bar's slots, in the order of `Suggestions.items`. */
export const SUGGESTION_SLOTS: readonly string[] = ['middle', 'left', 'right'];

const NO_SUGGESTIONS: Suggestions = {
  items: [],
  replacesOnFinish: false,
  nextLetterProbabilities: [],
};

type SuggestionSelector = typeof computeSuggestions;

/** The selector asks the engine only when its answer may differ: once a keystroke. */
export function createSuggestionSelector(): SuggestionSelector {
  const selectUnshifted = memoizeOne(computeSuggestions, haveSameInputs);
  const selectShifted = memoizeOne(shiftPredictions);
  return (state, engine) => {
    const suggestions = selectUnshifted(state, engine);
    return suggestions && selectShifted(suggestions, getShiftMode(state.shift));
  };
}

/** Other suggestions take their case from the typed letters; a prediction has none yet. */
function shiftPredictions(suggestions: Suggestions, shiftMode: ShiftMode): Suggestions {
  if (shiftMode === 'off' || suggestions.items[0]?.kind !== 'prediction') return suggestions;
  const casing = shiftMode === 'locked' ? 'upper' : 'capitalized';
  const items = suggestions.items.map((item) => ({
    ...item,
    text: applyCasing(item.text, casing),
  }));
  return { ...suggestions, items };
}

function computeSuggestions(state: KeyboardState, engine: Engine | null): Suggestions | null {
  if (engine === null) return null;
  const word = getCurrentWord(state);
  if (word === null) return NO_SUGGESTIONS;

  const suggestions = engine.suggest(word.typingContext, word.token);
  if (word.expansion !== undefined) {
    return {
      ...suggestions,
      items: [
        { text: word.expansion, kind: 'completion' },
        { text: word.token.text, kind: 'typed' },
      ],
      replacesOnFinish: true,
    };
  }
  const hidesItems = word.token.text === '' && !state.settings.prediction;
  return hidesItems ? { ...suggestions, items: [] } : suggestions;
}

function haveSameInputs(
  [state, engine]: Parameters<SuggestionSelector>,
  [lastState, lastEngine]: Parameters<SuggestionSelector>,
): boolean {
  const { text, composition, revisableWord, beforeSeparator } = state.editor;
  const lastText = lastState.editor.text;
  return (
    engine === lastEngine &&
    composition === lastState.editor.composition &&
    revisableWord === lastState.editor.revisableWord &&
    beforeSeparator === lastState.editor.beforeSeparator &&
    text.before === lastText.before &&
    text.after === lastText.after &&
    text.hasSelection === lastText.hasSelection &&
    text.isSuspect === lastText.isSuspect &&
    isReliable(text) === isReliable(lastText) &&
    state.field === lastState.field &&
    state.settings === lastState.settings &&
    state.learnedWords === lastState.learnedWords &&
    state.systemLexicon === lastState.systemLexicon
  );
}
