import fc from 'fast-check';
import { stripDiacritics } from '../../../src/romanian/letters';
import { readHeldOutSentences } from '../../../tools/eval/read-sentences';

/** Each takes its own path through the keyboard or the engine. */
const EDGE_CASE_PHRASES = [
  ...['si', 'in', 'ca', 'sa', 'fata', 'a', 'sfârsit', 'Țăranu', 'taranu', 'bucuresti'],
  ...['va rog', 'la scoala mea', 'aceasta problema', 'mie dor', 'ei sau certat'],
  ...['intr-o', 'da-mi-l', 'nam', 'sa-', "'asa'", "las'", 'a--a', '„asa', '(daca'],
  ...['multumsec', 'cefaci', 'nubstiu', 'qzxv', 'qzxv qzxv', 'daaa', 'iPhone', 'MAINE'],
  ...[
    'stefan.tanase@example.org',
    'stiri.',
    'si:',
    'si/sau',
    'https://si.example',
    'cefaci.r',
    'Sedinta.PDF',
    'sedinta(1).pdf',
    'si=))',
    'stefan+si@',
    '#vacanta',
    '2-lea',
    'nr.',
  ],
  ...['omw', '@@', 'adr', 'constructor', '__proto__', 'café', 'straße', 'İi', 'a'.repeat(41)],
];

const PASTED_FRAGMENTS = [
  ...['\u015fi', '\u0162ara', 's\u0327i', 's\u0326i', 'fata\u0306', '\u0301', 'мир', '中'],
  ...['👍🏽', '👨‍👩‍👧', '🇷🇴', '🇷', '❤️', '\u200d', '\r\n', '\t', '\u00a0', '\0'],
];

const heldOutSentences = (await readHeldOutSentences()).map((sentence) =>
  stripDiacritics(sentence).split(' '),
);

const corpusPhrase = fc
  .tuple(fc.nat(heldOutSentences.length - 1), fc.nat(20), fc.integer({ min: 1, max: 3 }))
  .map(([sentenceIndex, wordIndex, wordCount]) => {
    const words = heldOutSentences[sentenceIndex];
    return words
      .slice(wordIndex % words.length)
      .slice(0, wordCount)
      .join(' ');
  });

export const phrase = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_CASE_PHRASES) },
  { weight: 3, arbitrary: corpusPhrase },
  { weight: 1, arbitrary: fc.stringMatching(/^[a-zăîșA-C'-]{1,8}$/) },
);

export const separator = fc.oneof(fc.constant(' '), fc.constantFrom(...'.,?!:;)”…\n'));

const shortText = fc
  .array(fc.oneof(phrase, separator, fc.constantFrom(...PASTED_FRAGMENTS)), { maxLength: 6 })
  .map((fragments) => fragments.join(''));

// Longer than a snapshot. It does not repeat: in periodic text, a late snapshot looks current.
const longText = heldOutSentences.slice(0, 10).flat().join(' ');

export const fieldText = fc.oneof(
  { weight: 5, arbitrary: shortText },
  { weight: 1, arbitrary: shortText.map((text) => text + longText + text) },
);
