import { describe, expect, it } from 'vitest';
import { MAX_MULTIPLIER, sumEmbeddings, sumRectifiedRows } from './row-sums';

describe('sumEmbeddings', () => {
  it('adds each level times the multiplier of its row', () => {
    const matrix = Int32Array.of(1, 0xfedcba98, 10, 0x01234567);
    expect(sumEmbeddings(matrix, 8, [0, 1])).toEqual([-10, -19, -28, -37, -46, -55, -64, -73]);
  });

  it('does not overflow with 128 rows of the largest value', () => {
    const matrix = Int32Array.of(MAX_MULTIPLIER, 0xffffffff);
    expect(sumEmbeddings(matrix, 8, Array(128).fill(0))).toEqual(
      Array(8).fill(128 * MAX_MULTIPLIER * 7),
    );
  });
});

describe('sumRectifiedRows', () => {
  it('scales each row and skips those with a negative factor', () => {
    const rows = Int8Array.of(1, -2, 127, -128, 10, 20, 30, 40, 5, 5, 5, 5);
    expect(sumRectifiedRows(new Int32Array(rows.buffer), 4, [2, -7, 1])).toEqual([7, 1, 259, -251]);
  });
});
