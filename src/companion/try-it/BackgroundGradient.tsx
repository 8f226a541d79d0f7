import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useColors } from '../ui/use-appearance';

const GRADIENTS = [
  { color: 'tint', centerX: '20%', opacity: 0.6 },
  { color: 'headerLetter', centerX: '90%', opacity: 0.45 },
] as const;

/** Two radial gradients that show through the keyboard's glass, as an app's content would. */
export const BackgroundGradient = memo(function BackgroundGradient(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {GRADIENTS.map(({ color, opacity }) => (
          <RadialGradient key={color} id={color}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GRADIENTS.map(({ color, centerX }) => (
        <Ellipse key={color} cx={centerX} cy="80%" rx="60%" ry="80%" fill={`url(#${color})`} />
      ))}
    </Svg>
  );
});
