import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { useColors } from '../ui/use-appearance';
import { useLanguage } from '../use-language';
import { STRINGS } from './strings';

const ENABLED = {
  icon: 'checkmark.circle',
  color: 'success',
  title: STRINGS.enabled,
  note: STRINGS.enabledNote,
} as const;

const NOT_ENABLED = {
  icon: 'minus.circle',
  color: 'warning',
  title: STRINGS.notEnabled,
  note: STRINGS.notEnabledNote,
} as const;

export function KeyboardStatus({ isEnabled }: { readonly isEnabled: boolean }): ReactNode {
  const colors = useColors();
  const language = useLanguage();
  const { icon, color, title, note } = isEnabled ? ENABLED : NOT_ENABLED;
  return (
    <Panel>
      <Row
        leading={<Icon name={icon} color={colors[color]} />}
        title={
          <AppText variant="strong" color={color}>
            {title[language]}
          </AppText>
        }
        note={note[language]}
      />
    </Panel>
  );
}
