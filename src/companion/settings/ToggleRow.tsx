import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToggleSetting } from '../../contract/settings';
import { changeSettings, selectSettings } from '../state/settings-slice';
import { useAppDispatch, useAppSelector } from '../state/store';
import { Row } from '../ui/Row';
import { ListItem, Switch } from '../ui/ui-lib';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';

/** The whole row is one switch, for touch and for VoiceOver. */
export function ToggleRow({ setting }: { readonly setting: ToggleSetting }): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => selectSettings(state)[setting.key]);
  return (
    <ListItem
      accessibilityRole="switch"
      aria-label={setting.label[language]}
      aria-checked={isOn}
      accessibilityHint={setting.description[language]}
      height="auto"
      activeOpacity={0.6}
      onPress={() => dispatch(changeSettings({ [setting.key]: !isOn }))}
    >
      <Row
        title={setting.label[language]}
        note={setting.description[language]}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              focusable={false}
              width={51}
              height={31}
              thumbSize={27}
              onColor={colors.tint}
              offColor={colors.switchTrack}
            />
          </View>
        }
      />
    </ListItem>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
