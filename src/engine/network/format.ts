/**
 * The weights' binary format: little-endian typed arrays, each at a multiple of 8 bytes.
 *
 *   header      uint32 × 4: signature, version, architecture hash, vocabulary size
 *   vocabulary  the arrays of VOCABULARY_ARRAY_TYPES, in that order
 *   chooser     for each tensor, a float32 scale and then its int8 values
 *   affinity    the same
 *
 * Tensor shapes are not stored: they follow from the architectures, which the hash pins.
 */
import { AFFINITY } from './affinity';
import { CHOOSER } from './chooser';
import type { Architecture } from './features';
import { hashText } from './hash';
import { getTensorShapes, mapTensors, TENSOR_NAMES, type ModelWeights } from './model';
import type { VocabularyTables } from './vocabulary';

export interface NetworkWeights {
  readonly vocabulary: VocabularyTables;
  readonly chooser: ModelWeights;
  readonly affinity: ModelWeights;
}

interface ArrayType<T> {
  readonly BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): T;
}

const SIGNATURE = 0x4e4e4f52; // "RONN"
const VERSION = 1;
const ARCHITECTURE_HASH = hashText(JSON.stringify([CHOOSER, AFFINITY]));
const HEADER_LENGTH = 4;
const ALIGNMENT = 8;

const VOCABULARY_ARRAY_TYPES: {
  [Name in keyof VocabularyTables]: ArrayType<VocabularyTables[Name]>;
} = {
  bareHashes: Uint32Array,
  fingerprints: Uint8Array,
  ranks: Uint16Array,
  tags: Uint16Array,
  leftClasses: Uint8Array,
  rightClasses: Uint8Array,
  frequencies: Uint8Array,
};
const VOCABULARY_ARRAY_NAMES = Object.keys(VOCABULARY_ARRAY_TYPES) as (keyof VocabularyTables)[];

export function writeWeights({ vocabulary, chooser, affinity }: NetworkWeights): Uint8Array {
  const sections: ArrayBufferView[] = [
    Uint32Array.of(SIGNATURE, VERSION, ARCHITECTURE_HASH, vocabulary.bareHashes.length),
    ...VOCABULARY_ARRAY_NAMES.map((name) => vocabulary[name]),
    ...[chooser, affinity].flatMap((model) =>
      TENSOR_NAMES.flatMap((name) => [Float32Array.of(model[name].scale), model[name].values]),
    ),
  ];
  const bytes = new Uint8Array(
    sections.reduce((total, section) => total + alignLength(section.byteLength), 0),
  );
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of sections) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += alignLength(byteLength);
  }
  return bytes;
}

/** Returns views into `bytes`. Throws if the header, the length or a scale is invalid. */
export function readWeights(bytes: Uint8Array): NetworkWeights {
  assertValid(bytes.byteOffset % ALIGNMENT === 0, `byte offset ${bytes.byteOffset} is not aligned`);
  let offset = 0;

  function readSection<T>(Type: ArrayType<T>, length: number): T {
    const start = offset;
    offset += alignLength(length * Type.BYTES_PER_ELEMENT);
    assertValid(offset <= bytes.length, `truncated at ${bytes.length} bytes`);
    return new Type(bytes.buffer, bytes.byteOffset + start, length);
  }

  function readModel(architecture: Architecture): ModelWeights {
    const shapes = getTensorShapes(architecture);
    return mapTensors((name) => {
      const [scale] = readSection<Float32Array>(Float32Array, 1);
      assertValid(Number.isFinite(scale), `the scale of the ${name} tensor is ${scale}`);
      const [rowCount, columnCount] = shapes[name];
      return { scale, values: readSection<Int8Array>(Int8Array, rowCount * columnCount) };
    });
  }

  const [signature, version, architectureHash, vocabularySize] = readSection<Uint32Array>(
    Uint32Array,
    HEADER_LENGTH,
  );
  assertValid(signature === SIGNATURE, 'wrong signature');
  assertValid(version === VERSION, `expected version ${VERSION}, found ${version}`);
  assertValid(architectureHash === ARCHITECTURE_HASH, 'trained for a different architecture');
  const vocabulary = Object.fromEntries(
    VOCABULARY_ARRAY_NAMES.map((name) => [
      name,
      readSection<ArrayBufferView>(VOCABULARY_ARRAY_TYPES[name], vocabularySize),
    ]),
  ) as unknown as VocabularyTables;
  const weights = { vocabulary, chooser: readModel(CHOOSER), affinity: readModel(AFFINITY) };
  assertValid(offset === bytes.length, `expected ${offset} bytes, found ${bytes.length}`);
  return weights;
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / ALIGNMENT) * ALIGNMENT;
}

function assertValid(isValid: boolean, reason: string): void {
  if (!isValid) throw new Error(`Invalid network weights: ${reason}`);
}
