import {
  BLOCK_BITS,
  LEVEL_BITS,
  LEVEL_PROBABILITIES,
  MAX_LEVEL,
  quantizeProbability,
  SUPERBLOCK_BITS,
  type NgramTableArrays,
} from './ngram-table';
import { buildRankIndex } from './rank-index';

export interface NgramNode {
  readonly entry: number;
  /** The discounted probability after the parent n-gram, without the lower orders' share. */
  readonly probability: number;
  readonly successors?: readonly NgramNode[];
}

export function buildNgramTable(unigrams: readonly NgramNode[]): NgramTableArrays {
  const nodes: NgramNode[] = [];
  const appendList = (list: readonly NgramNode[]): void => {
    for (const node of [...list].sort((a, b) => a.entry - b.entry)) nodes.push(node);
  };
  const contextRows: number[] = [];
  const listStarts: number[] = [];

  appendList(unigrams);
  for (let row = 0; row < nodes.length; row++) {
    const { successors } = nodes[row];
    if (!successors?.length) continue;
    contextRows.push(row);
    listStarts.push(nodes.length);
    appendList(successors);
  }
  listStarts.push(nodes.length);

  const ngramRows = Uint32Array.from(
    nodes,
    (node) => (node.entry << LEVEL_BITS) | quantizeProbability(node.probability),
  );
  return {
    ngramRows,
    blockPrefixSums: computePrefixSums(ngramRows),
    blockMaxLevels: computeMaxLevels(ngramRows, BLOCK_BITS),
    superblockMaxLevels: computeMaxLevels(ngramRows, SUPERBLOCK_BITS),
    contextRowIndex: buildRankIndex(contextRows, (contextRows.at(-1) ?? 0) + 1),
    listStarts: Uint32Array.from(listStarts),
  };
}

function computePrefixSums(rows: Uint32Array): Float64Array {
  const sums = new Float64Array((rows.length >> BLOCK_BITS) + 2);
  let sum = 0;
  rows.forEach((value, row) => {
    sum += LEVEL_PROBABILITIES[value & MAX_LEVEL];
    sums[(row >> BLOCK_BITS) + 1] = sum;
  });
  return sums;
}

function computeMaxLevels(rows: Uint32Array, blockBits: number): Uint16Array {
  const levels = new Uint16Array((rows.length >> blockBits) + 1);
  rows.forEach((value, row) => {
    levels[row >> blockBits] = Math.max(levels[row >> blockBits], value & MAX_LEVEL);
  });
  return levels;
}
