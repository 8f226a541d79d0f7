/**
 * Everything that a host draws, from back to front: the theme's backdrop, `bar`, `keys`, `lists`
 * and `overlay`. A part keeps its object identity for as long as it is unchanged.
 */
export interface Scene {
  readonly surface: Surface;
  readonly theme: Theme;
  /** The suggestion bar, or a panel's header. */
  readonly bar: readonly SceneElement[];
  /** The keys at rest. Pressing one changes only `overlay`. */
  readonly keys: readonly SceneElement[];
  /** Empty, or the one scrolling list of a panel. */
  readonly lists: readonly SceneList[];
  /** Pressed keys, previews and popups. */
  readonly overlay: readonly SceneElement[];
}

export interface Surface {
  readonly width: number;
  readonly height: number;
  /** Where iOS places its transparent input-mode button. The globe key itself is in the scene. */
  readonly globeFrame: Rect | null;
}

/** In points, from the top left corner of the scene, or of the item for an element in a list. */
export interface Rect {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** An opaque string that the host sends back in an `action` event. */
export type Action = string;

export interface NamedAction {
  readonly label: string;
  readonly action: Action;
}

/** A rounded rectangle with at most one of `label` and `icon`, centred vertically. */
export interface SceneElement {
  /** Unique within its array, and stable between scenes. */
  readonly id: string;
  readonly frame: Rect;
  /** A key of `Theme.styles`. */
  readonly style: string;
  readonly label?: string;
  readonly icon?: IconName;
  /** Missing for decoration, which assistive technology skips. */
  readonly accessibility?: Accessibility;
  /** Sent when assistive technology activates the element and, in a list, when it is tapped. */
  readonly action?: Action;
  /** In a list only: sent on a long press, with the element's frame as `anchor`. */
  readonly longPressAction?: Action;
}

export interface Accessibility {
  readonly role: 'key' | 'button' | 'switch' | 'header' | 'text';
  readonly label: string;
  /** For a switch, whether it is on. */
  readonly isSelected?: boolean;
  /** The equivalents of the element's holds, slides and swipes. */
  readonly customActions?: readonly NamedAction[];
}

/** A virtualized list, which the host scrolls. A grid is a list whose items are rows of cells. */
export interface SceneList {
  /** The scroll offset returns to zero when the id changes, and is kept otherwise. */
  readonly id: string;
  readonly frame: Rect;
  readonly axis: 'vertical' | 'horizontal';
  /** When false, the list ignores touches and the host sends them as touch events. */
  readonly isInteractive: boolean;
  readonly items: readonly ListItem[];
}

export interface ListItem {
  readonly id: string;
  /** The size along the list's axis. Across it, an item fills the list. */
  readonly length: number;
  readonly elements: readonly SceneElement[];
  /** The destructive button that a swipe to the left reveals, in the `swipeButton` style. */
  readonly swipeAction?: NamedAction;
}

export type Appearance = 'light' | 'dark';

/** `#RRGGBBAA`. */
export type Color = string;

export interface Theme {
  readonly appearance: Appearance;
  /** Tints the host's blur. Over the system's own keyboard backdrop, painted only if opaque. */
  readonly backdrop: { readonly fill: Color; readonly cornerRadius: number };
  readonly styles: Readonly<Record<string, ElementStyle>>;
}

export interface ElementStyle {
  readonly fill: Color;
  readonly cornerRadius: number;
  /** The colour of a hairline around the fill. */
  readonly borderColor?: Color;
  /** `radius` is Core Animation's shadow radius, which is half a CSS blur radius. */
  readonly shadow?: { readonly color: Color; readonly offsetY: number; readonly radius: number };
  /** The colour of the label or icon. */
  readonly color: Color;
  /** The label's size in the system font, or the icon's point size. */
  readonly fontSize: number;
  readonly fontWeight: 'regular' | 'medium' | 'semibold';
  readonly textAlign: 'left' | 'center';
  /** The label's inset from the left and right edges. */
  readonly paddingX: number;
  /** A label that needs more lines is shrunk where the host can, and then truncated. */
  readonly maxLines: number;
}

/** Names of SF Symbols, all available in iOS 16. */
export type IconName =
  | 'shift'
  | 'shift.fill'
  | 'capslock.fill'
  | 'delete.left'
  | 'delete.left.fill'
  | 'return'
  | 'globe'
  | 'magnifyingglass'
  | 'xmark.circle.fill'
  | 'chevron.left'
  | 'keyboard.chevron.compact.down'
  | 'clock'
  | 'face.smiling'
  | 'hand.raised'
  | 'pawprint'
  | 'fork.knife'
  | 'car'
  | 'basketball'
  | 'lightbulb'
  | 'heart'
  | 'flag';
