/** Caches the results of a pure function. The cache is emptied when it reaches `capacity`. */
export function memoize<Key, Value>(
  capacity: number,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= capacity) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
