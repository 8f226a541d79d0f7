import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { TouchInput } from '../../keyboard';
import type { InputHandler } from './input-handler';

/**
 * Reports every finger in scene coordinates. It is one childless view under the keys, because a key
 * can unmount in the middle of a touch, and the keyboard does its own hit testing.
 */
export const TouchSurface = memo(function TouchSurface({
  onInput,
}: {
  readonly onInput: InputHandler;
}): ReactNode {
  const gesture = useMemo(() => createGesture(onInput), [onInput]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="touch-surface" style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

function createGesture(onInput: InputHandler): ManualGesture {
  const reportTouches = (type: TouchInput['type'], event: GestureTouchEvent): void => {
    'worklet';
    for (const { id, x, y } of event.changedTouches) scheduleOnRN(onInput, { type, id, x, y });
  };
  return Gesture.Manual()
    .onTouchesDown((event) => reportTouches('touchDown', event))
    .onTouchesMove((event) => reportTouches('touchMove', event))
    .onTouchesCancelled((event) => reportTouches('touchCancel', event))
    .onTouchesUp((event, stateManager) => {
      reportTouches('touchUp', event);
      if (event.numberOfTouches === 0) stateManager.end();
    });
}
