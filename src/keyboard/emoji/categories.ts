/** Unicode's emoji groups, in their standard order. */
const EMOJI_GROUPS = [
  'smileys',
  'people',
  'nature',
  'food',
  'travel',
  'activities',
  'objects',
  'symbols',
  'flags',
] as const;
export type EmojiGroup = (typeof EMOJI_GROUPS)[number];

export const EMOJI_CATEGORIES = ['recent', ...EMOJI_GROUPS] as const;
export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];
