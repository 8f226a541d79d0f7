/** The checksum is bypassed: these packages reach the reader as if they had been verified. */

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEmbeddedApi } from '../../src/embedded/bridge';
import { openEngine } from '../../src/engine';
import { readPackage } from '../../src/engine/dictionary/package-format';
import { loadPackage } from '../../tools/dictionary/load';
import { findElement, Simulator, startEmbeddedKeyboard, Typist } from '../../tools/simulator';
import { assertProperty, runWithTimeout } from './support/assert-property';
import { assertDecodable } from './support/output-invariants';

const intactPackage = loadPackage() as ArrayBuffer;
const sections = readPackage(intactPackage);
const headerLength = Math.min(...Object.values(sections).map(({ byteOffset }) => byteOffset));
const regions = { header: { byteOffset: 0, byteLength: headerLength }, ...sections };

/** Changes every `stride`-th byte from `start`, since one byte in millions is rarely read. */
const corruption = fc.record({
  start: fc.oneof(fc.nat(200), fc.nat()),
  stride: fc.constantFrom(Infinity, 997, 61, 4, 1),
  operation: fc.constantFrom('flip', 'overwrite'),
  operand: fc.oneof(fc.constantFrom(0xff, 0), fc.nat(0xff)),
});

/** Reaches predictions, completions, typos, space slips, clitics, revision and undo. */
function typeWithPackage(dictionary: ArrayBuffer): Simulator {
  return runWithTimeout(() => {
    const api = createEmbeddedApi(openEngine);
    api.loadDictionary(dictionary);
    const simulator = new Simulator((options) => startEmbeddedKeyboard(api, options), {
      onEffect: assertDecodable,
    });
    new Typist(simulator).typeText('va rog multumsec cefaci da-mi-l si \b, gata');
    return simulator;
  });
}

it('types plain text and says so when the package is truncated', () => {
  assertProperty(
    10,
    fc.property(fc.nat(intactPackage.byteLength - 1), (length) => {
      const { text, scene } = typeWithPackage(intactPackage.slice(0, length));
      expect(text).toBe('va rog multumsec cefaci da-mi-l si, gata');
      expect(findElement(scene, 'bar-message')?.label).toBe('Suggestions unavailable');
    }),
  );
});

it.each(Object.entries(regions))(
  'keeps typing when %s is corrupt',
  (_, { byteOffset, byteLength }) => {
    assertProperty(
      5,
      fc.property(fc.noShrink(corruption), ({ start, stride, operation, operand }) => {
        const dictionary = intactPackage.slice(0);
        const bytes = new Uint8Array(dictionary, byteOffset, byteLength);
        for (let index = start % byteLength; index < byteLength; index += stride) {
          bytes[index] = operation === 'flip' ? bytes[index] ^ operand : operand;
        }
        expect(typeWithPackage(dictionary).text).toMatch(/, gata$/);
      }),
    );
  },
);
