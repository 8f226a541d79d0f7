import type { EmojiCategory } from '../emoji/categories';
import { createRect } from '../layout/geometry';
import type { Key } from '../layout/key';
import type { Layout } from '../layout/layout';
import type { Panel, SheetPage } from '../panel';
import type { Environment } from '../protocol/events';
import type { IconName } from '../protocol/scene';
import { createButton, type Face } from './key-elements';
import { CATEGORY_LABELS, LABELS, localize, SHEET_PAGE_LABELS } from './labels';
import { createText } from './list-items';
import type { Element } from './theme';

const CATEGORY_ICONS: Readonly<Record<EmojiCategory, IconName>> = {
  recent: 'clock',
  smileys: 'face.smiling',
  people: 'hand.raised',
  nature: 'pawprint',
  food: 'fork.knife',
  travel: 'car',
  activities: 'basketball',
  objects: 'lightbulb',
  symbols: 'heart',
  flags: 'flag',
};

const SEARCH_ICON_WIDTH = 38;

export function createPanelHeader(
  { barKeys }: Layout,
  panel: Panel,
  environment: Environment,
): Element[] {
  switch (panel.type) {
    case 'emoji':
      return barKeys.map((key) =>
        createButton(key, getCategoryFace(key, panel.category), environment),
      );
    case 'sheet':
      return barKeys.map((key) => createButton(key, getSheetFace(key, panel.page), environment));
    case 'search':
      return createSearchField(barKeys, panel.query, environment);
  }
}

function getCategoryFace(key: Key, selectedCategory: EmojiCategory): Face {
  const category = key.value as EmojiCategory;
  const isSelected = category === selectedCategory;
  const style = isSelected ? 'selectedBarIcon' : 'barIcon';
  return { style, icon: CATEGORY_ICONS[category], name: CATEGORY_LABELS[category], isSelected };
}

function getSheetFace({ kind, value }: Key, selectedPage: SheetPage): Face {
  if (kind === 'globe') return { style: 'barIcon', icon: 'globe', name: LABELS.nextKeyboard };
  if (kind === 'done') return { style: 'doneButton', name: LABELS.done };
  const isSelected = value === selectedPage;
  const style = isSelected ? 'selectedTab' : 'tab';
  return { style, name: SHEET_PAGE_LABELS[value as SheetPage], isSelected };
}

function createSearchField(
  [backKey, clearKey]: readonly Key[],
  query: string,
  environment: Environment,
): Element[] {
  const { x: clearX, y, width: clearWidth, height } = clearKey.frame;
  const fieldX = backKey.hitFrame.width;
  const textX = fieldX + SEARCH_ICON_WIDTH;
  const textFrame = createRect(textX, y, clearX - textX, height);
  const backFace: Face = { style: 'barIcon', icon: 'chevron.left', name: LABELS.backToEmoji };
  const clearFace: Face = { style: 'barIcon', icon: 'xmark.circle.fill', name: LABELS.clearSearch };
  const placeholder = localize(LABELS.searchEmoji, environment);
  return [
    createButton(backKey, backFace, environment),
    {
      id: 'search-field',
      frame: createRect(fieldX, y, clearX + clearWidth - fieldX, height),
      style: 'row',
    },
    {
      id: 'search-icon',
      frame: createRect(fieldX, y, SEARCH_ICON_WIDTH, height),
      style: 'barIcon',
      icon: 'magnifyingglass',
    },
    ...(query === ''
      ? [createText('search-query', textFrame, 'queryPlaceholder', placeholder)]
      : [
          createText('search-query', textFrame, 'query', query),
          createButton(clearKey, clearFace, environment),
        ]),
  ];
}
