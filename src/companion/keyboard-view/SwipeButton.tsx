import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { ElementStyle, NamedAction } from '../../keyboard';
import { getNativeStyles, PRESSED_STYLE } from './element-styles';
import { ElementContent } from './ElementContent';
import type { InputHandler } from './input-handler';

interface SwipeButtonProps {
  readonly itemId: string;
  readonly swipeAction: NamedAction;
  readonly style: ElementStyle;
  readonly onInput: InputHandler;
}

/** The button that a swipe on a list item reveals. */
export function SwipeButton({ itemId, swipeAction, style, onInput }: SwipeButtonProps): ReactNode {
  return (
    <Pressable
      // VoiceOver reaches the same action through the row's custom actions.
      aria-hidden
      testID={`swipe-${itemId}`}
      style={({ pressed }) => [styles.button, getNativeStyles(style).box, pressed && PRESSED_STYLE]}
      onPress={() => onInput({ type: 'action', action: swipeAction.action })}
    >
      <ElementContent label={swipeAction.label} style={style} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { width: 88 } });
