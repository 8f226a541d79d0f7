import { MAX_TOKEN_LENGTH, type NearbyKey } from '../../contract/engine';

/** What the user has done to the word at the cursor since the cursor reached it. */
export interface Composition {
  /** One entry for each character typed. They end the word; any before them were already there. */
  readonly keystrokes: readonly (readonly NearbyKey[])[];
  readonly isEdited: boolean;
  /** The spelling that undo restored here. It is not changed again, even if it is retyped. */
  readonly restoredWord: string | null;
}

export const EMPTY_COMPOSITION: Composition = {
  keystrokes: [],
  isEdited: false,
  restoredWord: null,
};

export function appendKeystroke(
  { keystrokes, restoredWord }: Composition,
  nearbyKeys: readonly NearbyKey[],
): Composition {
  return {
    keystrokes: [...keystrokes.slice(-MAX_TOKEN_LENGTH), nearbyKeys],
    isEdited: true,
    restoredWord,
  };
}

export function dropKeystroke({ keystrokes, restoredWord }: Composition): Composition {
  return { keystrokes: keystrokes.slice(0, -1), isEdited: true, restoredWord };
}

/** Returns one entry for each of the `length` characters before the cursor. */
export function alignKeystrokes(
  { keystrokes }: Composition,
  length: number,
): Composition['keystrokes'] {
  if (keystrokes.length === length) return keystrokes;
  return Array.from({ length }, (_, index) => keystrokes[keystrokes.length - length + index] ?? []);
}
