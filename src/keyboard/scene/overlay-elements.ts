import type { PopupGesture } from '../gestures/gesture';
import { createRect } from '../layout/geometry';
import type { Key } from '../layout/key';
import type { Layout } from '../layout/layout';
import { getMetrics } from '../layout/metrics';
import { createFrameAbove } from '../layout/popup';
import type { Rect } from '../protocol/scene';
import { applyShift } from '../typing/shift';
import { createKeyElement, type KeyDisplay } from './key-elements';
import type { Element, StyleName } from './theme';

const PRESSED_STYLES: Readonly<Partial<Record<StyleName, StyleName>>> = {
  characterKey: 'pressedCharacterKey',
  spaceKey: 'pressedSpaceKey',
  functionKey: 'pressedFunctionKey',
  actionKey: 'pressedFunctionKey',
  iconKey: 'pressedIconKey',
};

// In points.
const PREVIEW_OVERHANG = 11;
const STEM_OVERLAP = 11;

export function createPopupElements(
  { key, popup, selectedOption }: PopupGesture,
  display: KeyDisplay,
): Element[] {
  return [
    ...createCallout(key, popup.frame),
    ...popup.options.map((option): Element => ({
      id: option.id,
      frame: option.frame,
      style: option === selectedOption ? 'selectedOption' : 'option',
      label: applyShift(option.value, display.shiftMode),
    })),
  ];
}

export function createPressElements(key: Key, layout: Layout, display: KeyDisplay): Element[] {
  if (layout.barKeys.includes(key)) return [createHighlight(key)];

  // A finger hides a phone's key, but not a tablet's.
  const metrics = getMetrics(display.environment);
  if (key.kind !== 'character' || metrics.isTablet) return [createPressedKey(key, display)];
  const { x, width } = key.frame;
  const frame = createFrameAbove(
    key.frame,
    x - PREVIEW_OVERHANG,
    width + 2 * PREVIEW_OVERHANG,
    metrics,
  );
  const label = applyShift(key.value, display.shiftMode);
  return createCallout(key, frame).concat({ id: 'preview', frame, style: 'preview', label });
}

export function createHighlight({ frame }: Key): Element {
  return { id: 'pressed', frame, style: 'highlight' };
}

function createPressedKey(key: Key, display: KeyDisplay): Element {
  const { frame, style, label, icon } = createKeyElement(key, display);
  return {
    id: 'pressed',
    frame,
    style: PRESSED_STYLES[style] ?? style,
    label,
    icon: icon === 'delete.left' ? 'delete.left.fill' : icon,
  };
}

/** A bubble joined to its key by a stem, which covers the key. */
function createCallout(key: Key, frame: Rect): Element[] {
  const { x, y, width, height } = key.frame;
  const stemY = frame.y + frame.height - STEM_OVERLAP;
  return [
    { id: 'popup', frame, style: 'popup' },
    {
      id: 'popup-stem',
      frame: createRect(x, stemY, width, y + height - stemY),
      style: 'popupStem',
    },
  ];
}
