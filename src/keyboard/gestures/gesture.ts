import type { Point } from '../layout/geometry';
import type { Key, Layer } from '../layout/key';
import type { Popup } from '../layout/popup';

/** What the newest finger is doing. A new touch completes the gesture before it. */
export type Gesture = PressGesture | PopupGesture | DeleteGesture | TrackpadGesture;

interface BaseGesture {
  readonly touchId: number;
  readonly key: Key;
}

/** A key that acts when the finger lifts. */
export interface PressGesture extends BaseGesture {
  readonly type: 'press';
  /** Where the finger reached `key`. */
  readonly point: Point;
  /** When the press becomes a long press, if the key has one. */
  readonly deadline: number | null;
  /** The layer to return to after a slide from a layer key to a character. */
  readonly originLayer: Layer | null;
}

export interface PopupGesture extends BaseGesture {
  readonly type: 'popup';
  readonly popup: Popup;
  /** Where the finger rested when the popup opened, until it starts to slide. */
  readonly restingPoint: Point | null;
  /** Null once the finger has slid away, which cancels the choice. */
  readonly selectedOption: Key | null;
}

export interface DeleteGesture extends BaseGesture {
  readonly type: 'delete';
  readonly deletionCount: number;
  /** When the next deletion is due. */
  readonly deadline: number;
}

export interface TrackpadGesture extends BaseGesture {
  readonly type: 'trackpad';
  /** The finger position that corresponds to the cursor's current position. */
  readonly origin: Point;
  readonly hasMovedCursor: boolean;
}
