import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { PANEL_PADDING } from './theme';

interface RowProps {
  readonly title: ReactNode;
  readonly note?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** One row of a Panel. */
export function Row({ title, note, leading, trailing }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading !== undefined && (
        <View style={note !== undefined && styles.topAligned}>{leading}</View>
      )}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {note !== undefined && <AppText variant="note">{note}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 12,
  },
  topAligned: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
