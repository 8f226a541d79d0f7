import memoizeOne from 'memoize-one';
import type { SkinTone } from '../../contract/settings';
import { parseEmojiTable, type Emoji } from './emoji-table';
import { getEmojiTable } from './generated/emoji-data';
import { getSkinTone, replaceSkinTone } from './skin-tones';

export interface EmojiCatalog {
  /** In Unicode's order. */
  readonly all: readonly Emoji[];
  /** By `text` and by `lightVariant`. */
  readonly byText: ReadonlyMap<string, Emoji>;
}

export interface TonedEmoji {
  readonly emoji: Emoji;
  readonly skinTone: SkinTone;
}

/** Returns the emoji and variants that a font of `emojiVersion` draws. Parsed on first use. */
export const getEmojiCatalog = memoizeOne((emojiVersion: number): EmojiCatalog => {
  const all = parseEmojiTable(getEmojiTable())
    .filter((emoji) => emoji.version <= emojiVersion)
    .map((emoji) =>
      emoji.variantVersion <= emojiVersion ? emoji : { ...emoji, lightVariant: '' },
    );
  const byText = new Map<string, Emoji>();
  for (const emoji of all) {
    byText.set(emoji.text, emoji);
    if (hasSkinTones(emoji)) byText.set(emoji.lightVariant, emoji);
  }
  return { all, byText };
});

export function hasSkinTones(emoji: Emoji): boolean {
  return emoji.lightVariant !== '';
}

export function formatEmoji({ emoji, skinTone }: TonedEmoji): string {
  if (skinTone === 0 || !hasSkinTones(emoji)) return emoji.text;
  return replaceSkinTone(emoji.lightVariant, 1, skinTone);
}

export function parseEmoji(catalog: EmojiCatalog, text: string): TonedEmoji | null {
  const skinTone = getSkinTone(text);
  const emoji = catalog.byText.get(skinTone === 0 ? text : replaceSkinTone(text, skinTone, 1));
  // A sequence with two different tones also reduces to the light variant.
  return emoji && formatEmoji({ emoji, skinTone }) === text ? { emoji, skinTone } : null;
}
