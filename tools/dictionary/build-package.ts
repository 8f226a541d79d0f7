import { encodeEntry } from '../../src/engine/dictionary/entry';
import { buildLetterModel } from '../../src/engine/dictionary/letter-model';
import { quantizeProbability } from '../../src/engine/dictionary/ngram-table';
import { buildNgramTable } from '../../src/engine/dictionary/ngram-table-builder';
import { WordFlag, writePackage } from '../../src/engine/dictionary/package-format';
import { buildRankIndex, getRank } from '../../src/engine/dictionary/rank-index';
import { buildWordGraph } from '../../src/engine/dictionary/word-graph-builder';
import { getWordKey } from '../../src/romanian/word-key';
import { FIRST_WORD_ID } from '../statistics/vocabulary';
import { buildPrunedNgrams } from './prune-ngrams';
import { trainWordModel, type WordModelInputs } from './word-model';

export interface PackageInputs extends WordModelInputs {
  readonly networkWeights: Uint8Array;
}

export interface BuiltPackage {
  readonly bytes: Uint8Array<ArrayBuffer>;
  readonly entryCount: number;
}

export async function buildPackage(inputs: PackageInputs): Promise<BuiltPackage> {
  const { forms, groups, unigrams, isForeign, isOffensive } = await trainWordModel(inputs);
  const words = forms.slice(FIRST_WORD_ID);
  const sortedEntries = [...words, ...inputs.inflections.forms]
    .map(encodeEntry)
    .sort()
    .filter((entry, index, all) => entry !== all[index - 1]);
  const entryCount = sortedEntries.length;

  // The tokens that are not words are numbered after the lexicon.
  const markerEntries = Array.from({ length: FIRST_WORD_ID }, (_, id) => entryCount + id);
  const entries = [...markerEntries, ...findEntryIndices(words, sortedEntries)];
  const unigramIndex = buildRankIndex(entries, entryCount + FIRST_WORD_ID);
  const wordProperties = new Uint16Array(entries.length);
  forms.forEach((form, id) => {
    wordProperties[getRank(unigramIndex, entries[id])] =
      quantizeProbability(unigrams.frequencies[id]) |
      (isForeign(form) ? WordFlag.foreign : 0) |
      (isOffensive(form) ? WordFlag.offensive : 0);
  });

  const bytes = writePackage({
    entryCount: Uint32Array.of(entryCount),
    ...buildWordGraph(sortedEntries),
    unigramIndex,
    wordProperties,
    ...buildNgramTable(buildPrunedNgrams(groups, unigrams, entries)),
    letterCosts: buildLetterModel(words.map(getWordKey)),
    networkWeights: inputs.networkWeights,
  });
  return { bytes, entryCount };
}

function findEntryIndices(words: readonly string[], sortedEntries: readonly string[]): number[] {
  const wordIndices = new Map(words.map((word, index) => [encodeEntry(word), index]));
  const entryIndices = new Array<number>(words.length).fill(0);
  sortedEntries.forEach((entry, entryIndex) => {
    const wordIndex = wordIndices.get(entry);
    if (wordIndex !== undefined) entryIndices[wordIndex] = entryIndex;
  });
  return entryIndices;
}
