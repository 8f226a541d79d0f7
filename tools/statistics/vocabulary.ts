import { MARKERS, SENTENCE_BOUNDARY } from '../../src/romanian/tokenizer';
import { showsOwnCase } from '../corpus/read-tokens';

/** The markers have the first ids, and words follow UNKNOWN_ID. */
export const SENTENCE_BOUNDARY_ID = MARKERS.indexOf(SENTENCE_BOUNDARY);
export const UNKNOWN_ID = MARKERS.length;
export const FIRST_WORD_ID = UNKNOWN_ID + 1;

/** Numbers the tokens that n-grams consist of. */
export class Vocabulary {
  /** The token of each id. */
  readonly forms: string[] = [];
  private readonly idsByForm = new Map<string, number>();
  private readonly idsByLowerCaseForm = new Map<string, number>();

  /** Of words that differ only in case, the first is assumed where the case shows nothing. */
  constructor(words: readonly string[]) {
    for (const form of [...MARKERS, '<unknown>', ...words]) this.addWord(form);
  }

  findId(form: string): number | undefined {
    return this.idsByForm.get(form);
  }

  /** Returns the id of `form`, which is added if it is new. */
  addWord(form: string): number {
    const existingId = this.findId(form);
    if (existingId !== undefined) return existingId;
    const id = this.forms.push(form) - 1;
    this.idsByForm.set(form, id);
    const lowerCaseForm = form.toLowerCase();
    if (!this.idsByLowerCaseForm.has(lowerCaseForm)) this.idsByLowerCaseForm.set(lowerCaseForm, id);
    return id;
  }

  encodeTokens(tokens: readonly string[]): number[] {
    return tokens.map((token, index) => {
      const exactId = showsOwnCase(tokens, index) ? this.findId(token) : undefined;
      return exactId ?? this.idsByLowerCaseForm.get(token.toLowerCase()) ?? UNKNOWN_ID;
    });
  }
}
