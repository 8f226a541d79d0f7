import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import type { TextBuffer } from '../../keyboard';
import type { InputHandler } from '../keyboard-view/input-handler';
import { useAppStore } from '../state/store';
import { bufferChanged, selectBuffer } from '../state/try-it-slice';
import { applyNativeEdit, getSelection, getText, matchKeystroke, splitText } from './native-edit';

type NativeEditHandlers = Pick<TextInputProps, 'onKeyPress' | 'onChangeText' | 'onSelectionChange'>;

/** Forwards what happens in a TextInput (physical keys, paste, selection) to the keyboard. */
export function useNativeEditHandlers(onInput: InputHandler): NativeEditHandlers {
  const store = useAppStore();
  const pressedKeyName = useRef<string | null>(null);

  // Read from the store, because several events can arrive between two renders.
  function getBuffer(): TextBuffer {
    return selectBuffer(store.getState());
  }

  function replaceBuffer(newBuffer: TextBuffer): void {
    store.dispatch(bufferChanged(newBuffer));
    onInput({ type: 'textChanged' });
  }

  return {
    onKeyPress({ nativeEvent: { key: keyName } }) {
      pressedKeyName.current = keyName;
      // At the start of the field backspace changes no text, but emoji search still needs it.
      const isAtStart = getSelection(getBuffer()).end === 0;
      if (keyName === 'Backspace' && isAtStart) onInput({ type: 'hardwareKey', key: '\b' });
    },

    // A physical key cannot be intercepted before it edits the field. Its edit is discarded, since
    // the field is controlled, and the key is sent to the keyboard instead.
    onChangeText(newText) {
      const buffer = getBuffer();
      const key = matchKeystroke(buffer, pressedKeyName.current, newText);
      pressedKeyName.current = null;
      if (key === null) replaceBuffer(applyNativeEdit(buffer, newText));
      else onInput({ type: 'hardwareKey', key });
    },

    onSelectionChange({ nativeEvent }) {
      const buffer = getBuffer();
      const text = getText(buffer);
      // The selection that follows a discarded edit indexes the discarded text.
      if ('text' in nativeEvent && nativeEvent.text !== text) return;
      const newBuffer = splitText(text, nativeEvent.selection);
      if (newBuffer.before !== buffer.before || newBuffer.selected !== buffer.selected) {
        replaceBuffer(newBuffer);
      }
    },
  };
}
