import fc from 'fast-check';

/** Any code points, mixed with the delimiters of the formats, cedillas and lone surrogates. */
export const junkText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'asi -\'\t\n\r\0"\\{}[],:019', '\u015f', '\u0327', '\ud83d', '\udc4d', 'İ'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

interface Splice {
  /** Taken modulo the text's length. */
  readonly index: number;
  readonly removedCount: number;
  readonly insertedText: string;
}

/** An infinite `removedCount` truncates the text. */
export const splice = fc.record<Splice>({
  index: fc.nat(10_000),
  removedCount: fc.oneof(fc.nat(3), fc.nat(40), fc.constant(Infinity)),
  insertedText: junkText,
});

export function applySplice(text: string, { index, removedCount, insertedText }: Splice): string {
  const start = index % (text.length + 1);
  return text.slice(0, start) + insertedText + text.slice(start + removedCount);
}
