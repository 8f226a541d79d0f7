import type { ReactNode } from 'react';

import { ReinstallHint } from '../ReinstallHint';
import { TABS } from '../tabs';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';
import { CREDITS } from './credits';
import { DictionaryDetails } from './DictionaryDetails';
import { PRIVACY_STATEMENTS, STRINGS } from './strings';

export function PrivacyScreen(): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  return (
    <Screen tab={TABS.privacy} subtitle={STRINGS.subtitle[language]}>
      <ReinstallHint />
      <Panel>
        {PRIVACY_STATEMENTS.map(({ icon, title, note }) => (
          <Row
            key={icon}
            leading={<Icon name={icon} color={colors.tint} />}
            title={title[language]}
            note={note[language]}
          />
        ))}
      </Panel>
      <Section title={STRINGS.dictionaryTitle[language]}>
        <DictionaryDetails />
      </Section>
      <Section title={STRINGS.creditsTitle[language]}>
        <Panel>
          {CREDITS.map(({ title, note }) => (
            <Row key={title.en} title={title[language]} note={note[language]} />
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
