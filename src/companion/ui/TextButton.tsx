import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { type Colors, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from './theme';
import { Button } from './ui-lib';

interface TextButtonProps {
  readonly label: string;
  readonly color: keyof Colors;
  readonly onPress: () => void;
}

export function TextButton({ label, color, onPress }: TextButtonProps): ReactNode {
  return (
    <Button link accessibilityRole="button" style={styles.button} onPress={() => onPress()}>
      <AppText variant="strong" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
