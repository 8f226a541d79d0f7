import { expect, it } from 'vitest';
import { readSections, writeSections } from './sections';

const layout = {
  description: 'sample',
  signature: 7,
  version: 2,
  types: { bytes: Uint8Array, sums: Float64Array },
};
const sections = { bytes: Uint8Array.of(1, 2, 3), sums: Float64Array.of(0.5, 1.5) };
const bytes = writeSections(layout, sections);

it('reads back the written sections', () => {
  expect(readSections(layout, bytes)).toEqual(sections);
});

it('returns views instead of copies', () => {
  expect(readSections(layout, bytes).sums.buffer).toBe(bytes.buffer);
});

it.each([
  ['the header is truncated', bytes.slice(0, 5)],
  ['section sums is truncated', bytes.slice(0, -8)],
  ['expected 40 bytes, found 41', Uint8Array.of(...bytes, 0)],
  ['wrong signature', writeSections({ ...layout, signature: 8 }, sections)],
  ['expected format version 2, found 3', writeSections({ ...layout, version: 3 }, sections)],
])('reports that %s', (message, input) => {
  expect(() => readSections(layout, input)).toThrow(`Invalid sample: ${message}`);
});
