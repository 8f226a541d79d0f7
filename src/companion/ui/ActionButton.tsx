import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { CORNER_RADIUS } from './theme';
import { Button } from './ui-lib';
import { useColors } from './use-appearance';

interface ActionButtonProps {
  readonly label: string;
  /** A screen has at most one primary button. */
  readonly isPrimary: boolean;
  readonly onPress: () => void;
}

export function ActionButton({ label, isPrimary, onPress }: ActionButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Button
      accessibilityRole="button"
      backgroundColor={isPrimary ? colors.ochre : colors.panel}
      style={[styles.button, { borderColor: isPrimary ? colors.ochre : colors.hairline }]}
      onPress={() => onPress()}
    >
      <AppText variant="strong" color={isPrimary ? 'textOnOchre' : 'tint'} style={styles.label}>
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, borderRadius: CORNER_RADIUS, borderWidth: StyleSheet.hairlineWidth },
  label: { flexShrink: 1, textAlign: 'center' },
});
