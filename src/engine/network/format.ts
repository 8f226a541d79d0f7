import { readSections, writeSections } from '../sections';
import { AFFINITY } from './affinity';
import { CHOOSER } from './chooser';
import type { Architecture } from './features';
import { hashText } from './hash';
import { getTensorByteLengths, mapTensors, TENSOR_NAMES, type ModelWeights } from './model';
import { VOCABULARY_SECTION_TYPES, type VocabularyTables } from './vocabulary';

export interface NetworkWeights {
  readonly vocabulary: VocabularyTables;
  readonly chooser: ModelWeights;
  readonly affinity: ModelWeights;
}

const NETWORK_LAYOUT = {
  description: 'network weights',
  signature: 0x4e4e4f52, // "RONN"
  version: 1,
  types: { ...VOCABULARY_SECTION_TYPES, chooser: Uint8Array, affinity: Uint8Array },
};

// Tensor shapes are not stored: they follow from the architecture, which the hash pins.
const MODEL_LAYOUT = {
  ...NETWORK_LAYOUT,
  signature: 0x4d4e4f52, // "RONM"
  types: { architectureHash: Uint32Array, scales: Float32Array, ...mapTensors(() => Int8Array) },
};

export function writeWeights({ vocabulary, chooser, affinity }: NetworkWeights): Uint8Array {
  return writeSections(NETWORK_LAYOUT, {
    ...vocabulary,
    chooser: writeModel(CHOOSER, chooser),
    affinity: writeModel(AFFINITY, affinity),
  });
}

/** Returns views into `bytes`. Throws if a header, a length or a scale is invalid. */
export function readWeights(bytes: Uint8Array): NetworkWeights {
  const { chooser, affinity, ...vocabulary } = readSections(NETWORK_LAYOUT, bytes);
  for (const [name, table] of Object.entries(vocabulary)) {
    assertLength(name, table, vocabulary.bareHashes.length);
  }
  return {
    vocabulary,
    chooser: readModel(CHOOSER, chooser),
    affinity: readModel(AFFINITY, affinity),
  };
}

function writeModel(architecture: Architecture, weights: ModelWeights): Uint8Array {
  return writeSections(MODEL_LAYOUT, {
    architectureHash: Uint32Array.of(hashArchitecture(architecture)),
    scales: Float32Array.from(TENSOR_NAMES, (name) => weights[name].scale),
    ...mapTensors((name) => weights[name].values),
  });
}

function readModel(architecture: Architecture, bytes: Uint8Array): ModelWeights {
  const sections = readSections(MODEL_LAYOUT, bytes);
  assertValid(
    sections.architectureHash[0] === hashArchitecture(architecture),
    'trained for a different architecture',
  );
  const byteLengths = getTensorByteLengths(architecture);
  return mapTensors((name) => {
    const scale = sections.scales[TENSOR_NAMES.indexOf(name)];
    assertValid(Number.isFinite(scale), `the scale of ${name} is ${scale}`);
    assertLength(name, sections[name], byteLengths[name]);
    return { scale, values: sections[name] };
  });
}

function hashArchitecture(architecture: Architecture): number {
  return hashText(JSON.stringify(architecture));
}

function assertLength(name: string, { length }: ArrayLike<number>, expectedLength: number): void {
  assertValid(
    length === expectedLength,
    `expected ${expectedLength} values in ${name}, found ${length}`,
  );
}

function assertValid(isValid: boolean, reason: string): void {
  if (!isValid) throw new Error(`Invalid ${NETWORK_LAYOUT.description}: ${reason}`);
}
