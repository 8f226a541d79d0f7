import type { RecordName } from '../../src/keyboard';
import { CODECS } from '../../src/keyboard/storage/codecs';
import { formatRecord } from '../../src/keyboard/storage/record-format';
import { formatWordRow } from '../../src/keyboard/vocabulary/learned-words';
import type { SimulatorOptions } from './simulator';

/** Returns the simulator's `records` option for one stored record with the given lines. */
export function createRecord(
  name: RecordName,
  lines: readonly string[],
): SimulatorOptions['records'] {
  return { [name]: { status: 'present', value: formatRecord(CODECS[name].schemaVersion, lines) } };
}

/** Returns the line that stores `form` as a learned word. */
export function formatWordEntry(form: string, lastUsed = 0): string {
  return formatWordRow({ form, createdAt: lastUsed, lastUsed, count: 2 });
}
