import { combineHash } from './hash';
import { Attribute, type Token } from './vocabulary';
import type { Window } from './window';

/** Embeds one attribute of the tokens in `slots`. Slots that share a table form a bag. */
export interface EmbeddingTable {
  readonly slots: readonly number[];
  readonly attribute: Attribute;
  readonly rowCount: number;
}

/** A hashed log-linear feature: an attribute of the candidate with attributes of the window. */
export interface Conjunction {
  readonly candidateAttribute: Attribute;
  readonly context: readonly { readonly slot: number; readonly attribute: Attribute }[];
}

/**
 * score = candidate embedding · output + weights of the conjunctions, where
 * output = projection × ReLU(sum of the context embeddings).
 */
export interface Architecture {
  readonly hiddenSize: number;
  readonly outputSize: number;
  readonly contextTables: readonly EmbeddingTable[];
  /** Applied to a window that holds only the candidate, in CANDIDATE_SLOTS. */
  readonly candidateTables: readonly EmbeddingTable[];
  readonly conjunctions: readonly Conjunction[];
  readonly conjunctionWeightCount: number;
}

export const CANDIDATE_SLOTS: readonly number[] = [0];

const { Rank } = Attribute;

export function defineTables(
  slots: readonly number[],
  rowCounts: Partial<Record<keyof typeof Attribute, number>>,
): EmbeddingTable[] {
  return Object.entries(rowCounts).map(([name, rowCount]) => ({
    slots,
    attribute: Attribute[name as keyof typeof Attribute],
    rowCount,
  }));
}

export function countRows(tables: readonly EmbeddingTable[]): number {
  return tables.reduce((total, table) => total + table.rowCount, 0);
}

/** Returns the rows that `window` selects in the matrix that stacks `tables`. */
export function selectRows(tables: readonly EmbeddingTable[], window: Window): number[] {
  const rows: number[] = [];
  let firstRow = 0;
  for (const { slots, attribute, rowCount } of tables) {
    for (let index = 0; index < slots.length; index++) {
      const token = window[slots[index]];
      if (token === undefined) continue;
      const value = token[attribute];
      // A word too rare for a row of its own shares row 0 with unknown words.
      const isRare = attribute === Rank && value >= rowCount;
      rows.push(isRare ? firstRow : firstRow + (value % rowCount));
    }
    firstRow += rowCount;
  }
  return rows;
}

/** Returns, for each candidate, the index of each conjunction's weight. */
export function selectConjunctionWeights(
  { conjunctions, conjunctionWeightCount }: Architecture,
  window: Window,
  candidates: readonly Token[],
): number[][] {
  const contextHashes = conjunctions.map(({ context }, index) => {
    let hash = index + 1;
    for (const { slot, attribute } of context)
      hash = combineHash(hash, window[slot]?.[attribute] ?? -1);
    return hash;
  });
  return candidates.map((candidate) =>
    conjunctions.map(
      ({ candidateAttribute }, index) =>
        combineHash(contextHashes[index], candidate[candidateAttribute]) % conjunctionWeightCount,
    ),
  );
}
