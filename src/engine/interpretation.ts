import type { Suggestion } from '../contract/engine';
import { applyCasing } from '../romanian/casing';
import { hasDiacritic, stripDiacritics } from '../romanian/letters';
import type { Candidate } from './candidates/candidate';
import { findPrefixMatches, type PrefixMatch } from './candidates/prefix-search';
import { findSpaceSlipCandidates } from './candidates/space-slips';
import { findTypedSpellings } from './candidates/spellings';
import { BORDER_TOUCH_LIKELIHOOD } from './candidates/typing-errors';
import { findTypoCandidates } from './candidates/typos';
import type { UserWords } from './candidates/user-words';
import { NO_ENTRY } from './dictionary/lexicon';
import { isLearnable } from './learnability';
import {
  getUnknownWordProbability,
  MIN_AUTOCORRECT_RATIO,
  selectConfidentCorrection,
} from './ranking/autocorrection';
import { rankCandidates, rerankCandidates, type RankedCandidate } from './ranking/rank-candidates';
import { spellCandidate } from './ranking/spell-candidate';
import { rankSpellings, type ScoredSpelling } from './ranking/spelling-choice';
import type { SpellingQuery } from './ranking/spelling-evidence';
import { keepsTypedCapitals, needsOnlyDiacritics } from './typed-word';

export interface InterpretationRequest extends SpellingQuery {
  readonly userWords: UserWords;
  readonly restoresDiacritics: boolean;
  readonly correctsTypos: boolean;
}

/** What a typed word could mean in its context. Each part is computed when first needed. */
export class Interpretation {
  /** The spellings of exactly the typed letters, best first. */
  readonly spellings: readonly ScoredSpelling[];
  /** The spellings that are Romanian lexicon words or the user's own. */
  private readonly knownSpellings: readonly ScoredSpelling[];
  /** Whether the letters need nothing but diacritics to be one of those. */
  private readonly spellsKnownWord: boolean;
  private matches: readonly PrefixMatch[] | undefined;
  private exactProbability: number | undefined;
  private corrections: readonly RankedCandidate[] | undefined;

  constructor(readonly request: InterpretationRequest) {
    const { context, typed, userWords } = request;
    const words = findTypedSpellings(context.model.lexicon, typed, userWords.spellings);
    this.spellings = rankSpellings(words, request);
    this.knownSpellings = this.spellings.filter(({ word }) =>
      word.entry === NO_ENTRY ? userWords.spellings.includes(word) : !word.isForeign,
    );
    this.spellsKnownWord = this.knownSpellings.some(({ word }) =>
      needsOnlyDiacritics(typed, word.form),
    );
  }

  getPrefixMatches(): readonly PrefixMatch[] {
    return (this.matches ??= findPrefixMatches(this.request.context.model, this.request.typed));
  }

  /** Typo corrections and space slips, best first. */
  getCorrections(): readonly RankedCandidate[] {
    const { context, typed } = this.request;
    return (this.corrections ??= rankCandidates(
      context,
      [
        ...findTypoCandidates(context, typed, this.getPrefixMatches()),
        ...(this.spellsKnownWord ? [] : findSpaceSlipCandidates(context.model.lexicon, typed)),
      ],
      typed,
    ));
  }

  /** The probability that the letters were typed without error, over all their spellings. */
  getExactProbability(): number {
    return (this.exactProbability ??= this.computeExactProbability());
  }

  private computeExactProbability(): number {
    if (this.spellings.length === 0) return 0;
    const { context, typed } = this.request;
    const spellings = this.spellings.map(({ word }) => word);
    const ranked = rankCandidates(
      context,
      [{ kind: 'diacritic', spellings, likelihood: 1, distance: 0 }],
      typed,
    );
    return rerankCandidates(context, ranked, 1)[0].probability;
  }

  /** What finishing the word replaces it with, or undefined if it stays as typed. */
  findReplacement(): Suggestion | undefined {
    const { typed, correctsTypos, restoresDiacritics } = this.request;
    if (hasDiacritic(typed.text) || typed.text.endsWith('-') || this.isLearnedWord())
      return undefined;
    const correction =
      correctsTypos && typed.casing !== 'mixed' ? this.findCorrection() : undefined;
    if (correction) {
      const text = spellCandidate(correction, this.request);
      return { text: restoresDiacritics ? text : stripDiacritics(text), kind: 'typo' };
    }
    const text = restoresDiacritics ? this.findRestoredText() : typed.text;
    return text === typed.text ? undefined : { text, kind: 'diacritic' };
  }

  /** A contact named "Sotia" is a user word too, but must not keep "soția" from its diacritic. */
  private isLearnedWord(): boolean {
    const { context, typed, userWords } = this.request;
    const isUserWord = userWords.spellings.some(
      ({ form }) => applyCasing(form, typed.casing) === typed.text,
    );
    return isUserWord && isLearnable(context.model.lexicon, typed.text);
  }

  private findCorrection(): Candidate | undefined {
    const { context, typed } = this.request;
    if (this.knownSpellings.some(({ text }) => text === typed.text)) return undefined;
    const corrections = this.getCorrections();
    if (corrections.length === 0) return undefined;

    const minProbability =
      MIN_AUTOCORRECT_RATIO * this.getExactProbability() + this.getUnknownProbability();
    const correction = selectConfidentCorrection(context, typed, corrections, minProbability);
    // Such letters are probably meant, unless a touch was close to another key.
    const needsBorderTouch = this.spellsKnownWord || typed.key.length === 1;
    const minLikelihood = needsBorderTouch ? BORDER_TOUCH_LIKELIHOOD : 0;
    return correction && correction.likelihood >= minLikelihood ? correction : undefined;
  }

  private findRestoredText(): string {
    const { typed } = this.request;
    const best = this.spellings.find(({ text }) => keepsTypedCapitals(typed, text));
    if (!best) return typed.text;
    const addsHyphenOrCapital = stripDiacritics(best.text) !== typed.text;
    return addsHyphenOrCapital && this.getExactProbability() < this.getUnknownProbability()
      ? typed.text
      : best.text;
  }

  private getUnknownProbability(): number {
    return getUnknownWordProbability(
      this.request.context,
      this.request.typed,
      this.getPrefixMatches(),
    );
  }
}
