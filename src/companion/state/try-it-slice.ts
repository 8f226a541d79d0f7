import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_TEXT_BUFFER, type FieldKind, type TextBuffer } from '../../keyboard';

/** Effects that only a system keyboard can perform. */
type UnavailableEffect = 'switchKeyboard' | 'dismissKeyboard';

/** Held in memory only. */
interface TryItState {
  readonly buffer: TextBuffer;
  readonly fieldKind: FieldKind;
  /** The effect to explain under the field, until the next edit. */
  readonly unavailableEffect: UnavailableEffect | null;
}

const initialState: TryItState = {
  buffer: EMPTY_TEXT_BUFFER,
  fieldKind: 'text',
  unavailableEffect: null,
};

export const tryItSlice = createSlice({
  name: 'tryIt',
  initialState,
  reducers: {
    bufferChanged(state, action: PayloadAction<TextBuffer>) {
      state.buffer = action.payload;
      state.unavailableEffect = null;
    },
    /** Also clears the text, so that a password is never revealed in another kind of field. */
    fieldKindSelected(_state, action: PayloadAction<FieldKind>) {
      return { ...initialState, fieldKind: action.payload };
    },
    unavailableEffectRequested(state, action: PayloadAction<UnavailableEffect>) {
      state.unavailableEffect = action.payload;
    },
  },
  selectors: {
    selectBuffer: (state) => state.buffer,
    selectFieldKind: (state) => state.fieldKind,
    selectUnavailableEffect: (state) => state.unavailableEffect,
  },
});

export const { bufferChanged, fieldKindSelected, unavailableEffectRequested } = tryItSlice.actions;
export const { selectBuffer, selectFieldKind, selectUnavailableEffect } = tryItSlice.selectors;
