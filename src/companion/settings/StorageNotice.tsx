import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { changeSettings, selectHasSaveFailed, selectStorageAccess } from '../state/settings-slice';
import { useAppDispatch, useAppSelector } from '../state/store';
import { Column } from '../ui/Column';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { useLanguage } from '../use-language';
import { STRINGS } from './strings';

/** Says why changes are not being saved. Renders nothing while they are. */
export function StorageNotice(): ReactNode {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectStorageAccess);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);

  if (access === 'writable' && !hasSaveFailed) return null;
  return (
    <Column style={styles.column}>
      {access === 'writable' ? (
        <Notice message={STRINGS.saveFailed[language]}>
          <TextButton
            label={STRINGS.retry[language]}
            color="tint"
            onPress={() => dispatch(changeSettings({}))}
          />
        </Notice>
      ) : (
        <Notice message={STRINGS[access][language]} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ column: { paddingVertical: 12 } });
