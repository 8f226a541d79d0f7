import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceSetting } from '../../contract/settings';
import { changeSettings, selectSettings } from '../state/settings-slice';
import { useAppDispatch, useAppSelector } from '../state/store';
import { AppText } from '../ui/AppText';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { PANEL_PADDING } from '../ui/theme';
import { useLanguage } from '../use-language';

export function ChoiceRow({ setting }: { readonly setting: ChoiceSetting }): ReactNode {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[setting.key]);
  return (
    <View style={styles.row}>
      <AppText>{setting.label[language]}</AppText>
      <SegmentedPicker
        label={setting.label[language]}
        options={setting.options}
        value={value}
        onChange={(newValue) => dispatch(changeSettings({ [setting.key]: newValue }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 8, padding: PANEL_PADDING, paddingTop: 12 } });
