import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ReinstallHint } from '../ReinstallHint';
import { useServices } from '../services';
import { TABS } from '../tabs';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useLanguage } from '../use-language';
import { useSystemFlag } from '../use-system-flag';
import { GlobeIllustration } from './GlobeIllustration';
import { KeyboardStatus } from './KeyboardStatus';
import { StepNumeral } from './StepNumeral';
import { SETUP_STEPS, STRINGS } from './strings';

export function SetupScreen(): ReactNode {
  const services = useServices();
  const language = useLanguage();
  const router = useRouter();
  const isEnabled = useSystemFlag(services.isKeyboardEnabled);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openSystemSettings(): void {
    setHasOpenFailed(false);
    services.openSystemSettings().catch(() => setHasOpenFailed(true));
  }

  return (
    <Screen tab={TABS.setup} subtitle={STRINGS.subtitle[language]}>
      <ReinstallHint />
      {isEnabled !== null && <KeyboardStatus isEnabled={isEnabled} />}

      <Section title={STRINGS.stepsTitle[language]}>
        <Panel>
          {SETUP_STEPS.map((step, index) => (
            <Row key={step.en} leading={<StepNumeral value={index + 1} />} title={step[language]} />
          ))}
        </Panel>
        <ActionButton
          label={STRINGS.openSettings[language]}
          isPrimary={!isEnabled}
          onPress={openSystemSettings}
        />
        <ActionButton
          label={STRINGS.tryKeyboard[language]}
          isPrimary={isEnabled === true}
          onPress={() => router.navigate('/try-it')}
        />
        {hasOpenFailed && <Notice message={STRINGS.openSettingsFailed[language]} />}
        <AppText variant="note">{STRINGS.manualPath[language]}</AppText>
      </Section>

      <Section title={STRINGS.globeTitle[language]}>
        <Panel>
          <GlobeIllustration />
          <Row title={STRINGS.globeInstruction[language]} />
        </Panel>
      </Section>
    </Screen>
  );
}
