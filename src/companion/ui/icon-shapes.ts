import type { IconName } from '../../keyboard';

/** SVG path data on a grid of ICON_GRID_SIZE units. */
export interface IconShape {
  readonly stroke: string;
  /** Filled by the even-odd rule, so an inner subpath is a cut-out. */
  readonly fill?: string;
}

export const ICON_GRID_SIZE = 24;

function createCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function createCrossOutline(x: number, y: number): string {
  return `M${x} ${y - 1.2}l2.6-2.6 1.2 1.2-2.6 2.6 2.6 2.6-1.2 1.2-2.6-2.6-2.6 2.6-1.2-1.2 2.6-2.6-2.6-2.6 1.2-1.2z`;
}

const RING = createCircle(12, 12, 9.5);
const SHIFT = 'M12 3.5l9 9.5h-4.8v6a1 1 0 0 1-1 1H8.8a1 1 0 0 1-1-1v-6H3z';
const CAPS_LOCK = 'M12 2.5l9 9.2h-4.8v4H7.8v-4H3zM7.8 19.5h8.4V21H7.8z';
const DELETE =
  'M9.4 4.8H20a2.5 2.5 0 0 1 2.5 2.5v9.4a2.5 2.5 0 0 1-2.5 2.5H9.4a2.5 2.5 0 0 1-1.8-.8L1.5 12l6.1-6.4a2.5 2.5 0 0 1 1.8-.8z';

/** Counterparts of the SF Symbols that the keyboard's scene names. */
const KEYBOARD_ICONS: Record<IconName, IconShape> = {
  shift: { stroke: SHIFT },
  'shift.fill': { stroke: SHIFT, fill: SHIFT },
  'capslock.fill': { stroke: CAPS_LOCK, fill: CAPS_LOCK },
  'delete.left': { stroke: `${DELETE}M11.2 9l6 6m0-6l-6 6` },
  'delete.left.fill': { stroke: DELETE, fill: DELETE + createCrossOutline(14.2, 12) },
  return: { stroke: 'M15 5h3a3 3 0 0 1 3 3v3.5a3 3 0 0 1-3 3H3m5.5-5.5L3 14.5 8.5 20' },
  globe: {
    stroke: `${RING}M12 2.5c-6 4.5-6 14.5 0 19 6-4.5 6-14.5 0-19zM3.3 8.6h17.4M3.3 15.4h17.4`,
  },
  magnifyingglass: { stroke: `${createCircle(10.5, 10.5, 7)}M15.7 15.7L21 21` },
  'xmark.circle.fill': { stroke: RING, fill: RING + createCrossOutline(12, 12) },
  'chevron.left': { stroke: 'M15.5 4l-8 8 8 8' },
  'keyboard.chevron.compact.down': {
    stroke:
      'M4 3h16a2.5 2.5 0 0 1 2.5 2.5v8A2.5 2.5 0 0 1 20 16H4a2.5 2.5 0 0 1-2.5-2.5v-8A2.5 2.5 0 0 1 4 3zM5.8 7.5h.4m3.6 0h.4m3.6 0h.4m3.6 0h.4M8 12h8M8.5 19.5l3.5 2 3.5-2',
  },
  clock: { stroke: `${RING}M12 6.5v6H7.5` },
  'face.smiling': {
    stroke: `${RING}M7.8 14.3a4.8 4.8 0 0 0 8.4 0`,
    fill: createCircle(8.9, 9.6, 1.3) + createCircle(15.1, 9.6, 1.3),
  },
  'hand.raised': {
    stroke:
      'M8 14.5v-9a1.5 1.5 0 0 1 3 0V11 4a1.5 1.5 0 0 1 3 0v7-5.5a1.5 1.5 0 0 1 3 0v6-3a1.5 1.5 0 0 1 3 0V15a6.5 6.5 0 0 1-12 3.5L4.3 13a1.5 1.5 0 0 1 2.4-1.7z',
  },
  pawprint: {
    stroke:
      'M12 12c-2.6 0-3 2.3-4.7 3.8-2 1.9-.9 4.7 1.5 4.7 1.3 0 2-.7 3.2-.7s1.9.7 3.2.7c2.4 0 3.5-2.8 1.5-4.7C15 14.3 14.6 12 12 12z' +
      createCircle(4.2, 11, 1.9) +
      createCircle(8.9, 5.9, 2.1) +
      createCircle(15.1, 5.9, 2.1) +
      createCircle(19.8, 11, 1.9),
  },
  'fork.knife': { stroke: 'M5 3v5a3 3 0 0 0 6 0V3M8 3v18M19 21V3c-3 2-4 6-4 11h4' },
  car: {
    stroke:
      'M4.5 10.5l1.8-4.7A2 2 0 0 1 8.2 4.5h7.6a2 2 0 0 1 1.9 1.3l1.8 4.7M5 10.5h14a2.5 2.5 0 0 1 2.5 2.5v7H18v-2.5H6V20H2.5v-7A2.5 2.5 0 0 1 5 10.5z',
    fill: createCircle(6.7, 14, 1.2) + createCircle(17.3, 14, 1.2),
  },
  basketball: {
    stroke: `${RING}M12 2.5v19M2.5 12h19M5.3 5.3a9.5 9.5 0 0 1 0 13.4M18.7 5.3a9.5 9.5 0 0 0 0 13.4`,
  },
  lightbulb: {
    stroke: 'M9 17.5c0-3.5-3.5-4.5-3.5-8.5a6.5 6.5 0 0 1 13 0c0 4-3.5 5-3.5 8.5zM10 21h4',
  },
  heart: {
    stroke: 'M12 20.5C6 16.7 2.5 13 2.5 9A5 5 0 0 1 12 6.8 5 5 0 0 1 21.5 9c0 4-3.5 7.7-9.5 11.5z',
  },
  flag: { stroke: 'M5 21.5V4c5-3 9 3 15 0v10.5c-6 3-10-3-15 0' },
};

