import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Environment } from '../../keyboard';
import { useServices } from '../services';
import { useAppearance } from '../ui/use-appearance';
import { useWindowClass } from '../ui/use-window-class';
import { useSystemFlag } from '../use-system-flag';

/** The extremes of iPad screens in landscape, in points. */
const MIN_TABLET_SCREEN_HEIGHT = 744;
const MAX_TABLET_SCREEN_WIDTH = 1376;
const PORTRAIT_TABLET_WIDTH = 834;

export function useKeyboardEnvironment(): Environment {
  const { locale, emojiVersion, isTransparencyReduced } = useServices();
  const { width, device, orientation } = useFormFactor();
  const appearance = useAppearance();
  const reducesTransparency = useSystemFlag(isTransparencyReduced) ?? false;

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

/** A resized window that is shorter or wider than any iPad gets the smaller tablet keyboard. */
function useFormFactor(): Pick<Environment, 'width' | 'device' | 'orientation'> {
  const { device, orientation } = useWindowClass();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const limitedWidth = Math.min(safeWidth, PORTRAIT_TABLET_WIDTH);

  if (device === 'phone') return { device, orientation, width: limitedWidth };
  if (height < MIN_TABLET_SCREEN_HEIGHT || width > MAX_TABLET_SCREEN_WIDTH) {
    return { device, orientation: 'portrait', width: limitedWidth };
  }
  return { device, orientation, width: safeWidth };
}
