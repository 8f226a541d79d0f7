import type { KeyboardOutput, Scene } from '../keyboard';
import type { EmbeddedOutput } from './api';

/** Returns an `EmbeddedOutput` as JSON. */
export type OutputEncoder = (output: KeyboardOutput) => string;

/** The encoder omits each part of the scene that is the same object as in its previous call. */
export function createOutputEncoder(): OutputEncoder {
  let previousScene: Partial<Scene> = {};
  return ({ scene, effects, wakeAt }) => {
    const changedParts = Object.entries(scene).filter(
      ([name, part]) => part !== previousScene[name as keyof Scene],
    );
    previousScene = scene;
    const output: EmbeddedOutput = { scene: Object.fromEntries(changedParts), effects, wakeAt };
    return JSON.stringify(output);
  };
}
