import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { CORNER_RADIUS, PANEL_PADDING } from './theme';
import { useColors } from './use-appearance';

interface NoticeProps {
  readonly message: string;
  /** A button that resolves the problem. */
  readonly children?: ReactNode;
}

export function Notice({ message, children }: NoticeProps): ReactNode {
  const colors = useColors();
  // iOS has no live regions, so the alert role alone is not spoken.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.notice, { backgroundColor: colors.panel, borderColor: colors.warning }]}>
      <Icon name="warning" color={colors.warning} />
      <AppText role="alert" variant="note" color="text" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PANEL_PADDING,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 12 },
});
