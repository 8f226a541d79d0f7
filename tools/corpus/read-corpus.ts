import { normalizeLetters } from '../../src/romanian/letters';
import { InputError } from '../command';
import { readRows } from './read-rows';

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
  const handleRow = (fields: string[]): void => {
    if (fields.length !== 3) {
      throw new InputError(
        `expected 3 tab-separated fields (id, language, text), found ${fields.length}`,
      );
    }
    const [id, language, text] = fields;
    if (LANGUAGE_HEADER.test(language)) return;
    if (!LANGUAGE_CODE.test(language)) {
      throw new InputError(
        `expected a language code such as "ron" in field 2, found "${language}"`,
      );
    }
    if (id === '') throw new InputError('the id in field 1 is empty');
    if (ROMANIAN_LANGUAGE.test(language)) onSentence({ id, text: normalizeLetters(text) });
  };
  await readRows(filePath, handleRow, onRead);
}

/** The fixed tenth of the project's corpus that no training step reads. */
export function isHeldOut(sentence: Sentence): boolean {
  return Number(sentence.id) % 10 === 0;
}
