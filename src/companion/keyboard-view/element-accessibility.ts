import type { AccessibilityProps, AccessibilityRole } from 'react-native';

import type { Accessibility, SceneElement } from '../../keyboard';
import type { InputHandler } from './input-handler';

const ROLES: Record<Accessibility['role'], AccessibilityRole> = {
  key: 'keyboardkey',
  button: 'button',
  switch: 'switch',
  header: 'header',
  text: 'text',
};

export function getAccessibilityProps(
  { accessibility, action }: SceneElement,
  onInput: InputHandler,
): AccessibilityProps {
  if (accessibility === undefined) return { 'aria-hidden': true };
  const { role, label, isSelected, customActions } = accessibility;
  return {
    accessible: true,
    accessibilityRole: ROLES[role],
    'aria-label': label,
    [role === 'switch' ? 'aria-checked' : 'aria-selected']: isSelected,
    onAccessibilityTap:
      action === undefined ? undefined : () => onInput({ type: 'action', action }),
    accessibilityActions: customActions?.map((custom) => ({
      name: custom.action,
      label: custom.label,
    })),
    onAccessibilityAction: (event) =>
      onInput({ type: 'action', action: event.nativeEvent.actionName }),
  };
}
