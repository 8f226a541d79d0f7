import { stripDiacritics } from '../../romanian/letters';
import type { Sections } from '../sections';
import { combineHash, hashText } from './hash';

/** Indices into a Token. For a word outside the vocabulary, Rank to Unigram are 0. */
export enum Attribute {
  /** 1 for the most frequent token. */
  Rank,
  /** Morphology: the word's affix flags in the spelling dictionary, with its ending. */
  Tag,
  /** Cluster of words that follow similar tokens. */
  LeftClass,
  /** Cluster of words that precede similar tokens. */
  RightClass,
  /** Logarithmic bucket of the corpus count. */
  Frequency,
  /** Quantized conversation-weighted unigram probability. */
  Unigram,
  Hash,
  /** Hashes of the last one, two and three letters. */
  Ending1,
  Ending2,
  Ending3,
  /** Ending3 for a word without a tag, and otherwise 0. */
  UntaggedEnding,
  IsCapitalized,
}

/** All that the models know of a word or marker: one non-negative integer per Attribute. */
export type Token = readonly number[];

export const TAG_COUNT = 512;
export const CLASS_COUNT = 256;
export const FREQUENCY_BUCKET_COUNT = 64;

/** Parallel arrays with one entry per lower-case form, sorted by bare hash and then by rank. */
export const VOCABULARY_SECTION_TYPES = {
  bareHashes: Uint32Array,
  fingerprints: Uint8Array,
  ranks: Uint16Array,
  tags: Uint16Array,
  leftClasses: Uint8Array,
  rightClasses: Uint8Array,
  frequencies: Uint8Array,
  unigrams: Uint8Array,
};

export type VocabularyTables = Sections<typeof VOCABULARY_SECTION_TYPES>;

export interface Vocabulary {
  /** Describes a word whose diacritics are known, or a marker. */
  describeToken(text: string): Token;
  /**
   * Describes the one or two most frequent forms of `text` when its diacritics are ignored.
   * Their Hash and endings are those of the bare letters.
   */
  describeReadings(text: string): readonly Token[];
}

export function hashBareLetters(form: string): number {
  return hashText(stripDiacritics(form));
}

/** Distinguishes the forms that share a bare hash. */
export function getFingerprint(formHash: number): number {
  return formHash & 0xff;
}

const MIN_UNIGRAM_PROBABILITY = 1e-8;
const UNIGRAM_STEPS_PER_NAT = 13;

export function quantizeUnigram(probability: number): number {
  return Math.round(UNIGRAM_STEPS_PER_NAT * Math.log(1 + probability / MIN_UNIGRAM_PROBABILITY));
}

/** Returns ln P(token), up to a constant. */
export function getUnigramScore(token: Token): number {
  return token[Attribute.Unigram] / UNIGRAM_STEPS_PER_NAT;
}

const NOT_FOUND = -1;

export function openVocabulary(tables: VocabularyTables): Vocabulary {
  const {
    bareHashes,
    fingerprints,
    ranks,
    tags,
    leftClasses,
    rightClasses,
    frequencies,
    unigrams,
  } = tables;

  function createToken(entry: number, form: string, hash: number, isCapitalized: boolean): Token {
    const isKnown = entry !== NOT_FOUND;
    const tag = isKnown ? tags[entry] : 0;
    const ending1 = combineHash(0, form.charCodeAt(form.length - 1) || 0);
    const ending2 = combineHash(ending1, form.charCodeAt(form.length - 2) || 0);
    const ending3 = combineHash(ending2, form.charCodeAt(form.length - 3) || 0);
    return [
      isKnown ? ranks[entry] : 0,
      tag,
      isKnown ? leftClasses[entry] : 0,
      isKnown ? rightClasses[entry] : 0,
      isKnown ? frequencies[entry] : 0,
      isKnown ? unigrams[entry] : 0,
      hash,
      ending1,
      ending2,
      ending3,
      tag === 0 ? ending3 : 0,
      isCapitalized ? 1 : 0,
    ];
  }

  return {
    describeToken(text: string): Token {
      const form = text.toLowerCase();
      const bareHash = hashBareLetters(form);
      const hash = hashText(form);
      const fingerprint = getFingerprint(hash);
      let entry = findLowerBound(bareHashes, bareHash);
      while (bareHashes[entry] === bareHash && fingerprints[entry] !== fingerprint) entry++;
      if (bareHashes[entry] !== bareHash) entry = NOT_FOUND;
      return createToken(entry, form, hash, form !== text);
    },

    describeReadings(text: string): Token[] {
      const form = text.toLowerCase();
      const letters = stripDiacritics(form);
      const bareHash = hashBareLetters(form);
      const entries: number[] = [];
      let entry = findLowerBound(bareHashes, bareHash);
      while (bareHashes[entry] === bareHash && entries.length < 2) entries.push(entry++);
      if (entries.length === 0) entries.push(NOT_FOUND);
      return entries.map((index) => createToken(index, letters, bareHash, form !== text));
    },
  };
}

export function findLowerBound(sortedValues: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
