import { hashText } from '../../src/engine/network/hash';
import {
  FREQUENCY_BUCKET_COUNT,
  getFingerprint,
  hashBareLetters,
  quantizeUnigram,
  TAG_COUNT,
  type VocabularyTables,
} from '../../src/engine/network/vocabulary';
import type { ProgressListener } from '../corpus/read-tokens';
import type { Families } from './families';
import { induceWordClasses, type TaggedWord } from './word-classes';
import { getCount, getProbability, type WordCounts } from './word-counts';

const MAX_FORM_COUNT = 130_000;
const MAX_RANK = 0xffff;
const MAX_CLASSIFIED_WORD_COUNT = 70_000;
// The class of a rarer word would give away the contexts in which training meets that word.
const MIN_CLASSIFIED_COUNT = 8;
const BUCKETS_PER_DOUBLING = 2;

/** Selects the most frequent forms, and gives each a rank, a tag and word classes. */
export function buildVocabulary(
  counts: WordCounts,
  { families, flagsByForm }: Families,
  shardPaths: readonly string[],
  onProgress: ProgressListener,
): VocabularyTables {
  const words = tagForms(selectForms(counts, families.flat()), flagsByForm, counts);
  const frequentWords = words
    .filter(({ form }) => getCount(counts, form) >= MIN_CLASSIFIED_COUNT)
    .slice(0, MAX_CLASSIFIED_WORD_COUNT);
  const classes = induceWordClasses(frequentWords, counts, shardPaths, onProgress);
  const entries = words
    .map((word, index) => ({ ...word, rank: index + 1, bareHash: hashBareLetters(word.form) }))
    .sort((first, second) => first.bareHash - second.bareHash || first.rank - second.rank);
  return {
    bareHashes: Uint32Array.from(entries, ({ bareHash }) => bareHash),
    fingerprints: Uint8Array.from(entries, ({ form }) => getFingerprint(hashText(form))),
    ranks: Uint16Array.from(entries, ({ rank }) => Math.min(rank, MAX_RANK)),
    tags: Uint16Array.from(entries, ({ tag }) => tag),
    leftClasses: Uint8Array.from(entries, ({ form }) => classes.get(form)?.left ?? 0),
    rightClasses: Uint8Array.from(entries, ({ form }) => classes.get(form)?.right ?? 0),
    frequencies: Uint8Array.from(entries, ({ form }) => getFrequencyBucket(getCount(counts, form))),
    unigrams: Uint8Array.from(entries, ({ form }) => quantizeUnigram(getProbability(counts, form))),
  };
}

export function getFrequencyBucket(count: number): number {
  return Math.min(
    Math.round(BUCKETS_PER_DOUBLING * Math.log2(count + 1)),
    FREQUENCY_BUCKET_COUNT - 1,
  );
}

/**
 * Returns forms, most probable first. Forms with the same bare letters enter together: otherwise
 * being in the vocabulary would give away which of them the corpus contains.
 */
function selectForms(counts: WordCounts, forms: readonly string[]): string[] {
  const bareHashes = forms.map(hashBareLetters);
  const probabilities = forms.map((form) => getProbability(counts, form));
  const bareRanks = rankKeys(bareHashes, probabilities);
  return [...forms.keys()]
    .filter((index) => probabilities[index] > 0 || !forms[index].includes('-'))
    .sort((first, second) => bareRanks[first] - bareRanks[second])
    .slice(0, MAX_FORM_COUNT)
    .sort((first, second) => probabilities[second] - probabilities[first])
    .map((index) => forms[index]);
}

/** Numbers the commonest pairs of affix flags and ending. The others share tag 0. */
function tagForms(
  forms: readonly string[],
  flagsByForm: ReadonlyMap<string, string>,
  counts: WordCounts,
): TaggedWord[] {
  const weights = forms.map((form) => Math.sqrt(getCount(counts, form) + 1));
  const getSignature = (form: string, endingLength: number): string =>
    `${flagsByForm.get(form) ?? ''}/${form.slice(-endingLength)}`;
  const longRanks = rankKeys(
    forms.map((form) => getSignature(form, 2)),
    weights,
  );
  // A rare signature backs off to a one-letter ending.
  const signatures = forms.map((form, index) =>
    getSignature(form, longRanks[index] < TAG_COUNT / 2 ? 2 : 1),
  );
  const ranks = rankKeys(signatures, weights);
  return forms.map((form, index) => ({ form, tag: ranks[index] < TAG_COUNT ? ranks[index] : 0 }));
}

/** Returns the rank of each element's key, where rank 1 is the key with the largest total weight. */
function rankKeys<Key>(keys: readonly Key[], weights: readonly number[]): number[] {
  const groupByKey = new Map<Key, { weight: number; rank: number }>();
  const groups = keys.map((key, index) => {
    const group = groupByKey.get(key) ?? { weight: 0, rank: 0 };
    group.weight += weights[index];
    groupByKey.set(key, group);
    return group;
  });
  [...groupByKey.values()]
    .sort((first, second) => second.weight - first.weight)
    .forEach((group, index) => (group.rank = index + 1));
  return groups.map((group) => group.rank);
}
