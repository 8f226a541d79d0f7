import { getWordKey } from '../../src/romanian/word-key';
import { expandDictionary } from '../hunspell';
import { getCount, type WordCounts } from './word-counts';

export interface Families {
  /** Each family holds the forms that differ only in diacritics and hyphens. */
  readonly families: readonly (readonly string[])[];
  /** For each form in the spelling dictionary, the sorted affix flags of its derivations. */
  readonly flagsByForm: ReadonlyMap<string, string>;
}

const PROPER_NOUN_FLAG = '^';
// The dictionary lists the forms of irregular verbs one by one, without flags.
const UNINFLECTED_FLAG = '_';
// A corpus word that the dictionary lacks is a misspelling of a sibling this much more frequent.
const MISSPELLING_RATIO = 5;

/** Groups the corpus words with their siblings in the spelling dictionary, without misspellings. */
export function collectFamilies(counts: WordCounts): Families {
  const formsByKey = new Map<string, string[]>();
  for (const word of counts.byWord.keys()) {
    const key = getWordKey(word);
    formsByKey.set(key, [...(formsByKey.get(key) ?? []), word]);
  }

  const flagsByForm = new Map<string, string>();
  expandDictionary((casedForm, { flags, suffix }) => {
    const form = casedForm.toLowerCase();
    const family = formsByKey.get(getWordKey(form));
    if (!family) return;
    if (!family.includes(form)) family.push(form);
    const newFlags =
      form === casedForm ? (suffix?.flag ?? flags) || UNINFLECTED_FLAG : PROPER_NOUN_FLAG;
    flagsByForm.set(form, [...new Set((flagsByForm.get(form) ?? '') + newFlags)].sort().join(''));
  });

  const families = [...formsByKey.values()].map((family) => {
    const dictionaryCounts = family.map((form) =>
      flagsByForm.has(form) ? getCount(counts, form) : 0,
    );
    const minimumCount = Math.max(...dictionaryCounts) / MISSPELLING_RATIO;
    return family.filter((form) => flagsByForm.has(form) || getCount(counts, form) > minimumCount);
  });
  return { families, flagsByForm };
}
