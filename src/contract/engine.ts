import type { Edit } from './edit';

/** The engine reads at most this many trailing characters of `TypingContext.precedingText`. */
export const MAX_CONTEXT_LENGTH = 96;

/** A longer token is never changed and gets no suggestions. */
export const MAX_TOKEN_LENGTH = 40;

/** Synchronous, with JSON-compatible arguments and results, so calls cross the native bridge. */
export interface Engine {
  /** Candidates for the token, or next-word predictions when `token.text` is empty. */
  suggest(context: TypingContext, token: Token): Suggestions;
  /** Decides the token's final form. A change becomes the pending undo; no change clears it. */
  finishWord(context: TypingContext, token: FinishedToken): FinishedWord;
  /**
   * Consumes the pending undo and returns the edit that reverses it, or null if there is none.
   * The edit drops a space separator and keeps any other. The caller decides whether the undo is
   * still valid.
   */
  undo(): Edit | null;
}

export interface TypingContext {
  /** The text before the token. */
  readonly precedingText: string;
  /**
   * Set when the token may revise the word before it: this keyboard finished that word, the user
   * did not choose it, and `precedingText` ends with its `shown` form and one space.
   */
  readonly revisableWord?: RevisableWord;
  /** Whether finishing may add diacritics, clitic hyphens and a proper noun's capital. */
  readonly restoresDiacritics: boolean;
  /** Whether finishing may correct typos and space slips. */
  readonly correctsTypos: boolean;
  /** Widens the margin that a candidate needs over a valid word typed without diacritics. */
  readonly userTypesDiacritics: boolean;
  /** Learned words and contact names that start like the token, diacritics and case aside. */
  readonly userWords: readonly string[];
}

export interface RevisableWord {
  readonly typed: string;
  readonly shown: string;
}

export interface Token {
  /** Letters with their hyphens and apostrophes, without an opening quotation mark or bracket. */
  readonly text: string;
  /** For each character of `text`, the adjacent letter keys. A missing entry means none. */
  readonly nearbyKeys: readonly (readonly NearbyKey[])[];
  /**
   * Finishing leaves a locked token as it is, and its other forms are suggested first. Set for a
   * word restored by undo, and for an existing word that the cursor was moved to.
   */
  readonly isLocked: boolean;
}

export interface NearbyKey {
  /** A lower-case letter, a to z. */
  readonly letter: string;
  /**
   * ln P(touch | typed key) − ln P(touch | this key), in nats: about 7 for a horizontal neighbour
   * of a centred touch, 0 on their border, negative when the touch landed on this key.
   */
  readonly cost: number;
}

export interface FinishedToken extends Token {
  /** The text that ends the word: a space, a new line, punctuation or an emoji. */
  readonly separator: string;
  /** Replaces the token verbatim: a tapped suggestion or a system text replacement. */
  readonly chosenText?: string;
}

export type SuggestionKind = 'typed' | 'diacritic' | 'typo' | 'completion' | 'prediction';

export interface Suggestion {
  /** Replaces the whole token, in the token's letter case. A space slip gives two words. */
  readonly text: string;
  readonly kind: SuggestionKind;
}

export interface Suggestions {
  /** At most three, in the order of the middle, left and right slots. */
  readonly items: readonly Suggestion[];
  /** True when finishing the token with a space would replace it with `items[0]`. */
  readonly replacesOnFinish: boolean;
  /** P(next typed letter), for a to z; the rest is the word's end. Empty when unknown. */
  readonly nextLetterProbabilities: readonly number[];
}

export interface FinishedWord {
  /** Replaces the token, and a revised word before it, and appends the separator. */
  readonly edit: Edit;
  /** What the token became. */
  readonly text: string;
  /** True when the edit does more than append the separator, so that `undo` has a result. */
  readonly isChanged: boolean;
  /** True when the token as typed is not in the lexicon and is no bare form of a common word. */
  readonly isLearnable: boolean;
}
