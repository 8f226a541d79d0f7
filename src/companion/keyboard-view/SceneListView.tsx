import { memo, type ReactNode, useCallback, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';

import type { Action, ListItem, Rect, SceneList, Theme } from '../../keyboard';
import { getFrameStyle } from './element-styles';
import type { InputHandler } from './input-handler';
import { ListItemView } from './ListItemView';

interface SceneListViewProps {
  readonly list: SceneList;
  readonly theme: Theme;
  readonly onInput: InputHandler;
}

export const SceneListView = memo(function SceneListView({
  list,
  theme,
  onInput,
}: SceneListViewProps): ReactNode {
  const { frame, items } = list;
  const isHorizontal = list.axis === 'horizontal';
  const axis = isHorizontal ? 'x' : 'y';
  const visibleLength = isHorizontal ? frame.width : frame.height;
  const itemOffsets = useMemo(() => computeItemOffsets(items), [items]);
  const scrollOffset = useRef(0);

  const handleLongPress = useCallback(
    (action: Action, elementFrame: Rect, itemOffset: number): void => {
      const anchor = { ...elementFrame, x: frame.x + elementFrame.x, y: frame.y + elementFrame.y };
      anchor[axis] += itemOffset - scrollOffset.current;
      onInput({ type: 'action', action, anchor });
    },
    [axis, frame.x, frame.y, onInput],
  );

  return (
    <View style={[getFrameStyle(frame), { pointerEvents: list.isInteractive ? 'auto' : 'none' }]}>
      <FlatList
        testID="keyboard-list"
        data={items}
        horizontal={isHorizontal}
        getItemLayout={(_, index) => ({
          index,
          length: items[index].length,
          offset: itemOffsets[index],
        })}
        initialNumToRender={itemOffsets.filter((offset) => offset < visibleLength).length}
        // An item can be a whole row of emoji, so few are mounted ahead, in small batches.
        windowSize={3}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        // By default the first tap in a scroll view only blurs the focused text field.
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset[axis];
        }}
        renderItem={({ item, index }) => (
          <ListItemView
            item={item}
            offset={itemOffsets[index]}
            width={isHorizontal ? item.length : frame.width}
            height={isHorizontal ? frame.height : item.length}
            theme={theme}
            onInput={onInput}
            onLongPress={handleLongPress}
          />
        )}
      />
    </View>
  );
});

function computeItemOffsets(items: readonly ListItem[]): number[] {
  const offsets: number[] = [];
  let offset = 0;
  for (const item of items) {
    offsets.push(offset);
    offset += item.length;
  }
  return offsets;
}
