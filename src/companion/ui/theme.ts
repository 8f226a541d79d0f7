import type { TextStyle } from 'react-native';

import type { Appearance } from '../../keyboard';

const LIGHT_COLORS = {
  header: '#17428C',
  headerLetter: '#2A58A8',
  textOnHeader: '#FFFFFF',
  background: '#F2F3F1',
  panel: '#FFFFFF',
  hairline: '#D5D9E0',
  text: '#121B30',
  secondaryText: '#515B70',
  tint: '#1B4FA8',
  textOnTint: '#FFFFFF',
  switchTrack: '#8A93A6',
  ochre: '#E2A72E',
  textOnOchre: '#231800',
  success: '#1D6B45',
  warning: '#A23B1E',
};

export type Colors = Readonly<typeof LIGHT_COLORS>;

const DARK_COLORS: Colors = {
  header: '#12295A',
  headerLetter: '#1D3A78',
  textOnHeader: '#F3F5FA',
  background: '#0A1124',
  panel: '#141E38',
  hairline: '#2A3656',
  text: '#EEF1F8',
  secondaryText: '#A6B0C8',
  tint: '#8DB4FF',
  textOnTint: '#0A1124',
  switchTrack: '#5E6B8C',
  ochre: '#E8B548',
  textOnOchre: '#231800',
  success: '#6FD3A0',
  warning: '#FF9C80',
};

export const COLORS: Readonly<Record<Appearance, Colors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const SERIF_FONT = 'Georgia';

export const TYPOGRAPHY = {
  title: { fontFamily: SERIF_FONT, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: SERIF_FONT, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 23 },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  note: { fontSize: 14, lineHeight: 19 },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** Caps Dynamic Type for text that cannot wrap or scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const SCREEN_MARGIN = 20;
export const PANEL_PADDING = 16;
export const CORNER_RADIUS = 10;
export const MAX_COLUMN_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const STROKE_WIDTH = 1.75;
