import type { Edit } from '../contract/edit';
import type {
  Engine,
  FinishedToken,
  FinishedWord,
  Suggestions,
  Token,
  TypingContext,
} from '../contract/engine';
import { normalizeLetters } from '../romanian/letters';
import { LITERAL, SENTENCE_BOUNDARY, tokenize } from '../romanian/tokenizer';
import { isLearnable } from './learnability';
import { openLanguageModel } from './model/language-model';
import { computeNextLetterProbabilities } from './next-letters';
import { listPredictions, listSuggestions } from './suggestions';
import { WordDecoder } from './word-decoder';

const NO_SUGGESTIONS: Suggestions = {
  items: [],
  replacesOnFinish: false,
  nextLetterProbabilities: [],
};

/** Opens a dictionary package in place. Throws if its header or a section's length is wrong. */
export function openEngine(buffer: ArrayBuffer): Engine {
  const model = openLanguageModel(buffer);
  const decoder = new WordDecoder(model);
  let pendingUndo: Edit | null = null;

  function suggest(typing: TypingContext, token: Token): Suggestions {
    if (token.text === '') {
      const context = decoder.getContext(typing.precedingText);
      const root = { position: model.lexicon.graph.root, likelihood: 1 };
      return {
        items: listPredictions(context),
        replacesOnFinish: false,
        nextLetterProbabilities: computeNextLetterProbabilities(context, [root]),
      };
    }
    const decision = decoder.decideWord(typing, token, []);
    if (!decision) return NO_SUGGESTIONS;
    const { interpretation, replacement } = decision;
    return {
      items: listSuggestions(interpretation, replacement, token.isLocked),
      replacesOnFinish: replacement !== undefined,
      nextLetterProbabilities: computeNextLetterProbabilities(
        interpretation.request.context,
        interpretation.getPrefixMatches(),
      ),
    };
  }

  function finishWord(typing: TypingContext, token: FinishedToken): FinishedWord {
    const { separator } = token;
    const markers = getSeparatorMarkers(separator);
    const text =
      token.chosenText === undefined
        ? (decoder.decideWord(typing, token, markers)?.replacement?.text ?? token.text)
        : normalizeLetters(token.chosenText);
    const revision = decoder.findRevision(typing, text, markers) ?? { remove: '', insert: '' };
    const original = revision.remove + token.text;
    const edit = { remove: original, insert: revision.insert + text + separator };
    const isChanged = edit.insert !== original + separator;
    pendingUndo = isChanged
      ? { remove: edit.insert, insert: separator === ' ' ? original : original + separator }
      : null;
    return { edit, text, isChanged, isLearnable: isLearnable(model.lexicon, token.text) };
  }

  function undo(): Edit | null {
    const edit = pendingUndo;
    pendingUndo = null;
    return edit;
  }

  return { suggest, finishWord, undo };
}

/** A space says nothing about what follows. An emoji usually ends a sentence. */
function getSeparatorMarkers(separator: string): string[] {
  if (separator === ' ') return [];
  return [tokenize(LITERAL + separator)[2] ?? SENTENCE_BOUNDARY];
}
