export function computeLogSumExp(scores: readonly number[]): number {
  let maximum = -Infinity;
  for (const score of scores) maximum = Math.max(maximum, score);
  let sum = 0;
  for (const score of scores) sum += Math.exp(score - maximum);
  return maximum + Math.log(sum);
}

export function computeLogSoftmax(scores: readonly number[]): number[] {
  const logSum = computeLogSumExp(scores);
  return scores.map((score) => score - logSum);
}
