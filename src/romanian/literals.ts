/** Recognizes literals: addresses, handles, tags, file names and anything with a digit. */

const LITERAL_CHARACTER = /^[\d@#\\_=+&]$/;
const ADDRESS_CHARACTER = /[@#\\_=]/;
// A capitalized word after a period is a new sentence that lacks its space: "mâine.Vin".
const DOTTED_NAME = /[^.!?…]\.[a-z\d]|[A-ZĂÂÎȘȚ]\.[A-Z]{2}/;
// One slash between two words is punctuation: "și/sau", "lei/lună".
const PATH = /^.?\/|\d\/|\/.*\//;
const TRAILING_DIGIT = /\d[-'’]?$/;
const WHITESPACE = ' \n\t\u00a0';

/** Whether typing `character` after letters makes them part of a literal. */
export function isLiteralCharacter(character: string): boolean {
  return LITERAL_CHARACTER.test(character);
}

/** Returns the chunk that ends `text`: everything after its last whitespace. */
export function getTrailingChunk(text: string): string {
  let start = text.length;
  while (start > 0 && !WHITESPACE.includes(text[start - 1])) start--;
  return text.slice(start);
}

export function isAddress(chunk: string): boolean {
  return ADDRESS_CHARACTER.test(chunk) || DOTTED_NAME.test(chunk) || PATH.test(chunk);
}

/** Whether `word`, which ends `chunk`, belongs to a literal. */
export function isInLiteral(word: string, chunk: string): boolean {
  return isAddress(chunk) || TRAILING_DIGIT.test(chunk.slice(0, chunk.length - word.length));
}
