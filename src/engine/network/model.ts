import { countRows, selectRows, type Architecture, type Window } from './features';
import type { Token } from './vocabulary';

export const TENSOR_NAMES = ['context', 'projection', 'candidate', 'conjunction'] as const;
export type TensorName = (typeof TENSOR_NAMES)[number];

/** Row-major weights, each `scale` times its stored value. */
export interface QuantizedTensor {
  readonly scale: number;
  readonly values: Int8Array;
}

export type ModelWeights = Readonly<Record<TensorName, QuantizedTensor>>;

export function mapTensors<T>(getValue: (name: TensorName) => T): Record<TensorName, T> {
  const entries = TENSOR_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<TensorName, T>;
}

export function getTensorShapes(
  architecture: Architecture,
): Record<TensorName, readonly [rowCount: number, columnCount: number]> {
  const { hiddenSize, outputSize } = architecture;
  return {
    context: [countRows(architecture.contextTables), hiddenSize],
    projection: [hiddenSize, outputSize],
    candidate: [countRows(architecture.candidateTables), outputSize],
    conjunction: [architecture.conjunctionWeightCount, 1],
  };
}

/** The forward pass over quantized weights. */
export class Model {
  constructor(
    private readonly architecture: Architecture,
    private readonly weights: ModelWeights,
  ) {}

  /** Returns the output vector for `window`. */
  encodeContext(window: Window): number[] {
    const { hiddenSize, outputSize, contextTables } = this.architecture;
    const { context, projection } = this.weights;
    const hidden = new Array<number>(hiddenSize).fill(0);
    for (const row of selectRows(contextTables, window)) addRow(hidden, context.values, row, 1);
    const output = new Array<number>(outputSize).fill(0);
    for (let unit = 0; unit < hiddenSize; unit++) {
      if (hidden[unit] > 0) addRow(output, projection.values, unit, hidden[unit]);
    }
    return output;
  }

  scoreCandidate(output: readonly number[], token: Token): number {
    const { context, projection, candidate } = this.weights;
    const { values } = candidate;
    const size = output.length;
    let sum = 0;
    for (const row of selectRows(this.architecture.candidateTables, [token])) {
      const start = row * size;
      for (let column = 0; column < size; column++) sum += output[column] * values[start + column];
    }
    return sum * context.scale * projection.scale * candidate.scale;
  }

  sumConjunctionWeights(indices: readonly number[]): number {
    const { scale, values } = this.weights.conjunction;
    let sum = 0;
    for (const index of indices) sum += values[index];
    return sum * scale;
  }
}

function addRow(sums: number[], matrix: Int8Array, row: number, factor: number): void {
  const size = sums.length;
  const start = row * size;
  for (let column = 0; column < size; column++) sums[column] += factor * matrix[start + column];
}

export function computeLogSoftmax(scores: readonly number[]): number[] {
  let maximum = -Infinity;
  for (const score of scores) maximum = Math.max(maximum, score);
  let sum = 0;
  for (const score of scores) sum += Math.exp(score - maximum);
  const logSum = maximum + Math.log(sum);
  return scores.map((score) => score - logSum);
}
