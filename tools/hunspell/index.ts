import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expandEntries, type FormListener } from './expand';

export type { AffixRule } from './affixes';
export type { FormListener, Provenance } from './expand';

// The package's entry point is an ES module with top-level await, which CommonJS cannot require.
const PACKAGE_DIRECTORY = path.dirname(require.resolve('dictionary-ro'));

/**
 * Calls `onForm` for every form of the `dictionary-ro` package, in the dictionary's own case.
 * A form with several derivations is reported once for each.
 */
export function expandDictionary(onForm: FormListener): void {
  const readText = (name: string): string =>
    readFileSync(path.join(PACKAGE_DIRECTORY, name), 'utf8');
  expandEntries(readText('index.aff'), readText('index.dic'), onForm);
}
