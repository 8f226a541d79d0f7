import type { QuantizedTensor } from '../../src/engine/network/model';
import {
  getEmbeddingStride,
  LEVELS_PER_INTEGER,
  MAX_LEVEL,
  MAX_MULTIPLIER,
  ZERO_LEVEL,
} from '../../src/engine/network/row-sums';

const MAX_INT8 = 127;
const BITS_PER_LEVEL = 4;
const MIN_STEP_COUNT = -ZERO_LEVEL;
const MAX_STEP_COUNT = MAX_LEVEL - ZERO_LEVEL;

export function quantizeToInt8(weights: Float32Array): QuantizedTensor {
  const scale = getMaxMagnitude(weights) / MAX_INT8 || 1;
  return { scale, values: Int8Array.from(weights, (weight) => Math.round(weight / scale)) };
}

/** Packs rows in the 4-bit layout that `sumEmbeddings` reads. */
export function quantizeEmbeddings(weights: Float32Array, columnCount: number): QuantizedTensor {
  const scale = getMaxMagnitude(weights) / (MAX_MULTIPLIER * MAX_STEP_COUNT);
  const rowCount = weights.length / columnCount;
  const stride = getEmbeddingStride(columnCount);
  const matrix = new Int32Array(rowCount * stride);
  for (let row = 0; row < rowCount; row++) {
    const rowWeights = weights.subarray(row * columnCount, (row + 1) * columnCount);
    const multiplier = chooseMultiplier(rowWeights, scale);
    matrix[row * stride] = multiplier;
    rowWeights.forEach((weight, column) => {
      const offset = 1 + Math.floor(column / LEVELS_PER_INTEGER);
      const level = ZERO_LEVEL + countSteps(weight, scale * multiplier);
      matrix[row * stride + offset] |= level << (BITS_PER_LEVEL * (column % LEVELS_PER_INTEGER));
    });
  }
  return { scale, values: new Int8Array(matrix.buffer) };
}

/** Returns the multiplier with the least squared error. */
function chooseMultiplier(rowWeights: Float32Array, scale: number): number {
  let best = { multiplier: 0, error: Infinity };
  for (let multiplier = 1; multiplier <= MAX_MULTIPLIER; multiplier++) {
    const step = scale * multiplier;
    let error = 0;
    for (let column = 0; column < rowWeights.length && error < best.error; column++) {
      error += (rowWeights[column] - step * countSteps(rowWeights[column], step)) ** 2;
    }
    if (error < best.error) best = { multiplier, error };
  }
  return best.multiplier;
}

function countSteps(weight: number, step: number): number {
  return Math.max(MIN_STEP_COUNT, Math.min(MAX_STEP_COUNT, Math.round(weight / step)));
}

function getMaxMagnitude(weights: Float32Array): number {
  return weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0);
}
