import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EMPTY_TEXT_BUFFER } from '../../keyboard';
import { ReinstallHint } from '../ReinstallHint';
import { StorageNotice } from '../settings/StorageNotice';
import { selectHasSaveFailed } from '../state/settings-slice';
import { useAppDispatch, useAppSelector } from '../state/store';
import { bufferChanged, selectFieldKind, selectUnavailableEffect } from '../state/try-it-slice';
import { TABS } from '../tabs';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Header } from '../ui/Header';
import { TextButton } from '../ui/TextButton';
import { useWindowClass } from '../ui/use-window-class';
import { useLanguage } from '../use-language';
import { DockedKeyboard } from './DockedKeyboard';
import { FIELDS } from './field-kinds';
import { FieldKindPicker } from './FieldKindPicker';
import { STRINGS } from './strings';
import { TextField } from './TextField';
import { useKeyboardHost } from './use-keyboard-host';

export function TryItScreen(): ReactNode {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const host = useKeyboardHost();
  const fieldKind = useAppSelector(selectFieldKind);
  const unavailableEffect = useAppSelector(selectUnavailableEffect);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const { isCompactHeight } = useWindowClass();

  function clearField(): void {
    dispatch(bufferChanged(EMPTY_TEXT_BUFFER));
    host.sendInput({ type: 'focus', field: FIELDS[fieldKind].traits });
  }

  return (
    <>
      <Header tab={TABS.tryIt}>
        {isCompactHeight && (
          <View style={styles.headerPicker}>
            <FieldKindPicker surface="header" />
          </View>
        )}
        <TextButton label={STRINGS.clear[language]} color="textOnHeader" onPress={clearField} />
      </Header>
      {hasSaveFailed && <StorageNotice />}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.scrollContent}
      >
        <Column style={[styles.editor, isCompactHeight && styles.compactEditor]}>
          {!isCompactHeight && <FieldKindPicker surface="panel" />}
          {/* iOS uses a different native view for a secure field, so each kind mounts its own. */}
          <TextField key={fieldKind} onInput={host.sendInput} />
          {unavailableEffect !== null && (
            <AppText variant="note">{STRINGS[unavailableEffect][language]}</AppText>
          )}
          <ReinstallHint />
        </Column>
      </ScrollView>
      <DockedKeyboard host={host} />
    </>
  );
}

const styles = StyleSheet.create({
  headerPicker: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  editor: { flexGrow: 1, gap: 12, paddingVertical: 12 },
  compactEditor: { gap: 4, paddingVertical: 8 },
});
