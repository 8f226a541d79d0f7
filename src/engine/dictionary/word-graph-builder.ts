import { getLabelBit, HAS_SIBLING_FLAG, TARGET_SHIFT, type WordGraphArrays } from './word-graph';

interface Node {
  /** Label and target node id, alternating. */
  readonly transitions: readonly number[];
  readonly entryCount: number;
}

const FINAL_NODE: Node = { transitions: [], entryCount: 1 };
const MAX_NARROW_ENTRY_COUNT = 256;

/** `entries` must be sorted and distinct, and none may be a prefix of another. */
export function buildWordGraph(entries: readonly string[]): WordGraphArrays {
  return layOutNodes(minimizeEntries(entries));
}

/** Merges each node with an equal earlier one as soon as no later entry can extend it. */
function minimizeEntries(entries: readonly string[]): Node[] {
  const nodes = [FINAL_NODE];
  const idsBySignature = new Map<string | number, number>([['', 0]]);
  // The transitions of the nodes along the previous entry. Each lacks its last target.
  const openPath: number[][] = [[]];

  const registerNode = (transitions: number[]): number => {
    // Most nodes have one edge, and a number is a much cheaper key than a string.
    const signature =
      transitions.length === 2 ? transitions[1] * 256 + transitions[0] : transitions.join();
    const existingId = idsBySignature.get(signature);
    if (existingId !== undefined) return existingId;
    let entryCount = 0;
    for (let index = 1; index < transitions.length; index += 2)
      entryCount += nodes[transitions[index]].entryCount;
    idsBySignature.set(signature, nodes.length);
    return nodes.push({ transitions, entryCount }) - 1;
  };
  const closePathTo = (depth: number): void => {
    for (let level = openPath.length - 1; level > depth; level--)
      openPath[level - 1].push(registerNode(openPath[level]));
    openPath.length = depth + 1;
  };

  let previousEntry = '';
  for (const entry of entries) {
    let depth = 0;
    while (entry.charCodeAt(depth) === previousEntry.charCodeAt(depth)) depth++;
    closePathTo(depth);
    for (; depth < entry.length; depth++) {
      openPath[depth].push(entry.charCodeAt(depth));
      openPath.push([]);
    }
    previousEntry = entry;
  }
  closePathTo(0);
  registerNode(openPath[0]);
  return nodes;
}

function layOutNodes(nodes: readonly Node[]): WordGraphArrays {
  // Among equal sizes a parent has the higher id, so the root comes first.
  const orderedIds = [...nodes.keys()]
    .slice(1)
    .sort((a, b) => nodes[b].entryCount - nodes[a].entryCount || b - a);
  const firstEdges = new Uint32Array(nodes.length);
  let edgeCount = 0;
  let wideEdgeCount = 0;
  for (const id of orderedIds) {
    firstEdges[id] = edgeCount;
    edgeCount += nodes[id].transitions.length / 2;
    if (nodes[id].entryCount > MAX_NARROW_ENTRY_COUNT) wideEdgeCount = edgeCount;
  }

  const edges = new Uint32Array(edgeCount);
  const labelSets = new Uint32Array(edgeCount);
  const offsets = new Uint32Array(edgeCount);
  for (const id of orderedIds) {
    const { transitions } = nodes[id];
    let offset = 0;
    for (let index = 0; index < transitions.length; index += 2) {
      const edge = firstEdges[id] + index / 2;
      const targetId = transitions[index + 1];
      const siblingFlag = index + 2 < transitions.length ? HAS_SIBLING_FLAG : 0;
      edges[edge] = (firstEdges[targetId] << TARGET_SHIFT) | siblingFlag | transitions[index];
      labelSets[firstEdges[id]] |= getLabelBit(transitions[index]);
      offsets[edge] = offset;
      offset += nodes[targetId].entryCount;
    }
  }
  return {
    edges,
    wideEdgeOffsets: offsets.slice(0, wideEdgeCount),
    wideNodeLabelSets: labelSets.slice(0, wideEdgeCount),
    narrowEdgeOffsets: Uint8Array.from(offsets.subarray(wideEdgeCount)),
  };
}
