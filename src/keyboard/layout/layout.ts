import { createCache } from '../cache';
import { EMOJI_CATEGORIES } from '../emoji/categories';
import { SHEET_PAGES, type SheetPage } from '../panel';
import type { Environment } from '../protocol/events';
import type { Rect, Surface } from '../protocol/scene';
import type { KeyboardState } from '../state';
import { createRect } from './geometry';
import { defineKey, layOutRow, sumWidths, type Key } from './key';
import { BOTTOM_PADDING, getMetrics, ROW_COUNT, type Metrics } from './metrics';
import { defineGlobeKeys, defineRows, type RowOptions } from './rows';

/** The geometry of one layer or panel. Touches and the scene both read it. */
export interface Layout {
  readonly surface: Surface;
  /** The touch targets of the suggestion bar or of a panel's header. */
  readonly barKeys: readonly Key[];
  readonly keys: readonly Key[];
  /** Where a panel's list goes. It has no area in a layer. */
  readonly listFrame: Rect;
}

interface LayoutParts extends Omit<Layout, 'surface'> {
  readonly height: number;
}

const BAR_GAPS = { gapX: 6, gapY: 8 };
// In proportion to the lengths of their labels.
const TAB_SHARES: Readonly<Record<SheetPage, number>> = { settings: 0.37, learnedWords: 0.63 };
// In points.
const BAR_BUTTON_WIDTH = 44;
const DONE_BUTTON_WIDTH = 72;
const MAX_TABS_WIDTH = 320;
const MAX_SHEET_WIDTH = 640;
const WIDE_QUERY_WIDTH = 280;

const LAYOUT_BUILDERS = {
  layer: layOutLayer,
  emoji: layOutEmojiPanel,
  search: layOutSearchPanel,
  sheet: layOutSheet,
};

const getCachedLayout = createCache<Environment, Layout>();
const getCachedSurface = createCache<Environment, Surface>();

export function getLayout({ environment, panel, layer, field }: KeyboardState): Layout {
  const view = panel?.type ?? 'layer';
  return getCachedLayout(environment, `${view} ${layer} ${field.kind}`, () => {
    const metrics = getMetrics(environment);
    const options = { layer, fieldKind: field.kind, needsGlobeKey: environment.needsGlobeKey };
    const { height, barKeys, keys, listFrame } = LAYOUT_BUILDERS[view](metrics, options);
    const globeKey = barKeys.concat(keys).find((key) => key.kind === 'globe');
    const surface = { width: metrics.width, height, globeFrame: globeKey?.hitFrame ?? null };
    return {
      surface: getCachedSurface(environment, JSON.stringify(surface), () => surface),
      barKeys,
      keys,
      listFrame,
    };
  });
}

function layOutLayer(metrics: Metrics, options: RowOptions): LayoutParts {
  const slots = ['left', 'middle', 'right'].map((slot) => defineKey('suggestion', 1, slot));
  return {
    height: metrics.height,
    barKeys: layOutRow(slots, getBarFrame(metrics), BAR_GAPS),
    keys: layOutKeyRows(metrics, options, metrics.height),
    listFrame: createRect(0, 0, 0, 0),
  };
}

function layOutEmojiPanel(metrics: Metrics, { needsGlobeKey }: RowOptions): LayoutParts {
  const { width, panelHeight, barHeight } = metrics;
  const categories = EMOJI_CATEGORIES.map((category) => defineKey('category', 1, category));
  const bottomKeys = [
    defineKey('letters', 1.5),
    ...defineGlobeKeys(needsGlobeKey, 1),
    defineKey('search', 4),
    defineKey('space', needsGlobeKey ? 2 : 3),
    defineKey('backspace', 1.5),
  ];
  const bottomRow = createRect(0, panelHeight - BOTTOM_PADDING - barHeight, width, barHeight);
  return {
    height: panelHeight,
    barKeys: layOutRow(categories, getBarFrame(metrics), BAR_GAPS),
    keys: layOutRow(bottomKeys, bottomRow, { ...BAR_GAPS, gapX: metrics.gapX }),
    listFrame: createRect(0, barHeight, width, bottomRow.y - barHeight),
  };
}

/** The results lie under the query on a narrow keyboard, and beside it on a wide one. */
function layOutSearchPanel(metrics: Metrics, options: RowOptions): LayoutParts {
  const { width, panelHeight, barHeight, isNarrow } = metrics;
  const queryWidth = isNarrow ? width : WIDE_QUERY_WIDTH;
  const layOutButton = (kind: 'back' | 'clear', x: number): Key[] =>
    layOutRow([defineKey(kind, 1)], createRect(x, 0, BAR_BUTTON_WIDTH, barHeight), BAR_GAPS);
  return {
    height: panelHeight,
    barKeys: [...layOutButton('back', 0), ...layOutButton('clear', queryWidth - BAR_BUTTON_WIDTH)],
    keys: layOutKeyRows(metrics, { ...options, fieldKind: 'text' }, panelHeight),
    listFrame: isNarrow
      ? createRect(0, barHeight, width, barHeight)
      : createRect(queryWidth, 0, width - queryWidth, barHeight),
  };
}

function layOutSheet(metrics: Metrics, { needsGlobeKey }: RowOptions): LayoutParts {
  const { panelHeight, barHeight } = metrics;
  const width = Math.min(metrics.width - 2 * metrics.gapX, MAX_SHEET_WIDTH);
  const x = (metrics.width - width) / 2;
  const globeKeys = defineGlobeKeys(needsGlobeKey, BAR_BUTTON_WIDTH);
  const freeWidth = width - sumWidths(globeKeys) - DONE_BUTTON_WIDTH;
  const tabsWidth = Math.min(MAX_TABS_WIDTH, freeWidth);
  const tabs = SHEET_PAGES.map((page) => defineKey('tab', TAB_SHARES[page] * tabsWidth, page));
  const doneKey = {
    ...defineKey('done', DONE_BUTTON_WIDTH),
    marginLeft: freeWidth - sumWidths(tabs),
  };
  const header = createRect(x, 0, width, barHeight);
  return {
    height: panelHeight,
    barKeys: layOutRow([...globeKeys, ...tabs, doneKey], header, { ...BAR_GAPS, gapX: 0 }),
    keys: [],
    listFrame: createRect(x, barHeight, width, panelHeight - barHeight),
  };
}

function layOutKeyRows(metrics: Metrics, options: RowOptions, surfaceHeight: number): Key[] {
  const { width, rowHeight } = metrics;
  const top = surfaceHeight - BOTTOM_PADDING - ROW_COUNT * rowHeight;
  const keys = defineRows(metrics, options).flatMap((row, rowIndex) =>
    layOutRow(row, { x: 0, y: top + rowIndex * rowHeight, width, height: rowHeight }, metrics),
  );
  // A tablet has some keys twice, such as shift and 123.
  return keys.map((key, index) =>
    keys.findIndex(({ id }) => id === key.id) === index ? key : { ...key, id: `${key.id}-2` },
  );
}

function getBarFrame({ width, barHeight }: Metrics): Rect {
  return { x: 0, y: 0, width, height: barHeight };
}
