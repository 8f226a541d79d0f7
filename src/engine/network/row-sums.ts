/*
 * Reading a typed array costs an interpreter far more than arithmetic, so matrices are viewed as
 * little-endian int32 and each read serves several columns.
 *
 * An embedding row is one int32 multiplier, then a 4-bit level per column. The column's value is
 * multiplier × (level − ZERO_LEVEL). A projection row is one int8 per column.
 */

export const LEVELS_PER_INTEGER = 8;
export const MAX_LEVEL = 15;
export const ZERO_LEVEL = 8;
export const MAX_MULTIPLIER = 32;

export function getEmbeddingStride(columnCount: number): number {
  return 1 + columnCount / LEVELS_PER_INTEGER;
}

/** Returns the sum of embedding `rows`, of which there must be at most 128. */
export function sumEmbeddings(
  matrix: Int32Array,
  columnCount: number,
  rows: readonly number[],
): number[] {
  const stride = getEmbeddingStride(columnCount);
  const rowCount = rows.length;
  const starts: number[] = [];
  const multipliers: number[] = [];
  let bias = 0;
  for (let index = 0; index < rowCount; index++) {
    starts[index] = rows[index] * stride;
    multipliers[index] = matrix[starts[index]];
    bias += multipliers[index] * ZERO_LEVEL;
  }
  const sums: number[] = [];
  for (let offset = 1; offset < stride; offset++) {
    // Each accumulator holds two columns, in 16-bit lanes.
    let columns04 = 0;
    let columns15 = 0;
    let columns26 = 0;
    let columns37 = 0;
    for (let index = 0; index < rowCount; index++) {
      const levels = matrix[starts[index] + offset];
      const multiplier = multipliers[index];
      columns04 += multiplier * (levels & 0x000f000f);
      columns15 += multiplier * ((levels >> 4) & 0x000f000f);
      columns26 += multiplier * ((levels >> 8) & 0x000f000f);
      columns37 += multiplier * ((levels >> 12) & 0x000f000f);
    }
    sums.push(
      (columns04 & 0xffff) - bias,
      (columns15 & 0xffff) - bias,
      (columns26 & 0xffff) - bias,
      (columns37 & 0xffff) - bias,
      (columns04 >>> 16) - bias,
      (columns15 >>> 16) - bias,
      (columns26 >>> 16) - bias,
      (columns37 >>> 16) - bias,
    );
  }
  return sums;
}

/** Returns the sum of each int8 row times its factor, over the rows whose factor is positive. */
export function sumRectifiedRows(
  matrix: Int32Array,
  columnCount: number,
  factors: readonly number[],
): number[] {
  const stride = columnCount / Int32Array.BYTES_PER_ELEMENT;
  const rows: number[] = [];
  for (let row = 0; row < factors.length; row++) if (factors[row] > 0) rows.push(row);
  const rowCount = rows.length;
  const sums: number[] = [];
  for (let offset = 0; offset < stride; offset++) {
    let first = 0;
    let second = 0;
    let third = 0;
    let fourth = 0;
    for (let index = 0; index < rowCount; index++) {
      const row = rows[index];
      const factor = factors[row];
      const bytes = matrix[row * stride + offset];
      first += factor * ((bytes << 24) >> 24);
      second += factor * ((bytes << 16) >> 24);
      third += factor * ((bytes << 8) >> 24);
      fourth += factor * (bytes >> 24);
    }
    sums.push(first, second, third, fourth);
  }
  return sums;
}
