/** In V8 a substring keeps its parent alive, so a long-lived key would retain a whole file chunk. */
export function copyText(text: string): string {
  return Buffer.from(text).toString();
}

/** Bounds the memory of a table of word counts. */
export function dropRarerHalf<Value>(
  table: Map<string, Value>,
  getCount: (value: Value) => number,
): void {
  const median = Float64Array.from(table.values(), getCount).sort()[table.size >> 1];
  for (const [word, value] of table) if (getCount(value) <= median) table.delete(word);
}
