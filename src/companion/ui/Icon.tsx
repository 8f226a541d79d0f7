import type { ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type AppIconName, ICON_GRID_SIZE, ICON_SHAPES, type IconShape } from './icon-shapes';
import { STROKE_WIDTH } from './theme';

interface IconProps {
  readonly name: AppIconName;
  readonly color: ColorValue;
  readonly size?: number;
}

export function Icon({ name, color, size = ICON_GRID_SIZE }: IconProps): ReactNode {
  const shape: IconShape = ICON_SHAPES[name];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${ICON_GRID_SIZE} ${ICON_GRID_SIZE}`} aria-hidden>
      {shape.fill !== undefined && <Path d={shape.fill} fill={color} fillRule="evenodd" />}
      <Path
        d={shape.stroke}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
