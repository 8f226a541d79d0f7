import type { EmbeddedApi, EmbeddedOutput } from '../../src/embedded/api';
import type { Keyboard, Scene, StartOptions } from '../../src/keyboard';

/** Starts a keyboard behind the JSON bridge, and merges its scene parts as the Swift host does. */
export function startEmbeddedKeyboard(
  api: Pick<EmbeddedApi, 'start' | 'step'>,
  options: StartOptions,
): Keyboard {
  let scene: Scene = JSON.parse(api.start(JSON.stringify(options))).scene;
  return {
    getScene: () => scene,
    dispatch(event) {
      const output: EmbeddedOutput = JSON.parse(api.step(JSON.stringify(event)));
      scene = { ...scene, ...output.scene };
      return { ...output, scene };
    },
  };
}
