import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { InputHandler } from '../keyboard-view/input-handler';
import { useAppSelector } from '../state/store';
import { selectBuffer, selectFieldKind } from '../state/try-it-slice';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, PANEL_PADDING } from '../ui/theme';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';
import { FIELDS } from './field-kinds';
import { getSelection, getText } from './native-edit';
import { useNativeEditHandlers } from './use-native-edit-handlers';

/** A native text field, for its caret, selection and edit menu, without the system keyboard. */
export function TextField({ onInput }: { readonly onInput: InputHandler }): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const buffer = useAppSelector(selectBuffer);
  const fieldKind = useAppSelector(selectFieldKind);
  const inputRef = useRef<TextInput>(null);
  const editHandlers = useNativeEditHandlers(onInput);
  const isSecure = fieldKind === 'password';

  useFocusEffect(
    useCallback(() => {
      inputRef.current?.focus();
      return () => inputRef.current?.blur();
    }, []),
  );

  return (
    <TextInput
      ref={inputRef}
      testID="text-field"
      aria-label={FIELDS[fieldKind].label[language]}
      placeholder={FIELDS[fieldKind].placeholder[language]}
      placeholderTextColor={colors.secondaryText}
      value={getText(buffer)}
      selection={getSelection(buffer)}
      selectionColor={colors.tint}
      multiline={!isSecure}
      secureTextEntry={isSecure}
      submitBehavior={isSecure ? 'submit' : 'newline'}
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      {...editHandlers}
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
