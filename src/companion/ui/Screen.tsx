import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Tab } from '../tabs';
import { Column } from './Column';
import { Header } from './Header';
import { SCREEN_MARGIN } from './theme';
import { useWindowClass } from './use-window-class';

interface ScreenProps {
  readonly tab: Tab;
  readonly subtitle: string;
  /** Stays visible between the header and the scrolling content. */
  readonly banner?: ReactNode;
  readonly children: ReactNode;
}

/** A header above a scrolling column. */
export function Screen({ tab, subtitle, banner, children }: ScreenProps): ReactNode {
  const { isCompactHeight } = useWindowClass();
  return (
    <>
      <Header tab={tab} subtitle={isCompactHeight ? undefined : subtitle} />
      {banner}
      <ScrollView>
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingTop: SCREEN_MARGIN, paddingBottom: 32 },
});
