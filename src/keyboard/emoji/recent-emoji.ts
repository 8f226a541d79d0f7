import type { SkinTone } from '../../contract/settings';
import type { EmojiCatalog, TonedEmoji } from './catalog';

export interface RecentEmoji {
  /** Without a skin tone modifier. */
  readonly emoji: string;
  readonly skinTone?: SkinTone;
  readonly lastUsed: number;
}

export const MAX_RECENT_EMOJI = 30;

/** Returns the list with the emoji first, in place of any earlier use in whatever tone. */
export function addRecentEmoji(
  recentEmoji: readonly RecentEmoji[],
  { emoji, skinTone }: TonedEmoji,
  time: number,
): readonly RecentEmoji[] {
  const entry = { emoji: emoji.text, skinTone: skinTone || undefined, lastUsed: time };
  const otherEntries = recentEmoji.filter((other) => other.emoji !== emoji.text);
  return [entry, ...otherEntries].slice(0, MAX_RECENT_EMOJI);
}

/** Skips repeated entries, and those that the catalog lacks. */
export function resolveRecentEmoji(
  catalog: EmojiCatalog,
  recentEmoji: readonly RecentEmoji[],
): TonedEmoji[] {
  return recentEmoji.flatMap((entry, index) => {
    const emoji = catalog.byText.get(entry.emoji);
    const isFirstUse = recentEmoji.findIndex((other) => other.emoji === entry.emoji) === index;
    return emoji !== undefined && isFirstUse ? [{ emoji, skinTone: entry.skinTone ?? 0 }] : [];
  });
}
