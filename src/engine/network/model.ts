import { countRows, selectRows, type Architecture } from './features';
import { getEmbeddingStride, sumEmbeddings, sumRectifiedRows } from './row-sums';
import type { Token } from './vocabulary';
import type { Window } from './window';

export const TENSOR_NAMES = ['context', 'projection', 'candidate', 'conjunction'] as const;
export type TensorName = (typeof TENSOR_NAMES)[number];

/** Each weight is `scale` times its stored value. See row-sums.ts for the layout of a matrix. */
export interface QuantizedTensor {
  readonly scale: number;
  readonly values: Int8Array;
}

export type ModelWeights = Readonly<Record<TensorName, QuantizedTensor>>;

export function mapTensors<T>(getValue: (name: TensorName) => T): Record<TensorName, T> {
  const entries = TENSOR_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<TensorName, T>;
}

export function getTensorByteLengths(architecture: Architecture): Record<TensorName, number> {
  const { hiddenSize, outputSize, contextTables, candidateTables } = architecture;
  const getRowByteLength = (columnCount: number): number =>
    getEmbeddingStride(columnCount) * Int32Array.BYTES_PER_ELEMENT;
  return {
    context: countRows(contextTables) * getRowByteLength(hiddenSize),
    projection: hiddenSize * outputSize,
    candidate: countRows(candidateTables) * getRowByteLength(outputSize),
    conjunction: architecture.conjunctionWeightCount,
  };
}

/** The forward pass over quantized weights. */
export class Model {
  private readonly matrices: Record<TensorName, Int32Array>;
  /** ReLU commutes with a positive factor, so all scales can be applied at the end. */
  private readonly scoreScale: number;

  constructor(
    private readonly architecture: Architecture,
    private readonly weights: ModelWeights,
  ) {
    this.matrices = mapTensors((name) => {
      const { buffer, byteOffset, length } = weights[name].values;
      return new Int32Array(buffer, byteOffset, length / Int32Array.BYTES_PER_ELEMENT);
    });
    this.scoreScale = weights.context.scale * weights.projection.scale * weights.candidate.scale;
  }

  /** Returns the unscaled output vector for `window`. */
  encodeContext(window: Window): number[] {
    const { hiddenSize, outputSize, contextTables } = this.architecture;
    const hidden = sumEmbeddings(
      this.matrices.context,
      hiddenSize,
      selectRows(contextTables, window),
    );
    return sumRectifiedRows(this.matrices.projection, outputSize, hidden);
  }

  embedCandidate(token: Token): number[] {
    const { outputSize, candidateTables } = this.architecture;
    return sumEmbeddings(this.matrices.candidate, outputSize, selectRows(candidateTables, [token]));
  }

  scoreCandidate(output: readonly number[], embedding: readonly number[]): number {
    const { outputSize } = this.architecture;
    let sum = 0;
    for (let column = 0; column < outputSize; column++) sum += output[column] * embedding[column];
    return sum * this.scoreScale;
  }

  sumConjunctionWeights(indices: readonly number[]): number {
    const { scale, values } = this.weights.conjunction;
    let sum = 0;
    for (const index of indices) sum += values[index];
    return sum * scale;
  }
}
