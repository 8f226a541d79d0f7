import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_TEXT_BUFFER, type FieldKind, type TextBuffer } from '../../keyboard';

/** Held in memory only. */
interface TryItState {
  readonly buffer: TextBuffer;
  readonly fieldKind: FieldKind;
  /** An app cannot switch the system keyboard, so the globe key shows an explanation instead. */
  readonly isGlobeHintVisible: boolean;
}

const initialState: TryItState = {
  buffer: EMPTY_TEXT_BUFFER,
  fieldKind: 'text',
  isGlobeHintVisible: false,
};

export const tryItSlice = createSlice({
  name: 'tryIt',
  initialState,
  reducers: {
    bufferChanged(state, action: PayloadAction<TextBuffer>) {
      state.buffer = action.payload;
      state.isGlobeHintVisible = false;
    },
    /** Also clears the text, so that a password is never revealed in another kind of field. */
    fieldKindSelected(_state, action: PayloadAction<FieldKind>) {
      return { ...initialState, fieldKind: action.payload };
    },
    globeKeyPressed(state) {
      state.isGlobeHintVisible = true;
    },
  },
  selectors: {
    selectBuffer: (state) => state.buffer,
    selectFieldKind: (state) => state.fieldKind,
    selectIsGlobeHintVisible: (state) => state.isGlobeHintVisible,
  },
});

export const { bufferChanged, fieldKindSelected, globeKeyPressed } = tryItSlice.actions;
export const { selectBuffer, selectFieldKind, selectIsGlobeHintVisible } = tryItSlice.selectors;
