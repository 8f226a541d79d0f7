import { END_LABEL } from '../dictionary/entry';
import type { TypedWord } from '../typed-word';
import { P } from '../tuning';

export interface TypingError {
  /** What the error adds to the weighted edit distance. */
  readonly distance: number;
  /** Its probability at one position, for one particular letter. */
  readonly likelihood: number;
}

export interface LetterError extends TypingError {
  readonly kind: 'neighbor' | 'transposition' | 'substitution' | 'omission' | 'insertion';
  /** For a neighbor, the letter of the key that was meant. */
  readonly label: number;
}

export interface TypedLetter {
  readonly label: number;
  /** What may have gone wrong at this letter, likeliest first. */
  readonly errors: readonly LetterError[];
}

export const MAX_DISTANCE = 2;

const NEIGHBOR_DISTANCE = 0.5;
/** The chance of aiming at a neighboring key by mistake, wherever the finger then lands. */
const NEIGHBOR_LIKELIHOOD = P('eN', 3e-3);

export const SUBSTITUTION = createError('substitution', 1, P('eS', 5e-5));
const TRANSPOSITION = createError('transposition', 0.7, P('eT', 3e-3));
const OMISSION = createError('omission', 1, P('eO', 2e-3));
const INSERTION = createError('insertion', 1, P('eI', 1e-4));
/** An extra touch on the key before or after it, or on a neighbor of that key. */
const ADJACENT_INSERTION = createError('insertion', 1, P('eA', 1.5e-3));

export const MISSING_SPACE: TypingError = { distance: 1, likelihood: P('eM', 1e-2) };
export const LETTER_FOR_SPACE: TypingError = {
  distance: NEIGHBOR_DISTANCE,
  likelihood: P('eL', 1e-2),
};

const WORD_END: TypedLetter = { label: END_LABEL, errors: [OMISSION] };

/** Returns one item for each typed letter, then one for the word's end. */
export function describeLetters({ key, nearbyKeys }: TypedWord): TypedLetter[] {
  const letters = nearbyKeys.map((neighbors, index): TypedLetter => {
    const previousLetter = key[index - 1];
    const nextLetter = key[index + 1];
    const errors: LetterError[] = [];
    let isAdjacent = key[index] === previousLetter || key[index] === nextLetter;
    for (const { letter, cost } of neighbors) {
      insertError(
        errors,
        createError(
          'neighbor',
          NEIGHBOR_DISTANCE,
          NEIGHBOR_LIKELIHOOD + Math.exp(-cost),
          letter.charCodeAt(0),
        ),
      );
      isAdjacent ||= letter === previousLetter || letter === nextLetter;
    }
    if (nextLetter !== undefined && nextLetter !== key[index]) insertError(errors, TRANSPOSITION);
    insertError(errors, OMISSION);
    insertError(errors, isAdjacent ? ADJACENT_INSERTION : INSERTION);
    insertError(errors, SUBSTITUTION);
    return { label: key.charCodeAt(index), errors };
  });
  letters.push(WORD_END);
  return letters;
}

function createError(
  kind: LetterError['kind'],
  distance: number,
  likelihood: number,
  label: number = END_LABEL,
): LetterError {
  return { kind, distance, likelihood, label };
}

/** An insertion sort: without a JIT, `Array.sort` costs several times as much on a short list. */
function insertError(errors: LetterError[], error: LetterError): void {
  let index = errors.length;
  for (; index > 0 && errors[index - 1].likelihood < error.likelihood; index--)
    errors[index] = errors[index - 1];
  errors[index] = error;
}
