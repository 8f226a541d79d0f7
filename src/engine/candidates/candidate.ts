import type { SuggestionKind } from '../../contract/engine';
import type { Word } from '../dictionary/lexicon';

/** One reading of the typed letters. */
export interface Candidate {
  readonly kind: SuggestionKind;
  /** Words that share a key. They compete as one candidate, and the context then picks one. */
  readonly spellings: readonly Word[];
  /** For a space slip, the spellings of the first of its two words. */
  readonly leadingSpellings?: readonly Word[];
  /** P(what was typed | this reading), relative to a reading without errors. */
  readonly likelihood: number;
  /** The weighted edit distance from the typed letters. */
  readonly distance: number;
}
