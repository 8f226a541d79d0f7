import { BlurView } from 'expo-blur';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../keyboard';

/** iOS rounds the container of a system keyboard. Inside the app, this view is the container. */
const MIN_CORNER_RADIUS = 14;

export const Backdrop = memo(function Backdrop({ theme }: { readonly theme: Theme }): ReactNode {
  const cornerRadius = Math.max(theme.backdrop.cornerRadius, MIN_CORNER_RADIUS);
  return (
    <BlurView
      tint={theme.appearance}
      style={[
        styles.blur,
        { borderTopLeftRadius: cornerRadius, borderTopRightRadius: cornerRadius },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.backdrop.fill }]} />
    </BlurView>
  );
});

const styles = StyleSheet.create({ blur: { position: 'absolute', inset: 0, overflow: 'hidden' } });
