import { foldWord } from '../../romanian/words';

/**
 * Sorted rows of tab-separated fields: `foldWord(form)`, the form, then any others. The rows that
 * share the longest prefix with a query are next to it. Rows stay text because parsing 2,000 of
 * them into objects would take over half of the cold start's budget in an interpreter.
 */
export type WordIndex = readonly string[];

// These bound the engine's work, however many words the index holds.
const MAX_PRECEDING_FORMS = 3;
const MAX_FOLLOWING_FORMS = 8;
const SHARED_PREFIX_LENGTH = 2;

export function formatRow(form: string): string {
  return `${foldWord(form)}\t${form}`;
}

export function getForm(row: string): string {
  const start = row.indexOf('\t') + 1;
  const end = row.indexOf('\t', start);
  return row.slice(start, end < 0 ? row.length : end);
}

export function createWordIndex(rows: readonly string[]): WordIndex {
  const isSorted = rows.every((row, rowIndex) => rowIndex === 0 || rows[rowIndex - 1] < row);
  return isSorted ? rows : Array.from(new Set(rows)).sort();
}

export function insertRow(index: WordIndex, row: string): WordIndex {
  const lowerBound = findLowerBound(index, row);
  return index.slice(0, lowerBound).concat(row, index.slice(lowerBound));
}

export function removeRow(index: WordIndex, row: string): WordIndex {
  const lowerBound = findLowerBound(index, row);
  if (index[lowerBound] !== row) return index;
  return index.slice(0, lowerBound).concat(index.slice(lowerBound + 1));
}

/** Finds the row of the word spelled like `form`, letter case aside. */
export function findRow(index: WordIndex, form: string): string | undefined {
  if (index.length === 0) return undefined;
  const prefix = `${foldWord(form)}\t`;
  const lowerBound = findLowerBound(index, prefix);
  for (let rowIndex = lowerBound; index[rowIndex]?.startsWith(prefix); rowIndex++) {
    if (getForm(index[rowIndex]).toLowerCase() === form.toLowerCase()) return index[rowIndex];
  }
  return undefined;
}

/** Returns the few forms that start most like `text`, case and diacritics aside. */
export function findSimilarForms(index: WordIndex, text: string): string[] {
  if (text === '' || index.length === 0) return [];
  const key = foldWord(text);
  const prefix = key.slice(0, SHARED_PREFIX_LENGTH);
  const lowerBound = findLowerBound(index, key);
  const end = Math.min(index.length, lowerBound + MAX_FOLLOWING_FORMS);
  const forms: string[] = [];
  for (let rowIndex = Math.max(0, lowerBound - MAX_PRECEDING_FORMS); rowIndex < end; rowIndex++) {
    if (index[rowIndex].startsWith(prefix)) forms.push(getForm(index[rowIndex]));
  }
  return forms;
}

function findLowerBound(index: WordIndex, text: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (index[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}
