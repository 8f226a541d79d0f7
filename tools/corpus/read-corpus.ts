import { normalizeLetters } from '../../src/romanian/letters';
import { InputError } from '../command';
import { readLineBatches } from './read-lines';

export interface Sentence {
  readonly id: string;
  /** Composed, with comma-below letters. */
  readonly text: string;
}

const ROMANIAN_LANGUAGE = /^(ro|ron|rum)([-_]\w+)?$/i;
const LANGUAGE_CODE = /^[a-z]{2,3}([-_]\w+)?$/i;
const LANGUAGE_HEADER = /^(lang|limb)/i;

/**
 * Calls `onSentence` for each Romanian row of a tab-separated file of id, language and text.
 * Skips blank rows, header rows and other languages; throws an InputError for any other row.
 */
export async function readCorpus(
  filePath: string,
  onSentence: (sentence: Sentence) => void,
  onRead?: (byteCount: number) => void,
): Promise<void> {
  let lineNumber = 0;
  const createError = (reason: string): InputError =>
    new InputError(`${filePath}:${lineNumber}: ${reason}`);

  for await (const lines of readLineBatches(filePath, onRead)) {
    for (const line of lines) {
      lineNumber++;
      const fields = splitFields(line);
      if (fields.length === 0) continue;
      if (fields.length !== 3) {
        throw createError(
          `expected 3 tab-separated fields (id, language, text), found ${fields.length}`,
        );
      }
      const [id, language, text] = fields;
      if (LANGUAGE_HEADER.test(language)) continue;
      if (!LANGUAGE_CODE.test(language)) {
        throw createError(`expected a language code such as "ron" in field 2, found "${language}"`);
      }
      if (id === '') throw createError('the id in field 1 is empty');
      if (ROMANIAN_LANGUAGE.test(language)) onSentence({ id, text: normalizeLetters(text) });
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
