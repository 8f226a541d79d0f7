import memoizeOne from 'memoize-one';
import type { Suggestions } from '../../contract/engine';
import type { Settings } from '../../contract/settings';
import { createCache } from '../cache';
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
import { createGestureElements } from './overlay-elements';
import { createPanelHeader } from './panel-headers';
import { createSettingsRows } from './settings-rows';
import { createSuggestionBar } from './suggestion-bar';
import { createTheme } from './theme';

type SceneSelector = (state: KeyboardState, suggestions: Suggestions | null) => Scene;

const EMPTY_PART: readonly never[] = [];

const getCachedDisplay = createCache<Environment, KeyDisplay>();
const getCachedKeys = createCache<Layout, Scene['keys']>();

/** The selector rebuilds only the parts of the scene whose inputs changed. */
export function createSceneSelector(): SceneSelector {
  const selectTheme = memoizeOne(createTheme);
  const selectSuggestionBar = memoizeOne(createSuggestionBar);
  const selectPanelHeader = memoizeOne(createPanelHeader);
  const selectEmojiGrid = memoizeOne(createEmojiGrid);
  const selectSearchResults = memoizeOne(createSearchResults);
  const selectSheetList = memoizeOne(createSheetList);
  const selectTonePicker = memoizeOne(createTonePicker);
  const selectGestureElements = memoizeOne(createGestureElements);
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

  function selectOverlay(state: KeyboardState, layout: Layout): Scene['overlay'] {
    const { gesture } = state;
    const tonePicker = getTonePicker(state.panel);
    if (tonePicker !== null) return selectTonePicker(tonePicker, gesture?.key, state.environment);
    if (gesture === null || gesture.type === 'trackpad') return EMPTY_PART;
    return selectGestureElements(gesture, layout.barKeys.includes(gesture.key), getDisplay(state));
  }

  return (state, suggestions) => {
    const { panel, environment } = state;
    const layout = getLayout(state);
    const list = selectList(state, layout.listFrame);
    return {
      surface: layout.surface,
      theme: selectTheme(environment, state.settings.theme),
      bar:
        panel === null
          ? selectSuggestionBar(layout, suggestions, environment)
          : selectPanelHeader(layout, panel, environment),
      keys: selectKeys(state, layout),
      lists: list === null ? EMPTY_PART : wrapList(list, getTonePicker(panel) === null),
      overlay: selectOverlay(state, layout),
    };
  };
}

function selectKeys(state: KeyboardState, layout: Layout): Scene['keys'] {
  if (state.gesture?.type === 'trackpad') {
    return getCachedKeys(layout, 'trackpad', () => createTrackpadElements(layout.keys));
  }
  const display = getDisplay(state);
  return getCachedKeys(layout, getDisplayKey(display), () =>
    createKeyElements(layout.keys, display),
  );
}

function getDisplay({ environment, panel, shift, field }: KeyboardState): KeyDisplay {
  const display: KeyDisplay =
    panel?.type === 'search'
      ? { environment, shiftMode: 'off', returnKey: 'done' }
      : { environment, shiftMode: getShiftMode(shift), returnKey: field.returnKey };
  return getCachedDisplay(environment, getDisplayKey(display), () => display);
}

function getDisplayKey({ shiftMode, returnKey }: KeyDisplay): string {
  return `${shiftMode} ${returnKey}`;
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
  return { id: `sheet-${sheet.page}`, frame, axis: 'vertical', isInteractive: true, items };
}
