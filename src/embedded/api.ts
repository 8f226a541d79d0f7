import type { KeyboardOutput, Scene } from '../keyboard';

/**
 * The global object `RomanianKeyboard`, which the bundle defines. Its functions do not use `this`.
 * They take and return JSON text, and throw an `Error` for a malformed argument, which leaves the
 * keyboard's state as it was.
 */
export interface EmbeddedApi {
  /**
   * Call first, once. `dictionary` is the package, read-only and with its checksum verified, or
   * null when it is missing or corrupt. Returns `true` if the engine opened it, else `false`.
   */
  loadDictionary(dictionary: ArrayBuffer | null): string;

  /** `StartOptions` to `EmbeddedOutput`, with every part of the scene. */
  start(options: string): string;
  /** `KeyboardEvent` to `EmbeddedOutput`. */
  step(event: string): string;

  /** `TypingContext` and `Token` to `Suggestions`. These three throw without an engine. */
  suggest(context: string, token: string): string;
  /** `TypingContext` and `FinishedToken` to `FinishedWord`. */
  finishWord(context: string, token: string): string;
  /** Returns an `Edit`, or `null`. */
  undo(): string;
}

export interface EmbeddedOutput extends Omit<KeyboardOutput, 'scene'> {
  /** Only the parts that changed since the previous output. Each replaces the host's copy. */
  readonly scene: Partial<Scene>;
}
