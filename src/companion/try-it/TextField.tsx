import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputSelectionChangeEvent } from 'react-native';

import type { TextBuffer } from '../../keyboard';
import type { InputHandler } from '../keyboard-view/input-handler';
import { useAppSelector, useAppStore } from '../state/store';
import { bufferChanged, selectBuffer, selectFieldKind } from '../state/try-it-slice';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, PANEL_PADDING } from '../ui/theme';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';
import { FIELDS } from './field-kinds';
import { adoptText, getSelection, getText, matchKeystroke, splitText } from './native-edit';

/** A native text field, for its caret, selection and edit menu, without the system keyboard. */
export function TextField({ onInput }: { readonly onInput: InputHandler }): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const store = useAppStore();
  const buffer = useAppSelector(selectBuffer);
  const fieldKind = useAppSelector(selectFieldKind);
  const input = useRef<TextInput>(null);
  const pressedKeyName = useRef<string | null>(null);
  const isSecure = fieldKind === 'password';

  useFocusEffect(
    useCallback(() => {
      input.current?.focus();
      return () => input.current?.blur();
    }, []),
  );

  function replaceBuffer(newBuffer: TextBuffer): void {
    store.dispatch(bufferChanged(newBuffer));
    onInput({ type: 'textChanged' });
  }

  function handleKeyPress(keyName: string): void {
    pressedKeyName.current = keyName;
    // At the start of the field backspace changes no text, but emoji search still needs it.
    const isAtStart = getSelection(selectBuffer(store.getState())).end === 0;
    if (keyName === 'Backspace' && isAtStart) onInput({ type: 'hardwareKey', key: '\b' });
  }

  // A physical key cannot be intercepted before it edits the field. Its edit is discarded, since
  // the field is controlled, and the key is sent to the keyboard instead.
  function handleTextChange(newText: string): void {
    const current = selectBuffer(store.getState());
    const key = matchKeystroke(current, pressedKeyName.current, newText);
    pressedKeyName.current = null;
    if (key === null) replaceBuffer(adoptText(current, newText));
    else onInput({ type: 'hardwareKey', key });
  }

  function handleSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent): void {
    const current = selectBuffer(store.getState());
    const text = getText(current);
    // The selection that follows a discarded edit indexes the discarded text.
    if ('text' in nativeEvent && nativeEvent.text !== text) return;
    const moved = splitText(text, nativeEvent.selection);
    if (moved.before !== current.before || moved.selected !== current.selected)
      replaceBuffer(moved);
  }

  return (
    <TextInput
      ref={input}
      testID="text-field"
      aria-label={FIELDS[fieldKind].label[language]}
      placeholder={FIELDS[fieldKind].placeholder[language]}
      placeholderTextColor={colors.secondaryText}
      value={getText(buffer)}
      selection={getSelection(buffer)}
      selectionColor={colors.tint}
      multiline={!isSecure}
      secureTextEntry={isSecure}
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      onKeyPress={({ nativeEvent }) => handleKeyPress(nativeEvent.key)}
      onChangeText={handleTextChange}
      onSelectionChange={handleSelectionChange}
      style={[
        styles.field,
        !isSecure && styles.multiline,
        { color: colors.text, backgroundColor: colors.panel, borderColor: colors.hairline },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 12,
    fontSize: 20,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
  },
  // The explicit height keeps long text scrolling inside the field, instead of enlarging it.
  multiline: { height: MIN_TOUCH_SIZE, flexGrow: 1 },
});
