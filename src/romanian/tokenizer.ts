import { isAbbreviation } from './abbreviations';

/** Stands before the first word of a sentence, and for the punctuation that ends one. */
export const SENTENCE_BOUNDARY = '.';
/** Stands for punctuation inside a sentence: comma, colon, semicolon, dash, bracket or ellipsis. */
export const CLAUSE_BOUNDARY = ',';
/** Stands for anything with a digit, and for addresses, handles and tags. */
export const LITERAL = '0';

/** The tokens that are not words. */
export const MARKERS: readonly string[] = [SENTENCE_BOUNDARY, CLAUSE_BOUNDARY, LITERAL];

// Latin letters as explicit ranges: \p{L} is several times slower in an interpreted RegExp.
const LETTER = 'a-zA-ZÀ-ÖØ-öø-ɏ';
const TOKEN = new RegExp(
  `[@#]?[${LETTER}\\d]+(?:(?:[-'’.@/_]|://|[,:](?=\\d))[${LETTER}\\d]+)*|[.!?\\n]+|[-–—,:;()…]`,
  'g',
);
const WORD = new RegExp(`^[${LETTER}][-'’${LETTER}]*$`);
const SENTENCE_END = /^\.$|[!?\n]/;
const PUNCTUATION = /^[-–—,:;()….]/;

/**
 * Splits normalized text into words, in their own case, and markers. The result starts with a
 * sentence boundary, and adjacent boundaries collapse into one.
 *
 * "Vii la 5? Da, vin" gives [".", "Vii", "la", "0", ".", "Da", ",", "vin"].
 */
export function tokenize(text: string): string[] {
  const tokens = [SENTENCE_BOUNDARY];
  for (const match of text.match(TOKEN) ?? []) {
    const previous = tokens[tokens.length - 1];
    if (match === '.' && isAbbreviation(previous)) continue;
    const token = classifyMatch(match);
    if (!isBoundary(token) || !isBoundary(previous)) tokens.push(token);
    else if (token === SENTENCE_BOUNDARY) tokens[tokens.length - 1] = token;
  }
  return tokens;
}

export function isMarker(token: string): boolean {
  return isBoundary(token) || token === LITERAL;
}

function isBoundary(token: string): boolean {
  return token === SENTENCE_BOUNDARY || token === CLAUSE_BOUNDARY;
}

function classifyMatch(match: string): string {
  if (WORD.test(match)) return match;
  if (SENTENCE_END.test(match)) return SENTENCE_BOUNDARY;
  return PUNCTUATION.test(match) ? CLAUSE_BOUNDARY : LITERAL;
}
