import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, SCREEN_MARGIN } from './theme';

/** The centred content column, clear of the screen margins and the side safe-area insets. */
export function Column({ style, ...viewProps }: ViewProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const insets = useSafeAreaInsets();
  const margin = Math.max(SCREEN_MARGIN, insets.left, insets.right);
  const width = Math.min(MAX_COLUMN_WIDTH, windowWidth - 2 * margin);
  return <View style={[{ width, alignSelf: 'center' }, style]} {...viewProps} />;
}
