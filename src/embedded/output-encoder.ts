import type { KeyboardOutput, Scene } from '../keyboard';
import type { EmbeddedOutput } from './api';

/** Returns an `EmbeddedOutput` as JSON. */
export type OutputEncoder = (output: KeyboardOutput) => string;

/** The encoder omits each part of the scene that is the same object as in its previous call. */
export function createOutputEncoder(): OutputEncoder {
  let previousScene: Partial<Scene> = {};
  return ({ scene, effects, wakeAt }) => {
    const selectChanged = <Name extends keyof Scene>(name: Name): Scene[Name] | undefined =>
      scene[name] === previousScene[name] ? undefined : scene[name];
    const changedParts = {
      surface: selectChanged('surface'),
      theme: selectChanged('theme'),
      bar: selectChanged('bar'),
      keys: selectChanged('keys'),
      lists: selectChanged('lists'),
      overlay: selectChanged('overlay'),
    } satisfies Record<keyof Scene, unknown>;
    previousScene = scene;
    return JSON.stringify({ scene: changedParts, effects, wakeAt } satisfies EmbeddedOutput);
  };
}
