/** A record is JSON Lines: a header, then one entry a line, so damage costs only its own line. */

import { createObjectGuard, isFiniteNumber } from '../../contract/guards';

interface Header {
  readonly schemaVersion: number;
}

export interface ParsedLines {
  /** Null when the header is damaged. */
  readonly schemaVersion: number | null;
  /** Unvalidated. A line that is not JSON gives undefined. */
  readonly entries: readonly unknown[];
}

const isHeader = createObjectGuard<Header>({ schemaVersion: isFiniteNumber });

export function formatLines(schemaVersion: number, entries: readonly unknown[]): string {
  const header: Header = { schemaVersion };
  return `${[header, ...entries].map((value) => JSON.stringify(value)).join('\n')}\n`;
}

export function parseLines(text: string): ParsedLines {
  const values = text.trim().split('\n').map(parseLine);
  const [header] = values;
  return isHeader(header)
    ? { schemaVersion: header.schemaVersion, entries: values.slice(1) }
    : { schemaVersion: null, entries: values };
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}
