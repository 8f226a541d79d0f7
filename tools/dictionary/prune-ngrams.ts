import type { NgramNode } from '../../src/engine/dictionary/ngram-table-builder';
import { LEVEL_PROBABILITIES, quantizeProbability } from '../../src/engine/dictionary/ngram-table';
import { PrunedTable } from '../statistics/pruned-table';
import { estimateNgrams } from './estimate-ngrams';
import type { TextGroup } from './text-group';
import type { UnigramModel } from './unigram-model';

/** Sets the package's size: an n-gram costs about 6 bytes. */
const MAX_NGRAM_COUNT = 1_060_000;
const NO_WORD = 2 ** 32 - 1;

interface MutableNode extends NgramNode {
  probability: number;
  successors?: MutableNode[];
}

/** Returns each vocabulary word's node, with the most important n-grams below it. */
export function buildPrunedNgrams(
  groups: readonly TextGroup[],
  unigrams: UnigramModel,
  entries: readonly number[],
): NgramNode[] {
  const table = new PrunedTable(4, MAX_NGRAM_COUNT);
  estimateNgrams(
    groups,
    unigrams,
    ({ first = NO_WORD, second, third, probability, importance }) => {
      table.addRow(
        [first, second, third, quantizeProbability(probability)],
        quantizeProbability(importance),
      );
    },
  );

  const unigramNodes = entries.map((entry, id): MutableNode => ({
    entry,
    probability: unigrams.probabilities[id],
  }));
  const addSuccessor = (parent: MutableNode, id: number): MutableNode => {
    const node = { entry: entries[id], probability: 0 };
    (parent.successors ??= []).push(node);
    return node;
  };
  // A pruned bigram that a trigram needs as its context stays, with probability 0.
  const bigramNodes = new Map<number, MutableNode>();
  const getBigramNode = (first: number, second: number): MutableNode => {
    const key = first * entries.length + second;
    const node = bigramNodes.get(key) ?? addSuccessor(unigramNodes[first], second);
    bigramNodes.set(key, node);
    return node;
  };

  const [firsts, seconds, thirds, levels] = table.getColumns();
  firsts.forEach((first, row) => {
    const node =
      first === NO_WORD
        ? getBigramNode(seconds[row], thirds[row])
        : addSuccessor(getBigramNode(first, seconds[row]), thirds[row]);
    node.probability = LEVEL_PROBABILITIES[levels[row]];
  });
  return unigramNodes;
}