const CHECKLIST_BULLET = createCircle(6, 16.5, 2.75);
const CHECKLIST = `M3 7.5l2.2 2.2L9.5 5M13 7.5h8M13 16.5h8${CHECKLIST_BULLET}`;
const KEYBOARD_BODY =
  'M4 5h16a2.5 2.5 0 0 1 2.5 2.5v9A2.5 2.5 0 0 1 20 19H4a2.5 2.5 0 0 1-2.5-2.5v-9A2.5 2.5 0 0 1 4 5z';
const KEYBOARD_KEYS =
  [6, 10, 14, 18].map((x) => createCircle(x, 8.6, 1.05) + createCircle(x, 11.9, 1.05)).join('') +
  'M8 14.5h8a.9 .9 0 0 1 0 1.8H8a.9 .9 0 0 1 0-1.8z';
const SLIDER_THUMBS = createCircle(15.5, 7.5, 2.75) + createCircle(8.5, 16.5, 2.75);
const SLIDERS = `M3 7.5h9.7m5.6 0H21M3 16.5h2.7m5.6 0H21${SLIDER_THUMBS}`;
const LOCK_BODY = 'M7 10.5h10a2 2 0 0 1 2 2V19a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6.5a2 2 0 0 1 2-2z';
const LOCK_KEYHOLE = 'M11.1 14.7a.9 .9 0 0 1 1.8 0v2.1a.9 .9 0 0 1-1.8 0z';
const LOCK = `${LOCK_BODY}M8 10.5V7a4 4 0 0 1 8 0v3.5`;

export const ICON_SHAPES = {
  ...KEYBOARD_ICONS,
  checklist: { stroke: CHECKLIST },
  'checklist.fill': { stroke: CHECKLIST, fill: CHECKLIST_BULLET },
  keyboard: { stroke: KEYBOARD_BODY, fill: KEYBOARD_KEYS },
  'keyboard.fill': { stroke: KEYBOARD_BODY, fill: KEYBOARD_BODY + KEYBOARD_KEYS },
  sliders: { stroke: SLIDERS },
  'sliders.fill': { stroke: SLIDERS, fill: SLIDER_THUMBS },
  lock: { stroke: LOCK, fill: LOCK_KEYHOLE },
  'lock.fill': { stroke: LOCK, fill: LOCK_BODY + LOCK_KEYHOLE },
  'checkmark.circle': { stroke: `${RING}M7.8 12.4l2.9 3 5.5-6.6` },
  'minus.circle': { stroke: `${RING}M8 12h8` },
  warning: {
    stroke:
      'M10.3 4.2a2 2 0 0 1 3.4 0l7.7 13.3a2 2 0 0 1-1.7 3H4.3a2 2 0 0 1-1.7-3zM12 9v4.5M12 16.9v.2',
  },
  'wifi.slash': {
    stroke:
      'M2.5 9a14 14 0 0 1 3.3-2.3m4.5-1.4A14 14 0 0 1 21.5 9M6 12.7a9 9 0 0 1 3.5-2m6 .4a9 9 0 0 1 2.5 1.6M9.3 16.2a4 4 0 0 1 5.4 0M12 19.6v.2M3.5 3l17 18',
  },
  'eye.slash': {
    stroke:
      'M7 7.2C4.5 8.6 3 10.6 2 12c2 3 5 6.5 10 6.5 1.9 0 3.6-.5 5-1.4M10.5 5.6L12 5.5c5 0 8 3.5 10 6.5-.6.9-1.3 1.9-2.2 2.8M9.9 9.9a3 3 0 0 0 4.2 4.2M3.5 3.5l17 17',
  },
  iphone: {
    stroke:
      'M8.5 2.5h7A2.5 2.5 0 0 1 18 5v14a2.5 2.5 0 0 1-2.5 2.5h-7A2.5 2.5 0 0 1 6 19V5a2.5 2.5 0 0 1 2.5-2.5zM10.5 18.3h3',
  },
} satisfies Record<string, IconShape>;

export type AppIconName = keyof typeof ICON_SHAPES;
