export interface WordError {
  /** Empty for an extra word. */
  readonly expected: string;
  /** Empty for a missing word. */
  readonly actual: string;
}

/** A word is letters with inner hyphens. */
export function findWords(text: string): RegExpExecArray[] {
  return [...text.matchAll(/\p{L}+(?:-\p{L}+)*/gu)];
}

/** The fewest word substitutions, insertions and deletions between two texts. */
export function listWordErrors(expectedText: string, actualText: string): WordError[] {
  const actualWords = findWords(actualText).map(([word]) => word);
  // row[count] holds the errors between the expected words so far and `count` actual words.
  let row: WordError[][] = [[]];
  actualWords.forEach((actual, index) => row.push([...row[index], { expected: '', actual }]));
  for (const [expected] of findWords(expectedText)) {
    const previousRow = row;
    row = [[...previousRow[0], { expected, actual: '' }]];
    for (const [index, actual] of actualWords.entries()) {
      const alignments = [
        expected === actual ? previousRow[index] : [...previousRow[index], { expected, actual }],
        [...previousRow[index + 1], { expected, actual: '' }],
        [...row[index], { expected: '', actual }],
      ];
      row.push(alignments.reduce((best, other) => (other.length < best.length ? other : best)));
    }
  }
  return row[actualWords.length];
}
