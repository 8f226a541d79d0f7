import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SettingOption } from '../../contract/settings';
import { useLanguage } from '../use-language';
import { AppText } from './AppText';
import { CORNER_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE } from './theme';
import { Button } from './ui-lib';
import { useColors } from './use-appearance';

/** Palette keys, by the surface that the picker lies on. */
const SURFACES = {
  panel: { border: 'hairline', text: 'text', highlight: 'tint', selectedText: 'textOnTint' },
  header: {
    border: 'header',
    text: 'textOnHeader',
    highlight: 'textOnHeader',
    selectedText: 'header',
  },
} as const;

export type PickerSurface = keyof typeof SURFACES;

interface SegmentedPickerProps<Value> {
  readonly surface?: PickerSurface;
  readonly label: string;
  readonly options: readonly SettingOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** Made of buttons, because ui-lib's SegmentedControl does not tell VoiceOver what is selected. */
export function SegmentedPicker<Value extends string | number>({
  surface = 'panel',
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const { border, text, highlight, selectedText } = SURFACES[surface];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors[surface], borderColor: colors[border] }]}
    >
      {surface === 'header' && (
        <View style={[styles.insetFill, { backgroundColor: colors.headerLetter }]} />
      )}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.value}
            link
            accessibilityRole="radio"
            aria-label={option.label[language]}
            aria-checked={isSelected}
            hitSlop={0}
            style={[styles.segment, option.symbol === undefined && styles.textSegment]}
            onPress={() => !isSelected && onChange(option.value)}
          >
            {isSelected && (
              <View style={[styles.insetFill, { backgroundColor: colors[highlight] }]} />
            )}
            <AppText
              variant="control"
              color={isSelected ? selectedText : text}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={option.symbol !== undefined && styles.symbol}
            >
              {option.symbol ?? option.label[language]}
            </AppText>
          </Button>
        );
      })}
    </View>
  );
}

const FILL_INSET = 4;

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  textSegment: { minWidth: MIN_TOUCH_SIZE },
  insetFill: {
    position: 'absolute',
    inset: FILL_INSET,
    borderRadius: CORNER_RADIUS - FILL_INSET,
  },
  symbol: { fontSize: 24, lineHeight: 32 },
});
