import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Environment } from '../../keyboard';
import { useServices } from '../services';
import { useSystemAppearance } from '../ui/use-appearance';
import { useWindowClass } from '../ui/use-window-class';
import { useSystemFlag } from '../use-system-flag';

/** In a wider window, as on an external display, the keyboard is centred instead of stretched. */
const MAX_KEYBOARD_WIDTH = 1210;

export function useKeyboardEnvironment(): Environment {
  const { locale, emojiVersion, isTransparencyReduced } = useServices();
  const { device, orientation } = useWindowClass();
  const appearance = useSystemAppearance();
  const reducesTransparency = useSystemFlag(isTransparencyReduced) ?? false;
  const insets = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const width = Math.min(safeWidth, MAX_KEYBOARD_WIDTH);

  return useMemo(
    () => ({
      width,
      device,
      orientation,
      appearance,
      locale,
      emojiVersion,
      reducesTransparency,
      needsGlobeKey: true,
      supportsHaptics: true,
    }),
    [width, device, orientation, appearance, locale, emojiVersion, reducesTransparency],
  );
}
