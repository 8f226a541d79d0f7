import { InputError } from '../command';
import { readLineBatches } from './read-lines';

/**
 * Calls `onRow` for each non-blank row of a tab-separated file. An InputError thrown by `onRow`
 * is rethrown with the file and line number.
 */
export async function readRows(
  filePath: string,
  onRow: (fields: string[]) => void,
  onRead?: (byteCount: number) => void,
): Promise<void> {
  let lineNumber = 0;
  for await (const lines of readLineBatches(filePath, onRead)) {
    try {
      for (const line of lines) {
        lineNumber++;
        const fields = splitFields(line);
        if (fields.length > 0) onRow(fields);
      }
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      throw new InputError(`${filePath}:${lineNumber}: ${error.message}`);
    }
  }
}

/** Drops the empty trailing cells and the quoting that spreadsheets add. */
function splitFields(line: string): string[] {
  const fields = line.split('\t').map((field) => unquoteField(field.trim()));
  while (fields.at(-1) === '') fields.pop();
  return fields;
}

function unquoteField(field: string): string {
  return /^"([^"]|"")*"$/.test(field) ? field.slice(1, -1).replaceAll('""', '"') : field;
}
