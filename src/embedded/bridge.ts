import type { Engine } from '../contract/engine';
import type { Guard } from '../contract/guards';
import { createKeyboard, type Keyboard } from '../keyboard';
import type { EmbeddedApi } from './api';
import { isFinishedToken, isToken, isTypingContext } from './engine-guards';
import { isKeyboardEvent, isStartOptions } from './keyboard-guards';
import { createOutputEncoder, type OutputEncoder } from './output-encoder';

interface Connection {
  readonly keyboard: Keyboard;
  readonly encodeOutput: OutputEncoder;
}

export function createEmbeddedApi(openEngine: (dictionary: ArrayBuffer) => Engine): EmbeddedApi {
  let engine: Engine | null = null;
  let connection: Connection | null = null;

  function requireEngine(): Engine {
    if (engine === null) throw new Error('No dictionary is loaded.');
    return engine;
  }

  return {
    loadDictionary(dictionary) {
      try {
        engine = dictionary === null ? null : openEngine(dictionary);
      } catch {
        engine = null;
      }
      return JSON.stringify(engine !== null);
    },
    start(options) {
      const keyboard = createKeyboard(engine, parseArgument('options', options, isStartOptions));
      connection = { keyboard, encodeOutput: createOutputEncoder() };
      return connection.encodeOutput({ scene: keyboard.getScene(), effects: [], wakeAt: null });
    },
    step(event) {
      if (connection === null) throw new Error('step was called before start.');
      const { keyboard, encodeOutput } = connection;
      return encodeOutput(keyboard.dispatch(parseArgument('event', event, isKeyboardEvent)));
    },
    suggest(context, token) {
      return JSON.stringify(
        requireEngine().suggest(
          parseArgument('context', context, isTypingContext),
          parseArgument('token', token, isToken),
        ),
      );
    },
    finishWord(context, token) {
      return JSON.stringify(
        requireEngine().finishWord(
          parseArgument('context', context, isTypingContext),
          parseArgument('token', token, isFinishedToken),
        ),
      );
    },
    undo() {
      return JSON.stringify(requireEngine().undo());
    },
  };
}

/** The errors omit the argument's text, which may hold what the user typed and may be logged. */
function parseArgument<Value>(name: string, json: string, isValid: Guard<Value>): Value {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new Error(`The argument "${name}" is not JSON.`);
  }
  if (!isValid(value)) throw new Error(`The argument "${name}" does not match its type.`);
  return value;
}
