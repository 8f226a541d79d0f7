import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tab } from '../tabs';
import { useLanguage } from '../use-language';
import { AppText } from './AppText';
import { Column } from './Column';
import { HeaderLetter } from './HeaderLetter';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from './theme';
import { useColors } from './use-appearance';

interface HeaderProps {
  readonly tab: Tab;
  /** Without a subtitle the header takes one line. */
  readonly subtitle?: string;
  /** Controls at the end of the title's line, in place of the decorative letter. */
  readonly children?: ReactNode;
}

export function Header({ tab, subtitle, children }: HeaderProps): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isLarge = subtitle !== undefined;
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.header, borderColor: colors.ochre, paddingTop: insets.top },
      ]}
    >
      {(isLarge || children === undefined) && (
        <HeaderLetter letter={tab.letter} isLarge={isLarge} />
      )}
      <Column style={isLarge && styles.largeColumn}>
        <View style={styles.titleLine}>
          <AppText
            role="heading"
            variant={isLarge ? 'title' : 'heading'}
            color="textOnHeader"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {tab.title[language]}
          </AppText>
          {children}
        </View>
        {isLarge && (
          <AppText color="textOnHeader" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 3, overflow: 'hidden' },
  largeColumn: { paddingTop: 24, paddingBottom: 20 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    minHeight: MIN_TOUCH_SIZE,
  },
});
