import type { Edit } from '../contract/edit';
import type { Suggestion, Token, TypingContext } from '../contract/engine';
import { normalizeLetters } from '../romanian/letters';
import { tokenize } from '../romanian/tokenizer';
import { matchUserWords } from './candidates/user-words';
import { Interpretation } from './interpretation';
import { memoize } from './memoize';
import type { LanguageModel } from './model/language-model';
import { readSentenceContext } from './model/sentence-context';
import { REPLACEMENT_MARGIN } from './ranking/spelling-choice';
import { reviseWord } from './revision';
import { readTypedWord } from './typed-word';

/** Replaces REPLACEMENT_MARGIN for people who type their own diacritics. */
const WIDE_REPLACEMENT_MARGIN = 20;

/** A revision of the previous word does not make a spelling win that is rarer than this. */
const MIN_RIVAL_FREQUENCY_SHARE = 0.005;
const CONTEXT_CACHE_CAPACITY = 6;

export interface WordDecision {
  readonly interpretation: Interpretation;
  /** Undefined when the word stays as typed. */
  readonly replacement: Suggestion | undefined;
}

/** Decides a word together with the revision of the word before it. */
export class WordDecoder {
  readonly getContext = memoize(CONTEXT_CACHE_CAPACITY, (precedingText: string) =>
    readSentenceContext(this.model, precedingText),
  );

  constructor(private readonly model: LanguageModel) {}

  /** Returns undefined for a token that the lexicon cannot spell. */
  decideWord(
    typing: TypingContext,
    token: Token,
    followingTokens: readonly string[],
  ): WordDecision | undefined {
    const typed = readTypedWord({
      text: normalizeLetters(token.text),
      nearbyKeys: token.nearbyKeys,
    });
    if (!typed) return undefined;
    const userWords = matchUserWords(typing.userWords, typed);
    const decideAfter = (precedingText: string): WordDecision => {
      const context = this.getContext(precedingText);
      const interpretation = new Interpretation({
        context,
        typed,
        followingTokens,
        typedFormMargin: getTypedFormMargin(typing),
        userWords,
        restoresDiacritics: typing.restoresDiacritics && !token.isLocked,
        correctsTypos: typing.correctsTypos && !token.isLocked,
      });
      return { interpretation, replacement: interpretation.findReplacement() };
    };

    const decision = decideAfter(typing.precedingText);
    if (!dependsOnContext(decision.interpretation)) return decision;
    // "aceasta problema": once the first word is revised, the second has a new context.
    const revision = this.findRevision(
      typing,
      decision.replacement?.text ?? typed.text,
      followingTokens,
    );
    return revision
      ? decideAfter(typing.precedingText.slice(0, -revision.remove.length) + revision.insert)
      : decision;
  }

  /** The edit of the preceding text that `nextText` calls for, if any. */
  findRevision(
    typing: TypingContext,
    nextText: string,
    markers: readonly string[],
  ): Edit | undefined {
    const word = typing.revisableWord;
    if (!word || !typing.restoresDiacritics) return undefined;
    const remove = `${word.shown} `;
    const context = this.getContext(typing.precedingText.slice(0, -remove.length));
    const followingTokens = [...tokenize(nextText).slice(1, 2), ...markers];
    // "see you in town": between two English words, an English word goes back to how it was typed.
    const isEnglishPhrase = [followingTokens[0], word.typed, context.tokens.at(-1)].every(
      (token = '') => this.model.lexicon.isForeignToken(token),
    );
    const revisedText = reviseWord(
      context,
      word,
      followingTokens,
      isEnglishPhrase ? Infinity : getTypedFormMargin(typing),
    );
    return revisedText === word.shown ? undefined : { remove, insert: `${revisedText} ` };
  }
}

function dependsOnContext({ spellings }: Interpretation): boolean {
  return spellings.some(
    ({ word }, index) =>
      index > 0 && word.frequency >= MIN_RIVAL_FREQUENCY_SHARE * spellings[0].word.frequency,
  );
}

function getTypedFormMargin(typing: TypingContext): number {
  return typing.userTypesDiacritics ? WIDE_REPLACEMENT_MARGIN : REPLACEMENT_MARGIN;
}
