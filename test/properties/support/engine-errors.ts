import type { Engine } from '../../../src/contract/engine';

/** Appends each exception of `engine` to `errors`, since the keyboard's fallback hides them. */
export function recordEngineErrors(engine: Engine, errors: unknown[]): Engine {
  function recordError<Result>(call: () => Result): Result {
    try {
      return call();
    } catch (error) {
      errors.push(error);
      throw error;
    }
  }

  return {
    suggest: (context, token) => recordError(() => engine.suggest(context, token)),
    finishWord: (context, token) => recordError(() => engine.finishWord(context, token)),
    undo: () => recordError(() => engine.undo()),
  };
}
