import { memo, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';

import type { ElementStyle, SceneElement } from '../../keyboard';
import { getAccessibilityProps } from './element-accessibility';
import { getFrameStyle, getNativeStyles } from './element-styles';
import { ElementContent } from './ElementContent';
import type { InputHandler } from './input-handler';

interface ElementViewProps {
  readonly element: SceneElement;
  readonly style: ElementStyle;
  readonly onInput: InputHandler;
}

/** Its props are compared by value, because a changed part of the scene is rebuilt whole. */
export const ElementView = memo(function ElementView({
  element,
  style,
  onInput,
}: ElementViewProps): ReactNode {
  const isDecoration = element.accessibility === undefined;
  return (
    <View
      testID={element.id}
      style={[
        getFrameStyle(element.frame),
        getNativeStyles(style).box,
        isDecoration && styles.decoration,
      ]}
      {...getAccessibilityProps(element, onInput)}
    >
      <ElementContent label={element.label} icon={element.icon} style={style} />
    </View>
  );
}, isEqual);

// In a list, decoration lies on top of the pressable row that it belongs to.
const styles = StyleSheet.create({ decoration: { pointerEvents: 'none' } });
