import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readWordList } from '../word-list';
import { expandEntries, type FormListener } from './expand';

export type { AffixRule } from './affixes';
export type { FormListener, Provenance } from './expand';

// The package's entry point is an ES module with top-level await, which CommonJS cannot require.
const PACKAGE_DIRECTORY = path.dirname(require.resolve('dictionary-ro'));

/**
 * Calls `onForm` for every form of the `dictionary-ro` package, in the dictionary's own case.
 * A form with several derivations is reported once for each. The few misspellings that the
 * package lists as words, such as "placere", are left out.
 */
export function expandDictionary(onForm: FormListener): void {
  const readText = (name: string): string =>
    readFileSync(path.join(PACKAGE_DIRECTORY, name), 'utf8');
  const misspellings = new Set(readWordList('misspellings.txt'));
  expandEntries(readText('index.aff'), readText('index.dic'), (form, provenance) => {
    if (!misspellings.has(form)) onForm(form, provenance);
  });
}
