import { useColorScheme } from 'react-native';

import type { Appearance } from '../../keyboard';
import { selectSettings } from '../state/settings-slice';
import { useAppSelector } from '../state/store';
import { COLORS, type Colors } from './theme';

/** The system's appearance, unless the theme setting overrides it. */
export function useAppearance(): Appearance {
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useAppSelector((state) => selectSettings(state).theme);
  return theme === 'system' ? systemAppearance : theme;
}

export function useColors(): Colors {
  return COLORS[useAppearance()];
}
