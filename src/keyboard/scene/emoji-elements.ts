import { selectLanguage, type Language } from '../../contract/language';
import { SKIN_TONE_SETTING, type SkinTone } from '../../contract/settings';
import { createAction } from '../command';
import { formatEmoji, getEmojiCatalog, hasSkinTones, type TonedEmoji } from '../emoji/catalog';
import type { EmojiCategory } from '../emoji/categories';
import { resolveRecentEmoji, type RecentEmoji } from '../emoji/recent-emoji';
import { searchEmoji } from '../emoji/search';
import { createRect } from '../layout/geometry';
import type { Key } from '../layout/key';
import { getMetrics } from '../layout/metrics';
import type { Popup } from '../layout/popup';
import type { Environment } from '../protocol/events';
import type { ListItem, Rect, SceneList } from '../protocol/scene';
import { createButton } from './key-elements';
import { CATEGORY_LABELS, LABELS, localize } from './labels';
import { createText, createTextItem } from './list-items';
import { createHighlight } from './overlay-elements';
import type { Element } from './theme';

const HEADER_HEIGHT = 22;

/** One category at a time, which bounds the glyphs that iOS caches and the size of the scene. */
export function createEmojiGrid(
  frame: Rect,
  category: EmojiCategory,
  recentEmoji: readonly RecentEmoji[],
  skinTone: SkinTone,
  environment: Environment,
): SceneList {
  const catalog = getEmojiCatalog(environment.emojiVersion);
  const cells =
    category === 'recent'
      ? resolveRecentEmoji(catalog, recentEmoji)
      : catalog.all.filter(({ group }) => group === category).map((emoji) => ({ emoji, skinTone }));

  const { width } = frame;
  const title = localize(CATEGORY_LABELS[category], environment);
  const items = [
    createTextItem('category-title', { width, height: HEADER_HEIGHT }, 'listHeader', title),
    ...createGridRows(cells, width, environment),
  ];
  if (cells.length === 0) {
    const size = { width, height: frame.height - 2 * HEADER_HEIGHT };
    items.push(
      createTextItem('empty', size, 'message', localize(LABELS.noRecentEmoji, environment)),
    );
  }
  return { id: `emoji-${category}`, frame, axis: 'vertical', isInteractive: true, items };
}

/** An empty query shows the recent emoji. */
export function createSearchResults(
  frame: Rect,
  query: string,
  recentEmoji: readonly RecentEmoji[],
  skinTone: SkinTone,
  environment: Environment,
): SceneList {
  const catalog = getEmojiCatalog(environment.emojiVersion);
  const cells =
    query === ''
      ? resolveRecentEmoji(catalog, recentEmoji)
      : searchEmoji(catalog, query).map((emoji) => ({ emoji, skinTone }));

  const language = selectLanguage(environment.locale);
  const cellFrame = createRect(0, 0, getMetrics(environment).emojiCellSize, frame.height);
  const items = cells.map((cell): ListItem => ({
    id: cell.emoji.text,
    length: cellFrame.width,
    elements: [createEmojiCell(cell, cellFrame, language)],
  }));
  if (query !== '' && cells.length === 0) {
    const messageFrame = { ...frame, x: 0, y: 0 };
    const message = createText('empty', messageFrame, 'message', LABELS.noEmojiFound[language]);
    items.push({ id: message.id, length: frame.width, elements: [message] });
  }
  return { id: `search-${query}`, frame, axis: 'horizontal', isInteractive: true, items };
}

export function createTonePicker(
  { frame, options }: Popup,
  pressedKey: Key | undefined,
  environment: Environment,
): Element[] {
  return [
    { id: 'popup', frame, style: 'popup' },
    ...(pressedKey === undefined ? [] : [createHighlight(pressedKey)]),
    ...options.map((option, skinTone) => {
      const name = SKIN_TONE_SETTING.options[skinTone].label;
      return createButton(option, { style: 'toneOption', label: option.value, name }, environment);
    }),
  ];
}

function createGridRows(
  cells: readonly TonedEmoji[],
  width: number,
  environment: Environment,
): ListItem[] {
  const language = selectLanguage(environment.locale);
  const { emojiCellSize } = getMetrics(environment);
  const columnCount = Math.floor(width / emojiCellSize);
  const cellWidth = width / columnCount;
  const cellFrames = Array.from({ length: columnCount }, (_, column) =>
    createRect(column * cellWidth, 0, cellWidth, emojiCellSize),
  );
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, row) => ({
    id: `row-${row}`,
    length: emojiCellSize,
    elements: cells
      .slice(row * columnCount, (row + 1) * columnCount)
      .map((cell, column) => createEmojiCell(cell, cellFrames[column], language)),
  }));
}

function createEmojiCell(cell: TonedEmoji, frame: Rect, language: Language): Element {
  const { emoji } = cell;
  const label = formatEmoji(cell);
  const longPressAction = hasSkinTones(emoji)
    ? createAction('showTonePicker', emoji.text)
    : undefined;
  return {
    id: `emoji-${emoji.text}`,
    frame,
    style: 'emoji',
    label,
    action: createAction('insertEmoji', label),
    longPressAction,
    accessibility: {
      role: 'button',
      label: emoji.name[language],
      customActions: longPressAction
        ? [{ label: SKIN_TONE_SETTING.label[language], action: longPressAction }]
        : undefined,
    },
  };
}
