import { expect, it } from 'vitest';
import { listWordErrors } from './word-errors';

it('ignores punctuation', () => {
  expect(listWordErrors('Da, vin!', 'Da vin ')).toEqual([]);
});

it('compares case and inner hyphens', () => {
  expect(listWordErrors('Ana s-a dus', 'ana sa dus')).toEqual([
    { expected: 'Ana', actual: 'ana' },
    { expected: 's-a', actual: 'sa' },
  ]);
});

it('counts a wrongly split word as two errors', () => {
  expect(listWordErrors('vin deodată acasă', 'vin de odată acasă')).toHaveLength(2);
});
