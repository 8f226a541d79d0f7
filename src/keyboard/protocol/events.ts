import type { Settings } from '../../contract/settings';
import type { Action, Appearance, Rect } from './scene';

/** What a host knows when it creates the keyboard. */
export interface StartOptions {
  readonly environment: Environment;
  readonly records: Readonly<Record<RecordName, StoredRecord>>;
}

export interface Environment {
  /** The view's width in points, without the safe-area insets. The scene gives the height. */
  readonly width: number;
  readonly device: 'phone' | 'tablet';
  readonly orientation: 'portrait' | 'landscape';
  /** The system's appearance. The theme setting may override it. */
  readonly appearance: Appearance;
  /** The interface locale, such as `ro-RO`. */
  readonly locale: string;
  readonly needsGlobeKey: boolean;
  /** The newest Unicode Emoji version that the system font draws, such as 15.1. */
  readonly emojiVersion: number;
  readonly reducesTransparency: boolean;
  readonly supportsHaptics: boolean;
}

export type RecordName = 'settings' | 'learnedWords' | 'recentEmoji';

/** The value of the last `save` effect. An unreadable record is never saved over. */
export type StoredRecord =
  | { readonly status: 'present'; readonly value: string }
  | { readonly status: 'absent' | 'unreadable' };

export type FieldKind = 'text' | 'password' | 'url' | 'email' | 'number';

export type ReturnKeyKind = 'return' | 'go' | 'search' | 'send' | 'next' | 'done' | 'join';

export interface FieldTraits {
  /** `password` stands for every secret: secure entry, one-time codes and card numbers. */
  readonly kind: FieldKind;
  /** `laterSentences` is `sentences`, except that an empty field starts unshifted. */
  readonly capitalization: 'none' | 'words' | 'sentences' | 'laterSentences' | 'characters';
  /** False when the field turns autocorrection off. */
  readonly allowsCorrection: boolean;
  readonly returnKey: ReturnKeyKind;
}

/** Hosts send at most about this many UTF-16 code units on each side of the cursor. */
export const MAX_SNAPSHOT_LENGTH = 256;

/** The text around the cursor as the host reports it: possibly truncated, stale or unknown. */
export interface TextSnapshot {
  /** Null or missing when the host reports nothing. */
  readonly before?: string | null;
  readonly after?: string | null;
  readonly hasSelection: boolean;
  /** False when the whole field is empty. */
  readonly hasText: boolean;
}

/** A text replacement, or a contact name when both strings are equal. It is never stored. */
export interface LexiconEntry {
  readonly userInput: string;
  readonly documentText: string;
}

/** One finger, in scene coordinates. Touches that begin on an interactive list are not sent. */
export interface TouchInput {
  readonly type: 'touchDown' | 'touchMove' | 'touchUp' | 'touchCancel';
  /** Unique among the fingers that are down. */
  readonly id: number;
  readonly x: number;
  readonly y: number;
}

export type KeyboardInput =
  | TouchInput
  /** The keyboard appeared or moved to another field. Send it with `text`. */
  | { readonly type: 'focus'; readonly field: FieldTraits }
  /** The text or the selection may have changed. A `field` that differs counts as a focus. */
  | { readonly type: 'textChanged'; readonly field?: FieldTraits }
  /** The keyboard is about to disappear. Unsaved records are saved. */
  | { readonly type: 'hide' }
  /** The time of `KeyboardOutput.wakeAt` has come. An early or extra wake is harmless. */
  | { readonly type: 'wake' }
  /** An action from the scene. `anchor` is a long-pressed list element's frame in the scene. */
  | { readonly type: 'action'; readonly action: Action; readonly anchor?: Rect }
  /** A physical key: one character, `\n` for return or `\b` for backspace. */
  | { readonly type: 'hardwareKey'; readonly key: string }
  | { readonly type: 'environment'; readonly environment: Environment }
  /** Settings pushed by the companion app. They cause no `save` and no `settingsChanged`. */
  | { readonly type: 'settings'; readonly settings: Settings }
  | { readonly type: 'lexicon'; readonly entries: readonly LexiconEntry[] };

export type KeyboardEvent = KeyboardInput & {
  /** Milliseconds since the Unix epoch. */
  readonly time: number;
  /**
   * Read just before the event. Hosts send it with `focus`, `textChanged`, `touchDown`, `action`,
   * `hardwareKey` and `wake`.
   */
  readonly text?: TextSnapshot;
};
