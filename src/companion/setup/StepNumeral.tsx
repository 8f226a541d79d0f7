import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { useColors } from '../ui/use-appearance';

export function StepNumeral({ value }: { readonly value: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.disc, { backgroundColor: colors.ochre }]}>
      <AppText variant="heading" color="textOnOchre" allowFontScaling={false} style={styles.digit}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  // Georgia's old-style figures sit below the centre of their line.
  digit: { top: -2 },
});
