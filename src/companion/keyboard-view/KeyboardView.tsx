import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scene } from '../../keyboard';
import { Backdrop } from './Backdrop';
import { ElementLayer } from './ElementLayer';
import type { InputHandler } from './input-handler';
import { SceneListView } from './SceneListView';
import { TouchSurface } from './TouchSurface';

interface KeyboardViewProps {
  readonly scene: Scene;
  readonly onInput: InputHandler;
}

/** Draws a scene and reports input. Each part is memoized, so an unchanged part is not rendered. */
export function KeyboardView({ scene, onInput }: KeyboardViewProps): ReactNode {
  const { surface, theme } = scene;
  return (
    <View testID="keyboard" style={{ width: surface.width, height: surface.height }}>
      <Backdrop theme={theme} />
      <TouchSurface onInput={onInput}>
        <ElementLayer elements={scene.bar} theme={theme} onInput={onInput} />
        <ElementLayer elements={scene.keys} theme={theme} onInput={onInput} />
      </TouchSurface>
      {scene.lists.map((list) => (
        <SceneListView key={list.id} list={list} theme={theme} onInput={onInput} />
      ))}
      <View style={styles.overlay}>
        <ElementLayer elements={scene.overlay} theme={theme} onInput={onInput} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
