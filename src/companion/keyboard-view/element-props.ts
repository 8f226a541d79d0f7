import {
  type AccessibilityProps,
  type AccessibilityRole,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { Accessibility, ElementStyle, Rect, SceneElement } from '../../keyboard';
import type { InputHandler } from './input-handler';

const ROLES: Record<Accessibility['role'], AccessibilityRole> = {
  key: 'keyboardkey',
  button: 'button',
  switch: 'switch',
  header: 'header',
  text: 'text',
};

export function getFrameStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function getBoxStyle({
  fill,
  cornerRadius,
  borderColor,
  shadow,
  textAlign,
  paddingX,
}: ElementStyle): ViewStyle {
  return {
    justifyContent: 'center',
    alignItems: textAlign === 'left' ? 'flex-start' : 'center',
    paddingHorizontal: paddingX,
    backgroundColor: fill,
    borderRadius: cornerRadius,
    ...(borderColor && { borderColor, borderWidth: StyleSheet.hairlineWidth }),
    // A box-shadow blur is twice the equivalent Core Animation radius.
    ...(shadow && { boxShadow: `0 ${shadow.offsetY}px ${2 * shadow.radius}px ${shadow.color}` }),
  };
}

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
