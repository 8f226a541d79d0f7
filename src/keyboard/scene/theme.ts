import type { ThemeSetting } from '../../contract/settings';
import { getMetrics, type Metrics } from '../layout/metrics';
import type { Environment } from '../protocol/events';
import type { ElementStyle, SceneElement, Theme } from '../protocol/scene';
import { CLEAR, PALETTES, WHITE, type Palette } from './palettes';

export type StyleName = keyof ReturnType<typeof createStyles>;

/** A scene element whose style name the compiler checks. */
export interface Element extends SceneElement {
  readonly style: StyleName;
}

const ROW_RADIUS = 10;
const FORCED_THEME_RADIUS = 12;

export function createTheme(environment: Environment, setting: ThemeSetting): Theme {
  const appearance = setting === 'system' ? environment.appearance : setting;
  const palette = PALETTES[appearance];
  // The system paints the margins around the keyboard, so a forced theme is a panel of its own.
  const isForced = appearance !== environment.appearance;
  const isOpaque = isForced || environment.reducesTransparency;
  return {
    appearance,
    backdrop: {
      fill: isOpaque ? palette.opaqueBackdrop : palette.backdrop,
      cornerRadius: isForced ? FORCED_THEME_RADIUS : 0,
    },
    styles: createStyles(palette, getMetrics(environment)),
  };
}

function createStyles(palette: Palette, metrics: Metrics) {
  const { cornerRadius, letterFontSize, isTablet } = metrics;
  const plain: ElementStyle = {
    fill: CLEAR,
    cornerRadius,
    color: palette.text,
    fontSize: isTablet ? 18 : 16,
    fontWeight: 'regular',
    textAlign: 'center',
    paddingX: 0,
    maxLines: 1,
  };
  const icon = { ...plain, fontSize: isTablet ? 23 : 20 };
  const emoji = { ...plain, fontSize: isTablet ? 42 : 34 };
  const note = { ...plain, color: palette.secondaryText, fontSize: 13 };
  const row = { ...plain, fill: palette.row, cornerRadius: ROW_RADIUS, fontSize: 16 };
  const tinted = { fill: palette.tint, color: WHITE };
  const white = { fill: WHITE, color: PALETTES.light.text };
  const raised = {
    borderColor: palette.keyEdge,
    shadow: { color: palette.keyShadow, offsetY: 1, radius: 0.5 },
  };
  const popup = {
    ...plain,
    fill: palette.popup,
    cornerRadius: cornerRadius + 4,
    borderColor: palette.separator,
    shadow: { color: palette.popupShadow, offsetY: 2, radius: 6 },
  };

  return {
    characterKey: { ...plain, ...raised, fill: palette.key, fontSize: letterFontSize },
    pressedCharacterKey: { ...plain, fill: palette.pressedKey, fontSize: letterFontSize },
    spaceKey: { ...plain, ...raised, fill: palette.key },
    pressedSpaceKey: { ...plain, fill: palette.pressedKey },
    functionKey: { ...plain, ...raised, fill: palette.functionKey },
    pressedFunctionKey: { ...plain, fill: palette.pressedFunctionKey },
    iconKey: { ...icon, ...raised, fill: palette.functionKey },
    pressedIconKey: { ...icon, fill: palette.pressedFunctionKey },
    activeShiftKey: { ...icon, ...raised, ...white },
    actionKey: { ...plain, ...raised, ...tinted },
    trackpadKey: { ...plain, fill: palette.functionKey },
    keyHint: note,

    popup,
    preview: { ...plain, fontSize: letterFontSize + 8 },
    popupStem: { ...plain, fill: palette.popup },
    option: { ...plain, fontSize: letterFontSize },
    selectedOption: { ...plain, ...tinted, fontSize: letterFontSize },

    suggestion: { ...plain, fontSize: 17, paddingX: 4 },
    markedSuggestion: {
      ...row,
      color: palette.tintedText,
      fontSize: 17,
      fontWeight: 'semibold',
      paddingX: 4,
    },
    separator: { ...plain, fill: palette.separator, cornerRadius: 0 },
    highlight: { ...plain, fill: palette.highlight, cornerRadius: ROW_RADIUS },
    message: { ...note, fontSize: 16, paddingX: 16, maxLines: 2 },

    barIcon: { ...icon, color: palette.secondaryText },
    selectedBarIcon: { ...icon, fill: palette.highlight, cornerRadius: ROW_RADIUS },
    emoji,
    toneOption: { ...emoji, fontSize: letterFontSize + 6 },
    listHeader: { ...note, fontWeight: 'semibold', textAlign: 'left', paddingX: 10 },
    query: { ...plain, fontSize: 17, textAlign: 'left' },
    queryPlaceholder: { ...note, fontSize: 17, textAlign: 'left' },

    tab: { ...note, fontSize: 15, fontWeight: 'medium', paddingX: 2 },
    selectedTab: { ...row, fill: palette.key, fontSize: 15, fontWeight: 'semibold', paddingX: 2 },
    doneButton: { ...plain, fontSize: 16, fontWeight: 'semibold' },
    row,
    // Centred, so that the word stays visible when a swipe reveals its delete button.
    wordRow: { ...row, paddingX: 14 },
    rowTitle: { ...plain, fontSize: 16, textAlign: 'left' },
    rowNote: { ...note, textAlign: 'left' },
    footnote: { ...note, paddingX: 16, maxLines: 2 },
    segment: { ...plain, fontSize: 15 },
    selectedSegment: { ...plain, fill: palette.highlight, fontSize: 15, fontWeight: 'semibold' },
    symbolSegment: { ...plain, fontSize: 26 },
    selectedSymbolSegment: { ...plain, fill: palette.highlight, fontSize: 26 },
    switchTrack: { ...plain, fill: palette.separator, cornerRadius: 15 },
    activeSwitchTrack: { ...plain, ...tinted, cornerRadius: 15 },
    switchThumb: { ...plain, ...raised, ...white, cornerRadius: 13 },
    destructiveRow: { ...row, color: palette.destructiveText, fontWeight: 'medium' },
    swipeButton: { ...row, fill: palette.destructive, color: WHITE, fontWeight: 'medium' },
  } satisfies Record<string, ElementStyle>;
}
