export type Casing = 'lower' | 'capitalized' | 'upper' | 'mixed';

/** A single capital letter counts as `capitalized`. */
export function getCasing(word: string): Casing {
  const lowerCaseWord = word.toLowerCase();
  if (word === lowerCaseWord) return 'lower';
  if (word === capitalize(lowerCaseWord)) return 'capitalized';
  return word === word.toUpperCase() ? 'upper' : 'mixed';
}

export function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Adds the capitals that `casing` implies. Capitals already in `word` stay. */
export function applyCasing(word: string, casing: Casing): string {
  if (casing === 'upper') return word.toUpperCase();
  return casing === 'capitalized' ? capitalize(word) : word;
}
