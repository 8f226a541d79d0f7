// Abbreviations that are also words (an, art, sat) or that often end a sentence (etc) are omitted.
const ABBREVIATIONS: ReadonlySet<string> = new Set(
  'ap aprox bd bdul bl cca dl dlui dna dnei dr dra et ex ing jud nr pag prof pt sc sf str tel vs'.split(
    ' ',
  ),
);

/** Whether a period after `word` marks an abbreviation instead of the end of a sentence. */
export function isAbbreviation(word: string): boolean {
  return ABBREVIATIONS.has(word.toLowerCase());
}
