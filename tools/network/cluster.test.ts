import { expect, it } from 'vitest';
import { clusterHistograms } from './cluster';

it('moves a histogram to the cluster with a similar distribution', () => {
  const histograms = [
    { symbols: [0, 1], counts: [90, 10] },
    { symbols: [1, 2], counts: [10, 90] },
    { symbols: [0], counts: [4] },
    { symbols: [2], counts: [4] },
  ];
  expect(clusterHistograms(histograms, 3, 2, [0, 1, 1, 0])).toEqual([0, 1, 0, 1]);
});
