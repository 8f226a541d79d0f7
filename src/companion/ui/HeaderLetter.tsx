import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { MIN_TOUCH_SIZE, SERIF_FONT } from './theme';
import { useColors } from './use-appearance';

const LARGE_SIZE = 112;
const LETTERS_WITH_COMMA = ['ș', 'ț'];

interface HeaderLetterProps {
  readonly letter: string;
  readonly isLarge: boolean;
}

/** An oversized letter, cropped by the header's corner so that its diacritic stays visible. */
export function HeaderLetter({ letter, isLarge }: HeaderLetterProps): ReactNode {
  const colors = useColors();
  const size = isLarge ? LARGE_SIZE : MIN_TOUCH_SIZE;
  const baseline = LETTERS_WITH_COMMA.includes(letter) ? 156 : 208;
  return (
    <Svg aria-hidden width={size} height={2 * size} viewBox="0 0 100 200" style={styles.corner}>
      <Text
        x={68}
        y={baseline}
        textAnchor="middle"
        fontFamily={SERIF_FONT}
        fontSize={132}
        fill={colors.headerLetter}
      >
        {letter}
      </Text>
    </Svg>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: 0, bottom: 0 } });
