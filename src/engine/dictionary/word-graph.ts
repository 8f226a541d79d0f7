import { MAX_ENTRY_LENGTH } from './entry';
import { countBits } from './rank-index';

/*
 * A minimal acyclic automaton over the sorted lexicon entries, which also numbers them.
 *
 * A node is the index of its first edge, and its edges are adjacent and sorted by label. An edge
 * is: target node (22 bits) | has a next sibling (1) | label (8). Its offset is the number of the
 * node's entries that lie under earlier siblings. Nodes are stored largest first, so the root is
 * node 0, a target of 0 ends an entry, and all but the first offsets fit in one byte.
 */

export const ROOT_NODE = 0;
export const LABEL_MASK = 0xff;
export const HAS_SIBLING_FLAG = 0x100;
export const TARGET_SHIFT = 9;

// These bound every scan of a node's edges, so that corrupt sibling flags cannot cause a hang.
export const MAX_LETTER_EDGE_COUNT = 27;
const MAX_EDGE_COUNT = LABEL_MASK + 1;

export interface WordGraphArrays {
  readonly edges: Uint32Array;
  readonly wideEdgeOffsets: Uint32Array;
  readonly narrowEdgeOffsets: Uint8Array;
  /** For each node with wide offsets, one bit for each of its labels. */
  readonly wideNodeLabelSets: Uint32Array;
}

/** A half-open range of entry indices. */
export interface EntryRange {
  readonly start: number;
  readonly end: number;
}

/** The node that a sequence of labels leads to, with the entries that start with those labels. */
export interface GraphPosition extends EntryRange {
  readonly node: number;
}

/** For END_LABEL and the letters a to z, whose low five bits are 0 to 26. */
export function getLabelBit(label: number): number {
  return 1 << (label & 0x1f);
}

export class WordGraph {
  readonly edges: Uint32Array;
  readonly root: GraphPosition;
  private readonly wideOffsets: Uint32Array;
  private readonly narrowOffsets: Uint8Array;
  private readonly labelSets: Uint32Array;
  private readonly wideEdgeCount: number;

  constructor(arrays: WordGraphArrays, entryCount: number) {
    this.edges = arrays.edges;
    this.wideOffsets = arrays.wideEdgeOffsets;
    this.narrowOffsets = arrays.narrowEdgeOffsets;
    this.labelSets = arrays.wideNodeLabelSets;
    this.wideEdgeCount = arrays.wideEdgeOffsets.length;
    this.root = { node: ROOT_NODE, start: 0, end: entryCount };
  }

  /** The index of the edge of `node` for a key letter or END_LABEL, or -1. */
  findEdge(node: number, label: number): number {
    if (node < this.wideEdgeCount) {
      const labelBit = getLabelBit(label);
      const labelSet = this.labelSets[node];
      return labelSet & labelBit ? node + countBits(labelSet & (labelBit - 1)) : -1;
    }
    const edges = this.edges;
    for (let edge = node; edge < node + MAX_LETTER_EDGE_COUNT; edge++) {
      const value = edges[edge];
      if ((value & LABEL_MASK) >= label) return (value & LABEL_MASK) === label ? edge : -1;
      if ((value & HAS_SIBLING_FLAG) === 0) break;
    }
    return -1;
  }

  /** Whether `labels` from `start` to `end` can be followed from `node`. */
  hasPath(node: number, labels: readonly number[], start: number, end: number): boolean {
    for (let index = start, current = node; index < end; index++) {
      const edge = this.findEdge(current, labels[index]);
      if (edge < 0) return false;
      current = this.edges[edge] >>> TARGET_SHIFT;
    }
    return true;
  }

  followEdge(position: GraphPosition, edge: number): GraphPosition {
    const value = this.edges[edge];
    return {
      node: value >>> TARGET_SHIFT,
      start: position.start + this.getOffset(edge),
      end: value & HAS_SIBLING_FLAG ? position.start + this.getOffset(edge + 1) : position.end,
    };
  }

  followLabel(position: GraphPosition, label: number): GraphPosition | undefined {
    const edge = this.findEdge(position.node, label);
    return edge < 0 ? undefined : this.followEdge(position, edge);
  }

  /** The position after each edge of `position`, in the order of the edges. */
  listChildren(position: GraphPosition): GraphPosition[] {
    const children: GraphPosition[] = [];
    let edge = position.node;
    do children.push(this.followEdge(position, edge));
    while (this.edges[edge++] & HAS_SIBLING_FLAG && children.length < MAX_LETTER_EDGE_COUNT);
    return children;
  }

  getLabels(entry: number): number[] {
    const edges = this.edges;
    const labels: number[] = [];
    let edge = ROOT_NODE;
    let remainder = entry;
    do {
      // getOffset, inlined: without a JIT, a call for each sibling would double the time.
      const isWide = edge < this.wideEdgeCount;
      const offsets = isWide ? this.wideOffsets : this.narrowOffsets;
      const base = isWide ? 0 : this.wideEdgeCount;
      for (const limit = edge + MAX_EDGE_COUNT; edge < limit; edge++) {
        if (!(edges[edge] & HAS_SIBLING_FLAG) || offsets[edge + 1 - base] > remainder) break;
      }
      remainder -= offsets[edge - base];
      labels.push(edges[edge] & LABEL_MASK);
      edge = edges[edge] >>> TARGET_SHIFT;
    } while (edge !== ROOT_NODE && labels.length < MAX_ENTRY_LENGTH);
    return labels;
  }

  private getOffset(edge: number): number {
    return edge < this.wideEdgeCount
      ? this.wideOffsets[edge]
      : this.narrowOffsets[edge - this.wideEdgeCount];
  }
}
