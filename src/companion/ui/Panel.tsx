import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from './theme';
import { useColors } from './use-appearance';

/** A bordered surface with a hairline between its children. */
export function Panel({ children }: { readonly children: ReactNode }): ReactNode {
  const colors = useColors();
  const border = { borderColor: colors.hairline };
  return (
    <View style={[styles.panel, border, { backgroundColor: colors.panel }]}>
      {Children.map(children, (child, index) => (
        <View style={index > 0 && [styles.separated, border]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER_RADIUS, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  separated: { borderTopWidth: StyleSheet.hairlineWidth },
});
