const FNV_OFFSET_BASIS = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;
const GOLDEN_RATIO_MULTIPLIER = 0x9e3779b1 | 0;
// 30 bits fit the unboxed integers of both V8 and JavaScriptCore.
const HASH_MASK = 0x3fffffff;

/** FNV-1a over UTF-16 code units. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash & HASH_MASK;
}

export function combineHash(hash: number, value: number): number {
  const product = Math.imul(Math.imul(hash, FNV_PRIME) ^ value, GOLDEN_RATIO_MULTIPLIER);
  return (product ^ (product >>> 15)) & HASH_MASK;
}
