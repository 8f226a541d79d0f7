/** Minimal validators for the embedded bundle, where a schema library costs too much to load. */

export type Guard<Value> = (value: unknown) => value is Value;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function createEnumGuard<const Value>(values: readonly Value[]): Guard<Value> {
  return (value): value is Value => values.includes(value as Value);
}

export function createOptionalGuard<Value>(guard: Guard<Value>): Guard<Value | undefined> {
  return (value): value is Value | undefined => value === undefined || guard(value);
}

export function createArrayGuard<Item>(guard: Guard<Item>): Guard<readonly Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(guard);
}

/** Properties without a guard are ignored. */
export function createObjectGuard<Shape>(guards: {
  readonly [Key in keyof Required<Shape>]: Guard<Shape[Key]>;
}): Guard<Shape> {
  const keys = Object.keys(guards) as (keyof Shape)[];
  const keyGuards = keys.map((key) => guards[key]);
  return (value): value is Shape => {
    if (typeof value !== 'object' || value === null) return false;
    for (let index = 0; index < keys.length; index++) {
      if (!keyGuards[index]((value as Shape)[keys[index]])) return false;
    }
    return true;
  };
}
