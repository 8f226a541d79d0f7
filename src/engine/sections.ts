/*
 * A binary container of little-endian typed arrays that is read in place.
 *
 *   header    uint32: signature, version, then each section's length in bytes
 *   sections  in the layout's order, each at a multiple of 8 bytes
 */

interface ArrayType {
  readonly BYTES_PER_ELEMENT: number;
  readonly prototype: ArrayBufferView;
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): ArrayBufferView;
}

export type SectionTypes = Readonly<Record<string, ArrayType>>;

export type Sections<Types extends SectionTypes> = {
  readonly [Name in keyof Types]: Types[Name]['prototype'];
};

export interface SectionLayout<Types extends SectionTypes> {
  /** Names the container in error messages. */
  readonly description: string;
  readonly signature: number;
  readonly version: number;
  readonly types: Types;
}

const ALIGNMENT = 8;
const HEADER_FIELD_COUNT = 2;

export function writeSections<Types extends SectionTypes>(
  layout: SectionLayout<Types>,
  sections: Sections<Types>,
): Uint8Array<ArrayBuffer> {
  const views = Object.keys(layout.types).map((name) => sections[name]);
  const header = Uint32Array.of(
    layout.signature,
    layout.version,
    ...views.map((view) => view.byteLength),
  );
  const parts = [header, ...views];
  const bytes = new Uint8Array(
    parts.reduce((total, part) => total + alignLength(part.byteLength), 0),
  );
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of parts) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += alignLength(byteLength);
  }
  return bytes;
}

/** Returns views into `bytes`. Throws if the signature, the version or a length is wrong. */
export function readSections<Types extends SectionTypes>(
  layout: SectionLayout<Types>,
  bytes: Uint8Array,
): Sections<Types> {
  const assertValid = (isValid: boolean, reason: string): void => {
    if (!isValid) throw new Error(`Invalid ${layout.description}: ${reason}`);
  };
  const types = Object.entries(layout.types);
  const headerLength = HEADER_FIELD_COUNT + types.length;
  let offset = alignLength(headerLength * Uint32Array.BYTES_PER_ELEMENT);
  assertValid(bytes.byteOffset % ALIGNMENT === 0, `byte offset ${bytes.byteOffset} is not aligned`);
  assertValid(offset <= bytes.length, `the header is truncated at ${bytes.length} bytes`);

  const [signature, version, ...byteLengths] = new Uint32Array(
    bytes.buffer,
    bytes.byteOffset,
    headerLength,
  );
  assertValid(signature === layout.signature, 'wrong signature');
  assertValid(
    version === layout.version,
    `expected format version ${layout.version}, found ${version}`,
  );

  const sections = types.map(([name, Type], index) => {
    const start = bytes.byteOffset + offset;
    const length = byteLengths[index] / Type.BYTES_PER_ELEMENT;
    offset += alignLength(byteLengths[index]);
    assertValid(offset <= bytes.length && Number.isInteger(length), `section ${name} is truncated`);
    return [name, new Type(bytes.buffer, start, length)];
  });
  assertValid(offset === bytes.length, `expected ${offset} bytes, found ${bytes.length}`);
  return Object.fromEntries(sections) as Sections<Types>;
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / ALIGNMENT) * ALIGNMENT;
}
