import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Action, ListItem, Rect, SceneElement, Theme } from '../../keyboard';
import { getAccessibilityProps } from './element-accessibility';
import { getFrameStyle, getNativeStyles, PRESSED_STYLE } from './element-styles';
import { ElementContent } from './ElementContent';
import { ElementView } from './ElementView';
import type { InputHandler } from './input-handler';
import { SwipeButton } from './SwipeButton';

interface ListItemViewProps {
  readonly item: ListItem;
  /** The item's distance from the start of the list. */
  readonly offset: number;
  readonly width: number;
  readonly height: number;
  readonly theme: Theme;
  readonly onInput: InputHandler;
  readonly onLongPress: (action: Action, elementFrame: Rect, itemOffset: number) => void;
}

export const ListItemView = memo(function ListItemView({
  item,
  offset,
  width,
  height,
  theme,
  onInput,
  onLongPress,
}: ListItemViewProps): ReactNode {
  function renderElement(element: SceneElement): ReactNode {
    const { id, frame, action, longPressAction } = element;
    const style = theme.styles[element.style];
    if (action === undefined) {
      return <ElementView key={id} element={element} style={style} onInput={onInput} />;
    }
    return (
      <Pressable
        key={id}
        testID={id}
        style={({ pressed }) => [
          getFrameStyle(frame),
          getNativeStyles(style).box,
          pressed && PRESSED_STYLE,
        ]}
        onPress={() => onInput({ type: 'action', action })}
        onLongPress={
          longPressAction === undefined
            ? undefined
            : () => onLongPress(longPressAction, frame, offset)
        }
        {...getAccessibilityProps(element, onInput)}
      >
        <ElementContent label={element.label} icon={element.icon} style={style} />
      </Pressable>
    );
  }

  const { swipeAction } = item;
  const content = <View style={{ width, height }}>{item.elements.map(renderElement)}</View>;
  if (swipeAction === undefined) return content;
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => (
        <SwipeButton
          itemId={item.id}
          swipeAction={swipeAction}
          style={theme.styles.swipeButton}
          onInput={onInput}
        />
      )}
    >
      {content}
    </Swipeable>
  );
}, isEqual);
