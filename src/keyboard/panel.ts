import type { EmojiCategory } from './emoji/categories';
import type { RecentEmoji } from './emoji/recent-emoji';
import type { Popup } from './layout/popup';

/** What is shown instead of the suggestion bar and the current layer. */
export type Panel = EmojiPanel | SearchPanel | SheetPanel;

interface EmojiPanel {
  readonly type: 'emoji';
  readonly category: EmojiCategory;
  /** A copy from when the category was opened, so that cells do not move under the finger. */
  readonly recentEmoji: readonly RecentEmoji[];
  readonly tonePicker: Popup | null;
}

/** Emoji search. The keys stay, and type into `query`. */
interface SearchPanel {
  readonly type: 'search';
  readonly query: string;
  /** A copy from when the search began. */
  readonly recentEmoji: readonly RecentEmoji[];
}

export const SHEET_PAGES = ['settings', 'learnedWords'] as const;
export type SheetPage = (typeof SHEET_PAGES)[number];

export interface SheetPanel {
  readonly type: 'sheet';
  readonly page: SheetPage;
  readonly wordPageIndex: number;
  readonly isConfirmingForget: boolean;
}

export function getTonePicker(panel: Panel | null): Popup | null {
  return panel?.type === 'emoji' ? panel.tonePicker : null;
}

export function closeTonePicker(panel: Panel | null): Panel | null {
  return panel?.type === 'emoji' && panel.tonePicker ? { ...panel, tonePicker: null } : panel;
}
