import { Lexicon } from '../dictionary/lexicon';
import { NgramTable } from '../dictionary/ngram-table';
import { readPackage } from '../dictionary/package-format';
import { openNetwork, type Network } from '../network';

/** The parts of a dictionary package, opened in place. */
export interface LanguageModel {
  readonly lexicon: Lexicon;
  readonly ngrams: NgramTable;
  readonly letterCosts: Uint8Array;
  readonly network: Network;
}

export function openLanguageModel(buffer: ArrayBuffer): LanguageModel {
  const sections = readPackage(buffer);
  return {
    lexicon: new Lexicon(sections),
    ngrams: new NgramTable(sections, sections.unigramIndex),
    letterCosts: sections.letterCosts,
    network: openNetwork(sections.networkWeights),
  };
}
