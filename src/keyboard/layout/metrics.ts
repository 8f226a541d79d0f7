import memoizeOne from 'memoize-one';
import type { Environment } from '../protocol/events';

/** Sizes in points, after the iOS keyboard of the same form factor. */
interface FormFactor {
  readonly isTablet: boolean;
  /** A narrow keyboard has fewer keys beside the space bar, and its panels are one bar taller. */
  readonly isNarrow: boolean;
  readonly barHeight: number;
  readonly rowHeight: number;
  readonly gapX: number;
  readonly gapY: number;
  readonly cornerRadius: number;
  readonly letterFontSize: number;
  readonly emojiCellSize: number;
}

export interface Metrics extends FormFactor {
  readonly width: number;
  readonly height: number;
  readonly panelHeight: number;
}

type FormFactors = Readonly<Record<Environment['orientation'], FormFactor>>;

const PHONE: FormFactors = {
  portrait: {
    isTablet: false,
    isNarrow: true,
    barHeight: 46,
    rowHeight: 54,
    gapX: 6,
    gapY: 11,
    cornerRadius: 7,
    letterFontSize: 24,
    emojiCellSize: 48,
  },
  landscape: {
    isTablet: false,
    isNarrow: false,
    barHeight: 38,
    rowHeight: 40,
    gapX: 6,
    gapY: 7,
    cornerRadius: 7,
    letterFontSize: 21,
    emojiCellSize: 48,
  },
};

const TABLET: FormFactors = {
  portrait: {
    isTablet: true,
    isNarrow: false,
    barHeight: 54,
    rowHeight: 64,
    gapX: 9,
    gapY: 9,
    cornerRadius: 9,
    letterFontSize: 24,
    emojiCellSize: 60,
  },
  landscape: {
    isTablet: true,
    isNarrow: false,
    barHeight: 54,
    rowHeight: 84,
    gapX: 12,
    gapY: 12,
    cornerRadius: 11,
    letterFontSize: 28,
    emojiCellSize: 60,
  },
};

export const ROW_COUNT = 4;
export const BOTTOM_PADDING = 2;

// A floating or Slide Over keyboard on a tablet is as narrow as a phone.
const MIN_WIDE_WIDTH = 480;
// A host may start before its view has a size.
const MIN_WIDTH = 240;

export const getMetrics = memoizeOne((environment: Environment): Metrics => {
  const width = Math.max(MIN_WIDTH, environment.width);
  const formFactors = environment.device === 'tablet' ? TABLET : PHONE;
  const formFactor = width < MIN_WIDE_WIDTH ? PHONE.portrait : formFactors[environment.orientation];
  const height = formFactor.barHeight + ROW_COUNT * formFactor.rowHeight + BOTTOM_PADDING;
  const panelHeight = formFactor.isNarrow ? height + formFactor.barHeight : height;
  return { ...formFactor, width, height, panelHeight };
});
