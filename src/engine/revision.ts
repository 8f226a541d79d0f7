import type { RevisableWord } from '../contract/engine';
import { getCasing } from '../romanian/casing';
import { hasDiacritic, stripDiacritics } from '../romanian/letters';
import { getWordKey } from '../romanian/word-key';
import { createUnlistedWord, type Word } from './dictionary/lexicon';
import type { SentenceContext } from './model/sentence-context';
import { getUnknownWordProbability } from './ranking/autocorrection';
import { getFormLikelihood } from './ranking/form-likelihood';
import { rankSpellings } from './ranking/spelling-choice';
import { scoreNextToken, type SpellingQuery } from './ranking/spelling-evidence';
import { keepsTypedHyphens, readTypedWord } from './typed-word';

/** The lead that another spelling needs over the one on the screen. */
const REVISION_MARGIN = 1;

/** The best spelling of a finished word, now that the tokens after it are known. */
export function reviseWord(
  context: SentenceContext,
  word: RevisableWord,
  followingTokens: readonly string[],
  typedFormMargin: number,
): string {
  const { shown } = word;
  const key = getWordKey(shown);
  // After a typo correction, the corrected letters take the place of the typed ones.
  const typed = readTypedWord({
    text: getWordKey(word.typed) === key ? word.typed : stripDiacritics(shown),
    nearbyKeys: [],
  });
  if (!typed || hasDiacritic(word.typed)) return shown;

  const spellings = context.model.lexicon
    .findSpellings(key)
    .filter(({ form, isOffensive }) => !isOffensive && keepsTypedHyphens(typed, form));
  const query = { context, typed, followingTokens, typedFormMargin };
  const ranked = rankSpellings(spellings, query);
  const current = ranked.find(({ text }) => text === shown);
  const addedHyphen = shown.length > typed.text.length;
  if (current && addedHyphen && isLikelierUnknown(current.word, query)) return typed.text;

  const best = ranked.find(({ text }) => getCasing(text) === getCasing(shown));
  return current && best && best.score - current.score >= REVISION_MARGIN ? best.text : shown;
}

/** A name can spell a clitic group ("Lau", "l-au"), and only the next word shows that it is one. */
function isLikelierUnknown(word: Word, query: SpellingQuery): boolean {
  const { context, typed } = query;
  const unknownProbability = getUnknownWordProbability(context, typed, []);
  const wordProbability =
    context.estimateProbability(word) * getFormLikelihood(context, typed, word);
  const [afterUnknown, afterWord] = scoreNextToken(
    [createUnlistedWord('', unknownProbability), word],
    query,
  );
  return Math.log(unknownProbability) + afterUnknown > Math.log(wordProbability) + afterWord;
}
