import type { Rect } from '../protocol/scene';
import { clamp, createRect, getCenter, insetRect } from './geometry';
import { defineKey, layOutRow, type Key } from './key';
import type { Metrics } from './metrics';

/** A row of options above a key or an emoji. */
export interface Popup {
  readonly frame: Rect;
  /** In the order of their values. The first lies over the anchor where there is room. */
  readonly options: readonly Key[];
}

const PADDING = 4;
const MIN_OPTION_WIDTH = 44;
const MAX_OPTION_WIDTH = 92;
const PREFERRED_HEIGHT = 54;
const ANCHOR_GAP = 3;
const EDGE_MARGIN = 2;

/** Returns a frame above `anchor`. iOS clips whatever leaves the keyboard, so it stays inside. */
export function createFrameAbove(anchor: Rect, x: number, width: number, metrics: Metrics): Rect {
  const availableHeight = Math.max(anchor.y, metrics.barHeight) - ANCHOR_GAP - EDGE_MARGIN;
  const height = Math.min(Math.max(PREFERRED_HEIGHT, anchor.height), availableHeight);
  return createRect(
    clamp(x, EDGE_MARGIN, metrics.width - width - EDGE_MARGIN),
    EDGE_MARGIN + availableHeight - height,
    width,
    height,
  );
}

export function layOutPopup(
  kind: 'character' | 'tone',
  values: readonly string[],
  anchor: Rect,
  metrics: Metrics,
): Popup {
  const optionWidth = Math.min(
    clamp(anchor.width, MIN_OPTION_WIDTH, MAX_OPTION_WIDTH),
    (metrics.width - 2 * (PADDING + EDGE_MARGIN)) / values.length,
  );
  const width = values.length * optionWidth + 2 * PADDING;
  const anchorX = getCenter(anchor).x;
  const firstOptionOffset = PADDING + optionWidth / 2;
  const growsLeft = anchorX > metrics.width / 2;
  const x = growsLeft ? anchorX + firstOptionOffset - width : anchorX - firstOptionOffset;
  const frame = createFrameAbove(anchor, x, width, metrics);

  const definitions = values.map((value) => ({
    ...defineKey(kind, 1, value),
    id: `option-${value}`,
  }));
  // Skin tones always run from light to dark, since they are tapped instead of slid to.
  const isMirrored = growsLeft && kind === 'character';
  if (isMirrored) definitions.reverse();
  const options = layOutRow(definitions, insetRect(frame, PADDING, PADDING), { gapX: 0, gapY: 0 });
  return { frame, options: isMirrored ? options.reverse() : options };
}
