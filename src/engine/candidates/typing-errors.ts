import { END_LABEL } from '../dictionary/entry';
import type { TypedWord } from '../typed-word';

export interface TypingError {
  /** What the error adds to the weighted edit distance. */
  readonly distance: number;
  /** Its probability at one position, for one particular letter. */
  readonly likelihood: number;
}

export interface LetterError extends TypingError {
  readonly kind: keyof typeof TYPED_LETTER_COUNTS;
  /** The number of typed letters that the error accounts for. */
  readonly typedLetterCount: number;
  /** For a neighbor, the letter of the key that was meant. */
  readonly label: number;
}

const TYPED_LETTER_COUNTS = {
  omission: 0,
  insertion: 1,
  neighbor: 1,
  substitution: 1,
  transposition: 2,
};

export const MAX_DISTANCE = 2;

/** The least likelihood of a key that the touch nearly hit. */
export const BORDER_TOUCH_LIKELIHOOD = 0.03;

const NEIGHBOR_DISTANCE = 0.5;
/** The chance of aiming at a neighboring key by mistake, wherever the finger then lands. */
const NEIGHBOR_LIKELIHOOD = 3e-3;

export const SUBSTITUTION = createError('substitution', 1, 5e-5);
const TRANSPOSITION = createError('transposition', 0.7, 3e-3);
const OMISSION = createError('omission', 1, 2e-3);
const INSERTION = createError('insertion', 1, 1e-4);
/** An extra touch on the key before or after it, or on a neighbor of that key. */
const ADJACENT_INSERTION = createError('insertion', 1, 1.5e-3);

export const MISSING_SPACE: TypingError = { distance: 1, likelihood: 2e-2 };
export const LETTER_FOR_SPACE: TypingError = {
  distance: NEIGHBOR_DISTANCE,
  likelihood: 3e-3,
};

/** What may have gone wrong at each typed letter, then at the word's end, likeliest first. */
export function listPossibleErrors(typed: TypedWord): LetterError[][] {
  const errors: LetterError[][] = [];
  for (let index = 0; index < typed.key.length; index++)
    errors.push(listLetterErrors(typed, index));
  errors.push([OMISSION]);
  return errors;
}

function listLetterErrors({ key, nearbyKeys }: TypedWord, index: number): LetterError[] {
  const surroundingLetters = key.charAt(index - 1) + key.charAt(index + 1);
  const errors: LetterError[] = [];
  let isAdjacent = surroundingLetters.includes(key[index]);
  for (const { letter, cost } of nearbyKeys[index]) {
    const likelihood = NEIGHBOR_LIKELIHOOD + Math.exp(-cost);
    insertError(
      errors,
      createError('neighbor', NEIGHBOR_DISTANCE, likelihood, letter.charCodeAt(0)),
    );
    isAdjacent ||= surroundingLetters.includes(letter);
  }
  if (index + 1 < key.length && key[index + 1] !== key[index]) insertError(errors, TRANSPOSITION);
  insertError(errors, OMISSION);
  insertError(errors, isAdjacent ? ADJACENT_INSERTION : INSERTION);
  insertError(errors, SUBSTITUTION);
  return errors;
}

function createError(
  kind: LetterError['kind'],
  distance: number,
  likelihood: number,
  label: number = END_LABEL,
): LetterError {
  return { kind, typedLetterCount: TYPED_LETTER_COUNTS[kind], distance, likelihood, label };
}

/** An insertion sort: without a JIT, `Array.sort` costs several times as much on a short list. */
function insertError(errors: LetterError[], error: LetterError): void {
  let index = errors.length;
  for (; index > 0 && errors[index - 1].likelihood < error.likelihood; index--)
    errors[index] = errors[index - 1];
  errors[index] = error;
}
