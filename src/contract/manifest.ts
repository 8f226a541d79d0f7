/** Describes a dictionary package. It is stored beside the package, as JSON. */
export interface DictionaryManifest {
  readonly version: string;
  /** The number of word forms in the lexicon. */
  readonly entryCount: number;
  /** The CRC-32 (zlib) of the whole package, as eight lower-case hexadecimal digits. */
  readonly checksum: string;
  /** An ISO 8601 timestamp. */
  readonly builtAt: string;
}

export type DictionaryState = 'ready' | 'missing' | 'corrupt';
