import type { Engine } from '../contract/engine';
import type { Effect, KeyboardOutput } from './protocol/effects';
import type { KeyboardEvent, StartOptions } from './protocol/events';
import type { Scene } from './protocol/scene';
import { createSceneSelector } from './scene/scene-selector';
import { createInitialState } from './state';
import { applyEvent, getWakeTime } from './step';
import { createSuggestionSelector } from './typing/suggestions';

export interface Keyboard {
  getScene(): Scene;
  dispatch(event: KeyboardEvent): KeyboardOutput;
}

/** Holds the state between steps. Without an engine, the keyboard types plain text. */
export function createKeyboard(engine: Engine | null, options: StartOptions): Keyboard {
  const selectSuggestions = createSuggestionSelector();
  const selectScene = createSceneSelector();
  let state = createInitialState(options);
  let hasEngineFailed = false;

  function runStep(event: KeyboardEvent, activeEngine: Engine | null): KeyboardOutput {
    const effects: Effect[] = [];
    const nextState = applyEvent(state, event, {
      time: event.time,
      engine: activeEngine,
      effects,
      getSuggestions: (currentState) => selectSuggestions(currentState, activeEngine),
    });
    const scene = selectScene(nextState, selectSuggestions(nextState, activeEngine));
    state = nextState;
    return { scene, effects, wakeAt: getWakeTime(state) };
  }

  /** A step that throws has changed nothing, so it can be repeated without the engine. */
  function runWithFallback<Result>(run: (activeEngine: Engine | null) => Result): Result {
    if (engine === null || hasEngineFailed) return run(null);
    try {
      return run(engine);
    } catch {
      const result = run(null);
      hasEngineFailed = true;
      return result;
    }
  }

  return {
    getScene() {
      return runWithFallback((activeEngine) =>
        selectScene(state, selectSuggestions(state, activeEngine)),
      );
    },
    dispatch(event) {
      // The failure may depend on the previous field's text, so each field tries the engine again.
      if (event.type === 'focus') hasEngineFailed = false;
      return runWithFallback((activeEngine) => runStep(event, activeEngine));
    },
  };
}
