import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { ElementStyle, SceneElement } from '../../keyboard';
import { Icon } from '../ui/Icon';
import { getNativeStyles } from './element-styles';

/** An SF Symbol is larger than its point size by about this factor. */
const ICON_SCALE = 1.2;

interface ElementContentProps extends Pick<SceneElement, 'label' | 'icon'> {
  readonly style: ElementStyle;
}

export function ElementContent({ label, icon, style }: ElementContentProps): ReactNode {
  const { color, fontSize, maxLines } = style;
  if (icon !== undefined) return <Icon name={icon} color={color} size={fontSize * ICON_SCALE} />;
  if (label === undefined) return null;
  return (
    <Text
      // Frames are fixed, so labels ignore Dynamic Type, as those of the system keyboard do.
      allowFontScaling={false}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      numberOfLines={maxLines}
      style={getNativeStyles(style).label}
    >
      {label}
    </Text>
  );
}
