import { expect, it } from 'vitest';
import { sumEmbeddings } from '../../src/engine/network/row-sums';
import { quantizeEmbeddings } from './quantize';

const ROW = [0.7, -0.7, 0.33, -0.12, 0, 0.05, -0.48, 0.61];
const ROW_FACTORS = [1, 0.125];

it.each([0, 1])('keeps embedding row %i within a tenth of its largest weight', (row) => {
  const weights = ROW_FACTORS.map((factor) => ROW.map((weight) => factor * weight));
  const { scale, values } = quantizeEmbeddings(Float32Array.from(weights.flat()), ROW.length);
  const errors = sumEmbeddings(new Int32Array(values.buffer), ROW.length, [row]).map(
    (value, column) => Math.abs(scale * value - weights[row][column]),
  );
  expect(Math.max(...errors)).toBeLessThan(Math.max(...weights[row]) / 10);
});
