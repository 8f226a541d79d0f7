import { expect, it } from 'vitest';
import { loadEngine } from '../dictionary/load';
import { replayLine } from './replay';

const engine = loadEngine();

function replayJson(request: object): { text: string; bars: string[][] } {
  return JSON.parse(replayLine(engine, JSON.stringify(request)));
}

it('answers with the text alone', () => {
  expect(replayLine(engine, '{"keys":"cred ca "}')).toBe('{"text":"cred că "}');
});

it('returns the bar before the first key and after each key', () => {
  const { bars } = replayJson({ before: 'E ', keys: 'frim', bars: true });
  expect(bars).toHaveLength(5);
  expect(bars[4]).toContain('frumos');
});

it('keeps a touch on the border of a key on that key', () => {
  const offsets = [
    [0.5, 0.5],
    [-0.5, 0.5],
    [0.5, -0.5],
    [0.5, 0.5],
  ];
  expect(replayJson({ keys: 'mzqg', offsets, field: 'password' }).text).toBe('mzqg');
});

it.each([
  [-0.5, -0.5],
  [-0.5, 0.5],
  [0.5, -0.5],
  [0.5, 0.5],
])('keeps the offset [%d, %d] on keys of every width', (dx, dy) => {
  const keys = 'a, b. 1?#\n';
  const offsets = Array.from(keys, () => [dx, dy]);
  expect(replayJson({ keys, offsets, field: 'password' }).text).toBe(keys);
});

it('ignores a byte order mark and a carriage return', () => {
  expect(replayLine(engine, '\ufeff{"keys":"da"}\r')).toBe('{"text":"da"}');
});

it('pastes a character that has no key', () => {
  expect(replayJson({ keys: 'é\u015f日🫱🏻‍🫲🏿' }).text).toBe('é\u015f日🫱🏻‍🫲🏿');
});

it.each([
  '',
  'keys',
  '[]',
  '{"keys":1}',
  '{"keys":"a","field":"date"}',
  '{"keys":"a","offsets":[[2,0]]}',
])('answers %j with an error', (line) => {
  expect(JSON.parse(replayLine(engine, line))).toEqual({ error: expect.any(String) });
});
