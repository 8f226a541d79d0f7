import { capitalize, getCasing } from '../../romanian/casing';
import { isAddress } from '../../romanian/literals';
import { isWord } from '../../romanian/words';
import type { LexiconEntry } from '../protocol/events';
import { sanitizeText } from '../text/sanitize-text';
import { createWordIndex, findRow, formatRow, type WordIndex } from './word-index';

/** The phone's contact names and text replacements. They are kept in memory only. */
export interface SystemLexicon {
  readonly contactNames: WordIndex;
  /** By lower-case shortcut. */
  readonly expansions: ReadonlyMap<string, string>;
}

export const EMPTY_SYSTEM_LEXICON: SystemLexicon = { contactNames: [], expansions: new Map() };

export function createSystemLexicon(entries: readonly LexiconEntry[]): SystemLexicon {
  const names: string[] = [];
  const expansions = new Map<string, string>();
  for (const { userInput, documentText } of entries) {
    const text = sanitizeText(documentText);
    const shortcut = (userInput === documentText ? text : sanitizeText(userInput)).toLowerCase();
    if (shortcut === text.toLowerCase()) {
      for (const form of text.split(' ').filter(isWord)) names.push(formatRow(form));
    } else if (shortcut !== '' && text !== '') {
      expansions.set(shortcut, text);
    }
  }
  return { contactNames: createWordIndex(names), expansions };
}

/** A capitalized shortcut capitalizes its expansion, unless that starts with an address. */
export function findExpansion(lexicon: SystemLexicon, shortcut: string): string | undefined {
  const expansion = lexicon.expansions.get(shortcut.toLowerCase());
  if (expansion === undefined || getCasing(shortcut) === 'lower') return expansion;
  return isAddress(expansion.split(' ', 1)[0]) ? expansion : capitalize(expansion);
}

export function isInSystemLexicon(lexicon: SystemLexicon, word: string): boolean {
  return (
    lexicon.expansions.has(word.toLowerCase()) || findRow(lexicon.contactNames, word) !== undefined
  );
}
