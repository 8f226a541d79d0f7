import { crc32 } from 'node:zlib';

const FILTER_BYTE_COUNT = 2 ** 26;

/**
 * Returns a function that tells whether it has seen a text before. Its hash filter has a fixed
 * size: it never misses a repeat, and takes a small share of new texts for repeats.
 */
export function createRepeatDetector(): (text: string) => boolean {
  const filter = new Uint8Array(FILTER_BYTE_COUNT);
  return (text) => {
    const hash = crc32(text);
    const index = (hash >>> 3) % FILTER_BYTE_COUNT;
    const mask = 1 << (hash & 7);
    const isRepeat = (filter[index] & mask) !== 0;
    filter[index] |= mask;
    return isRepeat;
  };
}
