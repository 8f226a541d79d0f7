import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { CORNER_RADIUS, STROKE_WIDTH } from '../ui/theme';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';
import { KEYBOARD_NAME, STRINGS } from './strings';

const KEY_COUNTS_BY_ROW = [10, 9, 10];
const MENU_ITEMS = ['English', 'Emoji', KEYBOARD_NAME];

/** A schematic iOS keyboard with the globe key held and its menu open. */
export function GlobeIllustration(): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const keyColors = { backgroundColor: colors.panel, borderColor: colors.hairline };
  const accentColors = { backgroundColor: colors.panel, borderColor: colors.tint };
  return (
    <View
      accessible
      role="img"
      aria-label={STRINGS.globeIllustration[language]}
      style={[styles.keyboard, { backgroundColor: colors.background }]}
    >
      {KEY_COUNTS_BY_ROW.map((keyCount, rowIndex) => (
        <View key={rowIndex} style={styles.keyRow}>
          {Array.from({ length: keyCount }, (_, keyIndex) => (
            <View key={keyIndex} style={[styles.key, keyColors]} />
          ))}
        </View>
      ))}
      <View style={styles.keyRow}>
        <View style={[styles.globeKey, accentColors]}>
          <Icon name="globe" color={colors.tint} />
        </View>
        <View style={[styles.key, styles.spaceBar, keyColors]} />
      </View>
      <View style={[styles.menu, accentColors]}>
        {MENU_ITEMS.map((name) => (
          <AppText
            key={name}
            variant="control"
            color={name === KEYBOARD_NAME ? 'textOnTint' : 'secondaryText'}
            allowFontScaling={false}
            style={[styles.menuItem, name === KEYBOARD_NAME && { backgroundColor: colors.tint }]}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: {
    alignSelf: 'center',
    gap: 8,
    marginVertical: 16,
    padding: 12,
    borderRadius: CORNER_RADIUS,
  },
  keyRow: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: 4 },
  key: { width: 20, height: 28, borderRadius: 5, borderWidth: 1 },
  spaceBar: { flexGrow: 1, marginLeft: 4 },
  globeKey: { padding: 6, borderRadius: 20, borderWidth: STROKE_WIDTH },
  menu: {
    position: 'absolute',
    left: 12,
    bottom: 56,
    borderRadius: CORNER_RADIUS,
    borderWidth: STROKE_WIDTH,
    overflow: 'hidden',
  },
  menuItem: { paddingVertical: 5, paddingLeft: 12, paddingRight: 28 },
});
