import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Colors, TYPOGRAPHY } from './theme';
import { useColors } from './use-appearance';

interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof TYPOGRAPHY;
  readonly color?: keyof Colors;
}

export function AppText({
  variant = 'body',
  color = variant === 'note' ? 'secondaryText' : 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return <Text style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...textProps} />;
}
