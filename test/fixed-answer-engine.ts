import type { Edit } from '../src/contract/edit';
import type { Engine } from '../src/contract/engine';

/** An engine that replaces the keys of `answers` with their values, and leaves other words alone. */
export function createFixedAnswerEngine(answers: Readonly<Record<string, string>>): Engine {
  const replacements = new Map(Object.entries(answers));
  let pendingUndo: Edit | null = null;

  return {
    suggest(context, token) {
      const answer = replacements.get(token.text);
      return {
        items: answer === undefined ? [] : [{ text: answer, kind: 'diacritic' }],
        replacesOnFinish: answer !== undefined && context.restoresDiacritics && !token.isLocked,
        nextLetterProbabilities: [],
      };
    },

    finishWord(context, { text: typed, separator, chosenText, isLocked }) {
      const answer = context.restoresDiacritics && !isLocked ? replacements.get(typed) : undefined;
      const text = chosenText ?? answer ?? typed;
      const edit = { remove: typed, insert: text + separator };
      const isChanged = text !== typed;
      const restored = separator === ' ' ? typed : typed + separator;
      pendingUndo = isChanged ? { remove: edit.insert, insert: restored } : null;
      return { edit, text, isChanged, isLearnable: false };
    },

    undo() {
      const edit = pendingUndo;
      pendingUndo = null;
      return edit;
    },
  };
}
