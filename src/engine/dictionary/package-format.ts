import { readSections, writeSections, type Sections } from '../sections';

const LAYOUT = {
  description: 'dictionary package',
  signature: 0x424b4f52, // "ROKB"
  version: 1,
  types: {
    /** One value: the number of lexicon entries. */
    entryCount: Uint32Array,
    edges: Uint32Array,
    wideEdgeOffsets: Uint32Array,
    wideNodeLabelSets: Uint32Array,
    narrowEdgeOffsets: Uint8Array,
    /** A rank index of the entries that have a unigram row. */
    unigramIndex: Uint32Array,
    /** For each unigram row: WordFlag bits | quantized frequency. */
    wordProperties: Uint16Array,
    ngramRows: Uint32Array,
    blockPrefixSums: Float64Array,
    blockMaxLevels: Uint16Array,
    superblockMaxLevels: Uint16Array,
    contextRowIndex: Uint32Array,
    listStarts: Uint32Array,
    letterCosts: Uint8Array,
    networkWeights: Uint8Array,
  },
};

export const WordFlag = {
  /** Never predicted, completed or corrected into. */
  offensive: 1 << 15,
  /** Recognized when typed, but not Romanian: it does not keep a Romanian word from its marks. */
  foreign: 1 << 14,
} as const;

export type PackageSections = Sections<typeof LAYOUT.types>;

export function writePackage(sections: PackageSections): Uint8Array<ArrayBuffer> {
  return writeSections(LAYOUT, sections);
}

/** Returns views into `buffer`, which may be read-only memory: never write to them. */
export function readPackage(buffer: ArrayBuffer): PackageSections {
  return readSections(LAYOUT, new Uint8Array(buffer));
}
