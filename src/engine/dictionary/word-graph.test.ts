import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeEntry, encodeEntry } from './entry';
import { HAS_SIBLING_FLAG, WordGraph } from './word-graph';
import { buildWordGraph } from './word-graph-builder';

const part = fc.string({ unit: fc.constantFrom(...'abiăâîșțAȘÎ'), minLength: 1, maxLength: 5 });
const form = fc.array(part, { minLength: 1, maxLength: 3 }).map((parts) => parts.join('-'));

function storeAndReadForms(forms: string[]): string[] {
  const graph = new WordGraph(buildWordGraph(forms.map(encodeEntry).sort()), forms.length);
  return forms.map((_, entry) => decodeEntry(graph.getLabels(entry)));
}

it('numbers every form once and gives back its exact spelling', () => {
  fc.assert(
    fc.property(fc.uniqueArray(form, { minLength: 1, maxLength: 600, size: 'max' }), (forms) => {
      expect(storeAndReadForms(forms).sort()).toEqual([...forms].sort());
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('orders all spellings of a key before the longer words that start with it', () => {
  const forms = storeAndReadForms(['saună', 'sat', 'său', 'savant', 's-au', 'sau']);
  expect(forms).toEqual(['sat', 'sau', 'său', 's-au', 'saună', 'savant']);
});

it('reads at most one edge for each letter when every sibling flag is set', () => {
  const arrays = {
    ...buildWordGraph([encodeEntry('da')]),
    edges: new Uint32Array(1000).fill(HAS_SIBLING_FLAG),
  };
  const graph = new WordGraph(arrays, 1);
  expect(graph.listChildren(graph.root)).toHaveLength(27);
});
