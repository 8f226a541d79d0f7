import { useColorScheme } from 'react-native';

import type { Appearance } from '../../keyboard';
import { selectSettings } from '../state/settings-slice';
import { useAppSelector } from '../state/store';
import { COLORS, type Colors } from './theme';

export function useSystemAppearance(): Appearance {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The palette that the theme setting selects. */
export function useColors(): Colors {
  const systemAppearance = useSystemAppearance();
  const theme = useAppSelector((state) => selectSettings(state).theme);
  return COLORS[theme === 'system' ? systemAppearance : theme];
}
