import memoizeOne from 'memoize-one';
import type { Suggestions } from '../../contract/engine';
import type { Settings } from '../../contract/settings';
import { createCache } from '../cache';
import type { Key } from '../layout/key';
import { getLayout, type Layout } from '../layout/layout';
import { getTonePicker, type SheetPanel } from '../panel';
import type { Environment } from '../protocol/events';
import type { Rect, Scene, SceneList } from '../protocol/scene';
import type { KeyboardState } from '../state';
import { getShiftMode } from '../typing/shift';
import type { LearnedWords } from '../vocabulary/learned-words';
import { createEmojiGrid, createSearchResults, createTonePicker } from './emoji-elements';
import { createKeyElements, createTrackpadElements, type KeyDisplay } from './key-elements';
import { createLearnedWordRows } from './learned-word-rows';
import { createPopupElements, createPressElements } from './overlay-elements';
import { createPanelHeader } from './panel-headers';
import { createSettingsRows } from './settings-rows';
import { createSuggestionBar } from './suggestion-bar';
import { createTheme } from './theme';

type SceneSelector = (state: KeyboardState, suggestions: Suggestions | null) => Scene;

const EMPTY_PART: readonly never[] = [];

const getCachedDisplay = createCache<Environment, KeyDisplay>();
const getCachedKeys = createCache<Layout, Scene['keys']>();
const getCachedPress = createCache<Key, Scene['overlay']>();

/** The selector rebuilds only the parts of the scene whose inputs changed. */
export function createSceneSelector(): SceneSelector {
  const selectTheme = memoizeOne(createTheme);
  const selectSuggestionBar = memoizeOne(createSuggestionBar);
  const selectPanelHeader = memoizeOne(createPanelHeader);
  const selectEmojiGrid = memoizeOne(createEmojiGrid);
  const selectSearchResults = memoizeOne(createSearchResults);
  const selectSheetList = memoizeOne(createSheetList);
  const selectTonePicker = memoizeOne(createTonePicker);
  const selectPopupElements = memoizeOne(createPopupElements);
  const wrapList = memoizeOne((list: SceneList, isInteractive: boolean) => [
    { ...list, isInteractive },
  ]);

  function selectList(state: KeyboardState, frame: Rect): SceneList | null {
    const { panel, settings, environment } = state;
    const { skinTone } = settings;
    switch (panel?.type) {
      case 'emoji':
        return selectEmojiGrid(frame, panel.category, panel.recentEmoji, skinTone, environment);
      case 'search':
        return selectSearchResults(frame, panel.query, panel.recentEmoji, skinTone, environment);
      case 'sheet':
        return selectSheetList(frame, panel, settings, state.learnedWords, environment);
      case undefined:
        return null;
    }
  }

  function selectOverlay(
    state: KeyboardState,
    layout: Layout,
    display: KeyDisplay,
  ): Scene['overlay'] {
    const { gesture } = state;
    const tonePicker = getTonePicker(state.panel);
    if (tonePicker !== null) return selectTonePicker(tonePicker, gesture?.key, state.environment);
    if (gesture === null || gesture.type === 'trackpad') return EMPTY_PART;
    if (gesture.type === 'popup') return selectPopupElements(gesture, display);
    const { key } = gesture;
    return getCachedPress(key, display, () => createPressElements(key, layout, display));
  }

  return (state, suggestions) => {
    const { panel, environment } = state;
    const layout = getLayout(state);
    const display = getDisplay(state);
    const list = selectList(state, layout.listFrame);
    return {
      surface: layout.surface,
      theme: selectTheme(environment, state.settings.theme),
      bar:
        panel === null
          ? selectSuggestionBar(layout, suggestions, environment)
          : selectPanelHeader(layout, panel, environment),
      keys: selectKeys(state, layout, display),
      lists: list === null ? EMPTY_PART : wrapList(list, getTonePicker(panel) === null),
      overlay: selectOverlay(state, layout, display),
    };
  };
}

function selectKeys(state: KeyboardState, layout: Layout, display: KeyDisplay): Scene['keys'] {
  if (state.gesture?.type === 'trackpad') {
    return getCachedKeys(layout, 'trackpad', () => createTrackpadElements(layout.keys));
  }
  return getCachedKeys(layout, display, () => createKeyElements(layout.keys, display));
}

function getDisplay({ environment, panel, shift, field }: KeyboardState): KeyDisplay {
  const isSearching = panel?.type === 'search';
  const shiftMode = isSearching ? 'off' : getShiftMode(shift);
  const returnKey = isSearching ? 'done' : field.returnKey;
  return getCachedDisplay(environment, `${shiftMode} ${returnKey}`, () => ({
    environment,
    shiftMode,
    returnKey,
  }));
}

function createSheetList(
  frame: Rect,
  sheet: SheetPanel,
  settings: Settings,
  learnedWords: LearnedWords,
  environment: Environment,
): SceneList {
  const items =
    sheet.page === 'settings'
      ? createSettingsRows(frame.width, settings, environment)
      : createLearnedWordRows(frame.width, learnedWords, sheet, environment);
  const id = `sheet-${sheet.page}-${sheet.wordPageIndex}`;
  return { id, frame, axis: 'vertical', isInteractive: true, items };
}
