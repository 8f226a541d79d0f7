/*
 * A set of integers that tells, in constant time, how many members lie below a value. Each word
 * covers 8 integers: the number of members before them (24 bits) | one membership bit each (8).
 */

const BIT_COUNTS = new Uint8Array(256);
for (let bits = 1; bits < BIT_COUNTS.length; bits++)
  BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1] + (bits & 1);

export function countBits(bits: number): number {
  return (
    BIT_COUNTS[bits & 0xff] +
    BIT_COUNTS[(bits >> 8) & 0xff] +
    BIT_COUNTS[(bits >> 16) & 0xff] +
    BIT_COUNTS[bits >>> 24]
  );
}

/** Every member must be below `limit`. */
export function buildRankIndex(members: Iterable<number>, limit: number): Uint32Array {
  const index = new Uint32Array((limit >> 3) + 1);
  for (const member of members) index[member >> 3] |= 1 << (member & 7);
  let rank = 0;
  return index.map((bits) => {
    rank += BIT_COUNTS[bits];
    return ((rank - BIT_COUNTS[bits]) << 8) | bits;
  });
}

/** The number of members below `value`. */
export function getRank(index: Uint32Array, value: number): number {
  const word = index[value >> 3];
  return (word >>> 8) + BIT_COUNTS[word & ((1 << (value & 7)) - 1)];
}

/** The rank of `value` if it is a member, or -1. */
export function findMemberRank(index: Uint32Array, value: number): number {
  return (index[value >> 3] >> (value & 7)) & 1 ? getRank(index, value) : -1;
}
