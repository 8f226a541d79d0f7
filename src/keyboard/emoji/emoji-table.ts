/** The generated emoji data is tab-separated text, which costs nothing until it is parsed. */

import type { LocalizedText } from '../../contract/language';
import { normalizeLetters } from '../../romanian/letters';
import { foldWord } from '../../romanian/words';
import type { EmojiGroup } from './categories';

export interface Emoji {
  readonly text: string;
  readonly group: EmojiGroup;
  /** The Unicode Emoji version that introduced it. */
  readonly version: number;
  /** The variant with skin tone 1, or the empty string. The others differ only in the modifier. */
  readonly lightVariant: string;
  readonly variantVersion: number;
  readonly name: LocalizedText;
  /** The search terms of both names, then `|`, then further ones. Spaces surround each. */
  readonly keywords: string;
}

export function formatEmojiTable(emojiList: readonly Emoji[]): string[] {
  return emojiList.map(({ text, group, version, lightVariant, variantVersion, name, keywords }) =>
    [text, group, version, lightVariant, variantVersion, name.ro, name.en, keywords].join('\t'),
  );
}

export function parseEmojiTable(rows: readonly string[]): Emoji[] {
  return rows.map((row) => {
    const [text, group, version, lightVariant, variantVersion, ro, en, keywords] = row.split('\t');
    return {
      text,
      group: group as EmojiGroup,
      version: Number(version),
      lightVariant,
      variantVersion: Number(variantVersion),
      name: { ro, en },
      keywords,
    };
  });
}

export const NAME_TERMS_END = '|';

export function formatKeywords(name: LocalizedText, tags: readonly string[]): string {
  const nameTerms = splitSearchTerms(`${name.ro} ${name.en}`);
  const terms = new Set([...nameTerms, NAME_TERMS_END, ...splitSearchTerms(tags.join(' '))]);
  return ` ${[...terms].join(' ')} `;
}

export function splitSearchTerms(text: string): string[] {
  return foldWord(normalizeLetters(text)).match(/[a-z\dß-ɏ]+/g) ?? [];
}
