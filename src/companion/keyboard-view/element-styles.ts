import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { ElementStyle, Rect } from '../../keyboard';

interface NativeStyles {
  readonly box: ViewStyle;
  readonly label: TextStyle;
}

const FONT_WEIGHTS: Record<ElementStyle['fontWeight'], TextStyle['fontWeight']> = {
  regular: '400',
  medium: '500',
  semibold: '600',
};

/** In font sizes: how far the marks of Ă, Â and Î may extend past a line box without clipping. */
const DIACRITIC_OVERFLOW = 0.125;

export const PRESSED_STYLE: ViewStyle = { opacity: 0.5 };

// Hundreds of elements share a few styles, so each style is converted once for each theme.
const nativeStylesCache = new WeakMap<ElementStyle, NativeStyles>();

export function getFrameStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function getNativeStyles(style: ElementStyle): NativeStyles {
  const nativeStyles = nativeStylesCache.get(style) ?? createNativeStyles(style);
  nativeStylesCache.set(style, nativeStyles);
  return nativeStyles;
}

function createNativeStyles(style: ElementStyle): NativeStyles {
  const { borderColor, shadow, color, fontSize, textAlign } = style;
  const labelPadding = Math.ceil(fontSize * DIACRITIC_OVERFLOW);
  return StyleSheet.create({
    box: {
      justifyContent: 'center',
      alignItems: textAlign === 'left' ? 'flex-start' : 'center',
      paddingHorizontal: style.paddingX,
      backgroundColor: style.fill,
      borderRadius: style.cornerRadius,
      ...(borderColor && { borderColor, borderWidth: StyleSheet.hairlineWidth }),
      // A box-shadow blur is twice the equivalent Core Animation radius.
      ...(shadow && { boxShadow: `0 ${shadow.offsetY}px ${2 * shadow.radius}px ${shadow.color}` }),
    },
    label: {
      color,
      fontSize,
      fontWeight: FONT_WEIGHTS[style.fontWeight],
      textAlign,
      paddingVertical: labelPadding,
      marginVertical: -labelPadding,
    },
  });
}
