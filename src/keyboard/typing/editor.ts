import type { Edit } from '../../contract/edit';
import type { RevisableWord } from '../../contract/engine';
import type { KeyboardState } from '../state';
import { EMPTY_SHADOW_TEXT, type ShadowText } from '../text/shadow-text';
import { EMPTY_COMPOSITION, type Composition } from './composition';
import { updateAutomaticShift } from './shift';

/** The text near the cursor and its typing state. A cursor move resets all but `text`. */
export interface Editor {
  readonly text: ShadowText;
  readonly composition: Composition;
  /** The word as typed, while backspace would still undo its replacement. */
  readonly undoableWord: string | null;
  /** Set while the last edit was a space. */
  readonly lastSpace: LastSpace | null;
  /** The last finished word, if the next word may revise it. */
  readonly revisableWord: RevisableWord | null;
  /** The last finished word, if it was counted toward learning. */
  readonly countedWord: string | null;
  /** Reverse the changes in the current chunk, oldest first, should it prove to be an address. */
  readonly addressRollbacks: readonly AddressRollback[];
  /** Set while the last edit was a separator. */
  readonly beforeSeparator: SeparatorCheckpoint | null;
}

/** The edit that restores one finished word as typed. */
export interface AddressRollback extends Edit {
  /** The word before it in the same chunk, if that word was counted toward learning. */
  readonly previousCountedWord: string | null;
}

/** The state that a separator cleared, and that deleting the separator restores. */
interface SeparatorCheckpoint {
  readonly restoredWord: Composition['restoredWord'];
  readonly addressRollbacks: Editor['addressRollbacks'];
}

type LastSpace =
  { readonly source: 'key'; readonly time: number } | { readonly source: 'suggestion' };

export const EMPTY_EDITOR: Editor = {
  text: EMPTY_SHADOW_TEXT,
  composition: EMPTY_COMPOSITION,
  undoableWord: null,
  lastSpace: null,
  revisableWord: null,
  countedWord: null,
  addressRollbacks: [],
  beforeSeparator: null,
};

export function createCheckpoint({ composition, addressRollbacks }: Editor): SeparatorCheckpoint {
  return { restoredWord: composition.restoredWord, addressRollbacks };
}

/** Stores an editor whose text has changed, and sets shift for the new text. */
export function setEditor(state: KeyboardState, editor: Editor): KeyboardState {
  const shift = updateAutomaticShift(state.shift, state.field, editor.text.before);
  return { ...state, editor, shift };
}

export function resetEditor(state: KeyboardState, text: ShadowText): KeyboardState {
  return setEditor(state, { ...EMPTY_EDITOR, text });
}
