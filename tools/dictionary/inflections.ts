import { isEncodableForm } from '../../src/engine/dictionary/entry';
import { expandDictionary, type AffixRule } from '../hunspell';

/** Every derivation of the spelling dictionary, in parallel arrays. */
export interface Inflections {
  readonly forms: readonly string[];
  /** Numbers the stem together with its prefix. */
  readonly lemmaIds: readonly number[];
  readonly suffixIds: readonly number[];
}

/** A form that the corpus lacks is rarer than its lemma and its suffix would suggest. */
const UNSEEN_FORM_FACTOR = 0.2;
const MAX_UNSEEN_FREQUENCY = 3e-8;

export function readInflections(): Inflections {
  const forms: string[] = [];
  const lemmaIds: number[] = [];
  const suffixIds: number[] = [];
  const getLemmaId = createIdAssigner<string>();
  const getSuffixId = createIdAssigner<AffixRule | undefined>();
  expandDictionary((form, { stem, prefix, suffix }) => {
    if (!isEncodableForm(form)) return;
    forms.push(form);
    lemmaIds.push(getLemmaId(prefix ? `${form[0]}+${stem}` : stem));
    suffixIds.push(getSuffixId(suffix));
  });
  return { forms, lemmaIds, suffixIds };
}

/**
 * Estimates the frequency of forms that the corpus lacks, as the frequency of their lemma times
 * the usual share of their suffix. Returns the `maxCount` most frequent.
 */
export function estimateUnseenFrequencies(
  { forms, lemmaIds, suffixIds }: Inflections,
  getFrequency: (form: string) => number,
  maxCount: number,
): [form: string, frequency: number][] {
  const frequencies = Float64Array.from(forms, getFrequency);
  const lemmaFrequencies = new Float64Array(forms.length);
  const suffixFrequencies = new Float64Array(forms.length);
  const suffixLemmaFrequencies = new Float64Array(forms.length);
  frequencies.forEach((frequency, index) => {
    lemmaFrequencies[lemmaIds[index]] += frequency;
    suffixFrequencies[suffixIds[index]] += frequency;
  });
  lemmaIds.forEach((lemmaId, index) => {
    suffixLemmaFrequencies[suffixIds[index]] += lemmaFrequencies[lemmaId];
  });

  const estimates = new Map<string, number>();
  forms.forEach((form, index) => {
    const suffixShare =
      suffixFrequencies[suffixIds[index]] / suffixLemmaFrequencies[suffixIds[index]];
    const estimate = UNSEEN_FORM_FACTOR * lemmaFrequencies[lemmaIds[index]] * suffixShare;
    if (frequencies[index] === 0 && estimate > 0)
      estimates.set(form, (estimates.get(form) ?? 0) + estimate);
  });
  return [...estimates]
    .sort((a, b) => b[1] - a[1])
    .slice(0, maxCount)
    .map(([form, estimate]) => [form, 1 / (1 / estimate + 1 / MAX_UNSEEN_FREQUENCY)]);
}

function createIdAssigner<Key>(): (key: Key) => number {
  const ids = new Map<Key, number>();
  return (key) => ids.get(key) ?? ids.set(key, ids.size).size - 1;
}
