type CacheKey = string | object;

type Cache<Owner, Value> = (owner: Owner, key: CacheKey, createValue: () => Value) => Value;

/** Creates a two-level cache whose values live as long as their owner object. */
export function createCache<Owner extends object, Value>(): Cache<Owner, Value> {
  const valuesByOwner = new WeakMap<Owner, Map<CacheKey, Value>>();
  return (owner, key, createValue) => {
    let values = valuesByOwner.get(owner);
    if (values === undefined) {
      values = new Map();
      valuesByOwner.set(owner, values);
    }
    let value = values.get(key);
    if (value === undefined) {
      value = createValue();
      values.set(key, value);
    }
    return value;
  };
}
