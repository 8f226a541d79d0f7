/** A record is a JSON header line, then one entry a line, so damage costs only its own line. */

import { createObjectGuard, isFiniteNumber } from '../../contract/guards';

interface Header {
  readonly schemaVersion: number;
}

interface ParsedRecord {
  /** Null when the header is damaged. */
  readonly schemaVersion: number | null;
  readonly lines: readonly string[];
}

const isHeader = createObjectGuard<Header>({ schemaVersion: isFiniteNumber });

export function formatRecord(schemaVersion: number, lines: readonly string[]): string {
  const header: Header = { schemaVersion };
  return `${JSON.stringify(header)}\n${lines.join('\n')}`;
}

export function parseRecord(text: string): ParsedRecord {
  const lines = text.trim().split('\n');
  const header = parseJsonLine(lines[0]);
  return isHeader(header)
    ? { schemaVersion: header.schemaVersion, lines: lines.slice(1) }
    : { schemaVersion: null, lines };
}

/** Returns undefined for a line that is not JSON. */
export function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}
