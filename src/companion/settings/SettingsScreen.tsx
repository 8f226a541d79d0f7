import type { ReactNode } from 'react';

import { CHOICE_SETTINGS, TOGGLE_SETTINGS } from '../../contract/settings';
import { TABS } from '../tabs';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';
import { ChoiceRow } from './ChoiceRow';
import { StorageNotice } from './StorageNotice';
import { STRINGS } from './strings';
import { ToggleRow } from './ToggleRow';

export function SettingsScreen(): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  return (
    <Screen tab={TABS.settings} subtitle={STRINGS.subtitle[language]} banner={<StorageNotice />}>
      <Panel>
        <Row
          leading={<Icon name="keyboard" color={colors.tint} />}
          title={STRINGS.separateCopyTitle[language]}
          note={STRINGS.separateCopyNote[language]}
        />
      </Panel>
      <Section title={STRINGS.typingTitle[language]}>
        <Panel>
          {TOGGLE_SETTINGS.map((setting) => (
            <ToggleRow key={setting.key} setting={setting} />
          ))}
        </Panel>
      </Section>
      <Section title={STRINGS.appearanceTitle[language]}>
        <Panel>
          {CHOICE_SETTINGS.map((setting) => (
            <ChoiceRow key={setting.key} setting={setting} />
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
