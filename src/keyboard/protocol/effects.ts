import type { Settings } from '../../contract/settings';
import type { RecordName } from './events';
import type { Scene } from './scene';

/** The three operations of iOS's text proxy. The keyboard has already checked that they apply. */
export type TextEffect =
  /** Replaces the selection, if there is one. */
  | { readonly type: 'insertText'; readonly text: string }
  /** `count` times: deletes the selection, or else the grapheme cluster before the cursor. */
  | { readonly type: 'deleteBackward'; readonly count: number }
  /** `offset` is in UTF-16 code units. */
  | { readonly type: 'moveCursor'; readonly offset: number };

export type KeySound = 'letter' | 'delete' | 'modifier';

export type Effect =
  | TextEffect
  /** Stores an opaque string atomically, for the next `StartOptions.records`. */
  | { readonly type: 'save'; readonly record: RecordName; readonly value: string }
  /** The user changed a setting in the keyboard's sheet. */
  | { readonly type: 'settingsChanged'; readonly settings: Settings }
  | { readonly type: 'playSound'; readonly sound: KeySound }
  | { readonly type: 'playHaptic' }
  /** Text for a running screen reader to speak. */
  | { readonly type: 'announce'; readonly text: string }
  /** Advances to the next system keyboard. */
  | { readonly type: 'switchKeyboard' }
  | { readonly type: 'dismissKeyboard' };

export interface KeyboardOutput {
  readonly scene: Scene;
  /** To be performed in order. */
  readonly effects: readonly Effect[];
  /** When to send `wake`, on the clock of `KeyboardEvent.time`. It replaces the previous timer. */
  readonly wakeAt: number | null;
}
