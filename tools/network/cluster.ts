/** Sparse counts: `counts[i]` occurrences of the symbol `symbols[i]`. */
export interface Histogram {
  readonly symbols: readonly number[];
  readonly counts: readonly number[];
}

const ITERATION_COUNT = 10;
const PSEUDO_COUNT = 0.002;

/** K-means under Kullback-Leibler divergence. Returns the cluster of each histogram. */
export function clusterHistograms(
  histograms: readonly Histogram[],
  symbolCount: number,
  clusterCount: number,
  initialClusters: readonly number[],
): readonly number[] {
  let clusters = initialClusters;
  const scores = new Float64Array(clusterCount);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const logProbabilities = computeCentroids(histograms, clusters, symbolCount, clusterCount);
    clusters = histograms.map(({ symbols, counts }) => {
      scores.fill(0);
      for (let index = 0; index < symbols.length; index++) {
        const row = logProbabilities[symbols[index]];
        const count = counts[index];
        for (let cluster = 0; cluster < clusterCount; cluster++)
          scores[cluster] += count * row[cluster];
      }
      return findMaximumIndex(scores);
    });
  }
  return clusters;
}

function findMaximumIndex(values: Float64Array): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++)
    if (values[index] > values[maximumIndex]) maximumIndex = index;
  return maximumIndex;
}

/** Returns ln P(symbol | cluster), by symbol and then by cluster. */
function computeCentroids(
  histograms: readonly Histogram[],
  clusters: readonly number[],
  symbolCount: number,
  clusterCount: number,
): Float64Array[] {
  const sums = Array.from({ length: symbolCount }, () =>
    new Float64Array(clusterCount).fill(PSEUDO_COUNT),
  );
  const totals = new Float64Array(clusterCount).fill(PSEUDO_COUNT * symbolCount);
  histograms.forEach(({ symbols, counts }, histogramIndex) => {
    const cluster = clusters[histogramIndex];
    // A histogram weighs the square root of its total, so that frequent words do not dominate.
    const weight = Math.sqrt(counts.reduce((total, count) => total + count, 0));
    symbols.forEach((symbol, index) => (sums[symbol][cluster] += counts[index] / weight));
    totals[cluster] += weight;
  });
  return sums.map((row) => row.map((sum, cluster) => Math.log(sum / totals[cluster])));
}
