/** Recognizes literals: addresses, handles, tags, file names and anything with a digit. */

const LITERAL_CHARACTER = /^[\d@#\\_%]$/;
const ADDRESS_CHARACTER = /[@#\\_=]/;
// A capitalized word after a period is a new sentence that lacks its space: "mâine.Vin".
const DOTTED_NAME = /(?:^|[^.!?…])\.(?:[a-z]|[A-Za-z]*\d)|[A-ZĂÂÎȘȚ]\.[A-Z]{2}/;
// These start no Romanian word, so they count in any letter case: "Sedinta.PDF".
const FILE_EXTENSION = /\.(?:csv|docx|gif|heic|htm|jpe?g|pdf|png|ppt|txt|xls|zip)/i;
// One slash between two words is punctuation: "și/sau", "lei/lună".
const PATH = /^.?\/|\d\/|\/.*\//;
const ADDRESS_SEPARATORS = ['.', ':', '/', '=', '+', '&', '(', ')'];
const TRAILING_DIGIT = /\d[-'’]?$/;
const WHITESPACE = ' \n\t\u00a0';

/** Whether typing `character` after letters makes them part of a literal. */
export function isLiteralCharacter(character: string): boolean {
  return LITERAL_CHARACTER.test(character);
}

/** Whether `separator`, which ends a word in prose, may also join the parts of an address. */
export function isAddressSeparator(separator: string): boolean {
  return ADDRESS_SEPARATORS.includes(separator);
}

/** Returns the chunk that starts `text`: everything before its first whitespace. */
export function getLeadingChunk(text: string): string {
  let end = 0;
  while (end < text.length && !WHITESPACE.includes(text[end])) end++;
  return text.slice(0, end);
}

/** Returns the chunk that ends `text`: everything after its last whitespace. */
export function getTrailingChunk(text: string): string {
  let start = text.length;
  while (start > 0 && !WHITESPACE.includes(text[start - 1])) start--;
  return text.slice(start);
}

export function isAddress(chunk: string): boolean {
  return (
    ADDRESS_CHARACTER.test(chunk) ||
    (chunk.includes('.') && (DOTTED_NAME.test(chunk) || FILE_EXTENSION.test(chunk))) ||
    (chunk.includes('/') && PATH.test(chunk))
  );
}

/** Whether `word`, which ends `chunk`, belongs to a literal. */
export function isInLiteral(word: string, chunk: string): boolean {
  return isAddress(chunk) || TRAILING_DIGIT.test(chunk.slice(0, chunk.length - word.length));
}
