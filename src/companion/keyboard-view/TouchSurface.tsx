import { type ReactNode, useMemo } from 'react';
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

interface TouchSurfaceProps {
  readonly onInput: InputHandler;
  readonly children: ReactNode;
}

/**
 * Reports every touch in scene coordinates. Its children are never touch targets: the keyboard
 * does its own hit testing, and a key can unmount in the middle of a touch.
 */
export function TouchSurface({ onInput, children }: TouchSurfaceProps): ReactNode {
  const gesture = useMemo(() => createGesture(onInput), [onInput]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="touch-surface" style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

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

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
