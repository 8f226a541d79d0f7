import type { KeyValueStorage } from '../src/companion/services';

/** Reads and writes `entries` in place, so that a test can inspect them. */
export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  return {
    getItem: async (key) => entries[key] ?? null,
    setItem: async (key, value) => {
      entries[key] = value;
    },
  };
}
